from dataclasses import dataclass
from functools import partial

from portside.catalog.models import Album, Artist, Track
from portside.catalog.selectors import (
    ALBUM_SUMMARY_FIELDS,
    ARTIST_SUMMARY_FIELDS,
    TRACK_SUMMARY_FIELDS,
    list_visible_albums,
    list_visible_artists,
    list_visible_tracks,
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
    artists: list[Artist]
    albums: list[Album]
    tracks: list[Track]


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
    return SearchResults(
        artists=search(
            kind=DocumentKind.ARTIST,
            queryset=list_visible_artists().only(*ARTIST_SUMMARY_FIELDS),
            limit=ARTIST_RESULT_COUNT,
        ),
        albums=search(
            kind=DocumentKind.ALBUM,
            queryset=list_visible_albums().only(*ALBUM_SUMMARY_FIELDS),
            limit=ALBUM_RESULT_COUNT,
        ),
        tracks=search(
            kind=DocumentKind.TRACK,
            queryset=list_visible_tracks().only(*TRACK_SUMMARY_FIELDS),
            limit=TRACK_RESULT_COUNT,
        ),
    )
