"""The checks that come before a post or a message is written."""

from datetime import timedelta

from django.db.models import QuerySet
from django.utils import timezone

from portside.accounts.models import User
from portside.common.errors import ServiceError
from portside.discussions.models import Message, TalkPost
from portside.shows.models import Show
from portside.shows.selectors import ChatState, format_venue_time, get_chat_state


def check_posting_allowed(*, user: User) -> None:
    # Read from the database, because a socket's user object can be older than the ban.
    if not User.objects.filter(id=user.id, is_active=True, posting_banned_at=None).exists():
        raise ServiceError(
            code="posting_banned",
            message="A moderator has turned off posting for your account.",
            status_code=403,
        )


def check_rate_limit(
    *, rows: QuerySet[Message] | QuerySet[TalkPost], max_count: int, window: timedelta
) -> None:
    if rows.filter(created_at__gt=timezone.now() - window).count() >= max_count:
        raise ServiceError(
            code="rate_limited",
            message="You're posting quickly. Wait a little, then try again.",
            status_code=429,
        )


def check_chat_open(*, show: Show) -> None:
    chat_state = get_chat_state(show=show, now=timezone.now())
    if chat_state == ChatState.UPCOMING:
        opening_time = format_venue_time(show=show, instant=show.chat_opens_at)
        raise ServiceError(
            code="chat_not_open", message=f"This chat opens {opening_time}.", status_code=403
        )
    if chat_state == ChatState.CLOSED:
        raise ServiceError(code="chat_closed", message="This chat has closed.", status_code=403)


def check_authorship(*, user: User, content: Message | TalkPost) -> None:
    if content.author_id != user.id:
        raise ServiceError(
            code="not_author", message="You can only delete what you wrote.", status_code=403
        )
