"""Weeks, which start on Monday at 00:00 in a port's time zone."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_week_start(*, instant: datetime, time_zone: str) -> date:
    local_date = instant.astimezone(ZoneInfo(time_zone)).date()
    return local_date - timedelta(days=local_date.weekday())


def get_week_range(*, week_start: date, time_zone: str) -> tuple[datetime, datetime]:
    """Return the week's first instant and the next week's first instant."""
    start = datetime.combine(week_start, time.min, ZoneInfo(time_zone))
    return start, start + timedelta(weeks=1)
