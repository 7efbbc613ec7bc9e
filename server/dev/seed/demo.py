"""Creates the whole demo by replaying its history through the real services."""

from concurrent.futures import Future

from django.core.files.base import ContentFile
from django.db import transaction
from django.test import override_settings
from django.utils import timezone

from dev.seed.accounts import ARTIST_EMAIL, create_listeners
from dev.seed.catalog import schedule_catalog
from dev.seed.context import SeedContext
from dev.seed.discussions import schedule_discussions
from dev.seed.libraries import schedule_libraries
from dev.seed.listening import schedule_listening
from dev.seed.media import create_sponsor_video, open_render_pool
from dev.seed.money import schedule_money
from dev.seed.reports import schedule_reports
from dev.seed.shows import schedule_shows
from dev.seed.sponsor_video import SPONSOR_NAME, VIDEO_DURATION_SECONDS
from dev.seed.timeline import Timeline
from portside.achievements.services import mark_badges_seen
from portside.ads.models import SponsorAd
from portside.catalog.models import Artist
from portside.common.months import add_months
from portside.notifications.models import Notification
from portside.notifications.services import mark_notifications_read
from portside.payouts.models import MonthlyLedger, Statement
from portside.payouts.schedule import get_last_due_month
from portside.payouts.tasks import refresh_artist_earnings

CLOSED_MONTH_COUNT = 3
UNREAD_NOTIFICATION_HOURS = 16
AD_PRICE_MICROS = 18_000
AD_BUDGET_MICROS = 500_000_000

# With these settings the seed needs no Redis, queues no task and delivers no mail.
ISOLATED_SETTINGS = {
    "BATCH_PAUSE_SECONDS": 0,
    "CELERY_TASK_ALWAYS_EAGER": True,
    "CHANNEL_LAYERS": {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}},
    "DEBUG": False,
    "EMAIL_BACKEND": "django.core.mail.backends.dummy.EmailBackend",
}


def is_demo_seeded() -> bool:
    return Artist.objects.filter(user__email=ARTIST_EMAIL).exists()


def seed_demo() -> None:
    """Write every row in one transaction, so that an interrupted run leaves none."""
    context = SeedContext(
        timeline=Timeline(end=timezone.now()),
        first_month=add_months(get_last_due_month(), 1 - CLOSED_MONTH_COUNT),
    )
    timeline = context.timeline
    with override_settings(**ISOLATED_SETTINGS), open_render_pool() as pool, transaction.atomic():
        video = pool.submit(create_sponsor_video)
        timeline.schedule(context.history_start, create_listeners, context)
        timeline.schedule(context.history_start, create_sponsor_ad, video)
        schedule_catalog(context, pool=pool)
        schedule_money(context)
        schedule_listening(context)
        schedule_libraries(context)
        schedule_shows(context)
        schedule_discussions(context)
        schedule_reports(context)
        read_at = context.get_past_instant(hours=UNREAD_NOTIFICATION_HOURS)
        timeline.schedule(read_at, read_inboxes, context)
        timeline.run()

        refresh_artist_earnings()
        dismiss_badge_celebrations(context)
        mark_mail_sent()


def create_sponsor_ad(video: Future[bytes]) -> None:
    SponsorAd.objects.create(
        sponsor_name=SPONSOR_NAME,
        video=ContentFile(video.result(), name="slack-tide-coffee.mp4"),
        duration_sec=VIDEO_DURATION_SECONDS,
        price_per_view_micros=AD_PRICE_MICROS,
        budget_micros=AD_BUDGET_MICROS,
    )


def read_inboxes(context: SeedContext) -> None:
    last_notification = Notification.objects.latest("id")
    for user in context.users.values():
        mark_notifications_read(user=user, up_to_id=last_notification.id)


def dismiss_badge_celebrations(context: SeedContext) -> None:
    for user in context.users.values():
        mark_badges_seen(user=user)


def mark_mail_sent() -> None:
    """Keep the periodic mail tasks from sending months of history when a worker starts."""
    MonthlyLedger.objects.filter(mailed_at=None).update(mailed_at=timezone.now())
    Statement.objects.filter(mailed_at=None).update(mailed_at=timezone.now())
    Notification.objects.update(mail_due_at=None)
