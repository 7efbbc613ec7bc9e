import pytest

from portside.realtime.consumer import MAX_SUBSCRIPTION_COUNT
from portside.realtime.frames import MAX_FRAME_LENGTH
from tests.factories import ArtistFactory, ShowFactory


def test_ping_is_answered(user, open_user_socket):
    assert open_user_socket(user).request(type="ping") == {"type": "pong"}


@pytest.mark.parametrize(
    "payload",
    [
        "{",
        "null",
        "[]",
        '{"type": "unknown"}',
        '{"type": []}',
        '{"type": "subscribe"}',
        '{"type": "subscribe", "channel": 7}',
        '{"type": "subscribe", "channel": "\\ud800"}',
        '{"type": "chat.send", "channel": "showChat:1", "body": "No client ID"}',
        pytest.param("[" * 20_000, id="deeply nested"),
        pytest.param(b'{"type": "ping"}', id="binary"),
    ],
)
def test_malformed_frame_closes_the_socket(user, open_user_socket, payload):
    client = open_user_socket(user)

    client.connection.send(payload)

    assert client.receive_close_code() == 4400


def test_oversized_frame_closes_the_socket(user, open_user_socket):
    client = open_user_socket(user)

    client.send(type="ping", padding="x" * MAX_FRAME_LENGTH)

    assert client.receive_close_code() == 1009


def test_too_many_frames_close_the_socket(user, open_user_socket, monkeypatch):
    monkeypatch.setattr("portside.realtime.connection.MAX_FRAMES_PER_WINDOW", 2)
    monkeypatch.setattr("portside.realtime.connection.FRAME_WINDOW_SECONDS", 3600)
    client = open_user_socket(user)
    client.request(type="ping")

    client.send(type="ping")

    assert client.receive_close_code() == 4429


def test_subscription_past_the_limit_is_refused(user, open_user_socket):
    shows = ShowFactory.create_batch(MAX_SUBSCRIPTION_COUNT, artist=ArtistFactory())
    client = open_user_socket(user, *[f"showChat:{show.id}" for show in shows])

    reply = client.request(type="subscribe", channel="library")

    assert reply["data"] == {"code": "too_many_subscriptions"}
