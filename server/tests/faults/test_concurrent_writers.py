from django.db.models import Sum

from portside.plays.models import WeeklyArtistTotal
from tests.factories import TrackFactory
from tests.faults.play_uploads import PLAY_SECONDS, PlayUploader
from tests.helpers import run_concurrently

WRITER_COUNT = 50
PLAYS_PER_WRITER = 5


def test_fifty_concurrent_writers_all_succeed(server):
    track = TrackFactory()
    uploaders = [
        PlayUploader(server=server, track=track, play_count=PLAYS_PER_WRITER)
        for _ in range(WRITER_COUNT)
    ]
    server.start(thread_count=WRITER_COUNT)

    status_codes = run_concurrently([uploader.upload_all_plays for uploader in uploaders])

    assert status_codes == [[200] * PLAYS_PER_WRITER] * WRITER_COUNT
    assert "database is locked" not in server.log_path.read_text()
    shared_total = WeeklyArtistTotal.objects.aggregate(seconds=Sum("seconds"))["seconds"]
    assert shared_total == WRITER_COUNT * PLAYS_PER_WRITER * PLAY_SECONDS
