"""A port's listeners by time played in one week. Equal times share a rank."""

from datetime import date
from typing import NamedTuple

from django.db.models import QuerySet

from portside.accounts.models import User
from portside.accounts.selectors import list_blocked_user_ids
from portside.plays.models import WeeklyListenerTotal
from portside.ports.models import Port

LEADERBOARD_SIZE = 20


class LeaderboardEntry(NamedTuple):
    rank: int
    user: User
    seconds: int


class Leaderboard(NamedTuple):
    entries: list[LeaderboardEntry]
    viewer_entry: LeaderboardEntry | None


def get_leaderboard(*, port: Port, week_start: date, viewer: User) -> Leaderboard:
    """Listeners whom viewer blocked are omitted but keep their rank, so all viewers agree."""
    totals = WeeklyListenerTotal.objects.filter(
        port=port, week_start=week_start, user__is_on_leaderboards=True, user__is_active=True
    )
    top_totals = totals.select_related("user").order_by("-seconds", "user_id")[:LEADERBOARD_SIZE]
    top_seconds = [total.seconds for total in top_totals]
    entries = [
        LeaderboardEntry(top_seconds.index(total.seconds) + 1, total.user, total.seconds)
        for total in top_totals
    ]
    blocked_ids = set(list_blocked_user_ids(user=viewer))
    return Leaderboard(
        entries=[entry for entry in entries if entry.user.id not in blocked_ids],
        viewer_entry=find_leaderboard_entry(totals=totals, user=viewer),
    )


def find_leaderboard_entry(
    *, totals: QuerySet[WeeklyListenerTotal], user: User
) -> LeaderboardEntry | None:
    total = totals.filter(user=user).first()
    if total is None:
        return None
    rank = totals.filter(seconds__gt=total.seconds).count() + 1
    return LeaderboardEntry(rank, user, total.seconds)
