"""Mails each closed ledger and statement once."""

import logging
from collections.abc import Callable
from smtplib import SMTPRecipientsRefused
from typing import TypeVar

from django.conf import settings
from django.core.mail import EmailMessage, get_connection
from django.db.models import QuerySet
from django.template.loader import render_to_string
from django.utils import timezone

from portside.common.batching import ROW_CHUNK_SIZE
from portside.common.months import format_month_name
from portside.payouts.artist_selectors import find_payout_details, render_statements_csv
from portside.payouts.models import MonthlyLedger, Statement
from portside.payouts.selectors import get_ledger_detail

logger = logging.getLogger(__name__)

Row = TypeVar("Row", MonthlyLedger, Statement)


def send_monthly_mail() -> None:
    send_once(rows=Statement.objects.select_related("artist__user"), create=create_statement_mail)
    send_once(rows=MonthlyLedger.objects.select_related("user"), create=create_receipt_mail)


def send_once(*, rows: QuerySet[Row], create: Callable[[Row], EmailMessage]) -> None:
    """Claim each row before sending, so that no rerun or concurrent run repeats a message.

    A failed delivery releases the claim for the next run, unless the address was refused.
    A message with no recipient, as for a deleted user, is not sent.
    """
    unmailed = rows.filter(mailed_at=None).order_by("id")
    while chunk := list(unmailed[:ROW_CHUNK_SIZE]):
        with get_connection() as connection:
            for row in chunk:
                message = create(row)
                message.connection = connection
                if not unmailed.filter(id=row.id).update(mailed_at=timezone.now()):
                    continue
                try:
                    message.send()
                except SMTPRecipientsRefused:
                    logger.warning("The mail server refused the recipient of %s.", row)
                except Exception:
                    rows.filter(id=row.id).update(mailed_at=None)
                    raise


def create_receipt_mail(row: MonthlyLedger) -> EmailMessage:
    month_name = format_month_name(row.month)
    context = {
        "name": row.user.display_name,
        "month_name": month_name,
        "ledger": get_ledger_detail(user=row.user, month=row.month),
        "ad_cents": row.revenue_cents - row.payment_cents,
        "public_url": settings.PUBLIC_URL,
    }
    return EmailMessage(
        subject=f"Where your money went in {month_name}",
        body=render_to_string("payouts/receipt.txt", context),
        to=[row.user.email] if row.user.email else [],
    )


def create_statement_mail(statement: Statement) -> EmailMessage:
    artist = statement.artist
    month_name = format_month_name(statement.month)
    details = find_payout_details(artist=artist)
    context = {
        "statement": statement,
        "month_name": month_name,
        "minimum_transfer_cents": settings.MINIMUM_TRANSFER_CENTS,
        "needs_payout_details": details is None or details.needs_review,
        "public_url": settings.PUBLIC_URL,
    }
    message = EmailMessage(
        subject=f"Your Portside statement for {month_name}",
        body=render_to_string("payouts/statement.txt", context),
        to=[artist.user.email] if artist.user.email else [],
    )
    content = render_statements_csv(artist=artist, month=statement.month)
    message.attach(f"portside-{statement.month}.csv", content, "text/csv")
    return message
