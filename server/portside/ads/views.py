from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from portside.accounts.authentication import get_user
from portside.ads.selectors import get_unavailable_reason
from portside.ads.serializers import (
    AdAvailabilitySerializer,
    AdVerificationSerializer,
    AdViewSerializer,
    FreeTimeSerializer,
)
from portside.ads.services import issue_ad_view, verify_ad_view
from portside.media.signing import create_file_url


class AdAvailabilityView(APIView):
    @extend_schema(responses=AdAvailabilitySerializer)
    def get(self, request: Request) -> Response:
        reason = get_unavailable_reason(user=get_user(request))
        availability = {"available": reason is None, "reason": reason}
        return Response(AdAvailabilitySerializer(availability).data)


class AdViewIssueView(APIView):
    @extend_schema(request=None, responses={201: AdViewSerializer})
    def post(self, request: Request) -> Response:
        view = issue_ad_view(user=get_user(request))
        issued_view = {
            "network_txn_id": view.network_txn_id,
            "ad_id": view.ad_id,
            "sponsor_name": view.ad.sponsor_name,
            "video_url": create_file_url(request=request, storage_path=str(view.ad.video)).url,
            "duration_sec": view.ad.duration_sec,
        }
        return Response(AdViewSerializer(issued_view).data, status=201)


class AdVerificationView(APIView):
    @extend_schema(request=AdVerificationSerializer, responses=FreeTimeSerializer)
    def post(self, request: Request) -> Response:
        serializer = AdVerificationSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        free_time = verify_ad_view(user=get_user(request), **serializer.validated_data)
        return Response(FreeTimeSerializer(free_time).data)
