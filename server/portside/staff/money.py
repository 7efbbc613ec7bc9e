"""Shows the admin's integer amounts in dollars."""

from collections.abc import Callable
from functools import cache
from typing import Any

from django.contrib import admin
from django.contrib.admin.options import BaseModelAdmin
from django.http import HttpRequest

from portside.common.admin_columns import create_cents_column
from portside.common.admin_mixins import ReadOnlyMixin

MICROS_PER_DOLLAR = 1_000_000


def format_exact_micros(amount_micros: int) -> str:
    """Format 4000 as $0.004 and 4500000 as $4.50."""
    dollars, micros = divmod(amount_micros, MICROS_PER_DOLLAR)
    decimals = f"{micros:06d}".rstrip("0").ljust(2, "0")
    return f"${dollars:,}.{decimals}"


def create_micros_column(field_name: str, *, description: str) -> Callable[[Any], str]:
    @admin.display(description=description, ordering=field_name)
    def format_column(row: Any) -> str:
        return format_exact_micros(getattr(row, field_name))

    return format_column


# Cached, because the admin matches fields to read-only fields by identity.
@cache
def convert_to_dollar_field(field_name: str) -> Any:
    """Return a display function if field_name ends in _cents or _micros, else field_name."""
    stem, _, unit = field_name.rpartition("_")
    description = stem.replace("_", " ").capitalize()
    if unit == "cents":
        return create_cents_column(field_name, description=description)
    if unit == "micros":
        # A ledger has each carry in both units.
        suffix = ", fraction of a cent" if stem.startswith("carry") else ""
        return create_micros_column(field_name, description=description + suffix)
    return field_name


class ReadOnlyMoneyMixin(ReadOnlyMixin, BaseModelAdmin[Any]):
    """A read-only page or inline of all of a model's fields, with its amounts in dollars."""

    def get_fields(self, request: HttpRequest, obj: Any = None) -> Any:
        fields = self.opts.concrete_fields
        return [convert_to_dollar_field(field.name) for field in fields if not field.primary_key]

    def get_readonly_fields(self, request: HttpRequest, obj: Any = None) -> Any:
        return self.get_fields(request, obj)
