from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone
from icalendar import Calendar

from tests.factories import ArtistFactory, ShowFactory


def download_event(client, show):
    [event] = Calendar.from_ical(client.get(f"/shows/{show.id}/calendar.ics").content).events
    return event


@pytest.mark.parametrize(
    ("offset", "expected_state"),
    [
        (timedelta(days=7, seconds=1), "upcoming"),
        (timedelta(days=7), "open"),
        (timedelta(hours=-24, seconds=1), "open"),
        (timedelta(hours=-24), "closed"),
    ],
)
def test_chat_state_follows_server_time(api_client, time_machine, offset, expected_state):
    time_machine.move_to(timezone.now(), tick=False)
    show = ShowFactory(starts_at=timezone.now() + offset)

    assert api_client.get(f"/api/v1/shows/{show.id}").json()["chatState"] == expected_state


def test_detail_has_the_time_zone_of_the_venue(api_client):
    show = ShowFactory(artist__home_port__time_zone="Europe/Berlin")

    assert api_client.get(f"/api/v1/shows/{show.id}").json()["timeZone"] == "Europe/Berlin"


@pytest.mark.parametrize(("lat", "expected"), [(45.0, False), (45.01, True)])
def test_the_centre_of_the_port_is_not_a_venue_location(api_client, lat, expected):
    show = ShowFactory(artist__home_port__lat=45, artist__home_port__lng=9, lat=lat, lng=9)

    assert api_client.get(f"/api/v1/shows/{show.id}").json()["hasVenueCoordinates"] is expected


@pytest.mark.parametrize("path", ["/api/v1/shows/{}", "/shows/{}/calendar.ics"])
def test_a_hidden_show_is_not_found(api_client, path):
    assert api_client.get(path.format(ShowFactory(hidden=True).id)).status_code == 404


def test_calendar_file_has_the_start_instant(client):
    show = ShowFactory(starts_at=datetime(2027, 7, 10, 18, tzinfo=UTC))

    assert download_event(client, show).start == show.starts_at


def test_calendar_file_keeps_user_text_as_text(client):
    show = ShowFactory(description="Doors; 7, sharp\nEND:VEVENT\nBEGIN:VEVENT")

    assert download_event(client, show)["description"] == show.description


def test_calendar_file_marks_a_cancelled_show(client):
    show = ShowFactory(cancelled_at=timezone.now())

    assert download_event(client, show)["status"] == "CANCELLED"


def test_dev_fixture_creates_a_past_show(client, api_client):
    artist = ArtistFactory()
    fields = {"artistId": artist.id, "portId": artist.home_port_id, "startsAt": "2020-01-01T20:00Z"}

    show_id = client.post("/dev/shows", fields, content_type="application/json").json()["id"]

    assert api_client.get(f"/api/v1/shows/{show_id}").json()["chatState"] == "closed"
