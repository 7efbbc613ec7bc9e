from collections.abc import Callable
from functools import partial

from django.contrib import messages
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import get_object_or_404, redirect, render
from django.urls import reverse
from django.views.decorators.http import require_POST

from portside.catalog.models import Artist
from portside.catalog.services.albums import reorder_tracks
from portside.catalog.services.releases import (
    get_release_instant,
    get_time_zone,
    restore_tracks,
    set_early_access,
    take_down_tracks,
)
from portside.catalog.services.tracks import rename_track
from portside.common.errors import ServiceError
from portside.studio.access import get_own_album, get_own_track, require_artist
from portside.studio.forms import TrackForm
from portside.studio.labels import get_track_label
from portside.uploads.models import Upload
from portside.uploads.services import (
    MAX_FILE_BYTES,
    delete_draft_track,
    dismiss_failed_upload,
    replace_audio,
    upload_track,
)
from portside.website.form_errors import add_refusal_to_form, add_refusal_to_messages


@require_POST
@require_artist
def receive_audio(request: HttpRequest, artist: Artist, album_id: int) -> HttpResponse:
    album = get_own_album(artist=artist, album_id=album_id)
    return store_audio(request, store_file=partial(upload_track, album=album))


@require_POST
@require_artist
def receive_replacement(request: HttpRequest, artist: Artist, track_id: int) -> HttpResponse:
    track = get_own_track(artist=artist, track_id=track_id)
    return store_audio(request, store_file=partial(replace_audio, track=track))


def store_audio(request: HttpRequest, *, store_file: Callable[..., Upload]) -> HttpResponse:
    """Reply to uploader.js with 204, or with {message} for a refusal."""
    if "audio" not in request.FILES:
        return JsonResponse({"message": "Choose an audio file."}, status=400)
    try:
        store_file(audio_file=request.FILES["audio"])
    except ServiceError as error:
        return JsonResponse({"message": error.message}, status=error.status_code)
    return HttpResponse(status=204)


@require_POST
@require_artist
def dismiss_upload(request: HttpRequest, artist: Artist, upload_id: int) -> HttpResponse:
    upload = get_object_or_404(Upload, id=upload_id, album__artist=artist)
    dismiss_failed_upload(upload=upload)
    return redirect("studio:album", upload.album_id)


@require_artist
def edit_track(request: HttpRequest, artist: Artist, track_id: int) -> HttpResponse:
    track = get_own_track(artist=artist, track_id=track_id)
    early_until = track.early_crew_until
    initial = {
        "title": track.title,
        "early_access": early_until and early_until.astimezone(get_time_zone(artist=artist)).date(),
    }
    form = TrackForm(request.POST or None, initial=initial)
    if not hasattr(artist, "crew"):
        del form.fields["early_access"]

    if form.is_valid():
        with add_refusal_to_form(form):
            rename_track(track=track, title=form.cleaned_data["title"])
            if "early_access" in form.changed_data:
                early_date = form.cleaned_data["early_access"]
                instant = early_date and get_release_instant(artist=artist, release_date=early_date)
                set_early_access(track=track, early_crew_until=instant)
            messages.success(request, "Track saved.")
            return redirect("studio:album", track.album_id)

    context = {
        "artist": artist,
        "track": track,
        "label": get_track_label(track),
        "form": form,
        "max_file_bytes": MAX_FILE_BYTES,
    }
    return render(request, "studio/track.html", context)


@require_POST
@require_artist
def move_track(request: HttpRequest, artist: Artist, track_id: int) -> HttpResponse:
    track = get_own_track(artist=artist, track_id=track_id)
    direction = "up" if request.POST.get("direction") == "up" else "down"
    track_ids = list(track.album.tracks.order_by("position", "id").values_list("id", flat=True))
    index = track_ids.index(track.id)
    track_ids.remove(track.id)
    track_ids.insert(max(index - 1, 0) if direction == "up" else index + 1, track.id)
    with add_refusal_to_messages(request):
        reorder_tracks(album=track.album, track_ids=track_ids)
    # The fragment returns the keyboard focus to the button.
    fragment = f"move-{direction}-{track.id}"
    return redirect(reverse("studio:album", args=[track.album_id], fragment=fragment))


@require_POST
@require_artist
def change_status(request: HttpRequest, artist: Artist, track_id: int) -> HttpResponse:
    track = get_own_track(artist=artist, track_id=track_id)
    with add_refusal_to_messages(request):
        match request.POST.get("action"):
            case "takeDown":
                take_down_tracks(album=track.album, track=track)
                messages.success(request, f"“{track.title}” is taken down.")
            case "restore":
                restore_tracks(album=track.album, track=track)
                messages.success(request, f"“{track.title}” is restored.")
            case "delete":
                delete_draft_track(track=track)
                messages.success(request, f"“{track.title}” is deleted.")
    return redirect("studio:album", track.album_id)
