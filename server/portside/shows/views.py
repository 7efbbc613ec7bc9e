from django.http import Http404, HttpRequest, HttpResponse
from django.utils.http import content_disposition_header
from django.utils.text import slugify
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from portside.accounts.authentication import get_user
from portside.common.pagination import CursorPagination
from portside.shows import selectors, services
from portside.shows.calendar_file import render_calendar_file
from portside.shows.serializers import (
    RsvpSerializer,
    ShowDetailSerializer,
    ShowPageSerializer,
    ShowQuerySerializer,
)


class ShowPagination(CursorPagination):
    ordering = ("starts_at", "id")


def create_show_response(request: Request, show_id: int) -> Response:
    show = selectors.get_visible_show(show_id=show_id, viewer=get_user(request))
    return Response(ShowDetailSerializer(show).data)


class ShowListView(APIView):
    @extend_schema(
        operation_id="shows_list", parameters=[ShowQuerySerializer], responses=ShowPageSerializer
    )
    def get(self, request: Request) -> Response:
        """List upcoming shows, soonest first."""
        query = ShowQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        user = get_user(request)
        shows = selectors.list_shows_in_scope(user=user, scope=query.validated_data["scope"])
        summaries = shows.only(*selectors.SHOW_SUMMARY_FIELDS)
        summaries = selectors.annotate_viewer_state(shows=summaries, user=user)
        paginator = ShowPagination()
        is_first_page = "cursor" not in query.validated_data
        hottest = selectors.find_hottest_show(shows=shows, viewer=user) if is_first_page else None
        page = {
            "results": paginator.paginate_queryset(summaries, request),
            "next": paginator.get_next_cursor(),
            "hottest": hottest,
        }
        return Response(ShowPageSerializer(page).data)


class ShowView(APIView):
    @extend_schema(responses=ShowDetailSerializer)
    def get(self, request: Request, show_id: int) -> Response:
        return create_show_response(request, show_id)


class RsvpView(APIView):
    @extend_schema(request=RsvpSerializer, responses=ShowDetailSerializer)
    def put(self, request: Request, show_id: int) -> Response:
        serializer = RsvpSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        services.set_rsvp(user=get_user(request), show_id=show_id, **serializer.validated_data)
        return create_show_response(request, show_id)

    @extend_schema(responses={200: ShowDetailSerializer})
    def delete(self, request: Request, show_id: int) -> Response:
        services.remove_rsvp(user=get_user(request), show_id=show_id)
        return create_show_response(request, show_id)


class HotVoteView(APIView):
    @extend_schema(request=None, responses=ShowDetailSerializer)
    def put(self, request: Request, show_id: int) -> Response:
        services.add_hot_vote(user=get_user(request), show_id=show_id)
        return create_show_response(request, show_id)

    @extend_schema(responses={200: ShowDetailSerializer})
    def delete(self, request: Request, show_id: int) -> Response:
        services.remove_hot_vote(user=get_user(request), show_id=show_id)
        return create_show_response(request, show_id)


@require_safe
def download_calendar_file(request: HttpRequest, show_id: int) -> HttpResponse:
    """Public, because the phone's calendar app opens the URL without a session token."""
    show = selectors.list_visible_shows().filter(id=show_id).first()
    if show is None:
        raise Http404
    file_name = f"{slugify(show.artist.name) or 'show'}.ics"
    return HttpResponse(
        render_calendar_file(show=show),
        content_type="text/calendar; charset=utf-8",
        headers={"Content-Disposition": content_disposition_header(False, file_name)},
    )
