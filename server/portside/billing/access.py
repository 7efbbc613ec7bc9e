"""Derives the paid tier and Crew memberships from payments, refunds and cancellations."""

from django.db import transaction
from django.utils import timezone

from portside.accounts.models import User
from portside.accounts.services import broadcast_account_change
from portside.billing.models import Payment, Subscription
from portside.billing.periods import compute_coverage
from portside.common.batching import batch_transaction
from portside.crews.models import CrewMember, MembershipSource

LAPSE_CHUNK_SIZE = 200


@transaction.atomic
def refresh_subscription(*, user: User, crew_artist_id: int | None) -> Subscription:
    """Recompute one subscription and the access that it gives. Updates the user instance."""
    subscription, _ = Subscription.objects.get_or_create(user=user, crew_artist_id=crew_artist_id)
    cancellation_times = list(subscription.cancellations.values_list("cancelled_at", flat=True))
    payments = Payment.objects.filter(user=user, crew_artist=crew_artist_id)

    coverages = []
    for payment in payments.prefetch_related("refunds"):
        coverage = compute_coverage(
            payment=payment,
            refunds=list(payment.refunds.all()),
            cancellation_times=cancellation_times,
        )
        if coverage.access_ends_at != payment.access_ends_at:
            payments.filter(id=payment.id).update(access_ends_at=coverage.access_ends_at)
        coverages.append(coverage)
    if not coverages:
        return subscription

    subscription.paid_through = max(coverage.paid_through for coverage in coverages)
    subscription.access_ends_at = max(coverage.access_ends_at for coverage in coverages)
    subscription.will_renew = any(coverage.will_renew for coverage in coverages)
    subscription.is_lapse_broadcast = subscription.access_ends_at <= timezone.now()
    subscription.save()

    if user.deleted_at is not None:
        return subscription
    if crew_artist_id is None:
        user.paid_tier_expires_at = subscription.access_ends_at
        user.save(update_fields=["paid_tier_expires_at"])
    else:
        CrewMember.objects.update_or_create(
            user=user,
            artist_id=crew_artist_id,
            source=MembershipSource.WEB,
            defaults={"valid_until": subscription.access_ends_at},
        )
    broadcast_account_change(user_id=user.id)
    return subscription


def broadcast_lapses() -> None:
    """Tell connected clients about access that has expired. Expiry itself needs no job."""
    lapsed = Subscription.objects.filter(
        is_lapse_broadcast=False, access_ends_at__lte=timezone.now()
    )
    while lapsed.exists():
        with batch_transaction():
            user_ids_by_id = dict(lapsed.values_list("id", "user_id")[:LAPSE_CHUNK_SIZE])
            lapsed.filter(id__in=user_ids_by_id).update(is_lapse_broadcast=True)
            for user_id in set(user_ids_by_id.values()):
                broadcast_account_change(user_id=user_id)
