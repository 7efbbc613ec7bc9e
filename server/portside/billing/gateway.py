from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string


class PaymentGateway(Protocol):
    """A payment provider's adapter. The provider reports results through the webhook.

    A crew_artist_id of None means the paid tier.
    """

    def create_checkout_url(
        self, *, user_id: int, crew_artist_id: int | None, price_cents: int, return_url: str
    ) -> str:
        """Return the page that starts a monthly subscription and then opens return_url."""

    def cancel_subscription(self, *, user_id: int, crew_artist_id: int | None) -> None:
        """Stop future charges. Must be idempotent, because a call that raises is repeated."""


def get_payment_gateway() -> PaymentGateway | None:
    """Return None when the operator takes payments by PAYMENT_INSTRUCTIONS instead."""
    if not settings.PAYMENT_GATEWAY:
        return None
    gateway: PaymentGateway = import_string(settings.PAYMENT_GATEWAY)()
    return gateway
