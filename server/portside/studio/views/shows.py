from typing import Any

from django.contrib import messages
from django.core.paginator import Paginator
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render
from django.utils import timezone
from django.views.decorators.http import require_POST, require_safe

from portside.catalog.models import Artist
from portside.common.errors import ServiceError
from portside.shows.models import Show
from portside.shows.selectors import get_own_show, get_venue_time, list_own_shows
from portside.shows.services import cancel_show, create_show, update_show
from portside.studio.access import require_artist
from portside.studio.forms import ShowForm
from portside.website.form_errors import add_refusal_to_form, add_refusal_to_messages

SHOWS_PER_PAGE = 20


@require_safe
@require_artist
def show_listings(request: HttpRequest, artist: Artist) -> HttpResponse:
    shows = list_own_shows(artist=artist)
    is_past = "past" in request.GET
    if is_past:
        shows = shows.filter(starts_at__lte=timezone.now())
    else:
        shows = shows.filter(starts_at__gt=timezone.now()).reverse()
    page = Paginator(shows, SHOWS_PER_PAGE).get_page(request.GET.get("page"))
    context = {"artist": artist, "page": page, "is_past": is_past}
    return render(request, "studio/shows.html", context)


@require_artist
def edit_listing(request: HttpRequest, artist: Artist, show_id: int | None = None) -> HttpResponse:
    show = None if show_id is None else get_own_show(artist=artist, show_id=show_id)
    initial = get_form_values(show=show) if show else {"port": artist.home_port}
    form = ShowForm(request.POST or None, initial=initial)
    if form.is_valid():
        with add_refusal_to_form(form):
            saved_show = save_listing(artist=artist, show=show, form=form)
            outcome = "saved" if show else "listed"
            messages.success(request, f"Your show in {saved_show.port} is {outcome}.")
            return redirect("studio:shows")
    return render(request, "studio/show.html", {"artist": artist, "show": show, "form": form})


def get_form_values(*, show: Show) -> dict[str, Any]:
    return {
        "venue_name": show.venue_name,
        "port": show.port,
        "starts_at": get_venue_time(show=show, instant=show.starts_at).replace(tzinfo=None),
        "coordinates": f"{show.lat:.6f}, {show.lng:.6f}" if show.has_venue_coordinates else "",
        "ticket_url": show.ticket_url,
        "description": show.description,
    }


def save_listing(*, artist: Artist, show: Show | None, form: ShowForm) -> Show:
    values = dict(form.cleaned_data)
    values["local_starts_at"] = values.pop("starts_at").replace(tzinfo=None)
    values["occurrence"] = values["occurrence"] or None
    try:
        if show is None:
            return create_show(artist=artist, **values)
        return update_show(artist=artist, show_id=show.id, **values)
    except ServiceError as error:
        if error.code == "starts_at_ambiguous":
            form.ask_for_occurrence()
        raise


@require_POST
@require_artist
def cancel_listing(request: HttpRequest, artist: Artist, show_id: int) -> HttpResponse:
    show = get_own_show(artist=artist, show_id=show_id)
    with add_refusal_to_messages(request):
        cancel_show(artist=artist, show_id=show.id)
        messages.success(request, "Show cancelled. We’ll tell everyone who answered.")
    return redirect("studio:shows")
