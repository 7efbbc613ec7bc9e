"""Buying and cancelling the paid tier and Crew memberships."""

from django.contrib import messages
from django.http import HttpRequest, HttpResponse, HttpResponseRedirect
from django.shortcuts import get_object_or_404, redirect, render
from django.urls import reverse
from django.views.decorators.http import require_POST, require_safe

from portside.billing import subscriptions as billing
from portside.catalog.models import Artist
from portside.catalog.selectors import list_visible_artists
from portside.common.errors import NotFoundError
from portside.crews.models import Crew, MembershipSource
from portside.crews.selectors import count_crew_members, list_active_memberships, list_early_tracks
from portside.website.authentication import (
    find_signed_in_user,
    get_signed_in_user,
    require_sign_in,
)
from portside.website.form_errors import add_refusal_to_messages
from portside.website.page_context import get_billing_context

EARLY_TRACK_COUNT = 10


@require_safe
def show_crew(request: HttpRequest, artist_id: int) -> HttpResponse:
    artists = list_visible_artists().filter(id=artist_id)
    crew = Crew.objects.filter(artist__in=artists).select_related("artist").first()
    if crew is None:
        raise NotFoundError("This Crew isn’t available.")
    user = find_signed_in_user(request)
    badge_memberships = list_active_memberships().filter(
        artist=crew.artist, source=MembershipSource.TOP_LISTENER
    )
    context = {
        "crew": crew,
        "artist": crew.artist,
        "member_count": count_crew_members(artist=crew.artist),
        "early_tracks": list_early_tracks(artist=crew.artist)[:EARLY_TRACK_COUNT],
        "badge_membership": user and badge_memberships.filter(user=user).first(),
        **get_billing_context(user=user, crew_artist=crew.artist),
    }
    return render(request, "website/catalog/crew.html", context)


@require_sign_in
@require_POST
def start_checkout(request: HttpRequest, artist_id: int | None = None) -> HttpResponse:
    page_path = (
        reverse("website:account")
        if artist_id is None
        else reverse("website:crew", args=[artist_id])
    )
    with add_refusal_to_messages(request):
        checkout_url = billing.start_checkout(
            user=get_signed_in_user(request),
            crew_artist=find_crew_artist(artist_id=artist_id),
            return_url=request.build_absolute_uri(f"{page_path}?checkout=returned"),
        )
        return HttpResponseRedirect(checkout_url)
    return HttpResponseRedirect(page_path)


@require_sign_in
@require_POST
def cancel_subscription(request: HttpRequest, artist_id: int | None = None) -> HttpResponse:
    billing.cancel_subscription(
        user=get_signed_in_user(request), crew_artist=find_crew_artist(artist_id=artist_id)
    )
    messages.success(request, "Cancelled. You keep the time that you’ve paid for.")
    return redirect("website:account")


def find_crew_artist(*, artist_id: int | None) -> Artist | None:
    """Include suspended artists, so that their members can still cancel."""
    return None if artist_id is None else get_object_or_404(Artist, id=artist_id)
