"""{% load website %}: icons, artwork and durations."""

from functools import cache, lru_cache

from django import template
from django.template.loader import render_to_string
from lucide.templatetags.lucide import lucide

from portside.media.signing import get_artwork_paths

register = template.Library()


@register.simple_tag(name="icon")
@cache
def render_icon(name: str, size: int = 20) -> str:
    """Draw a decorative Lucide icon in the current text colour."""
    attributes = {"class": f"icon lucide-{name}", "stroke-width": 1.8, "aria-hidden": "true"}
    return lucide(name, size=size, **attributes)


@register.simple_tag(name="artwork")
@lru_cache(maxsize=4096)
def render_artwork(artwork_key: str, size: str = "small", is_round: bool = False) -> str:
    """Draw a cover or its placeholder: small is 48 px, medium 160 px, large the full width."""
    context = {"url": get_artwork_url(artwork_key, size), "size": size, "is_round": is_round}
    return render_to_string("website/includes/artwork.html", context)


@register.filter
def get_artwork_url(artwork_key: str, size: str) -> str:
    return get_artwork_paths(artwork_key)[size] if artwork_key else ""


@register.filter
def format_duration(total_seconds: int) -> str:
    """Format 221 as 3:41 and 3725 as 1:02:05."""
    total_minutes, seconds = divmod(total_seconds, 60)
    hours, minutes = divmod(total_minutes, 60)
    return f"{hours}:{minutes:02d}:{seconds:02d}" if hours else f"{minutes}:{seconds:02d}"
