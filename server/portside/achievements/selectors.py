from bisect import bisect_left
from collections import defaultdict
from dataclasses import dataclass
from zoneinfo import ZoneInfo

from django.utils import timezone

from portside.accounts.models import User
from portside.achievements.challenges import ChallengeProgress, measure_challenge_progress
from portside.achievements.models import ArtistRanking, Badge, BadgeAward
from portside.achievements.ranking import (
    TOP_PERCENTILE,
    calculate_percentile_seconds,
    get_window_start,
    sum_listener_seconds,
)
from portside.achievements.streaks import Streak
from portside.catalog.models import Artist
from portside.common.weeks import get_week_start
from portside.plays.models import DailyTotal, PlayEvent
from portside.plays.selectors import (
    get_listener_time_zone,
    get_port_time_zone,
    sum_counted_seconds,
)

MAX_LIVE_RANKING_PLAY_COUNT = 1000


@dataclass(frozen=True)
class BadgeStatus:
    badge: Badge
    awards: list[BadgeAward]

    @property
    def is_earned(self) -> bool:
        return bool(self.awards)

    @property
    def is_unseen(self) -> bool:
        return any(not award.is_seen for award in self.awards)


def get_streak(*, user: User) -> Streak:
    today = timezone.localdate(timezone=ZoneInfo(get_listener_time_zone(user=user)))
    return Streak(today, dict(DailyTotal.objects.filter(user=user).values_list("date", "seconds")))


def list_challenge_progress(*, user: User) -> list[ChallengeProgress]:
    """Return user's progress in the current week of their port."""
    time_zone = get_port_time_zone(user=user)
    return measure_challenge_progress(
        port_id_by_user={user.id: user.port_id},
        week_start=get_week_start(instant=timezone.now(), time_zone=time_zone),
        time_zone=time_zone,
    )[user.id]


def list_badge_statuses(*, user: User) -> list[BadgeStatus]:
    """Return every badge, earned ones first, each with user's awards, newest first."""
    awards_by_badge = defaultdict(list)
    for award in user.badge_awards.select_related("artist", "challenge").order_by("-earned_at"):
        awards_by_badge[award.badge_id].append(award)
    statuses = [
        BadgeStatus(badge, awards_by_badge[badge.id])
        for badge in Badge.objects.order_by("position")
    ]
    return sorted(statuses, key=lambda status: not status.is_earned)


def get_listener_percentile(*, user: User, artist: Artist) -> int | None:
    """Return the percentage, 0 to 99, of artist's listeners who played artist less than user.

    A holder of the Top 1% badge is at 99. Return None if user is not ranked.
    """
    if artist.user_id == user.id:
        return None
    if user.badge_awards.filter(artist=artist, valid_until__gt=timezone.now()).exists():
        return TOP_PERCENTILE
    # The user's index holds the track. The artist's index would be read for all listeners.
    totals = sum_counted_seconds(
        user=user.id, started_at__gte=get_window_start(), track__in=artist.tracks.values("id")
    )
    seconds = totals.get((user.id, artist.id))
    if seconds is None:
        return None
    percentile_seconds = get_percentile_seconds(artist=artist)
    if not percentile_seconds:
        return None
    return bisect_left(percentile_seconds, seconds)


def get_percentile_seconds(*, artist: Artist) -> list[int]:
    """Rank a small audience now, and read the weekly ranking of a large one."""
    plays = PlayEvent.objects.filter(artist=artist, started_at__gte=get_window_start())
    if not plays[MAX_LIVE_RANKING_PLAY_COUNT:].exists():
        seconds_by_user = sum_listener_seconds(artists=[artist])[artist.id]
        return calculate_percentile_seconds(seconds_by_user.values())
    ranking = ArtistRanking.objects.filter(artist=artist).first()
    return ranking.percentile_seconds if ranking else []
