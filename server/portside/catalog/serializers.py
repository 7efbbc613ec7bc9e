from rest_framework import serializers

from portside.common.serializers import IdField, Serializer
from portside.media.serializers import ArtworkField


class ArtistReferenceSerializer(Serializer):
    id = IdField()
    name = serializers.CharField()


class AlbumReferenceSerializer(Serializer):
    id = IdField()
    title = serializers.CharField()


class ArtistSummarySerializer(ArtistReferenceSerializer):
    artwork = ArtworkField()


class AlbumSummarySerializer(AlbumReferenceSerializer):
    artist = ArtistReferenceSerializer()
    artwork = ArtworkField()
    release_date = serializers.DateField(allow_null=True)


class TrackSerializer(Serializer):
    id = IdField()
    title = serializers.CharField()
    duration_sec = serializers.IntegerField()
    early_crew_until = serializers.DateTimeField(allow_null=True)
    artist = ArtistReferenceSerializer()
    album = AlbumReferenceSerializer()
    artwork = ArtworkField(source="album.artwork_key")


class AlbumSerializer(Serializer):
    """Serializes an AlbumDetail."""

    id = IdField(source="album.id")
    title = serializers.CharField(source="album.title")
    artist = ArtistSummarySerializer(source="album.artist")
    artwork = ArtworkField(source="album.artwork_key")
    release_date = serializers.DateField(source="album.release_date", allow_null=True)
    human_certified_at = serializers.DateTimeField(
        source="album.human_certified_at", allow_null=True
    )
    tracks = TrackSerializer(many=True)
