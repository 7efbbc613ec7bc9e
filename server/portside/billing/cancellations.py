import logging
from datetime import datetime

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from portside.accounts.models import User
from portside.billing.access import refresh_subscription
from portside.billing.gateway import get_payment_gateway
from portside.billing.models import Cancellation, Subscription
from portside.catalog.models import ArtistStatus

logger = logging.getLogger(__name__)


@transaction.atomic
def record_cancellation(
    *, user: User, crew_artist_id: int | None, cancelled_at: datetime, is_known_to_gateway: bool
) -> Subscription:
    subscription, _ = Subscription.objects.get_or_create(user=user, crew_artist_id=crew_artist_id)
    Cancellation.objects.get_or_create(
        subscription=subscription,
        cancelled_at=cancelled_at,
        defaults={"is_known_to_gateway": is_known_to_gateway},
    )
    return refresh_subscription(user=user, crew_artist_id=crew_artist_id)


def cancel_unavailable_subscriptions() -> None:
    """Stop the renewals of deleted users, disabled Crews, and suspended or deleted artists."""
    subscriptions = Subscription.objects.filter(will_renew=True).filter(
        Q(user__deleted_at__isnull=False)
        | Q(crew_artist__status__in=[ArtistStatus.SUSPENDED, ArtistStatus.DELETED])
        | (Q(crew_artist__isnull=False) & ~Q(crew_artist__crew__is_enabled=True))
    )
    for subscription in subscriptions.select_related("user"):
        record_cancellation(
            user=subscription.user,
            crew_artist_id=subscription.crew_artist_id,
            cancelled_at=timezone.now(),
            is_known_to_gateway=False,
        )


def send_cancellations() -> None:
    """Pass local cancellations to the gateway. One that fails stays queued for the next run."""
    gateway = get_payment_gateway()
    if gateway is None:
        return
    unsent = Cancellation.objects.filter(is_known_to_gateway=False)
    for cancellation in unsent.select_related("subscription"):
        subscription = cancellation.subscription
        try:
            gateway.cancel_subscription(
                user_id=subscription.user_id, crew_artist_id=subscription.crew_artist_id
            )
        except Exception:
            logger.exception("The gateway did not cancel subscription %s.", subscription.id)
        else:
            unsent.filter(id=cancellation.id).update(is_known_to_gateway=True)
