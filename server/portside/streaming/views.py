from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from portside.accounts.authentication import get_user
from portside.streaming.serializers import (
    DownloadUrlSerializer,
    QualityQuerySerializer,
    StreamUrlSerializer,
)
from portside.streaming.services import create_download_url, create_stream_url

# Each request is authorized and counted, so no HTTP cache may answer it.
NO_STORE_HEADERS = {"Cache-Control": "no-store"}


def read_quality(request: Request) -> str:
    serializer = QualityQuerySerializer(data=request.query_params)
    serializer.is_valid(raise_exception=True)
    return str(serializer.validated_data["quality"])


class StreamUrlView(APIView):
    @extend_schema(
        operation_id="get_stream_url",
        parameters=[QualityQuerySerializer],
        responses=StreamUrlSerializer,
    )
    def get(self, request: Request, track_id: int) -> Response:
        stream_url = create_stream_url(
            request=request,
            user=get_user(request),
            track_id=track_id,
            quality=read_quality(request),
        )
        return Response(StreamUrlSerializer(stream_url).data, headers=NO_STORE_HEADERS)


class DownloadUrlView(APIView):
    @extend_schema(
        operation_id="get_download_url",
        parameters=[QualityQuerySerializer],
        responses=DownloadUrlSerializer,
    )
    def get(self, request: Request, track_id: int) -> Response:
        download_url = create_download_url(
            request=request,
            user=get_user(request),
            track_id=track_id,
            quality=read_quality(request),
        )
        return Response(DownloadUrlSerializer(download_url).data, headers=NO_STORE_HEADERS)
