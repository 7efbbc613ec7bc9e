"""Distances on a spherical Earth."""

from math import asin, cos, degrees, pi, radians, sin, sqrt
from typing import NamedTuple

from django.db.models import Q

EARTH_RADIUS_KM = 6371
MAX_DISTANCE_KM = pi * EARTH_RADIUS_KM


class Coordinate(NamedTuple):
    lat: float
    lng: float


def get_distance_km(start: Coordinate, end: Coordinate) -> float:
    haversine = (
        sin(radians(end.lat - start.lat) / 2) ** 2
        + cos(radians(start.lat))
        * cos(radians(end.lat))
        * sin(radians(end.lng - start.lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * asin(sqrt(min(haversine, 1)))


def build_bounding_box_filter(*, center: Coordinate, radius_km: float) -> Q:
    """Return a filter on lat and lng that includes every point within radius_km of center."""
    lat_offset = degrees(radius_km / EARTH_RADIUS_KM)
    lat_filter = Q(lat__range=(center.lat - lat_offset, center.lat + lat_offset))
    includes_pole = abs(center.lat) + lat_offset >= 90
    if includes_pole:
        return lat_filter
    lng_offset = degrees(asin(min(sin(radians(lat_offset)) / cos(radians(center.lat)), 1)))
    west, east = center.lng - lng_offset, center.lng + lng_offset
    # The last two conditions match only when the box crosses the date line.
    return lat_filter & (
        Q(lng__range=(west, east)) | Q(lng__gte=west + 360) | Q(lng__lte=east - 360)
    )
