"""Turns artists' balances into bank transfers."""

from io import StringIO

from defusedcsv import csv
from django.conf import settings
from django.db import transaction
from django.db.models import F, Q, QuerySet, Sum
from django.utils import timezone

from portside.catalog.models import ArtistStatus
from portside.common.batching import batch_transaction, iterate_chunks
from portside.common.money import format_decimal
from portside.payouts.models import PayoutDetails, Statement, Transfer, TransferStatus
from portside.payouts.schedule import get_last_finished_month, get_month_end

ARTISTS_PER_TRANSACTION = 50
STATEMENT_TOTAL = F("streaming_cents") + F("crew_cents")
BANK_CSV_HEADER = [
    "Reference",
    "Artist",
    "Account holder",
    "Account number",
    "Bank code",
    "Amount",
    "Currency",
]


def create_due_transfers() -> None:
    """Move each balance that is due into one pending Transfer."""
    last_month = get_last_finished_month()
    if last_month is None:
        return
    unpaid_statements = Statement.objects.filter(transfer=None, month__lte=last_month)
    due_balances = (
        unpaid_statements.exclude(artist__status=ArtistStatus.SUSPENDED)
        .exclude(artist__payout_details__needs_review=True)
        .values_list("artist_id")
        .annotate(balance_cents=Sum(STATEMENT_TOTAL))
        .filter(
            Q(balance_cents__gte=settings.MINIMUM_TRANSFER_CENTS)
            | Q(balance_cents__gt=0, artist__user__deleted_at__lt=get_month_end(last_month))
        )
    )
    due_artist_ids = [artist_id for artist_id, _ in due_balances]
    for artist_ids in iterate_chunks(due_artist_ids, ARTISTS_PER_TRANSACTION):
        with batch_transaction():
            # Read again under the write lock, because a concurrent run may have paid them.
            for artist_id, balance_cents in list(due_balances.filter(artist__in=artist_ids)):
                transfer = Transfer.objects.create(artist_id=artist_id, amount_cents=balance_cents)
                unpaid_statements.filter(artist=artist_id).update(transfer=transfer)


def filter_sendable_transfers(*, transfers: QuerySet[Transfer]) -> QuerySet[Transfer]:
    """A transfer waits while its artist is suspended or has no usable payout details."""
    return transfers.filter(
        status=TransferStatus.PENDING, artist__payout_details__needs_review=False
    ).exclude(artist__status=ArtistStatus.SUSPENDED)


def export_transfers(*, transfers: QuerySet[Transfer]) -> str:
    """Return the bank CSV of those transfers that can be sent, and mark them as exported."""
    sendable = filter_sendable_transfers(transfers=transfers).select_related(
        "artist__payout_details"
    )
    exported = list(sendable.order_by("id"))
    output = StringIO()
    writer = csv.writer(output)
    writer.writerow(BANK_CSV_HEADER)
    for transfer in exported:
        details = transfer.artist.payout_details
        writer.writerow(
            [
                transfer.reference,
                transfer.artist.name,
                details.account_holder,
                details.account_number,
                details.bank_code,
                format_decimal(transfer.amount_cents),
                "USD",
            ]
        )
    for chunk in iterate_chunks(transfer.id for transfer in exported):
        Transfer.objects.filter(id__in=chunk, exported_at=None).update(exported_at=timezone.now())
    return output.getvalue()


def mark_transfer_paid(*, transfer: Transfer) -> bool:
    """Return False, and change nothing, unless transfer is pending."""
    pending = Transfer.objects.filter(id=transfer.id, status=TransferStatus.PENDING)
    return pending.update(status=TransferStatus.PAID, settled_at=timezone.now()) == 1


@transaction.atomic
def mark_transfer_failed(*, transfer: Transfer) -> bool:
    """Return the amount to the artist's balance. A bank can also return a paid transfer.

    Return False, and change nothing, if transfer has already failed.
    """
    unfailed = Transfer.objects.filter(id=transfer.id).exclude(status=TransferStatus.FAILED)
    if not unfailed.update(status=TransferStatus.FAILED, settled_at=timezone.now()):
        return False
    Statement.objects.filter(transfer=transfer).update(transfer=None)
    PayoutDetails.objects.filter(artist=transfer.artist_id).update(needs_review=True)
    return True
