from collections import Counter
from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

from dev.seed.listening_plans import ListeningPlanner
from portside.achievements.streaks import Streak
from portside.common.months import format_month

TIME_ZONE = "America/Los_Angeles"
# A step of 29 hours visits every hour of the day, day of the month and weekday in one year.
INSTANTS = [datetime(2027, 1, 1, tzinfo=UTC) + timedelta(hours=29 * step) for step in range(302)]


def plan_paid_sessions(now):
    start = now - timedelta(days=100)
    planner = ListeningPlanner(start=start, now=now, time_zone=TIME_ZONE, seed="Mara")
    return list(planner.plan_paid_listener())


def count_streak_days(now):
    seconds_by_date = Counter()
    for session in plan_paid_sessions(now):
        seconds_by_date[session.started_at.astimezone(ZoneInfo(TIME_ZONE)).date()] += (
            session.seconds
        )
    return Streak(now.astimezone(ZoneInfo(TIME_ZONE)).date(), seconds_by_date).current_days


def sum_current_month_seconds(now):
    return sum(
        session.seconds
        for session in plan_paid_sessions(now)
        if format_month(session.started_at) == format_month(now)
    )


def test_paid_listener_has_a_twelve_day_streak_on_any_date():
    assert {count_streak_days(now) for now in INSTANTS} == {12}


def test_paid_listener_has_up_to_four_hours_in_the_current_month_on_any_date():
    totals = [sum_current_month_seconds(now) for now in INSTANTS]

    assert min(totals) > 0
    assert max(totals) <= 4 * 60 * 60
