"""POST /dev/shows and /dev/show-changes: a show at any instant, past ones included."""

from django.utils import timezone
from rest_framework import serializers, status
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from portside.catalog.models import Artist
from portside.common.serializers import Serializer
from portside.ports.models import Port
from portside.shows.models import VENUE_NAME_MAX_LENGTH, Show


class ShowFixtureSerializer(Serializer):
    artist_id = serializers.PrimaryKeyRelatedField(queryset=Artist.objects.all(), source="artist")
    port_id = serializers.PrimaryKeyRelatedField(queryset=Port.objects.all(), source="port")
    starts_at = serializers.DateTimeField()
    venue_name = serializers.CharField(max_length=VENUE_NAME_MAX_LENGTH, default="Lantern Hall")
    lat = serializers.FloatField(required=False)
    lng = serializers.FloatField(required=False)
    description = serializers.CharField(required=False)
    ticket_url = serializers.URLField(required=False)


class ShowFixtureView(APIView):
    authentication_classes = ()
    permission_classes = (AllowAny,)

    def post(self, request: Request) -> Response:
        serializer = ShowFixtureSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        port = serializer.validated_data["port"]
        show = Show.objects.create(
            **{"lat": port.lat, "lng": port.lng, **serializer.validated_data}
        )
        return Response({"id": str(show.id)}, status=status.HTTP_201_CREATED)


class ShowChangeSerializer(Serializer):
    show_id = serializers.PrimaryKeyRelatedField(queryset=Show.objects.all(), source="show")
    starts_at = serializers.DateTimeField(required=False)
    is_cancelled = serializers.BooleanField(default=False)


class ShowChangeView(APIView):
    """Reschedules or cancels a show with no announcement."""

    authentication_classes = ()
    permission_classes = (AllowAny,)
    schema = None

    def post(self, request: Request) -> Response:
        serializer = ShowChangeSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        fields = serializer.validated_data
        show = fields["show"]
        if "starts_at" in fields:
            show.rescheduled_from, show.starts_at = show.starts_at, fields["starts_at"]
        if fields["is_cancelled"]:
            show.cancelled_at = timezone.now()
        show.save()
        return Response(status=status.HTTP_204_NO_CONTENT)
