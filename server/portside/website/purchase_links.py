"""Applies SHOW_PURCHASE_LINKS to the pages that the app opens."""

from django.conf import settings
from django.http import HttpRequest

from portside.website.authentication import find_signed_in_user

# The key of a Django session that a link from the app created.
FROM_APP_KEY = "is_from_app"
# The app refuses all others; see src/components/web/websitePaths.js. They keep their links,
# because "Open in browser" creates the same kind of session in the listener's own browser.
NON_SELLING_SECTIONS = {"contact", "privacy", "studio", "terms"}


def should_hide_purchase_links(request: HttpRequest, *, site_section: str) -> bool:
    """Return True if the page may link only to NON_SELLING_SECTIONS."""
    return (
        not settings.SHOW_PURCHASE_LINKS
        and site_section in NON_SELLING_SECTIONS
        and find_signed_in_user(request) is not None
        and FROM_APP_KEY in request.session
    )
