"""Mails each closed ledger and statement once."""

import logging
from collections.abc import Callable
from smtplib import SMTPDataError, SMTPRecipientsRefused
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
    statements = Statement.objects.select_related("artist__user")
    mail_rows(rows=statements, create_message=create_statement_mail)
    mail_rows(rows=MonthlyLedger.objects.select_related("user"), create_message=create_receipt_mail)


def mail_rows(*, rows: QuerySet[Row], create_message: Callable[[Row], EmailMessage]) -> None:
    """Try each unmailed row once. A message with no recipient, as for a deleted user, is not sent."""
    unmailed = rows.filter(mailed_at=None).order_by("id")
    last_id = 0
    while chunk := list(unmailed.filter(id__gt=last_id)[:ROW_CHUNK_SIZE]):
        with get_connection() as connection:
            for row in chunk:
                message = create_message(row)
                message.connection = connection
                mail_row(row=row, message=message)
        last_id = chunk[-1].id


def mail_row(*, row: Row, message: EmailMessage) -> None:
    """Claim row before sending, so that no rerun or concurrent run repeats message.

    A failed delivery releases the claim for the next run, unless the address was refused.
    """
    stored_row = type(row).objects.filter(id=row.id)
    if not stored_row.filter(mailed_at=None).update(mailed_at=timezone.now()):
        return
    try:
        message.send()
    except SMTPRecipientsRefused:
        logger.warning("The mail server refused the recipient of %s.", row)
    except SMTPDataError:
        # The rejection may be of this message alone, so the run continues with the next row.
        logger.warning("The mail server rejected the message of %s.", row)
        stored_row.update(mailed_at=None)
    except Exception:
        stored_row.update(mailed_at=None)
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
