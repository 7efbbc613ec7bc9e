from datetime import timedelta
from urllib.parse import parse_qs, urlsplit

import pytest
from django.utils import timezone

from portside.accounts.browser import log_in_browser, log_out_browser
from portside.accounts.models import DeviceSession, User
from portside.accounts.services import revoke_session
from portside.accounts.tokens import DEVICE_SESSION_KEY
from portside.accounts.web_links import create_web_link_token, redeem_web_link_token
from portside.common.errors import ServiceError
from tests.accounts.helpers import create_browser_client
from tests.factories import DeviceSessionFactory
from tests.helpers import create_api_client


def test_sign_out_revokes_the_token(api_client):
    api_client.delete("/api/v1/auth/session")

    assert api_client.get("/api/v1/me").status_code == 401


def test_sign_out_keeps_other_devices_signed_in(user, api_client):
    other_device = create_api_client(user)

    api_client.delete("/api/v1/auth/session")

    assert other_device.get("/api/v1/me").status_code == 200


def test_sign_out_needs_a_session(client):
    assert client.delete("/api/v1/auth/session").status_code == 401


def test_disabling_an_account_ends_its_sessions(api_client, user):
    user.is_active = False
    user.save()

    assert api_client.get("/api/v1/me").status_code == 401


def test_token_expires_after_ninety_days(api_client, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=90, seconds=1))

    assert api_client.get("/api/v1/me").status_code == 401


def test_renewed_token_outlives_the_first_one(api_client, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=80))
    token = api_client.post("/api/v1/auth/renewal").json()["token"]

    time_machine.shift(timedelta(days=80))
    api_client.credentials(HTTP_AUTHORIZATION=f"Bearer {token}")

    assert api_client.get("/api/v1/me").status_code == 200


def test_web_link_signs_in_a_child_of_the_device_session(user, api_client):
    response = api_client.post("/api/v1/auth/web-link", {"path": "/account?tab=crews"})

    url = urlsplit(response.json()["url"])
    query = parse_qs(url.query)
    assert (url.netloc, url.path) == ("testserver", "/app-sign-in")
    assert query["next"] == ["/account?tab=crews"]
    assert redeem_web_link_token(token=query["token"][0]).parent.user == user


@pytest.mark.parametrize("path", ["https://example.com/", "//example.com", "/\\example.com", "a"])
def test_web_link_refuses_a_path_outside_the_site(api_client, path):
    assert api_client.post("/api/v1/auth/web-link", {"path": path}).status_code == 400


def test_web_link_works_once():
    token = create_web_link_token(session=DeviceSessionFactory())
    redeem_web_link_token(token=token)

    with pytest.raises(ServiceError, match="expired"):
        redeem_web_link_token(token=token)


def test_web_link_expires_after_sixty_seconds(time_machine):
    token = create_web_link_token(session=DeviceSessionFactory())

    time_machine.move_to(timezone.now() + timedelta(seconds=60))

    with pytest.raises(ServiceError, match="expired"):
        redeem_web_link_token(token=token)


def test_browser_stays_signed_in_while_its_session_exists():
    session = DeviceSessionFactory()
    browser = create_browser_client(session)

    response = browser.get("/admin/login/")

    assert response.wsgi_request.user == session.user


def test_web_view_is_signed_out_with_the_device():
    device_session = DeviceSessionFactory()
    token = create_web_link_token(session=device_session)
    browser = create_browser_client(redeem_web_link_token(token=token))

    revoke_session(session=device_session)

    assert browser.get("/admin/login/").wsgi_request.user.is_anonymous


def test_browser_sign_out_revokes_its_session():
    request = create_browser_client(DeviceSessionFactory()).get("/admin/login/").wsgi_request

    log_out_browser(request)

    assert not DeviceSession.objects.exists()


def test_second_browser_sign_in_replaces_the_first_session():
    request = create_browser_client(DeviceSessionFactory()).get("/admin/login/").wsgi_request
    session = DeviceSessionFactory()

    log_in_browser(request, session)

    assert request.session[DEVICE_SESSION_KEY] == str(DeviceSession.objects.get().id)


def test_admin_password_login_needs_no_device_session(client):
    User.objects.create_superuser("staff@example.com", "password")

    client.post("/admin/login/", {"username": "Staff@example.com", "password": "password"})

    assert client.get("/admin/").status_code == 200
