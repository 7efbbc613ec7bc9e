from django.contrib import admin

from portside.common.admin_mixins import ReadOnlyMixin
from portside.uploads.models import Upload


@admin.register(Upload)
class UploadAdmin(ReadOnlyMixin, admin.ModelAdmin[Upload]):
    """Read-only, because the pipeline owns every field."""

    list_display = ["file_name", "album", "state", "attempt_count", "error_message", "created_at"]
    list_filter = ["state"]
    list_select_related = ["album"]
    search_fields = ["file_name", "album__title", "album__artist__name"]
