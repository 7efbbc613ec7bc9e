from django import template

from portside.common.money import format_cents

register = template.Library()
register.filter("format_cents", format_cents)


@register.filter
def format_minutes(seconds: int) -> str:
    return f"{(seconds + 30) // 60:,} min"
