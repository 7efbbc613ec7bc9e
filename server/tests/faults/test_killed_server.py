from concurrent.futures import ThreadPoolExecutor
from queue import Queue

import httpx
import pytest
from django.db.models import Sum

from portside.plays.models import MonthlyArtistTotal, PlayEvent
from tests.factories import TrackFactory
from tests.faults.play_uploads import PLAY_SECONDS, PlayUploader

UPLOADER_COUNT = 4
PLAYS_PER_UPLOADER = 40
ACKNOWLEDGEMENTS_BEFORE_KILL = 20


def upload_until_disconnected(uploader, acknowledgements):
    for started_at in uploader.start_times:
        try:
            uploader.upload_play(started_at).raise_for_status()
        except httpx.TransportError:
            return
        acknowledgements.put((uploader.user.id, started_at))


@pytest.fixture
def uploaders(server):
    track = TrackFactory()
    return [
        PlayUploader(server=server, track=track, play_count=PLAYS_PER_UPLOADER)
        for _ in range(UPLOADER_COUNT)
    ]


@pytest.fixture
def acknowledged_plays(server, uploaders):
    """Kill and restart the server during uploads. Return the plays that it acknowledged."""
    server.start()
    acknowledgements = Queue()
    with ThreadPoolExecutor(UPLOADER_COUNT) as executor:
        uploads = [
            executor.submit(upload_until_disconnected, uploader, acknowledgements)
            for uploader in uploaders
        ]
        plays = {acknowledgements.get(timeout=60) for _ in range(ACKNOWLEDGEMENTS_BEFORE_KILL)}
        server.kill()
        server.start()
    for upload in uploads:
        upload.result()
    return plays | set(acknowledgements.queue)


def test_every_acknowledged_play_survives_a_kill(acknowledged_plays):
    stored_plays = set(PlayEvent.objects.values_list("user_id", "started_at"))

    assert acknowledged_plays <= stored_plays


@pytest.mark.usefixtures("acknowledged_plays")
def test_retries_after_a_kill_count_each_play_once(uploaders):
    for uploader in uploaders:
        uploader.upload_all_plays()

    play_count = UPLOADER_COUNT * PLAYS_PER_UPLOADER
    total_seconds = MonthlyArtistTotal.objects.aggregate(seconds=Sum("seconds"))["seconds"]
    assert PlayEvent.objects.count() == play_count
    assert total_seconds == play_count * PLAY_SECONDS
