from dataclasses import dataclass
from datetime import date, datetime, timedelta
from typing import NamedTuple

from django.db.models import Sum
from django.utils import timezone

from portside.accounts.models import User
from portside.catalog.models import ArtistStatus
from portside.catalog.summaries import ArtistSummary
from portside.common.errors import ServiceError
from portside.common.weeks import get_monday, get_week_range, get_week_start
from portside.discovery.selectors.leaderboard import Leaderboard, get_leaderboard
from portside.discussions.models import TalkPost
from portside.discussions.selectors import list_posts
from portside.plays.models import WeeklyArtistTotal
from portside.ports.models import Port
from portside.shows.models import Show
from portside.shows.selectors import (
    list_hottest_shows,
    list_visible_shows,
)

TOP_ARTIST_COUNT = 10
SHOW_COUNT = 10
POST_COUNT = 5
ONE_WEEK = timedelta(weeks=1)
# Rejects dates whose conversion between time zones would overflow.
EARLIEST_DATE = date(2000, 1, 3)

TOP_ARTIST_ROWS = (
    WeeklyArtistTotal.objects.filter(artist__status=ArtistStatus.ACTIVE)
    .order_by("-seconds", "id")
    .values_list("seconds", "artist__home_port", "artist_id", "artist__name", "artist__artwork_key")
)


class TopArtist(NamedTuple):
    rank: int
    artist: ArtistSummary
    seconds: int
    is_local: bool


class ReportTeaser(NamedTuple):
    week_start: date
    top_artist: TopArtist


@dataclass(frozen=True, kw_only=True)
class PortReport:
    port: Port
    week_start: date
    starts_at: datetime
    ends_at: datetime
    previous_week_start: date | None
    next_week_start: date | None
    total_seconds: int
    top_artists: list[TopArtist]
    shows: list[Show]
    show_count: int
    new_posts: list[TalkPost]
    new_post_count: int
    leaderboard: Leaderboard


def get_port_report(*, port: Port, viewer: User, day: date | None = None) -> PortReport:
    """Return the report of the week that contains day, by default the current week of port."""
    current_week_start = get_week_start(instant=timezone.now(), time_zone=port.time_zone)
    week_start = get_monday(day) if day else current_week_start
    if not EARLIEST_DATE <= week_start <= current_week_start:
        raise ServiceError(code="week_out_of_range", message="There’s no report for that week.")
    starts_at, ends_at = get_week_range(week_start=week_start, time_zone=port.time_zone)

    artist_totals = WeeklyArtistTotal.objects.filter(port=port)
    shows = list_visible_shows().filter(port=port, cancelled_at=None)
    posts = list_posts(user=viewer, port=port)
    has_earlier_activity = (
        artist_totals.filter(week_start__lt=week_start).exists()
        or shows.filter(starts_at__lt=starts_at).exists()
        or posts.filter(created_at__lt=starts_at).exists()
    )
    week_totals = artist_totals.filter(week_start=week_start)
    week_shows = shows.filter(starts_at__gte=starts_at, starts_at__lt=ends_at)
    week_posts = posts.filter(created_at__gte=starts_at, created_at__lt=ends_at)
    return PortReport(
        port=port,
        week_start=week_start,
        starts_at=starts_at,
        ends_at=ends_at,
        previous_week_start=week_start - ONE_WEEK if has_earlier_activity else None,
        next_week_start=week_start + ONE_WEEK if week_start < current_week_start else None,
        total_seconds=week_totals.aggregate(total=Sum("seconds", default=0))["total"],
        top_artists=list_top_artists(port=port, week_start=week_start, limit=TOP_ARTIST_COUNT),
        shows=list_hottest_shows(shows=week_shows, viewer=viewer, limit=SHOW_COUNT),
        show_count=week_shows.count(),
        new_posts=list(week_posts[:POST_COUNT]),
        new_post_count=week_posts.count(),
        leaderboard=get_leaderboard(port=port, week_start=week_start, viewer=viewer),
    )


def list_top_artists(*, port: Port, week_start: date, limit: int) -> list[TopArtist]:
    """Return the artists, from any port, whom the listeners of port played most."""
    rows = TOP_ARTIST_ROWS.filter(port=port, week_start=week_start)[:limit]
    return [
        TopArtist(
            rank,
            ArtistSummary(artist_id, name, artwork_key),
            seconds,
            is_local=home_port_id == port.id,
        )
        for rank, (seconds, home_port_id, artist_id, name, artwork_key) in enumerate(rows, start=1)
    ]


def find_report_teaser(*, port: Port) -> ReportTeaser | None:
    """Return this week's top artist, or last week's until this week has a play."""
    current_week_start = get_week_start(instant=timezone.now(), time_zone=port.time_zone)
    for week_start in (current_week_start, current_week_start - ONE_WEEK):
        if top_artists := list_top_artists(port=port, week_start=week_start, limit=1):
            return ReportTeaser(week_start, top_artists[0])
    return None
