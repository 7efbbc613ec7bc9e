from django.db import transaction
from django.db.models import Count, F, OuterRef, QuerySet, Subquery
from django.db.models.functions import Coalesce, Now

from portside.accounts.models import User
from portside.discussions.models import Message, ParentType, TalkPost, TalkTag
from portside.notifications.models import Notification


@transaction.atomic
def erase_user_content(*, user: User) -> None:
    """Erase every post and message of user, for account deletion. Others' replies stay.

    The query count is constant, so a prolific account does not hold the write lock for long.
    """
    messages = Message.objects.filter(author=user)
    undeleted = messages.filter(deleted_at=None)
    subtract_replies(
        originals=TalkPost.objects.all(),
        replies=undeleted.filter(parent_type=ParentType.TALK),
        reference_field="parent_id",
    )
    subtract_replies(originals=Message.objects.all(), replies=undeleted, reference_field="thread")

    erased_fields = {
        "author": None,
        "body": "",
        "client_id": "",
        "flagged": False,
        "deleted_at": Coalesce("deleted_at", Now()),
    }
    TalkTag.objects.filter(post__author=user).delete()
    TalkPost.objects.filter(author=user).update(title="", **erased_fields)
    messages.update(artist=None, **erased_fields)
    Notification.objects.filter(actor=user).delete()


def subtract_replies(
    *,
    originals: QuerySet[TalkPost] | QuerySet[Message],
    replies: QuerySet[Message],
    reference_field: str,
) -> None:
    """Lower the reply_count of each original that reference_field of replies points to."""
    own_replies = replies.filter(**{reference_field: OuterRef("pk")})
    removed_count = own_replies.values(reference_field).annotate(total=Count("id")).values("total")
    originals.filter(id__in=replies.values(reference_field)).update(
        reply_count=F("reply_count") - Subquery(removed_count)
    )
