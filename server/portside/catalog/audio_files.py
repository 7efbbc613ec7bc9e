"""The encoded audio files of a track. The files of an audio_path never change."""

import uuid
from collections.abc import Mapping
from pathlib import Path

from django.core.files import File
from django.core.files.storage import default_storage
from django.db import transaction

from portside.catalog.models import AudioQuality


def get_audio_storage_path(*, audio_path: str, quality: str) -> str:
    return f"{audio_path}/{quality}.m4a"


def store_audio_files(*, file_paths: Mapping[AudioQuality, Path]) -> str:
    """Copy one local file for each quality into storage and return the new audio_path."""
    audio_path = f"audio/{uuid.uuid4().hex}"
    for quality, file_path in file_paths.items():
        with file_path.open("rb") as audio_file:
            storage_path = get_audio_storage_path(audio_path=audio_path, quality=quality)
            default_storage.save(storage_path, File(audio_file))
    return audio_path


def delete_audio_files(*, audio_path: str) -> None:
    """Delete the files of audio_path, which may be empty, after the transaction commits."""

    def delete_files() -> None:
        for quality in AudioQuality:
            default_storage.delete(get_audio_storage_path(audio_path=audio_path, quality=quality))

    if audio_path:
        transaction.on_commit(delete_files, robust=True)
