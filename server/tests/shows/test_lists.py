from datetime import timedelta

import pytest
from django.utils import timezone

from portside.plays.models import PlayedArtist
from portside.shows.selectors import list_touring_shows
from tests.factories import ArtistFactory, PortFactory, ShowFactory, UserFactory
from tests.helpers import create_api_client


def create_played_artist(user):
    artist = ArtistFactory()
    PlayedArtist.objects.create(user=user, artist=artist, first_played_at=timezone.now())
    return artist


def get_page(client, **query):
    return client.get("/api/v1/shows", query).json()


def list_ids(client, **query):
    return [int(show["id"]) for show in get_page(client, **query)["results"]]


def get_time_from_now(**offset):
    return timezone.now() + timedelta(**offset)


@pytest.mark.parametrize(
    ("scope", "expected_names"),
    [
        ("port", {"played here"}),
        ("tour", {"played elsewhere"}),
        ("portAll", {"played here", "unplayed local", "unplayed visitor"}),
        ("touring", {"played here", "unplayed visitor"}),
    ],
)
def test_scope_selects_shows(api_client, user, scope, expected_names):
    played_artist = create_played_artist(user)
    ShowFactory(venue_name="played here", artist=played_artist, port=user.port)
    ShowFactory(venue_name="played elsewhere", artist=played_artist)
    ShowFactory(venue_name="unplayed local", artist__home_port=user.port)
    ShowFactory(venue_name="unplayed visitor", port=user.port)
    ShowFactory(venue_name="unplayed elsewhere")

    shows = get_page(api_client, scope=scope)["results"]

    assert {show["venueName"] for show in shows} == expected_names


@pytest.mark.parametrize("scope", ["port", "tour", "portAll", "touring"])
def test_listener_without_a_port_or_plays_gets_an_empty_list(scope):
    ShowFactory()

    assert list_ids(create_api_client(UserFactory(port=None)), scope=scope) == []


def test_pages_list_every_show_once_soonest_first(api_client, user):
    artist = ArtistFactory(home_port=user.port)
    shows = [
        ShowFactory(artist=artist, starts_at=get_time_from_now(days=days))
        for days in range(35, 0, -1)
    ]

    cursor = get_page(api_client, scope="portAll")["next"]
    ids = list_ids(api_client, scope="portAll") + list_ids(
        api_client, scope="portAll", cursor=cursor
    )

    assert ids == [show.id for show in reversed(shows)]


def test_ended_hidden_and_suspended_shows_are_not_listed(api_client, user):
    ShowFactory(port=user.port, starts_at=get_time_from_now(hours=-25))
    ShowFactory(port=user.port, hidden=True)
    ShowFactory(port=user.port, artist__status="suspended")

    assert list_ids(api_client, scope="portAll") == []


def test_hottest_show_has_the_most_votes_among_those_that_will_happen_soon(api_client, user):
    ShowFactory(port=user.port, hot_votes=3)
    expected = ShowFactory(port=user.port, hot_votes=9, starts_at=get_time_from_now(days=20))
    ShowFactory(port=user.port, hot_votes=50, cancelled_at=timezone.now())
    ShowFactory(port=user.port, hot_votes=50, starts_at=get_time_from_now(days=40))

    assert get_page(api_client, scope="portAll")["hottest"]["id"] == str(expected.id)


def test_no_show_is_hottest_without_votes(api_client, user):
    ShowFactory(port=user.port)

    assert get_page(api_client, scope="portAll")["hottest"] is None


def test_list_shows_the_state_of_the_viewer_only(api_client, user):
    show = ShowFactory(port=user.port)
    api_client.put(f"/api/v1/shows/{show.id}/rsvp", {"kind": "going"})
    create_api_client(UserFactory()).put(f"/api/v1/shows/{show.id}/hot-vote")

    [listed] = get_page(api_client, scope="portAll")["results"]

    assert (listed["rsvpKind"], listed["hasHotVote"], listed["hotVotes"]) == ("going", False, 1)


@pytest.mark.parametrize("show_count", [1, 10])
def test_list_query_count_is_constant(api_client, user, django_assert_num_queries, show_count):
    ShowFactory.create_batch(show_count, port=user.port, hot_votes=1)

    with django_assert_num_queries(3):
        get_page(api_client, scope="portAll")


@pytest.mark.parametrize(
    ("offset", "is_boosted"),
    [
        (timedelta(days=30, seconds=1), False),
        (timedelta(days=30), True),
        (timedelta(days=-1, seconds=1), True),
        (timedelta(days=-1), False),
    ],
)
def test_boost_runs_from_30_days_before_until_one_day_after(time_machine, offset, is_boosted):
    time_machine.move_to("2027-03-01T12:00:00Z", tick=False)
    show = ShowFactory(port=PortFactory(), starts_at=timezone.now() + offset)

    assert list_touring_shows(port=show.port).exists() == is_boosted


def test_cancelling_a_show_ends_its_boost():
    show = ShowFactory(port=PortFactory(), cancelled_at=timezone.now())

    assert not list_touring_shows(port=show.port).exists()
