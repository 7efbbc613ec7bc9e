from typing import Any

from django.contrib import admin
from django.db.models import QuerySet
from django.forms import BaseForm
from django.http import HttpRequest
from django.utils import timezone

from portside.billing.forms import PaymentForm, RefundForm
from portside.billing.models import ClosedMonth, Payment, PendingRefund, Refund, Subscription
from portside.billing.services import record_payment, record_refund
from portside.billing.subscriptions import cancel_subscription
from portside.common.admin_columns import AMOUNT_COLUMN
from portside.common.admin_filters import create_null_filter
from portside.common.admin_mixins import AppendOnlyMixin, ProcessActionsMixin, ReadOnlyMixin
from portside.staff.alerts import Alert

PRODUCT_FILTER = create_null_filter(
    "crew_artist", filter_title="product", null_label="Paid tier", set_label="Crew"
)


def get_service_arguments(form: BaseForm) -> dict[str, Any]:
    arguments = dict(form.cleaned_data)
    arguments["amount_cents"] = arguments.pop("amount")
    return arguments


@admin.register(Payment)
class PaymentAdmin(AppendOnlyMixin, admin.ModelAdmin[Payment]):
    form = PaymentForm
    ordering = ["-id"]
    list_display = ["reference", "user", "crew_artist", AMOUNT_COLUMN, "received_at", "month"]
    list_filter = ["month", PRODUCT_FILTER]
    list_select_related = ["user", "crew_artist"]
    autocomplete_fields = ["user", "crew_artist"]
    search_fields = ["reference", "user__email"]
    search_help_text = "Payment reference or email address."

    def get_fields(self, request: HttpRequest, obj: Payment | None = None) -> Any:
        if obj is None:
            return [*PaymentForm.Meta.fields, "amount", "month_count"]
        derived_fields = ["period_start", "period_end", "access_ends_at", "will_renew", "month"]
        return [*PaymentForm.Meta.fields, AMOUNT_COLUMN, *derived_fields]

    def get_changeform_initial_data(self, request: HttpRequest) -> dict[str, Any]:
        return {"received_at": timezone.now(), **super().get_changeform_initial_data(request)}

    def save_model(self, request: HttpRequest, obj: Payment, form: Any, change: bool) -> None:
        obj.pk = record_payment(**get_service_arguments(form)).pk


@admin.register(Refund)
class RefundAdmin(AppendOnlyMixin, admin.ModelAdmin[Refund]):
    form = RefundForm
    list_display = ["reference", "payment", AMOUNT_COLUMN, "refunded_at", "month", "is_late"]
    list_filter = ["is_late", "month"]
    list_select_related = ["payment"]
    autocomplete_fields = ["payment"]
    search_fields = ["reference", "payment__reference", "payment__user__email"]

    def get_fields(self, request: HttpRequest, obj: Refund | None = None) -> Any:
        return self.list_display if obj else RefundForm.Meta.fields

    def save_model(self, request: HttpRequest, obj: Refund, form: Any, change: bool) -> None:
        obj.pk = record_refund(**get_service_arguments(form)).pk


@admin.register(PendingRefund)
class PendingRefundAdmin(admin.ModelAdmin[PendingRefund]):
    list_display = ["reference", "payment_reference", AMOUNT_COLUMN, "refunded_at"]
    search_fields = ["reference", "payment_reference"]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def get_fields(self, request: HttpRequest, obj: PendingRefund | None = None) -> Any:
        return self.list_display

    def list_alerts(self) -> list[Alert]:
        return [Alert("Refunds that match no payment", {}, PendingRefund.objects.count())]


@admin.register(Subscription)
class SubscriptionAdmin(ReadOnlyMixin, ProcessActionsMixin, admin.ModelAdmin[Subscription]):
    actions = ["cancel_renewals"]
    list_display = ["user", "crew_artist", "paid_through", "access_ends_at", "will_renew"]
    list_filter = ["will_renew", PRODUCT_FILTER]
    list_select_related = ["user", "crew_artist"]
    search_fields = ["user__email", "crew_artist__name"]

    @admin.action(description="Cancel renewal", permissions=["process"])
    def cancel_renewals(self, request: HttpRequest, queryset: QuerySet[Subscription]) -> None:
        for subscription in queryset:
            cancel_subscription(user=subscription.user, crew_artist=subscription.crew_artist)
        self.message_user(request, "The selected subscriptions will not renew.")


@admin.register(ClosedMonth)
class ClosedMonthAdmin(ReadOnlyMixin, admin.ModelAdmin[ClosedMonth]):
    list_display = ["month", "started_at", "finished_at"]
    ordering = ["-month"]
    search_fields = ["month"]
