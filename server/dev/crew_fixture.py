"""POST /dev/crews, /dev/crew-lapses and /dev/top-listeners: a Crew and access to it."""

import uuid

from django.utils import timezone
from rest_framework import serializers, status
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from portside.accounts.services import broadcast_account_change, get_or_create_user
from portside.achievements.top_listeners import rank_artist_chunk
from portside.billing.services import record_payment
from portside.catalog.models import Artist
from portside.common.serializers import Serializer
from portside.common.weeks import get_week_start
from portside.crews.models import CrewMember
from portside.crews.services import enable_crew


class ArtistReferenceSerializer(Serializer):
    artist_id = serializers.PrimaryKeyRelatedField(queryset=Artist.objects.all(), source="artist")


class CrewFixtureSerializer(ArtistReferenceSerializer):
    price_cents = serializers.IntegerField(default=400)
    member_email = serializers.EmailField(required=False)


class CrewFixtureView(APIView):
    """Enables an artist's Crew, optionally with one paying member."""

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


def get_requested_artist(request: Request) -> Artist:
    serializer = ArtistReferenceSerializer(data=request.data)
    serializer.is_valid(raise_exception=True)
    artist: Artist = serializer.validated_data["artist"]
    return artist


class CrewLapseView(APIView):
    """Ends every membership of an artist's Crew now."""

    authentication_classes = ()
    permission_classes = (AllowAny,)
    schema = None

    def post(self, request: Request) -> Response:
        memberships = CrewMember.objects.filter(artist=get_requested_artist(request))
        memberships.update(valid_until=timezone.now())
        for membership in memberships:
            broadcast_account_change(user_id=membership.user_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class TopListenerJobView(APIView):
    """Runs the weekly job for one artist, so that concurrent tests receive no badges."""

    authentication_classes = ()
    permission_classes = (AllowAny,)
    schema = None

    def post(self, request: Request) -> Response:
        rank_artist_chunk(
            artists=[get_requested_artist(request)],
            week_start=get_week_start(instant=timezone.now(), time_zone="UTC"),
            excluded_user_ids=set(),
        )
        return Response(status=status.HTTP_204_NO_CONTENT)
