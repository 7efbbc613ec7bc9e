from django.db import models
from django.utils import timezone

FILE_NAME_MAX_LENGTH = 255
TAG_MAX_LENGTH = 1000


class UploadState(models.TextChoices):
    ANALYZING = "analyzing"
    ENCODING = "encoding"
    READY = "ready"
    FAILED = "failed"


PENDING_STATES = [UploadState.ANALYZING, UploadState.ENCODING]


class Upload(models.Model):
    """An original audio file and the state of its processing. The row is also the job."""

    album = models.ForeignKey("catalog.Album", models.PROTECT, related_name="uploads")
    # Null after a failure removed the draft track that had no other audio.
    track = models.ForeignKey(
        "catalog.Track", models.SET_NULL, null=True, blank=True, related_name="uploads"
    )
    file_name = models.CharField(max_length=FILE_NAME_MAX_LENGTH)
    original_path = models.CharField(max_length=200, blank=True)
    state = models.CharField(
        max_length=16, choices=UploadState, default=UploadState.ANALYZING, db_index=True
    )
    error_message = models.TextField(blank=True)
    created_at = models.DateTimeField(default=timezone.now)

    # The number of times that a worker started the current state's job.
    attempt_count = models.PositiveSmallIntegerField(default=0)
    # No other worker starts the job before this time.
    lease_expires_at = models.DateTimeField(default=timezone.now)

    tagged_title = models.CharField(max_length=TAG_MAX_LENGTH, blank=True)
    disc_number = models.PositiveIntegerField(null=True, blank=True)
    track_number = models.PositiveIntegerField(null=True, blank=True)
    duration_sec = models.FloatField(default=0)
    loudness_lufs = models.FloatField(default=0)
    true_peak_dbfs = models.FloatField(default=0)
    # The album gain that the track's current audio was encoded with.
    gain_db = models.FloatField(null=True, blank=True)

    def __str__(self) -> str:
        return self.file_name
