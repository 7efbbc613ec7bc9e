from collections import Counter
from collections.abc import Collection
from typing import Any

from django.db.models import QuerySet, Sum

from portside.accounts.models import User
from portside.catalog.summaries import TrackSummary, load_visible_tracks
from portside.plays.models import MIN_COUNTED_SECONDS, PlayEvent, PlayExtension

RECENT_TRACK_COUNT = 30
RECENT_PLAY_SCAN_COUNT = 200

COUNTED_PLAYS = PlayEvent.objects.filter(seconds_played__gte=MIN_COUNTED_SECONDS)
# Both give (user ID, artist ID, seconds).
PLAY_SUMS = COUNTED_PLAYS.values_list("user_id", "artist_id").annotate(Sum("seconds_played"))
EXTENSION_SUMS = (
    PlayExtension.objects.filter(counted_seconds__gt=0)
    .values_list("play__user_id", "play__artist_id")
    .annotate(Sum("counted_seconds"))
)


def list_recent_tracks(*, user: User, limit: int = RECENT_TRACK_COUNT) -> list[TrackSummary]:
    """Return the distinct visible tracks of user's latest counted plays, newest first."""
    plays = COUNTED_PLAYS.filter(user=user).order_by("-started_at")
    played_ids = plays.values_list("track_id", flat=True)[:RECENT_PLAY_SCAN_COUNT]
    return load_visible_tracks(track_ids=list(dict.fromkeys(played_ids))[:limit])


def get_port_time_zone(*, user: User) -> str:
    return user.port.time_zone if user.port else "UTC"


def get_listener_time_zone(*, user: User) -> str:
    """Return the time zone of user's latest play, or their port's before their first play."""
    plays = PlayEvent.objects.filter(user=user).order_by("-started_at")
    return plays.values_list("time_zone", flat=True).first() or get_port_time_zone(user=user)


def sum_raw_counted_seconds(*, month: str, user_ids: Collection[int]) -> dict[tuple[int, int], int]:
    """Recompute MonthlyArtistTotal from raw rows, as {(user_id, artist_id): seconds}."""
    return sum_listener_artist_seconds(
        play_sums=PLAY_SUMS.filter(month=month, user__in=user_ids),
        extension_sums=EXTENSION_SUMS.filter(month=month, play__user__in=user_ids),
    )


def sum_counted_seconds(**play_filters: Any) -> dict[tuple[int, int], int]:
    """Return {(user_id, artist_id): seconds} for the plays that match PlayEvent lookups."""
    extension_filters = {f"play__{lookup}": value for lookup, value in play_filters.items()}
    return sum_listener_artist_seconds(
        play_sums=PLAY_SUMS.filter(**play_filters),
        extension_sums=EXTENSION_SUMS.filter(**extension_filters),
    )


def sum_listener_artist_seconds(
    *, play_sums: QuerySet[Any, Any], extension_sums: QuerySet[Any, Any]
) -> dict[tuple[int, int], int]:
    totals: Counter[tuple[int, int]] = Counter()
    for user_id, artist_id, seconds in play_sums.union(extension_sums, all=True):
        totals[user_id, artist_id] += seconds
    return dict(totals)
