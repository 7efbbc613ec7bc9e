"""Signed URL paths for stored files."""

from functools import lru_cache

from django.core import signing

ARTWORK_PIXEL_SIZES = {"small": 160, "medium": 480, "large": 1200}
ARTWORK_SALT = "portside.media.artwork"


@lru_cache(maxsize=4096)
def get_artwork_paths(artwork_key: str) -> dict[str, str]:
    """Return a URL path for each size. The paths never expire, so clients can cache them."""
    signed_key = signing.Signer(salt=ARTWORK_SALT, sep=".").sign(artwork_key)
    return {size: f"/media/artwork/{signed_key}/{size}.jpg" for size in ARTWORK_PIXEL_SIZES}
