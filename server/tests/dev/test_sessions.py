import pytest
from django.utils import timezone
from rest_framework.test import APIClient

from portside.billing.models import Payment
from portside.common.months import format_month, get_month_start
from tests.factories import PortFactory


def create_session(**body):
    response = APIClient().post("/dev/session", {"email": "mara@example.com", **body})
    return response.json()["user"]


def test_session_applies_the_role_name_and_port():
    fields = {"role": "moderator", "displayName": "Mara", "portId": str(PortFactory().id)}

    assert fields.items() <= create_session(**fields).items()


def test_session_sets_the_free_balance():
    assert create_session(freeSecondsLeft=90)["freeSecondsLeft"] == 90


def test_paid_tier_records_one_payment_at_the_start_of_the_month():
    create_session(tier="paid")
    create_session(tier="paid")

    payment = Payment.objects.get()
    assert payment.amount_cents == 1599
    assert payment.received_at == get_month_start(format_month(timezone.now()))


@pytest.mark.parametrize("initial_tier", ["free", "paid", "lapsed"])
@pytest.mark.parametrize(
    ("tier", "expected_state"),
    [("free", ("free", False)), ("paid", ("paid", True)), ("lapsed", ("free", True))],
)
def test_tier_switches_from_any_other(initial_tier, tier, expected_state):
    create_session(tier=initial_tier)

    user = create_session(tier=tier)

    assert (user["tier"], user["tierExpiresAt"] is not None) == expected_state


def test_omitted_tier_keeps_the_current_one():
    create_session(tier="paid")

    assert create_session()["tier"] == "paid"
