"""What a socket may receive. A socket caches it, so forwarding an event needs no query."""

import re
from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime, timedelta

from django.db.models import Min
from django.utils import timezone

from portside.accounts.models import User
from portside.accounts.selectors import list_blocked_user_ids
from portside.accounts.tokens import find_active_session
from portside.common.broadcast import get_group_name
from portside.common.errors import ServiceError
from portside.common.serializers import ID_PATTERN
from portside.crews.selectors import list_active_memberships
from portside.discussions.models import ParentType
from portside.discussions.selectors import get_readable_parent

ACCOUNT_CHANNEL = "account"
PRIVATE_CHANNELS = {ACCOUNT_CHANNEL, "library"}
PUBLIC_CHANNELS = {"catalog"}
# A leading zero is refused, because no event is broadcast under such a name.
CHAT_CHANNEL_PATTERN = re.compile(f"({'|'.join(ParentType.values)}):(?!0)({ID_PATTERN})")
# Bounds the delay of a change that no event announces, such as an edit in the admin.
MAX_ACCESS_AGE = timedelta(minutes=5)


@dataclass(frozen=True)
class SocketAccess:
    blocked_user_ids: frozenset[int]
    # The error code for each requested channel that the user may not read.
    refusal_codes: dict[str, str]
    loaded_at: datetime
    expires_at: datetime


def load_socket_access(*, session_id: str, channels: Collection[str]) -> SocketAccess | None:
    """Return None if the session has ended."""
    now = timezone.now()
    session = find_active_session(session_id=session_id)
    if session is None:
        return None
    user = session.user
    expires_at = min(session.expires_at, now + MAX_ACCESS_AGE)
    # The expiry is read first: a membership that ends in between then causes a refusal.
    if any(channel.startswith(ParentType.CREW) for channel in channels):
        memberships = list_active_memberships().filter(user=user, valid_until__lt=expires_at)
        expires_at = memberships.aggregate(end=Min("valid_until"))["end"] or expires_at
    return SocketAccess(
        blocked_user_ids=frozenset(list_blocked_user_ids(user=user)),
        refusal_codes={
            channel: code
            for channel in channels
            if (code := find_refusal_code(user=user, channel=channel))
        },
        loaded_at=now,
        expires_at=expires_at,
    )


def find_refusal_code(*, user: User, channel: str) -> str | None:
    if channel in PRIVATE_CHANNELS | PUBLIC_CHANNELS:
        return None
    try:
        parent_type, parent_id = parse_chat_channel(channel)
        get_readable_parent(user=user, parent_type=parent_type, parent_id=parent_id)
    except ServiceError as error:
        return error.code
    return None


def parse_chat_channel(channel: str) -> tuple[str, int]:
    """Return the parent type and the parent ID in a name such as "showChat:12"."""
    match = CHAT_CHANNEL_PATTERN.fullmatch(channel)
    if match is None:
        raise ServiceError(code="unknown_channel", message="This chat isn't available.")
    return match[1], int(match[2])


def get_channel_group(*, channel: str, user_id: int) -> str:
    return get_group_name(channel=channel, user_id=user_id if channel in PRIVATE_CHANNELS else None)
