"""Bulk updates of the running totals. Call them in the transaction that stores the plays."""

from collections import Counter
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from typing import Any

from django.db.models import Model
from django.utils import timezone

from portside.accounts.models import User
from portside.common.weeks import get_week_start
from portside.plays.models import (
    DailyTotal,
    MonthlyArtistTotal,
    PlayedArtist,
    WeeklyArtistTotal,
    WeeklyListenerTotal,
)
from portside.ports.models import Port


@dataclass(frozen=True)
class Credit:
    """The counted seconds that one report adds to a play."""

    artist_id: int
    started_at: datetime
    local_date: date
    month: str
    seconds: int


def update_running_totals(
    *, user: User, credits: Sequence[Credit], daily_seconds: Mapping[date, int]
) -> None:
    """daily_seconds holds the new total of each date in credits, which the caller has read."""
    if not credits:
        return
    monthly_seconds: Counter[tuple[str, int]] = Counter()
    for credit in credits:
        monthly_seconds[credit.month, credit.artist_id] += credit.seconds
    save_seconds(
        model=DailyTotal,
        scope={"user_id": user.id},
        key_fields=["date"],
        totals={(credit.local_date,): daily_seconds[credit.local_date] for credit in credits},
        updated_at=timezone.now(),
    )
    add_seconds(
        model=MonthlyArtistTotal,
        scope={"user_id": user.id},
        key_fields=["month", "artist_id"],
        increments=monthly_seconds,
    )
    update_played_artists(user=user, credits=credits)
    if user.port is not None:
        update_weekly_totals(user=user, port=user.port, credits=credits)


def update_weekly_totals(*, user: User, port: Port, credits: Sequence[Credit]) -> None:
    listener_seconds: Counter[tuple[date]] = Counter()
    artist_seconds: Counter[tuple[date, int]] = Counter()
    for credit in credits:
        week_start = get_week_start(instant=credit.started_at, time_zone=port.time_zone)
        listener_seconds[week_start,] += credit.seconds
        artist_seconds[week_start, credit.artist_id] += credit.seconds
    add_seconds(
        model=WeeklyListenerTotal,
        scope={"port_id": port.id, "user_id": user.id},
        key_fields=["week_start"],
        increments=listener_seconds,
    )
    add_seconds(
        model=WeeklyArtistTotal,
        scope={"port_id": port.id},
        key_fields=["week_start", "artist_id"],
        increments=artist_seconds,
    )


def add_seconds(
    *,
    model: type[Model],
    scope: Mapping[str, int],
    key_fields: Sequence[str],
    increments: Mapping[Any, int],
) -> None:
    """Add increments to model's seconds column with one read and one upsert.

    scope and key_fields together form model's unique constraint. Each key of increments is a
    tuple of key_fields values.
    """
    key_filters = {
        f"{field}__in": {key[index] for key in increments} for index, field in enumerate(key_fields)
    }
    rows = model._default_manager.filter(**scope, **key_filters).values_list(*key_fields, "seconds")
    stored_seconds = {row[:-1]: row[-1] for row in rows}
    totals = {key: stored_seconds.get(key, 0) + seconds for key, seconds in increments.items()}
    save_seconds(model=model, scope=scope, key_fields=key_fields, totals=totals)


def save_seconds(
    *,
    model: type[Model],
    scope: Mapping[str, int],
    key_fields: Sequence[str],
    totals: Mapping[Any, int],
    **other_values: Any,
) -> None:
    """Upsert totals, keyed as in add_seconds. other_values overwrite their columns too."""
    model._default_manager.bulk_create(
        [
            model(
                **scope,
                **dict(zip(key_fields, key, strict=True)),
                **other_values,
                seconds=seconds,
            )
            for key, seconds in totals.items()
        ],
        update_conflicts=True,
        unique_fields=[*scope, *key_fields],
        update_fields=["seconds", *other_values],
    )


def update_played_artists(*, user: User, credits: Sequence[Credit]) -> None:
    artist_ids = {credit.artist_id for credit in credits}
    stored_artists = PlayedArtist.objects.filter(user=user, artist__in=artist_ids)
    first_played_at = dict(stored_artists.values_list("artist_id", "first_played_at"))
    earlier_plays = {}
    for credit in credits:
        previous_time = first_played_at.get(credit.artist_id)
        if previous_time is None or credit.started_at < previous_time:
            first_played_at[credit.artist_id] = earlier_plays[credit.artist_id] = credit.started_at
    PlayedArtist.objects.bulk_create(
        [
            PlayedArtist(user_id=user.id, artist_id=artist_id, first_played_at=started_at)
            for artist_id, started_at in earlier_plays.items()
        ],
        update_conflicts=True,
        unique_fields=["user", "artist"],
        update_fields=["first_played_at"],
    )
