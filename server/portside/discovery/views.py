from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from portside.accounts.authentication import get_user
from portside.catalog.models import Artist
from portside.catalog.serializers import ArtistSummarySerializer
from portside.discovery.selectors.artist_profile import get_artist_profile
from portside.discovery.selectors.catalog_search import search_catalog
from portside.discovery.selectors.home import get_home
from portside.discovery.selectors.local_artists import list_local_artists
from portside.discovery.selectors.port_report import get_port_report
from portside.discovery.serializers import (
    ArtistProfileSerializer,
    CatalogSearchQuerySerializer,
    HomeSerializer,
    PortReportQuerySerializer,
    PortReportSerializer,
    SearchResultsSerializer,
)
from portside.ports.models import Port


def get_port(request: Request, port_id: int) -> Port:
    """Authentication has already loaded the user's own port."""
    own_port = get_user(request).port
    return own_port if own_port and own_port.id == port_id else get_object_or_404(Port, id=port_id)


class HomeView(APIView):
    @extend_schema(operation_id="get_home", responses=HomeSerializer)
    def get(self, request: Request) -> Response:
        return Response(HomeSerializer(get_home(user=get_user(request))).data)


class SearchView(APIView):
    @extend_schema(
        operation_id="search_catalog",
        parameters=[CatalogSearchQuerySerializer],
        responses=SearchResultsSerializer,
    )
    def get(self, request: Request) -> Response:
        parameters = CatalogSearchQuerySerializer(data=request.query_params)
        parameters.is_valid(raise_exception=True)
        results = search_catalog(
            query=parameters.validated_data["q"],
            port=get_user(request).port,
            port_only=parameters.validated_data["port_only"],
        )
        return Response(SearchResultsSerializer(results).data)


class ArtistProfileView(APIView):
    @extend_schema(operation_id="get_artist", responses=ArtistProfileSerializer)
    def get(self, request: Request, artist_id: int) -> Response:
        profile = get_artist_profile(artist_id=artist_id, viewer=get_user(request))
        return Response(ArtistProfileSerializer(profile).data)


@extend_schema_view(get=extend_schema(operation_id="list_port_artists"))
class PortArtistListView(ListAPIView[Artist]):
    """The artists whose home is the port, newest first."""

    serializer_class = ArtistSummarySerializer

    def get_queryset(self) -> QuerySet[Artist]:
        return list_local_artists(port=get_port(self.request, self.kwargs["port_id"]))


class PortReportView(APIView):
    @extend_schema(
        operation_id="get_port_report",
        parameters=[PortReportQuerySerializer],
        responses=PortReportSerializer,
    )
    def get(self, request: Request, port_id: int) -> Response:
        parameters = PortReportQuerySerializer(data=request.query_params)
        parameters.is_valid(raise_exception=True)
        report = get_port_report(
            port=get_port(request, port_id),
            viewer=get_user(request),
            day=parameters.validated_data.get("week_start"),
        )
        return Response(PortReportSerializer(report).data)
