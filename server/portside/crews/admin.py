"""Read-only: artists set the price, and payments and badges give the memberships."""

from django.contrib import admin

from portside.common.admin_columns import create_cents_column
from portside.common.admin_mixins import ReadOnlyMixin
from portside.crews.models import Crew, CrewMember
from portside.staff.money import ReadOnlyMoneyMixin


@admin.register(Crew)
class CrewAdmin(ReadOnlyMoneyMixin, admin.ModelAdmin[Crew]):
    list_display = (
        "artist",
        "is_enabled",
        create_cents_column("price_cents", description="Price"),
        "created_at",
    )
    list_filter = ("is_enabled",)
    list_select_related = ("artist",)
    search_fields = ("artist__name",)


@admin.register(CrewMember)
class CrewMemberAdmin(ReadOnlyMixin, admin.ModelAdmin[CrewMember]):
    list_display = ("user", "artist", "source", "valid_until")
    list_filter = ("source", "valid_until")
    list_select_related = ("user", "artist")
    search_fields = ("user__email", "artist__name")
