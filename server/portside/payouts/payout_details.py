import re

from django.utils import timezone

from portside.catalog.models import Artist
from portside.common.errors import ServiceError
from portside.common.text import clean_line
from portside.payouts.models import ACCOUNT_HOLDER_MAX_LENGTH, PayoutDetails

SEPARATOR_PATTERN = re.compile(r"[\s.-]")


def save_payout_details(
    *, artist: Artist, account_holder: str, account_number: str, bank_code: str
) -> PayoutDetails:
    details, _ = PayoutDetails.objects.update_or_create(
        artist=artist,
        defaults={
            "account_holder": normalize_account_holder(account_holder),
            "account_number": normalize_account_number(account_number),
            "bank_code": normalize_bank_code(bank_code),
            "needs_review": False,
            "updated_at": timezone.now(),
        },
    )
    return details


def normalize_account_holder(text: str) -> str:
    return clean_line(text, field_name="account_holder", max_length=ACCOUNT_HOLDER_MAX_LENGTH)


def normalize_account_number(text: str) -> str:
    account_number = SEPARATOR_PATTERN.sub("", text).upper()
    if not re.fullmatch(r"[A-Z0-9]{4,34}", account_number):
        raise ServiceError(
            code="account_number_invalid",
            message="An account number or IBAN has 4 to 34 letters and digits.",
        )
    return account_number


def normalize_bank_code(text: str) -> str:
    bank_code = SEPARATOR_PATTERN.sub("", text).upper()
    if not re.fullmatch(r"[A-Z0-9]{6,11}", bank_code):
        raise ServiceError(
            code="bank_code_invalid",
            message="A routing number or BIC has 6 to 11 letters and digits.",
        )
    return bank_code
