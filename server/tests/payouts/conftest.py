import pytest

from tests.billing.conftest import set_time, staff_client
from tests.factories import TrackFactory

__all__ = ["set_time", "staff_client"]


@pytest.fixture
def track_a(set_time):
    return TrackFactory(artist__name="Artist A")


@pytest.fixture
def track_b(track_a):
    return TrackFactory(artist__name="Artist B")
