from dataclasses import dataclass
from typing import NamedTuple

from django.conf import settings
from django.db.models import F

from portside.accounts.models import User
from portside.achievements.selectors import get_listener_percentile
from portside.catalog.models import Artist
from portside.catalog.selectors import list_visible_artists, list_visible_tracks
from portside.catalog.summaries import (
    ALBUM_ROWS,
    TRACK_ROWS,
    AlbumSummary,
    TrackSummary,
    summarize_albums,
    summarize_tracks,
)
from portside.common.errors import NotFoundError
from portside.common.money import format_cents
from portside.crews.models import Crew
from portside.crews.selectors import has_crew_access
from portside.shows.models import Show
from portside.shows.selectors import SHOW_SUMMARY_FIELDS, annotate_viewer_state, list_upcoming_shows

TRACK_COUNT = 10
ALBUM_COUNT = 50
SHOW_COUNT = 30


class CrewCard(NamedTuple):
    is_member: bool
    web_price_label: str | None


@dataclass(frozen=True, kw_only=True)
class ArtistProfile:
    artist: Artist
    tracks: list[TrackSummary]
    track_count: int
    albums: list[AlbumSummary]
    shows: list[Show]
    has_crew: bool
    crew_enabled: bool
    crew: CrewCard | None
    percentile: int | None


def get_artist_profile(*, artist_id: int, viewer: User | None) -> ArtistProfile:
    """Without a viewer, crew and percentile are None and shows carry no viewer state."""
    artists = list_visible_artists().select_related("home_port", "crew")
    artist = artists.filter(id=artist_id).first()
    if artist is None:
        raise NotFoundError("This artist isn’t available.")
    tracks = TRACK_ROWS.filter(artist=artist).order_by("-album_id", "position", "id")
    albums = ALBUM_ROWS.filter(artist=artist).order_by(
        F("release_date").desc(nulls_last=True), "-id"
    )
    shows = list_upcoming_shows().filter(artist=artist).only(*SHOW_SUMMARY_FIELDS)
    if viewer:
        shows = annotate_viewer_state(shows=shows, user=viewer)
    crew: Crew | None = getattr(artist, "crew", None)
    return ArtistProfile(
        artist=artist,
        tracks=summarize_tracks(tracks[:TRACK_COUNT]),
        track_count=list_visible_tracks().filter(artist=artist).count(),
        albums=summarize_albums(albums[:ALBUM_COUNT]),
        shows=list(shows[:SHOW_COUNT]),
        has_crew=crew is not None,
        crew_enabled=crew is not None and crew.is_enabled,
        crew=find_crew_card(crew=crew, viewer=viewer) if crew and viewer else None,
        percentile=get_listener_percentile(user=viewer, artist=artist) if viewer else None,
    )


def find_crew_card(*, crew: Crew, viewer: User) -> CrewCard | None:
    """A Crew that has stopped selling keeps its card for the remaining members."""
    is_member = has_crew_access(user=viewer, artist_id=crew.artist_id)
    if not crew.is_enabled and not is_member:
        return None
    shows_price = crew.is_enabled and settings.SHOW_PURCHASE_LINKS
    price_label = f"{format_cents(crew.price_cents).removesuffix('.00')} a month"
    return CrewCard(is_member=is_member, web_price_label=price_label if shows_price else None)
