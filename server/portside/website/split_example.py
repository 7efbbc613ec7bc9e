"""The landing page's example month, which the ledger's own arithmetic divides."""

from collections.abc import Mapping
from typing import NamedTuple

from django.conf import settings

from portside.payouts.split import Activity, Carry, LedgerTotals, compute_ledger
from portside.website.split_chart import RingSegment, list_ring_segments

MAX_MINUTES = 600
# The query parameter, which also names the picture, with its label and default minutes.
EXAMPLE_ARTISTS = [
    ("sunset", "The band next door", 420),
    ("hills", "Your commute album", 250),
    ("arches", "Friday’s opening act", 150),
    ("ripples", "A friend’s first EP", 60),
]


class ExampleLine(NamedTuple):
    key: str
    label: str
    seconds: int
    amount_cents: int

    @property
    def minutes(self) -> int:
        return self.seconds // 60


class SplitExample(NamedTuple):
    totals: LedgerTotals
    lines: list[ExampleLine]
    segments: list[RingSegment]
    max_minutes: int = MAX_MINUTES


def compute_split_example(*, parameters: Mapping[str, object]) -> SplitExample:
    seconds_by_artist = {
        index: 60 * parse_minutes(str(parameters.get(key)), default=default_minutes)
        for index, (key, _, default_minutes) in enumerate(EXAMPLE_ARTISTS)
    }
    activity = Activity(
        payment_cents=settings.SUBSCRIPTION_PRICE_CENTS,
        seconds_by_artist={
            index: seconds for index, seconds in seconds_by_artist.items() if seconds
        },
    )
    ledger = compute_ledger(activity=activity, carry_in=Carry())
    cents_by_artist = {line.artist_id: line.amount_cents for line in ledger.lines}
    lines = [
        ExampleLine(key, label, seconds_by_artist[index], cents_by_artist.get(index, 0))
        for index, (key, label, _) in enumerate(EXAMPLE_ARTISTS)
    ]
    segments = list_ring_segments([line.amount_cents for line in lines])
    return SplitExample(ledger.totals, lines, segments)


def parse_minutes(text: str, *, default: int) -> int:
    try:
        return max(0, min(int(text), MAX_MINUTES))
    except ValueError:
        return default
