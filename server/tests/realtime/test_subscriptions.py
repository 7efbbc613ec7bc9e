from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.utils import timezone

from portside.billing.services import record_payment, record_refund
from portside.common.broadcast import broadcast_event
from portside.notifications.services import notify_users
from tests.factories import CrewFactory, CrewMemberFactory, ShowFactory, TrackFactory, UserFactory
from tests.helpers import create_api_client


@pytest.fixture
def artist():
    return CrewFactory().artist


def post_to_crew(artist):
    body = {"parentType": "crew", "parentId": str(artist.id), "body": "Secret", "clientId": "1"}
    assert create_api_client(artist.user).post("/api/v1/messages", body).status_code == 201


def create_crew_refusal(artist):
    channel = f"crew:{artist.id}"
    return {"type": "subscription.refused", "channel": channel, "data": {"code": "crew_only"}}


def test_acceptance_9_like_from_a_second_client_reaches_the_library(user, open_user_socket):
    track = TrackFactory()
    phone = open_user_socket(user, "library")

    create_api_client(user).put(f"/api/v1/library/likes/{track.id}")

    event = phone.receive()
    likes = create_api_client(user).get("/api/v1/library/likes").json()["results"]
    assert (event["type"], event["data"]["resource"]) == ("library.changed", "likes")
    assert [like["id"] for like in likes] == [str(track.id)]


@pytest.mark.parametrize("channel", ["library", "account"])
def test_private_channel_carries_no_event_of_another_user(user, open_user_socket, channel):
    client = open_user_socket(user, channel, "catalog")

    broadcast_event(channel=channel, user_id=UserFactory().id, event_type="changed")

    assert client.receive_pending_frames() == []


def test_notification_is_pushed_on_the_account_channel(user, open_user_socket):
    client = open_user_socket(user, "account")

    notify_users(user_ids=[user.id], kind="badge", title="Won", link_path="badges", dedupe_key="1")

    event = client.receive()
    assert (event["type"], event["data"]["linkPath"]) == ("notification.created", "badges")


@pytest.mark.parametrize(
    "channel",
    ["access", "library.user.1", "library:1", "talk:first", "crew:01", "crew:" + "9" * 19],
)
def test_unknown_channel_is_refused(user, open_user_socket, channel):
    reply = open_user_socket(user).request(type="subscribe", channel=channel)

    assert (reply["type"], reply["data"]) == ("subscription.refused", {"code": "unknown_channel"})


def test_chat_of_a_hidden_show_is_refused(user, open_user_socket):
    channel = f"showChat:{ShowFactory(hidden=True).id}"

    reply = open_user_socket(user).request(type="subscribe", channel=channel)

    assert reply["data"] == {"code": "not_found"}


def test_unsubscribe_stops_delivery(user, open_user_socket):
    client = open_user_socket(user, "library", "catalog")

    client.send(type="unsubscribe", channel="library")
    client.request(type="ping")
    broadcast_event(channel="library", user_id=user.id, event_type="library.changed")

    assert client.receive_pending_frames() == []


def test_crew_channel_is_refused_to_a_non_member(user, artist, open_user_socket):
    client = open_user_socket(user, "catalog")

    client.send(type="subscribe", channel=f"crew:{artist.id}")

    assert client.receive() == create_crew_refusal(artist)
    post_to_crew(artist)
    assert client.receive_pending_frames() == []


def test_crew_member_receives_posts(user, artist, open_user_socket):
    CrewMemberFactory(user=user, artist=artist)
    client = open_user_socket(user, f"crew:{artist.id}")

    post_to_crew(artist)

    assert client.receive()["data"]["body"] == "Secret"


def test_expired_membership_receives_nothing_more(user, artist, open_user_socket, time_machine):
    valid_until = timezone.now() + timedelta(minutes=1)
    CrewMemberFactory(user=user, artist=artist, valid_until=valid_until)
    client = open_user_socket(user, f"crew:{artist.id}", "catalog")

    time_machine.move_to(valid_until)
    post_to_crew(artist)

    assert client.receive_pending_frames() == [create_crew_refusal(artist)]


def test_refunded_membership_receives_nothing_more(user, artist, open_user_socket):
    payment = record_payment(user=user, crew_artist=artist, reference="fee", amount_cents=400)
    client = open_user_socket(user, f"crew:{artist.id}", "catalog")

    record_refund(payment=payment, reference="refund", amount_cents=400)
    post_to_crew(artist)

    assert client.receive_pending_frames() == [create_crew_refusal(artist)]


def test_ping_finds_a_revocation_that_was_not_announced(
    user, artist, open_user_socket, time_machine
):
    membership = CrewMemberFactory(user=user, artist=artist)
    client = open_user_socket(user, f"crew:{artist.id}")

    membership.delete()
    time_machine.move_to(timezone.now() + timedelta(minutes=2))

    assert client.request(type="ping") == create_crew_refusal(artist)


def test_forwarding_makes_no_database_query(user, artist, open_user_socket, monkeypatch):
    CrewMemberFactory(user=user, artist=artist)
    client = open_user_socket(user, f"crew:{artist.id}")
    execute_query = Mock(side_effect=AssertionError("Forwarding ran a query."))

    with monkeypatch.context() as patch:
        patch.setattr("django.db.backends.utils.CursorWrapper.execute", execute_query)
        broadcast_event(channel=f"crew:{artist.id}", event_type="chat.message")
        event = client.receive()

    assert event["type"] == "chat.message"
