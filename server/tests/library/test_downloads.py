from datetime import UTC, datetime

import pytest
from django.utils import timezone

from portside.library.selectors import list_user_downloads
from portside.library.services.downloads import remove_download
from tests.factories import CrewMemberFactory, TrackFactory, UserFactory
from tests.helpers import create_api_client

DOWNLOADS_PATH = "/api/v1/library/downloads"
FAR_FUTURE = datetime(2090, 1, 1, tzinfo=UTC)


@pytest.fixture
def user():
    return UserFactory(paid=True)


def save_download(client, track, **body):
    return client.put(f"{DOWNLOADS_PATH}/{track.id}", body)


def list_downloads(client):
    return client.get(DOWNLOADS_PATH).json()["results"]


def create_download(user, track):
    user.device_sessions.get().downloads.create(track=track, quality="normal")


def test_a_download_keeps_its_latest_state(api_client):
    track = TrackFactory()
    save_download(api_client, track, quality="high")

    save_download(api_client, track, quality="high", state="done", bytes=2048)

    [download] = list_downloads(api_client)
    assert (download["quality"], download["state"], download["bytes"]) == ("high", "done", 2048)


def test_removal_on_one_device_keeps_the_download_of_another(api_client, user):
    track = TrackFactory()
    other_device = create_api_client(user)
    save_download(api_client, track)
    save_download(other_device, track)

    api_client.delete(f"{DOWNLOADS_PATH}/{track.id}")

    assert (len(list_downloads(api_client)), len(list_downloads(other_device))) == (0, 1)


def test_removal_for_all_devices_keeps_other_listeners_downloads(api_client, user):
    track = TrackFactory()
    other_user = UserFactory(paid=True)
    for client in (api_client, create_api_client(user), create_api_client(other_user)):
        save_download(client, track)

    remove_download(user=user, track_id=track.id)

    assert list_user_downloads(user=user).count() == 0
    assert list_user_downloads(user=other_user).count() == 1


@pytest.mark.parametrize(
    ("attributes", "expected"),
    [
        ({}, "available"),
        ({"hidden": True}, "hidden"),
        ({"artist__status": "suspended"}, "hidden"),
        ({"status": "takenDown"}, "removed"),
        ({"artist__status": "deleted"}, "removed"),
        ({"early_crew_until": FAR_FUTURE}, "crewOnly"),
    ],
)
def test_a_download_states_its_availability(api_client, user, attributes, expected):
    create_download(user, TrackFactory(**attributes))

    assert list_downloads(api_client)[0]["availability"] == expected


def test_an_early_track_is_available_to_a_crew_member(api_client, user):
    artist = CrewMemberFactory(user=user).artist
    create_download(user, TrackFactory(artist=artist, early_crew_until=FAR_FUTURE))

    assert list_downloads(api_client)[0]["availability"] == "available"


def test_a_lapsed_listener_can_still_update_a_download(api_client, user):
    track = TrackFactory()
    save_download(api_client, track)
    user.paid_tier_expires_at = timezone.now()
    user.save()

    assert save_download(api_client, track, state="done").status_code == 204


def test_the_download_list_has_a_constant_query_count(api_client, user, django_assert_num_queries):
    for track in TrackFactory.create_batch(5):
        create_download(user, track)

    with django_assert_num_queries(3):
        list_downloads(api_client)
