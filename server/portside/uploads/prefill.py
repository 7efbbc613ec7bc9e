"""Fills in titles, the cover and the track order from files, never over an artist's own edits."""

import logging
import math
from io import BytesIO
from pathlib import Path, PurePosixPath
from typing import Any

from natsort import natsort_keygen, ns

from portside.catalog.models import NAME_MAX_LENGTH, Album, Track, TrackStatus
from portside.catalog.services.albums import save_track_positions
from portside.common.errors import ServiceError
from portside.media.artwork import delete_artwork, store_artwork
from portside.uploads.ffmpeg import AudioError
from portside.uploads.models import Upload
from portside.uploads.probe import AudioTags, extract_cover

logger = logging.getLogger(__name__)
get_natural_key = natsort_keygen(alg=ns.IGNORECASE)


def truncate_title(title: str) -> str:
    return title[:NAME_MAX_LENGTH].rstrip()


def get_file_title(file_name: str) -> str:
    title = " ".join(PurePosixPath(file_name).stem.replace("_", " ").split())
    return truncate_title(title) or "Untitled"


def prefill_titles(*, upload: Upload, tags: AudioTags) -> None:
    if tags.title:
        Track.objects.filter(
            uploads=upload, status=TrackStatus.DRAFT, title=get_file_title(upload.file_name)
        ).update(title=truncate_title(tags.title))
    Album.objects.filter(id=upload.album_id, title="").update(
        title=truncate_title(tags.album_title)
    )


def prefill_cover(*, upload: Upload, tags: AudioTags, input_path: Path) -> None:
    album_without_cover = Album.objects.filter(id=upload.album_id, artwork_key="")
    if tags.cover_stream_index is None or not album_without_cover.exists():
        return
    try:
        cover = extract_cover(input_path=input_path, stream_index=tags.cover_stream_index)
        artwork_key = store_artwork(image_file=BytesIO(cover))
    except (AudioError, ServiceError) as error:
        logger.info("Ignoring the embedded cover of upload %s: %s", upload.id, error)
        return
    if not album_without_cover.update(artwork_key=artwork_key):
        delete_artwork(artwork_key=artwork_key)


def sort_draft_tracks(*, album_id: int) -> None:
    """Order the drafts by their files, after the tracks that have been published."""
    tracks = Track.objects.filter(album_id=album_id, album__has_manual_order=False)
    draft_uploads = Upload.objects.filter(track__in=tracks.filter(status=TrackStatus.DRAFT))
    sort_keys = {upload.track_id: get_sort_key(upload) for upload in draft_uploads.order_by("id")}
    track_ids = tracks.order_by("position").values_list("id", flat=True)
    save_track_positions(
        track_ids=sorted(track_ids, key=lambda track_id: sort_keys.get(track_id, ()))
    )


def get_sort_key(upload: Upload) -> tuple[Any, ...]:
    file_path = PurePosixPath(upload.file_name)
    return (
        upload.disc_number or 1,
        # Directories such as "Disc 2" separate discs whose files have no disc tag.
        get_natural_key(str(file_path.parent)),
        math.inf if upload.track_number is None else upload.track_number,
        get_natural_key(file_path.stem),
    )
