import pytest

from portside.accounts.models import User
from portside.billing.models import Payment
from tests.billing.helpers import create_payment
from tests.helpers import parse_time


@pytest.fixture
def payment_form(user):
    return {
        "user": user.id,
        "reference": " bank-1 ",
        "amount": "47.97",
        "month_count": 3,
        "received_at_0": "2027-01-14",
        "received_at_1": "00:00",
    }


def test_recording_a_payment_gives_the_paid_tier(staff_client, user, payment_form):
    response = staff_client.post("/admin/billing/payment/add/", payment_form)

    assert response.status_code == 302
    assert User.objects.get(id=user.id).paid_tier_expires_at == parse_time("2027-04-14")


def test_a_payment_is_typed_in_dollars(staff_client, payment_form):
    staff_client.post("/admin/billing/payment/add/", payment_form)

    assert Payment.objects.get().amount_cents == 4797


def test_recording_a_payment_twice_shows_an_error(staff_client, payment_form):
    staff_client.post("/admin/billing/payment/add/", payment_form)

    response = staff_client.post("/admin/billing/payment/add/", payment_form)

    assert "This payment is already recorded." in response.text
    assert Payment.objects.count() == 1


def test_recording_a_full_refund_ends_the_paid_tier(staff_client, user):
    form = {"payment": create_payment(user).id, "reference": "refund-1", "amount": "15.99"}

    staff_client.post("/admin/billing/refund/add/", form)

    assert User.objects.get(id=user.id).tier == "free"


def test_refund_above_the_payment_shows_an_error(staff_client, user):
    form = {"payment": create_payment(user).id, "reference": "refund-1", "amount": "16"}

    response = staff_client.post("/admin/billing/refund/add/", form)

    assert "Only $15.99 of this payment is left to refund." in response.text


@pytest.mark.parametrize("action", ["change", "delete"])
def test_payment_is_immutable(staff_client, user, action):
    payment = create_payment(user)

    response = staff_client.post(f"/admin/billing/payment/{payment.id}/{action}/", {"post": "yes"})

    assert response.status_code == 403
