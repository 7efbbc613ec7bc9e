from collections.abc import Collection, Sequence
from dataclasses import dataclass, field
from typing import Any

from django.db.models import (
    Aggregate,
    Case,
    Exists,
    F,
    OuterRef,
    Q,
    QuerySet,
    TextField,
    Value,
    When,
)
from django.utils import timezone

from portside.accounts.models import DeviceSession, User
from portside.catalog.models import ArtistStatus
from portside.catalog.selectors import TRACK_SUMMARY_FIELDS, list_visible_tracks, prefix_fields
from portside.catalog.summaries import TRACK_ROWS, TrackSummary, summarize_tracks
from portside.common.errors import NotFoundError
from portside.crews.selectors import get_crew_artist_ids
from portside.library.models import Download, DownloadAvailability, Like, Playlist

PLAYLIST_ARTWORK_COUNT = 4


class GroupConcat(Aggregate):
    function = "GROUP_CONCAT"
    output_field = TextField()


@dataclass
class PlaylistSummary:
    playlist: Playlist
    track_count: int = 0
    # The first distinct covers, in track order.
    artwork_keys: list[str] = field(default_factory=list)

    def add_track(self, *, artwork_key: str) -> None:
        self.track_count += 1
        has_room = len(self.artwork_keys) < PLAYLIST_ARTWORK_COUNT
        if has_room and artwork_key and artwork_key not in self.artwork_keys:
            self.artwork_keys.append(artwork_key)


@dataclass
class PlaylistDetail(PlaylistSummary):
    tracks: list[TrackSummary] = field(default_factory=list)


def has_visible_track() -> Exists:
    return Exists(list_visible_tracks().filter(id=OuterRef("track_id")))


def list_likes(*, user: User) -> QuerySet[Like]:
    """Return the likes of visible tracks, newest first. The others return with their track."""
    likes = user.likes.filter(has_visible_track())
    likes = likes.select_related("track__artist", "track__album")
    return likes.only("user", *prefix_fields("track", TRACK_SUMMARY_FIELDS)).order_by("-id")


def list_liked_track_ids(*, user: User) -> list[str]:
    """Return the IDs as the API's strings. One joined value loads faster than a row for each."""
    joined_ids = user.likes.aggregate(ids=GroupConcat("track_id"))["ids"]
    return joined_ids.split(",") if joined_ids else []


def filter_liked_track_ids(*, user: User, track_ids: Collection[int]) -> set[int]:
    return set(user.likes.filter(track__in=track_ids).values_list("track_id", flat=True))


def list_playlists(*, user: User) -> QuerySet[Playlist]:
    return user.playlists.order_by("-id")


def get_playlist(*, user: User, playlist_id: int) -> Playlist:
    playlist = user.playlists.filter(id=playlist_id).first()
    if playlist is None:
        raise NotFoundError("This playlist no longer exists.")
    return playlist


def summarize_playlists(*, playlists: Sequence[Playlist]) -> list[PlaylistSummary]:
    """Count the visible tracks of each playlist and find its first covers, in one query."""
    summaries = {playlist.id: PlaylistSummary(playlist) for playlist in playlists}
    entries = (
        list_visible_tracks()
        .filter(playlist_entries__playlist__in=playlists)
        .values_list("playlist_entries__playlist", "album__artwork_key")
        .order_by("playlist_entries__playlist", "playlist_entries__position")
    )
    for playlist_id, artwork_key in entries:
        summaries[playlist_id].add_track(artwork_key=artwork_key)
    return list(summaries.values())


def get_playlist_detail(*, playlist: Playlist) -> PlaylistDetail:
    rows = TRACK_ROWS.filter(playlist_entries__playlist=playlist).order_by(
        "playlist_entries__position"
    )
    detail = PlaylistDetail(playlist, tracks=summarize_tracks(rows))
    for track in detail.tracks:
        detail.add_track(artwork_key=track.album.artwork_key)
    return detail


def list_device_downloads(*, session: DeviceSession) -> QuerySet[Download, Any]:
    """Return the downloads of one device, as named tuples that include their availability."""
    crew_artist_ids = get_crew_artist_ids(user=session.user)
    is_moderated = Q(track__hidden=True) | Q(track__artist__status=ArtistStatus.SUSPENDED)
    is_early = Q(track__early_crew_until__gt=timezone.now())
    availability = Case(
        When(is_moderated, then=Value(DownloadAvailability.HIDDEN)),
        When(~has_visible_track(), then=Value(DownloadAvailability.REMOVED)),
        When(
            is_early & ~Q(track__artist__in=crew_artist_ids),
            then=Value(DownloadAvailability.CREW_ONLY),
        ),
        default=Value(DownloadAvailability.AVAILABLE),
    )
    downloads = Download.objects.filter(device_session=session).annotate(availability=availability)
    return downloads.order_by("id").values_list(
        "track_id", "quality", "state", "bytes", "availability", named=True
    )


def list_user_downloads(*, user: User) -> QuerySet[Download, Any]:
    """Return the downloads of all of user's devices as dictionaries, by device and newest first."""
    return (
        Download.objects.filter(device_session__user=user)
        .order_by("-device_session__created_at", "device_session", "-id")
        .values(
            "id",
            "device_session_id",
            "track_id",
            "state",
            "bytes",
            device_name=F("device_session__device_name"),
            artist_name=F("track__artist__name"),
        )
    )
