from datetime import UTC, datetime, timedelta

from django.core.exceptions import ValidationError
from django.utils import timezone

MAX_AMOUNT_CENTS = 1_000_000
EARLIEST_TIME = datetime(2020, 1, 1, tzinfo=UTC)
MAX_CLOCK_SKEW = timedelta(minutes=5)
MAX_PREPAID_DURATION = timedelta(days=5 * 365)


def validate_event_time(instant: datetime) -> None:
    if not EARLIEST_TIME <= instant <= timezone.now() + MAX_CLOCK_SKEW:
        raise ValidationError(f"Enter a time between {EARLIEST_TIME.year} and now.")


def validate_period_time(instant: datetime) -> None:
    if not EARLIEST_TIME <= instant <= timezone.now() + MAX_PREPAID_DURATION:
        raise ValidationError(f"Enter a time between {EARLIEST_TIME.year} and five years from now.")
