"""Recomputes every closed month from raw payments, ad rewards and play events."""

from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass, field, fields

from django.db.models import F, Q, Sum

from portside.billing.models import ClosedMonth, Payment, Refund
from portside.payouts.earnings import EarningsTotals, sum_stored_earnings
from portside.payouts.ledgers import compute_ledgers, iterate_user_id_chunks, load_stored_ledgers
from portside.payouts.models import Statement, Transfer, TransferStatus
from portside.payouts.schedule import find_first_active_month
from portside.payouts.split import Ledger, LedgerTotals
from portside.plays.selectors import sum_raw_counted_seconds


@dataclass
class MonthAudit:
    month: str
    ledger_count: int = 0
    # The sums of the stored LedgerTotals fields, plus line_cents, crew_fee_cents and crew_cents.
    sums: Counter[str] = field(default_factory=Counter)
    late_refund_cents: int = 0
    differences: list[str] = field(default_factory=list)


def list_finished_months() -> list[str]:
    finished_months = ClosedMonth.objects.exclude(finished_at=None).order_by("month")
    return list(finished_months.values_list("month", flat=True))


def audit_month(*, month: str) -> MonthAudit:
    audit = MonthAudit(month)
    for user_ids in iterate_user_id_chunks():
        stored_ledgers = load_stored_ledgers(month=month, user_ids=user_ids)
        expected_ledgers = compute_ledgers(
            months=[month], user_ids=user_ids, load_seconds=sum_raw_counted_seconds
        )[month]
        for user_id, expected in expected_ledgers.items():
            audit.differences.extend(
                f"Ledger {month} of user {user_id}: {difference}"
                for difference in compare_ledgers(stored_ledgers.get(user_id), expected)
            )
        for ledger in stored_ledgers.values():
            audit.ledger_count += 1
            audit.sums.update(
                ledger.totals._asdict(),
                line_cents=sum(line.amount_cents for line in ledger.lines),
                crew_fee_cents=sum(fee.fee_cents for fee in ledger.crew_fees),
                crew_cents=sum(fee.amount_cents for fee in ledger.crew_fees),
            )

    audit.differences.extend(compare_statements(month=month))
    late_refunds = Refund.objects.filter(month=month, is_late=True)
    audit.late_refund_cents = late_refunds.aggregate(total=Sum("amount_cents", default=0))["total"]
    return audit


def compare_ledgers(stored: Ledger | None, expected: Ledger) -> Iterator[str]:
    if stored is None:
        if not expected.is_empty:
            yield "the row is missing."
        return

    # This check does not use the split, so it also detects a defect in the split.
    totals = stored.totals
    inflow_cents = totals.revenue_cents + totals.carry_in_cents
    outflow_cents = (
        totals.platform_cents
        + sum(line.amount_cents for line in stored.lines)
        + totals.carry_out_cents
        + totals.refund_due_cents
    )
    if inflow_cents != outflow_cents:
        yield f"{inflow_cents} cents come in and {outflow_cents} go out."

    for name in LedgerTotals._fields:
        stored_value, expected_value = getattr(totals, name), getattr(expected.totals, name)
        if stored_value != expected_value:
            yield f"{name} is {stored_value}, expected {expected_value}."
    stored_rows = {*stored.lines, *stored.crew_fees}
    expected_rows = {*expected.lines, *expected.crew_fees}
    if (stored.lines, stored.crew_fees) != (expected.lines, expected.crew_fees):
        yield (
            f"it has {sorted(stored_rows - expected_rows)}, "
            f"expected {sorted(expected_rows - stored_rows)}."
        )


def compare_statements(*, month: str) -> Iterator[str]:
    expected = sum_stored_earnings(month=month)
    names = [totals_field.name for totals_field in fields(EarningsTotals)]
    rows = Statement.objects.filter(month=month).values_list("artist_id", *names)
    stored = {artist_id: EarningsTotals(*values) for artist_id, *values in rows}
    for artist_id in sorted(stored.keys() | expected.keys()):
        if stored.get(artist_id) != expected.get(artist_id):
            yield (
                f"Statement {month} of artist {artist_id}: "
                f"it has {stored.get(artist_id)}, expected {expected.get(artist_id)}."
            )


def find_unclosed_activity() -> Iterator[str]:
    first_month = find_first_active_month()
    months = list_finished_months()
    if first_month and months and first_month < months[0]:
        yield f"Month {first_month} has money or plays, but the first closed month is {months[0]}."


def find_refund_differences() -> Iterator[str]:
    misbooked_refunds = Refund.objects.filter(
        Q(is_late=True, month__lte=F("payment__month"))
        | (Q(is_late=False) & ~Q(month=F("payment__month")))
    )
    for refund in misbooked_refunds:
        yield f"Refund {refund.id}: is_late={refund.is_late} contradicts month {refund.month}."

    payments = Payment.objects.annotate(refunded_cents=Sum("refunds__amount_cents"))
    for payment in payments.filter(refunded_cents__gt=F("amount_cents")):
        yield (
            f"Payment {payment.id}: {payment.refunded_cents} of its "
            f"{payment.amount_cents} cents are refunded."
        )


def find_transfer_differences() -> Iterator[str]:
    transfers = Transfer.objects.annotate(
        statement_cents=Sum(
            F("statements__streaming_cents") + F("statements__crew_cents"), default=0
        )
    )
    for transfer in transfers.iterator():
        expected_cents = 0 if transfer.status == TransferStatus.FAILED else transfer.amount_cents
        if transfer.statement_cents != expected_cents:
            yield (
                f"Transfer {transfer.reference}: its statements hold "
                f"{transfer.statement_cents} cents, expected {expected_cents}."
            )
