from datetime import UTC, date, datetime, timedelta

import pytest
from django.core.exceptions import ValidationError

from portside.achievements.models import Challenge, GoalType
from portside.achievements.selectors import list_challenge_progress
from tests.factories import TrackFactory
from tests.plays.helpers import NOW, create_paid_user, record_play

WEEK_START = date(2027, 1, 18)


def get_progress(user, goal_type):
    progress_items = list_challenge_progress(user=user)
    return next(item for item in progress_items if item.challenge.goal_type == goal_type)


def test_a_week_gets_one_challenge_of_each_goal_type(user):
    list_challenge_progress(user=user)
    list_challenge_progress(user=create_paid_user(port=None))

    assert sorted(Challenge.objects.values_list("week_start", "goal_type")) == sorted(
        (WEEK_START, goal_type) for goal_type in GoalType
    )


def test_a_challenge_that_staff_prepared_is_kept(user):
    Challenge.objects.create(week_start=WEEK_START, goal_type=GoalType.MINUTES, target=7)

    assert get_progress(user, GoalType.MINUTES).challenge.title == "Listen for 7 minutes"


def test_a_challenge_must_start_on_a_monday():
    challenge = Challenge(week_start=date(2027, 1, 19), goal_type=GoalType.MINUTES, target=7)

    with pytest.raises(ValidationError, match="Monday"):
        challenge.full_clean()


def test_minutes_are_whole_minutes_of_counted_plays(user):
    for seconds in [100, 79, 29]:
        record_play(user, TrackFactory(), seconds)

    assert get_progress(user, GoalType.MINUTES).progress == 2


def test_progress_stops_at_the_target(user, track):
    Challenge.objects.create(week_start=WEEK_START, goal_type=GoalType.MINUTES, target=7)
    record_play(user, track, 600)

    progress = get_progress(user, GoalType.MINUTES)

    assert (progress.progress, progress.is_completed) == (7, True)


def test_local_artists_are_the_distinct_artists_of_the_port(user):
    local_track = TrackFactory(artist__home_port=user.port)

    for track in [local_track, TrackFactory(artist=local_track.artist), TrackFactory()]:
        record_play(user, track, 60)

    assert get_progress(user, GoalType.LOCAL_ARTISTS).progress == 1


def test_an_artist_from_an_earlier_week_is_not_new(user, track):
    record_play(user, track, 60, started_at=NOW - timedelta(days=7))

    record_play(user, track, 60)
    record_play(user, TrackFactory(), 60)

    assert get_progress(user, GoalType.NEW_ARTISTS).progress == 1


@pytest.mark.parametrize(
    ("now", "expected_minutes"),
    [
        (datetime(2027, 3, 15, 6, 59, 59, tzinfo=UTC), 10),
        (datetime(2027, 3, 15, 7, tzinfo=UTC), 0),
    ],
)
def test_progress_resets_at_the_ports_monday_after_a_clock_change(
    clock, user, track, now, expected_minutes
):
    clock.move_to(now, tick=False)

    record_play(user, track, 600, started_at=datetime(2027, 3, 10, tzinfo=UTC))

    assert get_progress(user, GoalType.MINUTES).progress == expected_minutes
