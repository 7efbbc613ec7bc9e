from typing import Any

from django.db.models import Count, Q, QuerySet

from portside.accounts.models import Block, User
from portside.catalog.models import Artist
from portside.catalog.selectors import ARTIST_SUMMARY_FIELDS, prefix_fields
from portside.common.errors import NotFoundError
from portside.crews.selectors import get_accessible_crew_artist
from portside.discussions.models import Message, ParentType, TalkPost, TalkTag
from portside.discussions.tags import normalize_tag
from portside.ports.models import Port
from portside.shows.models import Show
from portside.shows.selectors import get_visible_show

POPULAR_TAG_COUNT = 20
# Popularity is counted over this many of the newest posts, which bounds the query.
POPULAR_TAG_POST_COUNT = 300
# The columns that lists display: the row itself and its attribution.
MESSAGE_LIST_FIELDS = [
    *(field.name for field in Message._meta.concrete_fields),
    "author__display_name",
    *prefix_fields("artist", ARTIST_SUMMARY_FIELDS),
]
POST_LIST_FIELDS = [
    *(field.name for field in TalkPost._meta.concrete_fields),
    "author__display_name",
]

Parent = Show | TalkPost | Artist


def create_not_found_error() -> NotFoundError:
    return NotFoundError("This post isn't available.")


def create_unblocked_filter(*, user: User) -> Q:
    """Match the posts and messages whose author user has not blocked."""
    return ~Q(author__in=Block.objects.filter(blocker=user).values("blocked"))


def get_readable_parent(*, user: User, parent_type: str, parent_id: int) -> Parent:
    """Return the parent of a discussion that user may read, or raise a 404 or 403 ServiceError.

    This is the only read access rule, for REST and for socket subscriptions.
    """
    match parent_type:
        case ParentType.SHOW | ParentType.SHOW_CHAT:
            return get_visible_show(show_id=parent_id)
        case ParentType.CREW:
            return get_accessible_crew_artist(user=user, artist_id=parent_id)
        case ParentType.TALK:
            return get_readable_post(user=user, post_id=parent_id)
    raise create_not_found_error()


def list_unblocked_messages(*, user: User) -> QuerySet[Message]:
    """A deleted message is included only as the placeholder above its replies."""
    return Message.objects.filter(
        create_unblocked_filter(user=user), Q(deleted_at=None) | Q(reply_count__gt=0)
    ).select_related("author", "artist")


def list_messages(
    *, user: User, parent_type: str, parent_id: int, thread_id: int | None = None
) -> QuerySet[Message]:
    get_readable_parent(user=user, parent_type=parent_type, parent_id=parent_id)
    messages = list_unblocked_messages(user=user).only(*MESSAGE_LIST_FIELDS)
    return messages.filter(parent_type=parent_type, parent_id=parent_id, thread=thread_id)


def get_readable_message(*, user: User, message_id: int) -> Message:
    message = list_unblocked_messages(user=user).filter(id=message_id).first()
    if message is None:
        raise create_not_found_error()
    get_readable_parent(user=user, parent_type=message.parent_type, parent_id=message.parent_id)
    return message


def list_unblocked_posts(*, user: User) -> QuerySet[TalkPost]:
    return TalkPost.objects.filter(create_unblocked_filter(user=user)).select_related("author")


def get_readable_post(*, user: User, post_id: int) -> TalkPost:
    """Return a post of any port. A deleted post stays readable while it has replies."""
    post = list_unblocked_posts(user=user).filter(id=post_id).first()
    if post is None or (post.is_deleted and post.reply_count == 0):
        raise create_not_found_error()
    return post


def list_posts(*, user: User, port: Port | None, tag: str = "") -> QuerySet[TalkPost]:
    """Return the posts of port that user sees, newest first."""
    posts = list_unblocked_posts(user=user).filter(port=port, deleted_at=None)
    if tag_name := normalize_tag(tag):
        posts = posts.filter(id__in=TalkTag.objects.filter(name=tag_name).values("post"))
    return posts.only(*POST_LIST_FIELDS).prefetch_related("tags").order_by("-created_at", "id")


def list_popular_tags(*, user: User) -> list[Any]:
    """Return {name, post_count} for the most used tags in the port of user."""
    newest_post_ids = list_posts(user=user, port=user.port).values("id")[:POPULAR_TAG_POST_COUNT]
    return list(
        TalkTag.objects.filter(post__in=newest_post_ids)
        .values("name")
        .annotate(post_count=Count("id"))
        .order_by("-post_count", "name")[:POPULAR_TAG_COUNT]
    )
