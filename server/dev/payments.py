"""A payment provider that charges nobody."""

from typing import Any
from uuid import uuid4

from django.core import signing
from django.utils.http import urlencode

from portside.accounts.models import User
from portside.billing.services import record_payment
from portside.catalog.models import Artist

CHECKOUT_PATH = "/dev/checkout"
CHECKOUT_SALT = "dev.checkout"


class FakePaymentGateway:
    def create_checkout_url(
        self, *, user_id: int, crew_artist_id: int | None, price_cents: int, return_url: str
    ) -> str:
        checkout = {
            "reference": f"fake-{uuid4().hex}",
            "user_id": user_id,
            "crew_artist_id": crew_artist_id,
            "price_cents": price_cents,
            "return_url": return_url,
        }
        token = signing.dumps(checkout, salt=CHECKOUT_SALT)
        return f"{CHECKOUT_PATH}?{urlencode({'token': token})}"

    def cancel_subscription(self, *, user_id: int, crew_artist_id: int | None) -> None:
        """The fake schedules no charges, so it has none to stop."""


def read_checkout(*, token: str) -> dict[str, Any]:
    """Return reference, user_id, crew_artist_id, price_cents and return_url."""
    checkout: dict[str, Any] = signing.loads(token, salt=CHECKOUT_SALT)
    return checkout


def complete_checkout(*, token: str) -> str:
    """Record the checkout's payment, once, and return its return_url."""
    checkout = read_checkout(token=token)
    record_payment(
        user=User.objects.get(id=checkout["user_id"]),
        crew_artist=Artist.objects.filter(id=checkout["crew_artist_id"]).first(),
        reference=checkout["reference"],
        amount_cents=checkout["price_cents"],
        will_renew=True,
    )
    return str(checkout["return_url"])
