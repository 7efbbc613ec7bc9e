from datetime import timedelta

import pytest
from django.utils import timezone

from portside.accounts.models import User
from portside.accounts.web_links import create_web_link_token
from tests.factories import DeviceSessionFactory
from tests.helpers import create_browser_client

PASSWORD = "correct horse battery"


@pytest.fixture
def staff_user(settings):
    # The default hasher is slow by design.
    settings.PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
    return User.objects.create_superuser("staff@example.com", PASSWORD)


def log_in(client, *, email="staff@example.com", password=PASSWORD, client_address="192.0.2.1"):
    form = {"username": email, "password": password}
    return client.post("/admin/login/", form, REMOTE_ADDR=client_address)


def has_admin_access(client):
    return client.get("/admin/").status_code == 200


def test_the_password_gives_access(client, staff_user):
    log_in(client)

    assert has_admin_access(client)


def test_a_website_sign_in_gives_no_access(staff_user):
    assert not has_admin_access(create_browser_client(staff_user))


def test_the_apps_web_link_gives_no_access(client, staff_user):
    token = create_web_link_token(session=DeviceSessionFactory(user=staff_user))

    response = client.get("/app-sign-in", {"token": token, "next": "/admin/"}, follow=True)

    assert response.request["PATH_INFO"] == "/admin/login/"


def test_the_password_gives_access_after_a_website_sign_in(staff_user):
    client = create_browser_client(staff_user)

    log_in(client)

    assert has_admin_access(client)


def test_five_failures_throttle_the_address_for_every_client(client, staff_user):
    for index in range(5):
        log_in(client, email="Staff@Example.com", password="x", client_address=f"192.0.2.{index}")

    response = log_in(client, client_address="192.0.2.9")

    assert "Too many failed logins" in response.text
    assert not has_admin_access(client)


def test_twenty_failures_throttle_the_client_for_every_address(client, staff_user):
    for index in range(20):
        log_in(client, email=f"user{index}@example.com")

    log_in(client)

    assert not has_admin_access(client)


def test_the_throttle_ends_after_its_window(client, staff_user, time_machine):
    for _ in range(5):
        log_in(client, password="x")
    time_machine.move_to(timezone.now() + timedelta(minutes=15))

    log_in(client)

    assert has_admin_access(client)


def test_successful_logins_are_not_throttled(client, staff_user):
    for _ in range(6):
        log_in(client)

    assert has_admin_access(client)
