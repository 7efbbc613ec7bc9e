from rest_framework import serializers

from portside.common.serializers import IdField, Serializer
from portside.notifications.models import NotificationKind


class NotificationSerializer(Serializer):
    id = IdField()
    kind = serializers.ChoiceField(NotificationKind.choices)
    title = serializers.CharField()
    body = serializers.CharField(allow_blank=True)
    link_path = serializers.CharField()
    created_at = serializers.DateTimeField()
    read_at = serializers.DateTimeField(allow_null=True)


class NotificationsReadSerializer(Serializer):
    up_to_id = IdField()
