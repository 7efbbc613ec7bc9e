"""Random histories, checked against totals that the test keeps by itself."""

from datetime import timedelta

import time_machine
from django.db import transaction
from django.db.models import Sum
from django.utils import timezone
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from portside.billing.selectors import get_refundable_cents
from portside.payouts.artist_selectors import get_balance_cents
from portside.payouts.models import CrewFeeLine, MonthlyLedger, Transfer
from portside.payouts.services import anonymise_listener, close_ledgers
from portside.payouts.split import MICROS_PER_CENT
from tests.billing.helpers import create_payment, create_refund
from tests.factories import TrackFactory, UserFactory
from tests.payouts.helpers import create_play, create_rewards, run_command

LISTENER_COUNT = 3
TRACK_COUNT = 3

EVENTS = st.fixed_dictionaries(
    {
        "kind": st.sampled_from(
            ["payment", "crew_fee", "refund", "ads", "deletion", "close", *["play"] * 3]
        ),
        "elapsed_hours": st.integers(1, 15 * 24),
        "delay_days": st.integers(0, 50),
        "listener_index": st.integers(0, LISTENER_COUNT - 1),
        "track_index": st.integers(0, TRACK_COUNT - 1),
        "amount": st.integers(1, 3000),
    }
)


class History:
    def __init__(self):
        self.listeners = UserFactory.create_batch(LISTENER_COUNT)
        self.tracks = TrackFactory.create_batch(TRACK_COUNT)
        self.payments = []
        self.received_micros = 0
        self.late_refund_cents = 0

    def apply_event(self, *, kind, delay_days, listener_index, track_index, amount):
        listener, track = self.listeners[listener_index], self.tracks[track_index]
        occurred_at = timezone.now() - timedelta(days=delay_days)
        if kind in ("payment", "crew_fee"):
            crew_artist = track.artist if kind == "crew_fee" else None
            self.payments.append(
                create_payment(listener, amount, received_at=occurred_at, crew_artist=crew_artist)
            )
            self.received_micros += amount * MICROS_PER_CENT
        elif kind == "refund" and self.payments:
            payment = self.payments[amount % len(self.payments)]
            refund = create_refund(payment, min(amount, get_refundable_cents(payment=payment)))
            self.received_micros -= refund.amount_cents * MICROS_PER_CENT
            self.late_refund_cents += refund.amount_cents if refund.is_late else 0
        elif kind == "ads" and not listener.deleted_at:
            create_rewards(listener, reward_count=7, revenue_micros=amount)
            self.received_micros += 7 * amount
        elif kind == "play" and not listener.deleted_at:
            create_play(listener, track, amount % 600 + 1, started_at=occurred_at)
        elif kind == "deletion":
            anonymise_listener(user=listener)
        elif kind == "close":
            close_ledgers()

    def sum_artist_cents(self):
        balance_cents = sum(get_balance_cents(artist=track.artist) for track in self.tracks)
        return balance_cents + sum_column(Transfer, "amount_cents")

    def sum_platform_cents(self):
        crew_cents = sum_column(CrewFeeLine, "fee_cents") - sum_column(CrewFeeLine, "amount_cents")
        return sum_column(MonthlyLedger, "platform_cents") + crew_cents - self.late_refund_cents

    def sum_held_micros(self):
        held_micros = sum_column(MonthlyLedger, "refund_due_cents") * MICROS_PER_CENT
        for listener in self.listeners:
            if ledger := MonthlyLedger.objects.filter(user=listener).order_by("month").last():
                held_micros += ledger.carry_out_cents * MICROS_PER_CENT + ledger.carry_out_micros
        return held_micros


def sum_column(model, name):
    return model.objects.aggregate(total=Sum(name, default=0))["total"]


@seed(1119)
@settings(max_examples=30, database=None, deadline=None)
@given(events=st.lists(EVENTS, min_size=10, max_size=30))
def test_no_history_creates_or_loses_a_cent(events):
    with transaction.atomic(), time_machine.travel("2027-01-15 00:00 +0000", tick=False) as clock:
        history = History()
        for event in events:
            details = dict(event)
            clock.shift(timedelta(hours=details.pop("elapsed_hours")))
            history.apply_event(**details)
        clock.shift(timedelta(days=35))

        close_ledgers()

        distributed_cents = history.sum_artist_cents() + history.sum_platform_cents()
        accounted_micros = distributed_cents * MICROS_PER_CENT + history.sum_held_micros()
        assert accounted_micros == history.received_micros
        assert "No differences" in run_command("audit_ledgers")
        transaction.set_rollback(True)
