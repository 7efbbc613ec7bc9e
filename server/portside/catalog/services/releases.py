"""Publishing, scheduling, early Crew access, taking down and restoring."""

from datetime import date, datetime, time
from zoneinfo import ZoneInfo

from django.db import transaction
from django.utils import timezone

from portside.catalog.events import broadcast_catalog_change
from portside.catalog.models import Album, Artist, Track, TrackStatus
from portside.catalog.services.indexing import index_album
from portside.catalog.services.validation import (
    clean_album_title,
    require_active_artist,
    require_certification,
)
from portside.common.errors import ServiceError

MIN_RELEASE_YEAR = 1900
MAX_RELEASE_YEAR = 2100


@transaction.atomic
def publish_album(
    *,
    album: Album,
    is_human_made: bool,
    release_date: date | None = None,
    early_crew_until: datetime | None = None,
) -> None:
    """Publish the draft tracks of album on release_date, which defaults to today."""
    require_active_artist(artist_id=album.artist_id)
    require_certification(is_human_made=is_human_made)
    album.refresh_from_db()
    clean_album_title(album.title)
    draft_tracks = list(album.tracks.filter(status=TrackStatus.DRAFT).order_by("position"))
    require_audio(tracks=draft_tracks)

    now = timezone.now()
    release_date = release_date or now.astimezone(get_time_zone(artist=album.artist)).date()
    release_at = get_release_instant(artist=album.artist, release_date=release_date)
    for track in draft_tracks:
        track.status = TrackStatus.PUBLISHED
        track.release_at = release_at
        track.save(update_fields=["status", "release_at"])
        if early_crew_until is not None:
            set_early_access(track=track, early_crew_until=early_crew_until)

    # A track that is added later does not change the date of the album.
    album.release_date = album.release_date or release_date
    album.human_certified_at = now
    album.save(update_fields=["release_date", "human_certified_at"])
    index_album(album=album)


@transaction.atomic
def reschedule_album(*, album: Album, release_date: date) -> None:
    """Move the release of every track of album that has been published."""
    release_at = get_release_instant(artist=album.artist, release_date=release_date)
    tracks = album.tracks.exclude(status=TrackStatus.DRAFT)
    now = timezone.now()
    # POST /plays rejects an unreleased track, so the unsent plays of downloads would be lost.
    if release_at > now and tracks.filter(release_at__lte=now).exists():
        raise ServiceError(
            code="release_date_passed",
            message="This release is already out. To withdraw it, take it down.",
        )
    tracks.update(release_at=release_at)
    album.release_date = release_date
    album.save(update_fields=["release_date"])


def set_early_access(*, track: Track, early_crew_until: datetime | None) -> None:
    """Limit track to the Crew from its release until early_crew_until. None lifts the limit."""
    if early_crew_until is not None:
        if not Artist.objects.filter(id=track.artist_id, crew__isnull=False).exists():
            raise ServiceError(
                code="crew_required", message="Start your Crew before you offer early tracks."
            )
        if track.release_at is not None and early_crew_until <= track.release_at:
            raise ServiceError(
                code="early_access_before_release",
                message="Early access must end after the release date.",
            )
    track.early_crew_until = early_crew_until
    track.save(update_fields=["early_crew_until"])


def take_down_tracks(*, album: Album, track: Track | None = None) -> None:
    """Withdraw track, or the whole album if track is None. Plays and earnings are kept."""
    change_track_status(
        album=album, track=track, source=TrackStatus.PUBLISHED, target=TrackStatus.TAKEN_DOWN
    )


def restore_tracks(*, album: Album, track: Track | None = None) -> None:
    """Reverse take_down_tracks. A track that moderation hid stays hidden."""
    require_active_artist(artist_id=album.artist_id)
    change_track_status(
        album=album, track=track, source=TrackStatus.TAKEN_DOWN, target=TrackStatus.PUBLISHED
    )


@transaction.atomic
def change_track_status(
    *, album: Album, track: Track | None, source: TrackStatus, target: TrackStatus
) -> None:
    tracks = album.tracks.filter(status=source)
    if track is not None:
        tracks = tracks.filter(id=track.id)
    track_ids = list(tracks.values_list("id", flat=True))
    if not track_ids:
        return
    tracks.update(status=target)
    broadcast_catalog_change(artist_id=album.artist_id, track_ids=track_ids)


def require_audio(*, tracks: list[Track]) -> None:
    if not tracks:
        raise ServiceError(code="no_draft_tracks", message="Upload a track before you publish.")
    for track in tracks:
        if not track.audio_path:
            raise ServiceError(
                code="audio_not_ready",
                message=f"“{track.title}” is still being processed. Try again when it’s ready.",
                status_code=409,
            )


def get_time_zone(*, artist: Artist) -> ZoneInfo:
    return ZoneInfo(artist.home_port.time_zone)


def get_release_instant(*, artist: Artist, release_date: date) -> datetime:
    """Return the start of release_date in the artist's home port."""
    if not MIN_RELEASE_YEAR <= release_date.year <= MAX_RELEASE_YEAR:
        raise ServiceError(
            code="release_date_out_of_range",
            message=f"Choose a release date between {MIN_RELEASE_YEAR} and {MAX_RELEASE_YEAR}.",
        )
    return datetime.combine(release_date, time.min, get_time_zone(artist=artist))
