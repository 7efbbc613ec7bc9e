"""Finds the milestone and challenge badges that listeners have earned."""

from collections import defaultdict
from collections.abc import Collection, Iterator
from datetime import date, datetime, timedelta

from django.db.models import Count

from portside.accounts.models import User
from portside.achievements.challenges import measure_challenge_progress
from portside.achievements.models import BadgeAward, BadgeId
from portside.achievements.streaks import STREAK_GOAL_SECONDS, count_best_streak_days
from portside.common.weeks import get_monday
from portside.plays.models import DailyTotal, PlayedArtist
from portside.plays.selectors import get_port_time_zone

STREAK_DAY_MILESTONES = {
    BadgeId.STREAK_3: 3,
    BadgeId.STREAK_7: 7,
    BadgeId.STREAK_30: 30,
    BadgeId.STREAK_100: 100,
}
ARTIST_COUNT_MILESTONES = {BadgeId.FIRST_PLAY: 1, BadgeId.ARTISTS_25: 25}


def find_new_awards(*, users: Collection[User], changed_since: datetime) -> list[BadgeAward]:
    """Return unsaved awards that users do not have yet.

    Challenges are evaluated for the weeks whose listening changed at or after changed_since.
    """
    user_ids = [user.id for user in users]
    stored_awards = BadgeAward.objects.filter(user__in=user_ids)
    stored_keys = set(stored_awards.values_list("user_id", "badge_id", "challenge_id"))
    earned_awards = [
        *find_streak_awards(user_ids=user_ids),
        *find_artist_count_awards(user_ids=user_ids),
        *find_challenge_awards(users=users, changed_since=changed_since),
    ]
    return [
        award
        for award in earned_awards
        if (award.user_id, award.badge_id, award.challenge_id) not in stored_keys
    ]


def find_streak_awards(*, user_ids: Collection[int]) -> Iterator[BadgeAward]:
    goal_days = DailyTotal.objects.filter(user__in=user_ids, seconds__gte=STREAK_GOAL_SECONDS)
    dates_by_user = defaultdict(list)
    for user_id, goal_date in goal_days.values_list("user_id", "date"):
        dates_by_user[user_id].append(goal_date)
    for user_id, goal_dates in dates_by_user.items():
        best_days = count_best_streak_days(goal_dates)
        yield from build_milestone_awards(
            user_id=user_id, value=best_days, milestones=STREAK_DAY_MILESTONES
        )


def find_artist_count_awards(*, user_ids: Collection[int]) -> Iterator[BadgeAward]:
    played_artists = PlayedArtist.objects.filter(user__in=user_ids)
    for user_id, artist_count in played_artists.values_list("user_id").annotate(Count("artist")):
        yield from build_milestone_awards(
            user_id=user_id, value=artist_count, milestones=ARTIST_COUNT_MILESTONES
        )


def build_milestone_awards(
    *, user_id: int, value: int, milestones: dict[BadgeId, int]
) -> list[BadgeAward]:
    return [
        BadgeAward(user_id=user_id, badge_id=badge_id)
        for badge_id, threshold in milestones.items()
        if value >= threshold
    ]


def find_challenge_awards(
    *, users: Collection[User], changed_since: datetime
) -> Iterator[BadgeAward]:
    users_by_id = {user.id: user for user in users}
    changed_days = DailyTotal.objects.filter(user__in=users_by_id, updated_at__gte=changed_since)
    port_ids_by_week: dict[tuple[str, date], dict[int, int | None]] = defaultdict(dict)
    for user_id, local_date in changed_days.values_list("user_id", "date"):
        user = users_by_id[user_id]
        for week_start in get_possible_week_starts(local_date):
            port_ids_by_week[get_port_time_zone(user=user), week_start][user_id] = user.port_id

    for (time_zone, week_start), port_id_by_user in port_ids_by_week.items():
        progress_by_user = measure_challenge_progress(
            port_id_by_user=port_id_by_user, week_start=week_start, time_zone=time_zone
        )
        for user_id, progress_items in progress_by_user.items():
            for challenge in (item.challenge for item in progress_items if item.is_completed):
                yield BadgeAward(user_id=user_id, badge_id=challenge.badge_id, challenge=challenge)


def get_possible_week_starts(local_date: date) -> set[date]:
    """The date in a traveller's port can be a day before or after the phone's local_date."""
    port_dates = (local_date - timedelta(days=1), local_date + timedelta(days=1))
    return {get_monday(port_date) for port_date in port_dates}
