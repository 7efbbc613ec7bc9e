import json

import pytest

from tests.factories import UserFactory
from tests.helpers import create_api_client, create_browser_client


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
