from datetime import date
from typing import Any

from django import forms

from portside.ports.models import Port
from portside.ports.selectors import search_ports

MAX_CITY_LENGTH = 100
IMAGE_TYPES = "image/jpeg,image/png,image/webp"


class PortField(forms.CharField):
    """A typed city name, cleaned to its best match. portSuggestions.js offers completions."""

    def __init__(self, *, label: str) -> None:
        attributes = {"list": "port-suggestions", "autocomplete": "off"}
        super().__init__(label=label, widget=forms.TextInput(attributes))

    def clean(self, value: Any) -> Any:
        text = super().clean(value)
        ports = search_ports(query=text[:MAX_CITY_LENGTH], limit=1)
        if not ports:
            raise forms.ValidationError("We can’t find that city. Try the nearest larger town.")
        return ports[0]


def keep_unchanged_port(form: forms.Form, *, field_name: str) -> Port:
    """Return the initial port if its text is unedited, because two cities can share a label."""
    initial_port: Port | None = form.initial.get(field_name)
    if initial_port and form.data[field_name] == str(initial_port):
        return initial_port
    port: Port = form.cleaned_data[field_name]
    return port


class DatePickerField(forms.DateField):
    widget = forms.DateInput({"type": "date"}, format="%Y-%m-%d")
    # Only the picker's format, because 01/02/2027 is ambiguous.
    input_formats = ["%Y-%m-%d"]

    def validate(self, value: date | None) -> None:
        super().validate(value)
        if value and not 1900 <= value.year <= 2100:
            raise forms.ValidationError("Check the year.")


class PictureField(forms.FileField):
    widget = forms.FileInput({"accept": IMAGE_TYPES})
