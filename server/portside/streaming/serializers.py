from rest_framework import serializers

from portside.catalog.models import AudioQuality
from portside.common.serializers import Serializer


class QualityQuerySerializer(Serializer):
    quality = serializers.ChoiceField(AudioQuality.choices, default=AudioQuality.NORMAL.value)


class StreamUrlSerializer(Serializer):
    url = serializers.CharField()
    expires_at = serializers.DateTimeField()


class DownloadUrlSerializer(StreamUrlSerializer):
    bytes = serializers.IntegerField()
