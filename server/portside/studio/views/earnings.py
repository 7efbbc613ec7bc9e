from typing import Any

from django.conf import settings
from django.contrib import messages
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render
from django.utils.http import content_disposition_header
from django.views.decorators.http import require_safe

from portside.catalog.models import Artist
from portside.common.months import get_month_start
from portside.payouts import artist_selectors
from portside.payouts.models import ArtistEstimate, TransferStatus
from portside.payouts.services import save_payout_details
from portside.studio.access import require_artist
from portside.studio.forms import PayoutDetailsForm
from portside.website.form_errors import add_refusal_to_form

# The statements file holds the older ones.
RECENT_ROW_COUNT = 12


@require_safe
@require_artist
def show_earnings(request: HttpRequest, artist: Artist) -> HttpResponse:
    payout_details = artist_selectors.find_payout_details(artist=artist)
    transfers = artist_selectors.list_transfers(artist=artist)[:RECENT_ROW_COUNT]
    context = {
        "artist": artist,
        "estimate": artist_selectors.find_current_estimate(artist=artist),
        "bars": list_chart_bars(artist=artist),
        "audiences": artist_selectors.list_port_audiences(artist=artist),
        "statements": artist_selectors.list_statements(artist=artist)[:RECENT_ROW_COUNT],
        "transfers": transfers,
        "has_blocked_transfer": payout_details is None
        and any(transfer.status == TransferStatus.PENDING for transfer in transfers),
        "balance_cents": artist_selectors.get_balance_cents(artist=artist),
        "payout_details": payout_details,
        "minimum_transfer_cents": settings.MINIMUM_TRANSFER_CENTS,
    }
    return render(request, "studio/earnings.html", context)


def list_chart_bars(*, artist: Artist) -> list[dict[str, Any]]:
    months = artist_selectors.list_monthly_earnings(artist=artist)
    highest_cents = max((month.total_cents for month in months), default=0)
    return [
        {
            "month_start": get_month_start(month.month),
            "total_cents": month.total_cents,
            "percent": 100 * month.total_cents // highest_cents if highest_cents else 0,
            "is_estimate": isinstance(month, ArtistEstimate),
        }
        for month in months
    ]


@require_safe
@require_artist
def download_statements(request: HttpRequest, artist: Artist) -> HttpResponse:
    text = artist_selectors.render_statements_csv(artist=artist, month=request.GET.get("month"))
    # Excel needs the byte order mark to read UTF-8.
    response = HttpResponse(text.encode("utf-8-sig"), content_type="text/csv; charset=utf-8")
    response["Content-Disposition"] = str(
        content_disposition_header(as_attachment=True, filename="portside-statements.csv")
    )
    return response


@require_artist
def edit_payout_details(request: HttpRequest, artist: Artist) -> HttpResponse:
    details = artist_selectors.find_payout_details(artist=artist)
    # The account number is never sent back to the browser.
    initial = {"account_holder": details.account_holder} if details else {}
    form = PayoutDetailsForm(request.POST or None, initial=initial)
    if form.is_valid():
        with add_refusal_to_form(form):
            save_payout_details(artist=artist, **form.cleaned_data)
            messages.success(request, "Payout details saved.")
            return redirect("studio:earnings")
    context = {
        "artist": artist,
        "form": form,
        "details": details,
        "minimum_transfer_cents": settings.MINIMUM_TRANSFER_CENTS,
    }
    return render(request, "studio/payout_details.html", context)
