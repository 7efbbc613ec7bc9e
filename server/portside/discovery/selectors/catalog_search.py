from dataclasses import dataclass
from functools import partial

from portside.catalog.summaries import (
    ALBUM_ROWS,
    ARTIST_ROWS,
    TRACK_ROWS,
    AlbumSummary,
    ArtistSummary,
    TrackSummary,
    summarize_albums,
    summarize_artists,
    summarize_tracks,
)
from portside.ports.models import Port
from portside.search.models import DocumentKind
from portside.search.query import Boost, search_documents
from portside.shows.selectors import list_touring_shows

ARTIST_RESULT_COUNT = 10
ALBUM_RESULT_COUNT = 10
TRACK_RESULT_COUNT = 20


@dataclass(frozen=True, kw_only=True)
class SearchResults:
    artists: list[ArtistSummary]
    albums: list[AlbumSummary]
    tracks: list[TrackSummary]


def search_catalog(*, query: str, port: Port | None, port_only: bool = False) -> SearchResults:
    """Search the visible catalog. Artists touring through port come first, then its own.

    port_only keeps only the music of artists whose home is port.
    """
    if port is None:
        if port_only:
            return SearchResults(artists=[], albums=[], tracks=[])
        search = partial(search_documents, query=query)
    elif port_only:
        search = partial(search_documents, query=query, port_id=port.id)
    else:
        touring_shows = list_touring_shows(port=port).order_by()
        touring_ids = set(touring_shows.values_list("artist_id", flat=True))
        boost = Boost(artist_ids=touring_ids, port_id=port.id)
        search = partial(search_documents, query=query, boost=boost)
    artists = search(kind=DocumentKind.ARTIST, queryset=ARTIST_ROWS, limit=ARTIST_RESULT_COUNT)
    albums = search(kind=DocumentKind.ALBUM, queryset=ALBUM_ROWS, limit=ALBUM_RESULT_COUNT)
    tracks = search(kind=DocumentKind.TRACK, queryset=TRACK_ROWS, limit=TRACK_RESULT_COUNT)
    return SearchResults(
        artists=summarize_artists(artists),
        albums=summarize_albums(albums),
        tracks=summarize_tracks(tracks),
    )
