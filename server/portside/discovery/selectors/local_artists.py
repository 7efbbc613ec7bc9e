"""The artists whose home is a port."""

from datetime import date, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from django.db.models import Exists, OuterRef, QuerySet
from django.utils import timezone

from portside.catalog.models import Artist
from portside.catalog.selectors import (
    ARTIST_SUMMARY_FIELDS,
    list_visible_artists,
    list_visible_tracks,
)
from portside.catalog.summaries import ARTIST_ROWS, ArtistSummary, summarize_artists
from portside.common.expressions import CurrentTime
from portside.ports.models import Port
from portside.ports.selectors import list_nearest_ports

ROTATION_SIZE = 12
NEW_ARTIST_COUNT = 3
NEW_ARTIST_DURATION = timedelta(days=14)
NEARBY_PORT_COUNT = 3
NEARBY_PORT_ARTIST_COUNT = 6

NEW_ARTIST_ROWS = ARTIST_ROWS.filter(
    Exists(list_visible_tracks().filter(artist=OuterRef("pk"))),
    created_at__gt=CurrentTime(-NEW_ARTIST_DURATION),
).order_by("-created_at", "-id")


class NearbyPort(NamedTuple):
    port: Port
    distance_km: int
    artists: list[ArtistSummary]


def list_local_artists(*, port: Port) -> QuerySet[Artist]:
    return list_visible_artists().filter(home_port=port).only(*ARTIST_SUMMARY_FIELDS)


def list_featured_artists(*, port: Port) -> list[ArtistSummary]:
    """Return the newest artists of port who have music, then today's part of the rotation."""
    new_artists = summarize_artists(NEW_ARTIST_ROWS.filter(home_port=port)[:NEW_ARTIST_COUNT])
    today = timezone.localdate(timezone=ZoneInfo(port.time_zone))
    return list(dict.fromkeys(new_artists + list_rotated_artists(port=port, day=today)))


def list_rotated_artists(*, port: Port, day: date) -> list[ArtistSummary]:
    """Return a window of port's artists that advances each day and wraps around."""
    artists = ARTIST_ROWS.filter(home_port=port).order_by("id")
    artist_count = artists.count()
    if artist_count == 0:
        return []
    # When all artists fit in the window, the rotation only changes which one is first.
    daily_step = ROTATION_SIZE if artist_count > ROTATION_SIZE else 1
    start = day.toordinal() * daily_step % artist_count
    window = summarize_artists(artists[start : start + ROTATION_SIZE])
    wrapped_count = min(ROTATION_SIZE, artist_count) - len(window)
    return window + summarize_artists(artists[:wrapped_count])


def list_nearby_ports(*, port: Port) -> list[NearbyPort]:
    """Return the other ports with artists that are nearest to port, nearest first."""
    home_port_ids = list_visible_artists().values("home_port")
    candidates = Port.objects.filter(id__in=home_port_ids).exclude(id=port.id)
    return [
        NearbyPort(
            port=nearby_port,
            distance_km=round(distance_km),
            artists=summarize_artists(
                ARTIST_ROWS.filter(home_port=nearby_port).order_by("-id")[:NEARBY_PORT_ARTIST_COUNT]
            ),
        )
        for nearby_port, distance_km in list_nearest_ports(
            origin=port, candidates=candidates, limit=NEARBY_PORT_COUNT
        )
    ]
