"""Sign-in with an emailed code, for the app and the website."""

import logging
import re
import unicodedata
from datetime import timedelta
from string import digits

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, get_random_string

from portside.accounts.mail import send_templated_mail
from portside.accounts.models import SignInCode, User, normalize_email
from portside.accounts.services import get_or_create_user
from portside.accounts.throttles import LONGEST_THROTTLE_WINDOW, Throttle, create_throttled_row
from portside.accounts.tokens import hash_secret
from portside.common.errors import ServiceError

logger = logging.getLogger(__name__)

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5
# Many phones can share one client address, so its limit is the highest.
THROTTLES = [
    Throttle("email_hash", LONGEST_THROTTLE_WINDOW, 20, "tomorrow"),
    Throttle("client_hash", timedelta(hours=1), 60, "in an hour"),
    Throttle("email_hash", timedelta(minutes=15), 5, "in 15 minutes"),
]


def send_sign_in_code(*, email: str, client_address: str) -> None:
    """Mail a code that replaces earlier ones. No step depends on whether the account exists.

    The mail is sent in the request, so sign-in needs no Redis and no queue stores the code.
    """
    email = normalize_email(email)
    code = get_random_string(CODE_LENGTH, digits)
    sign_in_code = create_throttled_row(
        model=SignInCode,
        throttles=THROTTLES,
        message="Too many codes were requested.",
        email=email,
        client_address=client_address,
        code_hash=hash_secret(email + code),
    )

    try:
        send_templated_mail(
            to=email,
            subject=f"{code} is your Portside sign-in code",
            template_name="mail/sign_in_code",
            context={"code": code, "lifetime_minutes": CODE_LIFETIME_MINUTES},
        )
    except OSError as error:
        # The error's text can quote the address or the subject.
        logger.error("Sending a sign-in code failed with %s.", type(error).__name__)
        sign_in_code.delete()
        raise ServiceError(
            code="mail_unavailable",
            message="We couldn't send the email. Check the address and try again.",
            # The mail server also refuses bad addresses, and clients treat a 5xx as offline.
            status_code=424,
        ) from None


def verify_sign_in_code(*, email: str, code: str) -> User:
    """Consume the code and return the account of email, which the first sign-in creates."""
    email = normalize_email(email)
    code = re.sub("[^0-9]", "", unicodedata.normalize("NFKC", code))
    if len(code) != CODE_LENGTH:
        raise ServiceError(code="invalid_code", message="Enter the six digits from the email.")
    if not consume_attempt(email=email, code=code):
        raise ServiceError(
            code="invalid_code", message="That code isn't right. Use the one in the newest email."
        )

    user = get_or_create_user(email=email)
    if not user.is_active:
        raise ServiceError(
            code="account_disabled",
            message="This account is disabled. Contact support for help.",
            status_code=403,
        )
    return user


@transaction.atomic
def consume_attempt(*, email: str, code: str) -> bool:
    """Return whether code is correct. Raising on a wrong code would roll the attempt back."""
    now = timezone.now()
    latest = SignInCode.objects.filter(email_hash=hash_secret(email)).order_by("id").last()
    if (
        latest is None
        or latest.used_at is not None
        or now >= latest.created_at + timedelta(minutes=CODE_LIFETIME_MINUTES)
    ):
        raise ServiceError(code="code_expired", message="That code has expired. Ask for a new one.")
    if latest.attempt_count >= MAX_ATTEMPT_COUNT:
        raise ServiceError(
            code="too_many_attempts", message="Too many wrong tries. Ask for a new code."
        )

    is_correct = constant_time_compare(latest.code_hash, hash_secret(email + code))
    latest.attempt_count += 1
    latest.used_at = now if is_correct else None
    latest.save(update_fields=["attempt_count", "used_at"])
    return is_correct
