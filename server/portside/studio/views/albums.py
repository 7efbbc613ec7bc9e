from django.contrib import messages
from django.core.paginator import Paginator
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render
from django.utils import timezone
from django.views.decorators.http import require_POST, require_safe

from portside.catalog.models import Album, Artist
from portside.catalog.services.albums import create_album, rename_album
from portside.catalog.services.artwork import set_artwork
from portside.catalog.services.releases import (
    get_release_instant,
    publish_album,
    reschedule_album,
    restore_tracks,
    take_down_tracks,
)
from portside.studio.access import get_own_album, require_artist
from portside.studio.album_page import get_album_context
from portside.studio.forms import AlbumForm, PublishForm
from portside.studio.labels import get_album_label
from portside.uploads.services import MAX_FILE_BYTES, delete_draft_album
from portside.website.form_errors import add_refusal_to_form, add_refusal_to_messages

ALBUMS_PER_PAGE = 24


@require_safe
@require_artist
def show_albums(request: HttpRequest, artist: Artist) -> HttpResponse:
    albums = artist.albums.prefetch_related("tracks").order_by("-id")
    page = Paginator(albums, ALBUMS_PER_PAGE).get_page(request.GET.get("page"))
    items = [(album, get_album_label(list(album.tracks.all()))) for album in page]
    return render(request, "studio/albums.html", {"artist": artist, "page": page, "items": items})


@require_POST
@require_artist
def start_album(request: HttpRequest, artist: Artist) -> HttpResponse:
    untouched_drafts = artist.albums.filter(title="", tracks=None, uploads=None)
    album = untouched_drafts.first() or create_album(artist=artist)
    return redirect("studio:album", album.id)


@require_artist
def edit_album(request: HttpRequest, artist: Artist, album_id: int) -> HttpResponse:
    """Both buttons save the details, so that publishing loses no typed title."""
    album = get_own_album(artist=artist, album_id=album_id)
    is_publishing = request.POST.get("action") == "publish"
    initial = {"title": album.title, "release_date": album.release_date}
    details_form = AlbumForm(request.POST or None, request.FILES or None, initial=initial)
    publish_form = PublishForm(request.POST if is_publishing else None, prefix="publish")
    if album.release_date is None:
        del details_form.fields["release_date"]
    if not hasattr(artist, "crew"):
        del publish_form.fields["early_access"]

    if details_form.is_valid():
        with add_refusal_to_form(details_form):
            save_details(album=album, form=details_form)
    if details_form.is_valid() and not is_publishing:
        messages.success(request, "Release saved.")
        return redirect("studio:album", album.id)
    if details_form.is_valid() and publish_form.is_valid():
        with add_refusal_to_form(publish_form):
            publish_drafts(album=album, form=publish_form)
            is_scheduled = album.tracks.filter(release_at__gt=timezone.now()).exists()
            outcome = "scheduled" if is_scheduled else "published"
            messages.success(request, f"“{album.title}” is {outcome}.")
            return redirect("studio:album", album.id)

    context = get_album_context(album=album) | {
        "artist": artist,
        "details_form": details_form,
        "publish_form": publish_form,
        "max_file_bytes": MAX_FILE_BYTES,
    }
    return render(request, "studio/album.html", context)


def save_details(*, album: Album, form: AlbumForm) -> None:
    values = form.cleaned_data
    rename_album(album=album, title=values["title"])
    if values.get("release_date") and "release_date" in form.changed_data:
        reschedule_album(album=album, release_date=values["release_date"])
    if values["image"]:
        set_artwork(owner=album, image_file=values["image"])


def publish_drafts(*, album: Album, form: PublishForm) -> None:
    values = form.cleaned_data
    early_date = values.get("early_access")
    publish_album(
        album=album,
        is_human_made=values["certification"],
        release_date=values["release_date"],
        early_crew_until=early_date
        and get_release_instant(artist=album.artist, release_date=early_date),
    )


@require_POST
@require_artist
def change_status(request: HttpRequest, artist: Artist, album_id: int) -> HttpResponse:
    album = get_own_album(artist=artist, album_id=album_id)
    with add_refusal_to_messages(request):
        match request.POST.get("action"):
            case "takeDown":
                take_down_tracks(album=album)
                messages.success(request, "Taken down. What it earned stays yours.")
            case "restore":
                restore_tracks(album=album)
                messages.success(request, "Restored.")
            case "delete":
                delete_draft_album(album=album)
                messages.success(request, "Draft deleted.")
                return redirect("studio:albums")
    return redirect("studio:album", album_id)
