"""Admin forms. They validate only; the admin saves through the billing services."""

from typing import Any

from django import forms

from portside.billing.fields import DollarField
from portside.billing.models import Payment, Refund
from portside.billing.selectors import find_payment, find_refund
from portside.billing.services import validate_refund_amount
from portside.billing.validators import validate_event_time
from portside.common.errors import convert_to_validation_error


class PaymentForm(forms.ModelForm[Payment]):
    amount = DollarField(help_text="In US dollars, net of tax, such as 15.99.")
    month_count = forms.IntegerField(
        label="Months paid for",
        initial=1,
        min_value=1,
        max_value=24,
        help_text="They start when the payment was received, or after time already paid for.",
    )

    class Meta:
        model = Payment
        fields = ["user", "crew_artist", "reference", "received_at"]
        help_texts = {
            "crew_artist": "Leave empty for the paid tier.",
            "reference": "The bank's or provider's ID of this payment.",
        }

    def clean_reference(self) -> str:
        reference: str = self.cleaned_data["reference"]
        if find_payment(reference=reference):
            raise forms.ValidationError("This payment is already recorded.")
        return reference

    def clean_received_at(self) -> Any:
        validate_event_time(self.cleaned_data["received_at"])
        return self.cleaned_data["received_at"]


class RefundForm(forms.ModelForm[Refund]):
    amount = DollarField(help_text="In US dollars, such as 8.00.")

    class Meta:
        model = Refund
        fields = ["payment", "reference", "amount"]

    def clean_reference(self) -> str:
        reference: str = self.cleaned_data["reference"]
        if find_refund(reference=reference):
            raise forms.ValidationError("This refund is already recorded.")
        return reference

    def clean_amount(self) -> int:
        amount_cents: int = self.cleaned_data["amount"]
        if payment := self.cleaned_data.get("payment"):
            with convert_to_validation_error():
                validate_refund_amount(payment=payment, amount_cents=amount_cents)
        return amount_cents
