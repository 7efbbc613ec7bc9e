"""Ranks each artist's listeners by their counted seconds in the trailing 90 days."""

import math
from collections.abc import Collection, Iterable, Mapping, Set
from datetime import datetime, timedelta

from django.utils import timezone

from portside.catalog.models import Artist
from portside.plays.models import PlayedArtist
from portside.plays.selectors import sum_counted_seconds

RANKING_WINDOW = timedelta(days=90)
TOP_PERCENTILE = 99


def get_window_start() -> datetime:
    return timezone.now() - RANKING_WINDOW


def sum_listener_seconds(
    *, artists: Collection[Artist], excluded_user_ids: Set[int] = frozenset()
) -> dict[int, dict[int, int]]:
    """Return {artist_id: {user_id: seconds}}. Artists are left out of their own ranking."""
    totals = sum_counted_seconds(
        artist__in=[artist.id for artist in artists], started_at__gte=get_window_start()
    )
    seconds_by_artist: dict[int, dict[int, int]] = {artist.id: {} for artist in artists}
    for (user_id, artist_id), seconds in totals.items():
        if user_id not in excluded_user_ids:
            seconds_by_artist[artist_id][user_id] = seconds
    for artist in artists:
        seconds_by_artist[artist.id].pop(artist.user_id, None)
    return seconds_by_artist


def select_top_listeners(*, artist_id: int, seconds_by_user: Mapping[int, int]) -> list[int]:
    """Return the user IDs of the top 1%, at least one. Ties go to the earliest listener."""
    if not seconds_by_user:
        return []
    winner_count = max(1, len(seconds_by_user) // 100)
    min_seconds = sorted(seconds_by_user.values())[-winner_count]
    candidate_ids = [user_id for user_id, total in seconds_by_user.items() if total >= min_seconds]
    if len(candidate_ids) > winner_count:
        played_artists = PlayedArtist.objects.filter(artist=artist_id, user__in=candidate_ids)
        first_played_at = dict(played_artists.values_list("user_id", "first_played_at"))
        # An account that was deleted during the job has no PlayedArtist row.
        now = timezone.now()
        candidate_ids.sort(
            key=lambda user_id: (
                -seconds_by_user[user_id],
                first_played_at.get(user_id, now),
                user_id,
            )
        )
    return candidate_ids[:winner_count]


def calculate_percentile_seconds(listener_seconds: Iterable[int]) -> list[int]:
    """Return the value of ArtistRanking.percentile_seconds, by the nearest-rank method."""
    ascending_seconds = sorted(listener_seconds)
    if not ascending_seconds:
        return []
    return [
        ascending_seconds[math.ceil(percentile * len(ascending_seconds) / 100) - 1]
        for percentile in range(1, TOP_PERCENTILE + 1)
    ]
