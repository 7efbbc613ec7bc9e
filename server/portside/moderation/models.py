from django.db import models
from django.utils import timezone

REASON_MAX_LENGTH = 500


class TargetType(models.TextChoices):
    TRACK = "track"
    TALK_POST = "talkPost"
    MESSAGE = "message"
    SHOW = "show"
    AD = "ad"


class ReportState(models.TextChoices):
    OPEN = "open"
    DISMISSED = "dismissed"
    HIDDEN = "hidden"
    SUSPENDED = "suspended"


class Report(models.Model):
    target_type = models.CharField(max_length=16, choices=TargetType)
    target_id = models.BigIntegerField()
    reporter = models.ForeignKey("accounts.User", models.CASCADE, related_name="reports")
    reason = models.CharField(max_length=REASON_MAX_LENGTH)
    state = models.CharField(max_length=16, choices=ReportState, default=ReportState.OPEN)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["target_type", "target_id", "reporter"], name="unique_report"
            )
        ]
