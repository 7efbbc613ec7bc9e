"""Runs the upload pipeline in the calling process, without Celery."""

import time
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

from django.core.files import File
from django.db import connection

from portside.catalog.models import Album
from portside.common.errors import ServiceError
from portside.uploads.jobs import list_runnable_uploads, run_job
from portside.uploads.models import PENDING_STATES
from portside.uploads.selectors import list_upload_statuses
from portside.uploads.services import create_upload

POLL_INTERVAL_SECONDS = 0.2


def import_files(
    *, album: Album, directory: Path, file_paths: Sequence[Path], worker_count: int
) -> list[str]:
    """Add file_paths, which lie under directory, as draft tracks and process them.

    Return a message for each file that was refused or needs attention. Call outside a transaction.
    """
    messages = []
    for file_path in file_paths:
        with file_path.open("rb") as audio_file:
            file_name = file_path.relative_to(directory).as_posix()
            try:
                create_upload(album=album, audio_file=File(audio_file, name=file_name))
            except ServiceError as error:
                messages.append(error.message)

    with ThreadPoolExecutor(worker_count) as executor:
        while album.uploads.filter(state__in=PENDING_STATES).exists():
            upload_ids = [upload.id for upload in list_runnable_uploads().filter(album=album)]
            list(executor.map(run_job_in_thread, upload_ids))
            if not upload_ids:
                # A Celery worker took the remaining jobs from the periodic sweep.
                time.sleep(POLL_INTERVAL_SECONDS)

    album.refresh_from_db()
    for status in list_upload_statuses(album=album):
        messages += filter(None, [status.error_message, status.warning_message])
    return messages


def run_job_in_thread(upload_id: int) -> None:
    try:
        run_job(upload_id=upload_id)
    finally:
        connection.close()
