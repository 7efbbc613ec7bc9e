from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from portside.accounts.authentication import get_user
from portside.common.pagination import CursorPagination
from portside.discussions import selectors, services
from portside.discussions.models import Message, TalkPost
from portside.discussions.serializers import (
    MessageQuerySerializer,
    MessageSerializer,
    NewMessageSerializer,
    NewTalkPostSerializer,
    PopularTagListSerializer,
    TalkPostSerializer,
    TalkQuerySerializer,
)


class TalkPagination(CursorPagination):
    ordering = ("-created_at", "id")


@extend_schema_view(get=extend_schema(parameters=[MessageQuerySerializer]))
class MessageListView(ListAPIView[Message]):
    """The messages of one discussion or Crew thread, newest first."""

    serializer_class = MessageSerializer

    def get_queryset(self) -> QuerySet[Message]:
        query = MessageQuerySerializer(data=self.request.query_params)
        query.is_valid(raise_exception=True)
        return selectors.list_messages(user=get_user(self.request), **query.validated_data)

    @extend_schema(request=NewMessageSerializer, responses={201: MessageSerializer})
    def post(self, request: Request) -> Response:
        serializer = NewMessageSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        message = services.post_message(user=get_user(request), **serializer.validated_data)
        return Response(MessageSerializer(message).data, status=201)


class MessageView(APIView):
    @extend_schema(responses=MessageSerializer)
    def get(self, request: Request, message_id: int) -> Response:
        message = selectors.get_readable_message(user=get_user(request), message_id=message_id)
        return Response(MessageSerializer(message).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, message_id: int) -> Response:
        services.delete_message(user=get_user(request), message_id=message_id)
        return Response(status=204)


@extend_schema_view(get=extend_schema(parameters=[TalkQuerySerializer]))
class TalkPostListView(ListAPIView[TalkPost]):
    """The posts in the listener's port, newest first."""

    serializer_class = TalkPostSerializer
    pagination_class = TalkPagination

    def get_queryset(self) -> QuerySet[TalkPost]:
        query = TalkQuerySerializer(data=self.request.query_params)
        query.is_valid(raise_exception=True)
        user = get_user(self.request)
        return selectors.list_posts(user=user, port=user.port, **query.validated_data)

    @extend_schema(request=NewTalkPostSerializer, responses={201: TalkPostSerializer})
    def post(self, request: Request) -> Response:
        serializer = NewTalkPostSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        post = services.create_post(user=get_user(request), **serializer.validated_data)
        return Response(TalkPostSerializer(post).data, status=201)


class TalkPostView(APIView):
    @extend_schema(responses=TalkPostSerializer)
    def get(self, request: Request, post_id: int) -> Response:
        post = selectors.get_readable_post(user=get_user(request), post_id=post_id)
        return Response(TalkPostSerializer(post).data)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, post_id: int) -> Response:
        services.delete_post(user=get_user(request), post_id=post_id)
        return Response(status=204)


class PopularTagListView(APIView):
    @extend_schema(responses=PopularTagListSerializer)
    def get(self, request: Request) -> Response:
        """List the most used tags in the listener's port."""
        tags = selectors.list_popular_tags(user=get_user(request))
        return Response(PopularTagListSerializer({"results": tags, "next": None}).data)
