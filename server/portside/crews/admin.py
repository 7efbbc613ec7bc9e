from django.contrib import admin

from portside.crews.models import Crew, CrewMember


@admin.register(Crew)
class CrewAdmin(admin.ModelAdmin[Crew]):
    list_display = ("artist", "is_enabled", "price_cents", "created_at")
    list_filter = ("is_enabled",)
    list_select_related = ("artist",)
    search_fields = ("artist__name",)
    raw_id_fields = ("artist",)


@admin.register(CrewMember)
class CrewMemberAdmin(admin.ModelAdmin[CrewMember]):
    list_display = ("user", "artist", "source", "valid_until")
    list_filter = ("source", "valid_until")
    list_select_related = ("user", "artist")
    search_fields = ("user__email", "artist__name")
    raw_id_fields = ("user", "artist")
