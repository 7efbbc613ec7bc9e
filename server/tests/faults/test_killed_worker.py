import os
import shutil
import time

import pytest
from django.conf import settings
from django.core.files.base import ContentFile
from django.utils import timezone

from portside.uploads.models import Upload, UploadState
from portside.uploads.services import create_upload
from portside.uploads.tasks import requeue_uploads
from tests.factories import AlbumFactory
from tests.faults.processes import WorkerProcess
from tests.redis_process import redis_process
from tests.uploads.audio import generate_audio, measure_output

__all__ = ["redis_process"]

TIMEOUT_SECONDS = 120
DURATION_SECONDS = 20
# With -readrate, the encoding command reads its input far too slowly to finish before the kill.
SLOW_ENCODER_SCRIPT = """#!/bin/sh
case "$*" in *faststart*) exec {ffmpeg_path} -readrate 0.01 "$@" ;; esac
exec {ffmpeg_path} "$@"
"""


def wait_until(is_satisfied):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not is_satisfied():
        assert time.monotonic() < deadline, f"Timed out after {TIMEOUT_SECONDS} seconds."
        time.sleep(0.1)


@pytest.fixture
def worker(data_directory, redis_process):
    (data_directory / "media").symlink_to(settings.MEDIA_ROOT)
    process = WorkerProcess(
        data_directory=data_directory, redis_socket_path=redis_process.socket_path
    )
    yield process
    process.kill()


@pytest.fixture
def slow_encoder_search_path(tmp_path):
    """A value of PATH whose ffmpeg analyzes at full speed and encodes slowly."""
    script_path = tmp_path / "ffmpeg"
    script_path.write_text(SLOW_ENCODER_SCRIPT.format(ffmpeg_path=shutil.which("ffmpeg")))
    script_path.chmod(0o755)
    return os.pathsep.join([str(tmp_path), os.environ["PATH"]])


@pytest.fixture
def interrupted_upload(worker, data_directory, slow_encoder_search_path):
    """An upload whose worker was killed after ffmpeg had opened its output files."""
    audio_file = ContentFile(generate_audio(seconds=DURATION_SECONDS), name="1.wav")
    upload = create_upload(album=AlbumFactory(), audio_file=audio_file)
    worker.start(PATH=slow_encoder_search_path)
    worker.queue_task(requeue_uploads)
    wait_until(lambda: any(data_directory.glob("portside-upload-*/*.m4a")))
    worker.kill()
    upload.refresh_from_db()
    assert (upload.state, upload.track.audio_path) == (UploadState.ENCODING, "")
    return upload


def test_a_new_worker_completes_the_encoding_of_a_killed_one(worker, interrupted_upload):
    # The worker's clock cannot be moved, so the lease is shortened instead.
    Upload.objects.update(lease_expires_at=timezone.now())

    worker.start()
    worker.queue_task(requeue_uploads)
    wait_until(Upload.objects.exclude(state=UploadState.ENCODING).exists)

    track = Upload.objects.get(state=UploadState.READY).track
    assert measure_output(track).duration_sec == pytest.approx(DURATION_SECONDS, abs=0.1)
