import pytest

from portside.billing.models import ClosedMonth
from portside.common.immutable import ImmutableRowError
from portside.payouts.models import MonthlyLedger, PayoutLine, Statement
from portside.payouts.services import close_ledgers
from tests.billing.helpers import create_payment, create_refund
from tests.factories import CrewMemberFactory
from tests.helpers import parse_time
from tests.payouts.helpers import (
    create_paying_listener,
    create_play,
    create_rewards,
    get_ledger,
    get_line_cents,
)


@pytest.mark.parametrize(
    ("now", "expected"), [("2027-02-03T23:59:59", []), ("2027-02-04", ["2027-01"])]
)
def test_january_closes_on_4_february(user, set_time, now, expected):
    create_payment(user)
    set_time(now)

    assert close_ledgers() == expected


def test_database_without_activity_closes_nothing():
    close_ledgers()

    assert not ClosedMonth.objects.exists()


def test_missed_months_close_in_order(user, set_time):
    create_payment(user)
    set_time("2027-04-04")

    assert close_ledgers() == ["2027-01", "2027-02", "2027-03"]
    assert get_ledger(user, "2027-03").carry_out_cents == 1119


def test_each_listener_pays_only_their_own_artists(track_a, track_b, set_time):
    first = create_paying_listener(track_a)
    second = create_paying_listener(track_b, 1295)
    set_time("2027-02-04")

    close_ledgers()

    assert get_line_cents(first, "2027-01") == {"Artist A": 1119}
    assert get_line_cents(second, "2027-01") == {"Artist B": 907}


def test_silent_month_carries_its_pool_with_no_second_deduction(user, track_a, track_b, set_time):
    create_payment(user)
    set_time("2027-02-15")
    create_payment(user)
    create_play(user, track_a, 600)
    create_play(user, track_b, 200)
    set_time("2027-03-04")

    close_ledgers()

    assert get_ledger(user, "2027-02").artist_pool_cents == 2238
    assert get_line_cents(user, "2027-02") == {"Artist A": 1679, "Artist B": 559}


def test_play_under_30_seconds_earns_nothing(user, track_a, set_time):
    create_payment(user)
    create_play(user, track_a, 29)
    set_time("2027-02-04")

    close_ledgers()

    assert get_line_cents(user, "2027-01") == {}


def test_ad_micros_are_summed_and_floored_once(user, set_time):
    create_rewards(user, reward_count=41, revenue_micros=4000)
    set_time("2027-02-04")

    close_ledgers()

    ledger = get_ledger(user, "2027-01")
    assert (ledger.revenue_cents, ledger.carry_out_micros) == (16, 4000)


def test_micros_carry_across_a_month_without_a_ledger(user, set_time):
    create_rewards(user, reward_count=1, revenue_micros=6000)
    set_time("2027-03-15")
    create_rewards(user, reward_count=1, revenue_micros=6000)
    set_time("2027-04-04")

    close_ledgers()

    ledger = get_ledger(user, "2027-03")
    assert (ledger.revenue_cents, ledger.carry_out_micros) == (1, 2000)


def test_refund_before_the_close_reduces_revenue(user, set_time):
    payment = create_payment(user)
    set_time("2027-02-03")
    create_refund(payment, 800)
    set_time("2027-02-04")

    close_ledgers()

    assert get_ledger(user, "2027-01").artist_pool_cents == 559


def test_refund_after_the_close_is_borne_by_the_platform(track_a, set_time):
    listener = create_paying_listener(track_a)
    set_time("2027-02-10")
    close_ledgers()
    create_refund(listener.payments.get(), 800)
    create_payment(listener)
    set_time("2027-03-04")

    close_ledgers()

    pools = MonthlyLedger.objects.values_list("artist_pool_cents", flat=True)
    assert list(pools) == [1119, 1119]


def test_offline_play_that_arrives_before_the_close_stays_in_its_month(user, track_a, set_time):
    create_payment(user)
    set_time("2027-02-03")
    create_play(user, track_a, 60, started_at=parse_time("2027-01-31"))
    set_time("2027-02-04")

    close_ledgers()

    assert get_line_cents(user, "2027-01") == {"Artist A": 1119}


def test_crew_fee_is_booked_apart_from_the_pool(track_a, track_b, set_time):
    listener = create_paying_listener(track_a)
    create_payment(listener, 400, crew_artist=track_b.artist)
    set_time("2027-02-04")

    close_ledgers()

    statements = Statement.objects.values_list("artist__name", "streaming_cents", "crew_cents")
    assert set(statements) == {("Artist A", 1119, 0), ("Artist B", 0, 280)}


def test_badge_access_earns_nothing(user, set_time):
    create_payment(user)
    CrewMemberFactory(user=user, source="topListener")
    set_time("2027-02-04")

    close_ledgers()

    assert not Statement.objects.exists()


def test_suspended_artist_keeps_the_lines_of_the_open_month(track_a, set_time):
    listener = create_paying_listener(track_a)
    track_a.artist.status = "suspended"
    track_a.artist.save()
    set_time("2027-02-04")

    close_ledgers()

    assert get_line_cents(listener, "2027-01") == {"Artist A": 1119}


@pytest.mark.parametrize("model", [MonthlyLedger, PayoutLine, Statement])
@pytest.mark.parametrize("method_name", ["save", "delete"])
def test_closed_rows_are_immutable(track_a, set_time, model, method_name):
    create_paying_listener(track_a)
    set_time("2027-02-04")
    close_ledgers()

    with pytest.raises(ImmutableRowError):
        getattr(model.objects.get(), method_name)()
