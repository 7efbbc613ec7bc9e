from datetime import datetime
from typing import NamedTuple

from django.db.models import Exists, OuterRef, QuerySet
from django.utils import timezone

from portside.catalog.models import Album, Artist, ArtistStatus, Track, TrackStatus
from portside.common.errors import NotFoundError
from portside.common.expressions import CurrentTime

# The columns that lists display. Converting the others costs more than the query itself.
ARTIST_SUMMARY_FIELDS = ["name", "artwork_key"]
TRACK_SUMMARY_FIELDS = [
    "title",
    "duration_sec",
    "early_crew_until",
    "artist__name",
    "album__title",
    "album__artwork_key",
]

# The tracks that listeners may see. This is the only visibility rule.
VISIBLE_TRACKS = Track.objects.filter(
    status=TrackStatus.PUBLISHED,
    release_at__lte=CurrentTime(),
    hidden=False,
    artist__status=ArtistStatus.ACTIVE,
)
VISIBLE_ALBUMS = Album.objects.filter(Exists(VISIBLE_TRACKS.filter(album=OuterRef("pk"))))


def prefix_fields(relation_name: str, field_names: list[str]) -> list[str]:
    return [f"{relation_name}__{field_name}" for field_name in field_names]


class AlbumDetail(NamedTuple):
    album: Album
    tracks: list[Track]


def list_visible_tracks() -> QuerySet[Track]:
    return VISIBLE_TRACKS.select_related("artist", "album")


def list_visible_albums() -> QuerySet[Album]:
    return VISIBLE_ALBUMS.select_related("artist")


def list_visible_artists() -> QuerySet[Artist]:
    return Artist.objects.filter(status=ArtistStatus.ACTIVE)


def get_visible_track(*, track_id: int) -> Track:
    track = list_visible_tracks().filter(id=track_id).first()
    if track is None:
        raise NotFoundError("This track isn’t available.")
    return track


def get_album_detail(*, album_id: int) -> AlbumDetail:
    """Return a visible album with its visible tracks in track order."""
    tracks = list(list_visible_tracks().filter(album_id=album_id).order_by("position", "id"))
    if not tracks:
        raise NotFoundError("This album isn’t available.")
    album = tracks[0].album
    album.artist = tracks[0].artist
    return AlbumDetail(album, tracks)


def is_crew_only(*, early_crew_until: datetime | None) -> bool:
    return early_crew_until is not None and timezone.now() < early_crew_until
