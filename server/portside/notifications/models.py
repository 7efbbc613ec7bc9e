from django.db import models
from django.utils import timezone


class NotificationKind(models.TextChoices):
    REPLY = "reply"
    BADGE = "badge"
    EARLY_TRACK = "earlyTrack"
    NEW_SHOW = "newShow"
    CHAT_OPEN = "chatOpen"
    SHOW_CHANGE = "showChange"
    MODERATION = "moderation"


MAILED_KINDS = {NotificationKind.MODERATION, NotificationKind.SHOW_CHANGE}
# A user must learn of every decision about their content.
MUTABLE_KINDS = [kind for kind in NotificationKind.values if kind != NotificationKind.MODERATION]
BODY_MAX_LENGTH = 500


class Notification(models.Model):
    user = models.ForeignKey("accounts.User", models.CASCADE, related_name="notifications")
    # The user whose name or text the notification quotes. It is deleted with their content.
    actor = models.ForeignKey(
        "accounts.User", models.CASCADE, null=True, blank=True, related_name="+"
    )
    kind = models.CharField(max_length=16, choices=NotificationKind)
    title = models.CharField(max_length=300)
    body = models.CharField(max_length=BODY_MAX_LENGTH, blank=True)
    # The part of an app link after portside://, for example "shows/12".
    link_path = models.CharField(max_length=200)
    dedupe_key = models.CharField(max_length=100)
    created_at = models.DateTimeField(default=timezone.now, db_index=True)
    read_at = models.DateTimeField(null=True, blank=True)
    # The time of the next delivery attempt, or None when no mail is outstanding.
    mail_due_at = models.DateTimeField(null=True, blank=True)

    class Meta:
        indexes = [
            models.Index(
                fields=["user"], condition=models.Q(read_at=None), name="notification_unread"
            ),
            models.Index(
                fields=["mail_due_at"],
                condition=models.Q(mail_due_at__isnull=False),
                name="notification_mail_due",
            ),
        ]
        constraints = [
            models.UniqueConstraint(fields=["user", "dedupe_key"], name="unique_notification")
        ]
