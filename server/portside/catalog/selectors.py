from collections.abc import Sequence
from typing import NamedTuple

from django.db.models import Exists, OuterRef, QuerySet
from django.utils import timezone

from portside.catalog.models import Album, Artist, ArtistStatus, Track, TrackStatus
from portside.common.errors import NotFoundError

# The columns that lists display. Converting the others costs more than the query itself.
ARTIST_SUMMARY_FIELDS = ["name", "artwork_key"]
ALBUM_SUMMARY_FIELDS = ["title", "artwork_key", "release_date", "artist__name"]
TRACK_SUMMARY_FIELDS = [
    "title",
    "duration_sec",
    "early_crew_until",
    "artist__name",
    "album__title",
    "album__artwork_key",
]


def prefix_fields(relation_name: str, field_names: list[str]) -> list[str]:
    return [f"{relation_name}__{field_name}" for field_name in field_names]


class AlbumDetail(NamedTuple):
    album: Album
    tracks: list[Track]


def list_visible_tracks() -> QuerySet[Track]:
    """Return the tracks that listeners may see. This is the only visibility rule."""
    return Track.objects.filter(
        status=TrackStatus.PUBLISHED,
        release_at__lte=timezone.now(),
        hidden=False,
        artist__status=ArtistStatus.ACTIVE,
    ).select_related("artist", "album")


def list_visible_albums() -> QuerySet[Album]:
    visible_tracks = list_visible_tracks().filter(album=OuterRef("pk"))
    return Album.objects.filter(Exists(visible_tracks)).select_related("artist")


def list_visible_artists() -> QuerySet[Artist]:
    return Artist.objects.filter(status=ArtistStatus.ACTIVE)


def get_visible_track(*, track_id: int) -> Track:
    track = list_visible_tracks().filter(id=track_id).first()
    if track is None:
        raise NotFoundError("This track isn’t available.")
    return track


def load_visible_tracks(*, track_ids: Sequence[int]) -> list[Track]:
    """Return the visible tracks among track_ids, in that order, with TRACK_SUMMARY_FIELDS."""
    tracks = list_visible_tracks().only(*TRACK_SUMMARY_FIELDS).in_bulk(track_ids)
    return [tracks[track_id] for track_id in track_ids if track_id in tracks]


def get_album_detail(*, album_id: int) -> AlbumDetail:
    """Return a visible album with its visible tracks in track order."""
    tracks = list(list_visible_tracks().filter(album_id=album_id).order_by("position", "id"))
    if not tracks:
        raise NotFoundError("This album isn’t available.")
    album = tracks[0].album
    album.artist = tracks[0].artist
    return AlbumDetail(album, tracks)


def is_crew_only(*, track: Track) -> bool:
    return track.early_crew_until is not None and timezone.now() < track.early_crew_until
