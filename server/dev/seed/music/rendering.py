import math
import subprocess
from pathlib import Path
from random import Random

from dev.seed.music.composition import synthesize_section
from dev.seed.music.genres import GENRES
from dev.seed.music.instruments import SAMPLE_RATE

FFMPEG_COMMAND = ["ffmpeg", "-loglevel", "error", "-y"]
PCM_INPUT_OPTIONS = ["-f", "f32le", "-ar", str(SAMPLE_RATE), "-ac", "1"]
DURATION_SECONDS_RANGE = range(130, 250)
AAC_FRAME_SAMPLE_COUNT = 1024


def get_encoded_seconds(sample_count: int) -> float:
    """The AAC encoder pads the last frame and prepends one priming frame."""
    frame_count = math.ceil(sample_count / AAC_FRAME_SAMPLE_COUNT) + 1
    return frame_count * AAC_FRAME_SAMPLE_COUNT / SAMPLE_RATE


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
    section_seconds = get_encoded_seconds(section.size)
    repetition_count = round(Random(seed).choice(DURATION_SECONDS_RANGE) / section_seconds)
    muxer_options = ["-c:a", "copy", "-movflags", "+faststart"]
    subprocess.run(
        [*FFMPEG_COMMAND, "-f", "aac", "-i", "-", *muxer_options, str(output_path)],
        input=frames * repetition_count,
        check=True,
    )
    return round(section_seconds * repetition_count)
