from rest_framework import serializers

from portside.common.serializers import IdField, Serializer


class PortSerializer(Serializer):
    id = IdField()
    city = serializers.CharField()
    region = serializers.CharField(allow_blank=True)
    country = serializers.CharField()
    time_zone = serializers.CharField()


class PortPageSerializer(Serializer):
    results = PortSerializer(many=True)
    next = serializers.CharField(allow_null=True, help_text="Always null: there is one page.")


class CoordinateSerializer(Serializer):
    lat = serializers.FloatField(min_value=-90, max_value=90)
    lng = serializers.FloatField(min_value=-180, max_value=180)
