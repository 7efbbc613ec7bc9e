from dataclasses import dataclass
from datetime import timedelta
from typing import NamedTuple

from django.utils import timezone

from portside.accounts.models import User
from portside.achievements.challenges import ChallengeProgress
from portside.achievements.selectors import get_streak, list_challenge_progress
from portside.achievements.streaks import Streak
from portside.catalog.selectors import list_visible_tracks
from portside.catalog.summaries import AlbumSummary, ArtistReference, ArtistSummary, TrackSummary
from portside.common.expressions import CurrentTime
from portside.discovery.selectors.local_artists import (
    NearbyPort,
    list_featured_artists,
    list_nearby_ports,
)
from portside.discovery.selectors.port_report import ReportTeaser, find_report_teaser
from portside.plays.selectors import list_recent_tracks
from portside.ports.models import Port
from portside.shows.models import Show
from portside.shows.selectors import SHOW_SUMMARY_FIELDS, list_touring_shows

RECENT_TRACK_COUNT = 10
TOURING_ARTIST_COUNT = 10
# Larger than TOURING_ARTIST_COUNT, because an artist can play a port several times.
TOURING_SHOW_SCAN_COUNT = 20
NEW_RELEASE_DURATION = timedelta(days=7)

# One row per track that listeners outside the Crew can play, latest first.
PUBLIC_RELEASE_ROWS = (
    list_visible_tracks()
    .exclude(early_crew_until__gt=CurrentTime())
    .order_by("-release_at", "-id")
    .values_list(
        "release_at",
        "album_id",
        "album__title",
        "album__artwork_key",
        "album__release_date",
        "artist_id",
        "artist__name",
        named=True,
    )
)


class FeaturedAlbum(NamedTuple):
    album: AlbumSummary
    is_new: bool


@dataclass(frozen=True, kw_only=True)
class Home:
    port: Port | None
    local_artists: list[ArtistSummary]
    featured_album: FeaturedAlbum | None
    touring_shows: list[Show]
    recent_tracks: list[TrackSummary]
    streak: Streak
    challenges: list[ChallengeProgress]
    port_report: ReportTeaser | None
    nearby_ports: list[NearbyPort]


def get_home(*, user: User) -> Home:
    port = user.port
    local_artists = list_featured_artists(port=port) if port else []
    return Home(
        port=port,
        local_artists=local_artists,
        featured_album=find_featured_album(artists=local_artists),
        touring_shows=list_next_touring_shows(port=port) if port else [],
        recent_tracks=list_recent_tracks(user=user, limit=RECENT_TRACK_COUNT),
        streak=get_streak(user=user),
        challenges=list_challenge_progress(user=user),
        port_report=find_report_teaser(port=port) if port else None,
        nearby_ports=list_nearby_ports(port=port) if port and not local_artists else [],
    )


def find_featured_album(*, artists: list[ArtistSummary]) -> FeaturedAlbum | None:
    row = PUBLIC_RELEASE_ROWS.filter(artist__in=[artist.id for artist in artists]).first()
    if row is None or row.release_at is None:
        return None
    album = AlbumSummary(
        id=row.album_id,
        title=row.album__title,
        artwork_key=row.album__artwork_key,
        release_date=row.album__release_date,
        artist=ArtistReference(row.artist_id, row.artist__name),
    )
    return FeaturedAlbum(album, is_new=timezone.now() - row.release_at < NEW_RELEASE_DURATION)


def list_next_touring_shows(*, port: Port) -> list[Show]:
    """Return each touring artist's next show in port, soonest first."""
    shows_by_artist: dict[int, Show] = {}
    shows = list_touring_shows(port=port).only(*SHOW_SUMMARY_FIELDS)
    for show in shows[:TOURING_SHOW_SCAN_COUNT]:
        shows_by_artist.setdefault(show.artist_id, show)
    return list(shows_by_artist.values())[:TOURING_ARTIST_COUNT]
