import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from portside.catalog.models import Artist
from tests.factories import PortFactory

PROFILE = {"name": "Salt Choir", "home_port": "Portland, Oregon", "certification": "on"}


def test_a_listener_without_a_profile_is_sent_to_create_one(browser_client):
    assert browser_client.get("/studio").url == "/studio/start"


@pytest.mark.parametrize("city", ["Portland, Oregon", " portland or ", "PORTLAND"])
def test_a_profile_gets_the_typed_city(browser_client, city):
    browser_client.post("/studio/start", PROFILE | {"home_port": city})

    assert str(Artist.objects.get().home_port) == "Portland, Oregon"


def test_a_profile_needs_the_certification(browser_client):
    response = browser_client.post("/studio/start", PROFILE | {"certification": ""})

    assert list(response.context["form"].errors) == ["certification"]


def test_an_unknown_city_is_refused_beside_its_field(browser_client):
    response = browser_client.post("/studio/start", PROFILE | {"home_port": "Zzzqqq"})

    assert list(response.context["form"].errors) == ["home_port"]


def test_an_unedited_city_stays_when_a_larger_one_has_its_label(studio_client, artist):
    artist.home_port = PortFactory(city="Portland", region="Oregon")
    artist.save()

    studio_client.post("/studio/profile", PROFILE)

    assert Artist.objects.get().home_port == artist.home_port


def test_an_unreadable_photo_is_refused_beside_its_field(studio_client):
    image = SimpleUploadedFile("me.jpg", b"not an image")

    response = studio_client.post("/studio/profile", PROFILE | {"image": image})

    assert list(response.context["form"].errors) == ["image"]
