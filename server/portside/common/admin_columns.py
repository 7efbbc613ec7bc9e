from collections.abc import Callable
from typing import Any

from django.contrib import admin

from portside.common.money import format_cents


def create_cents_column(field_name: str, *, description: str) -> Callable[[Any], str]:
    """Return a sortable list_display column that shows field_name in dollars."""

    @admin.display(description=description, ordering=field_name)
    def format_column(row: Any) -> str:
        return format_cents(getattr(row, field_name))

    return format_column


AMOUNT_COLUMN = create_cents_column("amount_cents", description="Amount")
