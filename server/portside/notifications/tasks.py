import logging
from datetime import timedelta

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from portside.accounts.mail import send_templated_mail
from portside.notifications.models import Notification

logger = logging.getLogger(__name__)

MAIL_RETRY_DELAY = timedelta(minutes=15)
MAIL_RETRY_PERIOD = timedelta(days=3)


@shared_task
def send_notification_mail() -> None:
    """Send every mail that is due. The schedule also runs it, for mail that was never queued."""
    while notification := claim_due_notification():
        try:
            mail_notification(notification=notification)
        except OSError as error:
            logger.error(
                "Mailing notification %s failed with %s.", notification.id, type(error).__name__
            )
            if timezone.now() < notification.created_at + MAIL_RETRY_PERIOD:
                continue
        Notification.objects.filter(id=notification.id).update(mail_due_at=None)


@transaction.atomic
def claim_due_notification() -> Notification | None:
    """Postpone one due mail, so that other workers skip it and a crash leads to a retry."""
    now = timezone.now()
    due = Notification.objects.filter(mail_due_at__lte=now).order_by("mail_due_at")
    notification = due.select_related("user").first()
    if notification is not None:
        notification.mail_due_at = now + MAIL_RETRY_DELAY
        notification.save(update_fields=["mail_due_at"])
    return notification


def mail_notification(*, notification: Notification) -> None:
    if notification.user.email:
        send_templated_mail(
            to=notification.user.email,
            subject=notification.title,
            template_name="mail/notification",
            context={"notification": notification},
        )
