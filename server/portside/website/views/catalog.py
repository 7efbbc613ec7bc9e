"""Public pages for artists, albums and shows, which the app's share buttons link to."""

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.http import require_safe

from portside.catalog.selectors import get_album_detail
from portside.catalog.summaries import ALBUM_ROWS, summarize_albums
from portside.discovery.selectors.artist_profile import get_artist_profile
from portside.shows.selectors import get_visible_show
from portside.website.authentication import find_signed_in_user
from portside.website.page_context import get_player_context

OTHER_ALBUM_COUNT = 6


@require_safe
def show_artist(request: HttpRequest, artist_id: int) -> HttpResponse:
    # The page displays no percentile, RSVP or hot vote, so it needs no viewer.
    profile = get_artist_profile(artist_id=artist_id, viewer=None)
    context = {
        "profile": profile,
        "artist": profile.artist,
        **get_player_context(user=find_signed_in_user(request)),
    }
    return render(request, "website/catalog/artist.html", context)


@require_safe
def show_album(request: HttpRequest, album_id: int) -> HttpResponse:
    album, tracks = get_album_detail(album_id=album_id)
    other_albums = ALBUM_ROWS.filter(artist=album.artist).exclude(id=album.id).order_by("-id")
    context = {
        "album": album,
        "tracks": tracks,
        "total_seconds": sum(track.duration_sec for track in tracks),
        "other_albums": summarize_albums(other_albums[:OTHER_ALBUM_COUNT]),
        **get_player_context(user=find_signed_in_user(request)),
    }
    return render(request, "website/catalog/album.html", context)


@require_safe
def show_listing(request: HttpRequest, show_id: int) -> HttpResponse:
    context = {
        "show": get_visible_show(show_id=show_id),
        **get_player_context(user=find_signed_in_user(request)),
    }
    return render(request, "website/catalog/show.html", context)
