from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from portside.catalog.models import AudioQuality
from portside.catalog.serializers import TrackSerializer
from portside.common.serializers import IdField, Serializer
from portside.library.models import PLAYLIST_NAME_MAX_LENGTH, DownloadAvailability, DownloadState
from portside.library.selectors import PlaylistSummary
from portside.media.serializers import ArtworkSerializer
from portside.media.signing import get_artwork_paths

MAX_DOWNLOAD_BYTES = 2**31 - 1


class IdListField(serializers.ListField):
    child = IdField()

    def to_representation(self, value: list[str]) -> list[str]:
        # Calling the child for each of up to MAX_LIKE_COUNT IDs would double the request's time.
        return value


class LikeIdsSerializer(Serializer):
    track_ids = IdListField()


class PlaylistNameSerializer(Serializer):
    name = serializers.CharField(max_length=PLAYLIST_NAME_MAX_LENGTH)


class PlaylistSummarySerializer(Serializer):
    id = IdField(source="playlist.id")
    name = serializers.CharField(source="playlist.name")
    track_count = serializers.IntegerField()
    artworks = serializers.SerializerMethodField()

    @extend_schema_field(ArtworkSerializer(many=True))
    def get_artworks(self, summary: PlaylistSummary) -> list[dict[str, Any]]:
        return [get_artwork_paths(artwork_key) for artwork_key in summary.artwork_keys]


class PlaylistSerializer(PlaylistSummarySerializer):
    tracks = TrackSerializer(many=True)


class PlaylistMoveSerializer(Serializer):
    track_id = IdField()
    after_track_id = IdField(allow_null=True)


class DownloadUpdateSerializer(Serializer):
    quality = serializers.ChoiceField(AudioQuality.choices, default=AudioQuality.NORMAL.value)
    state = serializers.ChoiceField(DownloadState.choices, default=DownloadState.QUEUED.value)
    bytes = serializers.IntegerField(min_value=0, max_value=MAX_DOWNLOAD_BYTES, default=0)


class DownloadSerializer(Serializer):
    track_id = IdField()
    quality = serializers.ChoiceField(AudioQuality.choices)
    state = serializers.ChoiceField(DownloadState.choices)
    bytes = serializers.IntegerField()
    availability = serializers.ChoiceField(DownloadAvailability.choices)


class DownloadListSerializer(Serializer):
    """Always one page, so that a track which is absent has been removed from the device."""

    results = DownloadSerializer(many=True)
    next = serializers.CharField(allow_null=True)
