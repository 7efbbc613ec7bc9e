from datetime import timedelta

from dev.seed.accounts import FREE_LISTENER
from dev.seed.context import Definition, SeedContext, load_definitions
from portside.billing.services import record_payment
from portside.billing.subscriptions import get_price_cents
from portside.common.months import get_month_start
from portside.payouts.models import Transfer, TransferStatus
from portside.payouts.schedule import get_close_time
from portside.payouts.services import close_ledgers
from portside.payouts.transfers import export_transfers, mark_transfer_paid


def schedule_money(context: SeedContext) -> None:
    """Schedule each month's payments and close. The latest transfers stay pending for staff."""
    listeners = load_definitions("listeners")["listeners"]
    subscribers = [listener for listener in listeners if listener["name"] != FREE_LISTENER]
    months = context.list_months()
    for month in months:
        for subscriber in subscribers:
            context.timeline.schedule(get_month_start(month), pay_month, context, subscriber, month)
        context.timeline.schedule(get_close_time(month), close_ledgers)

    closed_months = [month for month in months if get_close_time(month) <= context.now]
    for month in closed_months[:-1]:
        context.timeline.schedule(get_close_time(month) + timedelta(days=2), pay_transfers)


def pay_month(context: SeedContext, subscriber: Definition, month: str) -> None:
    """Pay for the paid tier and for each of the subscriber's Crews."""
    user = context.users[subscriber["name"]]
    crew_artists = [context.artists[name] for name in subscriber.get("crews", [])]
    for index, crew_artist in enumerate([None, *crew_artists]):
        record_payment(
            user=user,
            reference=f"demo-{month}-{user.id}-{index}",
            amount_cents=get_price_cents(crew_artist=crew_artist),
            crew_artist=crew_artist,
            will_renew=True,
        )


def pay_transfers() -> None:
    transfers = Transfer.objects.filter(status=TransferStatus.PENDING)
    export_transfers(transfers=transfers)
    for transfer in transfers:
        mark_transfer_paid(transfer=transfer)
