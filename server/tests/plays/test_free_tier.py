from datetime import timedelta

import pytest

from portside.ads.free_time import grant_reward_time
from portside.billing.services import record_payment
from portside.plays.models import MonthlyArtistTotal, PlayEvent
from tests.factories import TrackFactory, UserFactory
from tests.plays.helpers import NOW, build_event, create_paid_user, record_play, upload_events


@pytest.fixture
def user(clock):
    """A free-tier listener with the 1,800 seconds of one reward."""
    user = UserFactory()
    grant_reward_time(user=user)
    return user


@pytest.fixture
def track(clock):
    return TrackFactory(duration_sec=7200)


def test_an_upload_replies_with_the_reduced_balance(api_client, track):
    response = upload_events(api_client, build_event(track, 100))

    assert response.json()["freeSecondsLeft"] == 1700


def test_a_short_play_uses_free_time(user, track):
    record_play(user, track, 20)

    user.refresh_from_db()
    assert user.free_seconds_left == 1780


def test_repeated_reports_use_free_time_once(user, track):
    for seconds in [30, 180, 30, 180]:
        record_play(user, track, seconds)

    user.refresh_from_db()
    assert user.free_seconds_left == 1620


def test_seconds_count_up_to_the_balance_plus_the_tolerance(user, track):
    record_play(user, track, 5000)

    assert MonthlyArtistTotal.objects.get().seconds == 1860


def test_the_tolerance_applies_once_per_reward(user, track):
    for index, seconds in enumerate([1860, 60, 60]):
        record_play(user, track, seconds, started_at=NOW + timedelta(seconds=index))

    assert MonthlyArtistTotal.objects.get().seconds == 1860


def test_a_play_continues_after_the_next_reward(user, track):
    record_play(user, track, 1860)
    grant_reward_time(user=user)

    record_play(user, track, 5000)

    assert PlayEvent.objects.get().seconds_played == 3720


def test_a_listener_who_never_watched_an_ad_credits_nothing(track):
    code = record_play(UserFactory(), track, 60)

    assert code is None
    assert not PlayEvent.objects.exists()


def test_the_earliest_play_of_a_batch_gets_the_balance(api_client, track):
    earlier_time = NOW - timedelta(hours=1)

    upload_events(
        api_client, build_event(track, 600), build_event(track, 1860, started_at=earlier_time)
    )

    assert PlayEvent.objects.get().started_at == earlier_time


def test_a_play_from_a_paid_period_counts_after_the_tier_lapsed(track):
    user = create_paid_user(period_end=NOW - timedelta(days=5))

    record_play(user, track, 600, started_at=NOW - timedelta(days=6))

    assert MonthlyArtistTotal.objects.get().seconds == 600


def test_a_play_from_before_the_subscription_uses_free_time(user, track):
    record_payment(user=user, reference="first-payment", amount_cents=1599)

    record_play(user, track, 600, started_at=NOW - timedelta(hours=1))

    assert user.free_seconds_left == 1200


def test_a_paid_listener_keeps_their_free_time(track):
    user = create_paid_user(free_seconds_left=500)

    record_play(user, track, 100)

    user.refresh_from_db()
    assert user.free_seconds_left == 500
