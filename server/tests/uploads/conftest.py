import pytest
from django.core.files.base import ContentFile

from portside.uploads.services import upload_track
from tests.factories import AlbumFactory


@pytest.fixture
def album():
    return AlbumFactory(title="")


@pytest.fixture
def run_tasks(django_capture_on_commit_callbacks):
    """Return a context manager that runs the tasks which were queued inside it."""
    return lambda: django_capture_on_commit_callbacks(execute=True)


@pytest.fixture
def upload_files(album, run_tasks):
    """Return a function that uploads {file name: content} as one batch and processes it."""

    def upload_batch(contents):
        with run_tasks():
            for file_name, content in contents.items():
                upload_track(album=album, audio_file=ContentFile(content, name=file_name))
        album.refresh_from_db()
        return list(album.tracks.order_by("position"))

    return upload_batch
