import pytest
import time_machine
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from portside.media.signing import create_file_url
from tests.media.helpers import fetch_media


@pytest.fixture
def signed_url(rf):
    storage_path = default_storage.save("audio/sample.m4a", ContentFile(b"0123456789"))
    return create_file_url(request=rf.get("/"), storage_path=storage_path)


def test_a_signed_url_serves_the_file_as_audio(signed_url):
    response = fetch_media(signed_url.url)

    assert (response.content, response.headers["content-type"]) == (b"0123456789", "audio/mp4")


def test_a_range_of_two_bytes_gives_206(signed_url):
    response = fetch_media(signed_url.url, headers={"Range": "bytes=0-1"})

    assert (response.status_code, response.content) == (206, b"01")
    assert response.headers["content-range"] == "bytes 0-1/10"


def test_a_range_past_the_end_gives_416(signed_url):
    assert fetch_media(signed_url.url, headers={"Range": "bytes=10-"}).status_code == 416


def test_an_expired_url_gives_410(signed_url):
    with time_machine.travel(signed_url.expires_at):
        response = fetch_media(signed_url.url)

    assert response.status_code == 410


def test_an_altered_token_gives_404(signed_url):
    assert fetch_media(signed_url.url.replace("/files/", "/files/A")).status_code == 404


def test_other_paths_reach_django():
    assert fetch_media("/api/v1/library/likes").status_code == 401


def test_s3_storage_redirects_to_a_presigned_url(signed_url, settings):
    options = {
        "bucket_name": "music",
        "endpoint_url": "http://localhost:9000",
        "region_name": "us-east-1",
        "access_key": "test",
        "secret_key": "test",
        "signature_version": "s3v4",
    }
    s3_storage = {"BACKEND": "storages.backends.s3.S3Storage", "OPTIONS": options}
    settings.STORAGES = settings.STORAGES | {"default": s3_storage}

    response = fetch_media(signed_url.url)

    assert response.status_code == 307
    assert response.headers["location"].startswith("http://localhost:9000/music/audio/sample")
    assert "X-Amz-Signature=" in response.headers["location"]
