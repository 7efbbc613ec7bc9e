from tests.factories import TrackFactory, UserFactory
from tests.helpers import create_api_client, get_error_code

LIKES_PATH = "/api/v1/library/likes"


def list_liked_ids(client):
    return [int(track["id"]) for track in client.get(LIKES_PATH).json()["results"]]


def test_likes_are_listed_newest_first_and_once(api_client):
    first, second = TrackFactory.create_batch(2)

    for track in (first, second, first):
        api_client.put(f"{LIKES_PATH}/{track.id}")

    assert list_liked_ids(api_client) == [second.id, first.id]


def test_limit_sets_the_page_size_of_the_likes(api_client, user):
    for track in TrackFactory.create_batch(3):
        user.likes.create(track=track)

    page = api_client.get(LIKES_PATH, {"limit": 2}).json()

    assert len(page["results"]) == 2
    assert page["next"] is not None


def test_like_ids_hold_only_the_listeners_own_likes(api_client, user):
    like = user.likes.create(track=TrackFactory())
    UserFactory().likes.create(track=TrackFactory())

    assert api_client.get("/api/v1/library/like-ids").json() == {"trackIds": [str(like.track_id)]}


def test_a_like_can_be_removed_from_another_device(api_client, user):
    like = user.likes.create(track=TrackFactory())

    create_api_client(user).delete(f"{LIKES_PATH}/{like.track_id}")

    assert list_liked_ids(api_client) == []


def test_a_hidden_track_is_left_out(api_client, user):
    user.likes.create(track=TrackFactory(hidden=True))

    assert list_liked_ids(api_client) == []


def test_a_draft_cannot_be_liked(api_client):
    assert api_client.put(f"{LIKES_PATH}/{TrackFactory(status='draft').id}").status_code == 404


def test_a_like_past_the_limit_is_refused(api_client, user, monkeypatch):
    monkeypatch.setattr("portside.library.services.likes.MAX_LIKE_COUNT", 1)
    user.likes.create(track=TrackFactory())

    response = api_client.put(f"{LIKES_PATH}/{TrackFactory().id}")

    assert get_error_code(response) == "like_limit_reached"


def test_a_like_is_broadcast_to_the_listeners_devices(
    api_client, user, broadcasts, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        api_client.put(f"{LIKES_PATH}/{TrackFactory().id}")

    frame = {"type": "library.changed", "channel": "library", "data": {"resource": "likes"}}
    assert broadcasts == [(f"library.user.{user.id}", frame)]


def test_the_like_list_has_a_constant_query_count(api_client, user, django_assert_num_queries):
    for track in TrackFactory.create_batch(5):
        user.likes.create(track=track)

    with django_assert_num_queries(2):
        api_client.get(LIKES_PATH)
