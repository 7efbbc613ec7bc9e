"""The landing page and the legal pages."""

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.http import require_safe

from portside.ads.free_time import REWARD_SECONDS
from portside.catalog.selectors import list_visible_albums
from portside.payouts.split import ARTIST_SHARE_PERCENT
from portside.website.split_example import compute_split_example

NEW_ALBUM_COUNT = 6


@require_safe
def show_landing(request: HttpRequest) -> HttpResponse:
    context = {
        "example": compute_split_example(parameters=request.GET),
        "new_albums": list_visible_albums().order_by("-id")[:NEW_ALBUM_COUNT],
        "share_percent": ARTIST_SHARE_PERCENT,
        "reward_minutes": REWARD_SECONDS // 60,
    }
    return render(request, "website/landing/page.html", context)


@require_safe
def show_legal_page(request: HttpRequest, page_name: str) -> HttpResponse:
    context = {
        "operator_name": settings.OPERATOR_NAME,
        "operator_address": settings.OPERATOR_ADDRESS,
        "share_percent": ARTIST_SHARE_PERCENT,
        "minimum_transfer_cents": settings.MINIMUM_TRANSFER_CENTS,
    }
    return render(request, f"website/legal/{page_name}.html", context)
