"""Computes and reads the ledgers of many listeners with a constant number of queries."""

from collections.abc import Callable, Iterator

from django.db.models import OuterRef, Subquery, Sum

from portside.accounts.models import User
from portside.ads.models import AdReward
from portside.billing.selectors import list_net_payments
from portside.payouts.models import CrewFeeLine, MonthlyLedger, PayoutLine
from portside.payouts.schedule import get_month_end
from portside.payouts.split import (
    Activity,
    Carry,
    CrewFee,
    Ledger,
    LedgerTotals,
    Line,
    compute_ledger,
)
from portside.plays.models import MonthlyArtistTotal

USER_CHUNK_SIZE = 500

# Maps (user ID, artist ID) to counted seconds.
SecondsByPair = dict[tuple[int, int], int]
SecondsLoader = Callable[..., SecondsByPair]

SECONDS_ROWS = MonthlyArtistTotal.objects.filter(seconds__gt=0).values_list(
    "user_id", "artist_id", "seconds"
)
AD_REVENUE_SUMS = AdReward.objects.values_list("user_id").annotate(Sum("revenue_micros"))


def iterate_user_id_chunks(*, after_user_id: int = 0) -> Iterator[list[int]]:
    user_ids = User.objects.order_by("id").values_list("id", flat=True)
    while chunk := list(user_ids.filter(id__gt=after_user_id)[:USER_CHUNK_SIZE]):
        yield chunk
        after_user_id = chunk[-1]


def load_total_seconds(*, month: str, user_ids: list[int]) -> SecondsByPair:
    rows = SECONDS_ROWS.filter(user__in=user_ids, month=month)
    return {(user_id, artist_id): seconds for user_id, artist_id, seconds in rows}


def load_activities(
    *, month: str, user_ids: list[int], load_seconds: SecondsLoader
) -> dict[int, Activity]:
    activities = {user_id: Activity() for user_id in user_ids}

    for user_id, crew_artist_id, cents in list_net_payments(month=month, user_ids=user_ids):
        if crew_artist_id is None:
            activities[user_id].payment_cents += cents
        else:
            fees = activities[user_id].crew_fee_cents_by_artist
            fees[crew_artist_id] = fees.get(crew_artist_id, 0) + cents

    for user_id, micros in AD_REVENUE_SUMS.filter(month=month, user__in=user_ids):
        activities[user_id].ad_revenue_micros = micros

    for (user_id, artist_id), seconds in load_seconds(month=month, user_ids=user_ids).items():
        activities[user_id].seconds_by_artist[artist_id] = seconds

    silent_user_ids = [
        user_id for user_id, activity in activities.items() if not activity.seconds_by_artist
    ]
    for user_id, seconds_by_artist in load_final_seconds(month, silent_user_ids).items():
        activities[user_id].final_seconds_by_artist = seconds_by_artist
    return activities


def load_final_seconds(month: str, user_ids: list[int]) -> dict[int, dict[int, int]]:
    """For those of user_ids who were deleted by the end of month, load their last played month."""
    if not user_ids:
        return {}
    deleted_users = User.objects.filter(id__in=user_ids, deleted_at__lt=get_month_end(month))
    seconds_by_user: dict[int, dict[int, int]] = {
        user_id: {} for user_id in deleted_users.values_list("id", flat=True)
    }
    if not seconds_by_user:
        return {}
    earlier_totals = MonthlyArtistTotal.objects.filter(month__lt=month, seconds__gt=0)
    last_month = earlier_totals.filter(user=OuterRef("user")).order_by("-month").values("month")[:1]
    rows = earlier_totals.filter(user__in=list(seconds_by_user), month=Subquery(last_month))
    for user_id, artist_id, seconds in rows.values_list("user_id", "artist_id", "seconds"):
        seconds_by_user[user_id][artist_id] = seconds
    return seconds_by_user


def load_carries(*, month: str, user_ids: list[int]) -> dict[int, Carry]:
    """Return the carry out of each user's latest stored ledger before month."""
    earlier_ledgers = MonthlyLedger.objects.filter(user=OuterRef("pk"), month__lt=month)
    latest_ids = User.objects.filter(id__in=user_ids).values(
        ledger_id=Subquery(earlier_ledgers.order_by("-month").values("id")[:1])
    )
    rows = MonthlyLedger.objects.filter(id__in=latest_ids).values_list(
        "user_id", "carry_out_cents", "carry_out_micros"
    )
    return {user_id: Carry(cents, micros) for user_id, cents, micros in rows}


def compute_ledgers(
    *, months: list[str], user_ids: list[int], load_seconds: SecondsLoader = load_total_seconds
) -> dict[str, dict[int, Ledger]]:
    """Return the ledger of each user in each of the consecutive months, passing the carry on.

    Every month before the first of months must be stored.
    """
    carries = load_carries(month=months[0], user_ids=user_ids)
    ledgers_by_month = {}
    for month in months:
        activities = load_activities(month=month, user_ids=user_ids, load_seconds=load_seconds)
        ledgers = {
            user_id: compute_ledger(activity=activity, carry_in=carries.get(user_id, Carry()))
            for user_id, activity in activities.items()
        }
        carries = {user_id: ledger.carry_out for user_id, ledger in ledgers.items()}
        ledgers_by_month[month] = ledgers
    return ledgers_by_month


def load_stored_ledgers(*, month: str, user_ids: list[int]) -> dict[int, Ledger]:
    rows = MonthlyLedger.objects.filter(month=month, user__in=user_ids)
    ledgers_by_id = {}
    ledgers_by_user = {}
    for ledger_id, user_id, *amounts in rows.values_list("id", "user_id", *LedgerTotals._fields):
        ledger = Ledger(LedgerTotals(*amounts), lines=[], crew_fees=[])
        ledgers_by_id[ledger_id] = ledgers_by_user[user_id] = ledger
    if not ledgers_by_id:
        return {}

    lines = PayoutLine.objects.filter(ledger__in=ledgers_by_id).order_by("ledger_id", "artist_id")
    for ledger_id, *values in lines.values_list("ledger_id", *Line._fields):
        ledgers_by_id[ledger_id].lines.append(Line(*values))
    fees = CrewFeeLine.objects.filter(ledger__in=ledgers_by_id).order_by("ledger_id", "artist_id")
    for ledger_id, *values in fees.values_list("ledger_id", *CrewFee._fields):
        ledgers_by_id[ledger_id].crew_fees.append(CrewFee(*values))
    return ledgers_by_user
