import logging
import re

from pythonjsonlogger.json import JsonFormatter

# Each pattern stops at a quote or a backslash, so that the redacted line is still valid JSON.
SECRET_PATTERN = re.compile(
    r"""
      (?<=\?) [\w.%-]*= [^\s"'\\]*           # a query string: web link tokens, S3 signatures
    | (?<=/media/files/) [^\s"'\\/]+         # the token of a signed file URL
    | (?<=/media/artwork/) [^\s"'\\/]+       # the signed key of an artwork URL
    | eyJ [\w-]+ \. [\w-]+ \. [\w-]+         # a session token
    """,
    re.VERBOSE,
)


class RedactingJsonFormatter(JsonFormatter):
    """Writes one JSON object per line, and removes secrets from messages and tracebacks."""

    def __init__(self) -> None:
        super().__init__(
            "%(levelname)s %(name)s %(message)s",
            rename_fields={"levelname": "level", "name": "logger"},
            timestamp=True,
        )

    def format(self, record: logging.LogRecord) -> str:
        return SECRET_PATTERN.sub("[redacted]", super().format(record))
