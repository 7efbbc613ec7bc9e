import pytest

from portside.billing.selectors import find_subscription
from portside.billing.services import record_payment
from portside.crews.selectors import has_crew_access
from tests.factories import ArtistFactory, CrewFactory, CrewMemberFactory
from tests.helpers import create_browser_client


def complete_checkout(client, action_path):
    return client.post(client.post(action_path).url, follow=True)


def buy_subscription(user, crew_artist=None):
    record_payment(
        user=user, crew_artist=crew_artist, reference="first", amount_cents=400, will_renew=True
    )


def test_a_completed_checkout_gives_the_paid_tier(browser_client, user):
    response = complete_checkout(browser_client, "/account/subscribe")

    user.refresh_from_db()
    assert user.tier == "paid"
    assert "The paid tier is on" in response.text


def test_returning_from_a_checkout_without_paying_claims_no_success(browser_client):
    response = browser_client.get("/account?checkout=returned")

    assert "We haven’t received a payment yet" in response.text


def test_a_subscriber_is_not_charged_twice(browser_client, user):
    buy_subscription(user)

    response = browser_client.post("/account/subscribe", follow=True)

    assert "You are already subscribed." in response.text


def test_a_checkout_with_an_altered_token_is_not_found(client):
    assert client.post("/dev/checkout?token=altered").status_code == 404


@pytest.mark.parametrize("path_template", ["/account", "/crews/{artist_id}"])
def test_without_a_gateway_the_page_says_how_to_pay(browser_client, settings, path_template):
    settings.PAYMENT_GATEWAY = ""
    settings.PAYMENT_INSTRUCTIONS = "Pay by bank transfer."

    response = browser_client.get(path_template.format(artist_id=CrewFactory().artist_id))

    assert "Pay by bank transfer." in response.text


def test_cancelling_stops_the_renewal_and_keeps_the_tier(browser_client, user):
    buy_subscription(user)

    response = browser_client.post("/account/cancel", follow=True)

    assert not find_subscription(user=user).will_renew
    assert "<h2>Paid tier</h2>" in response.text


def test_a_completed_crew_checkout_gives_access(browser_client, user):
    crew = CrewFactory()

    response = complete_checkout(browser_client, f"/crews/{crew.artist_id}/join")

    assert has_crew_access(user=user, artist_id=crew.artist_id)
    assert "You’re in the Crew" in response.text


def test_a_disabled_crew_cannot_be_joined(browser_client):
    crew = CrewFactory(is_enabled=False)

    response = browser_client.post(f"/crews/{crew.artist_id}/join", follow=True)

    assert "This Crew is not taking members." in response.text


def test_the_crew_of_a_suspended_artist_can_be_cancelled(browser_client, user):
    artist = CrewFactory(artist__status="suspended").artist
    buy_subscription(user, artist)

    browser_client.post(f"/crews/{artist.id}/cancel")

    assert not find_subscription(user=user, crew_artist=artist).will_renew


def test_a_top_listener_sees_their_free_access(browser_client, user):
    artist = CrewFactory().artist
    CrewMemberFactory(user=user, artist=artist, source="topListener")

    assert "Free as a top listener" in browser_client.get(f"/crews/{artist.id}").text


def test_an_artist_is_not_offered_their_own_crew():
    artist = CrewFactory().artist

    response = create_browser_client(artist.user).get(f"/crews/{artist.id}")

    assert "This is your Crew" in response.text


def test_an_artist_without_a_crew_has_no_crew_page(client):
    assert client.get(f"/crews/{ArtistFactory().id}").status_code == 404
