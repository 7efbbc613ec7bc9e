from django.core.files.storage import default_storage

from portside.catalog.services.indexing import index_artist
from portside.search.models import SearchEntry
from portside.uploads.artist_deletion import delete_artist_catalog
from tests.factories import TrackFactory
from tests.uploads.audio import generate_audio, get_output_path


def test_deletion_removes_the_original_and_the_encoded_audio(upload_files, album, run_tasks):
    [track] = upload_files({"song.wav": generate_audio()})
    original_path = track.uploads.get().original_path

    with run_tasks():
        delete_artist_catalog(artist=album.artist)

    assert not default_storage.exists(original_path)
    assert not get_output_path(track).exists()


def test_deletion_erases_the_names_and_keeps_the_rows():
    track = TrackFactory(artist__bio="Born in Bergen.")

    delete_artist_catalog(artist=track.artist)

    track.refresh_from_db()
    assert (track.title, track.album.title) == ("Deleted track", "Deleted album")
    assert (track.artist.name, track.artist.bio) == ("Deleted artist", "")


def test_deletion_removes_the_search_documents():
    artist = TrackFactory().artist
    index_artist(artist=artist)

    delete_artist_catalog(artist=artist)

    assert not SearchEntry.objects.filter(artist_id=artist.id).exists()
