"""Stores the figures of the Earnings page that would need a scan of an artist's listeners."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import asdict, fields
from datetime import datetime
from typing import TypeVar

from django.db.models import Count
from django.utils import timezone

from portside.accounts.models import User
from portside.common.batching import batch_transaction, iterate_chunks
from portside.common.months import add_months, format_month
from portside.payouts.earnings import EarningsTotals, add_earnings
from portside.payouts.ledgers import compute_ledgers, iterate_user_id_chunks
from portside.payouts.models import ArtistEstimate, PortAudience
from portside.payouts.schedule import list_unfinished_months
from portside.plays.models import MonthlyArtistTotal

# A port with fewer listeners is omitted, because its row could identify one of them.
MIN_PORT_LISTENER_COUNT = 3

Row = TypeVar("Row", ArtistEstimate, PortAudience)


def refresh_artist_estimates() -> None:
    computed_at = timezone.now()
    months = list_unfinished_months(last_month=format_month(computed_at))
    totals_by_month: dict[str, dict[int, EarningsTotals]] = {
        month: defaultdict(EarningsTotals) for month in months
    }
    for user_ids in iterate_user_id_chunks():
        for month, ledgers in compute_ledgers(months=months, user_ids=user_ids).items():
            add_earnings(totals_by_artist=totals_by_month[month], ledgers=ledgers.values())

    replace_rows(
        model=ArtistEstimate,
        rows=(
            ArtistEstimate(
                artist_id=artist_id, month=month, computed_at=computed_at, **asdict(totals)
            )
            for month, totals_by_artist in totals_by_month.items()
            for artist_id, totals in totals_by_artist.items()
        ),
        unique_fields=["artist", "month"],
        value_fields=[field.name for field in fields(EarningsTotals)],
        computed_at=computed_at,
    )


def refresh_port_audiences() -> None:
    """Count each artist's listeners of this month and the previous one by their current port."""
    computed_at = timezone.now()
    month = format_month(computed_at)
    users = User.objects.filter(deleted_at=None, port__isnull=False)
    counts = list(
        MonthlyArtistTotal.objects.filter(user__in=users, month__in=[add_months(month, -1), month])
        .values_list("artist_id", "user__port_id")
        .annotate(listener_count=Count("user_id", distinct=True))
        .filter(listener_count__gte=MIN_PORT_LISTENER_COUNT)
    )
    replace_rows(
        model=PortAudience,
        rows=(
            PortAudience(
                artist_id=artist_id, port_id=port_id, listener_count=count, computed_at=computed_at
            )
            for artist_id, port_id, count in counts
        ),
        unique_fields=["artist", "port"],
        value_fields=["listener_count"],
        computed_at=computed_at,
    )


def replace_rows(
    *,
    model: type[Row],
    rows: Iterable[Row],
    unique_fields: list[str],
    value_fields: list[str],
    computed_at: datetime,
) -> None:
    """Upsert rows, then delete the older ones, so that readers never see an empty table."""
    for chunk in iterate_chunks(rows):
        with batch_transaction():
            model.objects.bulk_create(
                chunk,
                update_conflicts=True,
                unique_fields=unique_fields,
                update_fields=[*value_fields, "computed_at"],
            )
    stale_rows = model.objects.filter(computed_at__lt=computed_at)
    for stale_ids in iterate_chunks(list(stale_rows.values_list("id", flat=True))):
        with batch_transaction():
            stale_rows.filter(id__in=stale_ids).delete()
