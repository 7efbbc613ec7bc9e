import pytest

from tests.factories import TrackFactory
from tests.plays.helpers import NOW, create_paid_user


@pytest.fixture(autouse=True)
def clock(time_machine):
    time_machine.move_to(NOW, tick=False)
    return time_machine


@pytest.fixture
def user(clock):
    return create_paid_user()


@pytest.fixture
def track(clock):
    return TrackFactory()
