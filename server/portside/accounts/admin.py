from typing import Any

from django.contrib import admin
from django.contrib.auth.admin import UserAdmin as BaseUserAdmin
from django.db.models import QuerySet
from django.http import HttpRequest

from portside.accounts.models import User
from portside.accounts.services import refresh_socket_access, revoke_all_sessions
from portside.common.admin_filters import DELETION_FILTER

STAFF_FIELDSET = ("Staff access", {"fields": ["password", "is_staff", "is_superuser", "groups"]})


@admin.register(User)
class UserAdmin(BaseUserAdmin[User]):
    """Accounts are created by sign-in and erased by account deletion, never here."""

    ordering = ["-id"]
    list_display = ["id", "email", "display_name", "role", "get_tier", "port", "is_active"]
    list_display_links = ["id", "email"]
    list_filter = ["role", "is_active", "is_staff", DELETION_FILTER]
    list_select_related = ["port"]
    search_fields = ["email", "display_name", "=id"]
    search_help_text = "Email address, display name or user ID."
    autocomplete_fields = ["port"]
    readonly_fields = [
        "paid_tier_expires_at",
        "free_seconds_left",
        "posting_banned_at",
        "created_at",
        "deleted_at",
    ]
    fieldsets = [
        (None, {"fields": ["email", "display_name", "role", "port", "is_active"]}),
        ("Status", {"fields": [*readonly_fields]}),
    ]
    actions = ["sign_out_users"]

    def get_fieldsets(self, request: HttpRequest, obj: User | None = None) -> Any:
        return [*self.fieldsets, STAFF_FIELDSET] if is_superuser(request) else self.fieldsets

    def has_change_permission(self, request: HttpRequest, obj: User | None = None) -> bool:
        """Setting a staff member's password would give their permissions to whoever set it."""
        if obj is not None and (obj.deleted_at or (obj.is_staff and not is_superuser(request))):
            return False
        return super().has_change_permission(request, obj)

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: User | None = None) -> bool:
        return False

    def save_model(self, request: HttpRequest, obj: User, form: Any, change: bool) -> None:
        obj.save()
        refresh_socket_access(user_id=obj.id)

    @admin.display(description="Tier")
    def get_tier(self, user: User) -> str:
        return user.tier.label

    @admin.action(description="Sign out of every device", permissions=["change"])
    def sign_out_users(self, request: HttpRequest, queryset: QuerySet[User]) -> None:
        for user in queryset:
            revoke_all_sessions(user=user)
        self.message_user(request, "The selected users are signed out.")


def is_superuser(request: HttpRequest) -> bool:
    return isinstance(request.user, User) and request.user.is_superuser
