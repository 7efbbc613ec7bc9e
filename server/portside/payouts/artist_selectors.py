"""An artist's view of their money. Nothing here reads or returns a listener's row."""

from io import StringIO

from defusedcsv import csv
from django.db.models import QuerySet, Sum
from django.utils import timezone

from portside.catalog.models import Artist
from portside.common.money import format_decimal
from portside.common.months import format_month
from portside.payouts.models import (
    ArtistEstimate,
    PayoutDetails,
    PortAudience,
    Statement,
    Transfer,
)
from portside.payouts.transfers import STATEMENT_TOTAL

PORT_LIMIT = 20
STATEMENT_CSV_HEADER = [
    "Month",
    "Artist",
    "Listeners",
    "Seconds played",
    "Listening (USD)",
    "Paying Crew members",
    "Crew (USD)",
    "Total (USD)",
    "Transfer",
    "Transfer status",
]


def find_current_estimate(*, artist: Artist) -> ArtistEstimate | None:
    """Return None until the periodic job has seen a play or Crew fee of this month."""
    return ArtistEstimate.objects.filter(artist=artist, month=format_month(timezone.now())).first()


def list_statements(*, artist: Artist) -> QuerySet[Statement]:
    return Statement.objects.filter(artist=artist).select_related("transfer").order_by("-month")


def list_monthly_earnings(
    *, artist: Artist, month_count: int = 12
) -> list[Statement | ArtistEstimate]:
    """Return the latest months with earnings, oldest first. An open month is an ArtistEstimate."""
    rows_by_month: dict[str, Statement | ArtistEstimate] = {
        estimate.month: estimate for estimate in ArtistEstimate.objects.filter(artist=artist)
    }
    for statement in list_statements(artist=artist)[:month_count]:
        rows_by_month[statement.month] = statement
    return [rows_by_month[month] for month in sorted(rows_by_month)[-month_count:]]


def list_port_audiences(*, artist: Artist) -> list[PortAudience]:
    """Return the ports with the most listeners in this month and the previous one."""
    audiences = PortAudience.objects.filter(artist=artist).select_related("port")
    return list(audiences.order_by("-listener_count", "port_id")[:PORT_LIMIT])


def get_balance_cents(*, artist: Artist) -> int:
    """Return the earnings of closed months that are in no pending or paid transfer."""
    statements = Statement.objects.filter(artist=artist, transfer=None)
    balance_cents: int = statements.aggregate(total=Sum(STATEMENT_TOTAL, default=0))["total"]
    return balance_cents


def list_transfers(*, artist: Artist) -> QuerySet[Transfer]:
    return Transfer.objects.filter(artist=artist).order_by("-id")


def find_payout_details(*, artist: Artist) -> PayoutDetails | None:
    return PayoutDetails.objects.filter(artist=artist).first()


def render_statements_csv(*, artist: Artist, month: str | None = None) -> str:
    """Return the statement of month, or every statement if month is None."""
    statements = list_statements(artist=artist)
    if month is not None:
        statements = statements.filter(month=month)
    output = StringIO()
    writer = csv.writer(output)
    writer.writerow(STATEMENT_CSV_HEADER)
    for statement in statements:
        transfer = statement.transfer
        writer.writerow(
            [
                statement.month,
                artist.name,
                statement.listener_count,
                statement.seconds,
                format_decimal(statement.streaming_cents),
                statement.crew_member_count,
                format_decimal(statement.crew_cents),
                format_decimal(statement.total_cents),
                transfer.reference if transfer else "",
                transfer.status if transfer else "",
            ]
        )
    return output.getvalue()
