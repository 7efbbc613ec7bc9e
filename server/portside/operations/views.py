from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView


class HealthView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]

    @extend_schema(responses={204: None})
    def get(self, request: Request) -> Response:
        """Reply 204 while the database opens. Redis is left out, because the API works without it."""
        connection.ensure_connection()
        return Response(status=204, headers={"Cache-Control": "no-store"})
