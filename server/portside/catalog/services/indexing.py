"""Keeps the search index current. Search applies the visibility rule when it reads."""

from collections.abc import Iterable

from portside.catalog.models import Album, Artist, Track, TrackStatus
from portside.search.index import Document, index_document, index_documents
from portside.search.models import DocumentKind


def index_artist(*, artist: Artist) -> None:
    """Index artist with every release, whose documents hold the artist's name and port."""
    index_document(
        kind=DocumentKind.ARTIST,
        document_id=artist.id,
        text=artist.name,
        artist_id=artist.id,
        port_id=artist.home_port_id,
    )
    index_releases(artist=artist, tracks=artist.tracks.select_related("album"))


def index_album(*, album: Album) -> None:
    tracks = Track.objects.filter(album=album).select_related("album")
    index_releases(artist=Artist.objects.get(id=album.artist_id), tracks=tracks)


def index_releases(*, artist: Artist, tracks: Iterable[Track]) -> None:
    released_tracks = [track for track in tracks if track.status != TrackStatus.DRAFT]
    index_documents(
        kind=DocumentKind.TRACK,
        documents=[build_document(artist=artist, item=track) for track in released_tracks],
    )
    albums = {track.album for track in released_tracks}
    index_documents(
        kind=DocumentKind.ALBUM,
        documents=[build_document(artist=artist, item=album) for album in albums],
    )


def build_document(*, artist: Artist, item: Album | Track) -> Document:
    return Document(
        document_id=item.id,
        text=item.title,
        context=artist.name,
        artist_id=artist.id,
        port_id=artist.home_port_id,
    )
