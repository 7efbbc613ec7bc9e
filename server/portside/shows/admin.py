from django.contrib import admin

from portside.shows.models import Show


@admin.register(Show)
class ShowAdmin(admin.ModelAdmin[Show]):
    list_display = ("venue_name", "artist", "port", "starts_at", "cancelled_at", "hidden")
    list_filter = ("hidden", "starts_at", ("cancelled_at", admin.EmptyFieldListFilter))
    list_select_related = ("artist", "port")
    search_fields = ("venue_name", "artist__name", "port__city")
    raw_id_fields = ("artist", "port")
    readonly_fields = (
        "hidden",
        "hot_votes",
        "going_count",
        "interested_count",
        "revision",
        "is_chat_opening_announced",
    )
