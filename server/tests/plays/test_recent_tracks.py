from datetime import timedelta

from tests.factories import TrackFactory
from tests.plays.helpers import NOW, create_paid_user, record_play


def get_recent_titles(api_client):
    return [
        track["title"] for track in api_client.get("/api/v1/me/recent-tracks").json()["results"]
    ]


def test_recent_tracks_are_distinct_and_newest_first(api_client, user):
    first_track, second_track = TrackFactory(title="First"), TrackFactory(title="Second")
    for index, track in enumerate([first_track, second_track, first_track]):
        record_play(user, track, 60, started_at=NOW + timedelta(minutes=index))

    assert get_recent_titles(api_client) == ["First", "Second"]


def test_a_hidden_track_is_not_recent(api_client, user):
    record_play(user, TrackFactory(hidden=True), 60)

    assert get_recent_titles(api_client) == []


def test_a_skipped_track_is_not_recent(api_client, user, track):
    record_play(user, track, 5)

    assert get_recent_titles(api_client) == []


def test_another_listeners_play_is_not_recent(api_client, track):
    record_play(create_paid_user(), track, 60)

    assert get_recent_titles(api_client) == []


def test_recent_tracks_take_three_queries(api_client, user, django_assert_num_queries):
    for track in TrackFactory.create_batch(5):
        record_play(user, track, 60)

    with django_assert_num_queries(3):
        get_recent_titles(api_client)
