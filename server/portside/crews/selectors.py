from django.db.models import QuerySet
from django.utils import timezone

from portside.accounts.models import User
from portside.catalog.models import Artist, Track
from portside.catalog.selectors import list_visible_artists, list_visible_tracks
from portside.common.errors import NotFoundError, ServiceError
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


def get_accessible_crew_artist(*, user: User, artist_id: int) -> Artist:
    """Return the artist of a Crew that user may enter, or raise a 404 or 403 ServiceError."""
    artist = list_visible_artists().filter(id=artist_id).first()
    if artist is None:
        raise NotFoundError("This Crew isn't available.")
    if not has_crew_access(user=user, artist_id=artist_id):
        raise ServiceError(
            code="crew_only", message=f"This is for {artist.name}'s Crew only.", status_code=403
        )
    return artist


def count_crew_members(*, artist: Artist) -> int:
    """Count current members once each, whatever the sources of their access."""
    return list_active_memberships().filter(artist=artist).values("user").distinct().count()


def list_early_tracks(*, artist: Artist) -> QuerySet[Track]:
    return (
        list_visible_tracks()
        .filter(artist=artist, early_crew_until__gt=timezone.now())
        .order_by("-release_at", "album_id", "position")
    )
