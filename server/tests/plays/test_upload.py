import json
from datetime import timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from rest_framework.test import APIClient

from portside.plays.models import MonthlyArtistTotal, PlayEvent
from portside.plays.serializers import MAX_PLAYS_PER_UPLOAD
from tests.factories import TrackFactory
from tests.helpers import create_api_client, run_concurrently
from tests.plays.helpers import NOW, build_event, upload_events


def get_codes(response):
    return [result["code"] for result in response.json()["results"]]


def test_an_upload_acknowledges_each_play_by_its_dedupe_key(api_client, track):
    event = build_event(track, 45, startedAt="2027-01-20T19:00:00.120Z")

    response = upload_events(api_client, event)

    assert response.json() == {
        "results": [
            {
                "trackId": str(track.id),
                "startedAt": "2027-01-20T19:00:00.120Z",
                "status": "accepted",
                "code": None,
            }
        ],
        "freeSecondsLeft": 0,
    }


def test_an_offline_play_is_one_event_with_its_original_time(api_client, track):
    started_at = NOW - timedelta(days=2)
    event = build_event(track, 60, started_at=started_at, offline=True)

    upload_events(api_client, event)
    upload_events(api_client, event)

    play = PlayEvent.objects.get()
    assert (play.started_at, play.seconds_played, play.offline) == (started_at, 60, True)


def test_reports_of_one_play_keep_the_highest_value(api_client, track):
    for seconds in [30, 180, 30]:
        upload_events(api_client, build_event(track, seconds))

    assert PlayEvent.objects.get().seconds_played == 180
    assert MonthlyArtistTotal.objects.get().seconds == 180


def test_reports_of_one_play_in_one_batch_are_merged(api_client, track):
    upload_events(api_client, *(build_event(track, seconds) for seconds in [40, 90, 40]))

    assert PlayEvent.objects.get().seconds_played == 90
    assert MonthlyArtistTotal.objects.get().seconds == 90


def test_one_instant_in_two_utc_offsets_is_one_play(api_client, track):
    upload_events(api_client, build_event(track, 40, startedAt="2027-01-20T19:00:00Z"))

    upload_events(api_client, build_event(track, 50, startedAt="2027-01-20T20:00:00+01:00"))

    assert MonthlyArtistTotal.objects.get().seconds == 50


def test_each_repeat_of_a_track_is_a_new_play(api_client):
    track = TrackFactory(duration_sec=43)
    start_times = [NOW - timedelta(seconds=43 * index) for index in range(3)]

    upload_events(api_client, *(build_event(track, 43, started_at=time) for time in start_times))

    assert PlayEvent.objects.count() == 3
    assert MonthlyArtistTotal.objects.get().seconds == 129


@pytest.mark.parametrize(
    "fields",
    [
        {"trackId": "abc"},
        {"trackId": "9" * 30},
        {"trackId": {"id": 1}},
        {"startedAt": "yesterday"},
        {"startedAt": "0001-01-01T00:00:00+14:00"},
        {"startedAt": "\ud800"},
        {"secondsPlayed": -1},
        {"secondsPlayed": None},
    ],
)
def test_a_malformed_field_does_not_block_the_batch(api_client, track, fields):
    body = json.dumps({"plays": [build_event(track, 50, **fields), build_event(track, 45)]})

    response = api_client.post("/api/v1/plays", body, content_type="application/json")

    assert get_codes(response) == ["invalid", None]
    assert PlayEvent.objects.get().seconds_played == 45


@pytest.mark.parametrize("event", [None, 7, "play", [], {}])
def test_an_item_that_is_not_a_play_does_not_block_the_batch(api_client, track, event):
    response = upload_events(api_client, event, build_event(track, 45))

    assert get_codes(response) == ["invalid", None]


def test_an_unknown_track_does_not_block_the_batch(api_client, track):
    unknown_event = build_event(track, 45, trackId="999999")

    response = upload_events(api_client, unknown_event, build_event(track, 45))

    assert get_codes(response) == ["unknown_track", None]


def test_a_play_of_an_unreleased_track_is_rejected(api_client):
    track = TrackFactory(release_at=NOW + timedelta(days=1))

    response = upload_events(api_client, build_event(track, 45))

    assert get_codes(response) == ["unknown_track"]


@pytest.mark.parametrize(
    "fields", [{"hidden": True}, {"status": "takenDown"}, {"artist__status": "suspended"}]
)
def test_a_play_of_a_track_that_is_no_longer_visible_counts(api_client, fields):
    upload_events(api_client, build_event(TrackFactory(**fields), 45))

    assert MonthlyArtistTotal.objects.get().seconds == 45


@pytest.mark.parametrize("time_zone", ["Mars/Olympus", "../UTC", "", None])
def test_an_unknown_time_zone_is_replaced_by_the_ports(api_client, user, track, time_zone):
    upload_events(api_client, build_event(track, 45, timeZone=time_zone))

    assert PlayEvent.objects.get().time_zone == user.port.time_zone


@pytest.mark.parametrize(
    ("offset", "expected_code"),
    [
        (timedelta(minutes=5), None),
        (timedelta(minutes=5, seconds=1), "started_in_future"),
        (-timedelta(days=60), None),
        (-timedelta(days=60, seconds=1), "started_too_long_ago"),
    ],
)
def test_started_at_must_be_within_the_upload_window(api_client, track, offset, expected_code):
    response = upload_events(api_client, build_event(track, 45, started_at=NOW + offset))

    assert get_codes(response) == [expected_code]


def test_an_oversized_batch_is_refused(api_client, track):
    response = upload_events(api_client, *[build_event(track, 45)] * (MAX_PLAYS_PER_UPLOAD + 1))

    assert response.status_code == 400


def test_an_upload_needs_a_session(track):
    assert upload_events(APIClient(), build_event(track, 45)).status_code == 401


def test_the_query_count_does_not_depend_on_the_batch_size(api_client, django_assert_num_queries):
    tracks = TrackFactory.create_batch(20)
    events = [
        build_event(tracks[index % 20], 60, started_at=NOW - timedelta(hours=index + 1))
        for index in range(100)
    ]
    single_event = build_event(TrackFactory(), 60)
    with CaptureQueriesContext(connection) as single_queries:
        upload_events(api_client, single_event)

    with django_assert_num_queries(len(single_queries)):
        upload_events(api_client, *events)


@pytest.mark.django_db(transaction=True)
def test_concurrent_uploads_of_one_play_count_it_once(user, track):
    clients = [create_api_client(user) for _ in range(8)]
    event = build_event(track, 60)

    run_concurrently([lambda client=client: upload_events(client, event) for client in clients])

    assert MonthlyArtistTotal.objects.get().seconds == 60
