import pytest
from django.utils import timezone

from portside.billing.models import Payment
from portside.billing.selectors import find_subscription
from portside.payouts.models import DueRefund, PayoutDetails, Transfer
from portside.payouts.services import anonymise_listener, close_ledgers
from portside.payouts.transfers import mark_transfer_paid
from portside.plays.models import PlayEvent
from tests.billing.helpers import create_payment
from tests.payouts.helpers import (
    create_paying_listener,
    create_payout_details,
    create_play,
    get_ledger,
    get_line_cents,
    run_command,
)


def is_reference_erased():
    return Payment.objects.get().reference.startswith("erased:")


def test_deletion_cancels_billing(user):
    create_payment(user, will_renew=True)

    anonymise_listener(user=user)

    assert not find_subscription(user=user).will_renew


def test_deletion_removes_the_time_zone_of_plays(track_a):
    listener = create_paying_listener(track_a)

    anonymise_listener(user=listener)

    assert PlayEvent.objects.get().time_zone == "UTC"


def test_open_month_of_a_deleted_listener_still_closes(track_a, set_time):
    listener = create_paying_listener(track_a)
    anonymise_listener(user=listener)
    set_time("2027-02-04")

    close_ledgers()

    assert get_line_cents(listener, "2027-01") == {"Artist A": 1119}
    assert "No differences" in run_command("audit_ledgers")


def test_unplayed_carry_is_split_by_the_last_month_with_plays(user, track_a, track_b, set_time):
    create_play(user, track_b, 600)
    set_time("2027-02-15")
    create_play(user, track_a, 600)
    create_play(user, track_b, 200)
    set_time("2027-03-15")
    create_payment(user)
    set_time("2027-04-15")
    anonymise_listener(user=user)
    set_time("2027-05-04")

    close_ledgers()

    assert get_line_cents(user, "2027-04") == {"Artist A": 839, "Artist B": 280}


def test_deletion_before_the_close_lets_the_carry_reach_the_next_months_plays(
    user, track_a, set_time
):
    create_payment(user)
    set_time("2027-02-02")
    create_play(user, track_a, 60)
    anonymise_listener(user=user)
    set_time("2027-03-04")

    close_ledgers()

    assert get_line_cents(user, "2027-02") == {"Artist A": 1119}


def test_pool_of_a_listener_who_never_played_is_listed_for_refund(user, set_time):
    create_payment(user)
    anonymise_listener(user=user)
    set_time("2027-03-04")

    close_ledgers()

    ledger = get_ledger(user, "2027-01")
    assert (ledger.refund_due_cents, ledger.carry_out_cents) == (1119, 0)
    assert DueRefund.objects.get().ledger == ledger


def test_payment_reference_is_erased_when_the_last_month_closes(track_a, set_time):
    anonymise_listener(user=create_paying_listener(track_a))
    close_ledgers()
    assert not is_reference_erased()

    set_time("2027-02-04")
    close_ledgers()

    assert is_reference_erased()


def test_payment_reference_is_kept_until_a_due_refund_is_made(user, set_time):
    create_payment(user)
    anonymise_listener(user=user)
    set_time("2027-02-04")
    close_ledgers()
    assert not is_reference_erased()

    DueRefund.objects.update(refunded_at=timezone.now())
    close_ledgers()

    assert is_reference_erased()


def test_deleted_artist_gets_a_final_transfer_after_their_last_month(track_a, set_time):
    create_paying_listener(track_a, 10)
    set_time("2027-02-02")
    anonymise_listener(user=track_a.artist.user)
    set_time("2027-02-04")
    close_ledgers()
    assert not Transfer.objects.exists()

    set_time("2027-03-04")
    close_ledgers()

    assert Transfer.objects.get().amount_cents == 7


@pytest.fixture
def deleted_artist(track_a, set_time):
    """An artist who was deleted on 15 January, and whose January transfer is pending."""
    create_paying_listener(track_a)
    create_payout_details(track_a.artist)
    anonymise_listener(user=track_a.artist.user)
    set_time("2027-02-04")
    close_ledgers()
    return track_a.artist


@pytest.fixture
def paid_deleted_artist(deleted_artist):
    mark_transfer_paid(transfer=Transfer.objects.get())
    return deleted_artist


def test_payout_details_are_kept_while_a_transfer_is_pending(deleted_artist, set_time):
    set_time("2027-04-04")

    close_ledgers()

    assert PayoutDetails.objects.exists()


def test_payout_details_are_kept_while_a_late_play_can_arrive(paid_deleted_artist, set_time):
    set_time("2027-03-04")

    close_ledgers()

    assert PayoutDetails.objects.exists()


def test_payout_details_are_erased_when_no_money_can_follow(paid_deleted_artist, set_time):
    set_time("2027-04-04")

    close_ledgers()

    assert not PayoutDetails.objects.exists()


def test_payout_details_are_kept_for_a_play_in_an_open_month(
    paid_deleted_artist, user, track_a, set_time
):
    set_time("2027-04-04")
    create_play(user, track_a, 60)

    close_ledgers()

    assert PayoutDetails.objects.exists()


def test_a_dormant_listeners_carry_keeps_no_payout_details(paid_deleted_artist, set_time):
    create_payment(Payment.objects.get().user)
    set_time("2027-04-04")

    close_ledgers()

    assert not PayoutDetails.objects.exists()
