from typing import NamedTuple

from dev.seed.music import instruments
from dev.seed.music.instruments import Timbre


class Genre(NamedTuple):
    """An arrangement. A pattern is one bar of eighth notes, in which "x" starts a note."""

    beats_per_minute: range
    chord_timbre: Timbre
    melody_timbre: Timbre
    chord_pattern: str
    bass_pattern: str
    kick_pattern: str
    snare_pattern: str
    hi_hat_pattern: str
    is_arpeggiated: bool = False
    # The delay of each off-beat eighth note, as a fraction of its length.
    swing: float = 0


GENRES = {
    "folk": Genre(
        beats_per_minute=range(92, 112),
        chord_timbre=instruments.GUITAR,
        melody_timbre=instruments.FLUTE,
        chord_pattern="xxxxxxxx",
        bass_pattern="x...x...",
        kick_pattern="x...x...",
        snare_pattern="......x.",
        hi_hat_pattern="..x...x.",
        is_arpeggiated=True,
    ),
    "indie": Genre(
        beats_per_minute=range(108, 128),
        chord_timbre=instruments.GUITAR,
        melody_timbre=instruments.BELL,
        chord_pattern="x..x..x.",
        bass_pattern="x.xxx.x.",
        kick_pattern="x..xx...",
        snare_pattern="..x...x.",
        hi_hat_pattern="xxxxxxxx",
    ),
    "soul": Genre(
        beats_per_minute=range(84, 98),
        chord_timbre=instruments.ELECTRIC_PIANO,
        melody_timbre=instruments.GUITAR,
        chord_pattern="x..x....",
        bass_pattern="x..x..x.",
        kick_pattern="x....x..",
        snare_pattern="..x...x.",
        hi_hat_pattern="xxxxxxxx",
        swing=0.22,
    ),
    "synth": Genre(
        beats_per_minute=range(106, 124),
        chord_timbre=instruments.SYNTH,
        melody_timbre=instruments.ELECTRIC_PIANO,
        chord_pattern="xxxxxxxx",
        bass_pattern="xx.xx.xx",
        kick_pattern="x.x.x.x.",
        snare_pattern="..x...x.",
        hi_hat_pattern=".x.x.x.x",
        is_arpeggiated=True,
    ),
    "ambient": Genre(
        beats_per_minute=range(82, 92),
        chord_timbre=instruments.PAD,
        melody_timbre=instruments.BELL,
        chord_pattern="x.......",
        bass_pattern="x.......",
        kick_pattern="x.......",
        snare_pattern="........",
        hi_hat_pattern="....x...",
    ),
    "bossa": Genre(
        beats_per_minute=range(112, 130),
        chord_timbre=instruments.ELECTRIC_PIANO,
        melody_timbre=instruments.MARIMBA,
        chord_pattern="x.x..x..",
        bass_pattern="x..xx..x",
        kick_pattern="x..xx..x",
        snare_pattern="...x..x.",
        hi_hat_pattern="x.xxx.xx",
    ),
}
