"""What an artist does with audio files. Callers must have checked who owns the album."""

from django.core.files import File
from django.db import transaction

from portside.catalog.audio_files import delete_audio_files
from portside.catalog.models import Album, Track, TrackStatus
from portside.catalog.services.tracks import create_track
from portside.catalog.services.validation import require_active_artist
from portside.common.errors import ServiceError
from portside.media.artwork import delete_artwork
from portside.uploads.models import FILE_NAME_MAX_LENGTH, Upload, UploadState
from portside.uploads.originals import delete_original, delete_uploads, store_original
from portside.uploads.prefill import get_file_title
from portside.uploads.tasks import enqueue_uploads

MAX_FILE_BYTES = 1024**3


def upload_track(*, album: Album, audio_file: "File[bytes]") -> Upload:
    """Add a draft track to album and queue its processing."""
    upload = create_upload(album=album, audio_file=audio_file)
    enqueue_uploads(uploads=[upload])
    return upload


def replace_audio(*, track: Track, audio_file: "File[bytes]") -> Upload:
    """Queue new audio for track, which keeps its current audio until the new one is ready."""
    upload = create_upload(album=track.album, audio_file=audio_file, track=track)
    enqueue_uploads(uploads=[upload])
    return upload


def create_upload(*, album: Album, audio_file: "File[bytes]", track: Track | None = None) -> Upload:
    """Store audio_file for track, or for a new draft track if track is None."""
    require_active_artist(artist_id=album.artist_id)
    file_name = (audio_file.name or "")[-FILE_NAME_MAX_LENGTH:]
    if audio_file.size > MAX_FILE_BYTES:
        raise ServiceError(
            code="file_too_large",
            message=f"“{file_name}” is larger than the limit of 1 GB.",
            status_code=413,
        )
    original_path = store_original(audio_file=audio_file)
    try:
        with transaction.atomic():
            if track is None:
                track = create_track(album=album, title=get_file_title(file_name))
            # The new file supersedes earlier ones that never became the track's audio.
            delete_uploads(uploads=track.uploads.filter(gain_db=None))
            return Upload.objects.create(
                album=album, track=track, file_name=file_name, original_path=original_path
            )
    except ServiceError:
        delete_original(original_path=original_path)
        raise


def dismiss_failed_upload(*, upload: Upload) -> None:
    Upload.objects.filter(id=upload.id, state=UploadState.FAILED).delete()


@transaction.atomic
def delete_draft_track(*, track: Track) -> None:
    track.refresh_from_db()
    if track.status != TrackStatus.DRAFT:
        raise ServiceError(
            code="track_published",
            message=f"“{track.title}” has been published. Take it down instead.",
            status_code=409,
        )
    delete_uploads(uploads=track.uploads.all())
    delete_audio_files(audio_path=track.audio_path)
    track.delete()


@transaction.atomic
def delete_draft_album(*, album: Album) -> None:
    album.refresh_from_db()
    for track in album.tracks.all():
        delete_draft_track(track=track)
    delete_uploads(uploads=album.uploads.all())
    delete_artwork(artwork_key=album.artwork_key)
    album.delete()
