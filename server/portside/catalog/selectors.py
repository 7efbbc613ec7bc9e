from django.db.models import Exists, OuterRef, QuerySet
from django.utils import timezone

from portside.catalog.models import Album, Artist, ArtistStatus, Track, TrackStatus


def list_visible_tracks() -> QuerySet[Track]:
    """Return the tracks that listeners may see. This is the only visibility rule."""
    return Track.objects.filter(
        status=TrackStatus.PUBLISHED,
        release_at__lte=timezone.now(),
        hidden=False,
        artist__status=ArtistStatus.ACTIVE,
    ).select_related("artist", "album")


def list_visible_albums() -> QuerySet[Album]:
    visible_tracks = list_visible_tracks().filter(album=OuterRef("pk"))
    return Album.objects.filter(Exists(visible_tracks)).select_related("artist")


def list_visible_artists() -> QuerySet[Artist]:
    return Artist.objects.filter(status=ArtistStatus.ACTIVE)
