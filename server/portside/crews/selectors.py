from django.db.models import QuerySet
from django.utils import timezone

from portside.accounts.models import User
from portside.catalog.models import Artist
from portside.crews.models import CrewMember


def list_active_memberships() -> QuerySet[CrewMember]:
    return CrewMember.objects.filter(valid_until__gt=timezone.now())


def get_crew_artist_ids(*, user: User) -> set[int]:
    """Return the artists whose Crew user may enter. This is the only Crew access rule."""
    joined_ids = list_active_memberships().filter(user=user).values_list("artist_id", flat=True)
    own_ids = Artist.objects.filter(user=user).values_list("id", flat=True)
    return set(joined_ids.union(own_ids))


def has_crew_access(*, user: User, artist_id: int) -> bool:
    return artist_id in get_crew_artist_ids(user=user)
