import pytest

from tests.helpers import get_error_code


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_health_is_anonymous_and_empty(client, method):
    assert client.generic(method, "/api/v1/health").status_code == 204


def test_health_is_not_redirected_to_https(client, settings):
    settings.SECURE_SSL_REDIRECT = True

    assert client.get("/api/v1/health").status_code == 204


@pytest.mark.parametrize("is_debug", [False, True])
def test_unknown_api_path_is_a_json_404(client, settings, is_debug):
    settings.DEBUG = is_debug

    response = client.get("/api/v1/unknown")

    assert (response.status_code, get_error_code(response)) == (404, "not_found")


def test_oversized_json_body_is_refused(api_client, settings):
    display_name = "x" * settings.DATA_UPLOAD_MAX_MEMORY_SIZE

    response = api_client.patch("/api/v1/me", {"displayName": display_name})

    assert (response.status_code, get_error_code(response)) == (413, "request_too_large")


@pytest.mark.parametrize(
    "body", [b"{", b"\xff", b"[" * 100_000], ids=["truncated", "not UTF-8", "deeply nested"]
)
def test_malformed_json_body_is_refused(api_client, body):
    response = api_client.patch("/api/v1/me", body, content_type="application/json")

    assert (response.status_code, get_error_code(response)) == (400, "parse_error")
