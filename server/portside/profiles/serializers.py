from rest_framework import serializers

from portside.accounts.models import DISPLAY_NAME_MAX_LENGTH, Role, Tier
from portside.common.serializers import IdField, Serializer
from portside.notifications.models import MUTABLE_KINDS
from portside.ports.serializers import PortSerializer


class SubscriptionSerializer(Serializer):
    """The billing state of the paid tier. paidThrough excludes the renewal grace."""

    paid_through = serializers.DateTimeField()
    will_renew = serializers.BooleanField()


class UserSerializer(Serializer):
    """The signed-in user's own account."""

    id = IdField(source="user.id")
    email = serializers.CharField(source="user.email")
    display_name = serializers.CharField(source="user.display_name", allow_blank=True)
    role = serializers.ChoiceField(Role.choices, source="user.role")
    tier = serializers.ChoiceField(Tier.choices, source="user.tier")
    tier_source = serializers.ChoiceField(["web"])
    tier_expires_at = serializers.DateTimeField(source="user.paid_tier_expires_at", allow_null=True)
    subscription = SubscriptionSerializer(allow_null=True)
    port_id = IdField(source="user.port_id", allow_null=True)
    port = PortSerializer(source="user.port", allow_null=True)
    streak_days = serializers.IntegerField(source="streak.current_days")
    last_listen_date = serializers.DateField(source="streak.last_listen_date", allow_null=True)
    ad_minutes_left = serializers.IntegerField()
    free_seconds_left = serializers.IntegerField(source="user.free_seconds_left")
    created_at = serializers.DateTimeField(source="user.created_at")
    artist_id = IdField(allow_null=True)
    crew_artist_ids = serializers.ListField(child=IdField())
    is_on_leaderboards = serializers.BooleanField(source="user.is_on_leaderboards")
    muted_notification_kinds = serializers.ListField(
        source="user.muted_notification_kinds", child=serializers.ChoiceField(MUTABLE_KINDS)
    )
    is_posting_banned = serializers.BooleanField()
    unread_notification_count = serializers.IntegerField()
    show_purchase_links = serializers.BooleanField()


class UserChangeSerializer(Serializer):
    display_name = serializers.CharField(required=False, max_length=DISPLAY_NAME_MAX_LENGTH)
    port_id = IdField(required=False)
    is_on_leaderboards = serializers.BooleanField(required=False)
    muted_notification_kinds = serializers.ListField(
        required=False, child=serializers.ChoiceField(MUTABLE_KINDS)
    )


class SessionSerializer(Serializer):
    token = serializers.CharField()
    user = UserSerializer()
