"""The stored original of each upload. It is kept for re-encoding and is never served."""

import shutil
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from django.core.files import File
from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import QuerySet

from portside.uploads.models import Upload


def store_original(*, audio_file: "File[bytes]") -> str:
    # Without an extension, ffmpeg identifies the format by content alone.
    return default_storage.save(f"originals/{uuid.uuid4().hex}", audio_file)


@contextmanager
def copy_original(*, upload: Upload) -> Iterator[Path]:
    """Yield a copy in a temporary directory, because ffmpeg may read only local files."""
    with TemporaryDirectory(prefix="portside-upload-") as directory:
        local_path = Path(directory) / "original"
        with default_storage.open(upload.original_path) as source, local_path.open("wb") as target:
            shutil.copyfileobj(source, target)
        yield local_path


def delete_original(*, original_path: str) -> None:
    """Delete original_path, which may be empty, after the transaction commits."""
    if original_path:
        transaction.on_commit(lambda: default_storage.delete(original_path), robust=True)


def delete_uploads(*, uploads: QuerySet[Upload]) -> None:
    for original_path in uploads.values_list("original_path", flat=True):
        delete_original(original_path=original_path)
    uploads.delete()
