"""A port's listeners by time played in one week. Equal times share a rank."""

from datetime import date
from typing import NamedTuple

from django.db.models import Q, QuerySet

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
    totals = WeeklyListenerTotal.objects.filter(port=port, week_start=week_start)
    ranked_totals = totals.filter(user__is_on_leaderboards=True, user__is_active=True)
    named_totals = ranked_totals.select_related("user").only("seconds", "user__display_name")
    top_totals = named_totals.order_by("-seconds", "user_id")[:LEADERBOARD_SIZE]
    top_seconds = [total.seconds for total in top_totals]
    entries = [
        LeaderboardEntry(top_seconds.index(total.seconds) + 1, total.user, total.seconds)
        for total in top_totals
    ]
    viewer_seconds = ranked_totals.filter(user=viewer).values_list("seconds", flat=True).first()
    viewer_entry = None
    if viewer_seconds is not None:
        rank = count_listeners_ahead(totals=totals, seconds=viewer_seconds) + 1
        viewer_entry = LeaderboardEntry(rank, viewer, viewer_seconds)
    blocked_ids = set(list_blocked_user_ids(user=viewer))
    return Leaderboard(
        entries=[entry for entry in entries if entry.user.id not in blocked_ids],
        viewer_entry=viewer_entry,
    )


def count_listeners_ahead(*, totals: QuerySet[WeeklyListenerTotal], seconds: int) -> int:
    """Count higher totals in the index, then subtract the few of unranked users.

    Joining every higher total to its user is ten times slower in a large port.
    """
    unranked_users = User.objects.filter(Q(is_on_leaderboards=False) | Q(is_active=False))
    unranked_seconds = totals.filter(user__in=unranked_users).values_list("seconds", flat=True)
    unranked_count = sum(other_seconds > seconds for other_seconds in unranked_seconds)
    return totals.filter(seconds__gt=seconds).count() - unranked_count
