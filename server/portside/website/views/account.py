from uuid import UUID

from django.contrib import messages
from django.core.paginator import Paginator
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import redirect, render
from django.utils import timezone
from django.utils.http import content_disposition_header
from django.views.decorators.http import require_POST, require_safe

from portside.accounts.browser import get_browser_session, log_out_browser
from portside.accounts.selectors import list_devices
from portside.accounts.services import revoke_session
from portside.billing.selectors import list_crew_subscriptions, list_payments
from portside.billing.subscriptions import get_price_cents
from portside.catalog.models import Artist
from portside.catalog.selectors import ARTIST_SUMMARY_FIELDS, prefix_fields
from portside.crews.models import MembershipSource
from portside.crews.selectors import list_active_memberships
from portside.profiles.deletion import delete_account
from portside.profiles.export import export_user_data
from portside.website.authentication import get_signed_in_user, require_sign_in
from portside.website.forms import AccountDeletionForm
from portside.website.page_context import get_billing_context, get_money_context

PAYMENT_PAGE_SIZE = 12


@require_sign_in
@require_safe
def show_account(request: HttpRequest) -> HttpResponse:
    user = get_signed_in_user(request)
    session = get_browser_session(request)
    badge_memberships = list_active_memberships().filter(
        user=user, source=MembershipSource.TOP_LISTENER
    )
    payments = Paginator(list_payments(user=user), PAYMENT_PAGE_SIZE)
    context = {
        "price_cents": get_price_cents(),
        "crew_subscriptions": list_crew_subscriptions(user=user).filter(
            access_ends_at__gt=timezone.now()
        ),
        "badge_memberships": badge_memberships.select_related("artist").only(
            *prefix_fields("artist", ARTIST_SUMMARY_FIELDS)
        ),
        "page": payments.get_page(request.GET.get("page")),
        "devices": list_devices(user=user),
        "current_device_id": session.parent_id or session.id,
        **get_billing_context(user=user),
        **get_money_context(user=user),
    }
    return render(request, "website/account/page.html", context)


@require_sign_in
@require_POST
def revoke_device(request: HttpRequest, device_id: UUID) -> HttpResponse:
    if session := list_devices(user=get_signed_in_user(request)).filter(id=device_id).first():
        revoke_session(session=session)
    messages.success(request, "That device is signed out.")
    return redirect("website:account")


@require_sign_in
@require_safe
def download_data(request: HttpRequest) -> HttpResponse:
    return JsonResponse(
        export_user_data(user=get_signed_in_user(request)),
        headers={"Content-Disposition": content_disposition_header(True, "portside-data.json")},
        json_dumps_params={"indent": 2, "ensure_ascii": False},
    )


@require_sign_in
def confirm_deletion(request: HttpRequest) -> HttpResponse:
    user = get_signed_in_user(request)
    form = AccountDeletionForm(request.POST or None, account_email=user.email)
    if form.is_valid():
        delete_account(user=user)
        log_out_browser(request)
        messages.success(request, "Your account is deleted. Thank you for listening.")
        return redirect("website:landing")
    context = {"form": form, "artist": Artist.objects.filter(user=user).first()}
    return render(request, "website/account/delete.html", context)
