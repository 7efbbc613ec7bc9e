import pytest

from portside.ports.geography import Coordinate, get_distance_km
from portside.ports.models import Port
from portside.ports.selectors import find_nearest_port
from tests.factories import PortFactory


@pytest.fixture(autouse=True)
def no_bundled_ports(db):
    Port.objects.all().delete()


def test_distance_from_london_to_paris():
    distance_km = get_distance_km(Coordinate(51.507, -0.128), Coordinate(48.857, 2.352))

    assert distance_km == pytest.approx(344, abs=1)


@pytest.mark.parametrize("sign", [1, -1])
def test_nearest_port_may_be_across_the_date_line(sign):
    PortFactory(lat=-17, lng=sign * 179.7)
    across = PortFactory(lat=-17, lng=sign * -179.95)

    assert find_nearest_port(coordinate=Coordinate(-17, sign * 179.95)) == across


def test_nearest_port_accounts_for_short_degrees_of_longitude_near_a_pole():
    PortFactory(lat=79, lng=0)
    eastern = PortFactory(lat=80, lng=3)

    assert find_nearest_port(coordinate=Coordinate(80, 0)) == eastern


def test_nearest_port_may_be_on_the_opposite_side_of_the_earth():
    port = PortFactory(lat=45, lng=10)

    assert find_nearest_port(coordinate=Coordinate(-45, -170)) == port


@pytest.mark.parametrize("query", ["lat=91&lng=0", "lat=0&lng=181", "lat=nan&lng=0", "lat=0"])
def test_invalid_coordinate_is_refused(api_client, query):
    assert api_client.get(f"/api/v1/ports/nearest?{query}").status_code == 400
