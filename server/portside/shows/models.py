from datetime import datetime, timedelta

from django.db import models
from django.utils import timezone

CHAT_DURATION_BEFORE_START = timedelta(days=7)
CHAT_DURATION_AFTER_START = timedelta(hours=24)


class Show(models.Model):
    artist = models.ForeignKey("catalog.Artist", models.CASCADE, related_name="shows")
    port = models.ForeignKey("ports.Port", models.PROTECT, related_name="shows")
    venue_name = models.CharField(max_length=120)
    description = models.TextField(max_length=2000, blank=True)
    ticket_url = models.URLField(max_length=500, blank=True)
    lat = models.FloatField()
    lng = models.FloatField()
    starts_at = models.DateTimeField()
    rescheduled_from = models.DateTimeField(null=True, blank=True)
    cancelled_at = models.DateTimeField(null=True, blank=True)
    # Set by moderation only.
    hidden = models.BooleanField(default=False)
    hot_votes = models.PositiveIntegerField(default=0)
    going_count = models.PositiveIntegerField(default=0)
    interested_count = models.PositiveIntegerField(default=0)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [
            models.Index(fields=["port", "starts_at"]),
            models.Index(fields=["artist", "starts_at"]),
        ]

    def __str__(self) -> str:
        return f"{self.artist} at {self.venue_name}"

    @property
    def chat_opens_at(self) -> datetime:
        return self.starts_at - CHAT_DURATION_BEFORE_START

    @property
    def chat_closes_at(self) -> datetime:
        return self.starts_at + CHAT_DURATION_AFTER_START


class RsvpKind(models.TextChoices):
    GOING = "going"
    INTERESTED = "interested"


class Rsvp(models.Model):
    show = models.ForeignKey(Show, models.CASCADE, related_name="rsvps")
    user = models.ForeignKey("accounts.User", models.CASCADE, related_name="rsvps")
    kind = models.CharField(max_length=16, choices=RsvpKind)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["show", "user"], name="unique_rsvp")]


class HotVote(models.Model):
    show = models.ForeignKey(Show, models.CASCADE, related_name="votes")
    user = models.ForeignKey("accounts.User", models.CASCADE, related_name="hot_votes")

    class Meta:
        constraints = [models.UniqueConstraint(fields=["show", "user"], name="unique_hot_vote")]
