from math import pi, sqrt

from django.db.models import QuerySet

from portside.ports.geography import (
    MAX_DISTANCE_KM,
    Coordinate,
    build_bounding_box_filter,
    get_distance_km,
)
from portside.ports.models import Port
from portside.search.models import DocumentKind
from portside.search.query import search_documents

SEARCH_RESULT_COUNT = 20
INITIAL_SEARCH_RADIUS_KM = 40
URBAN_POPULATION_PER_SQUARE_KM = 10_000


def search_ports(*, query: str, limit: int = SEARCH_RESULT_COUNT) -> list[Port]:
    """Return the ports named exactly query, then partial matches; each group largest first."""
    return search_documents(
        kind=DocumentKind.PORT, query=query, queryset=Port.objects.all(), limit=limit
    )


def find_nearest_port(*, coordinate: Coordinate) -> Port | None:
    """Return the port whose estimated edge is nearest to coordinate.

    GeoNames also lists districts. Measuring to the center would suggest Mitte instead of Berlin.
    """
    radius_km = INITIAL_SEARCH_RADIUS_KM
    while radius_km < 2 * MAX_DISTANCE_KM:
        ports = Port.objects.filter(
            build_bounding_box_filter(center=coordinate, radius_km=radius_km)
        )
        edge_distances_km = {
            port_id: distance_km - estimate_city_radius_km(population)
            for port_id, lat, lng, population in ports.values_list("id", "lat", "lng", "population")
            if (distance_km := get_distance_km(coordinate, Coordinate(lat, lng))) <= radius_km
        }
        if edge_distances_km:
            return Port.objects.get(id=min(edge_distances_km, key=edge_distances_km.__getitem__))
        radius_km *= 2
    return None


def estimate_city_radius_km(population: int) -> float:
    return sqrt(population / URBAN_POPULATION_PER_SQUARE_KM / pi)


def list_nearest_ports(
    *, origin: Port, candidates: QuerySet[Port], limit: int
) -> list[tuple[Port, float]]:
    """Return (port, distance in km) for the limit candidates nearest to origin, nearest first."""
    coordinate = Coordinate(origin.lat, origin.lng)
    nearest = sorted(
        (get_distance_km(coordinate, Coordinate(lat, lng)), port_id)
        for port_id, lat, lng in candidates.values_list("id", "lat", "lng")
    )[:limit]
    ports_by_id = Port.objects.in_bulk([port_id for _, port_id in nearest])
    return [(ports_by_id[port_id], distance_km) for distance_km, port_id in nearest]
