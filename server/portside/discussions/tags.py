import unicodedata
from collections.abc import Iterable

from portside.common.errors import ServiceError
from portside.common.text import clean_line
from portside.discussions.models import MAX_TAG_COUNT, TAG_MAX_LENGTH


def normalize_tag(tag: str) -> str:
    """Return the form that is stored: "#Musicians  Wanted" gives "musicians wanted"."""
    words = unicodedata.normalize("NFKC", tag).casefold().split()
    return " ".join(words).lstrip("# ")


def normalize_tags(tags: Iterable[str]) -> list[str]:
    """Return the distinct, non-empty normalized tags in their original order."""
    return [name for name in dict.fromkeys(map(normalize_tag, tags)) if name]


def clean_tags(tags: Iterable[str]) -> list[str]:
    names = normalize_tags(tags)
    if not 1 <= len(names) <= MAX_TAG_COUNT:
        raise ServiceError(code="tag_count_invalid", message=f"Add 1 to {MAX_TAG_COUNT} tags.")
    return [clean_line(name, field_name="tag", max_length=TAG_MAX_LENGTH) for name in names]
