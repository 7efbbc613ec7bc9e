from io import BytesIO

import pytest
from django.core.files.base import ContentFile
from mutagen.flac import FLAC, Picture

from portside.catalog.services.albums import reorder_tracks
from portside.catalog.services.tracks import rename_track
from portside.uploads.selectors import list_upload_statuses
from portside.uploads.services import upload_track
from tests.media.helpers import create_image_file
from tests.uploads.audio import generate_audio, list_output_streams

LONG_TITLE = "a" * 300


def generate_flac_with_cover(image_bytes):
    audio_file = BytesIO(generate_audio("flac"))
    flac = FLAC(audio_file)
    picture = Picture()
    picture.mime, picture.data = "image/png", image_bytes
    flac.add_picture(picture)
    audio_file.seek(0)
    flac.save(audio_file)
    return audio_file.getvalue()


def list_titles(tracks):
    return [track.title for track in tracks]


@pytest.mark.parametrize("suffix", ["flac", "mp3", "ogg", "m4a"])
def test_tags_fill_the_track_and_album_titles(upload_files, album, suffix):
    [track] = upload_files({f"x.{suffix}": generate_audio(suffix, title="Søvn", album="港町")})

    assert (track.title, album.title) == ("Søvn", "港町")


def test_tags_do_not_replace_a_title_that_the_artist_typed(album, run_tasks):
    audio_file = ContentFile(generate_audio("flac", title="Tagged"), name="x.flac")

    with run_tasks():
        upload = upload_track(album=album, audio_file=audio_file)
        rename_track(track=upload.track, title="Typed")

    assert album.tracks.get().title == "Typed"


def test_untagged_files_are_in_natural_order(upload_files):
    tracks = upload_files(dict.fromkeys(["10.wav", "1.wav", "2.wav"], generate_audio()))

    assert list_titles(tracks) == ["1", "2", "10"]


def test_discs_in_different_formats_are_in_disc_order(upload_files):
    tracks = upload_files(
        {
            "a.mp3": generate_audio("mp3", title="Third", disc="2/2", track="1/1"),
            "b.flac": generate_audio("flac", title="Second", disc="1", track="02"),
            "c.flac": generate_audio("flac", title="First", disc="1", track="01"),
        }
    )

    assert list_titles(tracks) == ["First", "Second", "Third"]


def test_a_later_upload_keeps_the_artists_own_order(upload_files, album):
    first, second = upload_files(dict.fromkeys(["2.wav", "3.wav"], generate_audio()))
    reorder_tracks(album=album, track_ids=[second.id, first.id])

    tracks = upload_files({"1.wav": generate_audio()})

    assert list_titles(tracks) == ["3", "2", "1"]


def test_a_300_character_title_is_ready_with_a_request_to_shorten_it(upload_files, album):
    upload_files({"long.flac": generate_audio("flac", title=LONG_TITLE)})

    [status] = list_upload_statuses(album=album)
    assert status.state == "ready"
    assert "Shorten it to 120 characters" in status.warning_message


def test_renaming_ends_the_request_to_shorten_the_title(upload_files, album):
    [track] = upload_files({"long.flac": generate_audio("flac", title=LONG_TITLE)})

    rename_track(track=track, title="Short")

    assert list_upload_statuses(album=album)[0].warning_message == ""


def test_an_embedded_cover_becomes_the_album_artwork(upload_files, album):
    upload_files({"song.flac": generate_flac_with_cover(create_image_file((192, 108)).read())})

    assert album.artwork_key != ""


@pytest.mark.parametrize(
    "image_bytes",
    [create_image_file().read(), create_image_file().read()[:60], b"not an image"],
    ids=["readable", "truncated", "unreadable"],
)
def test_a_file_with_any_cover_gives_an_audio_only_stream(upload_files, image_bytes):
    [track] = upload_files({"song.flac": generate_flac_with_cover(image_bytes)})

    assert [stream["codec_type"] for stream in list_output_streams(track)] == ["audio"]
