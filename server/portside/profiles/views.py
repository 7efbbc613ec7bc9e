from collections.abc import Sequence
from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from portside.accounts.authentication import get_device_session, get_user
from portside.accounts.models import DeviceSession
from portside.accounts.serializers import SignInSerializer
from portside.accounts.services import create_device_session, revoke_session
from portside.accounts.sign_in import verify_sign_in_code
from portside.accounts.tokens import create_session_token
from portside.profiles.deletion import delete_account
from portside.profiles.selectors import get_profile
from portside.profiles.serializers import SessionSerializer, UserChangeSerializer, UserSerializer
from portside.profiles.services import update_profile


def create_session_response(*, session: DeviceSession) -> Response:
    body = {"token": create_session_token(session=session), "user": get_profile(user=session.user)}
    return Response(SessionSerializer(body).data)


class SessionView(APIView):
    def perform_authentication(self, request: Request) -> None:
        """Authenticate lazily, so that a stale token does not prevent a new sign-in."""

    def get_permissions(self) -> Sequence[Any]:
        return [AllowAny()] if self.request.method == "POST" else super().get_permissions()

    @extend_schema(request=SignInSerializer, responses=SessionSerializer, auth=[])
    def post(self, request: Request) -> Response:
        body = SignInSerializer(data=request.data)
        body.is_valid(raise_exception=True)
        device = body.validated_data.pop("device", {})
        session = create_device_session(user=verify_sign_in_code(**body.validated_data), **device)
        return create_session_response(session=session)

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        revoke_session(session=get_device_session(request))
        return Response(status=204)


class MeView(APIView):
    @extend_schema(responses=UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(UserSerializer(get_profile(user=get_user(request))).data)

    @extend_schema(request=UserChangeSerializer, responses=UserSerializer)
    def patch(self, request: Request) -> Response:
        body = UserChangeSerializer(data=request.data)
        body.is_valid(raise_exception=True)
        update_profile(user=get_user(request), **body.validated_data)
        return self.get(request)

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        delete_account(user=get_user(request))
        return Response(status=204)
