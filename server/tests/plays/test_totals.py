from datetime import UTC, date, datetime, timedelta

from portside.plays.models import (
    DailyTotal,
    MonthlyArtistTotal,
    PlayedArtist,
    PlayEvent,
    WeeklyArtistTotal,
    WeeklyListenerTotal,
)
from tests.factories import TrackFactory
from tests.plays.helpers import NOW, create_paid_user, record_play

TOTAL_MODELS = [MonthlyArtistTotal, DailyTotal, WeeklyListenerTotal, WeeklyArtistTotal]


def test_a_play_of_29_seconds_reaches_no_total(user, track):
    record_play(user, track, 29)

    assert not any(model.objects.exists() for model in [*TOTAL_MODELS, PlayedArtist])


def test_all_seconds_count_once_a_play_reaches_30(user, track):
    record_play(user, track, 20)

    record_play(user, track, 30)

    assert [model.objects.get().seconds for model in TOTAL_MODELS] == [30, 30, 30, 30]


def test_seconds_are_capped_at_the_track_duration(user):
    record_play(user, TrackFactory(duration_sec=200), 10**30)

    assert PlayEvent.objects.get().seconds_played == 200


def test_a_day_is_capped_at_24_hours(user):
    track = TrackFactory(duration_sec=10 * 3600)

    for index in range(4):
        record_play(user, track, 10 * 3600, started_at=NOW - timedelta(minutes=index))

    assert MonthlyArtistTotal.objects.get().seconds == 24 * 3600


def test_the_daily_total_uses_the_time_zone_of_the_play(user, track):
    record_play(user, track, 60, time_zone="Asia/Tokyo")

    assert DailyTotal.objects.get().date == date(2027, 1, 21)


def test_the_month_is_the_utc_month(user, track):
    record_play(user, track, 60, started_at=datetime(2027, 1, 1, 0, 30, tzinfo=UTC))

    assert MonthlyArtistTotal.objects.get().month == "2027-01"


def test_the_week_turns_on_monday_in_the_ports_time_zone(user, track):
    monday_start = datetime(2027, 1, 18, 8, tzinfo=UTC)

    record_play(user, track, 40, started_at=monday_start - timedelta(seconds=1), time_zone="UTC")
    record_play(user, track, 50, started_at=monday_start, time_zone="UTC")

    assert dict(WeeklyListenerTotal.objects.values_list("week_start", "seconds")) == {
        date(2027, 1, 11): 40,
        date(2027, 1, 18): 50,
    }


def test_the_weekly_artist_total_sums_the_ports_listeners(user, track):
    record_play(user, track, 40)

    record_play(create_paid_user(port=user.port), track, 50)

    assert WeeklyArtistTotal.objects.get().seconds == 90


def test_reading_a_listeners_weeks_does_not_scan_the_ports_leaderboard(user):
    totals = WeeklyListenerTotal.objects.filter(
        port=user.port, user=user, week_start__in=[date(2027, 1, 11), date(2027, 1, 18)]
    )

    query_plan = totals.values_list("week_start", "seconds").explain()

    assert "user_id=?" in query_plan


def test_a_listener_without_a_port_still_funds_the_artist(track):
    record_play(create_paid_user(port=None), track, 60, time_zone="")

    assert MonthlyArtistTotal.objects.get().seconds == 60


def test_a_late_upload_moves_the_first_play_of_an_artist_back(user, track):
    record_play(user, track, 60, started_at=NOW - timedelta(days=1))

    record_play(user, track, 60, started_at=NOW - timedelta(days=9))
    record_play(user, track, 60, started_at=NOW)

    assert PlayedArtist.objects.get().first_played_at == NOW - timedelta(days=9)
