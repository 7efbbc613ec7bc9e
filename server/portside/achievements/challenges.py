from collections import Counter
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, datetime

from portside.achievements.models import Challenge, GoalType
from portside.catalog.models import Artist
from portside.common.weeks import get_week_range
from portside.plays.models import PlayedArtist
from portside.plays.selectors import sum_counted_seconds

# Each week takes the next target of each cycle.
TARGET_CYCLES = {
    GoalType.MINUTES: (120, 90, 150, 180),
    GoalType.LOCAL_ARTISTS: (5, 3, 4),
    GoalType.NEW_ARTISTS: (3, 5, 4, 2, 4),
}


@dataclass(frozen=True)
class ChallengeProgress:
    challenge: Challenge
    value: int
    ends_at: datetime

    @property
    def progress(self) -> int:
        return min(self.value, self.challenge.target)

    @property
    def is_completed(self) -> bool:
        return self.value >= self.challenge.target


def get_or_create_challenges(*, week_start: date) -> list[Challenge]:
    """Create the week's challenges on first use, except those that staff have prepared."""
    challenges = Challenge.objects.filter(week_start=week_start).order_by("id")
    if len(challenges) == len(TARGET_CYCLES):
        return list(challenges)
    week_index = week_start.toordinal() // 7
    Challenge.objects.bulk_create(
        [
            Challenge(
                week_start=week_start,
                goal_type=goal_type,
                target=targets[week_index % len(targets)],
            )
            for goal_type, targets in TARGET_CYCLES.items()
        ],
        ignore_conflicts=True,
    )
    return list(challenges.all())


def measure_challenge_progress(
    *, port_id_by_user: Mapping[int, int | None], week_start: date, time_zone: str
) -> dict[int, list[ChallengeProgress]]:
    """Return the week's progress by user ID, for users whose ports are in time_zone."""
    user_ids = list(port_id_by_user)
    start, end = get_week_range(week_start=week_start, time_zone=time_zone)
    totals = sum_counted_seconds(user__in=user_ids, started_at__gte=start, started_at__lt=end)
    artists = Artist.objects.filter(id__in={artist_id for _, artist_id in totals})
    home_port_ids = dict(artists.values_list("id", "home_port_id"))
    first_plays = PlayedArtist.objects.filter(
        user__in=user_ids, first_played_at__gte=start, first_played_at__lt=end
    )

    seconds: Counter[int] = Counter()
    local_artist_counts: Counter[int] = Counter()
    for (user_id, artist_id), artist_seconds in totals.items():
        seconds[user_id] += artist_seconds
        if home_port_ids[artist_id] == port_id_by_user[user_id]:
            local_artist_counts[user_id] += 1
    values: dict[str, Mapping[int, int]] = {
        GoalType.MINUTES: {user_id: seconds[user_id] // 60 for user_id in user_ids},
        GoalType.LOCAL_ARTISTS: local_artist_counts,
        GoalType.NEW_ARTISTS: Counter(first_plays.values_list("user_id", flat=True)),
    }

    challenges = get_or_create_challenges(week_start=week_start)
    return {
        user_id: [
            ChallengeProgress(challenge, values[challenge.goal_type][user_id], end)
            for challenge in challenges
        ]
        for user_id in user_ids
    }
