from datetime import datetime, timedelta
from uuid import uuid4

from django.utils import timezone

from dev.seed.context import Definition, SeedContext, load_definitions
from dev.seed.timeline import divide_interval
from portside.discussions.models import Message, ParentType
from portside.discussions.services.messages import post_message
from portside.discussions.services.posts import create_post

REPLY_PERIOD = timedelta(hours=18)


def schedule_discussions(context: SeedContext) -> None:
    for post in load_definitions("talk")["posts"]:
        posted_at = context.get_past_instant(hours=post["hours_ago"])
        context.timeline.schedule(posted_at, publish_talk_post, context, post)
    for thread in load_definitions("crews")["threads"]:
        posted_at = context.get_past_instant(hours=thread["hours_ago"])
        context.timeline.schedule(posted_at, start_crew_thread, context, thread)


def publish_talk_post(context: SeedContext, definition: Definition) -> None:
    post = create_post(
        user=context.users[definition["author"]],
        title=definition["title"],
        body=definition["body"],
        tags=definition["tags"],
    )
    schedule_messages(
        context,
        definition.get("replies", []),
        parent=(ParentType.TALK, post.id),
        period=(timezone.now(), timezone.now() + REPLY_PERIOD),
    )


def start_crew_thread(context: SeedContext, definition: Definition) -> None:
    parent = (ParentType.CREW, context.artists[definition["crew"]].id)
    thread = send_message(context, definition["author"], definition["body"], parent=parent)
    schedule_messages(
        context,
        definition["replies"],
        parent=parent,
        period=(timezone.now(), timezone.now() + REPLY_PERIOD),
        thread_id=thread.id,
    )


def schedule_messages(
    context: SeedContext,
    messages: list[list[str]],
    *,
    parent: tuple[ParentType, int],
    period: tuple[datetime, datetime],
    thread_id: int | None = None,
) -> None:
    """Spread [author, body] pairs over the part of period that is in the past."""
    start, end = period
    instants = divide_interval(start=start, end=min(end, context.now), instant_count=len(messages))
    for instant, (author, body) in zip(instants, messages, strict=True):
        context.timeline.schedule(
            instant, send_message, context, author, body, parent=parent, thread_id=thread_id
        )


def send_message(
    context: SeedContext,
    author: str,
    body: str,
    *,
    parent: tuple[ParentType, int],
    thread_id: int | None = None,
) -> Message:
    parent_type, parent_id = parent
    return post_message(
        user=context.users[author],
        parent_type=parent_type,
        parent_id=parent_id,
        thread_id=thread_id,
        body=body,
        client_id=uuid4().hex,
    )
