"""A port's listeners by time played in one week. Equal times share a rank."""

from datetime import date
from typing import NamedTuple

from django.db.models import Q

from portside.accounts.models import User
from portside.accounts.selectors import list_blocked_user_ids
from portside.plays.models import WeeklyListenerTotal
from portside.ports.models import Port

LEADERBOARD_SIZE = 20

RANKED_ROWS = (
    WeeklyListenerTotal.objects.filter(user__is_on_leaderboards=True, user__is_active=True)
    .order_by("-seconds", "user_id")
    .values_list("user_id", "user__display_name", "seconds", named=True)
)
UNRANKED_SECONDS = WeeklyListenerTotal.objects.filter(
    user__in=User.objects.filter(Q(is_on_leaderboards=False) | Q(is_active=False))
).values_list("seconds", flat=True)


class LeaderboardEntry(NamedTuple):
    rank: int
    user_id: int
    display_name: str
    seconds: int


class Leaderboard(NamedTuple):
    entries: list[LeaderboardEntry]
    viewer_entry: LeaderboardEntry | None


def get_leaderboard(*, port: Port, week_start: date, viewer: User) -> Leaderboard:
    """Listeners whom viewer blocked are omitted but keep their rank, so all viewers agree."""
    rows = RANKED_ROWS.filter(port=port, week_start=week_start)
    top_rows = rows[:LEADERBOARD_SIZE]
    top_seconds = [row.seconds for row in top_rows]
    entries = [LeaderboardEntry(top_seconds.index(row.seconds) + 1, *row) for row in top_rows]
    viewer_entry = None
    if viewer_row := rows.filter(user=viewer).first():
        ahead_count = count_listeners_ahead(
            port=port, week_start=week_start, seconds=viewer_row.seconds
        )
        viewer_entry = LeaderboardEntry(ahead_count + 1, *viewer_row)
    blocked_ids = set(list_blocked_user_ids(user=viewer))
    return Leaderboard(
        entries=[entry for entry in entries if entry.user_id not in blocked_ids],
        viewer_entry=viewer_entry,
    )


def count_listeners_ahead(*, port: Port, week_start: date, seconds: int) -> int:
    """Count higher totals in the index, then subtract the few of unranked users.

    Joining every higher total to its user is ten times slower in a large port.
    """
    totals = WeeklyListenerTotal.objects.filter(port=port, week_start=week_start)
    unranked_seconds = UNRANKED_SECONDS.filter(port=port, week_start=week_start)
    unranked_count = sum(other_seconds > seconds for other_seconds in unranked_seconds)
    return totals.filter(seconds__gt=seconds).count() - unranked_count
