import pytest

from portside.catalog.models import Track
from tests.factories import PortFactory, UserFactory
from tests.helpers import create_api_client
from tests.media.helpers import fetch_media
from tests.uploads.audio import list_output_streams


def create_artist(client, tracks):
    body = {"name": "Lo Tide", "portId": str(PortFactory().id), "tracks": tracks}
    return client.post("/dev/artists", body, content_type="application/json").json()


def test_a_fixture_track_can_be_streamed(client):
    [track] = create_artist(client, [{"title": "Ebb", "durationSec": 45}])["tracks"]

    stream = create_api_client(UserFactory(paid=True)).get(f"/api/v1/tracks/{track['id']}/stream")

    assert fetch_media(stream.json()["url"], headers={"Range": "bytes=0-1"}).status_code == 206


def test_fixture_audio_has_the_requested_duration(client):
    create_artist(client, [{"title": "Ebb", "durationSec": 600}])

    [stream] = list_output_streams(Track.objects.get())

    assert float(stream["duration"]) == pytest.approx(600, abs=0.5)


def test_more_tracks_than_one_album_holds_keep_their_order(client):
    tracks = [{"title": f"Track {index}", "durationSec": 30} for index in range(101)]

    artist = create_artist(client, tracks)

    assert [track["title"] for track in artist["tracks"]] == [track["title"] for track in tracks]
