from typing import Literal

from portside.common.broadcast import broadcast_event


def broadcast_library_change(
    *, user_id: int, resource: Literal["likes", "playlists", "downloads"]
) -> None:
    broadcast_event(
        channel="library",
        user_id=user_id,
        event_type="library.changed",
        data={"resource": resource},
    )
