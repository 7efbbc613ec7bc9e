"""Socket tests use a real uvicorn server, in a thread, and the Redis at REDIS_URL."""

import socket
from contextlib import ExitStack
from threading import Thread
from uuid import uuid4

import pytest
import uvicorn
from websockets.sync.client import connect

from config import settings as production_settings
from config.asgi import application
from portside.accounts.tokens import create_session_token
from tests.factories import DeviceSessionFactory
from tests.realtime.socket_client import SocketClient


@pytest.fixture(autouse=True)
def enable_database(transactional_db):
    """The server reads the database from another thread, and events are sent on commit."""


@pytest.fixture
def redis_url(settings):
    return settings.REDIS_URL


@pytest.fixture
def server_address(settings, redis_url):
    layer = production_settings.CHANNEL_LAYERS["default"]
    host = {**layer["CONFIG"]["hosts"][0], "address": redis_url}
    layer_config = {"hosts": [host], "prefix": f"portside-test-{uuid4().hex}"}
    settings.CHANNEL_LAYERS = {"default": {**layer, "CONFIG": layer_config}}

    server = uvicorn.Server(uvicorn.Config(application, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = Thread(target=server.run, kwargs={"sockets": [listener]})
        thread.start()
        yield f"127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        thread.join()


@pytest.fixture
def open_socket(server_address):
    """Return a function that opens an unauthenticated socket."""
    with ExitStack() as stack:
        yield lambda **options: SocketClient(
            stack.enter_context(connect(f"ws://{server_address}/ws", proxy=None, **options))
        )


@pytest.fixture
def open_user_socket(open_socket):
    """Return a function that opens a socket for a user and subscribes it to channels."""

    def open_subscribed_socket(user, *channels, session=None):
        session = session or DeviceSessionFactory(user=user)
        client = open_socket()
        assert client.request(type="auth", token=create_session_token(session=session)) == {
            "type": "ready"
        }
        for channel in channels:
            assert client.request(type="subscribe", channel=channel)["type"] == "subscribed"
        return client

    return open_subscribed_socket
