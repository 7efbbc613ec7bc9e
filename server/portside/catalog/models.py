from django.db import models
from django.utils import timezone

NAME_MAX_LENGTH = 120
BIO_MAX_LENGTH = 2000


class ArtistStatus(models.TextChoices):
    ACTIVE = "active"
    SUSPENDED = "suspended"
    DELETED = "deleted"


class TrackStatus(models.TextChoices):
    DRAFT = "draft"
    PUBLISHED = "published"
    TAKEN_DOWN = "takenDown"


class AudioQuality(models.TextChoices):
    LOW = "low"
    NORMAL = "normal"
    HIGH = "high"


class Artist(models.Model):
    user = models.OneToOneField("accounts.User", models.PROTECT, related_name="artist")
    name = models.CharField(max_length=NAME_MAX_LENGTH)
    bio = models.TextField(max_length=BIO_MAX_LENGTH, blank=True)
    artwork_key = models.CharField(max_length=64, blank=True)
    home_port = models.ForeignKey("ports.Port", models.PROTECT, related_name="artists")
    human_certified_at = models.DateTimeField()
    status = models.CharField(max_length=16, choices=ArtistStatus, default=ArtistStatus.ACTIVE)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [
            models.Index(fields=["home_port", "status"]),
            models.Index(fields=["home_port", "status", "created_at"]),
        ]

    def __str__(self) -> str:
        return self.name


class Album(models.Model):
    """A release of one or more tracks. It is visible while one of its tracks is."""

    artist = models.ForeignKey(Artist, models.PROTECT, related_name="albums")
    title = models.CharField(max_length=NAME_MAX_LENGTH)
    artwork_key = models.CharField(max_length=64, blank=True)
    # The calendar date that is displayed in every time zone. Track.release_at controls access.
    release_date = models.DateField(null=True, blank=True)
    human_certified_at = models.DateTimeField(null=True, blank=True)
    # True once the artist has reordered the tracks, after which uploads no longer sort them.
    has_manual_order = models.BooleanField(default=False)
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return self.title


class Track(models.Model):
    artist = models.ForeignKey(Artist, models.PROTECT, related_name="tracks")
    album = models.ForeignKey(Album, models.PROTECT, related_name="tracks")
    title = models.CharField(max_length=NAME_MAX_LENGTH)
    position = models.PositiveIntegerField(default=1)
    duration_sec = models.PositiveIntegerField(default=0)
    # The storage directory that holds one "<AudioQuality>.m4a" file for each quality.
    audio_path = models.CharField(max_length=200, blank=True)
    status = models.CharField(max_length=16, choices=TrackStatus, default=TrackStatus.DRAFT)
    release_at = models.DateTimeField(null=True, blank=True)
    early_crew_until = models.DateTimeField(null=True, blank=True)
    # When the Crew was told that this track is available early.
    crew_notified_at = models.DateTimeField(null=True, blank=True)
    # Set by moderation only. An artist's own removal is TrackStatus.TAKEN_DOWN.
    hidden = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(fields=["artist", "-release_at"]),
            models.Index(fields=["id"], condition=models.Q(hidden=True), name="track_hidden"),
            models.Index(
                fields=["early_crew_until"],
                condition=models.Q(early_crew_until__isnull=False),
                name="track_early_crew_until",
            ),
        ]

    def __str__(self) -> str:
        return self.title
