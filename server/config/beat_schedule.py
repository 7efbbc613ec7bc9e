"""Periodic tasks. Each is idempotent and catches up after downtime."""

from datetime import timedelta
from typing import Any

from celery.schedules import crontab

BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    "requeue-uploads": {"task": "portside.uploads.tasks.requeue_uploads", "schedule": 60},
    "notify-early-tracks": {"task": "portside.streaming.tasks.notify_early_tracks", "schedule": 60},
    "send-show-notifications": {
        "task": "portside.shows.tasks.send_show_notifications",
        "schedule": timedelta(minutes=1),
    },
    "award-badges": {"task": "portside.achievements.tasks.award_badges", "schedule": 60},
    # Ranks each artist once a week. The other runs resume an interrupted or missed ranking.
    "rank-top-listeners": {
        "task": "portside.achievements.tasks.rank_top_listeners",
        "schedule": 15 * 60,
    },
    "send-notification-mail": {
        "task": "portside.notifications.tasks.send_notification_mail",
        "schedule": timedelta(minutes=1),
    },
    "delete-expired-rows": {
        "task": "portside.operations.tasks.delete_expired_rows",
        "schedule": timedelta(hours=1),
    },
    "maintain-subscriptions": {
        "task": "portside.billing.tasks.maintain_subscriptions",
        "schedule": crontab(minute="*/5"),
    },
    "close-ledgers": {
        "task": "portside.payouts.tasks.close_ledgers",
        "schedule": crontab(minute="0"),
    },
    "refresh-artist-earnings": {
        "task": "portside.payouts.tasks.refresh_artist_earnings",
        "schedule": crontab(minute="10,25,40,55"),
    },
}
