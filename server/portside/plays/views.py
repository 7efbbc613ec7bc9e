from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from portside.accounts.authentication import get_user
from portside.plays.reports import RejectionCode
from portside.plays.selectors import list_recent_tracks
from portside.plays.serializers import (
    PlayUploadResultSerializer,
    PlayUploadSerializer,
    RecentTracksSerializer,
    build_play_result,
    parse_play_reports,
)
from portside.plays.services import record_plays


class PlayUploadView(APIView):
    @extend_schema(request=PlayUploadSerializer, responses=PlayUploadResultSerializer)
    def post(self, request: Request) -> Response:
        """Acknowledge each play. A rejected play should not be sent again."""
        user = get_user(request)
        serializer = PlayUploadSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        events = serializer.validated_data["plays"]
        reports = parse_play_reports(events)
        codes = record_plays(user=user, plays=list(reports.values()))
        code_by_index = dict(zip(reports, codes, strict=True))
        results = [
            build_play_result(event=event, code=code_by_index.get(index, RejectionCode.INVALID))
            for index, event in enumerate(events)
        ]
        upload_result = {"results": results, "free_seconds_left": user.free_seconds_left}
        return Response(PlayUploadResultSerializer(upload_result).data)


class RecentTracksView(APIView):
    @extend_schema(responses=RecentTracksSerializer)
    def get(self, request: Request) -> Response:
        tracks = list_recent_tracks(user=get_user(request))
        return Response(RecentTracksSerializer({"results": tracks, "next": None}).data)
