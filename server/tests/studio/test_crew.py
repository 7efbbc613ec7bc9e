import pytest

from portside.crews.models import Crew
from tests.factories import CrewFactory


@pytest.mark.parametrize("price", ["4.5", "4.50", "$4.50", " 4,50 "])
def test_the_price_is_read_as_people_type_it(studio_client, price):
    studio_client.post("/studio/crew", {"price": price})

    assert Crew.objects.get().price_cents == 450


@pytest.mark.parametrize("price", ["", "free", "0.50", "1,000", "NaN"])
def test_an_invalid_price_is_refused_beside_its_field(studio_client, price):
    response = studio_client.post("/studio/crew", {"price": price})

    assert list(response.context["form"].errors) == ["price"]


def test_a_crew_can_be_closed(studio_client, artist):
    CrewFactory(artist=artist)

    studio_client.post("/studio/crew/disable")

    assert not Crew.objects.get().is_enabled
