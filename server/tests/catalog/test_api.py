from datetime import date

import pytest

from tests.factories import AlbumFactory, ArtistFactory, TrackFactory


def list_ids(tracks):
    return [int(track["id"]) for track in tracks]


def test_an_album_lists_its_visible_tracks_in_order(api_client):
    album = AlbumFactory()
    second = TrackFactory(artist=album.artist, album=album, position=2)
    first = TrackFactory(artist=album.artist, album=album, position=1)
    TrackFactory(artist=album.artist, album=album, position=3, hidden=True)

    response = api_client.get(f"/api/v1/albums/{album.id}")

    assert list_ids(response.json()["tracks"]) == [first.id, second.id]


def test_a_release_date_is_the_same_calendar_date_in_los_angeles(api_client, user):
    track = TrackFactory(
        artist__home_port__time_zone="Europe/Berlin", album__release_date=date(2025, 5, 1)
    )

    response = api_client.get(f"/api/v1/albums/{track.album_id}")

    assert user.port.time_zone == "America/Los_Angeles"
    assert response.json()["releaseDate"] == "2025-05-01"


def test_a_track_names_its_artist(api_client):
    track = TrackFactory(artist__name="Lo Tide")

    assert api_client.get(f"/api/v1/tracks/{track.id}").json()["artist"]["name"] == "Lo Tide"


@pytest.mark.parametrize(
    "path", ["tracks/{0.id}", "albums/{0.album_id}", "artists/{0.artist_id}/tracks"]
)
def test_a_suspended_artists_music_is_not_found(api_client, path):
    track = TrackFactory(artist__status="suspended")

    assert api_client.get(f"/api/v1/{path.format(track)}").status_code == 404


def test_artist_track_pages_hold_every_track_once(api_client):
    artist = ArtistFactory()
    old_album, new_album = AlbumFactory.create_batch(2, artist=artist)
    tracks = [
        TrackFactory(artist=artist, album=album, position=position)
        for album in (new_album, old_album)
        for position in range(20)
    ]
    path = f"/api/v1/artists/{artist.id}/tracks"

    first_page = api_client.get(path).json()
    second_page = api_client.get(path, {"cursor": first_page["next"]}).json()

    assert list_ids(first_page["results"] + second_page["results"]) == [t.id for t in tracks]


def test_the_artist_track_list_has_a_constant_query_count(api_client, django_assert_num_queries):
    artist = ArtistFactory()
    TrackFactory.create_batch(5, artist=artist)

    with django_assert_num_queries(3):
        api_client.get(f"/api/v1/artists/{artist.id}/tracks")
