"""Decides when each demo listener listens and for how long. It reads no database."""

from collections.abc import Iterator
from datetime import datetime, time, timedelta
from random import Random
from typing import NamedTuple
from zoneinfo import ZoneInfo

from portside.common.months import format_month, get_month_start

# Offsets in days before today.
CURRENT_STREAK_OFFSETS = range(1, 13)
BEST_STREAK_OFFSETS = range(45, 64)
SILENT_DAY_OFFSETS = (13, 44, 64)
# The paid listener's plays of today, two minutes each. Vesper is new to her.
TODAY_TRACK_TITLES = ("Slow Current", "Quarter Past", "Moss Road")
TODAY_PLAY_SECONDS = 120
# Under the five minutes below which an ad is offered.
FREE_MINUTES_LEFT = 4
REWARD_MINUTES = 30


class Session(NamedTuple):
    """Continuous listening. With no track_titles, tracks are drawn from the favourite artists."""

    started_at: datetime
    seconds: int
    track_titles: tuple[str, ...] = ()


class ListeningPlanner:
    def __init__(self, *, start: datetime, now: datetime, time_zone: str, seed: str) -> None:
        self._start = start
        self._now = now
        self._time_zone = ZoneInfo(time_zone)
        self._random = Random(seed)

    def plan_paid_listener(self) -> Iterator[Session]:
        """Plan a 12-day streak that today's listening has not extended yet."""
        for offset, started_at in self._iterate_past_days():
            if minutes := self._choose_paid_minutes(offset=offset, started_at=started_at):
                yield Session(started_at, minutes * 60)
        seconds = TODAY_PLAY_SECONDS * len(TODAY_TRACK_TITLES)
        yield Session(self._get_latest_start(seconds), seconds, TODAY_TRACK_TITLES)

    def plan_free_listener(self) -> Iterator[Session]:
        """Plan sessions that each use one ad reward. The last one leaves FREE_MINUTES_LEFT."""
        for offset, started_at in self._iterate_past_days():
            if offset <= 2 or self._random.random() < 0.25:
                yield Session(started_at, REWARD_MINUTES * 60)
        seconds = (REWARD_MINUTES - FREE_MINUTES_LEFT) * 60
        yield Session(self._get_latest_start(seconds), seconds)

    def plan_other_listener(self, *, weekly_minutes: int) -> Iterator[Session]:
        """Plan about three sessions a week, and one today so that no leaderboard is empty."""
        for _, started_at in self._iterate_past_days():
            if self._random.random() < 3 / 7:
                yield Session(started_at, round(weekly_minutes * self._random.uniform(12, 28)))
        seconds = weekly_minutes * 7
        yield Session(self._get_latest_start(seconds), seconds)

    def _choose_paid_minutes(self, *, offset: int, started_at: datetime) -> int:
        """The current month stays near three hours, so that a 30-second play moves a cent."""
        if offset in SILENT_DAY_OFFSETS:
            return 0
        if offset in CURRENT_STREAK_OFFSETS:
            return self._random.randint(11, 16)
        if offset in BEST_STREAK_OFFSETS:
            return self._random.randint(12, 55)
        if format_month(started_at) == format_month(self._now):
            return self._random.choice((0, 0, 0, 4, 6))
        return self._random.choice((0, 0, 5, 12, 18, 26, 40))

    def _iterate_past_days(self) -> Iterator[tuple[int, datetime]]:
        """Yield (days before today, a daytime instant) for each local day, oldest first."""
        today = self._now.astimezone(self._time_zone).date()
        first_day = self._start.astimezone(self._time_zone).date()
        for offset in range((today - first_day).days - 1, 0, -1):
            local_time = time(self._random.randint(8, 20), self._random.randrange(60))
            day = today - timedelta(days=offset)
            yield offset, datetime.combine(day, local_time, self._time_zone)

    def _get_latest_start(self, seconds: int) -> datetime:
        """Return the start of a session that ends about now, within this local day and month."""
        today = self._now.astimezone(self._time_zone).date()
        return max(
            self._now - timedelta(seconds=seconds + 60),
            datetime.combine(today, time.min, self._time_zone),
            get_month_start(format_month(self._now)),
        )
