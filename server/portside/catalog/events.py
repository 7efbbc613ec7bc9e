from collections.abc import Iterable

from portside.common.broadcast import broadcast_event


def broadcast_catalog_change(*, artist_id: int, track_ids: Iterable[int]) -> None:
    broadcast_event(
        channel="catalog",
        event_type="catalog.changed",
        data={"track_ids": [str(track_id) for track_id in track_ids], "artist_id": str(artist_id)},
    )
