from django.db import transaction
from django.db.models import F, Max

from portside.accounts.models import User
from portside.catalog.selectors import get_visible_track
from portside.common.errors import ServiceError
from portside.common.text import clean_line
from portside.library.events import broadcast_library_change
from portside.library.models import PLAYLIST_NAME_MAX_LENGTH, Playlist, PlaylistEntry
from portside.library.selectors import get_playlist

MAX_PLAYLIST_COUNT = 200
MAX_PLAYLIST_TRACK_COUNT = 1000


@transaction.atomic
def create_playlist(*, user: User, name: str) -> Playlist:
    if user.playlists.count() >= MAX_PLAYLIST_COUNT:
        raise ServiceError(
            code="playlist_limit_reached",
            message=f"You can keep up to {MAX_PLAYLIST_COUNT} playlists. Delete one first.",
            status_code=409,
        )
    playlist = user.playlists.create(name=clean_playlist_name(name))
    broadcast_library_change(user_id=user.id, resource="playlists")
    return playlist


@transaction.atomic
def rename_playlist(*, user: User, playlist_id: int, name: str) -> Playlist:
    playlist = get_playlist(user=user, playlist_id=playlist_id)
    playlist.name = clean_playlist_name(name)
    playlist.save(update_fields=["name"])
    broadcast_library_change(user_id=user.id, resource="playlists")
    return playlist


@transaction.atomic
def delete_playlist(*, user: User, playlist_id: int) -> None:
    get_playlist(user=user, playlist_id=playlist_id).delete()
    broadcast_library_change(user_id=user.id, resource="playlists")


@transaction.atomic
def add_playlist_track(*, user: User, playlist_id: int, track_id: int) -> None:
    """Append the track, unless the playlist already has it."""
    entries = get_playlist(user=user, playlist_id=playlist_id).entries
    track = get_visible_track(track_id=track_id)
    if entries.filter(track=track).exists():
        return
    if entries.count() >= MAX_PLAYLIST_TRACK_COUNT:
        raise ServiceError(
            code="playlist_full",
            message=f"A playlist holds up to {MAX_PLAYLIST_TRACK_COUNT:,} tracks.",
            status_code=409,
        )
    last_position = entries.aggregate(last=Max("position", default=0))["last"]
    entries.create(track=track, position=last_position + 1)
    broadcast_library_change(user_id=user.id, resource="playlists")


@transaction.atomic
def remove_playlist_track(*, user: User, playlist_id: int, track_id: int) -> None:
    get_playlist(user=user, playlist_id=playlist_id).entries.filter(track_id=track_id).delete()
    broadcast_library_change(user_id=user.id, resource="playlists")


@transaction.atomic
def move_playlist_track(
    *, user: User, playlist_id: int, track_id: int, after_track_id: int | None
) -> None:
    """Put the track directly after after_track_id, or first if that is None."""
    playlist = get_playlist(user=user, playlist_id=playlist_id)
    entry = get_entry(playlist=playlist, track_id=track_id)
    entry.position = 1
    if after_track_id is not None:
        entry.position += get_entry(playlist=playlist, track_id=after_track_id).position
    playlist.entries.filter(position__gte=entry.position).update(position=F("position") + 1)
    entry.save(update_fields=["position"])
    broadcast_library_change(user_id=user.id, resource="playlists")


def get_entry(*, playlist: Playlist, track_id: int) -> PlaylistEntry:
    entry = playlist.entries.filter(track_id=track_id).first()
    if entry is None:
        raise ServiceError(
            code="playlist_changed",
            message="This playlist was changed on another device. Try again.",
            status_code=409,
        )
    return entry


def clean_playlist_name(name: str) -> str:
    return clean_line(name, field_name="name", max_length=PLAYLIST_NAME_MAX_LENGTH)
