from typing import Any

from django.contrib import admin
from django.http import HttpRequest
from django.utils.html import format_html

from portside.ads.forms import VIEWS_PER_PRICE, SponsorAdForm
from portside.ads.models import AdReward, SponsorAd
from portside.ads.video import stage_video
from portside.common.money import format_micros
from portside.media.signing import create_file_url
from portside.staff.money import ReadOnlyMoneyMixin, create_micros_column


@admin.register(SponsorAd)
class SponsorAdAdmin(admin.ModelAdmin[SponsorAd]):
    form = SponsorAdForm
    list_display = [
        "sponsor_name",
        "port",
        "is_active",
        "format_duration",
        "format_price",
        "format_spend",
    ]
    list_filter = ["is_active"]
    list_select_related = ["port"]
    search_fields = ["sponsor_name"]
    autocomplete_fields = ["port"]

    def get_readonly_fields(self, request: HttpRequest, obj: SponsorAd | None = None) -> list[str]:
        return ["format_duration", "format_spend", "created_at"] if obj else []

    def get_fields(self, request: HttpRequest, obj: SponsorAd | None = None) -> Any:
        # price and budget exist only in the form, which a read-only page does not show.
        if obj and not self.has_change_permission(request, obj):
            return self.list_display
        return super().get_fields(request, obj)

    def changeform_view(self, request: HttpRequest, *args: Any, **kwargs: Any) -> Any:
        """Probe and store an upload first, because the inherited view holds the write lock."""
        video = request.FILES.get("video")
        can_save = self.has_add_permission(request) or self.has_change_permission(request)
        if video is None or not can_save:
            return super().changeform_view(request, *args, **kwargs)
        with stage_video(video=video) as staged_video:
            request.staged_video = staged_video  # type: ignore[attr-defined]
            return super().changeform_view(request, *args, **kwargs)

    def get_form(
        self, request: HttpRequest, obj: SponsorAd | None = None, *args: Any, **kwargs: Any
    ) -> Any:
        if obj is not None:
            url = create_file_url(request=request, storage_path=str(obj.video)).url
            link = format_html('<a href="{}">Play the current video</a>, or replace it.', url)
            kwargs["help_texts"] = {"video": link}
        # The inherited method creates a new class on each call.
        form_class: Any = super().get_form(request, obj, *args, **kwargs)
        form_class.staged_video = getattr(request, "staged_video", None)
        return form_class

    @admin.display(description="Length", ordering="duration_sec")
    def format_duration(self, ad: SponsorAd) -> str:
        return f"{ad.duration_sec} s"

    @admin.display(description="Price per 1,000 views", ordering="price_per_view_micros")
    def format_price(self, ad: SponsorAd) -> str:
        return format_micros(VIEWS_PER_PRICE * ad.price_per_view_micros)

    @admin.display(description="Spent", ordering="spent_micros")
    def format_spend(self, ad: SponsorAd) -> str:
        return f"{format_micros(ad.spent_micros)} of {format_micros(ad.budget_micros)}"


@admin.register(AdReward)
class AdRewardAdmin(ReadOnlyMoneyMixin, admin.ModelAdmin[AdReward]):
    list_display = [
        "network_txn_id",
        "user",
        "ad",
        create_micros_column("revenue_micros", description="Revenue"),
        "month",
        "granted_at",
    ]
    list_filter = ["month"]
    list_select_related = ["user", "ad"]
    search_fields = ["network_txn_id__exact", "user__email__exact", "ad__sponsor_name"]
    search_help_text = "A sponsor name, a full transaction ID or a full email address."
