"""Every studio view gets the signed-in artist, and looks rows up only through that artist."""

from functools import wraps
from typing import Any

from django.http import HttpRequest, HttpResponseBase
from django.shortcuts import get_object_or_404, redirect

from portside.catalog.models import Album, Artist, Track
from portside.website.authentication import View, get_signed_in_user, require_sign_in


def find_own_artist(request: HttpRequest) -> Artist | None:
    artists = Artist.objects.select_related("home_port")
    return artists.filter(user=get_signed_in_user(request)).first()


def require_artist(view: View) -> View:
    """Pass the user's Artist to view as artist, or send the user to create one."""

    @wraps(view)
    def run_view(request: HttpRequest, **kwargs: Any) -> HttpResponseBase:
        artist = find_own_artist(request)
        if artist is None:
            return redirect("studio:create-profile")
        return view(request, artist=artist, **kwargs)

    return require_sign_in(run_view)


def get_own_album(*, artist: Artist, album_id: int) -> Album:
    return get_object_or_404(artist.albums.all(), id=album_id)


def get_own_track(*, artist: Artist, track_id: int) -> Track:
    return get_object_or_404(artist.tracks.select_related("album"), id=track_id)
