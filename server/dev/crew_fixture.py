"""POST /dev/crews: an artist's Crew, optionally with one paying member."""

import uuid

from rest_framework import serializers, status
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from portside.accounts.services import get_or_create_user
from portside.billing.services import record_payment
from portside.catalog.models import Artist
from portside.common.serializers import Serializer
from portside.crews.services import enable_crew


class CrewFixtureSerializer(Serializer):
    artist_id = serializers.PrimaryKeyRelatedField(queryset=Artist.objects.all(), source="artist")
    price_cents = serializers.IntegerField(default=400)
    member_email = serializers.EmailField(required=False)


class CrewFixtureView(APIView):
    authentication_classes = ()
    permission_classes = (AllowAny,)

    def post(self, request: Request) -> Response:
        serializer = CrewFixtureSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        fields = serializer.validated_data
        crew = enable_crew(artist=fields["artist"], price_cents=fields["price_cents"])
        if "member_email" in fields:
            record_payment(
                user=get_or_create_user(email=fields["member_email"]),
                crew_artist=crew.artist,
                reference=f"fixture-{uuid.uuid4().hex}",
                amount_cents=crew.price_cents,
            )
        return Response({"artist_id": str(crew.artist_id)}, status=status.HTTP_201_CREATED)
