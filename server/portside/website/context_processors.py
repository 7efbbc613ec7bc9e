from typing import Any

from django.conf import settings
from django.http import HttpRequest

from portside.website.authentication import find_signed_in_user
from portside.website.purchase_links import should_hide_purchase_links


def get_site_context(request: HttpRequest) -> dict[str, Any]:
    site_section = request.path_info.split("/")[1]
    return {
        "signed_in_user": find_signed_in_user(request),
        "site_section": site_section,
        "hides_purchase_links": should_hide_purchase_links(request, site_section=site_section),
        "public_url": settings.PUBLIC_URL,
        "support_email": settings.SUPPORT_EMAIL,
    }
