import pytest
import time_machine
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from portside.catalog.models import Album
from portside.common.errors import ServiceError
from portside.uploads.jobs import MAX_ATTEMPT_COUNT, claim_upload, encode_upload, run_job
from portside.uploads.services import (
    create_upload,
    delete_draft_album,
    delete_draft_track,
    replace_audio,
)
from portside.uploads.tasks import requeue_uploads
from tests.factories import TrackFactory
from tests.uploads.audio import generate_audio, get_output_path


@pytest.fixture
def unqueued_upload(album):
    return create_upload(album=album, audio_file=ContentFile(generate_audio(), name="song.wav"))


def test_the_sweep_processes_an_upload_whose_task_was_lost(unqueued_upload, album, run_tasks):
    with run_tasks():
        requeue_uploads()

    assert album.uploads.get().state == "ready"


def test_a_running_job_is_not_started_twice(unqueued_upload):
    claim_upload(upload_id=unqueued_upload.id)

    assert claim_upload(upload_id=unqueued_upload.id) is None


def test_a_killed_workers_job_is_retried_when_its_lease_expires(unqueued_upload, album, run_tasks):
    abandoned_upload = claim_upload(upload_id=unqueued_upload.id)

    with time_machine.travel(abandoned_upload.lease_expires_at), run_tasks():
        requeue_uploads()

    assert album.uploads.get().state == "ready"


def test_a_job_fails_after_its_last_attempt(unqueued_upload, album):
    album.uploads.update(attempt_count=MAX_ATTEMPT_COUNT)

    run_job(upload_id=unqueued_upload.id)

    assert album.uploads.get().error_message == "“song.wav” couldn’t be processed. Upload it again."


def test_a_job_discards_its_result_when_the_track_was_deleted(unqueued_upload, album):
    run_job(upload_id=unqueued_upload.id)
    running_upload = claim_upload(upload_id=unqueued_upload.id)
    delete_draft_track(track=running_upload.track)

    encode_upload(upload=running_upload)

    assert not album.tracks.exists()


def test_replacing_audio_keeps_the_title_and_deletes_the_old_files(upload_files, run_tasks):
    [track] = upload_files({"song.wav": generate_audio()})
    old_output_path = get_output_path(track)
    new_file = ContentFile(generate_audio("flac", seconds=3, title="Other"), name="song.flac")

    with run_tasks():
        replace_audio(track=track, audio_file=new_file)

    track.refresh_from_db()
    assert (track.title, track.duration_sec) == ("song", 3)
    assert track.uploads.get().file_name == "song.flac"
    assert not old_output_path.exists()


def test_a_failed_replacement_keeps_the_current_audio(upload_files, run_tasks):
    [track] = upload_files({"song.wav": generate_audio()})

    with run_tasks():
        replace_audio(track=track, audio_file=ContentFile(b"notes", name="notes.txt"))

    track.refresh_from_db()
    assert get_output_path(track).is_file()


def test_deleting_a_draft_album_deletes_its_files(upload_files, album, run_tasks):
    [track] = upload_files({"song.wav": generate_audio()})
    original_path = track.uploads.get().original_path

    with run_tasks():
        delete_draft_album(album=album)

    assert not Album.objects.exists()
    assert not default_storage.exists(original_path)
    assert not get_output_path(track).exists()


def test_a_published_track_cannot_be_deleted():
    with pytest.raises(ServiceError, match="Take it down instead"):
        delete_draft_track(track=TrackFactory())
