from datetime import datetime

import pytest
from django.contrib.admin.models import CHANGE, LogEntry
from django.db import connection

from portside.accounts.services import get_or_create_user
from portside.achievements.services import announce_pending_awards
from portside.achievements.top_listeners import rank_top_listeners
from portside.billing.selectors import find_subscription
from portside.billing.services import record_payment
from portside.billing.tasks import maintain_subscriptions
from portside.discussions.services import create_post, post_message
from portside.library.services.playlists import create_playlist
from portside.moderation.services import file_report
from portside.operations.tasks import delete_expired_rows
from portside.payouts.models import Transfer
from portside.payouts.services import close_ledgers
from portside.payouts.transfers import mark_transfer_paid
from portside.profiles.deletion import delete_account
from portside.shows.services import create_show
from tests.billing.helpers import create_payment
from tests.factories import CrewFactory, TrackFactory, UserFactory
from tests.helpers import create_api_client
from tests.payouts.helpers import (
    create_paying_listener,
    create_payout_details,
    create_play,
    get_line_cents,
    run_command,
)

pytestmark = pytest.mark.usefixtures("set_time")

# Every piece of the deleted user's text contains this.
MARKER = "zqxjv"


def list_tables_containing(text):
    tables = []
    with connection.cursor() as cursor:
        for table in connection.introspection.table_names():
            cursor.execute(f'SELECT * FROM "{table}"')
            if text in repr(cursor.fetchall()).lower():
                tables.append(table)
    return tables


def create_reply(user, post, body):
    post_message(user=user, parent_type="talk", parent_id=post.id, body=body, client_id=body)


def settle_money(set_time):
    set_time("2027-04-04")
    close_ledgers()
    for transfer in Transfer.objects.all():
        mark_transfer_paid(transfer=transfer)
    close_ledgers()
    delete_expired_rows()


@pytest.fixture
def marked_listener(user):
    listener = UserFactory(email=f"{MARKER}@example.com", display_name=MARKER, port=user.port)
    track = TrackFactory()
    record_payment(user=listener, reference=MARKER, amount_cents=1599)
    create_play(listener, track, 600)
    create_playlist(user=listener, name=MARKER)
    create_post(user=listener, title=MARKER, body=MARKER, tags=[MARKER])
    create_reply(listener, create_post(user=user, title="Hi", body="Hi", tags=["hi"]), MARKER)
    file_report(user=listener, target_type="track", target_id=track.id, reason=MARKER)
    LogEntry.objects.log_actions(user.id, [listener], CHANGE)
    return listener


@pytest.fixture
def marked_artist():
    track = TrackFactory(title=MARKER, album__title=MARKER, artist__name=MARKER, artist__bio=MARKER)
    artist = track.artist
    create_paying_listener(track)
    rank_top_listeners()
    announce_pending_awards()
    create_payout_details(artist, account_holder=MARKER)
    create_show(
        artist=artist,
        port=artist.home_port,
        venue_name=MARKER,
        description=MARKER,
        local_starts_at=datetime.fromisoformat("2027-03-01T20:00"),
    )
    return artist


def test_deletion_revokes_every_session(user, api_client):
    other_device = create_api_client(user)

    response = api_client.delete("/api/v1/me")

    assert response.status_code == 204
    assert other_device.get("/api/v1/me").status_code == 401


def test_no_table_holds_a_deleted_listeners_text_once_settled(marked_listener, set_time):
    assert list_tables_containing(MARKER)

    delete_account(user=marked_listener)
    settle_money(set_time)

    assert list_tables_containing(MARKER) == []


def test_no_table_holds_a_deleted_artists_text_once_settled(marked_artist, set_time):
    assert list_tables_containing(MARKER)

    delete_account(user=marked_artist.user)
    settle_money(set_time)

    assert list_tables_containing(MARKER) == []


def test_artists_get_a_deleted_listeners_month(set_time):
    listener = create_paying_listener(TrackFactory(artist__name="Artist A"))

    delete_account(user=listener)
    settle_money(set_time)

    assert get_line_cents(listener, "2027-01") == {"Artist A": 1119}


def test_the_audit_passes_after_deletions(marked_listener, marked_artist, set_time):
    delete_account(user=marked_listener)
    delete_account(user=marked_artist.user)
    settle_money(set_time)

    assert "No differences" in run_command("audit_ledgers")


def test_replies_to_a_deleted_users_post_survive(user, api_client):
    author = UserFactory(port=user.port)
    post = create_post(user=author, title="Hi", body="Hi", tags=["hi"])
    create_reply(user, post, "Still here")

    delete_account(user=author)

    response = api_client.get("/api/v1/messages", {"parentType": "talk", "parentId": post.id})
    assert [message["body"] for message in response.json()["results"]] == ["Still here"]


def test_a_deleted_artists_crew_stops_charging_its_members(user):
    artist = CrewFactory().artist
    create_payment(user, 400, crew_artist=artist, will_renew=True)

    delete_account(user=artist.user)
    maintain_subscriptions()

    assert not find_subscription(user=user, crew_artist=artist).will_renew


def test_a_deleted_address_can_start_a_new_account(user):
    email = user.email

    delete_account(user=user)

    assert get_or_create_user(email=email).id != user.id
