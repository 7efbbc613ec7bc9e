from typing import Any
from urllib.parse import urlsplit

from django.conf import settings

from portside.accounts.models import DeviceSession
from portside.accounts.tokens import find_browser_session


def find_cookie_session(*, scope: dict[str, Any]) -> DeviceSession | None:
    """Return the website's session, if the page that opened the socket is the website's own.

    Browsers send cookies with a handshake from any page, and CSRF tokens do not apply to it.
    """
    headers = {name: value.decode("latin-1") for name, value in scope["headers"]}
    public_scheme = urlsplit(settings.PUBLIC_URL).scheme
    own_origins = [settings.PUBLIC_URL, f"{public_scheme}://{headers.get(b'host', '')}"]
    if headers.get(b"origin") not in own_origins:
        return None
    return find_browser_session(django_session=scope["session"])
