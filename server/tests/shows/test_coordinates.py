import pytest
from hypothesis import HealthCheck, given, settings, strategies

from portside.common.errors import ServiceError
from portside.shows.coordinates import parse_coordinates


@pytest.mark.parametrize(
    "text",
    [
        "45.5231, -122.6765",
        "45.5231,-122.6765",
        " 45.5231\t-122.6765\n",
        "(45.5231, −122.6765)",
        "45,5231, -122,6765",
        "45,5231;-122,6765",
        "45,5231 -122,6765",
        "45.5231° N, 122.6765° W",
        "45.5231n 122.6765w",
        "122.6765 W, 45.5231 N",
        "45°31'23.2\"N 122°40'35.4\"W",
        "45°31'23.2\"N122°40'35.4\"W",
        "45º 31′ 23.2″ N, 122º 40′ 35.4″ W",
        "N 45° 31.386' W 122° 40.590'",
        "45.5231° -122.6765°",
        "N 45° 31.386 W 122° 40.590",
        "Latitude: 45.5231 Longitude: -122.6765",
        "geo:45.5231,-122.6765?z=16",
        "https://www.google.com/maps/@45.5231,-122.6765,17z",
        "https://www.google.com/maps/place/Hall/@45.6,-122.9,12z/data=!8m2!3d45.5231!4d-122.6765",
        "https://www.google.com/maps/search/?api=1&query=45.5231%2C-122.6765",
        "https://maps.apple.com/?q=Hall&ll=45.5231,-122.6765",
        "https://maps.apple.com/place?coordinate=45.5231,-122.6765&name=Hall",
        "https://www.openstreetmap.org/#map=17/45.5231/-122.6765",
        "https://www.openstreetmap.org/?mlat=45.5231&mlon=-122.6765#map=12/45.6/-122.9",
    ],
)
def test_pasted_forms_give_the_same_coordinates(text):
    assert parse_coordinates(text) == pytest.approx((45.5231, -122.6765), abs=0.0001)


def test_a_second_angle_is_not_read_as_the_minutes_of_the_first():
    assert parse_coordinates("52.52° 13.405°") == (52.52, 13.405)


def test_a_negative_angle_below_one_degree_keeps_its_sign():
    assert parse_coordinates("51°30', -0°6'") == pytest.approx((51.5, -0.1))


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("https://maps.app.goo.gl/AbC123", "coordinates_invalid"),
        ("12 Harbour Street", "coordinates_invalid"),
        ("45.5231", "coordinates_invalid"),
        ("nan, nan", "coordinates_invalid"),
        pytest.param("1" * 100_000, "coordinates_invalid", id="oversized"),
        ("-122.6765, 45.5231", "coordinates_out_of_range"),
    ],
)
def test_unusable_text_is_refused(text, expected_code):
    with pytest.raises(ServiceError) as refusal:
        parse_coordinates(text)

    assert refusal.value.code == expected_code


@settings(deadline=None, derandomize=True, suppress_health_check=[HealthCheck.too_slow])
@given(strategies.floats(-90, 90), strategies.floats(-180, 180))
def test_formatted_coordinates_are_read_back(lat, lng):
    assert parse_coordinates(f"{lat:.7f}, {lng:.7f}") == pytest.approx((lat, lng), abs=1e-6)
