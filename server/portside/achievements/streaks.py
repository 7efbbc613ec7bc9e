"""Streaks derive from daily totals, so a late offline upload repairs one."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import date, timedelta

STREAK_GOAL_SECONDS = 10 * 60
HISTORY_WEEK_COUNT = 18
ONE_DAY = timedelta(days=1)


@dataclass(frozen=True)
class ListeningDay:
    date: date
    seconds: int

    @property
    def is_goal_met(self) -> bool:
        return self.seconds >= STREAK_GOAL_SECONDS


@dataclass(frozen=True)
class Streak:
    today: date
    seconds_by_date: Mapping[date, int]
    goal_seconds: int = STREAK_GOAL_SECONDS

    @property
    def current_days(self) -> int:
        """Today can still meet the goal, so a streak that ended yesterday is current."""
        day_counts = count_consecutive_days(self.list_goal_dates())
        last_date = max(day_counts, default=date.min)
        return day_counts[last_date] if last_date >= self.today - ONE_DAY else 0

    @property
    def best_days(self) -> int:
        return count_best_streak_days(self.list_goal_dates())

    @property
    def today_seconds(self) -> int:
        return self.seconds_by_date.get(self.today, 0)

    @property
    def last_listen_date(self) -> date | None:
        return max(self.seconds_by_date, default=None)

    @property
    def last_seven_days(self) -> list[ListeningDay]:
        return self.list_recent_days(day_count=7)

    @property
    def history(self) -> list[ListeningDay]:
        """Starts on a Monday, so that a client can draw one column for each week."""
        past_day_count = (HISTORY_WEEK_COUNT - 1) * 7 + self.today.weekday()
        return self.list_recent_days(day_count=past_day_count + 1)

    def list_recent_days(self, *, day_count: int) -> list[ListeningDay]:
        dates = (self.today - offset * ONE_DAY for offset in reversed(range(day_count)))
        return [ListeningDay(day, self.seconds_by_date.get(day, 0)) for day in dates]

    def list_goal_dates(self) -> list[date]:
        return [day for day, total in self.seconds_by_date.items() if total >= self.goal_seconds]


def count_consecutive_days(dates: Iterable[date]) -> dict[date, int]:
    """Map each of dates to the length of the consecutive run that ends on it."""
    day_counts: dict[date, int] = {}
    for day in sorted(dates):
        day_counts[day] = day_counts.get(day - ONE_DAY, 0) + 1
    return day_counts


def count_best_streak_days(goal_dates: Iterable[date]) -> int:
    return max(count_consecutive_days(goal_dates).values(), default=0)
