from datetime import timedelta

import pytest
from django.utils import timezone

from portside.search.query import QUERY_MAX_LENGTH
from tests.discovery.helpers import count_queries, list_ids
from tests.factories import ArtistFactory, ShowFactory, TrackFactory, UserFactory
from tests.helpers import create_api_client, get_error_code

NO_RESULTS = {"artists": [], "albums": [], "tracks": []}


def search_catalog(client, query, **parameters):
    return client.get("/api/v1/search", {"q": query, **parameters}).json()


def test_artist_name_finds_the_artist_and_their_music(api_client):
    track = TrackFactory(artist__name="!!!")

    results = search_catalog(api_client, "!!!")

    assert list_ids(results["artists"]) == [track.artist_id]
    assert list_ids(results["albums"]) == [track.album_id]
    assert list_ids(results["tracks"]) == [track.id]


@pytest.mark.parametrize(
    "fields",
    [
        {"hidden": True},
        {"status": "draft"},
        {"status": "takenDown"},
        {"release_at": timezone.now() + timedelta(days=30)},
        {"artist__status": "suspended"},
    ],
)
def test_invisible_track_and_its_album_are_not_found(api_client, fields):
    TrackFactory(title="Undertow", album__title="Undertow", **fields)

    assert search_catalog(api_client, "undertow") == NO_RESULTS


def test_suspended_artist_is_not_found(api_client):
    ArtistFactory(name="Salt Choir", status="suspended")

    assert search_catalog(api_client, "salt") == NO_RESULTS


def test_port_only_keeps_the_music_of_local_artists(api_client, user):
    local_track = TrackFactory(artist__name="Salt Choir", artist__home_port=user.port)
    TrackFactory(artist__name="Salt")

    results = search_catalog(api_client, "salt", portOnly="true")

    assert list_ids(results["artists"]) == [local_track.artist_id]
    assert list_ids(results["albums"]) == [local_track.album_id]
    assert list_ids(results["tracks"]) == [local_track.id]


@pytest.mark.parametrize(("port_only", "artist_count"), [("false", 1), ("true", 0)])
def test_listener_without_a_port_can_search(port_only, artist_count):
    ArtistFactory(name="Salt Choir")
    client = create_api_client(UserFactory(port=None))

    assert len(search_catalog(client, "salt", portOnly=port_only)["artists"]) == artist_count


def test_touring_artists_precede_local_artists_and_then_others(api_client, user):
    other = TrackFactory(artist__name="Night Air")
    local = TrackFactory(artist__name="Night Ferry", artist__home_port=user.port)
    touring = TrackFactory(artist__name="Night Signal")
    ShowFactory(artist=touring.artist, port=user.port)

    results = search_catalog(api_client, "night")

    assert list_ids(results["artists"]) == [touring.artist_id, local.artist_id, other.artist_id]
    assert list_ids(results["tracks"]) == [touring.id, local.id, other.id]


def test_exact_match_precedes_a_touring_artist(api_client, user):
    exact = ArtistFactory(name="Night")
    show = ShowFactory(artist__name="Night Signal", port=user.port)

    assert list_ids(search_catalog(api_client, "night")["artists"]) == [exact.id, show.artist_id]


def test_cancelled_show_gives_no_boost(api_client, user):
    other = ArtistFactory(name="Night Air")
    show = ShowFactory(artist__name="Night Signal", port=user.port, cancelled_at=timezone.now())

    assert list_ids(search_catalog(api_client, "night")["artists"]) == [other.id, show.artist_id]


def test_query_over_the_length_limit_is_refused(api_client):
    response = api_client.get("/api/v1/search", {"q": "a" * (QUERY_MAX_LENGTH + 1)})

    assert get_error_code(response) == "max_length"


def test_query_count_does_not_grow_with_the_results(api_client):
    TrackFactory(artist__name="Salt Choir")
    initial_count = count_queries(api_client, "/api/v1/search?q=salt")

    TrackFactory.create_batch(25, artist__name="Salt Choir")

    assert count_queries(api_client, "/api/v1/search?q=salt") <= initial_count
