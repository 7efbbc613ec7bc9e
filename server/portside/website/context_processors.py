from typing import Any

from django.conf import settings
from django.http import HttpRequest

from portside.website.authentication import find_signed_in_user


def get_site_context(request: HttpRequest) -> dict[str, Any]:
    return {
        "signed_in_user": find_signed_in_user(request),
        "site_section": request.path_info.split("/")[1],
        "public_url": settings.PUBLIC_URL,
        "support_email": settings.SUPPORT_EMAIL,
    }
