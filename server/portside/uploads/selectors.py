from dataclasses import dataclass

from portside.catalog.models import NAME_MAX_LENGTH, Album
from portside.uploads.models import Upload
from portside.uploads.prefill import truncate_title


@dataclass(frozen=True)
class UploadStatus:
    upload_id: int
    track_id: int | None
    file_name: str
    state: str
    error_message: str
    # A request to the artist that does not block publishing, or "".
    warning_message: str


def list_upload_statuses(*, album: Album) -> list[UploadStatus]:
    """Return the status of each file of album in upload order, for the studio to poll."""
    return [
        UploadStatus(
            upload_id=upload.id,
            track_id=upload.track_id,
            file_name=upload.file_name,
            state=upload.state,
            error_message=upload.error_message,
            warning_message=get_title_warning(upload=upload),
        )
        for upload in album.uploads.select_related("track").order_by("id")
    ]


def get_title_warning(*, upload: Upload) -> str:
    if upload.track is None or len(upload.tagged_title) <= NAME_MAX_LENGTH:
        return ""
    if upload.track.title != truncate_title(upload.tagged_title):
        return ""
    return (
        f"The title in “{upload.file_name}” was cut off. "
        f"Shorten it to {NAME_MAX_LENGTH} characters or fewer."
    )
