from typing import Any

from django.core.validators import MaxLengthValidator, MinLengthValidator
from rest_framework import serializers

from portside.catalog.serializers import ArtistSummarySerializer
from portside.common.serializers import IdField, Serializer
from portside.discussions.models import (
    CLIENT_ID_MAX_LENGTH,
    MAX_TAG_COUNT,
    MESSAGE_BODY_MAX_LENGTH,
    POST_BODY_MAX_LENGTH,
    POST_TITLE_MAX_LENGTH,
    ParentType,
)
from portside.discussions.tags import normalize_tags

# Bounds the list before duplicates are removed.
MAX_RAW_TAG_COUNT = 20
TOO_MANY_TAGS_MESSAGE = f"Use at most {MAX_TAG_COUNT} tags."


class AuthorSerializer(Serializer):
    id = IdField()
    display_name = serializers.CharField(allow_blank=True)
    artist = ArtistSummarySerializer(allow_null=True)


class ContentSerializer(Serializer):
    """The fields that posts and messages share. Deleted content has no author and no text."""

    id = IdField()
    author = AuthorSerializer(source="attribution", allow_null=True)
    body = serializers.CharField(allow_blank=True)
    reply_count = serializers.IntegerField()
    created_at = serializers.DateTimeField()
    is_deleted = serializers.BooleanField()


class MessageSerializer(ContentSerializer):
    """A show comment, a chat message, a Talk reply or a Crew post."""

    parent_type = serializers.ChoiceField(ParentType.choices)
    parent_id = IdField()
    thread_id = IdField(allow_null=True)
    client_id = serializers.CharField(allow_blank=True)


class TalkPostSerializer(ContentSerializer):
    """A Local Talk post."""

    port_id = IdField()
    title = serializers.CharField(allow_blank=True)
    tags = serializers.ListField(source="tag_names", child=serializers.CharField())


class MessageQuerySerializer(Serializer):
    parent_type = serializers.ChoiceField(ParentType.choices)
    parent_id = IdField()
    thread_id = IdField(required=False)


class NewMessageSerializer(MessageQuerySerializer):
    thread_id = IdField(required=False, allow_null=True)
    body = serializers.CharField(max_length=MESSAGE_BODY_MAX_LENGTH)
    client_id = serializers.CharField(max_length=CLIENT_ID_MAX_LENGTH)


class TagListField(serializers.ListField):
    """Normalizes before the length validators run, so two spellings count as one tag."""

    child = serializers.CharField(allow_blank=True)

    def to_internal_value(self, data: Any) -> list[str]:
        return normalize_tags(super().to_internal_value(data))


class NewTalkPostSerializer(Serializer):
    title = serializers.CharField(max_length=POST_TITLE_MAX_LENGTH)
    body = serializers.CharField(max_length=POST_BODY_MAX_LENGTH)
    tags = TagListField(
        max_length=MAX_RAW_TAG_COUNT,
        error_messages={"max_length": TOO_MANY_TAGS_MESSAGE},
        validators=[
            MinLengthValidator(1, "Add at least one tag."),
            MaxLengthValidator(MAX_TAG_COUNT, TOO_MANY_TAGS_MESSAGE),
        ],
    )
    client_id = serializers.CharField(max_length=CLIENT_ID_MAX_LENGTH, required=False)


class TalkQuerySerializer(Serializer):
    tag = serializers.CharField(required=False, allow_blank=True)


class PopularTagSerializer(Serializer):
    name = serializers.CharField()
    post_count = serializers.IntegerField()


class PopularTagListSerializer(Serializer):
    results = PopularTagSerializer(many=True)
    next = serializers.CharField(allow_null=True)
