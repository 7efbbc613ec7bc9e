from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest


def create_null_filter(
    field_path: str, *, filter_title: str, null_label: str, set_label: str
) -> type[admin.SimpleListFilter]:
    """Return a list filter on whether field_path is null. Django's own says "Empty"."""

    class NullFilter(admin.SimpleListFilter):
        title = filter_title
        parameter_name = field_path.replace("__", "_")

        def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
            return [("null", null_label), ("set", set_label)]

        def queryset(self, request: HttpRequest, queryset: QuerySet[Any]) -> QuerySet[Any]:
            if self.value() is None:
                return queryset
            return queryset.filter(**{f"{field_path}__isnull": self.value() == "null"})

    return NullFilter


DELETION_FILTER = create_null_filter(
    "deleted_at", filter_title="deletion", null_label="Not deleted", set_label="Deleted"
)
