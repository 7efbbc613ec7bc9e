from django.db import models
from django.utils import timezone

from portside.accounts.models import DISPLAY_NAME_MAX_LENGTH

REASON_MAX_LENGTH = 500
# Leaves room for the appeal instructions in a notification body.
DECISION_REASON_MAX_LENGTH = 300


class TargetType(models.TextChoices):
    TRACK = "track"
    TALK_POST = "talkPost"
    MESSAGE = "message"
    SHOW = "show"
    AD = "ad"
    ARTIST = "artist"
    USER = "user"
    # The target ID is the user's.
    DISPLAY_NAME = "displayName"


# A user is a target of decisions only. A report names one piece of their content.
REPORTABLE_TYPE_CHOICES = [choice for choice in TargetType.choices if choice[0] != TargetType.USER]


class ReportState(models.TextChoices):
    OPEN = "open"
    DISMISSED = "dismissed"
    HIDDEN = "hidden"
    SUSPENDED = "suspended"


class Report(models.Model):
    target_type = models.CharField(max_length=16, choices=REPORTABLE_TYPE_CHOICES)
    target_id = models.BigIntegerField()
    reporter = models.ForeignKey("accounts.User", models.CASCADE, related_name="reports")
    reason = models.CharField(max_length=REASON_MAX_LENGTH)
    # For a display name, the name that was reported. It is erased when the report closes.
    reported_name = models.CharField(max_length=DISPLAY_NAME_MAX_LENGTH, blank=True, default="")
    state = models.CharField(max_length=16, choices=ReportState, default=ReportState.OPEN)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["target_type", "target_id", "reporter"], name="unique_report"
            )
        ]
        indexes = [
            models.Index(fields=["state"]),
            models.Index(fields=["target_type", "target_id", "state"]),
        ]

    def __str__(self) -> str:
        return f"Report of {self.target_type} {self.target_id}"


class Action(models.TextChoices):
    DISMISS = "dismiss"
    HIDE = "hide"
    REMOVE = "remove"
    SUSPEND = "suspend"
    BAN = "ban"
    UNHIDE = "unhide"
    REINSTATE = "reinstate"
    UNBAN = "unban"


class Decision(models.Model):
    """One entry of the moderation log. It holds no copy of the target's text."""

    # Null when the report threshold hid a track.
    moderator = models.ForeignKey(
        "accounts.User", models.PROTECT, null=True, blank=True, related_name="+"
    )
    action = models.CharField(max_length=16, choices=Action)
    target_type = models.CharField(max_length=16, choices=TargetType)
    target_id = models.BigIntegerField()
    # The user whose content or account the decision is about. Null for an ad.
    owner = models.ForeignKey(
        "accounts.User", models.PROTECT, null=True, blank=True, related_name="+"
    )
    reason = models.CharField(max_length=DECISION_REASON_MAX_LENGTH, blank=True)
    # The number of reports that were open at the time.
    report_count = models.PositiveIntegerField()
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"{self.get_action_display()} {self.target_type} {self.target_id}"
