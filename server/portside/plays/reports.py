from dataclasses import dataclass
from datetime import datetime

from django.db import models


@dataclass(frozen=True)
class PlayReport:
    """A client's statement of one play. track_id and started_at are its dedupe key."""

    track_id: int
    started_at: datetime
    seconds_played: int
    offline: bool = False
    time_zone: str = ""


class RejectionCode(models.TextChoices):
    INVALID = "invalid"
    UNKNOWN_TRACK = "unknown_track"
    STARTED_IN_FUTURE = "started_in_future"
    STARTED_TOO_LONG_AGO = "started_too_long_ago"
