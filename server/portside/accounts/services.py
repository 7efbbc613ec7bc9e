from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone

from portside.accounts.models import SESSION_LIFETIME, Block, DeviceSession, User, normalize_email
from portside.common.broadcast import broadcast_event
from portside.common.errors import NotFoundError, ServiceError

# A private channel that every socket joins and that is never forwarded to clients.
ACCESS_CHANNEL = "access"
MAX_BLOCK_COUNT = 1000


def get_or_create_user(*, email: str) -> User:
    user, _ = User.objects.get_or_create(
        email=normalize_email(email), defaults={"password": make_password(None)}
    )
    return user


def create_device_session(
    *,
    user: User,
    device_name: str = "",
    platform: str = "",
    app_version: str = "",
    parent: DeviceSession | None = None,
) -> DeviceSession:
    return DeviceSession.objects.create(
        user=user,
        parent=parent,
        device_name=device_name,
        platform=platform,
        app_version=app_version,
        expires_at=parent.expires_at if parent else timezone.now() + SESSION_LIFETIME,
    )


def renew_session(*, session: DeviceSession) -> None:
    # update() cannot recreate a row that a concurrent sign-out deleted.
    DeviceSession.objects.filter(id=session.id).update(expires_at=timezone.now() + SESSION_LIFETIME)


@transaction.atomic
def revoke_session(*, session: DeviceSession) -> None:
    """End session, its web view sessions and their open sockets."""
    DeviceSession.objects.filter(id=session.id).delete()
    refresh_socket_access(user_id=session.user_id)


@transaction.atomic
def revoke_all_sessions(*, user: User) -> None:
    DeviceSession.objects.filter(user=user).delete()
    refresh_socket_access(user_id=user.id)


def refresh_socket_access(*, user_id: int) -> None:
    """Make the user's open sockets reload their session, blocks and channel permissions."""
    broadcast_event(channel=ACCESS_CHANNEL, user_id=user_id, event_type="access.changed")


@transaction.atomic
def block_user(*, user: User, blocked_user_id: int) -> None:
    if blocked_user_id == user.id:
        raise ServiceError(code="self_block", message="You can't block yourself.")
    if not User.objects.filter(id=blocked_user_id, deleted_at=None).exists():
        raise NotFoundError("This account no longer exists.")
    if user.blocks.exclude(blocked=blocked_user_id).count() >= MAX_BLOCK_COUNT:
        raise ServiceError(
            code="too_many_blocks",
            message=f"You can block up to {MAX_BLOCK_COUNT:,} people. Unblock someone first.",
        )
    Block.objects.get_or_create(blocker=user, blocked_id=blocked_user_id)
    refresh_socket_access(user_id=user.id)


@transaction.atomic
def unblock_user(*, user: User, blocked_user_id: int) -> None:
    user.blocks.filter(blocked=blocked_user_id).delete()
    refresh_socket_access(user_id=user.id)


def broadcast_account_change(*, user_id: int) -> None:
    """Make the user's clients fetch GET /me again."""
    broadcast_event(channel="account", user_id=user_id, event_type="account.changed")
