from datetime import timedelta

import pytest
from django.utils import timezone

from portside.discussions.models import Message
from tests.discussions.helpers import create_message, create_talk_post
from tests.factories import CrewFactory, ShowFactory, UserFactory


def create_chat_channel(**offset):
    return f"showChat:{ShowFactory(starts_at=timezone.now() + timedelta(**offset)).id}"


@pytest.fixture
def channel():
    return create_chat_channel(days=3)


def test_acceptance_3_chat_refuses_at_eight_days_and_accepts_at_seven(
    user, open_user_socket, time_machine
):
    time_machine.move_to(timezone.now(), tick=False)
    channel = create_chat_channel(days=8)
    client = open_user_socket(user)

    early_reply = client.send_chat(channel)
    time_machine.shift(timedelta(days=1))
    later_reply = client.send_chat(channel)

    assert (early_reply["type"], early_reply["data"]["code"]) == ("chat.refused", "chat_not_open")
    assert later_reply["type"] == "chat.accepted"


def test_acceptance_4_chat_refuses_25_hours_after_the_start(user, open_user_socket):
    channel = create_chat_channel(hours=-25)

    reply = open_user_socket(user).send_chat(channel, clientId="c1")

    assert reply == {
        "type": "chat.refused",
        "channel": channel,
        "data": {"clientId": "c1", "code": "chat_closed", "detail": "This chat has closed."},
    }


def test_subscriber_receives_the_message_that_the_sender_was_given(user, channel, open_user_socket):
    reader = open_user_socket(UserFactory(), channel)

    reply = open_user_socket(user).send_chat(channel)

    assert reader.receive() == {**reply, "type": "chat.message"}


def test_resend_after_a_reconnect_creates_no_duplicate(user, channel, open_user_socket):
    first_reply = open_user_socket(user).send_chat(channel, clientId="c1")

    second_reply = open_user_socket(user).send_chat(channel, clientId="c1")

    assert second_reply == first_reply
    assert Message.objects.count() == 1


def test_longest_message_fits_in_a_frame(user, channel, open_user_socket):
    reply = open_user_socket(user).send_chat(channel, body="🎸" * 2000)

    assert reply["type"] == "chat.accepted"


@pytest.mark.parametrize(
    "fields", [{"body": " "}, {"body": "x" * 2001}, {"body": None}, {"threadId": "first"}]
)
def test_invalid_message_is_refused_without_closing(user, channel, open_user_socket, fields):
    assert open_user_socket(user).send_chat(channel, **fields)["type"] == "chat.refused"


def test_crew_reply_joins_its_thread(open_user_socket):
    artist = CrewFactory().artist
    client = open_user_socket(artist.user)
    thread_id = client.send_chat(f"crew:{artist.id}")["data"]["id"]

    reply = client.send_chat(f"crew:{artist.id}", threadId=thread_id)

    assert reply["data"]["threadId"] == thread_id


def test_non_member_cannot_post_to_a_crew(user, open_user_socket):
    reply = open_user_socket(user).send_chat(f"crew:{CrewFactory().artist_id}")

    assert reply["data"]["code"] == "crew_only"


def test_block_applies_to_an_open_socket(user, api_client, channel, open_user_socket):
    author = UserFactory()
    reader = open_user_socket(user, channel, "catalog")

    api_client.put(f"/api/v1/me/blocks/{author.id}")
    open_user_socket(author).send_chat(channel)

    assert reader.receive_pending_frames() == []


def test_unblock_applies_to_an_open_socket(user, api_client, channel, open_user_socket):
    author = UserFactory()
    api_client.put(f"/api/v1/me/blocks/{author.id}")
    reader = open_user_socket(user, channel)

    api_client.delete(f"/api/v1/me/blocks/{author.id}")
    open_user_socket(author).send_chat(channel)

    assert reader.receive()["type"] == "chat.message"


@pytest.mark.parametrize(
    ("parent_type", "create_parent"), [("show", ShowFactory), ("talk", create_talk_post)]
)
def test_subscriber_receives_a_comment_or_reply(user, open_user_socket, parent_type, create_parent):
    parent = create_parent()
    reader = open_user_socket(user, f"{parent_type}:{parent.id}")

    create_message(parent_type, parent, body="See you there")

    assert reader.receive()["data"]["body"] == "See you there"


def test_show_comment_does_not_reach_the_chat(user, open_user_socket):
    show = ShowFactory()
    reader = open_user_socket(user, f"showChat:{show.id}", "catalog")

    create_message("show", show)

    assert reader.receive_pending_frames() == []
