from unittest.mock import create_autospec
from urllib.parse import parse_qs, urlsplit

import pytest

from dev.payments import complete_checkout
from portside.billing.gateway import PaymentGateway
from portside.billing.selectors import find_subscription, list_paid_tier_periods
from portside.billing.subscriptions import cancel_subscription, start_checkout
from portside.billing.tasks import maintain_subscriptions
from portside.common.errors import ServiceError
from tests.billing.helpers import create_payment
from tests.factories import CrewFactory
from tests.helpers import parse_time


@pytest.fixture
def gateway(monkeypatch):
    gateway = create_autospec(PaymentGateway, instance=True)
    monkeypatch.setattr("portside.billing.cancellations.get_payment_gateway", lambda: gateway)
    return gateway


@pytest.mark.parametrize(
    ("now", "expected_tier"), [("2027-02-17T23:59:59", "paid"), ("2027-02-18", "free")]
)
def test_renewing_subscription_keeps_its_tier_three_days_longer(user, set_time, now, expected_tier):
    create_payment(user, will_renew=True)

    set_time(now)

    assert user.tier == expected_tier


def test_renewal_within_the_grace_leaves_no_gap(user, set_time):
    create_payment(user, will_renew=True)
    set_time("2027-02-17")

    create_payment(user, will_renew=True)

    assert len(list_paid_tier_periods(user=user)) == 1


def test_cancellation_keeps_the_paid_time_and_drops_the_grace(user):
    create_payment(user, will_renew=True)

    cancel_subscription(user=user)

    assert user.paid_tier_expires_at == parse_time("2027-02-15")
    assert not find_subscription(user=user).will_renew


def test_cancellation_during_the_grace_ends_the_tier_at_once(user, set_time):
    create_payment(user, will_renew=True)
    set_time("2027-02-16")

    cancel_subscription(user=user)

    assert user.paid_tier_expires_at == parse_time("2027-02-16")


def test_payment_after_a_cancellation_renews_again(user, set_time):
    create_payment(user, will_renew=True)
    cancel_subscription(user=user)
    set_time("2027-01-20")

    create_payment(user, will_renew=True)

    assert find_subscription(user=user).will_renew


def test_cancellation_reaches_the_gateway(user, gateway, django_capture_on_commit_callbacks):
    create_payment(user, will_renew=True)

    with django_capture_on_commit_callbacks(execute=True):
        cancel_subscription(user=user)

    gateway.cancel_subscription.assert_called_once_with(user_id=user.id, crew_artist_id=None)


def test_cancellation_is_retried_until_the_gateway_accepts_it(user, gateway):
    create_payment(user, will_renew=True)
    cancel_subscription(user=user)
    gateway.cancel_subscription.side_effect = [ConnectionError, None]

    for _ in range(3):
        maintain_subscriptions()

    assert gateway.cancel_subscription.call_count == 2


@pytest.mark.parametrize("is_enabled", [True, False])
def test_crew_renews_only_while_it_is_enabled(user, is_enabled):
    artist = CrewFactory(is_enabled=is_enabled).artist
    create_payment(user, will_renew=True)
    create_payment(user, 400, crew_artist=artist, will_renew=True)

    maintain_subscriptions()

    assert find_subscription(user=user, crew_artist=artist).will_renew == is_enabled
    assert find_subscription(user=user).will_renew


def test_crew_of_a_suspended_artist_stops_renewing(user):
    artist = CrewFactory(artist__status="suspended").artist
    create_payment(user, 400, crew_artist=artist, will_renew=True)

    maintain_subscriptions()

    assert not find_subscription(user=user, crew_artist=artist).will_renew


def test_lapse_is_broadcast_once(user, set_time, broadcasts, django_capture_on_commit_callbacks):
    create_payment(user)
    set_time("2027-02-15")

    with django_capture_on_commit_callbacks(execute=True):
        maintain_subscriptions()
        maintain_subscriptions()

    assert [frame["type"] for _, frame in broadcasts] == ["account.changed"]


def test_checkout_charges_the_price_of_the_crew(user):
    artist = CrewFactory(price_cents=650).artist
    url = start_checkout(user=user, crew_artist=artist, return_url="/account")

    complete_checkout(token=parse_qs(urlsplit(url).query)["token"][0])

    payment = user.payments.get()
    assert (payment.crew_artist, payment.amount_cents) == (artist, 650)


def test_checkout_without_a_gateway_gives_the_payment_instructions(user, settings):
    settings.PAYMENT_GATEWAY = ""
    settings.PAYMENT_INSTRUCTIONS = "Pay by bank transfer."

    with pytest.raises(ServiceError, match="Pay by bank transfer"):
        start_checkout(user=user, return_url="/account")


def test_checkout_refuses_a_second_renewing_subscription(user):
    create_payment(user, will_renew=True)

    with pytest.raises(ServiceError, match="already subscribed"):
        start_checkout(user=user, return_url="/account")


def test_checkout_refuses_a_disabled_crew(user):
    artist = CrewFactory(is_enabled=False).artist

    with pytest.raises(ServiceError, match="not taking members"):
        start_checkout(user=user, crew_artist=artist, return_url="/account")
