from datetime import UTC, datetime, timedelta

from django.utils import timezone

from portside.billing.services import record_payment
from portside.plays.reports import PlayReport
from portside.plays.services import record_plays
from tests.factories import UserFactory

# A Wednesday. It is 12:00 in the factories' ports, which are in America/Los_Angeles.
NOW = datetime(2027, 1, 20, 20, tzinfo=UTC)


def create_paid_user(*, period_end=NOW + timedelta(days=200), **fields):
    user = UserFactory(**fields)
    record_payment(
        user=user,
        reference=f"subscription-{user.id}",
        amount_cents=1599,
        period_start=NOW - timedelta(days=200),
        period_end=period_end,
    )
    user.refresh_from_db()
    return user


def record_play(user, track, seconds, *, started_at=None, time_zone="America/Los_Angeles"):
    report = PlayReport(track.id, started_at or timezone.now(), seconds, time_zone=time_zone)
    return record_plays(user=user, plays=[report])[0]


def build_event(track, seconds, *, started_at=NOW, **fields):
    return {
        "trackId": str(track.id),
        "startedAt": started_at.isoformat(),
        "secondsPlayed": seconds,
        "offline": False,
        "timeZone": "America/Los_Angeles",
        **fields,
    }


def upload_events(api_client, *events):
    return api_client.post("/api/v1/plays", {"plays": events})
