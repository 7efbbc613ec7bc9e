from django.contrib import admin

from portside.common.admin_mixins import ReadOnlyMixin
from portside.plays.models import PlayEvent


@admin.register(PlayEvent)
class PlayEventAdmin(ReadOnlyMixin, admin.ModelAdmin[PlayEvent]):
    list_display = ["started_at", "user", "track", "artist", "seconds_played", "offline", "month"]
    list_filter = ["offline"]
    list_select_related = ["user", "track", "artist"]
    search_fields = ["user__email__exact"]
    search_help_text = "The listener's full email address."
    show_full_result_count = False
