from django.db import transaction
from django.db.models import Max

from portside.catalog.audio_files import delete_audio_files
from portside.catalog.models import Album, Track
from portside.catalog.services.indexing import index_album
from portside.catalog.services.validation import clean_track_title, require_active_artist
from portside.common.errors import ServiceError

MAX_ALBUM_TRACK_COUNT = 100


@transaction.atomic
def create_track(*, album: Album, title: str) -> Track:
    """Append a draft track that has no audio yet."""
    require_active_artist(artist_id=album.artist_id)
    if album.tracks.count() >= MAX_ALBUM_TRACK_COUNT:
        raise ServiceError(
            code="album_full", message=f"An album holds up to {MAX_ALBUM_TRACK_COUNT} tracks."
        )
    last_position = album.tracks.aggregate(last=Max("position", default=0))["last"]
    return Track.objects.create(
        artist_id=album.artist_id,
        album=album,
        title=clean_track_title(title),
        position=last_position + 1,
    )


@transaction.atomic
def rename_track(*, track: Track, title: str) -> None:
    track.title = clean_track_title(title)
    track.save(update_fields=["title"])
    index_album(album=track.album)


@transaction.atomic
def set_track_audio(*, track: Track, audio_path: str, duration_sec: int) -> None:
    track.refresh_from_db(fields=["audio_path"])
    delete_audio_files(audio_path=track.audio_path)
    track.audio_path = audio_path
    track.duration_sec = duration_sec
    track.save(update_fields=["audio_path", "duration_sec"])
