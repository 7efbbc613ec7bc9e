from datetime import UTC, datetime

import pytest

from portside.shows.models import Show

pytestmark = pytest.mark.usefixtures("set_time")

LISTING = {"venue_name": "Lido", "port": "Berlin", "starts_at": "2027-07-10T20:00"}
REPEATED_HOUR = {"starts_at": "2027-10-31T02:30"}


@pytest.fixture
def show(studio_client):
    studio_client.post("/studio/shows/new", LISTING)
    return Show.objects.get()


def test_the_typed_time_is_the_time_at_the_venue(show):
    assert show.starts_at == datetime(2027, 7, 10, 18, tzinfo=UTC)


@pytest.mark.usefixtures("show")
def test_the_list_shows_the_time_at_the_venue(studio_client):
    assert "8:00 PM" in studio_client.get("/studio/shows").text


def test_the_edit_form_shows_the_time_at_the_venue(studio_client, show):
    assert 'value="2027-07-10T20:00"' in studio_client.get(f"/studio/shows/{show.id}").text


def test_pasted_coordinates_set_the_pin(studio_client):
    studio_client.post("/studio/shows/new", LISTING | {"coordinates": "52.4992, 13.4450"})

    assert Show.objects.values_list("lat", "lng").get() == (52.4992, 13.445)


def test_a_time_that_occurs_twice_asks_which_one(studio_client):
    response = studio_client.post("/studio/shows/new", LISTING | REPEATED_HOUR)

    assert "After the clocks go back" in response.text


def test_the_chosen_occurrence_is_stored(studio_client):
    studio_client.post("/studio/shows/new", LISTING | REPEATED_HOUR | {"occurrence": "second"})

    assert Show.objects.get().starts_at == datetime(2027, 10, 31, 1, 30, tzinfo=UTC)


def test_a_new_time_marks_the_show_as_rescheduled(studio_client, show):
    studio_client.post(f"/studio/shows/{show.id}", LISTING | {"starts_at": "2027-07-11T20:00"})

    assert Show.objects.get().rescheduled_from == show.starts_at


def test_a_show_can_be_cancelled(studio_client, show):
    studio_client.post(f"/studio/shows/{show.id}/cancel")

    assert Show.objects.get().cancelled_at is not None
