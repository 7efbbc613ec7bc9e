from datetime import UTC, date, datetime, timedelta

import pytest

from portside.accounts.models import Block
from portside.discovery.selectors.leaderboard import LEADERBOARD_SIZE
from portside.discovery.selectors.port_report import get_port_report
from portside.discussions.models import TalkPost
from portside.plays.models import WeeklyArtistTotal, WeeklyListenerTotal
from tests.discovery.helpers import count_queries, list_ids
from tests.factories import ArtistFactory, ShowFactory, UserFactory
from tests.helpers import get_error_code

NOW = datetime(2027, 3, 17, 20, tzinfo=UTC)
THIS_WEEK = date(2027, 3, 15)
# In Los Angeles this week lasts 167 hours, because daylight saving starts on 14 March.
LAST_WEEK = date(2027, 3, 8)
LAST_WEEK_STARTS_AT = datetime(2027, 3, 8, 8, tzinfo=UTC)
THIS_WEEK_STARTS_AT = datetime(2027, 3, 15, 7, tzinfo=UTC)
ONE_SECOND = timedelta(seconds=1)


@pytest.fixture(autouse=True)
def frozen_time(time_machine):
    time_machine.move_to(NOW, tick=False)


@pytest.fixture
def port(user):
    return user.port


@pytest.fixture
def get_report(api_client, port):
    return lambda **query: api_client.get(f"/api/v1/ports/{port.id}/report", query).json()


def create_listener_total(port, seconds, user=None):
    return WeeklyListenerTotal.objects.create(
        port=port, week_start=THIS_WEEK, user=user or UserFactory(port=port), seconds=seconds
    )


def create_artist_total(port, seconds, week_start=THIS_WEEK, **artist_fields):
    return WeeklyArtistTotal.objects.create(
        port=port, week_start=week_start, artist=ArtistFactory(**artist_fields), seconds=seconds
    )


def create_post(port, **fields):
    return TalkPost.objects.create(port=port, author=UserFactory(), title="A", body="B", **fields)


def list_ranked_seconds(entries):
    return [(entry["rank"], entry["seconds"]) for entry in entries]


def test_top_artists_are_ranked_by_time_played(get_report, port):
    create_artist_total(port, 100)
    create_artist_total(port, 300)

    report = get_report()

    assert list_ranked_seconds(report["topArtists"]) == [(1, 300), (2, 100)]
    assert report["totalSeconds"] == 400


def test_suspended_artist_is_not_a_top_artist(get_report, port):
    create_artist_total(port, 100, status="suspended")

    assert get_report()["topArtists"] == []


def test_past_week_has_its_own_totals(get_report, port):
    create_artist_total(port, 100, week_start=LAST_WEEK)
    create_artist_total(port, 300)

    assert list_ranked_seconds(get_report(weekStart=LAST_WEEK)["topArtists"]) == [(1, 100)]


def test_weeks_link_back_to_the_first_activity_and_forward_to_the_present(get_report, port):
    create_artist_total(port, 100, week_start=LAST_WEEK)

    reports = [get_report(weekStart=LAST_WEEK), get_report()]

    assert [(report["previousWeekStart"], report["nextWeekStart"]) for report in reports] == [
        (None, "2027-03-15"),
        ("2027-03-08", None),
    ]


@pytest.mark.parametrize(
    ("instant", "expected"),
    [(THIS_WEEK_STARTS_AT - ONE_SECOND, LAST_WEEK), (THIS_WEEK_STARTS_AT, THIS_WEEK)],
)
def test_week_turns_on_monday_in_the_port_time_zone(port, user, time_machine, instant, expected):
    time_machine.move_to(instant, tick=False)

    assert get_port_report(port=port, viewer=user).week_start == expected


def test_any_date_selects_its_week(get_report):
    assert get_report(weekStart="2027-03-14")["weekStart"] == "2027-03-08"


@pytest.mark.parametrize("week_start", ["2027-03-22", "0001-01-01", "9999-12-31"])
def test_week_out_of_range_is_refused(api_client, port, week_start):
    response = api_client.get(f"/api/v1/ports/{port.id}/report", {"weekStart": week_start})

    assert get_error_code(response) == "week_out_of_range"


def test_shows_follow_the_week_boundaries_across_daylight_saving(get_report, port):
    ShowFactory(port=port, starts_at=LAST_WEEK_STARTS_AT - ONE_SECOND)
    first = ShowFactory(port=port, starts_at=LAST_WEEK_STARTS_AT)
    last = ShowFactory(port=port, starts_at=THIS_WEEK_STARTS_AT - ONE_SECOND)
    ShowFactory(port=port, starts_at=THIS_WEEK_STARTS_AT)

    assert list_ids(get_report(weekStart=LAST_WEEK)["shows"]) == [first.id, last.id]


def test_new_posts_are_those_of_the_week(get_report, port):
    create_post(port, created_at=THIS_WEEK_STARTS_AT - ONE_SECOND)
    post = create_post(port)

    report = get_report()

    assert (list_ids(report["newPosts"]), report["newPostCount"]) == ([post.id], 1)


def test_new_posts_omit_blocked_authors(get_report, port, user):
    Block.objects.create(blocker=user, blocked=create_post(port).author)

    assert get_report()["newPosts"] == []


def test_listeners_with_equal_time_share_a_rank(get_report, port):
    for seconds in (100, 300, 300):
        create_listener_total(port, seconds)

    assert list_ranked_seconds(get_report()["leaderboard"]) == [(1, 300), (1, 300), (3, 100)]


def test_viewer_below_the_leaderboard_gets_their_rank(get_report, port, user):
    for _ in range(LEADERBOARD_SIZE + 1):
        create_listener_total(port, 300)
    create_listener_total(port, 100, user)

    report = get_report()

    assert len(report["leaderboard"]) == LEADERBOARD_SIZE
    assert report["viewerEntry"]["rank"] == LEADERBOARD_SIZE + 2


@pytest.mark.parametrize("fields", [{"is_on_leaderboards": False}, {"is_active": False}])
def test_opted_out_or_inactive_listener_takes_no_rank(get_report, port, user, fields):
    create_listener_total(port, 300, UserFactory(**fields))
    create_listener_total(port, 100, user)

    report = get_report()

    assert list_ranked_seconds(report["leaderboard"]) == [(1, 100)]
    assert report["viewerEntry"]["rank"] == 1


def test_opted_out_viewer_has_no_entry(get_report, port, user):
    user.is_on_leaderboards = False
    user.save()
    create_listener_total(port, 100, user)

    assert get_report()["viewerEntry"] is None


def test_blocked_listener_is_omitted_and_keeps_their_rank(get_report, port, user):
    Block.objects.create(blocker=user, blocked=create_listener_total(port, 300).user)
    create_listener_total(port, 100)

    assert list_ranked_seconds(get_report()["leaderboard"]) == [(2, 100)]


def test_query_count_does_not_grow_with_activity(api_client, port):
    def add_activity():
        create_artist_total(port, 100)
        create_listener_total(port, 100)
        create_post(port)
        ShowFactory(port=port, starts_at=NOW)

    path = f"/api/v1/ports/{port.id}/report"
    add_activity()
    initial_count = count_queries(api_client, path)

    for _ in range(3):
        add_activity()

    assert count_queries(api_client, path) == initial_count
