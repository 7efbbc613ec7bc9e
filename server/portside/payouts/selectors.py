"""A listener's view of their money."""

from dataclasses import dataclass
from datetime import datetime

from django.db.models import Exists, OuterRef, QuerySet
from django.utils import timezone

from portside.accounts.models import User
from portside.catalog.models import Artist
from portside.common.months import format_month
from portside.payouts.ledgers import compute_ledgers, load_stored_ledgers
from portside.payouts.models import (
    CrewFeeLine,
    LedgerStatus,
    MonthlyLedger,
    PayoutLine,
    Statement,
    TransferStatus,
)
from portside.payouts.schedule import get_close_time, list_unfinished_months
from portside.payouts.split import Activity, Carry, Ledger, Line, compute_ledger


@dataclass(frozen=True)
class LedgerSummary:
    month: str
    status: LedgerStatus
    revenue_cents: int
    artist_pool_cents: int

    @property
    def closes_at(self) -> datetime:
        return get_close_time(self.month)


@dataclass(frozen=True)
class ArtistLine:
    artist: Artist
    seconds: int
    share_ratio: float
    amount_cents: int


@dataclass(frozen=True)
class ArtistCrewFee:
    artist: Artist
    fee_cents: int
    amount_cents: int


@dataclass(frozen=True)
class LedgerDetail(LedgerSummary):
    payment_cents: int
    ad_revenue_micros: int
    platform_cents: int
    carry_in_cents: int
    carry_in_micros: int
    carry_out_cents: int
    carry_out_micros: int
    refund_due_cents: int
    total_seconds: int
    lines: list[ArtistLine]
    crew_fees: list[ArtistCrewFee]


def list_ledger_summaries(*, user: User) -> list[LedgerSummary]:
    """Return the current month and every month with money or plays, newest first."""
    current_month = format_month(timezone.now())
    open_months = list_unfinished_months(last_month=current_month, user_id=user.id)
    summaries = {
        month: LedgerSummary(
            month, LedgerStatus.OPEN, ledger.totals.revenue_cents, ledger.totals.artist_pool_cents
        )
        for month, ledger in estimate_ledgers(user=user, months=open_months).items()
        if month == current_month or not ledger.is_empty
    }
    rows = MonthlyLedger.objects.filter(user=user)
    paid_months = set(filter_paid_ledgers(rows).values_list("month", flat=True))
    for month, *amounts in rows.values_list("month", "revenue_cents", "artist_pool_cents"):
        status = LedgerStatus.PAID if month in paid_months else LedgerStatus.CLOSED
        summaries[month] = LedgerSummary(month, status, *amounts)
    return [summaries[month] for month in sorted(summaries, reverse=True)]


def get_ledger_detail(*, user: User, month: str) -> LedgerDetail:
    """Return the estimate of an open month or the final figures of a closed one."""
    # Read first, so that a month whose close finishes between the two reads is found as stored.
    open_months = list_unfinished_months(last_month=month, user_id=user.id)
    if stored := load_stored_ledgers(month=month, user_ids=[user.id]).get(user.id):
        is_paid = filter_paid_ledgers(MonthlyLedger.objects.filter(user=user, month=month)).exists()
        ledger, status = stored, LedgerStatus.PAID if is_paid else LedgerStatus.CLOSED
    elif open_months:
        ledger, status = estimate_ledgers(user=user, months=open_months)[month], LedgerStatus.OPEN
    else:
        ledger, status = compute_ledger(activity=Activity(), carry_in=Carry()), LedgerStatus.CLOSED
    return create_ledger_detail(month=month, status=status, ledger=ledger)


def estimate_ledgers(*, user: User, months: list[str]) -> dict[str, Ledger]:
    ledgers_by_month = compute_ledgers(months=months, user_ids=[user.id])
    return {month: ledgers[user.id] for month, ledgers in ledgers_by_month.items()}


def filter_paid_ledgers(ledgers: QuerySet[MonthlyLedger]) -> QuerySet[MonthlyLedger]:
    """Keep the ledgers that owe artists money, all of which is in completed transfers."""
    is_transferred = Exists(
        Statement.objects.filter(
            artist=OuterRef("artist"),
            month=OuterRef(OuterRef("month")),
            transfer__status=TransferStatus.PAID,
        )
    )
    lines = PayoutLine.objects.filter(ledger=OuterRef("pk"), amount_cents__gt=0)
    crew_fees = CrewFeeLine.objects.filter(ledger=OuterRef("pk"), amount_cents__gt=0)
    return ledgers.filter(
        Exists(lines) | Exists(crew_fees),
        ~Exists(lines.filter(~is_transferred)),
        ~Exists(crew_fees.filter(~is_transferred)),
    )


def rank_lines(ledger: Ledger) -> list[Line]:
    return sorted(ledger.lines, key=lambda line: (-line.seconds, -line.amount_cents))


def create_ledger_detail(*, month: str, status: LedgerStatus, ledger: Ledger) -> LedgerDetail:
    artist_ids = {line.artist_id for line in ledger.lines}
    artist_ids.update(fee.artist_id for fee in ledger.crew_fees)
    artists = Artist.objects.only("name", "artwork_key").in_bulk(artist_ids)
    total_seconds = sum(line.seconds for line in ledger.lines)
    return LedgerDetail(
        month=month,
        status=status,
        total_seconds=total_seconds,
        lines=[
            ArtistLine(
                artist=artists[line.artist_id],
                seconds=line.seconds,
                share_ratio=line.seconds / total_seconds if total_seconds else 0,
                amount_cents=line.amount_cents,
            )
            for line in rank_lines(ledger)
        ],
        crew_fees=[
            ArtistCrewFee(artists[fee.artist_id], fee.fee_cents, fee.amount_cents)
            for fee in ledger.crew_fees
        ],
        **ledger.totals._asdict(),
    )
