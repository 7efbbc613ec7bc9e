from typing import Any

from django.contrib import admin
from django.http import HttpRequest

from portside.catalog.models import Album, Artist, Track
from portside.catalog.services.indexing import index_artist


class CatalogAdmin(admin.ModelAdmin[Any]):
    """Lets staff correct text. Artists create the rows, and moderation hides or suspends them."""

    ordering = ["-id"]
    show_full_result_count = False

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: bool) -> None:
        obj.save(update_fields=form.changed_data)
        index_artist(artist=obj if isinstance(obj, Artist) else obj.artist)


@admin.register(Artist)
class ArtistAdmin(CatalogAdmin):
    list_display = ["name", "user", "home_port", "status", "created_at"]
    list_filter = ["status"]
    search_fields = ["name", "user__email"]
    search_help_text = "Artist name or email address."
    autocomplete_fields = ["home_port"]
    readonly_fields = ["user", "status", "human_certified_at", "created_at"]
    fields = ["name", "bio", "home_port", *readonly_fields]


@admin.register(Album)
class AlbumAdmin(CatalogAdmin):
    list_display = ["title", "artist", "release_date"]
    search_fields = ["title", "artist__name"]
    readonly_fields = ["artist", "release_date", "human_certified_at", "created_at"]
    fields = ["title", *readonly_fields]


@admin.register(Track)
class TrackAdmin(CatalogAdmin):
    list_display = ["title", "artist", "album", "status", "release_at", "hidden"]
    list_filter = ["status", "hidden"]
    search_fields = ["title", "artist__name", "album__title"]
    readonly_fields = ["artist", "album", "status", "release_at", "early_crew_until", "hidden"]
    fields = ["title", *readonly_fields]
