import re
from decimal import Decimal
from typing import Any

from django import forms
from django.core.validators import MaxValueValidator, MinValueValidator

from portside.billing.validators import MAX_AMOUNT_CENTS
from portside.common.money import format_cents

THOUSANDS_SEPARATOR_PATTERN = re.compile(r"(?<=\d),(?=\d{3}(\D|$))")


class DollarField(forms.DecimalField):
    """Accepts "4", "$4.50", "4,50" and "1,000", and cleans to a positive number of cents."""

    widget = forms.TextInput({"inputmode": "decimal"})

    def __init__(self, *, max_cents: int = MAX_AMOUNT_CENTS, **kwargs: Any) -> None:
        super().__init__(decimal_places=2, **kwargs)
        self.validators += [
            MinValueValidator(Decimal("0.01"), "Enter at least $0.01."),
            MaxValueValidator(
                Decimal(max_cents) / 100, f"Enter at most {format_cents(max_cents)}."
            ),
        ]

    def to_python(self, value: Any) -> Any:
        text = THOUSANDS_SEPARATOR_PATTERN.sub("", value or "")
        return super().to_python(text.replace("$", "").replace(",", ".").strip())

    def clean(self, value: Any) -> Any:
        return int(super().clean(value) * 100)
