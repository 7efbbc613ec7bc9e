"""Applies the payment provider's events. Repeated and reordered events give the same state."""

import hmac
from collections.abc import Callable
from datetime import datetime
from typing import Any

from django.conf import settings
from django.db import transaction
from django.utils.crypto import constant_time_compare
from rest_framework import serializers

from portside.accounts.models import User
from portside.billing.cancellations import record_cancellation
from portside.billing.models import PendingRefund
from portside.billing.selectors import find_payment
from portside.billing.serializers import (
    CancellationEventSerializer,
    PaymentEventSerializer,
    RefundEventSerializer,
)
from portside.billing.services import record_payment, record_refund
from portside.catalog.models import Artist
from portside.common.serializers import Serializer

SIGNATURE_HEADER = "Portside-Signature"


def is_signature_valid(*, body: bytes, signature: str) -> bool:
    secret = settings.PAYMENT_WEBHOOK_SECRET
    expected = hmac.new(secret.encode(), body, "sha256").hexdigest()
    return bool(secret) and constant_time_compare(signature, f"sha256={expected}")


@transaction.atomic
def apply_refund_event(
    *, payment_reference: str, reference: str, amount_cents: int, refunded_at: datetime
) -> None:
    if payment := find_payment(reference=payment_reference):
        record_refund(
            payment=payment, reference=reference, amount_cents=amount_cents, refunded_at=refunded_at
        )
        return
    PendingRefund.objects.get_or_create(
        reference=reference,
        defaults={
            "payment_reference": payment_reference,
            "amount_cents": amount_cents,
            "refunded_at": refunded_at,
        },
    )


def apply_cancellation_event(
    *, user: User, crew_artist: Artist | None, cancelled_at: datetime
) -> None:
    record_cancellation(
        user=user,
        crew_artist_id=crew_artist.id if crew_artist else None,
        cancelled_at=cancelled_at,
        is_known_to_gateway=True,
    )


EVENT_HANDLERS: dict[str, tuple[type[Serializer], Callable[..., object]]] = {
    "payment.received": (PaymentEventSerializer, record_payment),
    "payment.refunded": (RefundEventSerializer, apply_refund_event),
    "subscription.cancelled": (CancellationEventSerializer, apply_cancellation_event),
}


class EventTypeSerializer(Serializer):
    type = serializers.ChoiceField(list(EVENT_HANDLERS))


def apply_event(*, event: Any) -> None:
    envelope = EventTypeSerializer(data=event)
    envelope.is_valid(raise_exception=True)
    serializer_class, handler = EVENT_HANDLERS[envelope.validated_data["type"]]
    serializer = serializer_class(data=event)
    serializer.is_valid(raise_exception=True)
    handler(**serializer.validated_data)
