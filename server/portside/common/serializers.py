from collections.abc import Callable
from functools import cache
from operator import attrgetter
from typing import Any, NamedTuple

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers
from rest_framework.fields import SkipField

# 18 digits always fit SQLite's signed 64-bit integer.
ID_PATTERN = "[0-9]{1,18}"


# The base of request and response serializers. A docstring would be inherited into the schema.
class Serializer(serializers.Serializer[Any]):
    def to_representation(self, instance: Any) -> dict[str, Any]:
        """Give DRF's result without copying the fields for every request.

        Output fields therefore see no context. Pass what they need in instance.
        """
        data = {}
        for name, field, get_attribute in list_output_fields(type(self)):
            try:
                value = get_attribute(instance)
                is_plain_attribute = not callable(value)
            except AttributeError:
                is_plain_attribute = False
            if not is_plain_attribute:
                # DRF's lookup is several times slower. It adds keys, methods and defaults.
                try:
                    value = field.get_attribute(instance)
                except SkipField:
                    continue
            data[name] = None if value is None else field.to_representation(value)
        return data


class OutputField(NamedTuple):
    name: str
    field: serializers.Field[Any, Any, Any, Any]
    get_attribute: Callable[[Any], Any]


@cache
def list_output_fields(serializer_class: type[Serializer]) -> list[OutputField]:
    return [
        OutputField(name, field, attrgetter(str(field.source)))
        for name, field in serializer_class().fields.items()
        if not field.write_only
    ]


@extend_schema_field({"type": "string", "pattern": f"^{ID_PATTERN}$"})
class IdField(serializers.IntegerField):
    """A primary key: a string in JSON and an int in Python."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=0, max_value=10**18 - 1, **kwargs)

    def to_representation(self, value: int) -> Any:
        return str(value)
