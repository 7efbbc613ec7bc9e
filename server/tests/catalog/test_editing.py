import pytest
from django.core.files.storage import default_storage

from portside.catalog.services.albums import rename_album, reorder_tracks
from portside.catalog.services.artists import create_artist, update_artist
from portside.catalog.services.artwork import set_artwork
from portside.catalog.services.tracks import create_track, rename_track
from portside.common.errors import ServiceError
from tests.catalog.helpers import search_ids
from tests.factories import AlbumFactory, ArtistFactory, TrackFactory, UserFactory
from tests.media.helpers import create_image_file


def create_profile(user, **overrides):
    fields = {"name": "Lo Tide", "home_port": user.port, "is_human_made": True}
    return create_artist(user=user, **(fields | overrides))


@pytest.mark.parametrize(("role", "expected"), [("listener", "artist"), ("moderator", "moderator")])
def test_creating_a_profile_sets_the_role(role, expected):
    user = UserFactory(role=role)

    create_profile(user)

    user.refresh_from_db()
    assert user.role == expected


@pytest.mark.parametrize(
    ("overrides", "code"),
    [
        ({"is_human_made": False}, "certification_required"),
        ({"name": " \n"}, "name_required"),
        ({"name": "\u200b"}, "name_required"),
        ({"name": "a" * 121}, "name_too_long"),
        ({"bio": "a" * 2001}, "bio_too_long"),
    ],
)
def test_an_invalid_profile_is_refused(user, overrides, code):
    with pytest.raises(ServiceError) as error:
        create_profile(user, **overrides)

    assert error.value.code == code


def test_a_user_has_one_profile():
    with pytest.raises(ServiceError, match="already have"):
        create_profile(ArtistFactory().user)


def test_a_new_artist_is_searchable(api_client, user):
    artist = create_profile(user)

    assert search_ids(api_client, "artists", "lo tide") == [artist.id]


def test_tracks_are_found_by_the_artists_new_name(api_client):
    track = TrackFactory(title="Ebb")

    update_artist(artist=track.artist, name="Marrow", bio="", home_port=track.artist.home_port)

    assert search_ids(api_client, "tracks", "marrow ebb") == [track.id]


def test_a_renamed_track_is_found_by_its_new_title(api_client):
    track = TrackFactory()

    rename_track(track=track, title="Undertow")

    assert search_ids(api_client, "tracks", "undertow") == [track.id]


def test_a_renamed_album_is_found_by_its_new_title(api_client):
    album = TrackFactory().album

    rename_album(album=album, title="Night Ferry")

    assert search_ids(api_client, "albums", "ferry") == [album.id]


def test_a_new_photo_deletes_the_previous_one(django_capture_on_commit_callbacks):
    artist = ArtistFactory()
    set_artwork(owner=artist, image_file=create_image_file())
    previous_key = artist.artwork_key

    with django_capture_on_commit_callbacks(execute=True):
        set_artwork(owner=artist, image_file=create_image_file())

    assert default_storage.exists(f"artwork/{artist.artwork_key}/small.jpg")
    assert not default_storage.exists(f"artwork/{previous_key}/small.jpg")


def test_a_reorder_that_names_another_albums_track_is_refused():
    with pytest.raises(ServiceError, match="tracks have changed"):
        reorder_tracks(album=TrackFactory().album, track_ids=[TrackFactory().id])


def test_a_full_album_refuses_another_track(monkeypatch):
    monkeypatch.setattr("portside.catalog.services.tracks.MAX_ALBUM_TRACK_COUNT", 1)
    album = AlbumFactory()
    create_track(album=album, title="First")

    with pytest.raises(ServiceError, match="An album holds up to"):
        create_track(album=album, title="Second")


def test_a_title_corrected_in_the_admin_is_searchable(staff_client, api_client):
    track = TrackFactory()

    staff_client.post(f"/admin/catalog/track/{track.id}/change/", {"title": "Undertow"})

    assert search_ids(api_client, "tracks", "undertow") == [track.id]
