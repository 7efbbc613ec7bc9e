"""Renders the snake_case keys of Python as the camelCase keys of the API."""

from functools import lru_cache
from typing import Any

from djangorestframework_camel_case.util import camelize_re, underscore_to_camel
from rest_framework.renderers import JSONRenderer

CONTAINER_TYPES = (dict, list, tuple)


@lru_cache(maxsize=1024)
def camelize_name(name: str) -> str:
    return str(camelize_re.sub(underscore_to_camel, name))


def camelize_keys(data: Any) -> Any:
    if isinstance(data, dict):
        return {
            camelize_name(key): camelize_keys(value)
            if isinstance(value, CONTAINER_TYPES)
            else value
            for key, value in data.items()
        }
    # The items of a list have one type, so a list of IDs is not walked.
    if isinstance(data, CONTAINER_TYPES) and data and not isinstance(data[0], str):
        return [camelize_keys(item) if isinstance(item, CONTAINER_TYPES) else item for item in data]
    return data


class CamelCaseJsonRenderer(JSONRenderer):
    """Converts each distinct key once. The library's renderer runs a regex on every key."""

    def render(self, data: Any, *args: Any, **kwargs: Any) -> bytes:
        return bytes(super().render(camelize_keys(data), *args, **kwargs))
