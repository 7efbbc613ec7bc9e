from django.db import transaction
from django.utils import timezone

from portside.accounts.models import Role, User
from portside.catalog.models import Artist
from portside.catalog.services.indexing import index_artist
from portside.catalog.services.validation import clean_artist_name, clean_bio, require_certification
from portside.common.errors import ServiceError
from portside.ports.models import Port


@transaction.atomic
def create_artist(
    *, user: User, name: str, bio: str = "", home_port: Port, is_human_made: bool
) -> Artist:
    require_certification(is_human_made=is_human_made)
    if Artist.objects.filter(user=user).exists():
        raise ServiceError(
            code="artist_exists", message="You already have an artist profile.", status_code=409
        )
    artist = Artist.objects.create(
        user=user,
        name=clean_artist_name(name),
        bio=clean_bio(bio),
        home_port=home_port,
        human_certified_at=timezone.now(),
    )
    # A moderator who releases music stays a moderator.
    if user.role == Role.LISTENER:
        user.role = Role.ARTIST
        user.save(update_fields=["role"])
    index_artist(artist=artist)
    return artist


@transaction.atomic
def update_artist(*, artist: Artist, name: str, bio: str, home_port: Port) -> None:
    artist.name = clean_artist_name(name)
    artist.bio = clean_bio(bio)
    artist.home_port = home_port
    artist.save(update_fields=["name", "bio", "home_port"])
    index_artist(artist=artist)
