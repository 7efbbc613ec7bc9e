from collections.abc import Collection

from django.db import transaction
from django.utils import timezone
from django.utils.text import Truncator

from portside.accounts.models import User
from portside.common.broadcast import broadcast_event
from portside.common.task_queue import enqueue_task
from portside.notifications.models import (
    BODY_MAX_LENGTH,
    MAILED_KINDS,
    Notification,
    NotificationKind,
)
from portside.notifications.serializers import NotificationSerializer
from portside.notifications.tasks import send_notification_mail

BODY_PREVIEW_LENGTH = 200


@transaction.atomic
def notify_users(
    *,
    user_ids: Collection[int],
    kind: NotificationKind,
    title: str,
    body: str = "",
    link_path: str,
    dedupe_key: str,
    actor: User | None = None,
) -> list[Notification]:
    """Create and push one notification for each user, once for each dedupe_key.

    Users who muted kind or blocked actor get none. MAILED_KINDS are also mailed. Pass at
    most 200 user_ids in one call.
    """
    recipients = User.objects.filter(id__in=user_ids, is_active=True).exclude(
        id__in=Notification.objects.filter(user__in=user_ids, dedupe_key=dedupe_key).values("user")
    )
    if actor is not None:
        recipients = recipients.exclude(blocks__blocked=actor)
    is_mailed = kind in MAILED_KINDS
    body = Truncator(body).chars(BODY_MAX_LENGTH if is_mailed else BODY_PREVIEW_LENGTH)
    notifications = Notification.objects.bulk_create(
        Notification(
            user_id=user_id,
            actor=actor,
            kind=kind,
            title=title,
            body=body,
            link_path=link_path,
            dedupe_key=dedupe_key,
            mail_due_at=timezone.now() if is_mailed else None,
        )
        for user_id, muted_kinds in recipients.values_list("id", "muted_notification_kinds")
        if kind not in muted_kinds
    )
    for notification in notifications:
        broadcast_event(
            channel="account",
            user_id=notification.user_id,
            event_type="notification.created",
            data=NotificationSerializer(notification).data,
        )
    if is_mailed and notifications:
        enqueue_task(send_notification_mail)
    return notifications


def mark_notifications_read(*, user: User, up_to_id: int) -> None:
    """Leave notifications after up_to_id unread, because the client has not shown them."""
    user.notifications.filter(read_at=None, id__lte=up_to_id).update(read_at=timezone.now())
