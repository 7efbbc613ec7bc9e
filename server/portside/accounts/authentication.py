from typing import Any, cast

from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import SessionAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication

from portside.accounts.models import DeviceSession, User
from portside.accounts.tokens import find_browser_session, find_token_session


class SessionTokenAuthentication(JWTAuthentication):
    """Sets request.user, and request.auth to the token's DeviceSession."""

    def authenticate(self, request: Request) -> tuple[Any, Any] | None:
        raw_token = self.get_raw_token(self.get_header(request) or b"")
        if raw_token is None:
            return None
        session = find_token_session(token=self.get_validated_token(raw_token))
        if session is None:
            raise AuthenticationFailed("Sign in again to continue.", code="session_ended")
        return session.user, session


class SessionTokenScheme(SimpleJWTScheme):
    target_class = "portside.accounts.authentication.SessionTokenAuthentication"


class BrowserSessionAuthentication(SessionAuthentication):
    """Lets the website's scripts call the API with the session cookie and a CSRF token.

    Without the X-CSRFToken header the cookie is ignored, so it never signs in another client.
    """

    def authenticate(self, request: Request) -> tuple[Any, Any] | None:
        if "X-CSRFToken" not in request.headers:
            return None
        session = find_browser_session(django_session=request.session)
        if session is None:
            return None
        self.enforce_csrf(request)
        return session.user, session


class BrowserSessionScheme(OpenApiAuthenticationExtension):
    """Leaves the cookie out of the OpenAPI file, which describes the app's contract."""

    target_class = "portside.accounts.authentication.BrowserSessionAuthentication"
    name: list[str] = []

    def get_security_requirement(self, auto_schema: Any) -> Any:
        return None

    def get_security_definition(self, auto_schema: Any) -> list[dict[str, Any]]:
        return []


def get_user(request: Request) -> User:
    """Return the user of a request that passed IsAuthenticated."""
    return cast(User, request.user)


def get_device_session(request: Request) -> DeviceSession:
    """Return the session of a request that passed IsAuthenticated."""
    return cast(DeviceSession, request.auth)
