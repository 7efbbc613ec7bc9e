import pytest

from tests.factories import ArtistFactory
from tests.helpers import create_browser_client


@pytest.fixture
def artist():
    return ArtistFactory()


@pytest.fixture
def studio_client(artist):
    return create_browser_client(artist.user)
