from datetime import datetime, timedelta

from django.db import models
from django.utils import timezone

from portside.notifications.models import NotificationKind

CHAT_DURATION_BEFORE_START = timedelta(days=7)
CHAT_DURATION_AFTER_START = timedelta(hours=24)
VENUE_NAME_MAX_LENGTH = 120
DESCRIPTION_MAX_LENGTH = 2000
TICKET_URL_MAX_LENGTH = 500


class Show(models.Model):
    artist = models.ForeignKey("catalog.Artist", models.CASCADE, related_name="shows")
    port = models.ForeignKey("ports.Port", models.PROTECT, related_name="shows")
    venue_name = models.CharField(max_length=VENUE_NAME_MAX_LENGTH)
    description = models.TextField(max_length=DESCRIPTION_MAX_LENGTH, blank=True)
    ticket_url = models.URLField(max_length=TICKET_URL_MAX_LENGTH, blank=True)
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
    # Grows with each change of time, venue or status. It is the iCalendar SEQUENCE.
    revision = models.PositiveIntegerField(default=0)
    is_chat_opening_announced = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [
            # Covers the filters and the ranking of a port's shows, whose rows are scattered.
            models.Index(
                fields=["port", "starts_at", "artist", "hidden", "cancelled_at", "hot_votes"]
            ),
            models.Index(fields=["artist", "starts_at"]),
            models.Index(fields=["starts_at"]),
        ]

    def __str__(self) -> str:
        return f"{self.artist} at {self.venue_name}"

    @property
    def has_venue_coordinates(self) -> bool:
        return (self.lat, self.lng) != (self.port.lat, self.port.lng)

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


class PendingAnnouncement(models.Model):
    """A notification about a show that has not reached all of its recipients yet."""

    show = models.ForeignKey(Show, models.CASCADE, related_name="+")
    kind = models.CharField(max_length=16, choices=NotificationKind)
    # Recipients are notified in ID order, so an interrupted run resumes after this ID.
    last_user_id = models.BigIntegerField(default=0)
