from rest_framework import serializers

from portside.ads.selectors import UnavailableReason
from portside.common.serializers import IdField, Serializer


class AdAvailabilitySerializer(Serializer):
    available = serializers.BooleanField()
    reason = serializers.ChoiceField(UnavailableReason.choices, allow_null=True)


class AdViewSerializer(Serializer):
    network_txn_id = serializers.CharField()
    ad_id = IdField()
    sponsor_name = serializers.CharField()
    video_url = serializers.CharField()
    duration_sec = serializers.IntegerField()


class AdVerificationSerializer(Serializer):
    network_txn_id = serializers.CharField(max_length=64)


class FreeTimeSerializer(Serializer):
    ad_minutes_left = serializers.IntegerField(source="minutes_left")
    free_seconds_left = serializers.IntegerField(source="seconds_left")
