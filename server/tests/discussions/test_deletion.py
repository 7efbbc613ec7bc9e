import pytest

from portside.discussions.models import Message, TalkPost, TalkTag
from portside.discussions.services import delete_message, erase_user_content
from portside.notifications.models import Notification
from tests.discussions.helpers import create_message, create_talk_post, list_bodies
from tests.factories import CrewMemberFactory, ShowFactory
from tests.helpers import get_error_code


def test_deleted_post_loses_its_text_and_keeps_the_replies_of_others(api_client, user):
    post = create_talk_post(user=user)
    create_message("talk", post, body="Reply")

    api_client.delete(f"/api/v1/talk/posts/{post.id}")

    deleted = api_client.get(f"/api/v1/talk/posts/{post.id}").json()
    assert [deleted[name] for name in ("title", "body", "tags", "author")] == ["", "", [], None]
    assert list_bodies(api_client, "talk", post) == ["Reply"]


def test_deleted_post_without_replies_is_gone(api_client, user):
    post = create_talk_post(user=user)

    api_client.delete(f"/api/v1/talk/posts/{post.id}")

    assert api_client.get(f"/api/v1/talk/posts/{post.id}").status_code == 404
    assert api_client.get("/api/v1/talk/posts").json()["results"] == []


@pytest.mark.parametrize("path", ["talk/posts/{post.id}", "messages/{reply.id}"])
def test_only_the_author_deletes(api_client, path):
    post = create_talk_post()
    reply = create_message("talk", post)

    response = api_client.delete(f"/api/v1/{path.format(post=post, reply=reply)}")

    assert get_error_code(response) == "not_author"


def test_deleting_a_reply_twice_lowers_the_count_once(user):
    post = create_talk_post()
    create_message("talk", post)
    reply = create_message("talk", post, user=user)

    delete_message(user=user, message_id=reply.id)
    delete_message(user=user, message_id=reply.id)

    assert TalkPost.objects.get().reply_count == 1


def test_deleting_a_reply_deletes_the_notification_that_quotes_it(user):
    post = create_talk_post()
    create_message("talk", post, user=user, body="Kept")
    reply = create_message("talk", post, user=user, body="Deleted")

    delete_message(user=user, message_id=reply.id)

    assert Notification.objects.get().body == "Kept"


def test_deleting_a_chat_message_is_broadcast(user, broadcasts, django_capture_on_commit_callbacks):
    message = create_message("showChat", ShowFactory(), user=user)

    with django_capture_on_commit_callbacks(execute=True):
        delete_message(user=user, message_id=message.id)

    [(_, frame)] = broadcasts
    assert (frame["type"], frame["data"]["id"]) == ("chat.deleted", str(message.id))


def test_erasing_a_user_leaves_none_of_their_text(user):
    create_talk_post(user=user, title="Secret", tags=["secret"])
    create_message("talk", create_talk_post(), user=user, body="Secret")

    erase_user_content(user=user)

    assert list(TalkPost.objects.filter(author=None).values_list("title", "body")) == [("", "")]
    assert Message.objects.values_list("author", "body").get() == (None, "")
    assert not TalkTag.objects.filter(name="secret").exists()
    assert not Notification.objects.exists()


def test_erasing_a_user_keeps_the_replies_of_others_and_their_count(api_client, user):
    post = create_talk_post(user=user)
    create_message("talk", post, body="Kept")
    own_replies = [create_message("talk", post, user=user) for _ in range(3)]
    delete_message(user=user, message_id=own_replies[0].id)

    erase_user_content(user=user)

    assert list_bodies(api_client, "talk", post) == ["Kept"]
    assert TalkPost.objects.get().reply_count == 1


def test_erasing_a_user_lowers_the_reply_count_of_crew_threads(user):
    artist = CrewMemberFactory(user=user).artist
    thread = create_message("crew", artist, user=artist.user)
    create_message("crew", artist, user=user, thread=thread)

    erase_user_content(user=user)

    assert Message.objects.get(id=thread.id).reply_count == 0
