"""Square JPEG artwork in three sizes. The files of an artwork key never change."""

import uuid
from io import BytesIO
from typing import IO

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from PIL import Image, ImageOps

from portside.common.errors import ServiceError
from portside.media.signing import ARTWORK_PIXEL_SIZES

IMAGE_FORMATS = ["JPEG", "PNG", "WEBP", "GIF", "BMP"]
MAX_IMAGE_MEGAPIXELS = 50
JPEG_QUALITY = 85


def get_artwork_storage_path(*, artwork_key: str, size: str) -> str:
    return f"artwork/{artwork_key}/{size}.jpg"


def store_artwork(*, image_file: IO[bytes]) -> str:
    """Store every size of image_file and return the new artwork key. Call outside a transaction."""
    image = read_square_image(image_file)
    artwork_key = uuid.uuid4().hex
    for size, pixel_size in ARTWORK_PIXEL_SIZES.items():
        output = BytesIO()
        resized_image = image.resize((pixel_size, pixel_size), Image.Resampling.LANCZOS)
        resized_image.save(output, "JPEG", quality=JPEG_QUALITY)
        storage_path = get_artwork_storage_path(artwork_key=artwork_key, size=size)
        default_storage.save(storage_path, ContentFile(output.getvalue()))
    return artwork_key


def delete_artwork(*, artwork_key: str) -> None:
    """Delete the files of artwork_key, which may be empty, after the transaction commits."""

    def delete_files() -> None:
        for size in ARTWORK_PIXEL_SIZES:
            default_storage.delete(get_artwork_storage_path(artwork_key=artwork_key, size=size))

    if artwork_key:
        transaction.on_commit(delete_files, robust=True)


def read_square_image(image_file: IO[bytes]) -> Image.Image:
    """Return the upright centre square of image_file on white, without its metadata."""
    try:
        with Image.open(image_file, formats=IMAGE_FORMATS) as source:
            # Image.open reads only the header, so this check precedes the allocation.
            if source.width * source.height > MAX_IMAGE_MEGAPIXELS * 1_000_000:
                raise Image.DecompressionBombError(f"Image size {source.size} is over the limit.")
            upright_image = ImageOps.exif_transpose(source).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise ServiceError(
            code="image_too_large",
            message=f"This image is too large. The limit is {MAX_IMAGE_MEGAPIXELS} megapixels.",
        ) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise ServiceError(
            code="image_unreadable",
            message="We can’t read this image. Use a JPEG, PNG or WebP file.",
        ) from error

    side = min(*upright_image.size, max(ARTWORK_PIXEL_SIZES.values()))
    square_image = ImageOps.fit(upright_image, (side, side), Image.Resampling.LANCZOS)
    background = Image.new("RGB", square_image.size, "white")
    background.paste(square_image, mask=square_image)
    return background
