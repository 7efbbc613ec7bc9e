"""Read-only: removals go through moderation, which logs them and keeps the reply counts."""

from django.contrib import admin

from portside.common.admin_filters import DELETION_FILTER
from portside.common.admin_mixins import ReadOnlyMixin
from portside.discussions.models import Message, TalkPost


@admin.register(TalkPost)
class TalkPostAdmin(ReadOnlyMixin, admin.ModelAdmin[TalkPost]):
    list_display = ("id", "title", "author", "port", "reply_count", "flagged", "created_at")
    list_filter = ("flagged", "created_at", DELETION_FILTER)
    list_select_related = ("author", "port")
    search_fields = ("title", "author__email", "port__city")


@admin.register(Message)
class MessageAdmin(ReadOnlyMixin, admin.ModelAdmin[Message]):
    list_display = ("id", "parent_type", "parent_id", "author", "flagged", "created_at")
    list_filter = ("parent_type", "flagged", DELETION_FILTER)
    list_select_related = ("author",)
    search_fields = ("body", "author__email")
    show_full_result_count = False
