from datetime import timedelta
from io import StringIO
from uuid import uuid4

from django.core.management import call_command
from django.utils import timezone

from portside.ads.models import AdReward, SponsorAd
from portside.common.months import format_month
from portside.payouts.models import MonthlyLedger, PayoutLine
from portside.payouts.services import save_payout_details
from portside.plays.models import PlayEvent
from portside.plays.reports import PlayReport
from portside.plays.services import record_plays
from tests.billing.helpers import create_payment
from tests.factories import UserFactory


def create_play(user, track, seconds, started_at=None):
    """Record a play through the plays service, with enough free time for all of it to count."""
    user.free_seconds_left = seconds
    user.save(update_fields=["free_seconds_left"])
    started_at = started_at or timezone.now() + timedelta(microseconds=PlayEvent.objects.count())
    report = PlayReport(track_id=track.id, started_at=started_at, seconds_played=seconds)
    assert record_plays(user=user, plays=[report]) == [None]


def create_rewards(user, *, reward_count, revenue_micros):
    ad = SponsorAd.objects.create(
        sponsor_name="Sponsor", duration_sec=15, price_per_view_micros=1, budget_micros=10**9
    )
    AdReward.objects.bulk_create(
        AdReward(
            user=user,
            ad=ad,
            network_txn_id=uuid4().hex,
            revenue_micros=revenue_micros,
            month=format_month(timezone.now()),
        )
        for _ in range(reward_count)
    )


def create_paying_listener(track, amount_cents=1599, **attributes):
    listener = UserFactory(**attributes)
    create_payment(listener, amount_cents)
    create_play(listener, track, 600)
    return listener


def create_payout_details(artist, account_holder="Ana Reyes"):
    return save_payout_details(
        artist=artist,
        account_holder=account_holder,
        account_number="12345678",
        bank_code="110000000",
    )


def get_ledger(user, month):
    return MonthlyLedger.objects.get(user=user, month=month)


def get_line_cents(user, month):
    lines = PayoutLine.objects.filter(ledger__user=user, ledger__month=month)
    return dict(lines.values_list("artist__name", "amount_cents"))


def run_command(name):
    output = StringIO()
    call_command(name, stdout=output)
    return output.getvalue()
