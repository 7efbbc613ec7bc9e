from datetime import timedelta

import pytest
from django.core.management import call_command

from portside.accounts.models import User
from portside.achievements import selectors
from portside.achievements.models import BadgeAward, BadgeId
from portside.achievements.selectors import get_listener_percentile
from portside.achievements.services import announce_pending_awards
from portside.achievements.tasks import rank_top_listeners
from portside.crews.models import CrewMember
from portside.crews.selectors import has_crew_access
from portside.plays.models import PlayEvent
from tests.factories import CrewFactory, CrewMemberFactory, TrackFactory
from tests.plays.helpers import NOW, create_paid_user, record_play


@pytest.fixture
def track(clock):
    return TrackFactory(artist=CrewFactory().artist)


def create_listeners(track, listener_count):
    """Return listeners who played track for 30, 31, 32 and so on seconds."""
    users = User.objects.bulk_create(User() for _ in range(listener_count))
    PlayEvent.objects.bulk_create(
        PlayEvent(
            user=user, track=track, artist=track.artist, started_at=NOW, seconds_played=30 + index
        )
        for index, user in enumerate(users)
    )
    return users


def list_winners():
    awards = BadgeAward.objects.filter(badge=BadgeId.TOP_LISTENER).order_by("user")
    return [award.user for award in awards if award.is_active]


def test_acceptance_11_the_top_listener_gets_the_badge_and_the_crew_board(api_client, user, track):
    create_listeners(track, 99)
    record_play(user, track, 600)
    board_path = f"/api/v1/crews/{track.artist_id}"
    assert api_client.get(board_path).status_code == 403

    rank_top_listeners()

    badge = api_client.get("/api/v1/me/achievements").json()["badges"][0]
    assert (badge["id"], badge["awards"][0]["artist"]["name"]) == ("topListener", track.artist.name)
    assert api_client.get(board_path).status_code == 200


@pytest.mark.parametrize(
    ("listener_count", "winner_count"), [(1, 1), (99, 1), (100, 1), (199, 1), (250, 2)]
)
def test_one_in_a_hundred_listeners_wins(track, listener_count, winner_count):
    listeners = create_listeners(track, listener_count)

    rank_top_listeners()

    assert list_winners() == listeners[-winner_count:]


def test_a_tie_goes_to_the_earliest_listener(user, track):
    earliest_listener = create_paid_user()
    record_play(user, track, 100)
    record_play(earliest_listener, track, 100, started_at=NOW - timedelta(days=1))

    rank_top_listeners()

    assert list_winners() == [earliest_listener]


def test_an_artist_is_left_out_of_their_own_ranking(user):
    track = TrackFactory(artist__user=create_paid_user())
    record_play(track.artist.user, track, 600)
    record_play(user, track, 30)

    rank_top_listeners()

    assert list_winners() == [user]


def test_a_deleted_account_is_not_ranked(user, track):
    record_play(create_paid_user(is_active=False), track, 600)
    record_play(user, track, 30)

    rank_top_listeners()

    assert list_winners() == [user]


@pytest.mark.parametrize(("seconds", "age_days"), [(29, 0), (600, 91)])
def test_only_counted_plays_of_the_last_90_days_rank(clock, user, track, seconds, age_days):
    record_play(user, track, seconds)
    clock.shift(timedelta(days=age_days))

    rank_top_listeners()

    assert list_winners() == []


def test_an_artist_without_a_crew_gives_the_badge_alone(user):
    record_play(user, TrackFactory(), 60)

    rank_top_listeners()

    assert list_winners() == [user]
    assert not CrewMember.objects.exists()


def test_the_job_ranks_an_artist_once_a_week(user, track):
    record_play(user, track, 60)
    rank_top_listeners()
    record_play(create_paid_user(), track, 600)

    rank_top_listeners()

    assert list_winners() == [user]


def test_the_command_ranks_again_within_the_week(user, track):
    rank_top_listeners()
    record_play(user, track, 60)

    call_command("rank_top_listeners")

    assert list_winners() == [user]


def test_access_lasts_until_a_delayed_renewal(clock, user, track):
    record_play(user, track, 60)
    rank_top_listeners()

    clock.shift(timedelta(days=7, hours=1))

    assert has_crew_access(user=user, artist_id=track.artist_id)


def test_a_renewal_extends_access_without_a_second_notification(clock, user, track):
    record_play(user, track, 60)

    for _ in range(2):
        rank_top_listeners()
        announce_pending_awards()
        clock.shift(timedelta(days=7))

    assert has_crew_access(user=user, artist_id=track.artist_id)
    assert user.notifications.count() == 1


def test_a_regained_badge_is_announced_again(clock, user, track):
    record_play(user, track, 60)

    for _ in range(2):
        rank_top_listeners()
        announce_pending_awards()
        clock.shift(timedelta(days=21))

    assert user.notifications.count() == 2


def test_access_ends_when_a_listener_no_longer_qualifies(clock, user, track):
    record_play(user, track, 60)
    rank_top_listeners()
    record_play(create_paid_user(), track, 600)
    clock.shift(timedelta(days=7))

    rank_top_listeners()
    clock.shift(timedelta(days=1))

    assert not has_crew_access(user=user, artist_id=track.artist_id)


def test_badge_access_does_not_shorten_a_paid_membership(clock, user, track):
    CrewMemberFactory(user=user, artist=track.artist, valid_until=NOW + timedelta(days=30))
    record_play(user, track, 60)

    rank_top_listeners()
    clock.shift(timedelta(days=29))

    assert has_crew_access(user=user, artist_id=track.artist_id)


@pytest.mark.parametrize(("index", "expected_percentile"), [(0, 0), (100, 50), (199, 99)])
def test_the_percentile_is_the_share_of_listeners_who_played_less(
    track, index, expected_percentile
):
    listeners = create_listeners(track, 200)

    percentile = get_listener_percentile(user=listeners[index], artist=track.artist)

    assert percentile == expected_percentile


def test_a_large_audience_is_compared_with_its_weekly_ranking(monkeypatch, track):
    monkeypatch.setattr(selectors, "MAX_LIVE_RANKING_PLAY_COUNT", 10)
    listeners = create_listeners(track, 200)
    rank_top_listeners()
    create_listeners(track, 50)

    assert get_listener_percentile(user=listeners[100], artist=track.artist) == 50


def test_the_badge_holder_of_a_small_artist_is_at_the_top_percentile(track):
    listeners = create_listeners(track, 3)

    rank_top_listeners()

    assert get_listener_percentile(user=listeners[-1], artist=track.artist) == 99


def test_a_listener_who_never_played_the_artist_has_no_percentile(user, track):
    create_listeners(track, 3)

    assert get_listener_percentile(user=user, artist=track.artist) is None
