from typing import Any

from django import forms
from django.core.exceptions import ValidationError

from portside.ads.models import SponsorAd
from portside.ads.selectors import get_reserved_micros
from portside.ads.video import read_video_duration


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
        # The default widget links to the storage path, which no URL serves.
        widgets = {"video": forms.FileInput({"accept": "video/mp4"})}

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
