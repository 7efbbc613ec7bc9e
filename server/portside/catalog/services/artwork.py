from typing import IO

from django.db import transaction

from portside.catalog.models import Album, Artist
from portside.media.artwork import delete_artwork, store_artwork


def set_artwork(*, owner: Artist | Album, image_file: IO[bytes] | None) -> None:
    """Replace an artist's photo or an album's cover. An image_file of None removes it."""
    artwork_key = "" if image_file is None else store_artwork(image_file=image_file)
    with transaction.atomic():
        owner.refresh_from_db(fields=["artwork_key"])
        delete_artwork(artwork_key=owner.artwork_key)
        owner.artwork_key = artwork_key
        owner.save(update_fields=["artwork_key"])
