"""GET /dev/plays and POST /dev/track-access: what the app's playback tests read and arrange."""

from rest_framework import serializers, status
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from portside.accounts.authentication import get_user
from portside.catalog.models import Track
from portside.common.serializers import IdField, Serializer
from portside.plays.models import PlayEvent


class StoredPlaySerializer(Serializer):
    track_id = IdField()
    started_at = serializers.DateTimeField()
    seconds_played = serializers.IntegerField()
    offline = serializers.BooleanField()


class StoredPlaysView(APIView):
    """The signed-in listener's PlayEvent rows, oldest first."""

    schema = None

    def get(self, request: Request) -> Response:
        plays = PlayEvent.objects.filter(user=get_user(request)).order_by("started_at")
        return Response({"results": StoredPlaySerializer(plays, many=True).data})


class TrackAccessSerializer(Serializer):
    track_id = IdField()
    hidden = serializers.BooleanField(required=False)
    early_crew_until = serializers.DateTimeField(required=False)


class TrackAccessView(APIView):
    """Restricts a track with no broadcast, as a phone that missed the event finds it."""

    authentication_classes = ()
    permission_classes = (AllowAny,)
    schema = None

    def post(self, request: Request) -> Response:
        serializer = TrackAccessSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        fields = dict(serializer.validated_data)
        Track.objects.filter(id=fields.pop("track_id")).update(**fields)
        return Response(status=status.HTTP_204_NO_CONTENT)
