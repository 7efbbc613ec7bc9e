import json
import logging

from portside.accounts.tokens import create_session_token
from portside.media.signing import create_file_url
from portside.operations.log_format import RedactingJsonFormatter
from tests.factories import DeviceSessionFactory


def format_entry(message, **fields):
    record = logging.makeLogRecord({"name": "test", "levelname": "INFO", "msg": message, **fields})
    return json.loads(RedactingJsonFormatter().format(record))


def test_entry_is_json_with_a_time_level_and_logger():
    entry = format_entry("Started.")

    assert entry.keys() == {"timestamp", "level", "logger", "message"}


def test_query_string_is_redacted():
    entry = format_entry('"GET /app-sign-in?token=secret&next=%2F HTTP/1.1" 302')

    assert entry["message"] == '"GET /app-sign-in?[redacted] HTTP/1.1" 302'


def test_signed_file_url_is_redacted(rf):
    signed_url = create_file_url(request=rf.get("/"), storage_path="audio/1/normal.m4a")

    entry = format_entry(signed_url.url)

    assert entry["message"] == "http://testserver/media/files/[redacted]/normal.m4a"


def test_session_token_in_a_traceback_is_redacted():
    error = ValueError(create_session_token(session=DeviceSessionFactory()))

    entry = format_entry("Failed.", exc_info=(ValueError, error, None))

    assert entry["exc_info"] == "ValueError: [redacted]"


def test_request_that_django_attaches_is_redacted(rf):
    entry = format_entry("Not found.", request=rf.get("/app-sign-in?token=secret"))

    assert "secret" not in entry["request"]
