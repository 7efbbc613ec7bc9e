from collections.abc import Iterable
from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from portside.accounts.models import User
from portside.common.errors import ServiceError
from portside.common.text import clean_line, clean_text
from portside.discussions.models import (
    POST_BODY_MAX_LENGTH,
    POST_TITLE_MAX_LENGTH,
    TalkPost,
    TalkTag,
)
from portside.discussions.selectors import create_not_found_error
from portside.discussions.services import guards
from portside.discussions.tags import clean_tags

MAX_POSTS_PER_HOUR = 10


@transaction.atomic
def create_post(
    *, user: User, title: str, body: str, tags: Iterable[str], client_id: str = ""
) -> TalkPost:
    """Post in the port of user. A retry with the same client_id returns the first post."""
    title = clean_line(title, field_name="title", max_length=POST_TITLE_MAX_LENGTH)
    body = clean_text(body, field_name="post", max_length=POST_BODY_MAX_LENGTH)
    tag_names = clean_tags(tags)
    own_posts = TalkPost.objects.filter(author=user)
    if client_id and (stored := own_posts.filter(client_id=client_id).first()):
        return stored

    if user.port is None:
        raise ServiceError(code="port_required", message="Choose your port before you post.")
    guards.check_posting_allowed(user=user)
    guards.check_rate_limit(rows=own_posts, max_count=MAX_POSTS_PER_HOUR, window=timedelta(hours=1))

    post = TalkPost.objects.create(
        port=user.port, author=user, title=title, body=body, client_id=client_id
    )
    TalkTag.objects.bulk_create(TalkTag(post=post, name=name) for name in tag_names)
    return post


@transaction.atomic
def delete_post(*, user: User, post_id: int) -> None:
    post = TalkPost.objects.filter(id=post_id).first()
    if post is None:
        raise create_not_found_error()
    guards.check_authorship(user=user, content=post)
    erase_post(post=post)


@transaction.atomic
def erase_post(*, post: TalkPost) -> None:
    """Erase the text and the tags of post. Replies to it stay."""
    TalkPost.objects.filter(id=post.id, deleted_at=None).update(
        title="", body="", flagged=False, deleted_at=timezone.now()
    )
    post.tags.all().delete()
