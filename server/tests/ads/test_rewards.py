from datetime import timedelta

import pytest

from portside.ads.models import AdReward
from tests.ads.helpers import (
    AD_DURATION_SECONDS,
    create_ad,
    get_unavailable_reason,
    start_view,
    verify_view,
)
from tests.factories import TrackFactory, UserFactory
from tests.helpers import create_api_client, get_error_code, run_concurrently
from tests.plays.helpers import record_play


@pytest.fixture
def ad():
    return create_ad(budget_micros=4000)


@pytest.fixture
def watched_txn_id(api_client, clock, ad):
    network_txn_id = start_view(api_client)
    clock.shift(AD_DURATION_SECONDS)
    return network_txn_id


def test_acceptance_2_a_completed_ad_grants_30_minutes_once(api_client, watched_txn_id):
    replies = [verify_view(api_client, watched_txn_id).json() for _ in range(2)]

    assert replies == [{"adMinutesLeft": 30, "freeSecondsLeft": 1800}] * 2
    assert AdReward.objects.count() == 1


def test_a_repeated_verify_replies_with_the_current_balance(api_client, user, watched_txn_id):
    verify_view(api_client, watched_txn_id)
    record_play(user, TrackFactory(), 70)

    response = verify_view(api_client, watched_txn_id)

    assert response.json() == {"adMinutesLeft": 29, "freeSecondsLeft": 1730}


@pytest.mark.django_db(transaction=True)
def test_concurrent_verifies_grant_once(user, watched_txn_id):
    clients = [create_api_client(user) for _ in range(8)]

    responses = run_concurrently(
        [lambda client=client: verify_view(client, watched_txn_id) for client in clients]
    )

    assert [response.json()["freeSecondsLeft"] for response in responses] == [1800] * 8
    assert AdReward.objects.count() == 1


def test_a_reward_adds_to_the_remaining_balance(clock, ad):
    api_client = create_api_client(UserFactory(free_seconds_left=200))
    network_txn_id = start_view(api_client)
    clock.shift(AD_DURATION_SECONDS)

    assert verify_view(api_client, network_txn_id).json()["freeSecondsLeft"] == 2000


def test_revenue_is_the_ads_price_whatever_the_client_sends(api_client, watched_txn_id):
    api_client.post("/api/v1/ads/verify", {"networkTxnId": watched_txn_id, "revenueMicros": 9})

    assert AdReward.objects.values_list("revenue_micros", "month").get() == (4000, "2027-01")


def test_a_reward_is_broadcast_to_the_listeners_devices(
    api_client, user, watched_txn_id, broadcasts, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        verify_view(api_client, watched_txn_id)

    assert [(group, frame["type"]) for group, frame in broadcasts] == [
        (f"account.user.{user.id}", "account.changed")
    ]


def test_a_view_cannot_be_verified_before_the_video_ends(api_client, clock, ad):
    network_txn_id = start_view(api_client)
    clock.shift(AD_DURATION_SECONDS - 1)

    assert get_error_code(verify_view(api_client, network_txn_id)) == "ad_not_finished"


def test_an_invented_id_grants_nothing(api_client, watched_txn_id):
    assert get_error_code(verify_view(api_client, "invented")) == "ad_view_not_found"


def test_another_user_cannot_verify_a_view(watched_txn_id):
    response = verify_view(create_api_client(UserFactory()), watched_txn_id)

    assert get_error_code(response) == "ad_view_not_found"


def test_views_cannot_be_stockpiled(api_client, clock):
    create_ad()
    network_txn_ids = [start_view(api_client) for _ in range(3)]
    clock.shift(AD_DURATION_SECONDS)

    for network_txn_id in network_txn_ids:
        verify_view(api_client, network_txn_id)

    assert AdReward.objects.count() == 1


def test_restarting_a_view_restarts_its_duration(api_client, watched_txn_id):
    network_txn_id = start_view(api_client)

    assert get_error_code(verify_view(api_client, network_txn_id)) == "ad_not_finished"


def test_a_view_in_progress_reserves_the_last_of_the_budget(watched_txn_id):
    assert get_unavailable_reason(create_api_client(UserFactory())) == "no_ad"


def test_an_abandoned_view_releases_its_reservation(clock, watched_txn_id):
    clock.shift(timedelta(hours=1))

    assert get_unavailable_reason(create_api_client(UserFactory())) is None


def test_a_late_verify_is_rewarded_without_exceeding_the_budget(
    api_client, clock, ad, watched_txn_id
):
    clock.shift(timedelta(hours=1))
    other_client = create_api_client(UserFactory())
    other_txn_id = start_view(other_client)
    clock.shift(AD_DURATION_SECONDS)

    responses = [verify_view(api_client, watched_txn_id), verify_view(other_client, other_txn_id)]

    ad.refresh_from_db()
    assert [response.json()["adMinutesLeft"] for response in responses] == [30, 30]
    assert ad.spent_micros == sum(reward.revenue_micros for reward in ad.rewards.all()) == 4000


def test_an_ad_that_was_deactivated_during_the_view_is_rewarded(api_client, ad, watched_txn_id):
    ad.is_active = False
    ad.save()

    assert verify_view(api_client, watched_txn_id).json()["adMinutesLeft"] == 30


@pytest.mark.django_db(transaction=True)
def test_concurrent_listeners_get_only_the_views_that_the_budget_covers():
    create_ad(budget_micros=12_000)
    clients = [create_api_client(user) for user in UserFactory.create_batch(8)]

    responses = run_concurrently(
        [lambda client=client: client.post("/api/v1/ads/views") for client in clients]
    )

    assert sorted(response.status_code for response in responses) == [201] * 3 + [409] * 5
