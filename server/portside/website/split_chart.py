"""The geometry of the ring chart that shows how one listener's money is divided."""

from typing import NamedTuple

COLOR_COUNT = 5
# In percent of the ring, whose pathLength is 100.
SEGMENT_GAP = 0.8


class RingSegment(NamedTuple):
    color_number: int
    offset: float
    length: float


def list_ring_segments(amounts: list[int]) -> list[RingSegment]:
    """Return a segment for each amount above 0. The last colour covers all remaining amounts."""
    grouped_amounts = [*amounts[: COLOR_COUNT - 1], sum(amounts[COLOR_COUNT - 1 :])]
    total = sum(amounts)
    segments = []
    start = 0.0
    for color_number, amount in enumerate(grouped_amounts, start=1):
        if amount:
            length = 100 * amount / total
            gap = 0 if amount == total else min(SEGMENT_GAP, length / 2)
            segments.append(RingSegment(color_number, round(start, 2), round(length - gap, 2)))
            start += length
    return segments
