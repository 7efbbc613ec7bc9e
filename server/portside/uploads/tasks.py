from celery import shared_task

from portside.common.task_queue import enqueue_task
from portside.uploads.jobs import list_runnable_uploads, run_job
from portside.uploads.models import Upload, UploadState


@shared_task
def process_upload(*, upload_id: int) -> None:
    upload = list_runnable_uploads().filter(id=upload_id).first()
    if upload is None:
        return
    run_job(upload_id=upload_id)
    enqueue_encoding(album_id=upload.album_id)


def enqueue_encoding(*, album_id: int) -> None:
    uploads = list_runnable_uploads().filter(album_id=album_id, state=UploadState.ENCODING)
    enqueue_uploads(uploads=list(uploads))


@shared_task
def requeue_uploads() -> None:
    """Queue the jobs whose task was lost or whose worker was killed."""
    enqueue_uploads(uploads=list(list_runnable_uploads()))


def enqueue_uploads(*, uploads: list[Upload]) -> None:
    for upload in uploads:
        enqueue_task(process_upload, upload_id=upload.id)
