import pytest
from django.apps import apps

from tests.factories import CrewFactory, CrewMemberFactory, UserFactory
from tests.moderation.helpers import TARGET_FACTORIES, file_reports


@pytest.mark.parametrize(
    "model_label",
    [
        "shows.show",
        "crews.crew",
        "crews.crewmember",
        "discussions.talkpost",
        "discussions.message",
        "moderation.report",
        "moderation.decision",
    ],
)
def test_staff_can_search_and_open_a_row(client, model_label):
    CrewMemberFactory(artist=CrewFactory().artist)
    for target_type, create_target in TARGET_FACTORIES.items():
        file_reports(target_type, create_target(), count=5)
    client.force_login(UserFactory(is_staff=True, is_superuser=True))
    list_url = f"/admin/{model_label.replace('.', '/')}/"
    row = apps.get_model(model_label).objects.first()

    responses = [client.get(list_url, {"q": "e"}), client.get(f"{list_url}{row.pk}/change/")]

    assert [response.status_code for response in responses] == [200, 200]
