from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from portside.accounts.models import Block, User
from portside.common.errors import ServiceError
from portside.discussions.models import Message
from portside.discussions.services import post_message
from tests.discussions.helpers import (
    create_message,
    create_talk_post,
    list_bodies,
    request_messages,
    send_message,
)
from tests.factories import ArtistFactory, ShowFactory, UserFactory
from tests.helpers import create_api_client, get_error_code, run_concurrently


@pytest.fixture
def show():
    return ShowFactory()


@pytest.mark.parametrize(
    ("offset", "expected_code"),
    [(timedelta(days=8), "chat_not_open"), (timedelta(hours=-25), "chat_closed")],
)
def test_chat_refuses_a_message_outside_its_window(api_client, offset, expected_code):
    show = ShowFactory(starts_at=timezone.now() + offset)

    assert get_error_code(send_message(api_client, "showChat", show)) == expected_code


def test_chat_accepts_a_message_seven_days_before_the_show(api_client):
    show = ShowFactory(starts_at=timezone.now() + timedelta(days=7))

    assert send_message(api_client, "showChat", show).status_code == 201


def test_comments_are_accepted_outside_the_chat_window(api_client):
    show = ShowFactory(starts_at=timezone.now() + timedelta(days=60))

    assert send_message(api_client, "show", show).status_code == 201


def test_closed_chat_stays_readable(api_client, show, time_machine):
    create_message("showChat", show, body="Encore!")
    time_machine.move_to(show.chat_closes_at)

    assert list_bodies(api_client, "showChat", show) == ["Encore!"]


def test_history_is_paged_newest_first(api_client, show):
    for index in range(32):
        create_message("showChat", show, body=str(index))

    cursor = request_messages(api_client, "showChat", show).json()["next"]

    assert list_bodies(api_client, "showChat", show, cursor=cursor) == ["1", "0"]


def test_comments_and_chat_of_one_show_are_separate(api_client, show):
    create_message("show", show, body="Comment")
    create_message("showChat", show, body="Chat")

    assert list_bodies(api_client, "show", show) == ["Comment"]


@pytest.mark.parametrize("message_count", [1, 10])
def test_list_query_count_is_constant(api_client, show, django_assert_num_queries, message_count):
    for _ in range(message_count):
        create_message("showChat", show, user=show.artist.user)

    with django_assert_num_queries(3):
        request_messages(api_client, "showChat", show)


def test_chat_message_is_broadcast_once(
    api_client, show, broadcasts, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        message = send_message(api_client, "showChat", show, clientId="a").json()
        send_message(api_client, "showChat", show, clientId="a")

    frame = {"type": "chat.message", "channel": f"showChat:{show.id}", "data": message}
    assert broadcasts == [(f"showChat.{show.id}", frame)]


def test_retry_after_the_chat_closed_returns_the_stored_message(api_client, show, time_machine):
    first = send_message(api_client, "showChat", show, clientId="a").json()
    time_machine.move_to(show.chat_closes_at)

    assert send_message(api_client, "showChat", show, clientId="a").json() == first


@pytest.mark.django_db(transaction=True)
def test_concurrent_retries_store_one_message(user, show):
    retry = partial(
        post_message, user=user, parent_type="show", parent_id=show.id, body="Hi", client_id="a"
    )

    run_concurrently([retry] * 6)

    assert Message.objects.count() == 1


def test_client_id_of_another_discussion_is_refused(api_client, show):
    send_message(api_client, "show", show, clientId="a")

    response = send_message(api_client, "showChat", show, clientId="a")

    assert get_error_code(response) == "client_id_conflict"


def test_artist_has_the_badge_in_their_own_show(show):
    message = send_message(create_api_client(show.artist.user), "showChat", show).json()

    assert message["author"]["artist"]["name"] == show.artist.name


@pytest.mark.parametrize(
    ("parent_type", "create_parent"), [("showChat", ShowFactory), ("talk", create_talk_post)]
)
def test_artist_has_no_badge_elsewhere(parent_type, create_parent):
    client = create_api_client(ArtistFactory().user)

    assert send_message(client, parent_type, create_parent()).json()["author"]["artist"] is None


def test_messages_of_a_blocked_user_are_not_listed(api_client, user, show):
    blocked = UserFactory()
    create_message("showChat", show, user=blocked, body="Blocked")
    create_message("showChat", show, body="Visible")
    Block.objects.create(blocker=user, blocked=blocked)

    assert list_bodies(api_client, "showChat", show) == ["Visible"]


def test_ban_applies_to_a_user_object_loaded_before_it(user, show):
    User.objects.filter(id=user.id).update(posting_banned_at=timezone.now())

    with pytest.raises(ServiceError, match="turned off posting"):
        create_message("showChat", show, user=user)


def test_rate_limit_counts_deleted_messages(api_client, user, show):
    for _ in range(20):
        api_client.delete(f"/api/v1/messages/{create_message('show', show, user=user).id}")

    assert send_message(api_client, "show", show).status_code == 429


def test_rate_limit_ends_after_a_minute(api_client, user, show, time_machine):
    for _ in range(20):
        create_message("show", show, user=user)
    time_machine.move_to(timezone.now() + timedelta(minutes=1))

    assert send_message(api_client, "show", show).status_code == 201


def test_body_of_2000_emoji_is_accepted(api_client, show):
    assert send_message(api_client, "show", show, body="🎸" * 2000).status_code == 201


@pytest.mark.parametrize(
    ("body", "expected_code"),
    [
        pytest.param("x" * 2001, "message_too_long", id="too long"),
        pytest.param(" \n\u200b", "message_required", id="invisible"),
        pytest.param("a\x00b", "message_invalid", id="NUL"),
        pytest.param("\ud83c", "message_invalid", id="lone surrogate"),
    ],
)
def test_invalid_body_is_refused(show, body, expected_code):
    with pytest.raises(ServiceError) as refusal:
        create_message("show", show, body=body)

    assert refusal.value.code == expected_code
