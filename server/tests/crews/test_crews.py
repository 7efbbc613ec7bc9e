from datetime import timedelta

import pytest
from django.utils import timezone

from portside.common.errors import ServiceError
from portside.crews.models import Crew
from portside.crews.selectors import count_crew_members, has_crew_access
from portside.crews.services import disable_crew, enable_crew
from tests.factories import ArtistFactory, CrewFactory, CrewMemberFactory, TrackFactory
from tests.helpers import create_api_client, get_error_code


@pytest.fixture
def artist():
    return CrewFactory().artist


def test_board_lists_the_tracks_that_are_still_early(api_client, user, artist):
    CrewMemberFactory(user=user, artist=artist)
    tomorrow = timezone.now() + timedelta(days=1)
    expected = TrackFactory(artist=artist, early_crew_until=tomorrow)
    TrackFactory(artist=artist, early_crew_until=timezone.now())
    TrackFactory(artist=artist, early_crew_until=tomorrow, hidden=True)

    board = api_client.get(f"/api/v1/crews/{artist.id}").json()

    assert [track["id"] for track in board["earlyTracks"]] == [str(expected.id)]


def test_board_refuses_a_former_member(api_client, user, artist):
    CrewMemberFactory(user=user, artist=artist, valid_until=timezone.now())

    response = api_client.get(f"/api/v1/crews/{artist.id}")

    assert (response.status_code, get_error_code(response)) == (403, "crew_only")


def test_artist_enters_their_own_board(artist):
    assert create_api_client(artist.user).get(f"/api/v1/crews/{artist.id}").status_code == 200


def test_board_of_a_suspended_artist_is_not_found(api_client, user):
    member = CrewMemberFactory(user=user, artist__status="suspended")

    assert api_client.get(f"/api/v1/crews/{member.artist_id}").status_code == 404


def test_member_count_includes_each_current_member_once(user, artist):
    CrewMemberFactory(artist=artist, user=user, source="web")
    CrewMemberFactory(artist=artist, user=user, source="topListener")
    CrewMemberFactory(artist=artist, valid_until=timezone.now())

    assert count_crew_members(artist=artist) == 1


def test_enabling_a_disabled_crew_sets_its_new_price(artist):
    disable_crew(artist=artist)

    enable_crew(artist=artist, price_cents=700)

    assert Crew.objects.values_list("is_enabled", "price_cents").get() == (True, 700)


@pytest.mark.parametrize("price_cents", [-1, 99, 10_001])
def test_price_outside_the_range_is_refused(price_cents):
    with pytest.raises(ServiceError, match=r"\$1\.00 to \$100\.00"):
        enable_crew(artist=ArtistFactory(), price_cents=price_cents)


def test_disabling_a_crew_keeps_the_access_of_its_members(user, artist):
    CrewMemberFactory(user=user, artist=artist)

    disable_crew(artist=artist)

    assert has_crew_access(user=user, artist_id=artist.id)


def test_dev_fixture_adds_a_member(client, user):
    artist = ArtistFactory()
    fields = {"artistId": str(artist.id), "memberEmail": user.email}

    client.post("/dev/crews", fields, content_type="application/json")

    assert has_crew_access(user=user, artist_id=artist.id)
