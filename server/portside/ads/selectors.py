from datetime import timedelta

from django.db import models
from django.db.models import F, OuterRef, Q, QuerySet, Subquery, Sum
from django.db.models.functions import Coalesce
from django.utils import timezone

from portside.accounts.models import Tier, User
from portside.ads.free_time import get_free_time
from portside.ads.models import AdReward, AdView, SponsorAd

AD_OFFER_THRESHOLD_SECONDS = 5 * 60
MAX_REWARDS_PER_DAY = 24


class UnavailableReason(models.TextChoices):
    """Each label is the text that the listener sees."""

    PAID_TIER = "paid_tier", "Your subscription has no ads."
    BALANCE_SUFFICIENT = "balance_sufficient", "You can watch an ad once you are under 5 minutes."
    DAILY_LIMIT = "daily_limit", "That is all the ads for today. Try again later."
    NO_AD = "no_ad", "No ad right now — try again shortly"


def list_reservations() -> QuerySet[AdView]:
    return AdView.objects.filter(reserved_until__gt=timezone.now())


def get_reserved_micros(*, ad: SponsorAd) -> int:
    totals = list_reservations().filter(ad=ad).aggregate(micros=Sum("price_micros", default=0))
    return int(totals["micros"])


def list_ads_with_available_micros(*, user: User) -> QuerySet[SponsorAd]:
    """Annotate available_micros: the budget that is neither spent nor reserved by other users."""
    reserved_micros = (
        list_reservations()
        .filter(ad=OuterRef("pk"))
        .exclude(user=user)
        .values("ad")
        .annotate(total=Sum("price_micros"))
        .values("total")
    )
    return SponsorAd.objects.annotate(
        available_micros=F("budget_micros")
        - F("spent_micros")
        - Coalesce(Subquery(reserved_micros), 0, output_field=models.PositiveBigIntegerField())
    )


def list_eligible_ads(*, user: User) -> QuerySet[SponsorAd]:
    return list_ads_with_available_micros(user=user).filter(
        Q(port=None) | Q(port=user.port_id),
        Q(available_micros__gte=F("price_per_view_micros")),
        is_active=True,
    )


def get_unavailable_reason(*, user: User) -> UnavailableReason | None:
    """Return why user cannot watch an ad now, or None if they can."""
    if user.tier == Tier.PAID:
        return UnavailableReason.PAID_TIER
    if get_free_time(user=user).seconds_left >= AD_OFFER_THRESHOLD_SECONDS:
        return UnavailableReason.BALANCE_SUFFICIENT
    day_start = timezone.now() - timedelta(hours=24)
    if AdReward.objects.filter(user=user, granted_at__gt=day_start).count() >= MAX_REWARDS_PER_DAY:
        return UnavailableReason.DAILY_LIMIT
    if not list_eligible_ads(user=user).exists():
        return UnavailableReason.NO_AD
    return None
