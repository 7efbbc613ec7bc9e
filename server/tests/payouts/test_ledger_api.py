import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from portside.catalog.models import Artist
from portside.payouts.models import Transfer
from portside.payouts.services import close_ledgers
from portside.payouts.transfers import mark_transfer_paid
from portside.plays.models import MonthlyArtistTotal
from tests.billing.helpers import create_payment
from tests.factories import ArtistFactory
from tests.payouts.helpers import create_paying_listener, create_play, create_rewards, run_command


def fetch_ledger(api_client, month):
    return api_client.get(f"/api/v1/me/ledgers/{month}").json()


def list_lines(ledger):
    return [
        (line["artist"]["name"], line["seconds"], line["shareRatio"], line["amountCents"])
        for line in ledger["lines"]
    ]


def test_acceptance_1_paid_split(api_client, user, track_a, track_b, set_time):
    create_payment(user)
    plays = [
        {"trackId": str(track_a.id), "startedAt": "2027-01-15T10:00:00Z", "secondsPlayed": 600},
        {"trackId": str(track_b.id), "startedAt": "2027-01-15T11:00:00Z", "secondsPlayed": 200},
    ]
    set_time("2027-01-16")
    api_client.post("/api/v1/plays", {"plays": plays})
    set_time("2027-02-04")

    run_command("close_ledgers")

    ledger = fetch_ledger(api_client, "2027-01")
    assert (ledger["status"], ledger["artistPoolCents"]) == ("closed", 1119)
    assert list_lines(ledger) == [("Artist A", 600, 0.75, 839), ("Artist B", 200, 0.25, 280)]


def test_estimate_equals_the_closed_ledger(api_client, user, track_a, track_b, set_time):
    create_payment(user)
    create_payment(user, 400, crew_artist=track_a.artist)
    create_rewards(user, reward_count=3, revenue_micros=4000)
    create_play(user, track_a, 95)
    create_play(user, track_b, 412)
    estimate = fetch_ledger(api_client, "2027-01")
    set_time("2027-02-04")

    close_ledgers()

    assert estimate["status"] == "open"
    assert fetch_ledger(api_client, "2027-01") == {**estimate, "status": "closed"}


def test_estimate_shows_the_platform_share_and_close_time(api_client, user):
    create_payment(user)

    ledger = fetch_ledger(api_client, "2027-01")

    assert (ledger["paymentCents"], ledger["platformCents"]) == (1599, 480)
    assert ledger["closesAt"] == "2027-02-04T00:00:00Z"


@pytest.mark.parametrize("now", ["2027-02-02", "2027-02-10"], ids=["open", "closed"])
def test_estimate_includes_the_carry_of_the_previous_month(api_client, user, set_time, now):
    create_payment(user)
    set_time(now)
    close_ledgers()

    ledger = fetch_ledger(api_client, "2027-02")

    assert (ledger["carryInCents"], ledger["artistPoolCents"]) == (1119, 1119)


def test_ad_revenue_below_one_cent_is_reported_in_micros(api_client, user):
    create_rewards(user, reward_count=1, revenue_micros=4000)

    ledger = fetch_ledger(api_client, "2027-01")

    assert (ledger["revenueCents"], ledger["adRevenueMicros"]) == (0, 4000)


def test_crew_fees_are_listed_apart(api_client, user, track_a):
    create_payment(user, 400, crew_artist=track_a.artist)

    ledger = fetch_ledger(api_client, "2027-01")

    [fee] = ledger["crewFees"]
    assert (fee["artist"]["name"], fee["feeCents"], fee["amountCents"]) == ("Artist A", 400, 280)
    assert ledger["revenueCents"] == 0


def test_listener_sees_nothing_of_another_listener(api_client, track_a, set_time):
    create_paying_listener(track_a)
    set_time("2027-02-04")
    close_ledgers()

    ledger = fetch_ledger(api_client, "2027-01")

    assert (ledger["status"], ledger["revenueCents"], ledger["lines"]) == ("closed", 0, [])


@pytest.mark.parametrize(("paid_count", "expected"), [(1, "closed"), (2, "paid")])
def test_ledger_is_paid_once_all_of_its_lines_are_transferred(
    api_client, user, track_a, track_b, set_time, paid_count, expected
):
    create_payment(user, 5000)
    create_play(user, track_a, 60)
    create_play(user, track_b, 60)
    set_time("2027-02-04")
    close_ledgers()

    for transfer in Transfer.objects.all()[:paid_count]:
        mark_transfer_paid(transfer=transfer)

    assert fetch_ledger(api_client, "2027-01")["status"] == expected


def test_months_are_listed_newest_first(api_client, user, set_time):
    create_payment(user)
    set_time("2027-03-02")
    close_ledgers()

    results = api_client.get("/api/v1/me/ledgers").json()["results"]

    assert [(result["month"], result["status"]) for result in results] == [
        ("2027-03", "open"),
        ("2027-02", "open"),
        ("2027-01", "closed"),
    ]


def test_new_listener_has_only_the_current_month(api_client):
    results = api_client.get("/api/v1/me/ledgers").json()["results"]

    assert [result["month"] for result in results] == ["2027-01"]


@pytest.mark.parametrize("month", ["2027-02", "2026-13", "0000-01", "january"])
def test_future_or_malformed_month_is_not_found(api_client, month):
    assert api_client.get(f"/api/v1/me/ledgers/{month}").status_code == 404


@pytest.mark.parametrize("path", ["/api/v1/me/ledgers", "/api/v1/me/ledgers/2027-01"])
def test_200_artists_take_as_many_queries_as_one(
    api_client, user, track_a, path, django_assert_num_queries
):
    create_play(user, track_a, 60)
    with CaptureQueriesContext(connection) as queries:
        api_client.get(path)
    expected_count = len(queries)
    ArtistFactory.create_batch(199, home_port=user.port)
    MonthlyArtistTotal.objects.bulk_create(
        MonthlyArtistTotal(user=user, month="2027-01", artist=artist, seconds=60)
        for artist in Artist.objects.exclude(id=track_a.artist_id)
    )

    with django_assert_num_queries(expected_count):
        api_client.get(path)
