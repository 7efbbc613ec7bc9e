import pytest


@pytest.fixture(autouse=True)
def freeze_clock(set_time):
    """Start every test on the date that set_time defines."""
