from rest_framework import serializers

from portside.common.serializers import IdField, Serializer


class PortSerializer(Serializer):
    id = IdField()
    city = serializers.CharField()
    region = serializers.CharField(allow_blank=True)
    country = serializers.CharField()
    time_zone = serializers.CharField()
