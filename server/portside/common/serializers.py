from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

# 18 digits always fit SQLite's signed 64-bit integer.
ID_PATTERN = "[0-9]{1,18}"


# The base of request and response serializers. A docstring would be inherited into the schema.
class Serializer(serializers.Serializer[Any]):
    pass


@extend_schema_field({"type": "string", "pattern": f"^{ID_PATTERN}$"})
class IdField(serializers.IntegerField):
    """A primary key: a string in JSON and an int in Python."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=0, max_value=10**18 - 1, **kwargs)

    def to_representation(self, value: int) -> Any:
        return str(value)
