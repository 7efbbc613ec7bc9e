import secrets
from datetime import timedelta

from django.db import transaction
from django.db.models import F
from django.utils import timezone

from portside.accounts.models import User
from portside.ads.free_time import (
    FreeTime,
    get_free_time,
    grant_reward_time,
)
from portside.ads.models import AdReward, AdView, SponsorAd
from portside.ads.selectors import (
    get_unavailable_reason,
    list_ads_with_available_micros,
    list_eligible_ads,
)
from portside.billing.booking import get_booking_month, get_last_closed_month
from portside.common.errors import ServiceError

RESERVATION_LIFETIME = timedelta(minutes=15)


@transaction.atomic
def issue_ad_view(*, user: User) -> AdView:
    """Choose an ad for user and reserve its price.

    A user has one unverified view, so views cannot be stockpiled. Restarting it keeps its
    network_txn_id, so a verify request that the client is still retrying stays valid.
    """
    if reason := get_unavailable_reason(user=user):
        raise ServiceError(code=reason.value, message=str(reason.label), status_code=409)
    ad = secrets.choice(list(list_eligible_ads(user=user)))
    completes_at = timezone.now() + timedelta(seconds=ad.duration_sec)
    fields = {
        "ad": ad,
        "price_micros": ad.price_per_view_micros,
        "completes_at": completes_at,
        "reserved_until": completes_at + RESERVATION_LIFETIME,
    }
    view, _ = AdView.objects.update_or_create(
        user=user,
        defaults=fields,
        create_defaults={**fields, "network_txn_id": secrets.token_hex(16)},
    )
    return view


@transaction.atomic
def verify_ad_view(*, user: User, network_txn_id: str) -> FreeTime:
    """Reward a completed view once. A repeat adds nothing and returns the current balance."""
    if not AdReward.objects.filter(user=user, network_txn_id=network_txn_id).exists():
        view = get_completed_view(user=user, network_txn_id=network_txn_id)
        book_reward(user=user, view=view)
        grant_reward_time(user=user)
    return get_free_time(user=user)


def get_completed_view(*, user: User, network_txn_id: str) -> AdView:
    view = AdView.objects.filter(user=user, network_txn_id=network_txn_id).first()
    if view is None:
        raise ServiceError(
            code="ad_view_not_found",
            message="We could not confirm that ad. Please watch another.",
            status_code=404,
        )
    if timezone.now() < view.completes_at:
        raise ServiceError(
            code="ad_not_finished",
            message="Watch the ad to the end to get your minutes.",
            status_code=409,
        )
    return view


def book_reward(*, user: User, view: AdView) -> None:
    """Replace view with its AdReward.

    After its reservation expires, a view is still rewarded but earns only the budget left.
    """
    ads = list_ads_with_available_micros(user=user)
    available_micros = ads.values(micros=F("available_micros")).get(id=view.ad_id)["micros"]
    revenue_micros = min(view.price_micros, max(available_micros, 0))
    SponsorAd.objects.filter(id=view.ad_id).update(spent_micros=F("spent_micros") + revenue_micros)
    now = timezone.now()
    AdReward.objects.create(
        user=user,
        ad_id=view.ad_id,
        network_txn_id=view.network_txn_id,
        revenue_micros=revenue_micros,
        granted_at=now,
        month=get_booking_month(occurred_at=now, last_closed_month=get_last_closed_month()),
    )
    view.delete()
