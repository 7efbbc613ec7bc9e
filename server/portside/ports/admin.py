from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from portside.common.admin_mixins import ReadOnlyMixin
from portside.ports.models import Port
from portside.ports.selectors import search_ports

SEARCH_RESULT_COUNT = 100


@admin.register(Port)
class PortAdmin(ReadOnlyMixin, admin.ModelAdmin[Port]):
    """Read-only, because the bundled list is the source of ports and of their search entries."""

    list_display = ["city", "region", "country", "time_zone", "population"]
    ordering = ["-population"]
    # Autocomplete fields require this option. get_search_results does the search.
    search_fields = ["city"]

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[Port], search_term: str
    ) -> tuple[QuerySet[Port], bool]:
        if not search_term:
            return queryset, False
        ports = search_ports(query=search_term, limit=SEARCH_RESULT_COUNT)
        return queryset.filter(id__in=[port.id for port in ports]), False
