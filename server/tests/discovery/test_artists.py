from datetime import timedelta

from django.utils import timezone

from tests.discovery.helpers import count_queries, list_ids
from tests.factories import (
    ArtistFactory,
    CrewFactory,
    CrewMemberFactory,
    PortFactory,
    ShowFactory,
    TrackFactory,
)


def get_profile(client, artist):
    return client.get(f"/api/v1/artists/{artist.id}").json()


def test_profile_lists_only_visible_music(api_client):
    track = TrackFactory()
    TrackFactory(artist=track.artist, hidden=True)

    profile = get_profile(api_client, track.artist)

    assert (list_ids(profile["tracks"]), profile["trackCount"]) == ([track.id], 1)
    assert list_ids(profile["albums"]) == [track.album_id]


def test_profile_tracks_are_the_start_of_the_full_track_list(api_client):
    artist = ArtistFactory()
    TrackFactory.create_batch(12, artist=artist)
    all_tracks = api_client.get(f"/api/v1/artists/{artist.id}/tracks").json()["results"]

    assert get_profile(api_client, artist)["tracks"] == all_tracks[:10]


def test_profile_lists_only_upcoming_shows(api_client):
    show = ShowFactory()
    ShowFactory(artist=show.artist, starts_at=timezone.now() - timedelta(days=2))

    assert list_ids(get_profile(api_client, show.artist)["shows"]) == [show.id]


def test_suspended_artist_has_no_profile(api_client):
    artist = ArtistFactory(status="suspended")

    assert api_client.get(f"/api/v1/artists/{artist.id}").status_code == 404


def test_listener_who_never_played_the_artist_has_no_percentile(api_client):
    assert get_profile(api_client, ArtistFactory())["percentile"] is None


def test_crew_card_has_the_monthly_price(api_client):
    crew = CrewFactory(price_cents=400)

    card = get_profile(api_client, crew.artist)["crew"]

    assert card == {"isMember": False, "webPriceLabel": "$4 a month"}


def test_crew_price_is_hidden_when_purchase_links_are_off(api_client, settings):
    settings.SHOW_PURCHASE_LINKS = False

    assert get_profile(api_client, CrewFactory().artist)["crew"]["webPriceLabel"] is None


def test_disabled_crew_has_no_card_for_a_non_member(api_client):
    assert get_profile(api_client, CrewFactory(is_enabled=False).artist)["crew"] is None


def test_disabled_crew_keeps_its_card_for_a_member(api_client, user):
    crew = CrewFactory(is_enabled=False)
    CrewMemberFactory(artist=crew.artist, user=user)

    card = get_profile(api_client, crew.artist)["crew"]

    assert card == {"isMember": True, "webPriceLabel": None}


def test_profile_query_count_does_not_grow_with_the_catalog(api_client):
    artist = ArtistFactory()
    initial_count = count_queries(api_client, f"/api/v1/artists/{artist.id}")

    TrackFactory.create_batch(5, artist=artist)
    ShowFactory.create_batch(5, artist=artist)

    assert count_queries(api_client, f"/api/v1/artists/{artist.id}") == initial_count


def test_port_artists_are_paged_newest_first(api_client):
    port = PortFactory()
    artists = ArtistFactory.create_batch(31, home_port=port)
    ArtistFactory()
    path = f"/api/v1/ports/{port.id}/artists"

    first_page = api_client.get(path).json()
    second_page = api_client.get(path, {"cursor": first_page["next"]}).json()

    listed_ids = list_ids(first_page["results"] + second_page["results"])
    assert listed_ids == [artist.id for artist in reversed(artists)]


def test_unknown_port_has_no_artist_list(api_client):
    assert api_client.get("/api/v1/ports/0/artists").status_code == 404
