import pytest
from django.core.files.base import ContentFile

from portside.common.errors import ServiceError
from portside.uploads.selectors import list_upload_statuses
from portside.uploads.services import dismiss_failed_upload, upload_track
from tests.factories import AlbumFactory
from tests.media.helpers import create_image_file
from tests.uploads.audio import generate_audio


def get_error_message(album):
    return list_upload_statuses(album=album)[0].error_message


@pytest.mark.parametrize("content", [b"", b"liner notes", create_image_file().read()], ids=len)
def test_a_file_that_is_not_audio_is_named_and_the_batch_continues(upload_files, album, content):
    tracks = upload_files({"notes.mp3": content, "song.wav": generate_audio()})

    assert [(track.title, track.duration_sec) for track in tracks] == [("song", 2)]
    assert get_error_message(album).startswith("“notes.mp3” isn’t audio that we can read.")


@pytest.mark.parametrize(("suffix", "codec"), [("mka", "flac"), ("wav", "adpcm_ms")])
def test_an_unlisted_container_or_codec_is_refused(upload_files, album, suffix, codec):
    upload_files({"song.flac": generate_audio(suffix, options=("-c:a", codec))})

    assert "isn’t audio that we can read" in get_error_message(album)


def test_a_file_over_the_duration_limit_is_refused(upload_files, album, monkeypatch):
    monkeypatch.setattr("portside.uploads.loudness.MAX_DURATION_SECONDS", 2)

    upload_files({"set.wav": generate_audio(seconds=5)})

    assert get_error_message(album) == "“set.wav” is longer than the limit of 3 hours."


def test_a_file_over_the_size_limit_is_refused(album):
    audio_file = ContentFile(b"", name="huge.wav")
    audio_file.size = 1024**3 + 1

    with pytest.raises(ServiceError, match=r"“huge\.wav” is larger than the limit of 1 GB"):
        upload_track(album=album, audio_file=audio_file)


def test_an_ffmpeg_timeout_fails_the_file(upload_files, album, monkeypatch):
    monkeypatch.setattr("portside.uploads.loudness.MEASUREMENT_TIMEOUT_SECONDS", 0)

    upload_files({"song.wav": generate_audio()})

    assert "took too long" in get_error_message(album)


def test_a_failed_upload_can_be_dismissed(upload_files, album):
    upload_files({"notes.txt": b"liner notes"})

    dismiss_failed_upload(upload=album.uploads.get())

    assert list_upload_statuses(album=album) == []


def test_a_suspended_artist_cannot_upload():
    album = AlbumFactory(artist__status="suspended")

    with pytest.raises(ServiceError, match="suspended"):
        upload_track(album=album, audio_file=ContentFile(generate_audio(), name="song.wav"))
