"""The money side of account deletion."""

from django.db import transaction
from django.db.models import Exists, OuterRef
from django.utils import timezone

from portside.accounts.models import User
from portside.billing.models import Payment, Refund
from portside.billing.references import ERASED_PREFIX
from portside.billing.services import erase_references
from portside.billing.subscriptions import cancel_all_subscriptions
from portside.common.batching import iterate_chunks
from portside.payouts.models import DueRefund, PayoutDetails, Statement, TransferStatus
from portside.payouts.schedule import get_last_finished_month, get_month_end
from portside.plays.models import MonthlyArtistTotal, PlayEvent
from portside.plays.services import MAX_UPLOAD_DELAY


@transaction.atomic
def anonymise_listener(*, user: User) -> None:
    """Stop billing, and remove the location data from the plays that the ledgers need.

    Plays, payments and ledgers keep their reference to the User row, whose personal fields
    the caller erases.
    """
    cancel_all_subscriptions(user=user)
    PlayEvent.objects.filter(user=user).update(time_zone="UTC")
    user.deleted_at = user.deleted_at or timezone.now()
    user.paid_tier_expires_at = None
    user.save(update_fields=["deleted_at", "paid_tier_expires_at"])


def erase_settled_records() -> None:
    """Erase deleted users' payment references and payout details once no money is outstanding."""
    last_month = get_last_finished_month()
    if last_month is None:
        return
    erase_payment_references(last_month=last_month)
    erase_payout_details(last_month=last_month)


def erase_payment_references(*, last_month: str) -> None:
    users = User.objects.filter(deleted_at__lt=get_month_end(last_month))
    payments = Payment.objects.filter(user=OuterRef("pk"))
    refunds = Refund.objects.filter(payment__user=OuterRef("pk"))
    settled_payers = users.filter(
        Exists(payments.exclude(reference__startswith=ERASED_PREFIX))
        | Exists(refunds.exclude(reference__startswith=ERASED_PREFIX)),
        ~Exists(payments.filter(month__gt=last_month)),
        ~Exists(DueRefund.objects.filter(ledger__user=OuterRef("pk"), refunded_at=None)),
    )
    for user_id in list(settled_payers.values_list("id", flat=True)):
        erase_references(user_id=user_id)


def erase_payout_details(*, last_month: str) -> None:
    """Keep the details while a statement or a late play can still need them."""
    # Every play from before the deletion has been uploaded, and booked in a finished month.
    latest_deleted_at = get_month_end(last_month) - MAX_UPLOAD_DELAY
    unpaid_statements = (
        Statement.objects.filter(artist=OuterRef("artist"))
        .exclude(streaming_cents=0, crew_cents=0)
        .exclude(transfer__status=TransferStatus.PAID)
    )
    settled_details = PayoutDetails.objects.filter(
        ~Exists(unpaid_statements), artist__user__deleted_at__lt=latest_deleted_at
    )
    open_totals = MonthlyArtistTotal.objects.filter(month__gt=last_month, seconds__gt=0)
    artist_ids = list(settled_details.values_list("artist_id", flat=True))
    for chunk in iterate_chunks(artist_ids):
        earning_ids = set(open_totals.filter(artist__in=chunk).values_list("artist_id", flat=True))
        settled_details.filter(artist__in=set(chunk) - earning_ids).delete()
