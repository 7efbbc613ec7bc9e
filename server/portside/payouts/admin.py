from typing import Any

from django.contrib import admin, messages
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.urls import reverse
from django.utils import timezone
from django.utils.html import format_html
from django.utils.http import content_disposition_header

from portside.catalog.models import ArtistStatus
from portside.common.admin_columns import AMOUNT_COLUMN, create_cents_column
from portside.common.admin_filters import create_null_filter
from portside.common.admin_mixins import ProcessActionsMixin, ReadOnlyMixin
from portside.common.money import format_cents
from portside.payouts import transfers
from portside.payouts.forms import PayoutDetailsForm
from portside.payouts.models import (
    TRANSFER_REFERENCE_PREFIX,
    CrewFeeLine,
    DueRefund,
    MonthlyLedger,
    PayoutDetails,
    PayoutLine,
    Statement,
    Transfer,
    TransferStatus,
)
from portside.payouts.payout_details import save_payout_details
from portside.staff.alerts import Alert
from portside.staff.money import ReadOnlyMoneyMixin


class LineInline(ReadOnlyMoneyMixin, admin.TabularInline[Any, MonthlyLedger]):
    def get_queryset(self, request: HttpRequest) -> QuerySet[Any]:
        return super().get_queryset(request).select_related("artist")


class PayoutLineInline(LineInline):
    model = PayoutLine


class CrewFeeLineInline(LineInline):
    model = CrewFeeLine


@admin.register(MonthlyLedger)
class MonthlyLedgerAdmin(ReadOnlyMoneyMixin, admin.ModelAdmin[MonthlyLedger]):
    inlines = [PayoutLineInline, CrewFeeLineInline]
    list_display = [
        "month",
        "user",
        create_cents_column("revenue_cents", description="Revenue"),
        create_cents_column("artist_pool_cents", description="Artist pool"),
        create_cents_column("carry_out_cents", description="Carried over"),
    ]
    list_filter = ["month"]
    list_select_related = ["user"]
    search_fields = ["=user__email", "=user__id"]
    search_help_text = "The listener's full email address or user ID."
    show_full_result_count = False


@admin.register(Statement)
class StatementAdmin(ReadOnlyMoneyMixin, admin.ModelAdmin[Statement]):
    list_display = [
        "month",
        "artist",
        create_cents_column("streaming_cents", description="Listening"),
        create_cents_column("crew_cents", description="Crew"),
        "transfer",
    ]
    list_filter = ["month", "transfer__status"]
    list_select_related = ["artist", "transfer"]
    search_fields = ["artist__name"]


@admin.register(Transfer)
class TransferAdmin(ReadOnlyMixin, ProcessActionsMixin, admin.ModelAdmin[Transfer]):
    actions = ["export_bank_csv", "export_bank_csv_again", "mark_paid", "mark_failed"]
    list_display = [
        "reference",
        "artist",
        AMOUNT_COLUMN,
        "status",
        "describe_next_step",
        "created_at",
    ]
    list_filter = [
        "status",
        create_null_filter(
            "exported_at", filter_title="export", null_label="Not exported", set_label="Exported"
        ),
        create_null_filter(
            "artist__payout_details",
            filter_title="payout details",
            null_label="Missing",
            set_label="Saved",
        ),
    ]
    list_select_related = ["artist__payout_details"]
    search_fields = ["=id", "artist__name"]
    search_help_text = "Transfer reference or artist name."

    def get_fields(self, request: HttpRequest, obj: Transfer | None = None) -> Any:
        return [*self.list_display, "exported_at", "settled_at"]

    def get_search_results(
        self, request: HttpRequest, queryset: QuerySet[Transfer], search_term: str
    ) -> tuple[QuerySet[Transfer], bool]:
        search_term = search_term.strip().removeprefix(TRANSFER_REFERENCE_PREFIX)
        return super().get_search_results(request, queryset, search_term)

    def list_alerts(self) -> list[Alert]:
        pending = Transfer.objects.filter(status=TransferStatus.PENDING)
        pending_filter = {"status__exact": TransferStatus.PENDING.value}
        return [
            Alert(
                "Transfers without payout details",
                pending_filter | {"artist_payout_details": "null"},
                pending.filter(artist__payout_details=None).count(),
            ),
            Alert(
                "Transfers not yet exported",
                pending_filter | {"exported_at": "null", "artist_payout_details": "set"},
                pending.filter(exported_at=None).exclude(artist__payout_details=None).count(),
            ),
            Alert(
                "Transfers to confirm with the bank",
                pending_filter | {"exported_at": "set"},
                pending.exclude(exported_at=None).count(),
            ),
        ]

    @admin.display(description="Next step")
    def describe_next_step(self, transfer: Transfer) -> str:
        artist = transfer.artist
        if transfer.status != TransferStatus.PENDING:
            return self.get_empty_value_display()
        if transfer.exported_at:
            return "Mark as paid or failed"
        if artist.status == ArtistStatus.SUSPENDED:
            return "Waits for the artist’s reinstatement"
        if not hasattr(artist, "payout_details"):
            url = reverse("admin:payouts_payoutdetails_add", query={"artist": artist.id})
            return format_html('<a href="{}">Add payout details</a>', url)
        if artist.payout_details.needs_review:
            url = reverse("admin:payouts_payoutdetails_change", args=[artist.id])
            return format_html('<a href="{}">Review payout details</a>', url)
        return "Export for the bank"

    @admin.action(description="Export for the bank (CSV)", permissions=["process"])
    def export_bank_csv(
        self, request: HttpRequest, queryset: QuerySet[Transfer]
    ) -> HttpResponse | None:
        """Skip exported transfers, which the bank would pay a second time."""
        return self.create_bank_csv_response(request, queryset.filter(exported_at=None))

    @admin.action(description="Export again, to replace a lost file", permissions=["process"])
    def export_bank_csv_again(
        self, request: HttpRequest, queryset: QuerySet[Transfer]
    ) -> HttpResponse | None:
        return self.create_bank_csv_response(request, queryset.exclude(exported_at=None))

    @admin.action(description="Mark as paid", permissions=["process"])
    def mark_paid(self, request: HttpRequest, queryset: QuerySet[Transfer]) -> None:
        """Skip unexported transfers, so that "select all" cannot mark a waiting one as paid."""
        selected_count = queryset.count()
        paid_count = 0
        for transfer in queryset.exclude(exported_at=None):
            if transfers.mark_transfer_paid(transfer=transfer):
                self.log_change(request, transfer, "Marked as paid.")
                paid_count += 1
        self.message_user(request, f"Marked {paid_count} of {selected_count} as paid.")
        if paid_count < selected_count:
            self.message_user(
                request, "Only pending transfers that were exported can be paid.", messages.WARNING
            )

    @admin.action(description="Mark as failed", permissions=["process"])
    def mark_failed(self, request: HttpRequest, queryset: QuerySet[Transfer]) -> None:
        """A failed transfer is sent again, so "select all" must not include paid ones."""
        if queryset.count() > 1 and queryset.filter(status=TransferStatus.PAID).exists():
            self.message_user(
                request, "Select a paid transfer alone to mark it as failed.", messages.ERROR
            )
            return
        failed_count = 0
        for transfer in queryset:
            if transfers.mark_transfer_failed(transfer=transfer):
                self.log_change(request, transfer, "Marked as failed.")
                failed_count += 1
        self.message_user(request, f"Marked {failed_count} as failed and restored the balances.")

    def create_bank_csv_response(
        self, request: HttpRequest, queryset: QuerySet[Transfer]
    ) -> HttpResponse | None:
        """Return None, which shows the list again, instead of a file with no rows."""
        if not transfers.filter_sendable_transfers(transfers=queryset).exists():
            message = "Nothing to export. The “Next step” column shows what each transfer needs."
            self.message_user(request, message, messages.WARNING)
            return None
        filename = f"portside-transfers-{timezone.now():%Y-%m-%d}.csv"
        return HttpResponse(
            transfers.export_transfers(transfers=queryset),
            content_type="text/csv; charset=utf-8",
            headers={"Content-Disposition": content_disposition_header(True, filename)},
        )


