from portside.accounts.selectors import list_blocked_user_ids
from portside.accounts.services import block_user
from tests.factories import UserFactory
from tests.helpers import get_error_code


def test_blocked_user_is_listed_once_and_without_an_email(api_client):
    other = UserFactory(display_name="Theo")

    api_client.put(f"/api/v1/me/blocks/{other.id}")
    api_client.put(f"/api/v1/me/blocks/{other.id}")

    expected = {"results": [{"id": str(other.id), "displayName": "Theo"}], "next": None}
    assert api_client.get("/api/v1/me/blocks").json() == expected


def test_unblock_removes_only_the_callers_block(user, api_client):
    other, other_blocker = UserFactory.create_batch(2)
    block_user(user=user, blocked_user_id=other.id)
    block_user(user=other_blocker, blocked_user_id=other.id)

    api_client.delete(f"/api/v1/me/blocks/{other.id}")

    assert list_blocked_user_ids(user=user) == []
    assert list_blocked_user_ids(user=other_blocker) == [other.id]


def test_user_cannot_block_themselves(user, api_client):
    assert get_error_code(api_client.put(f"/api/v1/me/blocks/{user.id}")) == "self_block"


def test_unknown_user_cannot_be_blocked(api_client):
    assert api_client.put("/api/v1/me/blocks/999999").status_code == 404


def test_block_list_query_count_is_constant(user, api_client, django_assert_num_queries):
    for other in UserFactory.create_batch(5):
        block_user(user=user, blocked_user_id=other.id)

    with django_assert_num_queries(2):
        api_client.get("/api/v1/me/blocks")
