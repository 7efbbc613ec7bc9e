from collections.abc import Callable

from django import forms

from portside.common.errors import convert_to_validation_error
from portside.payouts.models import PayoutDetails
from portside.payouts.payout_details import (
    normalize_account_holder,
    normalize_account_number,
    normalize_bank_code,
)


class PayoutDetailsForm(forms.ModelForm[PayoutDetails]):
    # Declared without the columns' length limits, which apply after spaces are removed.
    account_number = forms.CharField(label="Account number or IBAN")
    bank_code = forms.CharField(label="Routing number or BIC")

    class Meta:
        model = PayoutDetails
        fields = ["artist", "account_holder", "account_number", "bank_code"]

    def clean_account_holder(self) -> str:
        return self.normalize_field("account_holder", normalize_account_holder)

    def clean_account_number(self) -> str:
        return self.normalize_field("account_number", normalize_account_number)

    def clean_bank_code(self) -> str:
        return self.normalize_field("bank_code", normalize_bank_code)

    def normalize_field(self, name: str, normalize: Callable[[str], str]) -> str:
        with convert_to_validation_error():
            return normalize(self.cleaned_data[name])
