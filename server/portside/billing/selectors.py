from django.db.models import Q, QuerySet, Sum
from django.db.models.functions import Coalesce

from portside.accounts.models import User
from portside.billing.models import Payment, Refund, Subscription
from portside.billing.periods import Period, merge_periods
from portside.billing.references import list_reference_forms
from portside.catalog.models import Artist

PAYMENT_ROWS = Payment.objects.annotate(
    refunded_cents=Sum("refunds__amount_cents", filter=Q(refunds__is_late=False), default=0)
).values_list("user_id", "crew_artist_id", "amount_cents", "refunded_cents")


def list_paid_tier_periods(*, user: User) -> list[Period]:
    """Return the disjoint, ascending periods in which user had the paid tier, grace included."""
    rows = Payment.objects.filter(user=user, crew_artist=None).values_list(
        "period_start", Coalesce("access_ends_at", "period_end")
    )
    return merge_periods(Period(*row) for row in rows)


def find_subscription(*, user: User, crew_artist: Artist | None = None) -> Subscription | None:
    return Subscription.objects.filter(user=user, crew_artist=crew_artist).first()


def list_crew_subscriptions(*, user: User) -> QuerySet[Subscription]:
    return (
        Subscription.objects.filter(user=user, crew_artist__isnull=False)
        .exclude(paid_through=None)
        .select_related("crew_artist")
        .order_by("-paid_through")
    )


def list_payments(*, user: User) -> QuerySet[Payment]:
    """Return the payments of user, newest first, each annotated with refunded_cents."""
    return (
        Payment.objects.filter(user=user)
        .select_related("crew_artist")
        .annotate(refunded_cents=Sum("refunds__amount_cents", default=0))
        .order_by("-received_at", "-id")
    )


def find_payment(*, reference: str) -> Payment | None:
    return Payment.objects.filter(reference__in=list_reference_forms(reference)).first()


def find_refund(*, reference: str) -> Refund | None:
    return Refund.objects.filter(reference__in=list_reference_forms(reference)).first()


def get_refundable_cents(*, payment: Payment) -> int:
    refunded_cents: int = payment.refunds.aggregate(total=Sum("amount_cents", default=0))["total"]
    return payment.amount_cents - refunded_cents


def list_net_payments(*, month: str, user_ids: list[int]) -> list[tuple[int, int | None, int]]:
    """Return (user ID, Crew artist ID, cents) per payment, less the refunds before the close."""
    rows = PAYMENT_ROWS.filter(month=month, user__in=user_ids)
    return [
        (user_id, crew_artist_id, amount_cents - refunded_cents)
        for user_id, crew_artist_id, amount_cents, refunded_cents in rows
    ]
