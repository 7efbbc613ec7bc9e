"""Template context that several pages share."""

from typing import Any

from django.conf import settings
from django.utils import timezone
from django.utils.functional import SimpleLazyObject

from portside.accounts.models import User
from portside.ads.free_time import REWARD_SECONDS, round_up_to_minutes
from portside.billing.selectors import find_subscription
from portside.catalog.models import Artist
from portside.crews.selectors import get_crew_artist_ids
from portside.library.selectors import list_playlists
from portside.payouts.split import ARTIST_SHARE_PERCENT
from portside.website.money_card import get_money_card


def get_player_context(*, user: User | None) -> dict[str, Any]:
    """Return what track lists and the player need. A visitor has neither likes nor a player."""
    now = timezone.now()
    if user is None:
        return {"now": now, "crew_artist_ids": set()}
    return {
        "now": now,
        # Most pages have no early track, and never read it.
        "crew_artist_ids": SimpleLazyObject(lambda: get_crew_artist_ids(user=user)),
        "playlist_options": list_playlists(user=user).values("id", "name"),
        "reward_minutes": REWARD_SECONDS // 60,
        "share_percent": ARTIST_SHARE_PERCENT,
    }


def get_money_context(*, user: User) -> dict[str, Any]:
    return {
        "money_card": get_money_card(user=user),
        "free_minutes_left": round_up_to_minutes(user.free_seconds_left),
    }


def get_billing_context(*, user: User | None, crew_artist: Artist | None = None) -> dict[str, Any]:
    """subscription is None unless it gives access now."""
    subscription = find_subscription(user=user, crew_artist=crew_artist) if user else None
    access_ends_at = subscription.access_ends_at if subscription else None
    return {
        "subscription": subscription
        if access_ends_at and access_ends_at > timezone.now()
        else None,
        "has_payment_gateway": bool(settings.PAYMENT_GATEWAY),
        "payment_instructions": settings.PAYMENT_INSTRUCTIONS,
        "share_percent": ARTIST_SHARE_PERCENT,
        "time_zone": user.port.time_zone if user and user.port else "UTC",
    }
