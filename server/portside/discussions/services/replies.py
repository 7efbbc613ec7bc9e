"""The reply count of a Talk post or a Crew thread, and the notification to its author."""

from django.db.models import F

from portside.crews.selectors import has_crew_access
from portside.discussions.models import Message, ParentType, TalkPost
from portside.notifications.models import Notification, NotificationKind
from portside.notifications.services import notify_users


def change_reply_count(*, reply: Message, difference: int) -> None:
    reply_count = F("reply_count") + difference
    if reply.parent_type == ParentType.TALK:
        TalkPost.objects.filter(id=reply.parent_id).update(reply_count=reply_count)
    elif reply.thread_id is not None:
        Message.objects.filter(id=reply.thread_id).update(reply_count=reply_count)


def get_dedupe_key(*, reply: Message) -> str:
    return f"reply:{reply.id}"


def notify_original_author(*, reply: Message, original: TalkPost | Message) -> None:
    """The notification quotes reply alone, so deleting original leaves none of its text."""
    recipient, author = original.author, reply.attribution
    if author is None or recipient is None or recipient == reply.author or original.is_deleted:
        return
    if isinstance(original, TalkPost):
        link_path = f"talk/{original.id}"
    elif has_crew_access(user=recipient, artist_id=original.parent_id):
        link_path = f"crews/{original.parent_id}/threads/{original.id}"
    else:
        return
    author_name = author.artist.name if author.artist else author.display_name
    notify_users(
        user_ids=[recipient.id],
        kind=NotificationKind.REPLY,
        title=f"{author_name or 'Someone'} replied to your post",
        body=reply.body,
        link_path=link_path,
        dedupe_key=get_dedupe_key(reply=reply),
        actor=reply.author,
    )


def delete_reply_notification(*, reply: Message) -> None:
    Notification.objects.filter(
        actor=reply.author_id, dedupe_key=get_dedupe_key(reply=reply)
    ).delete()
