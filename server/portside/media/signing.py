"""Signed URLs for stored files."""

from datetime import UTC, datetime, timedelta
from functools import lru_cache
from pathlib import PurePosixPath
from typing import NamedTuple
from urllib.parse import quote

from django.core import signing
from django.http import HttpRequest
from django.utils import timezone

ARTWORK_PIXEL_SIZES = {"small": 160, "medium": 480, "large": 1200}
ARTWORK_SALT = "portside.media.artwork"
FILE_SALT = "portside.media.file"
FILE_URL_LIFETIME = timedelta(hours=1)


class SignedUrl(NamedTuple):
    url: str
    expires_at: datetime


class FileGrant(NamedTuple):
    storage_path: str
    expires_at: datetime


def create_signer(salt: str) -> signing.Signer:
    return signing.Signer(salt=salt, sep=".")


@lru_cache(maxsize=4096)
def get_artwork_paths(artwork_key: str) -> dict[str, str]:
    """Return a URL path for each size. The paths never expire, so clients can cache them."""
    signed_key = create_signer(ARTWORK_SALT).sign(artwork_key)
    return {size: f"/media/artwork/{signed_key}/{size}.jpg" for size in ARTWORK_PIXEL_SIZES}


def read_artwork_key(signed_key: str) -> str:
    """Return the artwork key, or raise BadSignature."""
    return create_signer(ARTWORK_SALT).unsign(signed_key)


def create_file_url(
    *, request: HttpRequest, storage_path: str, lifetime: timedelta = FILE_URL_LIFETIME
) -> SignedUrl:
    """Return an absolute URL that serves storage_path without authentication until it expires."""
    expires_at = (timezone.now() + lifetime).replace(microsecond=0)
    token = create_signer(FILE_SALT).sign_object([storage_path, int(expires_at.timestamp())])
    # Native players choose a demuxer by the URL's file extension.
    file_name = quote(PurePosixPath(storage_path).name)
    return SignedUrl(request.build_absolute_uri(f"/media/files/{token}/{file_name}"), expires_at)


def read_file_token(token: str) -> FileGrant:
    """Return what token grants, or raise BadSignature or its subclass SignatureExpired."""
    storage_path, timestamp = create_signer(FILE_SALT).unsign_object(token)
    expires_at = datetime.fromtimestamp(timestamp, UTC)
    if expires_at <= timezone.now():
        raise signing.SignatureExpired(f"The file token expired at {expires_at.isoformat()}.")
    return FileGrant(storage_path, expires_at)
