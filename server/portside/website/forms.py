from typing import Any

from django import forms

from portside.accounts.models import DISPLAY_NAME_MAX_LENGTH, normalize_email
from portside.accounts.serializers import EMAIL_MAX_LENGTH


class EmailForm(forms.Form):
    email = forms.EmailField(
        max_length=EMAIL_MAX_LENGTH,
        widget=forms.EmailInput({"autocomplete": "email", "autofocus": True}),
    )


class CodeForm(forms.Form):
    code = forms.CharField(
        label="Six-digit code",
        widget=forms.TextInput(
            {
                "autocomplete": "one-time-code",
                "autofocus": True,
                "class": "code-input",
                "inputmode": "numeric",
            }
        ),
    )


class NameForm(forms.Form):
    name = forms.CharField(
        label="Display name",
        help_text="Shown beside your posts and on leaderboards. Your email never is.",
        max_length=DISPLAY_NAME_MAX_LENGTH,
        widget=forms.TextInput({"autocomplete": "nickname"}),
    )


class AccountDeletionForm(forms.Form):
    email = forms.CharField(
        label="Type your email to confirm",
        widget=forms.EmailInput({"autocomplete": "off"}),
    )

    def __init__(self, *args: Any, account_email: str | None, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.account_email = account_email

    def clean_email(self) -> str:
        email = normalize_email(self.cleaned_data["email"])
        if email != self.account_email:
            raise forms.ValidationError("That isn’t the email of this account.")
        return email
