from collections.abc import Collection
from typing import Any

from django.db import transaction

from portside.accounts.models import DISPLAY_NAME_MAX_LENGTH, User
from portside.accounts.services import broadcast_account_change
from portside.common.errors import ServiceError
from portside.common.text import clean_line
from portside.notifications.models import MUTABLE_KINDS
from portside.ports.models import Port


@transaction.atomic
def update_profile(
    *,
    user: User,
    display_name: str | None = None,
    port_id: int | None = None,
    is_on_leaderboards: bool | None = None,
    muted_notification_kinds: Collection[str] | None = None,
) -> None:
    """Change the fields that are not None, in the database and on the user instance."""
    changes: dict[str, Any] = {}
    if display_name is not None:
        changes["display_name"] = clean_line(
            display_name, field_name="name", max_length=DISPLAY_NAME_MAX_LENGTH
        )
    if port_id is not None:
        if not Port.objects.filter(id=port_id).exists():
            raise ServiceError(code="unknown_port", message="Choose a city from the list.")
        changes["port_id"] = port_id
    if is_on_leaderboards is not None:
        changes["is_on_leaderboards"] = is_on_leaderboards
    if muted_notification_kinds is not None:
        changes["muted_notification_kinds"] = [
            kind for kind in MUTABLE_KINDS if kind in muted_notification_kinds
        ]

    # The filter keeps a request that races with account deletion from restoring a name.
    User.objects.filter(id=user.id, deleted_at=None).update(**changes)
    user.refresh_from_db()
    broadcast_account_change(user_id=user.id)
