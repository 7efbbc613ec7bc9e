import pytest
from django.core.management import CommandError

from portside.ads.models import AdReward
from portside.billing.models import Payment, Refund
from portside.payouts.models import CrewFeeLine, MonthlyLedger, PayoutLine, Statement, Transfer
from portside.payouts.services import close_ledgers
from portside.plays.models import PlayEvent
from tests.billing.helpers import create_payment, create_refund
from tests.payouts.helpers import create_play, create_rewards, run_command


@pytest.fixture(autouse=True)
def close_two_months(user, track_a, track_b, set_time):
    payment = create_payment(user)
    create_payment(user, 400, crew_artist=track_a.artist)
    create_rewards(user, reward_count=1, revenue_micros=4000)
    create_play(user, track_a, 600)
    create_play(user, track_b, 200)
    set_time("2027-02-04")
    close_ledgers()
    create_refund(payment, 800)
    set_time("2027-03-04")
    close_ledgers()


def test_audit_reports_the_flow_of_each_month():
    output = run_command("audit_ledgers")

    assert "revenue $15.99 + carry $0.00" in output
    assert "platform $4.80 + artist lines $11.19 + carry $0.00" in output
    assert "No differences." in output


def test_audit_reports_crew_fees_and_late_refunds_separately():
    output = run_command("audit_ledgers")

    assert "Crew fees: $4.00, of which artists get $2.80" in output
    assert "Late refunds, borne by the platform: $8.00" in output


@pytest.mark.parametrize(
    ("model", "changes"),
    [
        (PayoutLine, {"amount_cents": 500}),
        (CrewFeeLine, {"amount_cents": 281}),
        (MonthlyLedger, {"carry_out_micros": 0}),
        (MonthlyLedger, {"month": "2026-12"}),
        (Payment, {"amount_cents": 1600}),
        (Refund, {"is_late": False}),
        (AdReward, {"revenue_micros": 5000}),
        (PlayEvent, {"seconds_played": 100}),
    ],
)
def test_audit_names_the_ledger_of_a_corrupted_row(user, model, changes):
    model.objects.update(**changes)

    with pytest.raises(CommandError, match=f"Ledger 2027-01 of user {user.id}:"):
        run_command("audit_ledgers")


def test_audit_names_a_corrupted_statement(track_b):
    Statement.objects.filter(artist=track_b.artist).update(streaming_cents=281)

    with pytest.raises(CommandError, match=f"Statement 2027-01 of artist {track_b.artist_id}:"):
        run_command("audit_ledgers")


def test_audit_names_a_corrupted_transfer():
    Transfer.objects.update(amount_cents=5000)

    with pytest.raises(CommandError, match="Transfer PORTSIDE-"):
        run_command("audit_ledgers")


def test_audit_names_a_late_refund_above_its_payment():
    Refund.objects.update(amount_cents=1600)

    with pytest.raises(CommandError, match="1600 of its 1599 cents are refunded"):
        run_command("audit_ledgers")
