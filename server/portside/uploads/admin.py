from django.contrib import admin
from django.http import HttpRequest

from portside.uploads.models import Upload


@admin.register(Upload)
class UploadAdmin(admin.ModelAdmin[Upload]):
    """Read-only, because the pipeline owns every field."""

    list_display = ["file_name", "album", "state", "attempt_count", "error_message", "created_at"]
    list_filter = ["state"]
    list_select_related = ["album"]
    search_fields = ["file_name", "album__title", "album__artist__name"]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Upload | None = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Upload | None = None) -> bool:
        return False
