"""The website's development pages: test logins and the fake gateway's checkout."""

from django.core import signing
from django.http import HttpRequest, HttpResponse, HttpResponseRedirect
from django.shortcuts import get_object_or_404, render
from django.views.decorators.http import require_POST

from dev.payments import complete_checkout, read_checkout
from portside.accounts.models import User
from portside.catalog.models import Artist
from portside.common.errors import ServiceError
from portside.website.views.sign_in import continue_sign_in, start_browser_session


@require_POST
def sign_in_as_test_login(request: HttpRequest) -> HttpResponse:
    user = get_object_or_404(User, email=request.POST.get("email", ""))
    start_browser_session(request, user=user)
    return continue_sign_in(request, user=user)


def show_checkout(request: HttpRequest) -> HttpResponse:
    token = request.GET.get("token", "")
    try:
        checkout = read_checkout(token=token)
    except signing.BadSignature as error:
        raise ServiceError(
            code="not_found", message="This checkout doesn’t exist.", status_code=404
        ) from error
    if request.method == "POST":
        return HttpResponseRedirect(complete_checkout(token=token))

    context = {
        "price_cents": checkout["price_cents"],
        "crew_artist": Artist.objects.filter(id=checkout["crew_artist_id"]).first(),
        "cancel_url": checkout["return_url"].partition("?")[0],
    }
    return render(request, "dev/checkout.html", context)
