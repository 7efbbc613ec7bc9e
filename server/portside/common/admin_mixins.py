from typing import Any

from django.http import HttpRequest


class AppendOnlyMixin:
    """Denies changes and deletions to every staff member, superusers included."""

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False


class ReadOnlyMixin(AppendOnlyMixin):
    def has_add_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False


class ProcessActionsMixin:
    """Lets actions with permissions=["process"] run for staff with the change permission."""

    opts: Any

    def has_process_permission(self, request: HttpRequest) -> bool:
        return request.user.has_perm(f"{self.opts.app_label}.change_{self.opts.model_name}")
