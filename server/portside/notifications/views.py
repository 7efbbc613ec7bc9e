from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from portside.accounts.authentication import get_user
from portside.notifications.models import Notification
from portside.notifications.serializers import NotificationSerializer, NotificationsReadSerializer
from portside.notifications.services import mark_notifications_read


class NotificationListView(ListAPIView[Notification]):
    serializer_class = NotificationSerializer

    def get_queryset(self) -> QuerySet[Notification]:
        return get_user(self.request).notifications.all()


class NotificationsReadView(APIView):
    @extend_schema(request=NotificationsReadSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        body = NotificationsReadSerializer(data=request.data)
        body.is_valid(raise_exception=True)
        mark_notifications_read(user=get_user(request), **body.validated_data)
        return Response(status=204)
