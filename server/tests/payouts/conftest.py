import pytest

from tests.factories import TrackFactory


@pytest.fixture(autouse=True)
def freeze_clock(set_time):
    """Start every test on the date that set_time defines."""


@pytest.fixture
def track_a(set_time):
    return TrackFactory(artist__name="Artist A")


@pytest.fixture
def track_b(track_a):
    return TrackFactory(artist__name="Artist B")
