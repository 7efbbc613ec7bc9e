from django.utils.http import url_has_allowed_host_and_scheme
from rest_framework import serializers

from portside.common.serializers import IdField, Serializer

EMAIL_MAX_LENGTH = 254


class SignInCodeSerializer(Serializer):
    email = serializers.EmailField(max_length=EMAIL_MAX_LENGTH)


class DeviceSerializer(Serializer):
    name = serializers.CharField(source="device_name", allow_blank=True, default="", max_length=100)
    platform = serializers.CharField(allow_blank=True, default="", max_length=20)
    app_version = serializers.CharField(allow_blank=True, default="", max_length=40)


class SignInSerializer(SignInCodeSerializer):
    code = serializers.CharField(max_length=32)
    device = DeviceSerializer(required=False)


class TokenSerializer(Serializer):
    token = serializers.CharField()


class WebPathSerializer(Serializer):
    path = serializers.CharField(max_length=500)

    def validate_path(self, path: str) -> str:
        if not path.startswith("/") or not url_has_allowed_host_and_scheme(path, None):
            raise serializers.ValidationError("Enter a path on this site, such as /account.")
        return path


class WebLinkSerializer(Serializer):
    url = serializers.CharField()


class BlockedUserSerializer(Serializer):
    """Serializes a Block as the user whom it blocks."""

    id = IdField(source="blocked_id")
    display_name = serializers.CharField(source="blocked.display_name", allow_blank=True)
