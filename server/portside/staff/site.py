from collections.abc import Iterator
from typing import Any

from django.contrib import admin
from django.contrib.auth.models import AnonymousUser
from django.http import HttpRequest, HttpResponse
from django.template.response import TemplateResponse
from django.utils.http import urlencode

from portside.accounts.browser import log_out_browser
from portside.accounts.tokens import DEVICE_SESSION_KEY
from portside.staff.alerts import Alert, AlertSource
from portside.staff.forms import ThrottledLoginForm


class StaffAdminSite(admin.AdminSite):
    site_header = "Portside admin"
    site_title = "Portside admin"
    index_title = "Overview"
    # Beside the filters, the sidebar leaves too little width for the lists' columns.
    enable_nav_sidebar = False
    login_form = ThrottledLoginForm

    def has_permission(self, request: HttpRequest) -> bool:
        """Refuse a website sign-in, which needs only the mailbox or the unlocked phone."""
        return DEVICE_SESSION_KEY not in request.session and super().has_permission(request)

    def login(
        self, request: HttpRequest, extra_context: dict[str, Any] | None = None
    ) -> HttpResponse:
        # Django keeps the session's data when the same user logs in again.
        if request.method == "POST":
            log_out_browser(request)
        # The page would otherwise tell a website user that their account lacks access.
        return super().login(request, {"user": AnonymousUser(), **(extra_context or {})})

    def index(
        self, request: HttpRequest, extra_context: dict[str, Any] | None = None
    ) -> TemplateResponse:
        alerts = list(self.iterate_alerts(request))
        return super().index(request, {"alerts": alerts, **(extra_context or {})})

    def iterate_alerts(self, request: HttpRequest) -> Iterator[tuple[Alert, str]]:
        """Yield each alert that has rows, and its URL, for the lists that request may open."""
        entries = (entry for app in self.get_app_list(request) for entry in app["models"])
        for entry in entries:
            model_admin = self.get_model_admin(entry["model"])
            if entry["admin_url"] and isinstance(model_admin, AlertSource):
                for alert in model_admin.list_alerts():
                    if alert.row_count:
                        yield alert, f"{entry['admin_url']}?{urlencode(alert.filters)}"
