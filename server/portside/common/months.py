"""UTC calendar months, written as YYYY-MM."""

from datetime import UTC, datetime


def format_month(instant: datetime) -> str:
    utc_instant = instant.astimezone(UTC)
    return f"{utc_instant.year:04d}-{utc_instant.month:02d}"


def get_month_start(month: str) -> datetime:
    return datetime.strptime(month, "%Y-%m").replace(tzinfo=UTC)


def add_months(month: str, month_count: int) -> str:
    start = get_month_start(month)
    year, month_index = divmod(start.year * 12 + start.month - 1 + month_count, 12)
    return f"{year:04d}-{month_index + 1:02d}"


def format_month_name(month: str) -> str:
    """Format 2027-01 as January 2027."""
    return get_month_start(month).strftime("%B %Y")
