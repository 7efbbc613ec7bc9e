from portside.payouts.models import PayoutDetails, Transfer
from tests.factories import ArtistFactory, UserFactory
from tests.payouts.helpers import create_payout_details


def list_alerts(client):
    return client.get("/admin/").context["alerts"]


def test_the_overview_has_no_alert_when_nothing_waits(staff_client):
    assert "Needs attention" not in staff_client.get("/admin/").text


def test_the_overview_names_a_transfer_without_payout_details(staff_client):
    Transfer.objects.create(artist=ArtistFactory(), amount_cents=7)

    assert "Transfers without payout details" in staff_client.get("/admin/").text


def test_each_alert_links_to_the_rows_that_it_counts(money_rows, staff_client):
    Transfer.objects.create(artist=ArtistFactory(), amount_cents=7)
    exported_artist = create_payout_details(ArtistFactory()).artist
    Transfer.objects.create(artist=exported_artist, amount_cents=7, exported_at="2027-02-04T00:00Z")
    PayoutDetails.objects.filter(artist=exported_artist).update(needs_review=True)

    alerts = list_alerts(staff_client)

    listed_counts = [staff_client.get(url).context["cl"].result_count for _, url in alerts]
    assert listed_counts == [alert.row_count for alert, _ in alerts] == [1] * 6


def test_staff_see_no_alert_for_a_list_that_they_cannot_open(money_rows, client):
    client.force_login(UserFactory(is_staff=True))

    assert list_alerts(client) == []
