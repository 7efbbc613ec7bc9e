"""Starting and stopping the paid tier or a Crew membership."""

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from portside.accounts.models import User
from portside.billing import tasks
from portside.billing.cancellations import record_cancellation
from portside.billing.gateway import get_payment_gateway
from portside.billing.models import Subscription
from portside.billing.selectors import (
    find_subscription,
)
from portside.catalog.models import Artist, ArtistStatus
from portside.common.errors import ServiceError
from portside.common.task_queue import enqueue_task
from portside.crews.models import Crew


def get_price_cents(*, crew_artist: Artist | None = None) -> int:
    if crew_artist is None:
        return settings.SUBSCRIPTION_PRICE_CENTS
    crew = Crew.objects.filter(
        artist=crew_artist, is_enabled=True, artist__status=ArtistStatus.ACTIVE
    ).first()
    if crew is None:
        raise ServiceError(code="crew_unavailable", message="This Crew is not taking members.")
    return crew.price_cents


def start_checkout(*, user: User, crew_artist: Artist | None = None, return_url: str) -> str:
    """Return the gateway's checkout URL for the paid tier, or for the Crew of crew_artist."""
    gateway = get_payment_gateway()
    if gateway is None:
        raise ServiceError(code="checkout_unavailable", message=settings.PAYMENT_INSTRUCTIONS)
    if crew_artist is not None and crew_artist.user_id == user.id:
        raise ServiceError(code="own_crew", message="You are always a member of your own Crew.")
    subscription = find_subscription(user=user, crew_artist=crew_artist)
    access_ends_at = (
        subscription.access_ends_at if subscription and subscription.will_renew else None
    )
    if access_ends_at is not None and access_ends_at > timezone.now():
        raise ServiceError(
            code="already_subscribed", message="You are already subscribed.", status_code=409
        )
    return gateway.create_checkout_url(
        user_id=user.id,
        crew_artist_id=crew_artist.id if crew_artist else None,
        price_cents=get_price_cents(crew_artist=crew_artist),
        return_url=return_url,
    )


@transaction.atomic
def cancel_subscription(*, user: User, crew_artist: Artist | None = None) -> None:
    """Stop renewing. Access lasts until the end of the time that is paid for."""
    subscription = find_subscription(user=user, crew_artist=crew_artist)
    if subscription is None or not subscription.will_renew:
        return
    record_cancellation(
        user=user,
        crew_artist_id=subscription.crew_artist_id,
        cancelled_at=timezone.now(),
        is_known_to_gateway=False,
    )
    enqueue_task(tasks.send_cancellations)


@transaction.atomic
def cancel_all_subscriptions(*, user: User) -> None:
    for subscription in Subscription.objects.filter(user=user, will_renew=True):
        cancel_subscription(user=user, crew_artist=subscription.crew_artist)
