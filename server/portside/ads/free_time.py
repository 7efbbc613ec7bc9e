"""The free tier's listening time. No other module writes User.free_seconds_left."""

import math
from dataclasses import dataclass

from django.db import transaction
from django.db.models import F

from portside.accounts.models import Tier, User
from portside.accounts.services import broadcast_account_change
from portside.ads.models import RewardUsage
from portside.common.errors import ServiceError

REWARD_SECONDS = 30 * 60
TOLERANCE_SECONDS = 60
MAX_STREAM_URLS_PER_REWARD = 100


@dataclass
class FreeTime:
    seconds_left: int
    # Covers the seconds that a player overruns the balance by before it pauses.
    tolerance_seconds_left: int

    @property
    def minutes_left(self) -> int:
        return round_up_to_minutes(self.seconds_left)

    def spend_seconds(self, requested_seconds: int) -> int:
        """Deduct up to requested_seconds, the balance first, and return the seconds deducted."""
        balance_seconds = min(requested_seconds, self.seconds_left)
        tolerance_seconds = min(requested_seconds - balance_seconds, self.tolerance_seconds_left)
        self.seconds_left -= balance_seconds
        self.tolerance_seconds_left -= tolerance_seconds
        return balance_seconds + tolerance_seconds


def round_up_to_minutes(seconds: int) -> int:
    return math.ceil(seconds / 60)


def get_free_time(*, user: User) -> FreeTime:
    """Read the stored balance, because user may predate the caller's transaction."""
    seconds_left, tolerance_seconds_left = User.objects.values_list(
        "free_seconds_left", "reward_usage__tolerance_seconds_left"
    ).get(id=user.id)
    return FreeTime(seconds_left, tolerance_seconds_left or 0)


def save_free_time(*, user: User, free_time: FreeTime) -> None:
    """Call this in the transaction that read free_time."""
    User.objects.filter(id=user.id).update(free_seconds_left=free_time.seconds_left)
    RewardUsage.objects.filter(user=user).update(
        tolerance_seconds_left=free_time.tolerance_seconds_left
    )
    user.free_seconds_left = free_time.seconds_left


@transaction.atomic
def grant_reward_time(*, user: User) -> None:
    User.objects.filter(id=user.id).update(
        free_seconds_left=F("free_seconds_left") + REWARD_SECONDS
    )
    RewardUsage.objects.update_or_create(
        user=user, defaults={"stream_url_count": 0, "tolerance_seconds_left": TOLERANCE_SECONDS}
    )
    user.refresh_from_db(fields=["free_seconds_left"])
    broadcast_account_change(user_id=user.id)


def authorize_free_stream(*, user: User) -> None:
    """Count one stream URL against a free-tier user's reward, or raise free_time_exhausted.

    The URL limit bounds a client that never reports its plays.
    """
    if user.tier == Tier.PAID:
        return
    with transaction.atomic():
        free_time = get_free_time(user=user)
        if free_time.seconds_left == 0:
            raise ServiceError(
                code="free_time_exhausted",
                message="Your free minutes are used up. Watch a short ad to keep listening.",
                status_code=402,
            )
        usage, _ = RewardUsage.objects.get_or_create(user=user)
        usage.stream_url_count += 1
        usage.save(update_fields=["stream_url_count"])
        if usage.stream_url_count >= MAX_STREAM_URLS_PER_REWARD:
            free_time.seconds_left = 0
            save_free_time(user=user, free_time=free_time)
            broadcast_account_change(user_id=user.id)
