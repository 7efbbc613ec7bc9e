"""The weekly Top 1% job."""

import math
from collections.abc import Collection, Sequence, Set
from datetime import date, datetime, timedelta

from django.utils import timezone

from portside.accounts.models import User
from portside.achievements.models import ArtistRanking, BadgeAward, BadgeId
from portside.achievements.ranking import (
    calculate_percentile_seconds,
    select_top_listeners,
    sum_listener_seconds,
)
from portside.catalog.models import Artist
from portside.catalog.selectors import list_visible_artists
from portside.common.batching import batch_transaction, iterate_chunks
from portside.common.weeks import get_week_start
from portside.crews.models import Crew, CrewMember, MembershipSource

AWARD_LIFETIME = timedelta(days=7)
# Next week's job can start later than this week's did. The overlap keeps access continuous.
RENEWAL_OVERLAP = timedelta(hours=6)
ARTIST_CHUNK_SIZE = 100
WINNER_CHUNK_SIZE = 200

# (user_id, artist_id)
Winner = tuple[int, int]


def rank_top_listeners(*, include_ranked: bool = False) -> int:
    """Award Top 1% for every artist not yet ranked in this UTC week, and return their count.

    An interrupted run resumes with the remaining artists. include_ranked ranks all artists.
    """
    week_start = get_week_start(instant=timezone.now(), time_zone="UTC")
    due_artists = list_visible_artists().only("id", "user_id").order_by("id")
    if not include_ranked:
        due_artists = due_artists.exclude(ranking__week_start=week_start)
    artists = list(due_artists)
    inactive_user_ids = set(User.objects.filter(is_active=False).values_list("id", flat=True))
    chunk_count = math.ceil(len(artists) / ARTIST_CHUNK_SIZE)
    # The oldest artists tend to have the most listeners. Interleaving evens out memory use.
    for index in range(chunk_count):
        rank_artist_chunk(
            artists=artists[index::chunk_count],
            week_start=week_start,
            excluded_user_ids=inactive_user_ids,
        )
    return len(artists)


def rank_artist_chunk(
    *, artists: Collection[Artist], week_start: date, excluded_user_ids: Set[int]
) -> None:
    seconds_by_artist = sum_listener_seconds(artists=artists, excluded_user_ids=excluded_user_ids)
    winners = [
        (user_id, artist_id)
        for artist_id, seconds_by_user in seconds_by_artist.items()
        for user_id in select_top_listeners(artist_id=artist_id, seconds_by_user=seconds_by_user)
    ]
    valid_until = timezone.now() + AWARD_LIFETIME + RENEWAL_OVERLAP
    for winner_chunk in iterate_chunks(winners, WINNER_CHUNK_SIZE):
        with batch_transaction():
            award_top_badges(winners=winner_chunk, valid_until=valid_until)
            grant_crew_access(winners=winner_chunk, valid_until=valid_until)

    # Written last, because a ranking marks its artist as done for the week.
    ArtistRanking.objects.bulk_create(
        [
            ArtistRanking(
                artist_id=artist_id,
                week_start=week_start,
                percentile_seconds=calculate_percentile_seconds(seconds_by_user.values()),
            )
            for artist_id, seconds_by_user in seconds_by_artist.items()
        ],
        update_conflicts=True,
        unique_fields=["artist"],
        update_fields=["week_start", "percentile_seconds"],
    )


def award_top_badges(*, winners: Sequence[Winner], valid_until: datetime) -> None:
    """Extend the awards that winners hold. A first or regained award is announced as new."""
    held_awards = BadgeAward.objects.filter(
        artist__in={artist_id for _, artist_id in winners}, valid_until__gt=timezone.now()
    )
    award_ids = {
        (user_id, artist_id): award_id
        for user_id, artist_id, award_id in held_awards.values_list("user_id", "artist_id", "id")
    }
    renewed_ids = [award_ids[winner] for winner in winners if winner in award_ids]
    BadgeAward.objects.filter(id__in=renewed_ids).update(valid_until=valid_until)
    BadgeAward.objects.bulk_create(
        [
            BadgeAward(
                user_id=user_id,
                badge_id=BadgeId.TOP_LISTENER,
                artist_id=artist_id,
                valid_until=valid_until,
            )
            for user_id, artist_id in winners
            if (user_id, artist_id) not in award_ids
        ],
        update_conflicts=True,
        unique_fields=["user", "badge", "artist"],
        update_fields=["earned_at", "valid_until", "is_seen", "is_announced"],
    )


def grant_crew_access(*, winners: Sequence[Winner], valid_until: datetime) -> None:
    crews = Crew.objects.filter(artist__in={artist_id for _, artist_id in winners}, is_enabled=True)
    crew_artist_ids = set(crews.values_list("artist_id", flat=True))
    CrewMember.objects.bulk_create(
        [
            CrewMember(
                user_id=user_id,
                artist_id=artist_id,
                source=MembershipSource.TOP_LISTENER,
                valid_until=valid_until,
            )
            for user_id, artist_id in winners
            if artist_id in crew_artist_ids
        ],
        update_conflicts=True,
        unique_fields=["user", "artist", "source"],
        update_fields=["valid_until"],
    )
