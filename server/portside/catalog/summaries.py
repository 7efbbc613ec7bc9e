"""Visible artists, albums and tracks as lists display them.

A summary loads about three times faster than a model instance with its related instances.
Filter one of the *_ROWS querysets, and pass the result to the matching function.
"""

from collections.abc import Iterable, Sequence
from datetime import date, datetime
from typing import Any, NamedTuple

from portside.catalog.selectors import (
    ARTIST_SUMMARY_FIELDS,
    TRACK_SUMMARY_FIELDS,
    list_visible_albums,
    list_visible_artists,
    list_visible_tracks,
)

ARTIST_ROWS = list_visible_artists().values_list("id", *ARTIST_SUMMARY_FIELDS, named=True)
ALBUM_ROWS = list_visible_albums().values_list(
    "id", "title", "artwork_key", "release_date", "artist_id", "artist__name", named=True
)
TRACK_ROWS = list_visible_tracks().values_list(
    "id", "artist_id", "album_id", *TRACK_SUMMARY_FIELDS, named=True
)


class ArtistReference(NamedTuple):
    id: int
    name: str


class AlbumReference(NamedTuple):
    id: int
    title: str
    artwork_key: str


class ArtistSummary(NamedTuple):
    id: int
    name: str
    artwork_key: str


class AlbumSummary(NamedTuple):
    id: int
    title: str
    artwork_key: str
    release_date: date | None
    artist: ArtistReference


class TrackSummary(NamedTuple):
    id: int
    title: str
    duration_sec: int
    early_crew_until: datetime | None
    artist: ArtistReference
    album: AlbumReference


def summarize_artists(rows: Iterable[Any]) -> list[ArtistSummary]:
    return [ArtistSummary(*row) for row in rows]


def summarize_albums(rows: Iterable[Any]) -> list[AlbumSummary]:
    return [
        AlbumSummary(
            id=row.id,
            title=row.title,
            artwork_key=row.artwork_key,
            release_date=row.release_date,
            artist=ArtistReference(row.artist_id, row.artist__name),
        )
        for row in rows
    ]


def summarize_tracks(rows: Iterable[Any]) -> list[TrackSummary]:
    return [
        TrackSummary(
            id=row.id,
            title=row.title,
            duration_sec=row.duration_sec,
            early_crew_until=row.early_crew_until,
            artist=ArtistReference(row.artist_id, row.artist__name),
            album=AlbumReference(row.album_id, row.album__title, row.album__artwork_key),
        )
        for row in rows
    ]


def load_visible_tracks(*, track_ids: Sequence[int]) -> list[TrackSummary]:
    """Return the visible tracks among track_ids, in that order."""
    tracks = {track.id: track for track in summarize_tracks(TRACK_ROWS.filter(id__in=track_ids))}
    return [tracks[track_id] for track_id in track_ids if track_id in tracks]
