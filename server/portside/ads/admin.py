from typing import Any

from django.contrib import admin
from django.http import HttpRequest
from django.utils.html import format_html

from portside.ads.forms import SponsorAdForm
from portside.ads.models import AdReward, SponsorAd
from portside.common.admin_mixins import ReadOnlyMixin
from portside.common.money import format_micros
from portside.media.signing import create_file_url


@admin.register(SponsorAd)
class SponsorAdAdmin(admin.ModelAdmin[SponsorAd]):
    form = SponsorAdForm
    list_display = [
        "sponsor_name",
        "port",
        "is_active",
        "duration_sec",
        "format_price",
        "format_spend",
    ]
    list_filter = ["is_active"]
    list_select_related = ["port"]
    search_fields = ["sponsor_name"]
    autocomplete_fields = ["port"]
    readonly_fields = ["duration_sec", "format_spend", "created_at"]

    def get_form(
        self, request: HttpRequest, obj: SponsorAd | None = None, *args: Any, **kwargs: Any
    ) -> Any:
        if obj is not None:
            url = create_file_url(request=request, storage_path=str(obj.video)).url
            link = format_html('<a href="{}">Play the current video</a>, or replace it.', url)
            kwargs["help_texts"] = {"video": link}
        return super().get_form(request, obj, *args, **kwargs)

    @admin.display(description="Price per 1,000 views", ordering="price_per_view_micros")
    def format_price(self, ad: SponsorAd) -> str:
        return format_micros(1000 * ad.price_per_view_micros)

    @admin.display(description="Spent", ordering="spent_micros")
    def format_spend(self, ad: SponsorAd) -> str:
        return f"{format_micros(ad.spent_micros)} of {format_micros(ad.budget_micros or 0)}"


@admin.register(AdReward)
class AdRewardAdmin(ReadOnlyMixin, admin.ModelAdmin[AdReward]):
    list_display = ["network_txn_id", "user", "ad", "revenue_micros", "month", "granted_at"]
    list_filter = ["month"]
    list_select_related = ["user", "ad"]
    search_fields = ["network_txn_id__exact", "user__email__exact", "ad__sponsor_name"]
    search_help_text = "A sponsor name, a full transaction ID or a full email address."
