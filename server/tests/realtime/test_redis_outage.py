"""Each test stops a Redis server of its own."""

import pytest
from websockets.exceptions import InvalidStatus

from tests.factories import ShowFactory, TrackFactory, UserFactory
from tests.redis_process import redis_process

__all__ = ["redis_process"]

TRY_AGAIN_LATER = 1013


@pytest.fixture
def redis_url(redis_process):
    return f"unix://{redis_process.socket_path}"


def test_open_socket_closes_when_redis_stops(user, open_user_socket, redis_process):
    client = open_user_socket(user, "library")

    redis_process.stop()

    assert client.receive_close_code() == TRY_AGAIN_LATER


def test_handshake_is_refused_while_redis_is_stopped(open_socket, redis_process):
    redis_process.stop()

    with pytest.raises(InvalidStatus, match="403"):
        open_socket()


@pytest.mark.usefixtures("server_address")
def test_like_is_stored_while_redis_is_stopped(api_client, redis_process):
    track = TrackFactory()
    redis_process.stop()

    api_client.put(f"/api/v1/library/likes/{track.id}")

    assert api_client.get("/api/v1/library/like-ids").json()["trackIds"] == [str(track.id)]


def test_chat_works_again_when_redis_returns(user, open_user_socket, redis_process):
    channel = f"showChat:{ShowFactory().id}"
    interrupted_reader = open_user_socket(user, channel)
    redis_process.stop()
    interrupted_reader.receive_close_code()

    redis_process.start()
    reader = open_user_socket(user, channel)
    open_user_socket(UserFactory()).send_chat(channel, body="Back")

    assert reader.receive()["data"]["body"] == "Back"
