"""The pure rules that turn a payment into a period of access."""

from calendar import monthrange
from collections.abc import Iterable
from datetime import UTC, datetime, timedelta
from typing import NamedTuple

from portside.billing.models import Payment, Refund
from portside.common.months import add_months, format_month, get_month_start

RENEWAL_GRACE = timedelta(days=3)


class Period(NamedTuple):
    """The interval from start, inclusive, to end, exclusive."""

    start: datetime
    end: datetime


class PaymentCoverage(NamedTuple):
    paid_through: datetime
    access_ends_at: datetime
    will_renew: bool


def add_calendar_months(instant: datetime, month_count: int) -> datetime:
    """Return the same UTC day and time month_count months later, or that month's last day."""
    instant = instant.astimezone(UTC)
    target_month = get_month_start(add_months(format_month(instant), month_count))
    _, day_count = monthrange(target_month.year, target_month.month)
    return instant.replace(
        year=target_month.year, month=target_month.month, day=min(instant.day, day_count)
    )


def compute_coverage(
    *, payment: Payment, refunds: list[Refund], cancellation_times: list[datetime]
) -> PaymentCoverage:
    """Use event times only, so that the order in which events were recorded has no effect."""
    cancelled_at = min(
        (instant for instant in cancellation_times if instant >= payment.received_at), default=None
    )
    will_renew = payment.will_renew and cancelled_at is None

    access_ends_at = payment.period_end
    if payment.will_renew:
        access_ends_at += RENEWAL_GRACE
    if cancelled_at is not None:
        access_ends_at = min(access_ends_at, max(payment.period_end, cancelled_at))

    if refunds and sum(refund.amount_cents for refund in refunds) >= payment.amount_cents:
        refunded_at = max(refund.refunded_at for refund in refunds)
        return PaymentCoverage(
            min(payment.period_end, refunded_at), min(access_ends_at, refunded_at), will_renew
        )
    return PaymentCoverage(payment.period_end, access_ends_at, will_renew)


def merge_periods(periods: Iterable[Period]) -> list[Period]:
    merged: list[Period] = []
    for period in sorted(period for period in periods if period.start < period.end):
        if merged and period.start <= merged[-1].end:
            merged[-1] = Period(merged[-1].start, max(merged[-1].end, period.end))
        else:
            merged.append(period)
    return merged
