from django.conf import settings
from django.urls import reverse
from django.utils import timezone
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from portside.catalog.serializers import ArtistSummarySerializer
from portside.common.serializers import IdField, Serializer
from portside.ports.serializers import PortSerializer
from portside.shows.models import RsvpKind, Show
from portside.shows.selectors import ChatState, ShowScope, get_chat_state


class ShowSummarySerializer(Serializer):
    """A show as every viewer sees it."""

    id = IdField()
    artist = ArtistSummarySerializer()
    port = PortSerializer()
    venue_name = serializers.CharField()
    starts_at = serializers.DateTimeField()
    time_zone = serializers.CharField(source="port.time_zone")
    rescheduled_from = serializers.DateTimeField(allow_null=True)
    cancelled_at = serializers.DateTimeField(allow_null=True)
    hot_votes = serializers.IntegerField()
    going_count = serializers.IntegerField()
    interested_count = serializers.IntegerField()
    chat_state = serializers.SerializerMethodField()

    @extend_schema_field(serializers.ChoiceField(ChatState.choices))
    def get_chat_state(self, show: Show) -> str:
        return get_chat_state(show=show, now=timezone.now())


class ShowSerializer(ShowSummarySerializer):
    """A show with the viewer's RSVP and hot vote."""

    rsvp_kind = serializers.ChoiceField(RsvpKind.choices, allow_null=True)
    has_hot_vote = serializers.BooleanField()


class ShowDetailSerializer(ShowSerializer):
    description = serializers.CharField(allow_blank=True)
    ticket_url = serializers.CharField(allow_blank=True)
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    has_venue_coordinates = serializers.BooleanField(
        help_text="False when lat and lng are the port's centre, because the artist gave none."
    )
    chat_opens_at = serializers.DateTimeField()
    chat_closes_at = serializers.DateTimeField()
    calendar_url = serializers.SerializerMethodField()

    def get_calendar_url(self, show: Show) -> str:
        return f"{settings.PUBLIC_URL}{reverse('show-calendar', args=[show.id])}"


class ShowPageSerializer(Serializer):
    results = ShowSerializer(many=True)
    next = serializers.CharField(allow_null=True)
    hottest = ShowSerializer(allow_null=True, help_text="Null on every page but the first.")


class ShowQuerySerializer(Serializer):
    scope = serializers.ChoiceField(ShowScope.choices, default=ShowScope.PORT.value)
    cursor = serializers.CharField(required=False)


class RsvpSerializer(Serializer):
    kind = serializers.ChoiceField(RsvpKind.choices)
