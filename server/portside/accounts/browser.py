"""Website sign-ins: Django sessions that last as long as their DeviceSession."""

from collections.abc import Callable

from django.contrib import auth
from django.http import HttpRequest, HttpResponse

from portside.accounts.models import DeviceSession
from portside.accounts.services import revoke_session
from portside.accounts.tokens import DEVICE_SESSION_KEY, find_browser_session

DEVICE_SESSION_META_KEY = "portside.device_session"


def get_browser_session(request: HttpRequest) -> DeviceSession:
    """Return the session that DeviceSessionMiddleware loaded for a signed-in request."""
    session: DeviceSession = request.META[DEVICE_SESSION_META_KEY]
    return session


def log_in_browser(request: HttpRequest, session: DeviceSession) -> None:
    log_out_browser(request)
    auth.login(request, session.user)
    request.session[DEVICE_SESSION_KEY] = str(session.id)
    request.session.set_expiry(session.expires_at)


def log_out_browser(request: HttpRequest) -> None:
    if session := find_browser_session(django_session=request.session):
        revoke_session(session=session)
    auth.logout(request)


class DeviceSessionMiddleware:
    """Signs a browser out when its DeviceSession has ended. Admin password logins have none."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponse]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        # Reading the session adds "Vary: Cookie", so requests without the cookie skip it.
        if request.session.session_key and DEVICE_SESSION_KEY in request.session:
            session = find_browser_session(django_session=request.session)
            request.META[DEVICE_SESSION_META_KEY] = session
            if session is None:
                auth.logout(request)
            elif not session.user.has_usable_password():
                # Django would load the user again, only to detect a changed password.
                request.user = session.user
        return self.get_response(request)
