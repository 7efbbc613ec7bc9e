from datetime import date, timedelta

import pytest
from django.db import IntegrityError

from portside.achievements.models import Badge, BadgeAward, BadgeId, Challenge, GoalType
from portside.achievements.tasks import award_badges
from tests.factories import ArtistFactory, TrackFactory
from tests.plays.helpers import NOW, create_paid_user, record_play

WEEK_START = date(2027, 1, 18)


def get_badges(api_client):
    badges = api_client.get("/api/v1/me/achievements").json()["badges"]
    return {badge["id"]: badge for badge in badges}


def list_awarded_ids(user):
    return sorted(user.badge_awards.values_list("badge_id", flat=True))


def create_challenge(goal_type, week_start=WEEK_START):
    return Challenge.objects.create(week_start=week_start, goal_type=goal_type, target=1)


def test_migrations_create_every_badge():
    assert set(Badge.objects.values_list("id", flat=True)) == set(BadgeId)


def test_a_new_listener_has_earned_no_badge(api_client):
    assert not any(badge["isEarned"] for badge in get_badges(api_client).values())


def test_opening_achievements_awards_a_badge_at_once(api_client, user, track):
    record_play(user, track, 30)

    badge = get_badges(api_client)["firstPlay"]

    assert (badge["isEarned"], badge["isUnseen"]) == (True, True)


def test_marking_badges_seen_clears_the_unseen_flag(api_client, user):
    BadgeAward.objects.create(user=user, badge_id=BadgeId.FIRST_PLAY)

    api_client.post("/api/v1/me/badges/seen")

    assert get_badges(api_client)["firstPlay"]["isUnseen"] is False


def test_only_the_listeners_own_named_awards_are_marked_seen(api_client, user):
    named_award = BadgeAward.objects.create(user=user, badge_id=BadgeId.FIRST_PLAY)
    BadgeAward.objects.create(user=user, badge_id=BadgeId.STREAK_3)
    other_award = BadgeAward.objects.create(user=create_paid_user(), badge_id=BadgeId.FIRST_PLAY)

    api_client.post("/api/v1/me/badges/seen", {"awardIds": [named_award.id, other_award.id]})

    assert BadgeAward.objects.get(is_seen=True) == named_award


def test_a_streak_earns_the_milestones_that_it_passed(user, track):
    for day_count in range(7):
        record_play(user, track, 600, started_at=NOW - timedelta(days=day_count))

    award_badges()

    assert list_awarded_ids(user) == ["firstPlay", "streak3", "streak7"]


def test_playing_25_artists_earns_a_badge(user):
    for track in TrackFactory.create_batch(25):
        record_play(user, track, 30)

    award_badges()

    assert "artists25" in list_awarded_ids(user)


@pytest.mark.parametrize("goal_type", GoalType.values)
def test_a_completed_challenge_earns_the_badge_of_its_goal_type(user, goal_type):
    challenge = create_challenge(goal_type)
    record_play(user, TrackFactory(artist__home_port=user.port), 60)

    award_badges()

    assert user.badge_awards.get(challenge=challenge).badge_id == goal_type


def test_the_job_catches_up_on_each_week_after_downtime(clock, user, track):
    award_badges()
    for week_index in range(2):
        create_challenge(GoalType.MINUTES, WEEK_START + timedelta(weeks=week_index))
        record_play(user, track, 60)
        clock.shift(timedelta(weeks=1))

    award_badges()

    assert list_awarded_ids(user) == ["firstPlay", "minutes", "minutes"]


def test_a_late_upload_completes_a_past_challenge(clock, user, track):
    create_challenge(GoalType.MINUTES)
    clock.shift(timedelta(weeks=3))
    award_badges()
    record_play(user, track, 60, started_at=NOW)

    award_badges()

    assert "minutes" in list_awarded_ids(user)


def test_a_rerun_awards_and_notifies_once(user, track):
    record_play(user, track, 30)

    award_badges()
    award_badges()

    assert list_awarded_ids(user) == ["firstPlay"]
    assert list(user.notifications.values_list("title", "link_path")) == [
        ("New badge: First play", "badges")
    ]


def test_an_award_is_broadcast_as_an_account_change(
    user, track, broadcasts, django_capture_on_commit_callbacks
):
    record_play(user, track, 30)

    with django_capture_on_commit_callbacks(execute=True):
        award_badges()

    assert [frame["type"] for _, frame in broadcasts] == ["notification.created", "account.changed"]


def test_the_database_refuses_a_second_milestone_award(user):
    BadgeAward.objects.create(user=user, badge_id=BadgeId.FIRST_PLAY)

    with pytest.raises(IntegrityError):
        BadgeAward.objects.create(user=user, badge_id=BadgeId.FIRST_PLAY)


@pytest.mark.parametrize("artist_count", [1, 6])
def test_the_query_count_does_not_depend_on_the_award_count(
    api_client, clock, user, artist_count, django_assert_num_queries
):
    for artist in ArtistFactory.create_batch(artist_count):
        BadgeAward.objects.create(user=user, badge_id=BadgeId.TOP_LISTENER, artist=artist)
        record_play(user, TrackFactory(artist=artist), 60)
    clock.shift(1)
    award_badges()

    with django_assert_num_queries(11):
        get_badges(api_client)
