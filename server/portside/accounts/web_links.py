"""Single-use tokens that carry the app's sign-in into a web view."""

import secrets
from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from portside.accounts.models import DeviceSession, WebLink
from portside.accounts.services import create_device_session
from portside.accounts.tokens import find_active_session, hash_secret
from portside.common.errors import ServiceError

WEB_LINK_LIFETIME = timedelta(seconds=60)


def create_web_link_token(*, session: DeviceSession) -> str:
    token = secrets.token_urlsafe(32)
    WebLink.objects.create(
        token_hash=hash_secret(token),
        session=session,
        expires_at=timezone.now() + WEB_LINK_LIFETIME,
    )
    return token


@transaction.atomic
def redeem_web_link_token(*, token: str) -> DeviceSession:
    """Consume token and return a new session that ends with the app's session."""
    link = WebLink.objects.filter(
        token_hash=hash_secret(token), expires_at__gt=timezone.now()
    ).first()
    parent = find_active_session(session_id=str(link.session_id)) if link else None
    if link is None or parent is None:
        raise ServiceError(
            code="web_link_expired", message="This link has expired. Sign in to continue."
        )
    link.delete()
    return create_device_session(
        user=parent.user, parent=parent, device_name=parent.device_name, platform="web"
    )
