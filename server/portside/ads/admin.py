from typing import Any

from django import forms
from django.contrib import admin
from django.core.exceptions import ValidationError

from portside.ads.models import AdReward, SponsorAd
from portside.ads.selectors import get_reserved_micros
from portside.ads.video import read_video_duration
from portside.common.admin_mixins import ReadOnlyMixin


class SponsorAdForm(forms.ModelForm[SponsorAd]):
    class Meta:
        model = SponsorAd
        fields = [
            "sponsor_name",
            "video",
            "price_per_view_micros",
            "budget_micros",
            "port",
            "is_active",
        ]

    def clean_video(self) -> Any:
        video = self.cleaned_data["video"]
        if "video" in self.changed_data:
            self.instance.duration_sec = read_video_duration(video=video)
        return video

    def clean_budget_micros(self) -> int:
        budget_micros: int = self.cleaned_data["budget_micros"]
        if self.instance.pk is None:
            return budget_micros
        committed_micros = self.instance.spent_micros + get_reserved_micros(ad=self.instance)
        if budget_micros < committed_micros:
            raise ValidationError(
                f"{committed_micros} is already spent or reserved. Deactivate the ad to stop it."
            )
        return budget_micros


@admin.register(SponsorAd)
class SponsorAdAdmin(admin.ModelAdmin[SponsorAd]):
    form = SponsorAdForm
    list_display = [
        "sponsor_name",
        "port",
        "is_active",
        "duration_sec",
        "price_per_view_micros",
        "spent_micros",
        "budget_micros",
    ]
    list_filter = ["is_active"]
    list_select_related = ["port"]
    search_fields = ["sponsor_name"]
    raw_id_fields = ["port"]
    readonly_fields = ["duration_sec", "spent_micros", "created_at"]


@admin.register(AdReward)
class AdRewardAdmin(ReadOnlyMixin, admin.ModelAdmin[AdReward]):
    list_display = ["network_txn_id", "user", "ad", "revenue_micros", "month", "granted_at"]
    list_filter = ["ad"]
    list_select_related = ["user", "ad"]
    search_fields = ["network_txn_id__exact", "user__email__exact"]
