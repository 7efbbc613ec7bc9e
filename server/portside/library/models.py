from django.db import models
from django.utils import timezone

from portside.catalog.models import AudioQuality

PLAYLIST_NAME_MAX_LENGTH = 100


class Like(models.Model):
    user = models.ForeignKey("accounts.User", models.CASCADE, related_name="likes")
    track = models.ForeignKey("catalog.Track", models.CASCADE, related_name="likes")
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "track"], name="unique_like")]


class Playlist(models.Model):
    user = models.ForeignKey("accounts.User", models.CASCADE, related_name="playlists")
    name = models.CharField(max_length=PLAYLIST_NAME_MAX_LENGTH)
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return self.name


class PlaylistEntry(models.Model):
    playlist = models.ForeignKey(Playlist, models.CASCADE, related_name="entries")
    track = models.ForeignKey("catalog.Track", models.CASCADE, related_name="playlist_entries")
    position = models.IntegerField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["playlist", "track"], name="unique_playlist_entry")
        ]
        indexes = [models.Index(fields=["playlist", "position"])]


class DownloadState(models.TextChoices):
    QUEUED = "queued"
    DOWNLOADING = "downloading"
    DONE = "done"
    FAILED = "failed"


class DownloadAvailability(models.TextChoices):
    AVAILABLE = "available"
    CREW_ONLY = "crewOnly"
    # Withheld by moderation.
    HIDDEN = "hidden"
    # Withdrawn by the artist.
    REMOVED = "removed"


class Download(models.Model):
    """A track on one device. The file's path is known only to that device."""

    device_session = models.ForeignKey(
        "accounts.DeviceSession", models.CASCADE, related_name="downloads"
    )
    track = models.ForeignKey("catalog.Track", models.CASCADE, related_name="downloads")
    quality = models.CharField(max_length=8, choices=AudioQuality)
    state = models.CharField(max_length=16, choices=DownloadState, default=DownloadState.QUEUED)
    bytes = models.PositiveBigIntegerField(default=0)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["device_session", "track"], name="unique_download")
        ]
