from django.db.models import QuerySet
from django.utils import timezone

from portside.accounts.models import Block, DeviceSession, User


def list_blocked_user_ids(*, user: User) -> list[int]:
    return list(user.blocks.values_list("blocked_id", flat=True))


def list_blocks(*, user: User) -> QuerySet[Block]:
    return user.blocks.filter(blocked__deleted_at=None).select_related("blocked")


def list_devices(*, user: User) -> QuerySet[DeviceSession]:
    """Return the active sign-ins, newest first. A web view belongs to its phone's sign-in."""
    sessions = user.device_sessions.filter(parent=None, expires_at__gt=timezone.now())
    return sessions.order_by("-created_at")
