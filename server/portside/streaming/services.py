from datetime import datetime, timedelta
from typing import NamedTuple

from django.core.files.storage import default_storage
from django.http import HttpRequest

from portside.accounts.models import User
from portside.ads.free_time import authorize_free_stream
from portside.catalog.audio_files import get_audio_storage_path
from portside.catalog.models import AudioQuality, Track
from portside.common.errors import NotFoundError
from portside.library.access import get_downloadable_track, get_playable_track
from portside.media.signing import FILE_URL_LIFETIME, SignedUrl, create_file_url


class DownloadUrl(NamedTuple):
    url: str
    expires_at: datetime
    bytes: int


def create_stream_url(
    *, request: HttpRequest, user: User, track_id: int, quality: str = AudioQuality.NORMAL
) -> SignedUrl:
    track = get_playable_track(user=user, track_id=track_id)
    authorize_free_stream(user=user)
    return sign_audio_url(request=request, track=track, quality=quality)


def create_download_url(
    *, request: HttpRequest, user: User, track_id: int, quality: str = AudioQuality.NORMAL
) -> DownloadUrl:
    track = get_downloadable_track(user=user, track_id=track_id)
    storage_path = get_audio_storage_path(audio_path=track.audio_path, quality=quality)
    try:
        byte_count = default_storage.size(storage_path)
    except FileNotFoundError as error:
        raise NotFoundError("This track’s audio isn’t available.") from error
    return DownloadUrl(*sign_audio_url(request=request, track=track, quality=quality), byte_count)


def sign_audio_url(*, request: HttpRequest, track: Track, quality: str) -> SignedUrl:
    """Sign without an access check. Players request ranges until the track ends."""
    return create_file_url(
        request=request,
        storage_path=get_audio_storage_path(audio_path=track.audio_path, quality=quality),
        lifetime=FILE_URL_LIFETIME + timedelta(seconds=track.duration_sec),
    )
