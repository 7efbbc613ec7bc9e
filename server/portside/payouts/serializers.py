from rest_framework import serializers

from portside.catalog.serializers import ArtistSummarySerializer
from portside.common.serializers import Serializer
from portside.payouts.models import LedgerStatus


class LedgerSummarySerializer(Serializer):
    month = serializers.CharField(help_text="YYYY-MM, in UTC.")
    status = serializers.ChoiceField(
        LedgerStatus.choices, help_text="The figures are an estimate while this is open."
    )
    closes_at = serializers.DateTimeField()
    revenue_cents = serializers.IntegerField(help_text="Payments plus whole cents of ad revenue.")
    artist_pool_cents = serializers.IntegerField(help_text="70% of revenue, plus the carry in.")


class LedgerListSerializer(Serializer):
    results = LedgerSummarySerializer(many=True)
    next = serializers.CharField(allow_null=True, help_text="Always null: the list is complete.")


class PayoutLineSerializer(Serializer):
    artist = ArtistSummarySerializer()
    seconds = serializers.IntegerField()
    share_ratio = serializers.FloatField()
    amount_cents = serializers.IntegerField()


class CrewFeeSerializer(Serializer):
    artist = ArtistSummarySerializer()
    fee_cents = serializers.IntegerField()
    amount_cents = serializers.IntegerField(help_text="The artist's 70% of the fee.")


class LedgerSerializer(LedgerSummarySerializer):
    payment_cents = serializers.IntegerField(help_text="Paid-tier payments, net of refunds.")
    ad_revenue_micros = serializers.IntegerField(help_text="10,000 micros are one cent.")
    platform_cents = serializers.IntegerField()
    carry_in_cents = serializers.IntegerField(help_text="The pool of earlier months with no plays.")
    carry_out_cents = serializers.IntegerField(help_text="The pool, if this month has no plays.")
    carry_in_micros = serializers.IntegerField(help_text="Earlier ad revenue below one cent.")
    carry_out_micros = serializers.IntegerField(help_text="Ad revenue left below one cent.")
    total_seconds = serializers.IntegerField()
    lines = PayoutLineSerializer(many=True, help_text="Most seconds first.")
    crew_fees = CrewFeeSerializer(many=True, help_text="Booked apart from revenue and the pool.")
