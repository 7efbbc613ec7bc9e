import re
from urllib.parse import urlsplit

from django.core.exceptions import ValidationError
from django.core.validators import URLValidator

from portside.common.errors import ServiceError
from portside.common.text import clean_text
from portside.shows.models import TICKET_URL_MAX_LENGTH

SCHEME_PATTERN = re.compile(r"[a-z][a-z0-9+-]*:", re.IGNORECASE)


def clean_ticket_url(text: str) -> str:
    """Return an https URL, or "" for blank text. An address with no scheme gets https."""
    url = text.strip()
    if not url:
        return ""
    if not SCHEME_PATTERN.match(url):
        url = f"https://{url}"
    url = clean_text(url, field_name="ticket_url", max_length=TICKET_URL_MAX_LENGTH)
    invalid_error = ServiceError(
        code="ticket_url_invalid", message="The ticket link must be a web address with https://."
    )
    try:
        URLValidator(schemes=["https"])(url)
    except ValidationError:
        raise invalid_error from None
    parts = urlsplit(url)
    # A user name makes "https://tickets.example@other.example" look like another host.
    if parts.username is not None:
        raise invalid_error
    return parts.geturl()
