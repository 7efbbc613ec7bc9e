import pytest

from tests.billing.helpers import parse_time
from tests.factories import UserFactory


@pytest.fixture(autouse=True)
def set_time(time_machine):
    """Freeze the clock on 15 January 2027, and return a function that moves it."""

    def move_clock(text):
        time_machine.move_to(parse_time(text), tick=False)

    move_clock("2027-01-15")
    return move_clock


@pytest.fixture
def staff_client(client):
    client.force_login(UserFactory(is_staff=True, is_superuser=True))
    return client
