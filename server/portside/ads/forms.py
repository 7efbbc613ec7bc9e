from decimal import Decimal
from typing import Any

from django import forms
from django.core.exceptions import ValidationError

from portside.ads.models import SponsorAd
from portside.ads.selectors import get_reserved_micros
from portside.ads.video import StagedVideo
from portside.billing.fields import DollarField
from portside.common.money import MICROS_PER_CENT
from portside.staff.money import format_exact_micros

VIEWS_PER_PRICE = 1000
MAX_PRICE_CENTS = 1000 * 100
MAX_BUDGET_CENTS = 10_000_000 * 100


def convert_to_dollars(amount_micros: int) -> Decimal:
    """Round amount_micros down to a cent."""
    return Decimal(amount_micros // MICROS_PER_CENT).scaleb(-2)


class SponsorAdForm(forms.ModelForm[SponsorAd]):
    price = DollarField(
        label="Price per 1,000 views",
        help_text="In US dollars, such as 4.00.",
        max_cents=MAX_PRICE_CENTS,
    )
    budget = DollarField(
        help_text="In US dollars. The ad stops when this is spent.", max_cents=MAX_BUDGET_CENTS
    )
    # SponsorAdAdmin sets this on the form class of a request that uploads a video.
    staged_video: StagedVideo | None = None

    class Meta:
        model = SponsorAd
        fields = ["sponsor_name", "video", "price", "budget", "port", "is_active"]
        # The default widget links to the storage path, which no URL serves.
        widgets = {"video": forms.FileInput({"accept": "video/mp4"})}

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        if self.instance.pk:
            price_micros = VIEWS_PER_PRICE * self.instance.price_per_view_micros
            self.initial["price"] = convert_to_dollars(price_micros)
            self.initial["budget"] = convert_to_dollars(self.instance.budget_micros)

    def clean_video(self) -> Any:
        if self.staged_video is None:
            return self.cleaned_data["video"]
        if self.staged_video.error:
            raise self.staged_video.error
        self.instance.duration_sec = self.staged_video.duration_sec
        return self.staged_video.storage_path

    def clean_price(self) -> int:
        """An unedited price keeps the stored micros, which can be finer than the field shows."""
        price_cents: int = self.cleaned_data["price"]
        if "price" in self.changed_data or self.instance.pk is None:
            self.instance.price_per_view_micros = price_cents * MICROS_PER_CENT // VIEWS_PER_PRICE
        return price_cents

    def clean_budget(self) -> int:
        budget_cents: int = self.cleaned_data["budget"]
        if "budget" in self.changed_data or self.instance.pk is None:
            self.validate_budget(budget_micros=budget_cents * MICROS_PER_CENT)
            self.instance.budget_micros = budget_cents * MICROS_PER_CENT
        return budget_cents

    def validate_budget(self, *, budget_micros: int) -> None:
        if self.instance.pk is None:
            return
        committed_micros = self.instance.spent_micros + get_reserved_micros(ad=self.instance)
        if budget_micros < committed_micros:
            raise ValidationError(
                f"{format_exact_micros(committed_micros)} is already spent or reserved. "
                "Deactivate the ad to stop it."
            )
