from dataclasses import dataclass

from django.conf import settings

from portside.accounts.models import Tier, User
from portside.achievements.selectors import get_streak
from portside.achievements.streaks import Streak
from portside.ads.free_time import round_up_to_minutes
from portside.billing.models import Subscription
from portside.billing.selectors import find_subscription
from portside.catalog.models import Artist
from portside.crews.selectors import get_crew_artist_ids
from portside.notifications.selectors import count_unread_notifications


@dataclass(frozen=True)
class Profile:
    """A user with the state that other apps hold about them."""

    user: User
    subscription: Subscription | None
    streak: Streak
    ad_minutes_left: int
    artist_id: int | None
    crew_artist_ids: list[int]
    is_posting_banned: bool
    unread_notification_count: int
    show_purchase_links: bool
    tier_source: str = "web"


def get_profile(*, user: User) -> Profile:
    return Profile(
        user=user,
        subscription=find_subscription(user=user) if user.tier == Tier.PAID else None,
        streak=get_streak(user=user),
        ad_minutes_left=round_up_to_minutes(user.free_seconds_left),
        artist_id=Artist.objects.filter(user=user).values_list("id", flat=True).first(),
        crew_artist_ids=sorted(get_crew_artist_ids(user=user)),
        is_posting_banned=user.posting_banned_at is not None,
        unread_notification_count=count_unread_notifications(user=user),
        show_purchase_links=settings.SHOW_PURCHASE_LINKS,
    )