@admin.register(PayoutDetails)
class PayoutDetailsAdmin(admin.ModelAdmin[PayoutDetails]):
    form = PayoutDetailsForm
    list_display = ["artist", "needs_review", "updated_at"]
    list_filter = ["needs_review"]
    list_select_related = ["artist"]
    autocomplete_fields = ["artist"]
    search_fields = ["artist__name"]

    def get_readonly_fields(self, request: HttpRequest, obj: Any = None) -> list[str]:
        return ["artist"] if obj else []

    def list_alerts(self) -> list[Alert]:
        row_count = PayoutDetails.objects.filter(needs_review=True).count()
        return [
            Alert("Payout details that a bank refused", {"needs_review__exact": "1"}, row_count)
        ]

    def save_model(self, request: HttpRequest, obj: PayoutDetails, form: Any, change: bool) -> None:
        save_payout_details(
            artist=obj.artist,
            account_holder=obj.account_holder,
            account_number=obj.account_number,
            bank_code=obj.bank_code,
        )


@admin.register(DueRefund)
class DueRefundAdmin(ReadOnlyMixin, ProcessActionsMixin, admin.ModelAdmin[DueRefund]):
    actions = ["mark_refunded"]
    list_display = ["ledger", "format_due_amount", "list_payment_references", "refunded_at"]
    list_filter = [
        create_null_filter(
            "refunded_at", filter_title="refund", null_label="Due", set_label="Refunded"
        )
    ]
    search_fields = ["=ledger__user__id"]

    def get_fields(self, request: HttpRequest, obj: DueRefund | None = None) -> Any:
        return self.list_display

    def get_queryset(self, request: HttpRequest) -> QuerySet[DueRefund]:
        return super().get_queryset(request).prefetch_related("ledger__user__payments")

    def list_alerts(self) -> list[Alert]:
        row_count = DueRefund.objects.filter(refunded_at=None).count()
        return [Alert("Refunds due to deleted listeners", {"refunded_at": "null"}, row_count)]

    @admin.display(description="Amount")
    def format_due_amount(self, due_refund: DueRefund) -> str:
        return format_cents(due_refund.ledger.refund_due_cents)

    @admin.display(description="Payments")
    def list_payment_references(self, due_refund: DueRefund) -> str:
        return ", ".join(payment.reference for payment in due_refund.ledger.user.payments.all())

    @admin.action(description="Mark as refunded", permissions=["process"])
    def mark_refunded(self, request: HttpRequest, queryset: QuerySet[DueRefund]) -> None:
        refunded_count = queryset.filter(refunded_at=None).update(refunded_at=timezone.now())
        self.message_user(request, f"Marked {refunded_count} as refunded.")
