"""Sums listeners' ledgers by artist, for statements and estimates alike."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass

from portside.payouts.ledgers import iterate_user_id_chunks, load_stored_ledgers
from portside.payouts.split import Ledger


@dataclass
class EarningsTotals:
    """The amounts of models.ArtistEarnings."""

    listener_count: int = 0
    seconds: int = 0
    streaming_cents: int = 0
    crew_member_count: int = 0
    crew_cents: int = 0


def add_earnings(*, totals_by_artist: dict[int, EarningsTotals], ledgers: Iterable[Ledger]) -> None:
    """totals_by_artist must create a missing entry, as defaultdict(EarningsTotals) does."""
    for ledger in ledgers:
        for line in ledger.lines:
            totals = totals_by_artist[line.artist_id]
            totals.listener_count += 1 if line.seconds else 0
            totals.seconds += line.seconds
            totals.streaming_cents += line.amount_cents
        for fee in ledger.crew_fees:
            totals = totals_by_artist[fee.artist_id]
            totals.crew_member_count += 1
            totals.crew_cents += fee.amount_cents


def sum_stored_earnings(*, month: str) -> dict[int, EarningsTotals]:
    totals_by_artist: dict[int, EarningsTotals] = defaultdict(EarningsTotals)
    for user_ids in iterate_user_id_chunks():
        ledgers = load_stored_ledgers(month=month, user_ids=user_ids)
        add_earnings(totals_by_artist=totals_by_artist, ledgers=ledgers.values())
    return dict(totals_by_artist)
