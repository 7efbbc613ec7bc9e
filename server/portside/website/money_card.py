"""The summary of this month's estimate that the account and library pages display."""

from dataclasses import dataclass
from typing import NamedTuple

from django.utils import timezone

from portside.accounts.models import User
from portside.catalog.models import Artist
from portside.common.months import format_month
from portside.payouts.schedule import list_unfinished_months
from portside.payouts.selectors import estimate_ledgers, rank_lines
from portside.website.split_chart import COLOR_COUNT, RingSegment, list_ring_segments


class LegendLine(NamedTuple):
    artist_id: int
    artist_name: str
    amount_cents: int


@dataclass(frozen=True, kw_only=True)
class MoneyCard:
    month: str
    artist_pool_cents: int
    segments: list[RingSegment]
    legend_lines: list[LegendLine]
    unlisted_artist_count: int


def get_money_card(*, user: User) -> MoneyCard:
    month = format_month(timezone.now())
    open_months = list_unfinished_months(last_month=month, user_id=user.id)
    ledger = estimate_ledgers(user=user, months=open_months)[month]
    lines = rank_lines(ledger)
    listed_lines = lines[:COLOR_COUNT]
    listed_artists = Artist.objects.filter(id__in=[line.artist_id for line in listed_lines])
    names = dict(listed_artists.values_list("id", "name"))
    return MoneyCard(
        month=month,
        artist_pool_cents=ledger.totals.artist_pool_cents,
        segments=list_ring_segments([line.amount_cents for line in lines]),
        legend_lines=[
            LegendLine(line.artist_id, names[line.artist_id], line.amount_cents)
            for line in listed_lines
        ],
        unlisted_artist_count=len(lines) - len(listed_lines),
    )
