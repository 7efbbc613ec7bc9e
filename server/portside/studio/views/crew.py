from django.contrib import messages
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render
from django.views.decorators.http import require_POST

from portside.catalog.models import Artist
from portside.common.money import format_decimal
from portside.crews.models import Crew
from portside.crews.selectors import count_crew_members
from portside.crews.services import disable_crew, enable_crew
from portside.payouts.split import ARTIST_SHARE_PERCENT, compute_artist_share
from portside.studio.access import require_artist
from portside.studio.forms import CrewForm
from portside.website.form_errors import add_refusal_to_form

SUGGESTED_PRICE_CENTS = 400


@require_artist
def edit_crew(request: HttpRequest, artist: Artist) -> HttpResponse:
    crew = Crew.objects.filter(artist=artist).first()
    price_cents = crew.price_cents if crew else SUGGESTED_PRICE_CENTS
    form = CrewForm(request.POST or None, initial={"price": format_decimal(price_cents)})
    if form.is_valid():
        with add_refusal_to_form(form):
            enable_crew(artist=artist, price_cents=form.cleaned_data["price"])
            was_open = crew is not None and crew.is_enabled
            messages.success(request, "Price saved." if was_open else "Your Crew is open.")
            return redirect("studio:crew")
    context = {
        "artist": artist,
        "crew": crew,
        "form": form,
        "member_count": count_crew_members(artist=artist),
        "share_cents": compute_artist_share(price_cents),
        "share_percent": ARTIST_SHARE_PERCENT,
    }
    return render(request, "studio/crew.html", context)


@require_POST
@require_artist
def close_crew(request: HttpRequest, artist: Artist) -> HttpResponse:
    disable_crew(artist=artist)
    messages.success(request, "Your Crew is closed. Members keep the time they paid for.")
    return redirect("studio:crew")
