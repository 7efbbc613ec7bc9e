"""The library's pages. Their scripts make changes through the API and then fetch the page again."""

from typing import Any
from uuid import UUID

from django.core.paginator import Paginator
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, render
from django.views.decorators.http import require_POST, require_safe

from portside.catalog.summaries import load_visible_tracks
from portside.discovery.selectors.catalog_search import search_catalog
from portside.library import selectors
from portside.library.services import downloads
from portside.plays.selectors import list_recent_tracks
from portside.search.query import QUERY_MAX_LENGTH
from portside.website.authentication import get_signed_in_user, require_sign_in
from portside.website.page_context import get_money_context, get_player_context

PAGE_SIZE = 50


def render_section(request: HttpRequest, section_name: str, **context: Any) -> HttpResponse:
    user = get_signed_in_user(request)
    context |= get_player_context(user=user) | get_money_context(user=user)
    context |= {"section_name": section_name, "query_max_length": QUERY_MAX_LENGTH}
    return render(request, f"website/library/{section_name}.html", context)


@require_sign_in
@require_safe
def show_likes(request: HttpRequest) -> HttpResponse:
    # Pages include unavailable tracks, because counting without them reads every liked track.
    track_ids = get_signed_in_user(request).likes.order_by("-id").values_list("track_id", flat=True)
    page = Paginator(track_ids, PAGE_SIZE).get_page(request.GET.get("page"))
    tracks = load_visible_tracks(track_ids=list(page))
    unavailable_count = len(page) - len(tracks)
    return render_section(
        request, "likes", page=page, tracks=tracks, unavailable_count=unavailable_count
    )


@require_sign_in
@require_safe
def show_playlists(request: HttpRequest) -> HttpResponse:
    playlists = list(selectors.list_playlists(user=get_signed_in_user(request)))
    summaries = selectors.summarize_playlists(playlists=playlists)
    return render_section(request, "playlists", summaries=summaries)


@require_sign_in
@require_safe
def show_playlist(request: HttpRequest, playlist_id: int) -> HttpResponse:
    playlist = selectors.get_playlist(user=get_signed_in_user(request), playlist_id=playlist_id)
    detail = selectors.get_playlist_detail(playlist=playlist)
    return render_section(request, "playlist", playlist=playlist, summary=detail)


@require_sign_in
@require_safe
def show_downloads(request: HttpRequest) -> HttpResponse:
    user_downloads = selectors.list_user_downloads(user=get_signed_in_user(request))
    page = Paginator(user_downloads, PAGE_SIZE).get_page(request.GET.get("page"))
    tracks = load_visible_tracks(track_ids=[download["track_id"] for download in page])
    tracks_by_id = {track.id: track for track in tracks}
    for download in page:
        download["track"] = tracks_by_id.get(download["track_id"])
    return render_section(request, "downloads", page=page)


@require_sign_in
@require_POST
def remove_download(request: HttpRequest, device_id: UUID, track_id: int) -> HttpResponse:
    """The API's endpoint removes only the calling device's downloads."""
    user = get_signed_in_user(request)
    session = get_object_or_404(user.device_sessions, id=device_id)
    downloads.remove_download(user=user, track_id=track_id, session=session)
    return HttpResponse(status=204)


@require_sign_in
@require_safe
def show_search(request: HttpRequest) -> HttpResponse:
    user = get_signed_in_user(request)
    query = request.GET.get("q", "").replace("\x00", " ").strip()[:QUERY_MAX_LENGTH]
    if not query:
        return render_section(request, "search", recent_tracks=list_recent_tracks(user=user))
    results = search_catalog(query=query, port=user.port)
    return render_section(request, "search", query=query, results=results)
