"""Composes one 16-bar section: chords, bass, melody and drums in a random key."""

from collections.abc import Iterator
from random import Random
from typing import NamedTuple

import numpy as np

from dev.seed.music import instruments
from dev.seed.music.genres import Genre
from dev.seed.music.instruments import SAMPLE_RATE, Samples, Timbre

BAR_COUNT = 16
STEPS_PER_BAR = 8
PEAK_AMPLITUDE = 0.7
MAJOR_SCALE = (0, 2, 4, 5, 7, 9, 11)
# Chord roots as scale degrees counted from 0. The diminished chord, 6, is left out.
PROGRESSIONS = ((0, 4, 5, 3), (5, 3, 0, 4), (0, 2, 3, 3), (3, 4, 2, 5), (1, 4, 0, 5), (0, 5, 1, 4))
MELODY_PATTERNS = ("x..x..x.", "x.x.xx..", "..x.x.x.", "x...x.xx", "x.xx..x.", ".xx.x...")
CADENCE_PATTERNS = ("x.......", "x.x.....", "x..x....")
# (delay in steps, gain) of each echo.
ECHO_TAPS = ((0.21, 0.12), (0.37, 0.1), (1.5, 0.16), (3, 0.08))


class Note(NamedTuple):
    step: int
    step_count: int
    degree: int


def parse_pattern(pattern: str) -> list[tuple[int, int]]:
    """Return (step, step count) for each note, which lasts until the next one."""
    onsets = [step for step, symbol in enumerate(pattern) if symbol == "x"]
    ends = [*onsets[1:], STEPS_PER_BAR]
    return [(onset, end - onset) for onset, end in zip(onsets, ends, strict=False)]


def compose_phrase(random: Random, progression: tuple[int, ...]) -> list[list[Note]]:
    """Return four bars of melody that use a chord tone on each strong beat and long note."""
    motif = random.choice(MELODY_PATTERNS)
    patterns = [motif, random.choice(MELODY_PATTERNS), motif, random.choice(CADENCE_PATTERNS)]
    degree = random.randint(2, 7)
    bars = []
    for root, pattern in zip(progression, patterns, strict=True):
        chord_tones = [tone for tone in range(11) if (tone - root) % 7 in (0, 2, 4)]
        notes = []
        for step, step_count in parse_pattern(pattern):
            degree += random.choice((-2, -1, -1, 1, 1, 2))
            if step % 4 == 0 or step_count > 1:
                degree = min((abs(tone - degree), tone) for tone in chord_tones)[1]
            notes.append(Note(step, step_count, degree))
        bars.append(notes)
    return bars


def list_chord_notes(genre: Genre, root: int) -> Iterator[Note]:
    voicing = sorted((root + interval) % 7 for interval in (0, 2, 4))
    arpeggio = [*voicing, voicing[0] + 7]
    for step, step_count in parse_pattern(genre.chord_pattern):
        if genre.is_arpeggiated:
            yield Note(step, 3, arpeggio[step % 4])
        else:
            yield from (Note(step, step_count, degree) for degree in voicing)


class Mixer:
    def __init__(self, *, beats_per_minute: int, tonic_pitch: int, swing: float) -> None:
        self._step_seconds = 30 / beats_per_minute
        self._tonic_pitch = tonic_pitch
        self._swing = swing
        self._samples = np.zeros(self._count_samples(BAR_COUNT * STEPS_PER_BAR), np.float32)

    def add_sound(self, sound: Samples, *, bar: int, step: int, gain: float) -> None:
        start = self._count_samples(bar * STEPS_PER_BAR + step + step % 2 * self._swing)
        target = self._samples[start : start + sound.size]
        target += gain * sound[: target.size]

    def add_note(self, note: Note, timbre: Timbre, *, bar: int, octave: int, gain: float) -> None:
        pitch = self._tonic_pitch + 12 * (octave + note.degree // 7) + MAJOR_SCALE[note.degree % 7]
        sound = instruments.synthesize_note(timbre, pitch, note.step_count * self._step_seconds)
        self.add_sound(sound, bar=bar, step=note.step, gain=gain)

    def render(self) -> Samples:
        """Return the mix with echoes, faded out over the last three beats."""
        output = self._samples.copy()
        for step_count, gain in ECHO_TAPS:
            delay = self._count_samples(step_count)
            output[delay:] += gain * self._samples[:-delay]
        fade_length = self._count_samples(6)
        output[-fade_length:] *= np.linspace(1, 0, fade_length) ** 2
        output *= PEAK_AMPLITUDE / np.abs(output).max()
        return output

    def _count_samples(self, step_count: float) -> int:
        return round(step_count * self._step_seconds * SAMPLE_RATE)


def add_drums(mixer: Mixer, genre: Genre, bar: int) -> None:
    for pattern, sound, gain in (
        (genre.kick_pattern, instruments.synthesize_kick(), 0.5),
        (genre.snare_pattern, instruments.synthesize_snare(), 0.14),
        (genre.hi_hat_pattern, instruments.synthesize_hi_hat(), 0.06),
    ):
        for step, _ in parse_pattern(pattern):
            mixer.add_sound(sound, bar=bar, step=step, gain=gain * (0.7 if step % 2 else 1))


def synthesize_section(*, genre: Genre, seed: str) -> Samples:
    """Return an introduction, a verse and two choruses that end in silence on the tonic."""
    random = Random(seed)
    mixer = Mixer(
        beats_per_minute=random.choice(genre.beats_per_minute),
        tonic_pitch=random.randint(52, 60),
        swing=genre.swing,
    )
    verse_roots, chorus_roots = random.sample(PROGRESSIONS, 2)
    verse, chorus = compose_phrase(random, verse_roots), compose_phrase(random, chorus_roots)
    roots = [*verse_roots, *verse_roots, *chorus_roots, *chorus_roots[:3], 0]
    melody = [[], [], *verse[2:], *verse, *chorus, *chorus[:3], [Note(0, STEPS_PER_BAR, 7)]]
    for bar, (root, melody_notes) in enumerate(zip(roots, melody, strict=True)):
        for note in list_chord_notes(genre, root):
            mixer.add_note(note, genre.chord_timbre, bar=bar, octave=0, gain=0.15)
        for note in melody_notes:
            mixer.add_note(note, genre.melody_timbre, bar=bar, octave=1, gain=0.24)
        for step, step_count in parse_pattern(genre.bass_pattern):
            bass_note = Note(step, step_count, (root + 3) % 7 - 3)
            mixer.add_note(bass_note, instruments.BASS, bar=bar, octave=-1, gain=0.24)
        if 2 <= bar < BAR_COUNT - 1:
            add_drums(mixer, genre, bar)
    return mixer.render()
