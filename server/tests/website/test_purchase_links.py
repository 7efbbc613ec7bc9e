import re

import pytest

from portside.accounts.web_links import create_web_link_token
from portside.website.purchase_links import NON_SELLING_SECTIONS
from tests.factories import CrewFactory, DeviceSessionFactory, ShowFactory, TrackFactory

PAGE_PATHS = [
    "/terms",
    "/privacy",
    "/contact",
    "/studio",
    "/studio/crew",
    "/studio/earnings",
    "/studio/profile",
    "/studio/albums/{album_id}",
    "/studio/shows/{show_id}",
    "/studio/no-such-page",
]


@pytest.fixture
def track():
    return TrackFactory()


@pytest.fixture
def web_view_client(client, track):
    token = create_web_link_token(session=DeviceSessionFactory(user=track.artist.user))
    client.get("/app-sign-in", {"token": token})
    return client


def get_linked_sections(response):
    return set(re.findall(r'<a [^>]*href="/([^/"?]*)', response.text))


@pytest.mark.parametrize("path", PAGE_PATHS)
def test_a_page_in_the_app_links_only_to_pages_without_prices(
    web_view_client, track, settings, path
):
    settings.SHOW_PURCHASE_LINKS = False
    CrewFactory(artist=track.artist)
    show = ShowFactory(artist=track.artist)

    response = web_view_client.get(path.format(album_id=track.album_id, show_id=show.id))

    assert response.status_code == (404 if "no-such-page" in path else 200)
    assert get_linked_sections(response) == NON_SELLING_SECTIONS


def test_a_page_in_the_app_links_to_the_account_by_default(web_view_client):
    assert "account" in get_linked_sections(web_view_client.get("/terms"))


def test_a_sign_in_on_the_website_keeps_every_link(browser_client, settings):
    settings.SHOW_PURCHASE_LINKS = False

    assert "account" in get_linked_sections(browser_client.get("/terms"))


def test_a_browser_that_the_app_signed_in_keeps_the_home_pages_links(web_view_client, settings):
    settings.SHOW_PURCHASE_LINKS = False

    assert "account" in get_linked_sections(web_view_client.get("/"))
