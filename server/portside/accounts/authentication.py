from typing import Any, cast

from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication

from portside.accounts.models import DeviceSession, User
from portside.accounts.tokens import find_token_session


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


def get_user(request: Request) -> User:
    """Return the user of a request that passed IsAuthenticated."""
    return cast(User, request.user)


def get_device_session(request: Request) -> DeviceSession:
    """Return the session of a request that passed IsAuthenticated."""
    return cast(DeviceSession, request.auth)
