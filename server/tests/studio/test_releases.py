from datetime import UTC, date, datetime, timedelta

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from django.utils import timezone

from portside.catalog.selectors import list_visible_tracks
from tests.factories import AlbumFactory, CrewFactory, TrackFactory
from tests.uploads.audio import generate_audio

PUBLICATION = {"action": "publish", "title": "Harbour Songs", "publish-certification": "on"}


@pytest.fixture
def album(artist):
    return AlbumFactory(artist=artist, title="")


@pytest.fixture
def album_path(album):
    return f"/studio/albums/{album.id}"


@pytest.fixture
def draft_track(album):
    return TrackFactory(artist=album.artist, album=album, status="draft", release_at=None)


@pytest.fixture
def upload_file(studio_client, album_path, django_capture_on_commit_callbacks):
    def post_file(file_name, content):
        with django_capture_on_commit_callbacks(execute=True):
            audio = SimpleUploadedFile(file_name, content)
            studio_client.post(f"{album_path}/uploads", {"audio": audio})

    return post_file


def test_starting_twice_reuses_the_untouched_draft(studio_client, artist):
    studio_client.post("/studio/albums")
    studio_client.post("/studio/albums")

    assert artist.albums.count() == 1


def test_tags_prefill_the_title(studio_client, album_path, upload_file):
    upload_file("1.flac", generate_audio("flac", album="Harbour Songs"))

    form = studio_client.get(album_path).context["details_form"]

    assert form["title"].value() == "Harbour Songs"


def test_a_short_track_gets_the_warning(studio_client, album_path, upload_file):
    upload_file("intro.wav", generate_audio(seconds=2))

    assert "under 30 seconds" in studio_client.get(album_path).text


def test_a_file_that_is_not_audio_is_named(studio_client, album_path, upload_file):
    upload_file("notes.mp3", b"not audio")

    [upload] = studio_client.get(album_path).context["failed_uploads"]

    assert "notes.mp3" in upload.error_message


def test_publishing_makes_the_tracks_visible(studio_client, album_path, draft_track):
    studio_client.post(album_path, PUBLICATION)

    assert list(list_visible_tracks()) == [draft_track]


@pytest.mark.usefixtures("draft_track")
def test_each_release_needs_its_own_certification(studio_client, album_path):
    studio_client.post(album_path, PUBLICATION | {"publish-certification": ""})

    assert list(list_visible_tracks()) == []


@pytest.mark.usefixtures("draft_track")
def test_a_scheduled_release_is_not_visible_yet(studio_client, album, album_path):
    studio_client.post(album_path, PUBLICATION | {"publish-release_date": "2099-05-01"})

    album.refresh_from_db()
    assert album.release_date == date(2099, 5, 1)
    assert list(list_visible_tracks()) == []


def test_early_access_ends_at_midnight_in_the_home_port(studio_client, artist):
    track = TrackFactory(artist=CrewFactory(artist=artist).artist)

    studio_client.post(f"/studio/tracks/{track.id}", {"title": "A", "early_access": "2099-01-20"})

    track.refresh_from_db()
    assert track.early_crew_until == datetime(2099, 1, 20, 8, tzinfo=UTC)


@pytest.mark.parametrize(
    ("title", "direction", "expected_order"),
    [("B", "up", "BAC"), ("B", "down", "ACB"), ("A", "up", "ABC"), ("C", "down", "ABC")],
)
def test_a_track_moves_by_one_position(studio_client, album, title, direction, expected_order):
    for position, name in enumerate("ABC"):
        TrackFactory(artist=album.artist, album=album, title=name, position=position)
    track = album.tracks.get(title=title)

    studio_client.post(f"/studio/tracks/{track.id}/move", {"direction": direction})

    assert [track.title for track in album.tracks.order_by("position")] == list(expected_order)


def test_a_release_can_be_taken_down(studio_client, album, album_path):
    TrackFactory(artist=album.artist, album=album)

    studio_client.post(f"{album_path}/status", {"action": "takeDown"})

    assert list(list_visible_tracks()) == []


def test_publishing_for_a_later_day_says_scheduled(studio_client, album, album_path):
    TrackFactory(artist=album.artist, album=album, status="draft", release_at=None)
    form = PUBLICATION | {"publish-release_date": timezone.localdate() + timedelta(days=30)}

    response = studio_client.post(album_path, form, follow=True)

    assert "“Harbour Songs” is scheduled." in response.text


def test_taking_a_track_down_is_confirmed(studio_client, album):
    track = TrackFactory(artist=album.artist, album=album, title="Dawn")
    path = f"/studio/tracks/{track.id}/status"

    response = studio_client.post(path, {"action": "takeDown"}, follow=True)

    assert "“Dawn” is taken down." in response.text


def test_a_published_release_cannot_be_deleted(studio_client, album, album_path):
    track = TrackFactory(artist=album.artist, album=album)

    studio_client.post(f"{album_path}/status", {"action": "delete"})

    assert list(list_visible_tracks()) == [track]
