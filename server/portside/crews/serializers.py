from rest_framework import serializers

from portside.catalog.serializers import ArtistSummarySerializer, TrackSerializer
from portside.common.serializers import Serializer


class CrewBoardSerializer(Serializer):
    artist = ArtistSummarySerializer()
    member_count = serializers.IntegerField()
    early_tracks = TrackSerializer(many=True)
