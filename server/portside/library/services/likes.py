from django.db import transaction

from portside.accounts.models import User
from portside.catalog.selectors import get_visible_track
from portside.common.errors import ServiceError
from portside.library.events import broadcast_library_change

MAX_LIKE_COUNT = 20_000


@transaction.atomic
def like_track(*, user: User, track_id: int) -> None:
    track = get_visible_track(track_id=track_id)
    if user.likes.filter(track=track).exists():
        return
    if user.likes.count() >= MAX_LIKE_COUNT:
        raise ServiceError(
            code="like_limit_reached",
            message=f"You can like up to {MAX_LIKE_COUNT:,} tracks. Remove one to add another.",
            status_code=409,
        )
    user.likes.create(track=track)
    broadcast_library_change(user_id=user.id, resource="likes")


def unlike_track(*, user: User, track_id: int) -> None:
    deleted_count, _ = user.likes.filter(track_id=track_id).delete()
    if deleted_count:
        broadcast_library_change(user_id=user.id, resource="likes")
