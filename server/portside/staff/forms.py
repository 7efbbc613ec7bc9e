from datetime import timedelta
from typing import Any, cast

from django.contrib.admin.forms import AdminAuthenticationForm
from django.http import HttpRequest

from portside.accounts.client_address import get_client_address
from portside.accounts.models import normalize_email
from portside.accounts.throttles import LONGEST_THROTTLE_WINDOW, Throttle, create_throttled_row
from portside.common.errors import convert_to_validation_error
from portside.staff.models import LoginAttempt

THROTTLES = [
    Throttle("email_hash", LONGEST_THROTTLE_WINDOW, 50, "tomorrow"),
    Throttle("client_hash", timedelta(hours=1), 20, "in an hour"),
    Throttle("email_hash", timedelta(minutes=15), 5, "in 15 minutes"),
]


class ThrottledLoginForm(AdminAuthenticationForm):
    def clean(self) -> dict[str, Any]:
        # The row precedes the password check, so concurrent attempts cannot exceed a throttle.
        with convert_to_validation_error():
            attempt = create_throttled_row(
                model=LoginAttempt,
                throttles=THROTTLES,
                message="Too many failed logins.",
                email=normalize_email(self.cleaned_data.get("username", "")),
                client_address=get_client_address(cast(HttpRequest, self.request)),
            )
        cleaned_data = super().clean()
        attempt.delete()
        return cleaned_data
