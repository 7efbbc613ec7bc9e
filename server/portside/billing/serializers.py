"""The webhook's events. docs/payouts.md describes them."""

from rest_framework import serializers

from portside.accounts.models import User
from portside.billing.models import REFERENCE_MAX_LENGTH
from portside.billing.validators import MAX_AMOUNT_CENTS, validate_event_time, validate_period_time
from portside.catalog.models import Artist
from portside.common.serializers import IdField, Serializer


class SubscriptionEventSerializer(Serializer):
    user_id = serializers.PrimaryKeyRelatedField(
        source="user", queryset=User.objects.all(), pk_field=IdField()
    )
    crew_artist_id = serializers.PrimaryKeyRelatedField(
        source="crew_artist",
        queryset=Artist.objects.all(),
        pk_field=IdField(),
        allow_null=True,
        default=None,
    )


class MoneyEventSerializer(Serializer):
    reference = serializers.CharField(max_length=REFERENCE_MAX_LENGTH)
    amount_cents = serializers.IntegerField(min_value=0, max_value=MAX_AMOUNT_CENTS)


class PaymentEventSerializer(SubscriptionEventSerializer, MoneyEventSerializer):
    received_at = serializers.DateTimeField(validators=[validate_event_time])
    period_start = serializers.DateTimeField(validators=[validate_period_time])
    period_end = serializers.DateTimeField(validators=[validate_period_time])
    will_renew = serializers.BooleanField(default=True)


class RefundEventSerializer(MoneyEventSerializer):
    payment_reference = serializers.CharField(max_length=REFERENCE_MAX_LENGTH)
    refunded_at = serializers.DateTimeField(validators=[validate_event_time])


class CancellationEventSerializer(SubscriptionEventSerializer):
    cancelled_at = serializers.DateTimeField(validators=[validate_event_time])
