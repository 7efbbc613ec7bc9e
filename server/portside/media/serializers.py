from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from portside.common.serializers import Serializer
from portside.media.signing import get_artwork_paths


class ArtworkSerializer(Serializer):
    """URL paths of square JPEG images, relative to the server's origin."""

    small = serializers.CharField()
    medium = serializers.CharField()
    large = serializers.CharField()


@extend_schema_field(ArtworkSerializer(allow_null=True))
class ArtworkField(serializers.Field[str, Any, dict[str, str] | None, Any]):
    def __init__(self, source: str = "artwork_key") -> None:
        super().__init__(source=source, read_only=True, allow_null=True)

    def to_representation(self, value: str) -> dict[str, str] | None:
        return get_artwork_paths(value) if value else None
