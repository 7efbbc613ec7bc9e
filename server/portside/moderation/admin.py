"""Read-only: moderators decide in the app, where each decision is logged."""

from django.contrib import admin

from portside.common.admin_mixins import ReadOnlyMixin
from portside.moderation.models import Decision, Report


@admin.register(Report)
class ReportAdmin(ReadOnlyMixin, admin.ModelAdmin[Report]):
    list_display = ("id", "target_type", "target_id", "reporter", "state", "created_at")
    list_filter = ("state", "target_type")
    list_select_related = ("reporter",)
    search_fields = ("=target_id", "reporter__email", "reason")


@admin.register(Decision)
class DecisionAdmin(ReadOnlyMixin, admin.ModelAdmin[Decision]):
    list_display = ("id", "action", "target_type", "target_id", "owner", "moderator", "created_at")
    list_filter = ("action", "target_type")
    list_select_related = ("owner", "moderator")
    # The ID is the case number that an appeal quotes.
    search_fields = ("=id", "owner__email", "moderator__email", "reason")
