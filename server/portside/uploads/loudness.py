"""Measures audio by decoding it, and derives one gain for an album."""

import math
import re
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

from portside.uploads.ffmpeg import (
    SAMPLE_RATE,
    STEREO_FILTER,
    UNREADABLE_CAUSE,
    AudioError,
    read_input,
)

MAX_DURATION_SECONDS = 3 * 60 * 60
MEASUREMENT_TIMEOUT_SECONDS = 10 * 60
TARGET_LOUDNESS_LUFS = -14
# The headroom below full scale absorbs the overshoot of lossy encoding.
MAX_TRUE_PEAK_DBFS = -2
MAX_GAIN_DB = 20
SILENCE_DBFS = -120
MEASUREMENT_FILTER = (
    "astats=measure_perchannel=none:measure_overall=Number_of_samples,"
    "ebur128=peak=true:framelog=verbose"
)


@dataclass(frozen=True)
class Measurement:
    duration_sec: float
    loudness_lufs: float
    true_peak_dbfs: float


def measure_audio(*, input_path: Path) -> Measurement:
    """Decode input_path once. The duration in its header is ignored."""
    result = read_input(
        "ffmpeg",
        input_path=input_path,
        arguments=[
            "-nostats",
            *["-map", "0:a:0"],
            *["-af", f"{STEREO_FILTER},{MEASUREMENT_FILTER}"],
            *["-t", str(MAX_DURATION_SECONDS + 1)],
            *["-f", "null", "-"],
        ],
        timeout_seconds=MEASUREMENT_TIMEOUT_SECONDS,
    )
    log = result.stderr.decode(errors="replace")
    duration_sec = read_log_value(log, label="Number of samples") / SAMPLE_RATE
    if duration_sec > MAX_DURATION_SECONDS:
        raise AudioError("is longer than the limit of 3 hours.")
    if duration_sec < 1:
        raise AudioError("holds less than one second of audio.")
    return Measurement(
        duration_sec=duration_sec,
        loudness_lufs=read_log_value(log, label="I"),
        true_peak_dbfs=max(read_log_value(log, label="Peak"), SILENCE_DBFS),
    )


def read_log_value(log: str, *, label: str) -> float:
    # The summaries come last, after the file's tags, which may contain the same labels.
    values = re.findall(rf" {label}: +(-inf|-?[0-9]+(?:\.[0-9]+)?)", log)
    if not values:
        raise AudioError(UNREADABLE_CAUSE)
    return float(values[-1])


def calculate_album_gain(*, measurements: Sequence[Measurement]) -> float:
    """Return the gain in dB that brings the album nearest to the target without clipping.

    The gain is a whole number, so that one more track rarely forces the others to be re-encoded.
    """
    total_energy = sum(item.duration_sec * 10 ** (item.loudness_lufs / 10) for item in measurements)
    total_duration_sec = sum(item.duration_sec for item in measurements)
    loudness_lufs = 10 * math.log10(total_energy / total_duration_sec)
    headroom_db = MAX_TRUE_PEAK_DBFS - max(item.true_peak_dbfs for item in measurements)
    return min(round(TARGET_LOUDNESS_LUFS - loudness_lufs), math.floor(headroom_db), MAX_GAIN_DB)
