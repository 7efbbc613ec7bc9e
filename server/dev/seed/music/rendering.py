import subprocess
from pathlib import Path
from random import Random

from mutagen.mp4 import MP4

from dev.seed.music.composition import synthesize_section
from dev.seed.music.genres import GENRES
from dev.seed.music.instruments import SAMPLE_RATE

FFMPEG_COMMAND = ["ffmpeg", "-loglevel", "error", "-y"]
PCM_INPUT_OPTIONS = ["-f", "f32le", "-ar", str(SAMPLE_RATE), "-ac", "1"]
DURATION_SECONDS_RANGE = range(130, 250)


def count_repetitions(*, section_seconds: float, seed: str) -> int:
    return round(Random(seed).choice(DURATION_SECONDS_RANGE) / section_seconds)


def render_track(*, genre_name: str, seed: str, output_path: Path) -> int:
    """Write an AAC track to output_path and return its duration in seconds.

    Encoding dominates the cost, so one section is encoded and its frames are repeated.
    """
    section = synthesize_section(genre=GENRES[genre_name], seed=seed)
    encoder_options = ["-c:a", "aac", "-aac_coder", "fast", "-b:a", "40k", "-f", "adts"]
    frames = subprocess.run(
        [*FFMPEG_COMMAND, *PCM_INPUT_OPTIONS, "-i", "-", *encoder_options, "-"],
        input=section.tobytes(),
        stdout=subprocess.PIPE,
        check=True,
    ).stdout
    repetition_count = count_repetitions(section_seconds=section.size / SAMPLE_RATE, seed=seed)
    muxer_options = ["-c:a", "copy", "-movflags", "+faststart"]
    subprocess.run(
        [*FFMPEG_COMMAND, "-f", "aac", "-i", "-", *muxer_options, str(output_path)],
        input=frames * repetition_count,
        check=True,
    )
    return round(MP4(output_path).info.length)
