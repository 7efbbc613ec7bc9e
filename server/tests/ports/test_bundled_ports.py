from zoneinfo import available_timezones

import pytest
from django.db import transaction
from django.urls import reverse

from portside.ports.models import Port
from portside.ports.port_list import load_ports


@pytest.fixture(scope="module", autouse=True)
def all_ports(django_db_setup, django_db_blocker):
    """Load the whole list once, in a transaction that encloses those of this module's tests."""
    with django_db_blocker.unblock(), transaction.atomic():
        load_ports(port_model=Port, min_population=0)
        yield
        transaction.set_rollback(True)


def search_ports(client, query):
    return client.get("/api/v1/ports", {"q": query}).json()["results"]


@pytest.mark.parametrize(
    ("query", "city", "region"),
    [
        ("munchen", "Munich", "Bavaria"),
        ("München, Germany", "Munich", "Bavaria"),
        ("muenchen", "Munich", "Bavaria"),
        ("NYC", "New York City", "New York"),
        ("sf", "San Francisco", "California"),
        ("LA", "Los Angeles", "California"),
        ("new york", "New York City", "New York"),
        ("portland me", "Portland", "Maine"),
        ("portland maine", "Portland", "Maine"),
        ("Portland, OR", "Portland", "Oregon"),
        ("Portland, Oregon, USA", "Portland", "Oregon"),
        ("portl", "Portland", "Oregon"),
        ("st louis", "St. Louis", "Missouri"),
        ("Saint Louis, Missouri", "St. Louis", "Missouri"),
        ("ft worth", "Fort Worth", "Texas"),
        ("san jose ca", "San Jose", "California"),
        ("washington d.c.", "Washington", "District of Columbia"),
        ("london on", "London", "Ontario"),
        ("london uk", "London", "England"),
        ("sao paulo", "São Paulo", "São Paulo"),
        ("bombay", "Mumbai", "Maharashtra"),
        ("Москва", "Moscow", "Moscow"),
        ("東京", "Tokyo", "Tokyo"),
    ],
)
def test_common_spelling_finds_the_city_first(client, query, city, region):
    first_port = search_ports(client, query)[0]

    assert (first_port["city"], first_port["region"]) == (city, region)


def test_cities_of_one_name_are_listed_largest_first(client):
    regions = [port["region"] for port in search_ports(client, "springfield")]

    assert regions[:3] == ["Missouri", "Massachusetts", "Illinois"]


def test_exact_name_precedes_a_larger_partial_match(client):
    assert search_ports(client, "york")[0]["city"] == "York"


def test_search_is_public_and_replies_with_one_page(client):
    response = client.get("/api/v1/ports", {"q": "nyc"})

    assert response.json() == {
        "results": [
            {
                "id": "5128581",
                "city": "New York City",
                "region": "New York",
                "country": "United States",
                "timeZone": "America/New_York",
            }
        ],
        "next": None,
    }


def test_blank_query_finds_nothing(client):
    assert search_ports(client, "  ") == []


def test_every_port_has_an_iana_time_zone():
    assert set(Port.objects.values_list("time_zone", flat=True)) <= available_timezones()


@pytest.mark.parametrize(
    ("lat", "lng", "city"),
    [(52.52, 13.405, "Berlin"), (37.8, -122.27, "Oakland"), (90, 0, "Longyearbyen")],
)
def test_nearest_port_is_the_city_rather_than_a_district(api_client, lat, lng, city):
    response = api_client.get("/api/v1/ports/nearest", {"lat": lat, "lng": lng})

    assert response.json()["city"] == city


def test_admin_autocomplete_accepts_common_spellings(staff_client):
    field = {"app_label": "catalog", "model_name": "artist", "field_name": "home_port"}

    response = staff_client.get(reverse("admin:autocomplete"), {**field, "term": "munchen"})

    assert response.json()["results"][0]["text"] == "Munich, Bavaria"


def test_a_city_that_shares_its_regions_name_is_labelled_with_its_country():
    assert str(Port.objects.get(city="Lisbon", region="Lisbon")) == "Lisbon, Portugal"


def test_a_label_with_a_country_finds_its_city(api_client):
    assert search_ports(api_client, "Lisbon, Portugal")[0]["city"] == "Lisbon"
