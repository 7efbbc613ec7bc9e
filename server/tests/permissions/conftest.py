import pytest

from tests.factories import ArtistFactory, CrewFactory, CrewMemberFactory, UserFactory
from tests.permissions import roles


@pytest.fixture
def owner():
    """An artist with a Crew."""
    return CrewFactory(artist__user__free_seconds_left=60).artist


@pytest.fixture
def users_by_role(owner):
    """Only the paid role has the paid tier. The others have one free minute."""
    free_tier = {"port": owner.home_port, "free_seconds_left": 60}
    return {
        roles.ANONYMOUS: None,
        roles.FREE: UserFactory(**free_tier),
        roles.PAID: UserFactory(port=owner.home_port, paid=True),
        roles.CREW_MEMBER: CrewMemberFactory(artist=owner, user=UserFactory(**free_tier)).user,
        roles.OTHER_ARTIST: ArtistFactory(user=UserFactory(role="artist", **free_tier)).user,
        roles.MODERATOR: UserFactory(role="moderator", **free_tier),
        roles.OWNER: owner.user,
    }
