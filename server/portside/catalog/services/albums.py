from collections.abc import Sequence

from django.db import transaction

from portside.catalog.models import Album, Artist, Track
from portside.catalog.services.indexing import index_album
from portside.catalog.services.validation import clean_album_title, require_active_artist
from portside.common.errors import ServiceError


def create_album(*, artist: Artist, title: str = "") -> Album:
    """Create a draft. An empty title is filled from the tags of the first upload."""
    require_active_artist(artist_id=artist.id)
    title = clean_album_title(title) if title.strip() else ""
    return Album.objects.create(artist=artist, title=title)


@transaction.atomic
def rename_album(*, album: Album, title: str) -> None:
    album.title = clean_album_title(title)
    album.save(update_fields=["title"])
    index_album(album=album)


@transaction.atomic
def reorder_tracks(*, album: Album, track_ids: Sequence[int]) -> None:
    """Apply the artist's own order. track_ids must list every track of album once."""
    if sorted(track_ids) != sorted(album.tracks.values_list("id", flat=True)):
        raise ServiceError(
            code="track_list_changed",
            message="This album’s tracks have changed. Reload the page and try again.",
            status_code=409,
        )
    save_track_positions(track_ids=track_ids)
    album.has_manual_order = True
    album.save(update_fields=["has_manual_order"])


def save_track_positions(*, track_ids: Sequence[int]) -> None:
    tracks = [
        Track(id=track_id, position=position)
        for position, track_id in enumerate(track_ids, start=1)
    ]
    Track.objects.bulk_update(tracks, ["position"])
