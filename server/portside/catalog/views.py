from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from portside.catalog import selectors
from portside.catalog.models import Track
from portside.catalog.serializers import AlbumSerializer, TrackSerializer
from portside.common.pagination import TrackPagination


class AlbumView(APIView):
    @extend_schema(operation_id="get_album", responses=AlbumSerializer)
    def get(self, request: Request, album_id: int) -> Response:
        return Response(AlbumSerializer(selectors.get_album_detail(album_id=album_id)).data)


class TrackView(APIView):
    @extend_schema(operation_id="get_track", responses=TrackSerializer)
    def get(self, request: Request, track_id: int) -> Response:
        return Response(TrackSerializer(selectors.get_visible_track(track_id=track_id)).data)


class ArtistTrackPagination(TrackPagination):
    # The latest album first, each in track order.
    ordering = ("-album_id", "position", "id")


@extend_schema_view(get=extend_schema(operation_id="list_artist_tracks"))
class ArtistTrackListView(ListAPIView[Track]):
    serializer_class = TrackSerializer
    pagination_class = ArtistTrackPagination

    def get_queryset(self) -> QuerySet[Track]:
        artist = get_object_or_404(selectors.list_visible_artists(), id=self.kwargs["artist_id"])
        tracks = selectors.list_visible_tracks().filter(artist=artist)
        return tracks.only(*selectors.TRACK_SUMMARY_FIELDS)
