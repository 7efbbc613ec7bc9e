import pytest

from portside.ads.free_time import authorize_free_stream, get_free_time, grant_reward_time
from portside.ads.models import RewardUsage
from portside.common.errors import ServiceError
from tests.ads.helpers import create_ad, get_unavailable_reason
from tests.factories import UserFactory


def authorize_streams(user, stream_count):
    for _ in range(stream_count):
        authorize_free_stream(user=user)


def test_a_stream_is_refused_without_free_time(user):
    with pytest.raises(ServiceError) as refusal:
        authorize_free_stream(user=user)

    assert (refusal.value.status_code, refusal.value.code) == (402, "free_time_exhausted")


def test_a_paid_listeners_streams_are_not_counted():
    authorize_free_stream(user=UserFactory(paid=True))

    assert not RewardUsage.objects.exists()


def test_one_reward_permits_100_stream_urls(user):
    grant_reward_time(user=user)

    authorize_streams(user, 100)

    with pytest.raises(ServiceError, match="used up"):
        authorize_free_stream(user=user)


def test_an_ad_is_offered_after_100_stream_urls(api_client, user):
    create_ad()
    grant_reward_time(user=user)

    authorize_streams(user, 100)

    assert get_unavailable_reason(api_client) is None


def test_a_reward_resets_the_stream_url_count(user):
    grant_reward_time(user=user)
    authorize_streams(user, 100)
    grant_reward_time(user=user)

    authorize_streams(user, 99)

    assert get_free_time(user=user).seconds_left == 1800
