from portside.payouts.close import close_due_months
from portside.payouts.deletion import anonymise_listener, erase_settled_records
from portside.payouts.payout_details import save_payout_details
from portside.payouts.transfers import create_due_transfers

__all__ = ["anonymise_listener", "close_ledgers", "save_payout_details"]


def close_ledgers() -> list[str]:
    """Close the months that are due, settle what follows from them, and return those months."""
    months = close_due_months()
    create_due_transfers()
    erase_settled_records()
    return months
