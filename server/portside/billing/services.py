"""Booking payments and refunds."""

from datetime import datetime

from django.db import transaction
from django.utils import timezone

from portside.accounts.models import User
from portside.billing.access import refresh_subscription
from portside.billing.booking import get_booking_month, get_last_closed_month
from portside.billing.models import Payment, PendingRefund, Refund
from portside.billing.periods import add_calendar_months
from portside.billing.references import ERASED_PREFIX, hash_reference
from portside.billing.selectors import (
    find_payment,
    find_refund,
    find_subscription,
    get_refundable_cents,
)
from portside.catalog.models import Artist
from portside.common.errors import ServiceError
from portside.common.money import format_cents
from portside.common.months import get_month_start


@transaction.atomic
def record_payment(
    *,
    user: User,
    reference: str,
    amount_cents: int,
    received_at: datetime | None = None,
    period_start: datetime | None = None,
    period_end: datetime | None = None,
    month_count: int = 1,
    crew_artist: Artist | None = None,
    will_renew: bool = False,
) -> Payment:
    """Book a payment for the paid tier, or for the Crew of crew_artist, once per reference.

    By default the period lasts month_count months from received_at, or from the end of the
    time that is already paid for.
    """
    if payment := find_payment(reference=reference):
        if (payment.user_id, payment.amount_cents) != (user.id, amount_cents):
            raise create_reference_conflict()
        return payment

    received_at = received_at or timezone.now()
    if period_start is None:
        subscription = find_subscription(user=user, crew_artist=crew_artist)
        paid_through = subscription.paid_through if subscription else None
        period_start = max(received_at, paid_through or received_at)
    period_end = period_end or add_calendar_months(period_start, month_count)
    if period_end <= period_start:
        raise ServiceError(code="invalid_period", message="The period must end after it starts.")

    payment = Payment.objects.create(
        user=user,
        crew_artist=crew_artist,
        reference=reference,
        amount_cents=amount_cents,
        received_at=received_at,
        period_start=period_start,
        period_end=period_end,
        will_renew=will_renew,
        month=get_booking_month(occurred_at=received_at, last_closed_month=get_last_closed_month()),
    )
    apply_pending_refunds(payment=payment)
    refresh_subscription(user=user, crew_artist_id=payment.crew_artist_id)
    return payment


@transaction.atomic
def record_refund(
    *, payment: Payment, reference: str, amount_cents: int, refunded_at: datetime | None = None
) -> Refund:
    """Book a refund once per reference. A full refund ends the payment's access."""
    if refund := find_refund(reference=reference):
        if (refund.payment_id, refund.amount_cents) != (payment.id, amount_cents):
            raise create_reference_conflict()
        return refund

    validate_refund_amount(payment=payment, amount_cents=amount_cents)
    month = get_booking_month(
        occurred_at=get_month_start(payment.month), last_closed_month=get_last_closed_month()
    )
    refund = Refund.objects.create(
        payment=payment,
        reference=reference,
        amount_cents=amount_cents,
        refunded_at=refunded_at or timezone.now(),
        is_late=month != payment.month,
        month=month,
    )
    refresh_subscription(user=payment.user, crew_artist_id=payment.crew_artist_id)
    return refund


def validate_refund_amount(*, payment: Payment, amount_cents: int) -> None:
    refundable_cents = get_refundable_cents(payment=payment)
    if amount_cents > refundable_cents:
        raise ServiceError(
            code="refund_exceeds_payment",
            message=f"Only {format_cents(refundable_cents)} of this payment is left to refund.",
        )


def apply_pending_refunds(*, payment: Payment) -> None:
    """A refund that exceeds payment stays pending for staff, and does not block the payment."""
    pending_refunds = PendingRefund.objects.filter(payment_reference=payment.reference)
    for pending in pending_refunds.order_by("refunded_at", "reference"):
        if pending.amount_cents <= get_refundable_cents(payment=payment):
            record_refund(
                payment=payment,
                reference=pending.reference,
                amount_cents=pending.amount_cents,
                refunded_at=pending.refunded_at,
            )
            pending.delete()


def create_reference_conflict() -> ServiceError:
    return ServiceError(
        code="reference_conflict",
        message="This reference is already recorded with different details.",
        status_code=409,
    )


@transaction.atomic
def erase_references(*, user_id: int) -> None:
    """Replace the references of a user's payments and refunds with their hashes."""
    for rows in (
        Payment.objects.filter(user=user_id),
        Refund.objects.filter(payment__user=user_id),
    ):
        references = rows.exclude(reference__startswith=ERASED_PREFIX)
        for reference in references.values_list("reference", flat=True):
            rows.filter(reference=reference).update(reference=hash_reference(reference))
