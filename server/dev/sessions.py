"""POST /dev/session: a sign-in without a code, for test logins and end-to-end tests."""

from uuid import uuid4

from django.conf import settings
from django.db import transaction
from django.utils import timezone
from rest_framework import serializers
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from portside.accounts.models import Role, Tier, User
from portside.accounts.services import create_device_session, get_or_create_user
from portside.ads.free_time import FreeTime, save_free_time
from portside.billing.selectors import get_refundable_cents
from portside.billing.services import record_payment, record_refund
from portside.common.months import format_month, get_month_start
from portside.common.serializers import IdField, Serializer
from portside.profiles.services import update_profile
from portside.profiles.views import create_session_response

LAPSED_TIER = "lapsed"


class DevSessionSerializer(Serializer):
    email = serializers.EmailField()
    tier = serializers.ChoiceField([*Tier.values, LAPSED_TIER], required=False)
    role = serializers.ChoiceField(Role.choices, required=False)
    display_name = serializers.CharField(required=False)
    port_id = IdField(required=False)
    free_seconds_left = serializers.IntegerField(required=False, min_value=0)


class DevSessionView(APIView):
    authentication_classes = []
    permission_classes = [AllowAny]
    schema = None

    def post(self, request: Request) -> Response:
        body = DevSessionSerializer(data=request.data)
        body.is_valid(raise_exception=True)
        user = prepare_user(**body.validated_data)
        return create_session_response(
            session=create_device_session(user=user, device_name="Test phone", platform="dev")
        )


@transaction.atomic
def prepare_user(
    *,
    email: str,
    tier: str | None = None,
    role: str | None = None,
    display_name: str | None = None,
    port_id: int | None = None,
    free_seconds_left: int | None = None,
) -> User:
    """Return the account of email. An argument that is None leaves its state as it is."""
    user = get_or_create_user(email=email)
    if role is not None:
        User.objects.filter(id=user.id).update(role=role)
    if tier is not None:
        set_tier(user=user, tier=tier)
    if free_seconds_left is not None:
        save_free_time(user=user, free_time=FreeTime(free_seconds_left, tolerance_seconds_left=0))
    update_profile(user=user, display_name=display_name, port_id=port_id)
    return user


def set_tier(*, user: User, tier: str) -> None:
    """Switch by payments and refunds, so that the ledger always agrees with the tier."""
    if tier != Tier.FREE and user.tier == Tier.FREE:
        record_current_month_payment(user=user)
    if tier != Tier.PAID:
        refund_active_payments(user=user)
    if tier == Tier.FREE:
        # The app treats a past expiry as a lapsed tier.
        User.objects.filter(id=user.id).update(paid_tier_expires_at=None)


def record_current_month_payment(*, user: User) -> None:
    month_start = get_month_start(format_month(timezone.now()))
    record_payment(
        user=user,
        reference=f"dev-{uuid4().hex}",
        amount_cents=settings.SUBSCRIPTION_PRICE_CENTS,
        received_at=month_start,
        period_start=month_start,
    )


def refund_active_payments(*, user: User) -> None:
    for payment in user.payments.filter(crew_artist=None, access_ends_at__gt=timezone.now()):
        record_refund(
            payment=payment,
            reference=f"dev-{uuid4().hex}",
            amount_cents=get_refundable_cents(payment=payment),
        )
