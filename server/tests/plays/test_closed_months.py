from datetime import UTC, datetime

import pytest

from portside.billing.models import ClosedMonth
from portside.plays.models import MonthlyArtistTotal, PlayEvent
from portside.plays.selectors import sum_raw_counted_seconds
from tests.plays.helpers import record_play

DECEMBER = datetime(2026, 12, 31, 12, tzinfo=UTC)


def get_monthly_seconds():
    return dict(MonthlyArtistTotal.objects.values_list("month", "seconds"))


def close_month(month):
    ClosedMonth.objects.create(month=month)


def test_a_late_play_belongs_to_its_own_month_while_that_is_open(user, track):
    record_play(user, track, 60, started_at=DECEMBER)

    assert get_monthly_seconds() == {"2026-12": 60}


def test_a_play_of_a_closed_month_is_credited_to_the_current_month(user, track):
    close_month("2026-12")

    record_play(user, track, 60, started_at=DECEMBER)

    assert get_monthly_seconds() == {"2027-01": 60}


def test_growth_after_the_close_leaves_the_stored_play_unchanged(user, track):
    record_play(user, track, 60, started_at=DECEMBER)
    close_month("2026-12")

    record_play(user, track, 180, started_at=DECEMBER)

    assert PlayEvent.objects.values_list("month", "seconds_played").get() == ("2026-12", 60)


def test_growth_after_the_close_is_credited_once_to_the_current_month(user, track):
    record_play(user, track, 60, started_at=DECEMBER)
    close_month("2026-12")

    for seconds in [100, 180, 180, 100]:
        record_play(user, track, seconds, started_at=DECEMBER)

    assert get_monthly_seconds() == {"2026-12": 60, "2027-01": 120}


def test_a_play_that_first_counts_after_the_close_credits_all_its_seconds(user, track):
    record_play(user, track, 20, started_at=DECEMBER)
    close_month("2026-12")

    record_play(user, track, 50, started_at=DECEMBER)

    assert get_monthly_seconds() == {"2027-01": 50}


@pytest.mark.parametrize("first_seconds", [10, 60])
@pytest.mark.parametrize("month", ["2026-12", "2027-01", "2027-02"])
def test_raw_rows_reproduce_the_running_totals(clock, user, track, first_seconds, month):
    record_play(user, track, first_seconds, started_at=DECEMBER)
    close_month("2026-12")
    record_play(user, track, 25, started_at=DECEMBER)
    record_play(user, track, 100, started_at=DECEMBER)
    record_play(user, track, 45)
    clock.move_to(datetime(2027, 2, 5, tzinfo=UTC), tick=False)
    close_month("2027-01")
    record_play(user, track, 300, started_at=DECEMBER)

    raw_seconds = sum_raw_counted_seconds(month=month, user_ids=[user.id])

    totals = MonthlyArtistTotal.objects.filter(month=month)
    assert raw_seconds == {(total.user_id, total.artist_id): total.seconds for total in totals}
