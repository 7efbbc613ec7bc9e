import pytest
from django.utils import timezone

from portside.accounts.models import Block
from portside.discussions.models import TalkPost
from tests.discussions.helpers import create_message, create_talk_post
from tests.factories import UserFactory
from tests.helpers import create_api_client, get_error_code

POSTS_URL = "/api/v1/talk/posts"


def send_post(client, **overrides):
    return client.post(
        POSTS_URL, {"title": "Amp", "body": "For sale.", "tags": ["gear"]} | overrides
    )


def list_titles(client, **query):
    return [post["title"] for post in client.get(POSTS_URL, query).json()["results"]]


@pytest.mark.parametrize("tags", [[], ["#", " "], ["a", "b", "c", "d"]])
def test_acceptance_8_a_post_needs_one_to_three_tags(api_client, tags):
    reply = send_post(api_client, tags=tags).json()

    assert (reply["type"], reply["errors"][0]["attr"]) == ("validation_error", "tags")
    assert not TalkPost.objects.exists()


def test_spellings_of_one_tag_count_once(api_client):
    tags = ["#Musicians  Wanted", " musicians wanted", "GEAR", "＃gear", "# Amps"]

    assert send_post(api_client, tags=tags).json()["tags"] == ["musicians wanted", "gear", "amps"]


@pytest.mark.parametrize(("length_excess", "expected_status"), [(0, 201), (1, 400)])
@pytest.mark.parametrize(("field", "max_length"), [("title", 120), ("body", 5000)])
def test_text_length_is_limited(api_client, field, max_length, length_excess, expected_status):
    response = send_post(api_client, **{field: "x" * (max_length + length_excess)})

    assert response.status_code == expected_status


def test_long_tag_is_refused(api_client):
    assert get_error_code(send_post(api_client, tags=["x" * 31])) == "tag_too_long"


def test_retry_with_the_same_client_id_returns_the_first_post(api_client):
    first = send_post(api_client, clientId="a").json()

    assert send_post(api_client, clientId="a").json() == first


def test_posting_needs_a_port():
    assert get_error_code(send_post(create_api_client(UserFactory(port=None)))) == "port_required"


def test_banned_user_cannot_post():
    client = create_api_client(UserFactory(posting_banned_at=timezone.now()))

    assert get_error_code(send_post(client)) == "posting_banned"


def test_eleventh_post_in_an_hour_is_refused(api_client, user):
    for _ in range(10):
        create_talk_post(user=user)

    assert get_error_code(send_post(api_client)) == "rate_limited"


def test_list_has_the_posts_of_the_port_newest_first(api_client, user):
    create_talk_post(user=user, title="Older")
    create_talk_post(user=UserFactory(port=user.port), title="Newer")
    create_talk_post(title="Elsewhere")

    assert list_titles(api_client) == ["Newer", "Older"]


def test_tag_filter_ignores_case_and_a_leading_hash(api_client, user):
    create_talk_post(user=user, title="Amp", tags=["gear", "swap"])
    create_talk_post(user=user, title="Encore", tags=["shows"])

    assert list_titles(api_client, tag="#Gear") == ["Amp"]


def test_posts_of_a_blocked_user_are_not_listed(api_client, user):
    post = create_talk_post(user=UserFactory(port=user.port))
    Block.objects.create(blocker=user, blocked=post.author)

    assert list_titles(api_client) == []


@pytest.mark.parametrize("post_count", [1, 10])
def test_list_query_count_is_constant(api_client, user, django_assert_num_queries, post_count):
    for _ in range(post_count):
        create_talk_post(user=UserFactory(port=user.port))

    with django_assert_num_queries(3):
        api_client.get(POSTS_URL)


def test_popular_tags_are_those_of_the_port_most_used_first(api_client, user):
    create_talk_post(user=user, tags=["gear", "shows"])
    create_talk_post(user=user, tags=["shows"])
    create_talk_post(tags=["elsewhere"])

    assert api_client.get("/api/v1/talk/tags").json()["results"] == [
        {"name": "shows", "postCount": 2},
        {"name": "gear", "postCount": 1},
    ]


def test_reply_is_counted(api_client):
    post = create_talk_post()

    create_message("talk", post)

    assert api_client.get(f"{POSTS_URL}/{post.id}").json()["replyCount"] == 1


def test_only_a_reply_of_someone_else_notifies_the_author(user):
    post = create_talk_post(user=user)

    create_message("talk", post, user=user, body="Own")
    create_message("talk", post, body="Other")

    assert user.notifications.values_list("body", "link_path").get() == ("Other", f"talk/{post.id}")
