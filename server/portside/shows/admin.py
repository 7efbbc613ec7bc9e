from django.contrib import admin

from portside.common.admin_mixins import ReadOnlyMixin
from portside.shows.models import Show


@admin.register(Show)
class ShowAdmin(ReadOnlyMixin, admin.ModelAdmin[Show]):
    """Read-only, because a change in the studio also notifies those with an RSVP."""

    list_display = ("venue_name", "artist", "port", "starts_at", "cancelled_at", "hidden")
    list_filter = ("hidden", "starts_at", ("cancelled_at", admin.EmptyFieldListFilter))
    list_select_related = ("artist", "port")
    search_fields = ("venue_name", "artist__name", "port__city")
    fields = (*list_display, "description", "ticket_url", "going_count", "hot_votes")
