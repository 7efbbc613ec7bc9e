import httpx
import pytest
from django.test import Client

from config import asgi, wsgi
from config.content_security_policy import list_s3_origins
from tests.factories import TrackFactory
from tests.helpers import create_browser_client

STATIC_PATHS = [
    "/static/website/css/base.css",
    "/static/assets/fonts/HankenGrotesk-Regular.ttf",
    "/static/admin/css/base.css",
]


@pytest.fixture
def csrf_client(user):
    return create_browser_client(user, enforce_csrf_checks=True)


def get_csrf_headers(client):
    return {"X-CSRFToken": str(client.get("/library").context["csrf_token"])}


def test_a_form_without_a_csrf_token_gets_the_styled_refusal(csrf_client):
    response = csrf_client.post("/account/cancel")

    assert response.status_code == 403
    assert "That form has expired" in response.text


def test_the_api_accepts_the_cookie_with_a_csrf_token(csrf_client, user):
    track = TrackFactory()

    csrf_client.put(f"/api/v1/library/likes/{track.id}", headers=get_csrf_headers(csrf_client))

    assert user.likes.get().track == track


def test_the_api_ignores_the_cookie_without_a_csrf_header(csrf_client):
    assert csrf_client.get("/api/v1/me").status_code == 401


def test_the_api_refuses_the_cookie_with_a_wrong_csrf_token(csrf_client):
    get_csrf_headers(csrf_client)

    response = csrf_client.delete("/api/v1/me", headers={"X-CSRFToken": "a" * 64})

    assert response.status_code == 403


@pytest.mark.parametrize("route", ["auth/renewal", "auth/web-link"])
def test_the_cookie_cannot_be_exchanged_for_a_token(csrf_client, route):
    response = csrf_client.post(f"/api/v1/{route}", headers=get_csrf_headers(csrf_client))

    assert response.status_code == 401


def test_the_policy_allows_no_inline_code(client):
    policy = client.get("/")["Content-Security-Policy"]

    assert "default-src 'self'" in policy
    assert "unsafe" not in policy


@pytest.mark.parametrize(
    ("bucket_name", "endpoint_url", "expected"),
    [
        ("", "https://s3.example.com", []),
        ("media", "", ["https://*.amazonaws.com"]),
        (
            "media",
            "https://s3.example.com/",
            ["https://s3.example.com", "https://media.s3.example.com"],
        ),
    ],
)
def test_the_policy_allows_the_configured_bucket(bucket_name, endpoint_url, expected):
    assert list_s3_origins(bucket_name=bucket_name, endpoint_url=endpoint_url) == expected


def test_an_unknown_path_gets_the_styled_404_page(client, settings):
    settings.ROOT_URLCONF = "config.urls"

    response = client.get("/no-such-page")

    assert response.status_code == 404
    assert "Nothing here" in response.text


def test_an_unknown_host_gets_the_styled_400_page(client, settings):
    settings.ALLOWED_HOSTS = ["portside.fm"]

    response = client.get("/")

    assert response.status_code == 400
    assert "We couldn’t read that request" in response.text


def test_an_exception_gets_the_styled_500_page(monkeypatch):
    monkeypatch.setattr("portside.website.views.public.compute_split_example", None)

    response = Client(raise_request_exception=False).get("/")

    assert response.status_code == 500
    assert "Something went wrong" in response.text


@pytest.mark.parametrize("path", STATIC_PATHS)
def test_the_wsgi_application_serves_static_files(path):
    with httpx.Client(transport=httpx.WSGITransport(wsgi.application)) as client:
        assert client.get(f"http://testserver{path}").status_code == 200


@pytest.mark.parametrize("path", STATIC_PATHS)
async def test_the_asgi_application_serves_static_files(path):
    async with httpx.AsyncClient(transport=httpx.ASGITransport(asgi.application)) as client:
        assert (await client.get(f"http://testserver{path}")).status_code == 200
