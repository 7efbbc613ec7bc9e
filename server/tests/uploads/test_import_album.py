import pytest
from django.core.management import CommandError, call_command

from portside.catalog.selectors import get_album_detail
from tests.factories import ArtistFactory
from tests.media.helpers import create_image_file
from tests.uploads.audio import generate_audio

pytestmark = pytest.mark.django_db(transaction=True)


def import_directory(directory, contents):
    for file_name, content in contents.items():
        (directory / file_name).parent.mkdir(parents=True, exist_ok=True)
        (directory / file_name).write_bytes(content)
    artist = ArtistFactory()
    call_command("import_album", artist.id, directory)
    return get_album_detail(album_id=artist.albums.get().id)


def test_disc_directories_are_published_as_one_album_named_after_the_directory(tmp_path):
    contents = {
        "Disc 2/a.mp3": generate_audio("mp3", track="1"),
        "Disc 1/b.flac": generate_audio("flac", track="2"),
    }

    detail = import_directory(tmp_path / "Night Ferry", contents)

    assert detail.album.title == "Night Ferry"
    assert [track.title for track in detail.tracks] == ["b", "a"]


def test_a_cover_file_becomes_the_artwork(tmp_path):
    contents = {"1.wav": generate_audio(), "Cover.PNG": create_image_file().read()}

    assert import_directory(tmp_path, contents).album.artwork_key != ""


def test_a_file_that_is_not_audio_is_reported_and_skipped(tmp_path, capsys):
    detail = import_directory(tmp_path, {"1.wav": generate_audio(), "notes.txt": b"notes"})

    assert len(detail.tracks) == 1
    assert "“notes.txt” isn’t audio" in capsys.readouterr().err


def test_a_directory_without_audio_is_an_error(tmp_path):
    with pytest.raises(CommandError, match="no usable audio file"):
        import_directory(tmp_path, {"notes.txt": b"notes"})
