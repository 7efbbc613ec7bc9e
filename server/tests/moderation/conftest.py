import pytest

from tests.factories import TrackFactory, UserFactory
from tests.helpers import create_api_client


@pytest.fixture
def moderator():
    return UserFactory(role="moderator")


@pytest.fixture
def moderator_client(moderator):
    return create_api_client(moderator)


@pytest.fixture
def track():
    return TrackFactory(title="Undertow")
