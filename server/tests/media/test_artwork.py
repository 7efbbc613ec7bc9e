from io import BytesIO

import pytest
from PIL import ExifTags, Image

from portside.common.errors import ServiceError
from portside.media.artwork import delete_artwork, store_artwork
from portside.media.signing import get_artwork_paths
from tests.media.helpers import create_image_file, encode_image, fetch_media


def fetch_image(artwork_key, size="small"):
    return Image.open(BytesIO(fetch_media(get_artwork_paths(artwork_key)[size]).content))


@pytest.mark.parametrize(("size", "side"), [("small", 160), ("medium", 480), ("large", 1200)])
def test_a_wide_image_becomes_a_square_jpeg(size, side):
    artwork_key = store_artwork(image_file=create_image_file((192, 108)))

    image = fetch_image(artwork_key, size)

    assert (image.format, image.size) == ("JPEG", (side, side))


def test_exif_orientation_is_applied():
    image = Image.new("L", (64, 64), 0)
    image.paste(255, (0, 0, 64, 32))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 3

    artwork_key = store_artwork(image_file=encode_image(image, "JPEG", exif=exif))

    assert fetch_image(artwork_key).getpixel((80, 150)) == (255, 255, 255)


def test_transparency_becomes_white():
    artwork_key = store_artwork(image_file=encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0))))

    assert fetch_image(artwork_key).getpixel((80, 80)) == (255, 255, 255)


def test_an_image_over_the_pixel_limit_is_refused():
    image_file = encode_image(Image.new("1", (8000, 8000)))

    with pytest.raises(ServiceError, match="50 megapixels"):
        store_artwork(image_file=image_file)


@pytest.mark.parametrize("content", [b"", b"<svg/>", create_image_file().read()[:60]])
def test_an_unreadable_image_is_refused(content):
    with pytest.raises(ServiceError, match="can’t read this image"):
        store_artwork(image_file=BytesIO(content))


def test_artwork_may_be_cached_for_a_year():
    artwork_key = store_artwork(image_file=create_image_file())

    response = fetch_media(get_artwork_paths(artwork_key)["small"])

    assert response.headers["cache-control"] == "public, max-age=31536000, immutable"


def test_an_unsigned_artwork_key_is_not_served():
    artwork_key = store_artwork(image_file=create_image_file())

    assert fetch_media(f"/media/artwork/{artwork_key}/small.jpg").status_code == 404


def test_deleted_artwork_is_not_served(django_capture_on_commit_callbacks):
    artwork_key = store_artwork(image_file=create_image_file())

    with django_capture_on_commit_callbacks(execute=True):
        delete_artwork(artwork_key=artwork_key)

    assert fetch_media(get_artwork_paths(artwork_key)["large"]).status_code == 404
