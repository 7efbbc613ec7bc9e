from datetime import timedelta

import pytest
from django.conf import settings
from django.utils import timezone

from portside.accounts.services import create_device_session, revoke_all_sessions, revoke_session
from portside.accounts.tokens import create_session_token
from portside.common.broadcast import broadcast_event
from tests.accounts.helpers import create_browser_client
from tests.factories import DeviceSessionFactory, UserFactory

SESSION_ENDED = 4401
AUTH_REQUIRED = 4408


def create_cookie_header(session):
    cookie = create_browser_client(session).cookies[settings.SESSION_COOKIE_NAME]
    return {"Cookie": f"{cookie.key}={cookie.value}"}


@pytest.mark.parametrize("token", ["invalid", "", None, 7, {"a": 1}, "\ud800"], ids=ascii)
def test_invalid_token_ends_the_session(open_socket, token):
    client = open_socket()

    client.send(type="auth", token=token)

    assert client.receive_close_code() == SESSION_ENDED


def test_frame_before_authentication_closes_the_socket(open_socket):
    client = open_socket()

    client.send(type="subscribe", channel="catalog")

    assert client.receive_close_code() == AUTH_REQUIRED


def test_silent_socket_closes_at_the_authentication_deadline(open_socket, monkeypatch):
    monkeypatch.setattr("portside.realtime.consumer.AUTH_TIMEOUT_SECONDS", 0)

    assert open_socket().receive_close_code() == AUTH_REQUIRED


def test_sign_out_closes_the_sockets_of_the_device_and_its_web_view(
    user, api_client, open_user_socket
):
    session = user.device_sessions.get()
    web_view_session = create_device_session(user=user, parent=session)
    clients = [open_user_socket(user, session=each) for each in (session, web_view_session)]

    api_client.delete("/api/v1/auth/session")

    assert [client.receive_close_code() for client in clients] == [SESSION_ENDED] * 2


def test_sign_out_keeps_the_socket_of_another_device_open(user, open_user_socket):
    client = open_user_socket(user, "catalog")

    revoke_session(session=DeviceSessionFactory(user=user))

    assert client.receive_pending_frames() == []


def test_revoking_all_sessions_closes_the_socket(user, open_user_socket):
    client = open_user_socket(user)

    revoke_all_sessions(user=user)

    assert client.receive_close_code() == SESSION_ENDED


def test_expired_session_receives_no_event(user, open_user_socket, time_machine):
    session = DeviceSessionFactory(user=user, expires_at=timezone.now() + timedelta(minutes=1))
    client = open_user_socket(user, "catalog", session=session)

    time_machine.move_to(session.expires_at)
    broadcast_event(channel="catalog", event_type="catalog.changed")

    assert client.receive_close_code() == SESSION_ENDED


def test_website_cookie_authenticates_a_page_of_the_website(open_socket, server_address):
    headers = create_cookie_header(DeviceSessionFactory())

    client = open_socket(origin=f"http://{server_address}", additional_headers=headers)

    assert client.receive() == {"type": "ready"}


@pytest.mark.parametrize("origin", ["https://example.com", "null", None])
def test_website_cookie_is_ignored_for_another_origin(open_socket, origin):
    headers = create_cookie_header(DeviceSessionFactory())
    client = open_socket(origin=origin, additional_headers=headers)

    client.send(type="subscribe", channel="library")

    assert client.receive_close_code() == AUTH_REQUIRED


def test_token_takes_precedence_over_the_cookie(user, open_socket):
    headers = create_cookie_header(DeviceSessionFactory(user=UserFactory()))
    client = open_socket(origin=settings.PUBLIC_URL, additional_headers=headers)
    client.receive()

    client.request(type="auth", token=create_session_token(session=DeviceSessionFactory(user=user)))
    client.request(type="subscribe", channel="library")
    broadcast_event(channel="library", user_id=user.id, event_type="library.changed")

    assert client.receive()["type"] == "library.changed"
