from datetime import datetime

import pytest

from tests.factories import ArtistFactory, PortFactory


@pytest.fixture
def show_fields(time_machine):
    """Valid arguments of create_show: Berlin, 10 July 2027 at 20:00, listed on 1 February."""
    time_machine.move_to("2027-02-01T12:00:00Z")
    return {
        "artist": ArtistFactory(name="Salt Choir"),
        "port": PortFactory(city="Berlin", time_zone="Europe/Berlin", lat=52.52, lng=13.405),
        "venue_name": "Lido",
        "local_starts_at": datetime.fromisoformat("2027-07-10T20:00"),
    }
