import os
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from portside.catalog.models import Album
from portside.catalog.selectors import list_visible_artists
from portside.catalog.services.albums import create_album, rename_album
from portside.catalog.services.artwork import set_artwork
from portside.catalog.services.releases import publish_album
from portside.common.errors import ServiceError
from portside.uploads.importing import import_files
from portside.uploads.prefill import truncate_title
from portside.uploads.services import delete_draft_album

IMAGE_SUFFIXES = {".jpg", ".jpeg", ".png", ".webp"}
COVER_STEMS = {"cover", "folder", "front"}


class Command(BaseCommand):
    help = (
        "Encode the audio files under DIRECTORY and publish them as one album. "
        "Run it only for music that the artist has certified as human-made."
    )

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("artist_id", type=int, metavar="ARTIST_ID")
        parser.add_argument("directory", type=Path, metavar="DIRECTORY")

    def handle(self, *, artist_id: int, directory: Path, **options: Any) -> None:
        artist = list_visible_artists().filter(id=artist_id).first()
        if artist is None:
            raise CommandError(f"No active artist has the ID {artist_id}.")
        if not directory.is_dir():
            raise CommandError(f"{directory} is not a directory.")

        file_paths = [path for path in sorted(directory.rglob("[!.]*")) if path.is_file()]
        image_paths = [path for path in file_paths if path.suffix.lower() in IMAGE_SUFFIXES]
        album = create_album(artist=artist)
        messages = import_files(
            album=album,
            directory=directory,
            file_paths=[path for path in file_paths if path not in image_paths],
            worker_count=os.cpu_count() or 1,
        )
        for message in messages:
            self.stderr.write(message)
        if not album.tracks.exists():
            delete_draft_album(album=album)
            raise CommandError(f"{directory} contains no usable audio file.")

        self.import_cover(album=album, image_paths=image_paths)
        rename_album(album=album, title=album.title or truncate_title(directory.resolve().name))
        publish_album(album=album, is_human_made=True)
        self.stdout.write(f"Published album {album.id}: {album} ({album.tracks.count()} tracks).")

    def import_cover(self, *, album: Album, image_paths: list[Path]) -> None:
        cover_path = next((path for path in image_paths if path.stem.lower() in COVER_STEMS), None)
        if cover_path is None:
            return
        try:
            with cover_path.open("rb") as image_file:
                set_artwork(owner=album, image_file=image_file)
        except ServiceError as error:
            self.stderr.write(f"{cover_path.name}: {error.message}")
