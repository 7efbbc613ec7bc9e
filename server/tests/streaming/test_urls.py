from datetime import datetime, timedelta

import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.utils import timezone

from portside.library.models import Download
from tests.factories import CrewMemberFactory, TrackFactory, UserFactory
from tests.helpers import create_api_client, get_error_code
from tests.media.helpers import fetch_media

each_action = pytest.mark.parametrize("action", ["stream", "download"])


@pytest.fixture
def user():
    return UserFactory(paid=True)


def create_stored_track(**attributes):
    track = TrackFactory(**attributes)
    for quality in ("low", "normal", "high"):
        default_storage.save(f"{track.audio_path}/{quality}.m4a", ContentFile(quality.encode()))
    return track


def create_early_track(offset=timedelta(days=1)):
    return create_stored_track(early_crew_until=timezone.now() + offset)


def request_url(client, track, action="stream", **query):
    return client.get(f"/api/v1/tracks/{track.id}/{action}", query)


@each_action
@pytest.mark.parametrize(("query", "expected"), [({}, b"normal"), ({"quality": "low"}, b"low")])
def test_the_url_serves_the_requested_quality(api_client, action, query, expected):
    response = request_url(api_client, create_stored_track(), action, **query)

    assert fetch_media(response.json()["url"]).content == expected


def test_an_unknown_quality_is_refused(api_client):
    assert request_url(api_client, TrackFactory(), quality="lossless").status_code == 400


def test_a_url_lasts_longer_than_its_track(api_client):
    response = request_url(api_client, TrackFactory(duration_sec=3 * 60 * 60))

    expires_at = datetime.fromisoformat(response.json()["expiresAt"])
    assert expires_at > timezone.now() + timedelta(hours=3)


def test_a_download_states_its_size(api_client):
    response = request_url(api_client, create_stored_track(), "download", quality="high")

    assert response.json()["bytes"] == len(b"high")


def test_a_download_whose_file_is_missing_is_not_found(api_client):
    assert request_url(api_client, TrackFactory(), "download").status_code == 404


@each_action
def test_a_hidden_track_is_not_found(api_client, action):
    assert request_url(api_client, create_stored_track(hidden=True), action).status_code == 404


@each_action
def test_an_early_track_is_refused_to_a_non_member(api_client, action):
    response = request_url(api_client, create_early_track(), action)

    assert (response.status_code, get_error_code(response)) == (403, "crew_only")


@each_action
def test_a_crew_member_gets_an_early_track(api_client, user, action):
    track = create_early_track()
    CrewMemberFactory(artist=track.artist, user=user)

    assert request_url(api_client, track, action).status_code == 200


def test_everyone_streams_a_track_after_early_access(api_client):
    assert request_url(api_client, create_early_track(timedelta(0))).status_code == 200


def test_a_free_listener_with_time_left_streams():
    client = create_api_client(UserFactory(free_seconds_left=60))

    assert request_url(client, TrackFactory()).status_code == 200


def test_a_free_listener_without_time_left_gets_402():
    response = request_url(create_api_client(UserFactory()), TrackFactory())

    assert (response.status_code, get_error_code(response)) == (402, "free_time_exhausted")


def test_acceptance_6_a_free_listener_cannot_download_and_nothing_is_queued():
    client = create_api_client(UserFactory(free_seconds_left=60))
    track = create_stored_track()

    url_response = request_url(client, track, "download")
    queue_response = client.put(f"/api/v1/library/downloads/{track.id}", {"state": "queued"})

    for response in (url_response, queue_response):
        assert (response.status_code, get_error_code(response)) == (402, "paid_tier_required")
    assert not Download.objects.exists()
