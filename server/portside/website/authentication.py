"""Who is signed in to the website, and where a sign-in returns to."""

from collections.abc import Callable
from functools import wraps
from typing import Any, cast

from django.http import HttpRequest, HttpResponseBase, HttpResponseRedirect
from django.urls import reverse
from django.utils.cache import add_never_cache_headers
from django.utils.http import url_has_allowed_host_and_scheme

from portside.accounts.models import User
from portside.accounts.tokens import DEVICE_SESSION_KEY

View = Callable[..., HttpResponseBase]


def find_signed_in_user(request: HttpRequest) -> User | None:
    """Return None for an admin password login, which has no DeviceSession."""
    # An error page can be rendered before AuthenticationMiddleware has run.
    user = getattr(request, "user", None)
    return user if isinstance(user, User) and DEVICE_SESSION_KEY in request.session else None


def get_signed_in_user(request: HttpRequest) -> User:
    """Return the user of a request that passed require_sign_in."""
    return cast(User, request.user)


def require_sign_in(view: View) -> View:
    """Send a visitor to sign in, and a new account to choose its name, then back to view."""

    @wraps(view)
    def run_view(request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        user = find_signed_in_user(request)
        if user is None or not user.display_name:
            # The browser returns with a GET, which the URL of a form action may refuse.
            is_post = request.method == "POST"
            next_path = reverse("website:account") if is_post else request.get_full_path()
            step_name = "website:choose-name" if user else "website:sign-in"
            return redirect_with_next(step_name, next_path=next_path)
        response = view(request, *args, **kwargs)
        add_never_cache_headers(response)
        return response

    return run_view


def redirect_with_next(url_name: str, *, next_path: str) -> HttpResponseRedirect:
    return HttpResponseRedirect(reverse(url_name, query={"next": next_path}))


def get_next_path(request: HttpRequest) -> str:
    """Return the next parameter if it is a path on this site, else the library's path."""
    next_path = request.GET.get("next", "")
    if next_path.startswith("/") and url_has_allowed_host_and_scheme(next_path, None):
        return next_path
    return reverse("website:library")
