import pytest
from django.utils import timezone

from portside.billing.services import record_payment
from portside.plays.reports import PlayReport
from portside.plays.services import record_plays
from portside.website.money_card import get_money_card
from tests.factories import TrackFactory


@pytest.fixture(autouse=True)
def payment(user):
    return record_payment(user=user, reference="tier", amount_cents=1599)


def play_new_artist(user, *, name, seconds):
    track = TrackFactory(artist__name=name, duration_sec=seconds)
    record_plays(user=user, plays=[PlayReport(track.id, timezone.now(), seconds_played=seconds)])


def test_the_most_played_artist_is_listed_first(user):
    play_new_artist(user, name="B", seconds=200)
    play_new_artist(user, name="A", seconds=600)

    lines = get_money_card(user=user).legend_lines

    assert [(line.artist_name, line.amount_cents) for line in lines] == [("A", 839), ("B", 280)]


def test_artists_after_the_fifth_are_counted(browser_client, user):
    for index in range(7):
        play_new_artist(user, name=f"Artist {index}", seconds=60)

    assert "includes 2 more" in browser_client.get("/library").text
