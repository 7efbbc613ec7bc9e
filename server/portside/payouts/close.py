"""The monthly close. It may be killed at any point, rerun, or run twice at the same time."""

import logging
from collections.abc import Iterator
from dataclasses import asdict

from django.db.models import Max
from django.utils import timezone

from portside.billing.models import ClosedMonth
from portside.common.batching import batch_transaction, iterate_chunks
from portside.payouts.earnings import sum_stored_earnings
from portside.payouts.ledgers import compute_ledgers, iterate_user_id_chunks
from portside.payouts.models import CrewFeeLine, DueRefund, MonthlyLedger, PayoutLine, Statement
from portside.payouts.schedule import (
    find_first_active_month,
    get_last_due_month,
    get_last_finished_month,
    list_unfinished_months,
)
from portside.payouts.split import Ledger

logger = logging.getLogger(__name__)

# The number of payout lines that one transaction writes in about 50 ms.
LINES_PER_TRANSACTION = 2000
# A ledger row has about as many columns as this number of payout lines.
LEDGER_ROW_WEIGHT = 4


def close_due_months() -> list[str]:
    """Close every month whose close time has passed, oldest first, and return those months."""
    last_due_month = get_last_due_month()
    if get_last_finished_month() is None:
        first_month = find_first_active_month()
        if first_month is None or first_month > last_due_month:
            return []

    # Writers book into the current month from this commit on. The input of every due month
    # is therefore fixed, and can be read without the write lock.
    ClosedMonth.objects.get_or_create(month=last_due_month)

    months = list_unfinished_months(last_month=last_due_month)
    for month in months:
        ClosedMonth.objects.get_or_create(month=month)
        store_ledgers(month=month)
        store_statements(month=month)
        ClosedMonth.objects.filter(month=month, finished_at=None).update(finished_at=timezone.now())
        logger.info("Closed month %s.", month)
    return months


def store_ledgers(*, month: str) -> None:
    for user_ids in iterate_user_id_chunks(after_user_id=get_last_stored_user_id(month=month)):
        ledgers = compute_ledgers(months=[month], user_ids=user_ids)[month]
        for ledgers_by_user in group_into_transactions(ledgers):
            with batch_transaction():
                insert_ledgers(month=month, ledgers_by_user=ledgers_by_user)


def get_last_stored_user_id(*, month: str) -> int:
    """Ledgers are stored in ascending user order, so this ID is the close's checkpoint."""
    ledgers = MonthlyLedger.objects.filter(month=month)
    last_user_id: int = ledgers.aggregate(last=Max("user_id"))["last"] or 0
    return last_user_id


def group_into_transactions(ledgers_by_user: dict[int, Ledger]) -> Iterator[dict[int, Ledger]]:
    group = {}
    weight = 0
    for user_id, ledger in ledgers_by_user.items():
        if ledger.is_empty:
            continue
        group[user_id] = ledger
        weight += LEDGER_ROW_WEIGHT + len(ledger.lines) + len(ledger.crew_fees)
        if weight >= LINES_PER_TRANSACTION:
            yield group
            group = {}
            weight = 0
    if group:
        yield group


def insert_ledgers(*, month: str, ledgers_by_user: dict[int, Ledger]) -> None:
    # A concurrent close may have stored some of these users.
    last_stored_user_id = get_last_stored_user_id(month=month)
    rows = MonthlyLedger.objects.bulk_create(
        MonthlyLedger(user_id=user_id, month=month, **ledger.totals._asdict())
        for user_id, ledger in ledgers_by_user.items()
        if user_id > last_stored_user_id
    )
    PayoutLine.objects.bulk_create(
        PayoutLine(ledger_id=row.id, artist_id=artist_id, seconds=seconds, amount_cents=cents)
        for row in rows
        for artist_id, seconds, cents in ledgers_by_user[row.user_id].lines
    )
    CrewFeeLine.objects.bulk_create(
        CrewFeeLine(ledger_id=row.id, **fee._asdict())
        for row in rows
        for fee in ledgers_by_user[row.user_id].crew_fees
    )
    DueRefund.objects.bulk_create(DueRefund(ledger=row) for row in rows if row.refund_due_cents)


def store_statements(*, month: str) -> None:
    statements = (
        Statement(artist_id=artist_id, month=month, **asdict(totals))
        for artist_id, totals in sorted(sum_stored_earnings(month=month).items())
    )
    for chunk in iterate_chunks(statements):
        with batch_transaction():
            Statement.objects.bulk_create(chunk, ignore_conflicts=True)
