import re

from django.utils import timezone
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from portside.accounts.authentication import get_user
from portside.common.months import format_month
from portside.payouts.selectors import get_ledger_detail, list_ledger_summaries
from portside.payouts.serializers import LedgerListSerializer, LedgerSerializer

MONTH_PATTERN = "^20[0-9]{2}-(0[1-9]|1[0-2])$"


class LedgerListView(APIView):
    @extend_schema(operation_id="list_ledgers", responses=LedgerListSerializer)
    def get(self, request: Request) -> Response:
        summaries = list_ledger_summaries(user=get_user(request))
        return Response(LedgerListSerializer({"results": summaries, "next": None}).data)


class LedgerView(APIView):
    @extend_schema(
        operation_id="get_ledger",
        parameters=[OpenApiParameter("month", str, "path", pattern=MONTH_PATTERN)],
        responses=LedgerSerializer,
    )
    def get(self, request: Request, month: str) -> Response:
        if not re.fullmatch(MONTH_PATTERN, month) or month > format_month(timezone.now()):
            raise NotFound("There are no figures for that month.")
        detail = get_ledger_detail(user=get_user(request), month=month)
        return Response(LedgerSerializer(detail).data)
