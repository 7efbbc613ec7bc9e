from portside.payouts.close import close_due_months
from portside.payouts.deletion import anonymise_listener, erase_settled_records
from portside.payouts.transfers import create_due_transfers, save_payout_details

__all__ = ["anonymise_listener", "close_ledgers", "save_payout_details"]


def close_ledgers() -> list[str]:
    """Close the months that are due, settle what follows from them, and return those months."""
    months = close_due_months()
    create_due_transfers()
    erase_settled_records()
    return months
