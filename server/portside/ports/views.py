from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import NotFound
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from portside.ports.geography import Coordinate
from portside.ports.selectors import find_nearest_port, search_ports
from portside.ports.serializers import CoordinateSerializer, PortPageSerializer, PortSerializer
from portside.search.serializers import SearchQuerySerializer


class PortSearchView(APIView):
    authentication_classes = ()
    permission_classes = (AllowAny,)

    @extend_schema(
        operation_id="search_ports",
        parameters=[SearchQuerySerializer],
        responses=PortPageSerializer,
    )
    def get(self, request: Request) -> Response:
        parameters = SearchQuerySerializer(data=request.query_params)
        parameters.is_valid(raise_exception=True)
        ports = search_ports(query=parameters.validated_data["q"])
        return Response(PortPageSerializer({"results": ports, "next": None}).data)


class NearestPortView(APIView):
    @extend_schema(
        operation_id="get_nearest_port", parameters=[CoordinateSerializer], responses=PortSerializer
    )
    def get(self, request: Request) -> Response:
        parameters = CoordinateSerializer(data=request.query_params)
        parameters.is_valid(raise_exception=True)
        port = find_nearest_port(coordinate=Coordinate(**parameters.validated_data))
        if port is None:
            raise NotFound
        return Response(PortSerializer(port).data)
