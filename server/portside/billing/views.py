from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from portside.billing.webhook import SIGNATURE_HEADER, apply_event, is_signature_valid
from portside.common.errors import ServiceError


class WebhookView(APIView):
    """Called by the payment provider, never by the app, so the OpenAPI file omits it."""

    authentication_classes = []
    permission_classes = []

    @extend_schema(exclude=True)
    def post(self, request: Request) -> Response:
        signature = request.headers.get(SIGNATURE_HEADER, "")
        if not is_signature_valid(body=request.body, signature=signature):
            raise ServiceError(
                code="invalid_signature",
                message=f"The {SIGNATURE_HEADER} header does not match the request body.",
                status_code=status.HTTP_403_FORBIDDEN,
            )
        apply_event(event=request.data)
        return Response(status=status.HTTP_204_NO_CONTENT)
