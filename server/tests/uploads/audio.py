"""Generates and inspects audio for the upload tests."""

import json
import subprocess
from functools import cache
from pathlib import Path
from tempfile import TemporaryDirectory

import numpy as np
from django.core.files.storage import default_storage

from portside.catalog.audio_files import get_audio_storage_path
from portside.uploads.loudness import measure_audio


@cache
def generate_audio(suffix="wav", *, signal="0.2*sin(2*PI*1000*t)", seconds=2, options=(), **tags):
    """Return the bytes of a file. signal holds one ffmpeg expression for each channel."""
    metadata = [item for key, value in tags.items() for item in ("-metadata", f"{key}={value}")]
    source = f"aevalsrc='{signal}':d={seconds}:s=48000"
    with TemporaryDirectory() as directory:
        output_path = Path(directory) / f"audio.{suffix}"
        run_command("ffmpeg", "-f", "lavfi", "-i", source, *options, *metadata, output_path)
        return output_path.read_bytes()


def run_command(*command):
    return subprocess.run(command, stdin=subprocess.DEVNULL, capture_output=True, check=True).stdout


def get_output_path(track, quality="normal"):
    storage_path = get_audio_storage_path(audio_path=track.audio_path, quality=quality)
    return Path(default_storage.path(storage_path))


def list_output_streams(track, quality="normal"):
    report = run_command("ffprobe", "-show_streams", "-of", "json", get_output_path(track, quality))
    return json.loads(report)["streams"]


def measure_output(track, quality="normal"):
    return measure_audio(input_path=get_output_path(track, quality))


def measure_channel_peaks(track):
    samples = run_command("ffmpeg", "-i", get_output_path(track), "-f", "f32le", "-")
    return np.abs(np.frombuffer(samples, "<f4").reshape(-1, 2)).max(axis=0)
