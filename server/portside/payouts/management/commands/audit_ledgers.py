from collections import defaultdict
from typing import Any

from django.core.management.base import BaseCommand, CommandError

from portside.common.money import format_cents
from portside.payouts import audit

MONTH_REPORT = """\
{month}: {ledger_count} ledgers
  In:   revenue {revenue_cents} + carry {carry_in_cents}
  Out:  platform {platform_cents} + artist lines {line_cents} + carry {carry_out_cents} \
+ refunds due {refund_due_cents}
  Crew fees: {crew_fee_cents}, of which artists get {crew_cents}
  Late refunds, borne by the platform: {late_refund_cents}"""


class Command(BaseCommand):
    help = "Recompute every closed month from raw rows. Exits with status 1 on any difference."

    def handle(self, *args: Any, **options: Any) -> None:
        differences = []
        months = audit.list_finished_months()
        for month in months:
            month_audit = audit.audit_month(month=month)
            self.stdout.write(format_report(month_audit))
            differences += month_audit.differences
        differences += audit.find_unclosed_activity()
        differences += audit.find_refund_differences()
        differences += audit.find_transfer_differences()

        if differences:
            raise CommandError("\n".join([f"Differences found: {len(differences)}", *differences]))
        self.stdout.write(f"Closed months audited: {len(months)}. No differences.")


def format_report(month_audit: audit.MonthAudit) -> str:
    amounts = defaultdict(
        lambda: format_cents(0),
        {name: format_cents(cents) for name, cents in month_audit.sums.items()},
        month=month_audit.month,
        ledger_count=str(month_audit.ledger_count),
        late_refund_cents=format_cents(month_audit.late_refund_cents),
    )
    return MONTH_REPORT.format_map(amounts)
