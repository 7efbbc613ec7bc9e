import json

import pytest

from tests.factories import UserFactory
from tests.helpers import create_api_client, create_browser_client, parse_time


@pytest.fixture(autouse=True)
def enable_database(db):
    """Give every test database access."""


@pytest.fixture
def user():
    return UserFactory()


@pytest.fixture
def api_client(user):
    return create_api_client(user)


@pytest.fixture
def browser_client(user):
    return create_browser_client(user)


@pytest.fixture
def broadcasts(monkeypatch):
    """Collect (group name, frame) for each event that reaches the channel layer."""
    sent = []
    monkeypatch.setattr(
        "portside.common.broadcast.send_to_group",
        lambda *, group_name, message: sent.append((group_name, json.loads(message["text"]))),
    )
    return sent


@pytest.fixture
def staff_client(client):
    """A superuser who has logged in to the admin with a password."""
    client.force_login(UserFactory(is_staff=True, is_superuser=True))
    return client


@pytest.fixture
def set_time(time_machine):
    """Freeze the clock on 15 January 2027, and return a function that moves it."""

    def move_clock(text):
        time_machine.move_to(parse_time(text), tick=False)

    move_clock("2027-01-15")
    return move_clock
