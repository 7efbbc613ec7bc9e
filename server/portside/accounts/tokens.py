"""Session tokens: JWTs that are valid only while their DeviceSession row exists."""

from django.contrib.sessions.backends.base import SessionBase
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, Token

from portside.accounts.models import SESSION_LIFETIME, DeviceSession

SESSION_ID_CLAIM = "sid"
# The key of a Django session that holds the ID of its DeviceSession.
DEVICE_SESSION_KEY = "device_session_id"


def create_session_token(*, session: DeviceSession) -> str:
    token = AccessToken.for_user(session.user)
    token.set_exp(lifetime=SESSION_LIFETIME)
    token[SESSION_ID_CLAIM] = str(session.id)
    return str(token)


def find_active_session(*, session_id: str) -> DeviceSession | None:
    # Every request runs this query, and each filter costs more to compile than to check here.
    try:
        session = DeviceSession.objects.select_related("user__port").get(id=session_id)
    except DeviceSession.DoesNotExist:
        return None
    return session if session.user.is_active and timezone.now() < session.expires_at else None


def find_token_session(*, token: Token) -> DeviceSession | None:
    return find_active_session(session_id=token[SESSION_ID_CLAIM])


def find_raw_token_session(*, raw_token: str) -> DeviceSession | None:
    try:
        token = AccessToken(raw_token)  # type: ignore[arg-type]
    except (TokenError, UnicodeEncodeError):
        return None
    return find_token_session(token=token)


def find_browser_session(*, django_session: SessionBase) -> DeviceSession | None:
    session_id = django_session.get(DEVICE_SESSION_KEY)
    return find_active_session(session_id=session_id) if session_id else None


def hash_secret(value: str) -> str:
    """Return a hash that is keyed with SECRET_KEY, so a database copy cannot reverse it."""
    return salted_hmac("portside.accounts", value, algorithm="sha256").hexdigest()
