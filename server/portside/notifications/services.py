from collections.abc import Collection

from django.db import transaction
from django.utils.text import Truncator

from portside.accounts.models import User
from portside.common.broadcast import broadcast_event
from portside.notifications.models import Notification, NotificationKind
from portside.notifications.serializers import NotificationSerializer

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

    Users who muted kind or blocked actor get none. Pass at most 200 user_ids in one call.
    """
    recipients = User.objects.filter(id__in=user_ids, is_active=True).exclude(
        id__in=Notification.objects.filter(user__in=user_ids, dedupe_key=dedupe_key).values("user")
    )
    if actor is not None:
        recipients = recipients.exclude(blocks__blocked=actor)
    notifications = Notification.objects.bulk_create(
        Notification(
            user_id=user_id,
            actor=actor,
            kind=kind,
            title=title,
            body=Truncator(body).chars(BODY_PREVIEW_LENGTH),
            link_path=link_path,
            dedupe_key=dedupe_key,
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
    return notifications
