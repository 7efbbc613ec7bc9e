"""Periodic tasks. Each is idempotent and catches up after downtime."""

from typing import Any

BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    "requeue-uploads": {"task": "portside.uploads.tasks.requeue_uploads", "schedule": 60},
    "notify-early-tracks": {"task": "portside.streaming.tasks.notify_early_tracks", "schedule": 60},
}
