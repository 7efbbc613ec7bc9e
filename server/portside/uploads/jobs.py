"""The two jobs of an upload: analysis, then encoding once the whole album is analyzed.

A job holds a lease while it runs, so duplicate tasks do nothing and the job of a killed worker
becomes available again. ffmpeg runs outside transactions, and any thread may call a job.
"""

from dataclasses import asdict
from datetime import timedelta

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from portside.catalog.audio_files import delete_audio_files, store_audio_files
from portside.catalog.models import Track, TrackStatus
from portside.catalog.services.tracks import set_track_audio
from portside.uploads import prefill
from portside.uploads.encoding import encode_audio, get_encoding_timeout_seconds
from portside.uploads.ffmpeg import AudioError
from portside.uploads.loudness import (
    MEASUREMENT_TIMEOUT_SECONDS,
    Measurement,
    calculate_album_gain,
    measure_audio,
)
from portside.uploads.models import PENDING_STATES, Upload, UploadState
from portside.uploads.originals import copy_original, delete_original, delete_uploads
from portside.uploads.probe import read_tags

MAX_ATTEMPT_COUNT = 3
# Covers probing and storage transfers, which the ffmpeg timeouts do not include.
LEASE_MARGIN_SECONDS = 180


def list_runnable_uploads() -> QuerySet[Upload]:
    """Return the uploads whose job may start now."""
    analyzing_albums = Upload.objects.filter(state=UploadState.ANALYZING).values("album")
    return Upload.objects.filter(
        state__in=PENDING_STATES, lease_expires_at__lte=timezone.now()
    ).exclude(state=UploadState.ENCODING, album__in=analyzing_albums)


def run_job(*, upload_id: int) -> None:
    upload = claim_upload(upload_id=upload_id)
    if upload is None:
        return
    try:
        if upload.state == UploadState.ANALYZING:
            analyze_upload(upload=upload)
        else:
            encode_upload(upload=upload)
    except AudioError as error:
        fail_upload(upload=upload, cause=error.cause)


@transaction.atomic
def claim_upload(*, upload_id: int) -> Upload | None:
    upload = list_runnable_uploads().filter(id=upload_id).first()
    if upload is None:
        return None
    if upload.attempt_count >= MAX_ATTEMPT_COUNT:
        fail_upload(upload=upload, cause="couldn’t be processed. Upload it again.")
        return None
    timeout_seconds = (
        MEASUREMENT_TIMEOUT_SECONDS
        if upload.state == UploadState.ANALYZING
        else get_encoding_timeout_seconds(duration_sec=upload.duration_sec)
    )
    lease_duration = timedelta(seconds=timeout_seconds + LEASE_MARGIN_SECONDS)
    upload.attempt_count += 1
    upload.lease_expires_at = timezone.now() + lease_duration
    upload.save(update_fields=["attempt_count", "lease_expires_at"])
    return upload


def has_lease(*, upload: Upload) -> bool:
    """Return False if the upload was deleted, or claimed again, while its job ran."""
    return Upload.objects.filter(id=upload.id, lease_expires_at=upload.lease_expires_at).exists()


def change_state(*, uploads: QuerySet[Upload], state: UploadState, **fields: object) -> None:
    uploads.update(state=state, attempt_count=0, lease_expires_at=timezone.now(), **fields)


def analyze_upload(*, upload: Upload) -> None:
    with copy_original(upload=upload) as input_path:
        tags = read_tags(input_path=input_path)
        measurement = measure_audio(input_path=input_path)
        prefill.prefill_cover(upload=upload, tags=tags, input_path=input_path)

    with transaction.atomic():
        if not has_lease(upload=upload):
            return
        change_state(
            uploads=Upload.objects.filter(id=upload.id),
            state=UploadState.ENCODING,
            tagged_title=tags.title,
            disc_number=tags.disc_number,
            track_number=tags.track_number,
            **asdict(measurement),
        )
        # Replacement audio keeps the title and position of its track.
        if Track.objects.filter(uploads=upload, audio_path="").exists():
            prefill.prefill_titles(upload=upload, tags=tags)
            prefill.sort_draft_tracks(album_id=upload.album_id)


def encode_upload(*, upload: Upload) -> None:
    gain_db = get_album_gain(album_id=upload.album_id)
    with copy_original(upload=upload) as input_path:
        file_paths = encode_audio(
            input_path=input_path,
            output_directory=input_path.parent,
            gain_db=gain_db,
            duration_sec=upload.duration_sec,
        )
        audio_path = store_audio_files(file_paths=file_paths)

    with transaction.atomic():
        if not has_lease(upload=upload):
            delete_audio_files(audio_path=audio_path)
            return
        track = Track.objects.get(uploads=upload)
        set_track_audio(track=track, audio_path=audio_path, duration_sec=round(upload.duration_sec))
        change_state(
            uploads=track.uploads.filter(id=upload.id), state=UploadState.READY, gain_db=gain_db
        )
        delete_uploads(uploads=track.uploads.filter(id__lt=upload.id))
        reset_outdated_uploads(album_id=upload.album_id)


def list_current_uploads(*, album_id: int) -> list[Upload]:
    """Return the newest analyzed upload of each track."""
    analyzed_uploads = Upload.objects.filter(
        album_id=album_id, state__in=[UploadState.ENCODING, UploadState.READY]
    )
    return list({upload.track_id: upload for upload in analyzed_uploads.order_by("id")}.values())


def get_album_gain(*, album_id: int) -> float:
    measurements = [
        Measurement(upload.duration_sec, upload.loudness_lufs, upload.true_peak_dbfs)
        for upload in list_current_uploads(album_id=album_id)
    ]
    return calculate_album_gain(measurements=measurements) if measurements else 0


def reset_outdated_uploads(*, album_id: int) -> None:
    """Re-encode the tracks whose gain differs from the album's. They stay playable meanwhile."""
    gain_db = get_album_gain(album_id=album_id)
    outdated_ids = [
        upload.id
        for upload in list_current_uploads(album_id=album_id)
        if upload.state == UploadState.READY and upload.gain_db != gain_db
    ]
    change_state(uploads=Upload.objects.filter(id__in=outdated_ids), state=UploadState.ENCODING)


@transaction.atomic
def fail_upload(*, upload: Upload, cause: str) -> None:
    if not has_lease(upload=upload):
        return
    uploads = Upload.objects.filter(id=upload.id)
    if upload.gain_db is not None:
        # Only a re-encode failed, so the track keeps its audio and its original.
        change_state(uploads=uploads, state=UploadState.READY)
        return
    delete_original(original_path=upload.original_path)
    change_state(
        uploads=uploads,
        state=UploadState.FAILED,
        original_path="",
        error_message=f"“{upload.file_name}” {cause}",
    )
    Track.objects.filter(uploads=upload, status=TrackStatus.DRAFT, audio_path="").delete()
