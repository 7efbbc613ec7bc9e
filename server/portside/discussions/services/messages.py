from datetime import timedelta
from typing import Any

from django.db import transaction
from django.utils import timezone

from portside.accounts.models import User
from portside.catalog.models import Artist
from portside.common.broadcast import broadcast_event
from portside.common.errors import ServiceError
from portside.common.text import clean_text
from portside.discussions.models import (
    CLIENT_ID_MAX_LENGTH,
    MESSAGE_BODY_MAX_LENGTH,
    Message,
    ParentType,
    TalkPost,
)
from portside.discussions.selectors import (
    Parent,
    create_not_found_error,
    get_readable_parent,
    list_unblocked_messages,
)
from portside.discussions.serializers import MessageSerializer
from portside.discussions.services import guards, replies
from portside.shows.models import Show

MAX_MESSAGES_PER_MINUTE = 20


@transaction.atomic
def post_message(
    *,
    user: User,
    parent_type: str,
    parent_id: int,
    body: str,
    client_id: str,
    thread_id: int | None = None,
) -> Message:
    """Store and broadcast a message. A retry with the same client_id returns the first one."""
    body = clean_text(body, field_name="message", max_length=MESSAGE_BODY_MAX_LENGTH)
    client_id = clean_text(client_id, field_name="client_id", max_length=CLIENT_ID_MAX_LENGTH)
    parent = get_readable_parent(user=user, parent_type=parent_type, parent_id=parent_id)
    own_messages = Message.objects.filter(author=user)

    if (
        stored := own_messages.select_related("author", "artist")
        .filter(client_id=client_id)
        .first()
    ):
        destination = (stored.parent_type, stored.parent_id, stored.thread_id)
        if destination != (parent_type, parent_id, thread_id):
            raise ServiceError(
                code="client_id_conflict",
                message="This message was already sent somewhere else.",
                status_code=409,
            )
        return stored

    guards.check_posting_allowed(user=user)
    if isinstance(parent, Show) and parent_type == ParentType.SHOW_CHAT:
        guards.check_chat_open(show=parent)
    guards.check_rate_limit(
        rows=own_messages, max_count=MAX_MESSAGES_PER_MINUTE, window=timedelta(minutes=1)
    )
    thread = (
        None if thread_id is None else get_thread(user=user, parent=parent, thread_id=thread_id)
    )

    message = Message.objects.create(
        parent_type=parent_type,
        parent_id=parent_id,
        thread=thread,
        author=user,
        artist=find_badge_artist(user=user, parent=parent),
        body=body,
        client_id=client_id,
    )
    if original := (parent if isinstance(parent, TalkPost) else thread):
        replies.change_reply_count(reply=message, difference=1)
        replies.notify_original_author(reply=message, original=original)
    broadcast_message_event(
        message=message, event_type="chat.message", data=MessageSerializer(message).data
    )
    return message


def get_thread(*, user: User, parent: Parent, thread_id: int) -> Message:
    """Return a top-level post of the Crew parent. Other discussions have no threads."""
    thread = (
        list_unblocked_messages(user=user)
        .filter(id=thread_id, parent_type=ParentType.CREW, parent_id=parent.id, thread=None)
        .first()
    )
    if thread is None or not isinstance(parent, Artist):
        raise create_not_found_error()
    return thread


def find_badge_artist(*, user: User, parent: Parent) -> Artist | None:
    artist = parent.artist if isinstance(parent, Show) else parent
    return artist if isinstance(artist, Artist) and artist.user_id == user.id else None


def broadcast_message_event(*, message: Message, event_type: str, data: Any) -> None:
    broadcast_event(
        channel=f"{message.parent_type}:{message.parent_id}",
        event_type=event_type,
        data=data,
        author_id=message.author_id,
    )


@transaction.atomic
def delete_message(*, user: User, message_id: int) -> None:
    """Delete a message of user, also after their access to its discussion has ended."""
    message = Message.objects.filter(id=message_id).first()
    if message is None:
        raise create_not_found_error()
    guards.check_authorship(user=user, content=message)
    erase_message(message=message)


@transaction.atomic
def erase_message(*, message: Message) -> None:
    """Erase the text of message and the notification that quotes it. Replies to it stay."""
    undeleted = Message.objects.filter(id=message.id, deleted_at=None)
    if not undeleted.update(body="", artist=None, flagged=False, deleted_at=timezone.now()):
        return
    replies.change_reply_count(reply=message, difference=-1)
    replies.delete_reply_notification(reply=message)
    thread_id = message.thread_id and str(message.thread_id)
    broadcast_message_event(
        message=message,
        event_type="chat.deleted",
        data={"id": str(message.id), "thread_id": thread_id},
    )
