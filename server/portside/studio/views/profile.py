from django.contrib import messages
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render

from portside.catalog.models import Artist
from portside.catalog.services.artists import create_artist, update_artist
from portside.catalog.services.artwork import set_artwork
from portside.payouts.split import ARTIST_SHARE_PERCENT
from portside.studio.access import find_own_artist, require_artist
from portside.studio.forms import NewProfileForm, ProfileForm
from portside.website.authentication import get_signed_in_user, require_sign_in
from portside.website.form_errors import add_refusal_to_form, add_refusal_to_messages


@require_sign_in
def create_profile(request: HttpRequest) -> HttpResponse:
    if find_own_artist(request):
        return redirect("studio:albums")
    user = get_signed_in_user(request)
    form = NewProfileForm(
        request.POST or None, request.FILES or None, initial={"home_port": user.port}
    )
    if form.is_valid():
        values = form.cleaned_data
        with add_refusal_to_form(form):
            artist = create_artist(
                user=user,
                name=values["name"],
                bio=values["bio"],
                home_port=values["home_port"],
                is_human_made=values["certification"],
            )
            messages.success(request, f"Your profile is live in {artist.home_port}.")
            # The profile exists now, so a refused photo must not return to this form.
            with add_refusal_to_messages(request):
                set_artwork(owner=artist, image_file=values["image"])
            return redirect("studio:albums")
    context = {"form": form, "share_percent": ARTIST_SHARE_PERCENT}
    return render(request, "studio/create_profile.html", context)


@require_artist
def edit_profile(request: HttpRequest, artist: Artist) -> HttpResponse:
    initial = {"name": artist.name, "bio": artist.bio, "home_port": artist.home_port}
    form = ProfileForm(request.POST or None, request.FILES or None, initial=initial)
    if form.is_valid():
        values = form.cleaned_data
        with add_refusal_to_form(form):
            if values["image"]:
                set_artwork(owner=artist, image_file=values["image"])
            update_artist(
                artist=artist, name=values["name"], bio=values["bio"], home_port=values["home_port"]
            )
            messages.success(request, "Profile saved.")
            return redirect("studio:profile")
    return render(request, "studio/profile.html", {"artist": artist, "form": form})
