import hmac
import json
from itertools import permutations

import pytest
from django.test import Client

from portside.billing.models import Payment, PendingRefund
from portside.billing.selectors import find_subscription, list_paid_tier_periods, list_payments
from portside.billing.services import erase_references
from tests.helpers import get_error_code, parse_time

SECRET = "webhook-secret"


@pytest.fixture(autouse=True)
def set_secret(settings):
    settings.PAYMENT_WEBHOOK_SECRET = SECRET


@pytest.fixture
def events(user):
    payment = {
        "type": "payment.received",
        "userId": str(user.id),
        "reference": "pay-1",
        "amountCents": 1599,
        "receivedAt": "2026-12-01T00:00:00Z",
        "periodStart": "2026-12-01T00:00:00Z",
        "periodEnd": "2027-01-01T00:00:00Z",
    }
    return {
        "payment": payment,
        "renewal": {
            **payment,
            "reference": "pay-2",
            "receivedAt": "2027-01-02T00:00:00Z",
            "periodStart": "2027-01-01T00:00:00Z",
            "periodEnd": "2027-02-01T00:00:00Z",
        },
        "refund": {
            "type": "payment.refunded",
            "paymentReference": "pay-2",
            "reference": "refund-1",
            "amountCents": 800,
            "refundedAt": "2027-01-05T00:00:00Z",
        },
        "cancellation": {
            "type": "subscription.cancelled",
            "userId": str(user.id),
            "cancelledAt": "2027-01-10T00:00:00Z",
        },
    }


def post_event(event, secret=SECRET):
    body = json.dumps(event).encode()
    signature = hmac.new(secret.encode(), body, "sha256").hexdigest()
    return Client().post(
        "/api/v1/billing/webhook",
        body,
        content_type="application/json",
        headers={"Portside-Signature": f"sha256={signature}"},
    )


@pytest.mark.parametrize(
    "order", list(permutations(["payment", "renewal", "refund", "cancellation"])), ids="-".join
)
def test_events_give_the_same_state_in_any_order_and_when_repeated(user, events, order):
    status_codes = {post_event(events[name]).status_code for name in [*order, order[0], *order]}

    assert status_codes == {204}
    assert list_paid_tier_periods(user=user) == [
        (parse_time("2026-12-01"), parse_time("2027-02-01"))
    ]
    assert [payment.refunded_cents for payment in list_payments(user=user)] == [800, 0]
    assert not find_subscription(user=user).will_renew
    assert not PendingRefund.objects.exists()


def test_bad_signature_is_refused(events):
    response = post_event(events["payment"], secret="another-secret")

    assert (response.status_code, get_error_code(response)) == (403, "invalid_signature")
    assert not Payment.objects.exists()


def test_every_event_is_refused_while_no_secret_is_set(events, settings):
    settings.PAYMENT_WEBHOOK_SECRET = ""

    assert post_event(events["payment"], secret="").status_code == 403


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("type", "payment.unknown"),
        ("userId", "999999"),
        ("userId", "9" * 30),
        ("amountCents", -1),
        ("amountCents", 15.99),
        ("receivedAt", "2031-01-01T00:00:00Z"),
        ("periodEnd", "9999-12-31T00:00:00Z"),
    ],
)
def test_invalid_field_is_named(events, name, value):
    response = post_event({**events["payment"], name: value})

    assert (response.status_code, response.json()["errors"][0]["attr"]) == (400, name)


def test_oversized_early_refund_does_not_block_its_payment(events):
    post_event({**events["refund"], "amountCents": 5000})

    response = post_event(events["renewal"])

    assert response.status_code == 204
    assert PendingRefund.objects.count() == 1


def test_replay_after_the_reference_was_erased_adds_nothing(user, events):
    post_event(events["payment"])
    erase_references(user_id=user.id)

    post_event(events["payment"])

    assert Payment.objects.count() == 1
