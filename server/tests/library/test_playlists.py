import pytest

from portside.media.signing import get_artwork_paths
from tests.factories import TrackFactory, UserFactory
from tests.helpers import create_api_client, get_error_code

PLAYLISTS_PATH = "/api/v1/library/playlists"


def create_playlist(client, tracks=()):
    """Return the path of a new playlist that holds tracks."""
    path = f"{PLAYLISTS_PATH}/{client.post(PLAYLISTS_PATH, {'name': 'Commute'}).json()['id']}"
    for track in tracks:
        client.put(f"{path}/tracks/{track.id}")
    return path


def create_tracks(titles):
    return {title: TrackFactory(title=title) for title in titles}


def read_order(client, path):
    return "".join(track["title"] for track in client.get(path).json()["tracks"])


def move_track(client, path, track, after_track):
    body = {"trackId": str(track.id), "afterTrackId": after_track and str(after_track.id)}
    return client.post(f"{path}/moves", body)


def test_a_playlist_can_be_renamed(api_client):
    path = create_playlist(api_client)

    api_client.patch(path, {"name": "  Night \n ferry "})

    assert api_client.get(path).json()["name"] == "Night ferry"


@pytest.mark.parametrize("name", ["", "  ", "a" * 101])
def test_an_invalid_name_is_refused(api_client, name):
    assert api_client.post(PLAYLISTS_PATH, {"name": name}).status_code == 400


def test_a_deleted_playlist_is_not_found(api_client):
    path = create_playlist(api_client, [TrackFactory()])

    api_client.delete(path)

    assert api_client.get(path).status_code == 404


def test_a_track_is_added_once(api_client):
    tracks = create_tracks("ab")

    path = create_playlist(api_client, [tracks["b"], tracks["a"], tracks["b"]])

    assert read_order(api_client, path) == "ba"


@pytest.mark.parametrize(
    ("moved", "after", "expected"),
    [("c", None, "cab"), ("a", "c", "bca"), ("c", "a", "acb"), ("b", "b", "abc")],
)
def test_a_move_puts_the_track_after_its_anchor(api_client, moved, after, expected):
    tracks = create_tracks("abc")
    path = create_playlist(api_client, tracks.values())

    move_track(api_client, path, tracks[moved], tracks.get(after))

    assert read_order(api_client, path) == expected


def test_edits_from_two_devices_are_all_kept(api_client, user):
    tracks = create_tracks("abc")
    path = create_playlist(api_client, tracks.values())
    other_device = create_api_client(user)

    other_device.put(f"{path}/tracks/{TrackFactory(title='d').id}")
    other_device.delete(f"{path}/tracks/{tracks['b'].id}")
    move_track(api_client, path, tracks["a"], tracks["c"])

    assert read_order(api_client, path) == "cad"


def test_a_move_after_a_removed_track_is_a_conflict(api_client):
    track = TrackFactory()

    response = move_track(api_client, create_playlist(api_client, [track]), track, TrackFactory())

    assert (response.status_code, get_error_code(response)) == (409, "playlist_changed")


def test_a_list_row_has_the_visible_track_count_and_the_first_four_covers(api_client):
    tracks = [TrackFactory(album__artwork_key=key) for key in ["h", "e", "", "e", *"dcba"]]
    create_playlist(api_client, tracks)
    create_playlist(api_client, tracks[:2])
    tracks[0].hidden = True
    tracks[0].save()

    _, row = api_client.get(PLAYLISTS_PATH).json()["results"]

    assert row["trackCount"] == 7
    assert row["artworks"] == [get_artwork_paths(key) for key in "edcb"]


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("get", ""), ("patch", ""), ("delete", ""), ("put", "/tracks/{}"), ("delete", "/tracks/{}")],
)
def test_another_listeners_playlist_is_not_found(api_client, method, suffix):
    track = TrackFactory()
    path = create_playlist(create_api_client(UserFactory()), [track])

    response = getattr(api_client, method)(path + suffix.format(track.id), {"name": "Mine"})

    assert response.status_code == 404


def test_a_playlist_past_the_limit_is_refused(api_client, monkeypatch):
    monkeypatch.setattr("portside.library.services.playlists.MAX_PLAYLIST_COUNT", 1)
    create_playlist(api_client)

    response = api_client.post(PLAYLISTS_PATH, {"name": "Second"})

    assert get_error_code(response) == "playlist_limit_reached"


def test_a_full_playlist_refuses_another_track(api_client, monkeypatch):
    monkeypatch.setattr("portside.library.services.playlists.MAX_PLAYLIST_TRACK_COUNT", 1)
    path = create_playlist(api_client, [TrackFactory()])

    assert get_error_code(api_client.put(f"{path}/tracks/{TrackFactory().id}")) == "playlist_full"


def test_each_edit_is_broadcast(api_client, broadcasts, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        api_client.delete(create_playlist(api_client, [TrackFactory()]))

    assert [frame["data"] for _, frame in broadcasts] == [{"resource": "playlists"}] * 3


def test_the_playlist_list_has_a_constant_query_count(api_client, django_assert_num_queries):
    for track in TrackFactory.create_batch(3):
        create_playlist(api_client, [track])

    with django_assert_num_queries(3):
        api_client.get(PLAYLISTS_PATH)
