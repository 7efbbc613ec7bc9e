from django.contrib import admin

from portside.common.admin_filters import create_null_filter
from portside.common.admin_mixins import ReadOnlyMixin
from portside.shows.models import Show


@admin.register(Show)
class ShowAdmin(ReadOnlyMixin, admin.ModelAdmin[Show]):
    """Read-only, because a change in the studio also notifies those with an RSVP."""

    list_display = ("venue_name", "artist", "port", "starts_at", "cancelled_at", "hidden")
    list_filter = (
        "hidden",
        "starts_at",
        create_null_filter(
            "cancelled_at",
            filter_title="cancellation",
            null_label="Not cancelled",
            set_label="Cancelled",
        ),
    )
    list_select_related = ("artist", "port")
    search_fields = ("venue_name", "artist__name", "port__city")
    fields = (*list_display, "description", "ticket_url", "going_count", "hot_votes")
