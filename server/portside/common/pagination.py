from typing import Any
from urllib.parse import parse_qs, urlsplit

from django.core.exceptions import ValidationError
from rest_framework import pagination
from rest_framework.exceptions import NotFound
from rest_framework.response import Response


class CursorPagination(pagination.CursorPagination):
    """Pages a list as {results, next}. Clients pass next back as the cursor parameter."""

    page_size = 30
    ordering: Any = "-id"

    def paginate_queryset(self, *args: Any, **kwargs: Any) -> list[Any] | None:
        try:
            return super().paginate_queryset(*args, **kwargs)
        except (OverflowError, ValidationError, ValueError) as error:
            # The cursor's position is not a value of the ordering field.
            raise NotFound(self.invalid_cursor_message) from error

    def get_next_cursor(self) -> str | None:
        next_link = self.get_next_link()
        return next_link and parse_qs(urlsplit(next_link).query)[self.cursor_query_param][0]

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"results": data, "next": self.get_next_cursor()})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "required": ["results", "next"],
            "properties": {"results": schema, "next": {"type": "string", "nullable": True}},
        }


class TrackPagination(CursorPagination):
    """The app raises limit to fill the play queue in one request."""

    page_size_query_param = "limit"
    max_page_size = 500
