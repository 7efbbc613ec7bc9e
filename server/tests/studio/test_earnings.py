import pytest

from portside.payouts.services import close_ledgers
from tests.factories import ArtistFactory, TrackFactory
from tests.helpers import create_browser_client
from tests.payouts.helpers import create_paying_listener

pytestmark = pytest.mark.usefixtures("set_time")

PAYOUT_DETAILS = {
    "account_holder": "Ana Reyes",
    "account_number": "DE89 3704 0044 0532 0130 00",
    "bank_code": "COBADEFF",
}


@pytest.fixture
def listener(artist, set_time):
    """A listener who paid the artist in a month that is now closed."""
    user = create_paying_listener(TrackFactory(artist=artist), display_name="Mara")
    set_time("2027-02-04")
    close_ledgers()
    return user


def test_the_page_shows_the_statement_without_naming_a_listener(listener, studio_client):
    page = studio_client.get("/studio/earnings").text

    assert "$11.19 from 1 listener" in page
    assert listener.display_name not in page


@pytest.mark.usefixtures("listener")
def test_a_statement_downloads_as_csv(studio_client):
    response = studio_client.get("/studio/earnings/statements.csv", {"month": "2027-01"})

    assert ",11.19," in response.text.splitlines()[1]


@pytest.mark.usefixtures("listener")
@pytest.mark.parametrize("path", ["/studio/earnings", "/studio/earnings/statements.csv"])
def test_another_artist_sees_none_of_the_money(path):
    other_client = create_browser_client(ArtistFactory().user)

    assert "11.19" not in other_client.get(path).text


def test_only_the_end_of_the_account_number_is_shown(studio_client):
    response = studio_client.post("/studio/earnings/payout-details", PAYOUT_DETAILS, follow=True)

    assert "Ends in 3000" in response.text
    assert "DE89" not in response.text


def test_an_invalid_bank_code_is_refused_beside_its_field(studio_client):
    values = PAYOUT_DETAILS | {"bank_code": "1"}

    response = studio_client.post("/studio/earnings/payout-details", values)

    assert list(response.context["form"].errors) == ["bank_code"]


def test_a_pending_transfer_without_payout_details_asks_for_them(listener, artist):
    response = create_browser_client(artist.user).get("/studio/earnings")

    assert "without a bank account" in response.text


def test_a_new_artist_is_not_warned_about_payout_details(studio_client):
    assert "without a bank account" not in studio_client.get("/studio/earnings").text
