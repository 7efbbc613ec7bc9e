"""Renders the synthetic media in worker threads while the main thread writes rows."""

import os
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import NamedTuple

from django.core.files.storage import default_storage

from dev.seed.music.rendering import render_track
from dev.seed.sponsor_video import render_sponsor_video
from portside.catalog.audio_files import get_audio_storage_path, store_audio_files
from portside.catalog.models import AudioQuality


class StoredAudio(NamedTuple):
    audio_path: str
    duration_sec: int


def store_track_audio(*, genre_name: str, title: str) -> StoredAudio:
    """Store one encoding under every quality.

    The upload pipeline's three encodings would take several minutes for the whole catalog.
    """
    with TemporaryDirectory() as directory:
        file_path = Path(directory) / "track.m4a"
        duration_sec = render_track(genre_name=genre_name, seed=title, output_path=file_path)
        audio_path = store_audio_files(file_paths={AudioQuality.NORMAL: file_path})

    def get_local_path(quality: AudioQuality) -> str:
        return default_storage.path(get_audio_storage_path(audio_path=audio_path, quality=quality))

    for quality in (AudioQuality.LOW, AudioQuality.HIGH):
        os.link(get_local_path(AudioQuality.NORMAL), get_local_path(quality))
    return StoredAudio(audio_path, duration_sec)


def create_sponsor_video() -> bytes:
    with TemporaryDirectory() as directory:
        file_path = Path(directory) / "sponsor.mp4"
        render_sponsor_video(output_path=file_path)
        return file_path.read_bytes()


@contextmanager
def open_render_pool() -> Iterator[ThreadPoolExecutor]:
    """Yield a pool that drops its queued jobs on exit, so that Ctrl-C stops the seed at once."""
    pool = ThreadPoolExecutor(max_workers=os.cpu_count())
    try:
        yield pool
    finally:
        pool.shutdown(cancel_futures=True)
