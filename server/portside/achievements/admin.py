from django.contrib import admin

from portside.achievements.models import BadgeAward, Challenge
from portside.common.admin_mixins import ReadOnlyMixin


@admin.register(Challenge)
class ChallengeAdmin(admin.ModelAdmin[Challenge]):
    list_display = ["week_start", "goal_type", "target"]
    list_filter = ["goal_type"]
    date_hierarchy = "week_start"


@admin.register(BadgeAward)
class BadgeAwardAdmin(ReadOnlyMixin, admin.ModelAdmin[BadgeAward]):
    list_display = ["user", "badge", "artist", "challenge", "earned_at", "valid_until"]
    list_filter = ["badge"]
    list_select_related = ["user", "badge", "artist", "challenge"]
    search_fields = ["user__email__exact", "artist__name"]
    search_help_text = "The listener's full email address, or an artist name."
