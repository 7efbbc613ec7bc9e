"""Which months are open, due and finished."""

from datetime import datetime, timedelta

from django.db.models import Max, Min
from django.utils import timezone

from portside.ads.models import AdReward
from portside.billing.models import ClosedMonth, Payment
from portside.common.months import add_months, format_month, get_month_start
from portside.plays.models import MonthlyArtistTotal

CLOSE_DELAY = timedelta(days=3)


def get_month_end(month: str) -> datetime:
    return get_month_start(add_months(month, 1))


def get_close_time(month: str) -> datetime:
    return get_month_end(month) + CLOSE_DELAY


def get_last_due_month() -> str:
    return add_months(format_month(timezone.now() - CLOSE_DELAY), -1)


def get_last_finished_month() -> str | None:
    """Return the latest month whose ledgers and statements are all stored."""
    finished_months = ClosedMonth.objects.exclude(finished_at=None)
    last_month: str | None = finished_months.aggregate(last=Max("month"))["last"]
    return last_month


def find_first_active_month(*, user_id: int | None = None) -> str | None:
    """Return the first month with a payment, ad reward or counted play, of user_id or anyone."""
    filters = {} if user_id is None else {"user": user_id}
    first_months = [
        model.objects.filter(**filters).aggregate(first=Min("month"))["first"]
        for model in (Payment, AdReward, MonthlyArtistTotal)
    ]
    return min(filter(None, first_months), default=None)


def list_unfinished_months(*, last_month: str, user_id: int | None = None) -> list[str]:
    """Return the months up to last_month, ascending, whose close has not finished.

    Before the first close they start at the first activity, of user_id if it is given.
    """
    if last_finished_month := get_last_finished_month():
        month = add_months(last_finished_month, 1)
    else:
        month = min(find_first_active_month(user_id=user_id) or last_month, last_month)
    months = []
    while month <= last_month:
        months.append(month)
        month = add_months(month, 1)
    return months
