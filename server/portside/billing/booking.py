from datetime import datetime

from django.db.models import Max
from django.utils import timezone

from portside.billing.models import ClosedMonth
from portside.common.months import format_month


def get_last_closed_month() -> str | None:
    """Call this inside the transaction that books the row, so that no close starts between."""
    last_month: str | None = ClosedMonth.objects.aggregate(last=Max("month"))["last"]
    return last_month


def is_month_closed(*, month: str, last_closed_month: str | None) -> bool:
    return last_closed_month is not None and month <= last_closed_month


def get_booking_month(*, occurred_at: datetime, last_closed_month: str | None) -> str:
    """Return the UTC month of occurred_at, or the current month if that one is closed."""
    month = format_month(occurred_at)
    if is_month_closed(month=month, last_closed_month=last_closed_month):
        return format_month(timezone.now())
    return month
