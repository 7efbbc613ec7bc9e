from datetime import timedelta

import pytest

from portside.ads.models import AdReward
from portside.media.signing import read_file_token
from tests.ads.helpers import AD_DURATION_SECONDS, create_ad, get_unavailable_reason
from tests.factories import PortFactory, UserFactory
from tests.helpers import create_api_client, get_error_code
from tests.plays.helpers import NOW


def test_an_ad_is_available_to_a_listener_without_free_time(api_client):
    create_ad()

    response = api_client.get("/api/v1/ads/availability")

    assert response.json() == {"available": True, "reason": None}


def test_a_view_carries_the_sponsor_and_a_signed_video_url(api_client):
    create_ad()

    view = api_client.post("/api/v1/ads/views").json()

    assert (view["sponsorName"], view["durationSec"]) == ("Harbor Records", AD_DURATION_SECONDS)
    assert read_file_token(view["videoUrl"].split("/")[-2]).storage_path == "ads/harbor.mp4"


def test_no_view_is_issued_without_an_ad(api_client):
    assert get_error_code(api_client.post("/api/v1/ads/views")) == "no_ad"


@pytest.mark.parametrize(
    ("user_fields", "expected_reason"),
    [
        ({"free_seconds_left": 299}, None),
        ({"free_seconds_left": 300}, "balance_sufficient"),
        ({"paid": True}, "paid_tier"),
        ({"port": None}, None),
    ],
)
def test_an_ad_is_offered_only_below_five_free_minutes(user_fields, expected_reason):
    create_ad()

    reason = get_unavailable_reason(create_api_client(UserFactory(**user_fields)))

    assert reason == expected_reason


@pytest.mark.parametrize("ad_fields", [{"is_active": False}, {"spent_micros": 996_001}])
def test_an_inactive_or_exhausted_ad_is_not_offered(api_client, ad_fields):
    create_ad(**ad_fields)

    assert get_unavailable_reason(api_client) == "no_ad"


def test_an_ad_is_offered_in_its_port(api_client, user):
    create_ad(port=user.port)

    assert get_unavailable_reason(api_client) is None


def test_an_ad_is_not_offered_outside_its_port(api_client):
    create_ad(port=PortFactory())

    assert get_unavailable_reason(api_client) == "no_ad"


@pytest.mark.parametrize(
    ("reward_count", "age_hours", "expected_reason"),
    [(23, 1, None), (24, 23, "daily_limit"), (24, 24, None)],
)
def test_a_listener_gets_24_ads_a_day(api_client, user, reward_count, age_hours, expected_reason):
    ad = create_ad()
    granted_at = NOW - timedelta(hours=age_hours)
    AdReward.objects.bulk_create(
        AdReward(user=user, ad=ad, network_txn_id=index, revenue_micros=1, granted_at=granted_at)
        for index in range(reward_count)
    )

    assert get_unavailable_reason(api_client) == expected_reason
