"""Reads the seeded demo through the API, as each test login sees it."""

from datetime import UTC, datetime
from io import StringIO

import pytest
import time_machine
from django.core import mail
from django.core.management import call_command
from django.db import transaction
from django.utils import timezone

from dev.seed.accounts import MODERATOR_PASSWORD
from dev.seed.context import PORT_IDS
from portside.accounts.models import User
from portside.catalog.models import Artist, Track
from portside.catalog.selectors import list_visible_tracks
from portside.common.months import format_month
from portside.notifications.models import NotificationKind
from portside.notifications.tasks import send_notification_mail
from portside.payouts.mail import send_monthly_mail
from portside.payouts.models import Statement
from portside.shows.models import Show
from tests.dev.seed.helpers import seed_without_encoding
from tests.helpers import create_api_client

SEED_TIMES = {
    # Five minutes into a week in Portland, while the previous month is still open.
    "first-of-month": datetime(2027, 2, 1, 8, 5, tzinfo=UTC),
    "end-of-month": datetime(2027, 3, 31, 23, 0, tzinfo=UTC),
}


@pytest.fixture(scope="module", autouse=True, params=SEED_TIMES.values(), ids=SEED_TIMES.keys())
def seed_database(request, django_db_setup, django_db_blocker):
    """Seed once for each time, in a transaction that is rolled back after the module."""
    with (
        django_db_blocker.unblock(),
        time_machine.travel(request.param, tick=False),
        transaction.atomic(),
    ):
        seed_without_encoding()
        yield
        transaction.set_rollback(True)


def create_login_client(login):
    return create_api_client(User.objects.get(email=f"{login}@example.com"))


def get_json(path, *, login="paid"):
    response = create_login_client(login).get(f"/api/v1{path}")
    assert response.status_code == 200
    return response.json()


def get_current_amounts():
    ledger = get_json(f"/me/ledgers/{format_month(timezone.now())}")
    return {line["artist"]["name"]: line["amountCents"] for line in ledger["lines"]}


def test_catalog_has_24_artists_and_100_visible_tracks():
    assert Artist.objects.count() == 24
    assert list_visible_tracks().count() >= 100


@pytest.mark.parametrize(
    ("login", "role", "tier"),
    [
        ("paid", "listener", "paid"),
        ("free", "listener", "free"),
        ("artist", "artist", "paid"),
        ("moderator", "moderator", "paid"),
    ],
)
def test_login_has_its_role_and_tier(login, role, tier):
    profile = get_json("/me", login=login)

    assert (profile["role"], profile["tier"]) == (role, tier)


def test_moderator_can_sign_in_to_the_admin(client):
    client.login(email="moderator@example.com", password=MODERATOR_PASSWORD)

    assert client.get("/admin/").status_code == 200


@pytest.mark.parametrize("login", ["paid", "free", "artist", "moderator"])
def test_no_list_is_empty(login):
    paths = [
        "/library/likes",
        "/library/playlists",
        "/me/ledgers",
        "/notifications",
        "/shows?scope=port",
        "/shows?scope=tour",
        "/talk/posts",
    ]

    assert [path for path in paths if not get_json(path, login=login)["results"]] == []


def test_home_has_every_section():
    home = get_json("/home")

    assert len(home["localArtists"]) == 12
    assert home["featuredAlbum"]["isNew"]
    assert home["touringArtists"]
    assert home["recentTracks"]
    assert home["portReport"]


def test_paid_listener_has_a_twelve_day_streak():
    assert get_json("/me")["streakDays"] == 12


def test_paid_listener_has_a_challenge_in_progress():
    challenges = get_json("/me/achievements")["challenges"]

    assert any(0 < challenge["progress"] < challenge["target"] for challenge in challenges)


def test_paid_listener_has_the_top_listener_badge():
    badges = get_json("/me/achievements")["badges"]

    assert "topListener" in [badge["id"] for badge in badges if badge["isEarned"]]


def test_paid_listener_is_in_one_crew():
    fern_valley = Artist.objects.get(name="Fern Valley")

    assert get_json("/me")["crewArtistIds"] == [str(fern_valley.id)]


def test_paid_listener_has_every_kind_of_listener_notification():
    kinds = {notification["kind"] for notification in get_json("/notifications")["results"]}

    assert kinds == set(NotificationKind) - {NotificationKind.MODERATION}


def test_thirty_second_play_changes_the_split():
    amounts = get_current_amounts()
    play = {
        "trackId": str(Track.objects.get(title="Low Tide Radio").id),
        "startedAt": timezone.now().isoformat(),
        "secondsPlayed": 30,
        "offline": False,
        "timeZone": "America/Los_Angeles",
    }

    create_login_client("paid").post("/api/v1/plays", {"plays": [play]}, format="json")

    assert get_current_amounts()["Salt Choir"] > amounts.get("Salt Choir", 0)


def test_free_listener_has_minutes_left():
    assert get_json("/me", login="free")["adMinutesLeft"] >= 4


def test_three_months_are_closed_with_transfers():
    statements = Statement.objects.filter(artist__name="Salt Choir").order_by("month")

    assert [statement.transfer.status for statement in statements] == ["paid", "paid", "pending"]


def test_audit_finds_no_difference():
    output = StringIO()

    call_command("audit_ledgers", stdout=output)

    assert "No differences" in output.getvalue()


def test_leaderboard_is_filled_for_this_week():
    report = get_json(f"/ports/{PORT_IDS['portland']}/report")

    assert len(report["leaderboard"]) >= 10


def test_hometown_show_has_an_open_chat_with_messages():
    show = Show.objects.get(artist__name="Salt Choir", port=PORT_IDS["portland"])

    assert get_json(f"/shows/{show.id}")["chatState"] == "open"
    assert len(get_json(f"/messages?parentType=showChat&parentId={show.id}")["results"]) >= 10


def test_one_show_is_rescheduled_and_one_is_cancelled():
    assert Show.objects.exclude(rescheduled_from=None).count() == 1
    assert Show.objects.exclude(cancelled_at=None).count() == 1


def test_five_reports_have_hidden_a_track():
    assert Track.objects.get(title="Focus Loop 47").hidden


def test_periodic_tasks_have_no_mail_to_send():
    send_monthly_mail()
    send_notification_mail()

    assert mail.outbox == []
