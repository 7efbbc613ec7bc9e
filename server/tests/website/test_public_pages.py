from datetime import UTC, date, datetime, timedelta

import pytest
from django.utils import timezone

from portside.website.split_chart import list_ring_segments
from tests.factories import ArtistFactory, CrewMemberFactory, ShowFactory, TrackFactory


def list_example_cents(client, **minutes):
    parameters = {"sunset": 0, "hills": 0, "arches": 0, "ripples": 0} | minutes
    return [line.amount_cents for line in client.get("/", parameters).context["example"].lines]


def test_the_example_uses_the_largest_remainder_split(client):
    assert list_example_cents(client, sunset=30, hills=10) == [839, 280, 0, 0]


def test_the_example_holds_the_money_of_a_month_without_plays(client):
    response = client.get("/?sunset=0&hills=0&arches=0&ripples=0")

    assert "Held for you" in response.text


@pytest.mark.parametrize("minutes", ["many", "-5", "9" * 30])
def test_the_example_divides_the_whole_pool_for_any_input(client, minutes):
    assert sum(list_example_cents(client, sunset=minutes, hills=10)) == 1119


def test_the_last_ring_segment_covers_all_remaining_artists():
    last_segment = list_ring_segments([20, 20, 20, 20, 10, 10])[-1]

    assert (last_segment.color_number, last_segment.offset, last_segment.length) == (5, 80, 19.2)


@pytest.mark.parametrize("path", ["/terms", "/privacy", "/contact"])
def test_legal_pages_name_the_operator(client, settings, path):
    settings.OPERATOR_NAME = "Harbor Music Ltd"

    assert "Harbor Music Ltd" in client.get(path).text


def test_an_album_has_a_link_preview_with_absolute_urls(client, settings):
    settings.PUBLIC_URL = "https://portside.fm"
    album = TrackFactory(album__title="Harbour Songs", album__artwork_key="cover").album

    page_text = client.get(f"/albums/{album.id}").text

    assert '<meta property="og:title" content="Harbour Songs">' in page_text
    assert '<meta property="og:image" content="https://portside.fm/media/artwork/' in page_text


def test_shared_pages_link_to_the_app(client):
    track = TrackFactory()
    show = ShowFactory()

    for path in [f"artists/{track.artist_id}", f"albums/{track.album_id}", f"shows/{show.id}"]:
        assert f'href="portside://{path}"' in client.get(f"/{path}").text


def test_users_text_stays_text(browser_client):
    markup = '"><script>alert(1)</script>'
    artist = ArtistFactory(name=markup, bio=markup)
    track = TrackFactory(artist=artist, title=markup, album__title=markup)
    show = ShowFactory(artist=artist, venue_name=markup, description=markup, port__city=markup)

    for path in [f"/artists/{artist.id}", f"/albums/{track.album_id}", f"/shows/{show.id}"]:
        assert "<script>alert" not in browser_client.get(path).text


def test_a_suspended_artist_has_no_pages(client):
    artist = ArtistFactory(status="suspended")
    album = TrackFactory(artist=artist).album
    show = ShowFactory(artist=artist)

    for path in [f"/artists/{artist.id}", f"/albums/{album.id}", f"/shows/{show.id}"]:
        assert client.get(path).status_code == 404


def test_an_early_track_is_locked_for_a_non_member(browser_client):
    track = TrackFactory(early_crew_until=timezone.now() + timedelta(days=3))

    assert "data-locked" in browser_client.get(f"/albums/{track.album_id}").text


def test_an_early_track_is_playable_for_a_member(browser_client, user):
    track = TrackFactory(title="Undertow", early_crew_until=timezone.now() + timedelta(days=3))
    CrewMemberFactory(user=user, artist=track.artist)

    assert "Play Undertow" in browser_client.get(f"/albums/{track.album_id}").text


def test_a_show_has_the_venues_time_for_a_listener_elsewhere(browser_client):
    show = ShowFactory(
        artist__home_port__city="Berlin",
        artist__home_port__time_zone="Europe/Berlin",
        starts_at=datetime(2030, 7, 10, 18, tzinfo=UTC),
    )

    page_text = browser_client.get(f"/shows/{show.id}").text

    assert "8:00 PM, Berlin time" in page_text
    assert 'content="Wed, Jul 10 at 8:00 PM in Berlin"' in page_text


def test_a_release_date_is_the_same_in_los_angeles(browser_client):
    track = TrackFactory(album__release_date=date(2025, 5, 1))

    assert "May 1, 2025" in browser_client.get(f"/albums/{track.album_id}").text


def test_a_cancelled_show_offers_no_tickets(client):
    show = ShowFactory(cancelled_at=timezone.now(), ticket_url="https://example.com/tickets")

    page_text = client.get(f"/shows/{show.id}").text

    assert "Cancelled" in page_text
    assert "Get tickets" not in page_text
