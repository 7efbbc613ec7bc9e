"""The context of the album page."""

from dataclasses import dataclass
from typing import Any

from portside.catalog.models import Album, Track, TrackStatus
from portside.plays.models import MIN_COUNTED_SECONDS
from portside.studio.labels import EARLY, LIVE, StatusLabel, get_album_label, get_track_label
from portside.uploads.models import PENDING_STATES, UploadState
from portside.uploads.selectors import UploadStatus, list_upload_statuses


@dataclass(frozen=True)
class TrackItem:
    track: Track
    label: StatusLabel
    upload: UploadStatus | None

    @property
    def is_processing(self) -> bool:
        return self.upload is not None and self.upload.state in PENDING_STATES

    @property
    def is_too_short(self) -> bool:
        return bool(self.track.audio_path) and self.track.duration_sec < MIN_COUNTED_SECONDS


def get_album_context(*, album: Album) -> dict[str, Any]:
    tracks = list(album.tracks.order_by("position", "id"))
    uploads = list_upload_statuses(album=album)
    latest_uploads = {upload.track_id: upload for upload in uploads}
    statuses = {track.status for track in tracks}
    label = get_album_label(tracks)
    return {
        "album": album,
        "label": label,
        "is_public": label in (LIVE, EARLY),
        "items": [
            TrackItem(track, get_track_label(track), latest_uploads.get(track.id))
            for track in tracks
        ],
        "failed_uploads": [upload for upload in uploads if upload.state == UploadState.FAILED],
        "is_processing": any(upload.state in PENDING_STATES for upload in uploads),
        "has_drafts": TrackStatus.DRAFT in statuses,
        "has_published": TrackStatus.PUBLISHED in statuses,
        "has_taken_down": TrackStatus.TAKEN_DOWN in statuses,
        "min_counted_seconds": MIN_COUNTED_SECONDS,
    }
