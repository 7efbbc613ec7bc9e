from datetime import UTC, date, datetime, timedelta

import pytest

from portside.discovery.selectors.local_artists import ROTATION_SIZE, list_rotated_artists
from portside.plays.models import WeeklyArtistTotal
from tests.discovery.helpers import count_queries, list_ids
from tests.factories import ArtistFactory, PortFactory, ShowFactory, TrackFactory, UserFactory
from tests.helpers import create_api_client

NOW = datetime(2027, 1, 13, 20, tzinfo=UTC)
ONE_DAY = timedelta(days=1)


@pytest.fixture(autouse=True)
def frozen_time(time_machine):
    time_machine.move_to(NOW, tick=False)


def get_home(client):
    return client.get("/api/v1/home").json()


def test_acceptance_7_setting_the_port_lists_its_artists_first():
    port = PortFactory()
    local_artist = TrackFactory(artist__home_port=port).artist
    touring_artist = ShowFactory(port=port).artist
    client = create_api_client(UserFactory(port=None))

    client.patch("/api/v1/me", {"portId": str(port.id)})

    home = get_home(client)
    assert list_ids(home["localArtists"]) == [local_artist.id]
    assert list_ids(home["touringArtists"]) == [touring_artist.id]


def test_listener_without_a_port_gets_empty_port_sections():
    ArtistFactory()

    home = get_home(create_api_client(UserFactory(port=None)))

    assert home["localArtists"] == home["touringArtists"] == home["nearbyPorts"] == []


def test_suspended_artist_is_not_listed(api_client, user):
    ArtistFactory(home_port=user.port, status="suspended")

    assert get_home(api_client)["localArtists"] == []


def test_rotation_reaches_every_artist():
    port = PortFactory()
    artists = ArtistFactory.create_batch(2 * ROTATION_SIZE + 1, home_port=port)

    windows = [list_rotated_artists(port=port, day=date(2027, 1, day)) for day in (1, 2, 3)]

    assert [len(set(window)) for window in windows] == [ROTATION_SIZE] * 3
    assert {artist.id for window in windows for artist in window} == {
        artist.id for artist in artists
    }


def test_small_port_changes_its_first_artist_each_day(api_client, user, time_machine):
    ArtistFactory.create_batch(2, home_port=user.port)
    first_order = list_ids(get_home(api_client)["localArtists"])

    time_machine.shift(ONE_DAY)

    assert list_ids(get_home(api_client)["localArtists"]) == first_order[::-1]


def test_new_artist_with_music_is_first(api_client, user):
    ArtistFactory.create_batch(ROTATION_SIZE, home_port=user.port, created_at=NOW - 90 * ONE_DAY)
    new_artist = TrackFactory(artist__home_port=user.port).artist

    assert list_ids(get_home(api_client)["localArtists"])[0] == new_artist.id


def test_featured_album_is_the_latest_local_release_open_to_everyone(api_client, user):
    artist = ArtistFactory(home_port=user.port)
    TrackFactory(artist=artist)
    latest = TrackFactory(artist=artist, release_at=NOW - ONE_DAY)
    TrackFactory(artist=artist, release_at=NOW, early_crew_until=NOW + ONE_DAY)

    album = get_home(api_client)["featuredAlbum"]

    assert (album["id"], album["isNew"]) == (str(latest.album_id), True)


def test_touring_artist_is_listed_once_with_their_next_show(api_client, user):
    later_show = ShowFactory(port=user.port, starts_at=NOW + 9 * ONE_DAY)
    next_show = ShowFactory(port=user.port, artist=later_show.artist, starts_at=NOW + ONE_DAY)

    touring_artists = get_home(api_client)["touringArtists"]

    assert list_ids(artist["show"] for artist in touring_artists) == [next_show.id]


def test_show_outside_the_boost_window_is_not_listed(api_client, user):
    ShowFactory(port=user.port, starts_at=NOW + 31 * ONE_DAY)

    assert get_home(api_client)["touringArtists"] == []


def test_empty_port_offers_the_nearest_ports_with_artists(api_client):
    PortFactory(lat=45.6)
    distant = ArtistFactory(home_port__lat=47.5)
    near = ArtistFactory(home_port__lat=46.5)

    nearby_ports = get_home(api_client)["nearbyPorts"]

    assert [(port["distanceKm"], list_ids(port["artists"])) for port in nearby_ports] == [
        (111, [near.id]),
        (222, [distant.id]),
    ]


def test_port_with_artists_offers_no_other_ports(api_client, user):
    ArtistFactory(home_port=user.port)
    ArtistFactory()

    assert get_home(api_client)["nearbyPorts"] == []


def test_report_teaser_uses_last_week_until_this_week_has_a_play(api_client, user):
    WeeklyArtistTotal.objects.create(
        port=user.port, week_start=date(2027, 1, 4), artist=ArtistFactory(), seconds=90
    )

    teaser = get_home(api_client)["portReport"]

    assert (teaser["weekStart"], teaser["topArtist"]["seconds"]) == ("2027-01-04", 90)


def test_uploaded_play_appears_in_recent_tracks_and_the_streak():
    client = create_api_client(UserFactory(free_seconds_left=600))
    track = TrackFactory()
    play = {
        "trackId": str(track.id),
        "startedAt": (NOW - timedelta(hours=1)).isoformat(),
        "secondsPlayed": 600,
        "offline": False,
        "timeZone": "America/Los_Angeles",
    }

    client.post("/api/v1/plays", {"plays": [play]})

    home = get_home(client)
    assert list_ids(home["recentTracks"]) == [track.id]
    assert home["streak"]["currentDays"] == 1


def test_query_count_does_not_grow_with_the_port(api_client, user):
    TrackFactory(artist__home_port=user.port)
    ShowFactory(port=user.port)
    initial_count = count_queries(api_client, "/api/v1/home")

    TrackFactory.create_batch(20, artist__home_port=user.port)
    ShowFactory.create_batch(5, port=user.port)

    # The rotation needs one more query on a day when its window wraps around.
    assert count_queries(api_client, "/api/v1/home") <= initial_count + 1
