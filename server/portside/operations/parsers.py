import json
from collections.abc import Mapping
from functools import cache
from typing import IO, Any

from djangorestframework_camel_case.util import camel_to_underscore
from rest_framework.exceptions import ParseError
from rest_framework.parsers import JSONParser


class JsonParser(JSONParser):
    """Parses UTF-8 JSON and converts its camelCase keys to snake_case."""

    def parse(
        self,
        stream: IO[Any],
        media_type: str | None = None,
        parser_context: Mapping[str, Any] | None = None,
    ) -> Any:
        # A batch repeats the same few keys. The cache ends with the request that filled it.
        convert_key = cache(camel_to_underscore)
        try:
            return json.loads(
                stream.read().decode(),
                object_pairs_hook=lambda pairs: {convert_key(key): value for key, value in pairs},
            )
        except RecursionError:
            raise ParseError("The JSON body is nested too deeply.") from None
        except ValueError as error:
            raise ParseError(f"JSON parse error - {error}") from error
