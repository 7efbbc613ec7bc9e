from datetime import UTC, date, datetime, timedelta

import pytest

from portside.achievements.selectors import get_streak
from tests.plays.helpers import NOW, record_play


def record_goal_days(user, track, days_ago):
    for day_count in days_ago:
        record_play(user, track, 600, started_at=NOW - timedelta(days=day_count))


@pytest.mark.parametrize(("seconds", "expected_days"), [(599, 0), (600, 1)])
def test_a_streak_day_needs_ten_minutes(user, track, seconds, expected_days):
    record_play(user, track, seconds)

    assert get_streak(user=user).current_days == expected_days


def test_a_streak_that_ended_yesterday_is_current(user, track):
    record_goal_days(user, track, [1, 2, 3])

    assert get_streak(user=user).current_days == 3


def test_a_missed_day_resets_the_streak(user, track):
    record_goal_days(user, track, [2, 3])

    assert get_streak(user=user).current_days == 0


def test_the_best_streak_survives_a_reset(user, track):
    record_goal_days(user, track, [0, 2, 3, 4])

    streak = get_streak(user=user)

    assert (streak.current_days, streak.best_days) == (1, 3)


def test_a_late_offline_upload_repairs_a_streak(user, track):
    record_goal_days(user, track, [0, 2, 3])

    record_goal_days(user, track, [1])

    assert get_streak(user=user).current_days == 4


def test_today_is_in_the_time_zone_of_the_latest_play(user, track):
    record_play(user, track, 360, time_zone="Asia/Tokyo")

    streak = get_streak(user=user)

    assert (streak.today, streak.today_seconds) == (date(2027, 1, 21), 360)


def test_a_23_hour_day_is_one_day(clock, user, track):
    clock.move_to(datetime(2027, 3, 15, 20, tzinfo=UTC), tick=False)
    # Los Angeles skips an hour on 14 March. These are 23:30 on the 13th and the 14th, and noon.
    for day, hour in [(14, 7), (15, 6), (15, 19)]:
        record_play(user, track, 600, started_at=datetime(2027, 3, day, hour, 30, tzinfo=UTC))

    assert get_streak(user=user).current_days == 3


def test_a_new_listener_has_an_empty_streak(user):
    streak = get_streak(user=user)

    assert (streak.current_days, streak.best_days, streak.last_listen_date) == (0, 0, None)


def test_the_last_seven_days_end_today(api_client, user, track):
    record_goal_days(user, track, [1, 6])

    days = api_client.get("/api/v1/me/achievements").json()["streak"]["lastSevenDays"]

    assert [day["seconds"] for day in days] == [600, 0, 0, 0, 0, 600, 0]


def test_the_history_covers_18_weeks_from_a_monday(api_client, user, track):
    record_goal_days(user, track, [0])

    history = api_client.get("/api/v1/me/achievements").json()["history"]

    assert history[0] == {"date": "2026-09-21", "seconds": 0, "isGoalMet": False}
    assert history[-1] == {"date": "2027-01-20", "seconds": 600, "isGoalMet": True}
