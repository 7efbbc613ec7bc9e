from django.db.models import QuerySet
from django.utils.http import urlencode
from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from portside.accounts import serializers, services
from portside.accounts.authentication import (
    SessionTokenAuthentication,
    get_device_session,
    get_user,
)
from portside.accounts.client_address import get_client_address
from portside.accounts.models import Block
from portside.accounts.selectors import list_blocks
from portside.accounts.sign_in import send_sign_in_code
from portside.accounts.tokens import create_session_token
from portside.accounts.web_links import create_web_link_token


class SignInCodeView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(request=serializers.SignInCodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        body = serializers.SignInCodeSerializer(data=request.data)
        body.is_valid(raise_exception=True)
        send_sign_in_code(
            email=body.validated_data["email"], client_address=get_client_address(request)
        )
        return Response(status=204)


class RenewalView(APIView):
    # A page's script must not exchange the HttpOnly cookie for a token.
    authentication_classes = [SessionTokenAuthentication]

    @extend_schema(request=None, responses=serializers.TokenSerializer)
    def post(self, request: Request) -> Response:
        session = get_device_session(request)
        services.renew_session(session=session)
        return Response({"token": create_session_token(session=session)})


class WebLinkView(APIView):
    authentication_classes = [SessionTokenAuthentication]

    @extend_schema(request=serializers.WebPathSerializer, responses=serializers.WebLinkSerializer)
    def post(self, request: Request) -> Response:
        body = serializers.WebPathSerializer(data=request.data)
        body.is_valid(raise_exception=True)
        token = create_web_link_token(session=get_device_session(request))
        query = urlencode({"token": token, "next": body.validated_data["path"]})
        return Response({"url": request.build_absolute_uri(f"/app-sign-in?{query}")})


class BlockListView(ListAPIView[Block]):
    serializer_class = serializers.BlockedUserSerializer

    def get_queryset(self) -> QuerySet[Block]:
        return list_blocks(user=get_user(self.request))


class BlockView(APIView):
    @extend_schema(request=None, responses={204: None})
    def put(self, request: Request, user_id: int) -> Response:
        services.block_user(user=get_user(request), blocked_user_id=user_id)
        return Response(status=204)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, user_id: int) -> Response:
        services.unblock_user(user=get_user(request), blocked_user_id=user_id)
        return Response(status=204)
