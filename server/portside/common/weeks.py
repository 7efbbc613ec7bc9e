"""Weeks, which start on Monday at 00:00 in a port's time zone."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_monday(day: date) -> date:
    """Return the first date of the week that contains day."""
    return day - timedelta(days=day.weekday())


def get_week_start(*, instant: datetime, time_zone: str) -> date:
    return get_monday(instant.astimezone(ZoneInfo(time_zone)).date())


def get_week_range(*, week_start: date, time_zone: str) -> tuple[datetime, datetime]:
    """Return the week's first instant and the next week's first instant."""
    start = datetime.combine(week_start, time.min, ZoneInfo(time_zone))
    return start, start + timedelta(weeks=1)
