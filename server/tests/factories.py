from datetime import timedelta

import factory
from django.utils import timezone
from factory.django import DjangoModelFactory

from portside.catalog.services.indexing import build_document, index_artist
from portside.search.index import index_documents


def create_relative_time(**offset):
    return factory.LazyFunction(lambda: timezone.now() + timedelta(**offset))


class PortFactory(DjangoModelFactory):
    class Meta:
        model = "ports.Port"

    city = factory.Sequence(lambda index: f"City {index}")
    region = "Oregon"
    country = "United States"
    lat = 45.5
    lng = -122.7
    time_zone = "America/Los_Angeles"


class UserFactory(DjangoModelFactory):
    class Meta:
        model = "accounts.User"

    class Params:
        paid = factory.Trait(paid_tier_expires_at=create_relative_time(days=30))

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    display_name = factory.Sequence(lambda index: f"User {index}")
    port = factory.SubFactory(PortFactory)


class DeviceSessionFactory(DjangoModelFactory):
    class Meta:
        model = "accounts.DeviceSession"

    user = factory.SubFactory(UserFactory)
    device_name = "Pixel 9"
    platform = "android"
    expires_at = create_relative_time(days=90)


class ArtistFactory(DjangoModelFactory):
    class Meta:
        model = "catalog.Artist"

    name = factory.Sequence(lambda index: f"Artist {index}")
    home_port = factory.SubFactory(PortFactory)
    user = factory.SubFactory(UserFactory, role="artist", port=factory.SelfAttribute("..home_port"))
    human_certified_at = create_relative_time(days=-400)

    @classmethod
    def _create(cls, model_class, *args, **kwargs):
        artist = super()._create(model_class, *args, **kwargs)
        index_artist(artist=artist)
        return artist


class SearchableReleaseFactory(DjangoModelFactory):
    class Meta:
        abstract = True

    @classmethod
    def _create(cls, model_class, *args, **kwargs):
        item = super()._create(model_class, *args, **kwargs)
        document = build_document(artist=item.artist, item=item)
        index_documents(kind=model_class._meta.model_name, documents=[document])
        return item


class AlbumFactory(SearchableReleaseFactory):
    class Meta:
        model = "catalog.Album"

    artist = factory.SubFactory(ArtistFactory)
    title = factory.Sequence(lambda index: f"Album {index}")


class TrackFactory(SearchableReleaseFactory):
    class Meta:
        model = "catalog.Track"

    artist = factory.SubFactory(ArtistFactory)
    album = factory.SubFactory(AlbumFactory, artist=factory.SelfAttribute("..artist"))
    title = factory.Sequence(lambda index: f"Track {index}")
    duration_sec = 600
    audio_path = factory.Sequence(lambda index: f"audio/{index}")
    status = "published"
    release_at = create_relative_time(days=-400)


class CrewFactory(DjangoModelFactory):
    class Meta:
        model = "crews.Crew"

    artist = factory.SubFactory(ArtistFactory)
    price_cents = 400


class CrewMemberFactory(DjangoModelFactory):
    class Meta:
        model = "crews.CrewMember"

    artist = factory.SubFactory(ArtistFactory)
    user = factory.SubFactory(UserFactory)
    source = "web"
    valid_until = create_relative_time(days=30)


class ShowFactory(DjangoModelFactory):
    class Meta:
        model = "shows.Show"

    artist = factory.SubFactory(ArtistFactory)
    port = factory.SelfAttribute("artist.home_port")
    venue_name = "Lantern Hall"
    lat = 45.5
    lng = -122.7
    starts_at = create_relative_time(days=3)
