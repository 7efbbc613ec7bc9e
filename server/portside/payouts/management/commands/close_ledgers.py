from typing import Any

from django.core.management.base import BaseCommand

from portside.payouts.services import close_ledgers


class Command(BaseCommand):
    help = (
        "Close every month that is due and create the transfers that are due. "
        "The periodic task mails the receipts and statements."
    )

    def handle(self, *args: Any, **options: Any) -> None:
        months = close_ledgers()
        self.stdout.write(f"Closed {', '.join(months)}." if months else "No month is due.")
