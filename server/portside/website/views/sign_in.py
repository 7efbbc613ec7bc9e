from django.contrib import messages
from django.http import HttpRequest, HttpResponse, HttpResponseRedirect
from django.shortcuts import redirect, render
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_GET, require_POST

from portside.accounts import sign_in
from portside.accounts.browser import log_in_browser, log_out_browser
from portside.accounts.client_address import get_client_address
from portside.accounts.models import User
from portside.accounts.services import create_device_session
from portside.accounts.web_links import redeem_web_link_token
from portside.profiles.services import update_profile
from portside.website.authentication import find_signed_in_user, get_next_path, redirect_with_next
from portside.website.browser_names import get_browser_name
from portside.website.form_errors import add_refusal_to_form, add_refusal_to_messages
from portside.website.forms import CodeForm, EmailForm, NameForm
from portside.website.purchase_links import FROM_APP_KEY

PENDING_EMAIL_KEY = "sign_in_email"


@never_cache
def request_code(request: HttpRequest) -> HttpResponse:
    if find_signed_in_user(request):
        return HttpResponseRedirect(get_next_path(request))

    initial = {"email": request.session.get(PENDING_EMAIL_KEY)}
    form = EmailForm(request.POST or None, initial=initial)
    if form.is_valid():
        email = form.cleaned_data["email"]
        with add_refusal_to_form(form, field_name="email"):
            sign_in.send_sign_in_code(email=email, client_address=get_client_address(request))
            request.session[PENDING_EMAIL_KEY] = email
            return redirect_with_next("website:enter-code", next_path=get_next_path(request))
    return render(request, "website/sign_in/email.html", {"form": form})


@never_cache
def enter_code(request: HttpRequest) -> HttpResponse:
    email = request.session.get(PENDING_EMAIL_KEY)
    if email is None:
        return redirect_with_next("website:sign-in", next_path=get_next_path(request))

    form = CodeForm(request.POST or None)
    if form.is_valid():
        with add_refusal_to_form(form, field_name="code"):
            user = sign_in.verify_sign_in_code(email=email, code=form.cleaned_data["code"])
            start_browser_session(request, user=user)
            return continue_sign_in(request, user=user)
    context = {"form": form, "email": email, "lifetime_minutes": sign_in.CODE_LIFETIME_MINUTES}
    return render(request, "website/sign_in/code.html", context)


@require_POST
def resend_code(request: HttpRequest) -> HttpResponse:
    if email := request.session.get(PENDING_EMAIL_KEY):
        with add_refusal_to_messages(request):
            sign_in.send_sign_in_code(email=email, client_address=get_client_address(request))
            messages.success(request, "We sent a new code.")
    return redirect_with_next("website:enter-code", next_path=get_next_path(request))


@never_cache
def choose_name(request: HttpRequest) -> HttpResponse:
    user = find_signed_in_user(request)
    if user is None:
        return redirect_with_next("website:sign-in", next_path=get_next_path(request))

    form = NameForm(request.POST or None, initial={"name": user.display_name})
    if form.is_valid():
        with add_refusal_to_form(form):
            update_profile(user=user, display_name=form.cleaned_data["name"])
            return HttpResponseRedirect(get_next_path(request))
    return render(request, "website/sign_in/name.html", {"form": form})


@never_cache
@require_GET
def sign_in_from_app(request: HttpRequest) -> HttpResponse:
    with add_refusal_to_messages(request):
        log_in_browser(request, redeem_web_link_token(token=request.GET.get("token", "")))
        request.session[FROM_APP_KEY] = True
        return HttpResponseRedirect(get_next_path(request))
    return redirect_with_next("website:sign-in", next_path=get_next_path(request))


@require_POST
def sign_out(request: HttpRequest) -> HttpResponse:
    log_out_browser(request)
    messages.success(request, "You’re signed out.")
    return redirect("website:landing")


def start_browser_session(request: HttpRequest, *, user: User) -> None:
    device_name = get_browser_name(user_agent=request.headers.get("User-Agent", ""))
    session = create_device_session(user=user, device_name=device_name, platform="web")
    log_in_browser(request, session)


def continue_sign_in(request: HttpRequest, *, user: User) -> HttpResponse:
    if user.display_name:
        return HttpResponseRedirect(get_next_path(request))
    return redirect_with_next("website:choose-name", next_path=get_next_path(request))
