"""{% load track_rows %}: the track_list tag.

A template reads a key of a flat context several times faster than it runs a lookup chain or a tag.
"""

from collections.abc import Collection, Container
from datetime import datetime
from typing import Any, TypedDict

from django import template
from django.utils.html import escape

from portside.accounts.models import User
from portside.catalog.selectors import is_crew_only
from portside.catalog.summaries import TrackSummary
from portside.library.models import Playlist
from portside.library.selectors import filter_liked_track_ids
from portside.website.templatetags.website import format_duration, get_artwork_url, render_artwork

register = template.Library()


class TrackRow(TypedDict):
    id: int
    # Escaped in advance, because a row displays it five times.
    title: str
    artist_id: int
    artist_name: str
    album_id: int
    album_title: str
    duration_sec: int
    duration_text: str
    artwork_url: str
    artwork_html: str
    early_crew_until: datetime | None
    is_locked: bool
    is_liked: bool


@register.inclusion_tag("website/player/track_list.html", name="track_list", takes_context=True)
def get_track_list_context(
    context: template.Context,
    tracks: Collection[TrackSummary],
    is_numbered: bool = False,
    playlist: Playlist | None = None,
) -> dict[str, Any]:
    """is_numbered replaces covers with numbers, and playlist makes the rows movable."""
    user = context["signed_in_user"]
    return {
        "rows": list_track_rows(
            tracks=tracks, user=user, crew_artist_ids=context["crew_artist_ids"]
        ),
        "is_signed_in": user is not None,
        "is_numbered": is_numbered,
        "playlist_id": playlist and playlist.id,
        "page_path": context["request"].path,
    }


def list_track_rows(
    *, tracks: Collection[TrackSummary], user: User | None, crew_artist_ids: Container[int]
) -> list[TrackRow]:
    track_ids = [track.id for track in tracks]
    liked_track_ids = filter_liked_track_ids(user=user, track_ids=track_ids) if user else set()
    return [
        TrackRow(
            id=track.id,
            title=escape(track.title),
            artist_id=track.artist.id,
            artist_name=track.artist.name,
            album_id=track.album.id,
            album_title=track.album.title,
            duration_sec=track.duration_sec,
            duration_text=format_duration(track.duration_sec),
            artwork_url=get_artwork_url(track.album.artwork_key, "medium"),
            artwork_html=render_artwork(track.album.artwork_key),
            early_crew_until=track.early_crew_until,
            is_locked=is_crew_only(early_crew_until=track.early_crew_until)
            and track.artist.id not in crew_artist_ids,
            is_liked=track.id in liked_track_ids,
        )
        for track in tracks
    ]
