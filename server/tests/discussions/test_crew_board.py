import pytest
from django.utils import timezone

from portside.crews.models import CrewMember
from tests.discussions.helpers import create_message, list_bodies, request_messages, send_message
from tests.factories import CrewFactory, CrewMemberFactory, ShowFactory, UserFactory
from tests.helpers import create_api_client, get_error_code


@pytest.fixture
def artist(user):
    """An artist in whose Crew user is a member."""
    return CrewMemberFactory(user=user, artist=CrewFactory().artist).artist


@pytest.fixture
def thread(artist, user):
    return create_message("crew", artist, user=user, body="Thread")


def test_non_member_is_refused_on_every_path(artist, thread):
    client = create_api_client(UserFactory())

    responses = [
        request_messages(client, "crew", artist),
        request_messages(client, "crew", artist, threadId=thread.id),
        client.get(f"/api/v1/messages/{thread.id}"),
        send_message(client, "crew", artist),
    ]

    assert [get_error_code(response) for response in responses] == ["crew_only"] * 4


def test_replies_are_listed_under_their_thread(api_client, artist, thread):
    send_message(api_client, "crew", artist, threadId=str(thread.id), body="Reply")

    assert list_bodies(api_client, "crew", artist) == ["Thread"]
    assert list_bodies(api_client, "crew", artist, threadId=thread.id) == ["Reply"]


def test_thread_cannot_be_read_through_another_discussion(artist, thread, user):
    create_message("crew", artist, user=user, thread=thread)
    client = create_api_client(UserFactory())

    assert list_bodies(client, "show", ShowFactory(id=artist.id), threadId=thread.id) == []


def test_thread_of_another_crew_takes_no_reply(thread):
    other_artist = CrewFactory().artist
    client = create_api_client(other_artist.user)

    assert send_message(client, "crew", other_artist, threadId=str(thread.id)).status_code == 404


def test_reply_cannot_start_a_thread(api_client, artist, thread, user):
    reply = create_message("crew", artist, user=user, thread=thread)

    assert send_message(api_client, "crew", artist, threadId=str(reply.id)).status_code == 404


def test_reply_notifies_the_author_of_the_thread(artist, thread, user):
    create_message("crew", artist, user=artist.user, thread=thread)

    notification = user.notifications.get()
    assert notification.title == f"{artist.name} replied to your post"
    assert notification.link_path == f"crews/{artist.id}/threads/{thread.id}"


def test_former_member_is_not_sent_the_text_of_a_reply(artist, thread, user):
    CrewMember.objects.update(valid_until=timezone.now())

    create_message("crew", artist, user=artist.user, thread=thread)

    assert not user.notifications.exists()


def test_deleted_thread_stays_as_a_placeholder_for_its_replies(api_client, artist, thread):
    create_message("crew", artist, user=artist.user, thread=thread)

    api_client.delete(f"/api/v1/messages/{thread.id}")

    [listed] = request_messages(api_client, "crew", artist).json()["results"]
    assert (listed["isDeleted"], listed["body"], listed["author"]) == (True, "", None)
