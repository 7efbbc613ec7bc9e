"""The formats that pages and mail share. Every template has them without {% load %}."""

from django import template

from portside.common.money import format_cents
from portside.common.months import format_month_name

register = template.Library()
register.filter(format_cents)
register.filter(format_month_name)


@register.filter
def format_listening_time(total_seconds: int) -> str:
    """Format 25,260 as 7 h 01 min, and less than an hour as minutes only."""
    hours, minutes = divmod((total_seconds + 30) // 60, 60)
    return f"{hours} h {minutes:02d} min" if hours else f"{minutes} min"
