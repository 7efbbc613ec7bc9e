from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from portside.accounts.authentication import get_user
from portside.accounts.models import Role
from portside.common.pagination import CursorPagination
from portside.media.signing import create_file_url
from portside.moderation import selectors, serializers, services
from portside.moderation.models import Decision, TargetType
from portside.moderation.targets import TargetKey, describe_target


class IsModerator(IsAuthenticated):
    message = "Only moderators can do this."

    def has_permission(self, request: Request, view: APIView) -> bool:
        return super().has_permission(request, view) and get_user(request).role == Role.MODERATOR


class OldestFirstPagination(CursorPagination):
    ordering = "id"


class ModeratorView(APIView):
    permission_classes = [IsModerator]


def create_report_response(request: Request, **report_fields: Any) -> Response:
    report = services.file_report(user=get_user(request), **report_fields)
    return Response(serializers.ReportSerializer(report).data, status=201)


class ReportListView(APIView):
    @extend_schema(
        request=serializers.NewReportSerializer, responses={201: serializers.ReportSerializer}
    )
    def post(self, request: Request) -> Response:
        serializer = serializers.NewReportSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        return create_report_response(request, **serializer.validated_data)


class TrackReportListView(APIView):
    @extend_schema(
        request=serializers.NewTrackReportSerializer, responses={201: serializers.ReportSerializer}
    )
    def post(self, request: Request, track_id: int) -> Response:
        serializer = serializers.NewTrackReportSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        return create_report_response(
            request, target_type=TargetType.TRACK, target_id=track_id, **serializer.validated_data
        )


class QueueView(ModeratorView):
    pagination_class = OldestFirstPagination

    @extend_schema(responses=serializers.QueueItemSerializer(many=True))
    def get(self, request: Request) -> Response:
        """List open reports, grouped by target, oldest first."""
        paginator = self.pagination_class()
        reports = paginator.paginate_queryset(selectors.list_first_open_reports(), request) or []
        items = selectors.build_queue_items(moderator=get_user(request), first_reports=reports)
        return paginator.get_paginated_response(
            serializers.QueueItemSerializer(items, many=True).data
        )


class RestrictionListView(ModeratorView):
    pagination_class = CursorPagination

    @extend_schema(
        parameters=[serializers.RestrictionQuerySerializer],
        responses=serializers.ActionableTargetSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        """List what is currently hidden, suspended or banned."""
        query = serializers.RestrictionQuerySerializer(data=request.query_params)
        query.is_valid(raise_exception=True)
        paginator = self.pagination_class()
        rows = selectors.list_restricted_rows(**query.validated_data)
        items = [
            {
                "target": target,
                "available_actions": selectors.list_available_actions(
                    moderator=get_user(request), target=target, has_open_reports=False
                ),
            }
            for target in map(describe_target, paginator.paginate_queryset(rows, request) or [])
        ]
        return paginator.get_paginated_response(
            serializers.ActionableTargetSerializer(items, many=True).data
        )


class DecisionListView(ModeratorView):
    pagination_class = CursorPagination

    @extend_schema(responses=serializers.DecisionSerializer(many=True))
    def get(self, request: Request) -> Response:
        """List the decision log, newest first."""
        paginator = self.pagination_class()
        decisions = Decision.objects.select_related("moderator")
        entries = selectors.build_log_entries(
            decisions=paginator.paginate_queryset(decisions, request) or []
        )
        return paginator.get_paginated_response(
            serializers.DecisionSerializer(entries, many=True).data
        )

    @extend_schema(
        request=serializers.NewDecisionSerializer, responses={201: serializers.DecisionSerializer}
    )
    def post(self, request: Request) -> Response:
        serializer = serializers.NewDecisionSerializer(data=request.data)
        serializer.is_valid(raise_exception=True)
        decision = services.record_decision(
            moderator=get_user(request), **serializer.validated_data
        )
        [entry] = selectors.build_log_entries(decisions=[decision])
        return Response(serializers.DecisionSerializer(entry).data, status=201)


class ReviewStreamView(ModeratorView):
    @extend_schema(responses=serializers.ReviewMediaSerializer)
    def get(self, request: Request, target_type: str, target_id: int) -> Response:
        """Return a URL that plays a reported track or ad, also while it is hidden."""
        storage_path = selectors.get_review_storage_path(key=TargetKey(target_type, target_id))
        signed_url = create_file_url(request=request, storage_path=storage_path)
        return Response(serializers.ReviewMediaSerializer(signed_url).data)
