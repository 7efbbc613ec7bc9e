from datetime import timedelta

from django.utils import timezone

from tests.billing.helpers import create_payment
from tests.factories import UserFactory
from tests.faults.processes import create_auth_headers

PLAY_SECONDS = 60


class PlayUploader:
    """A paid listener whose phone has play_count plays to upload, one request each."""

    def __init__(self, *, server, track, play_count):
        now = timezone.now()
        self.server = server
        self.track = track
        self.user = UserFactory(port=track.artist.home_port)
        create_payment(self.user, received_at=now - timedelta(days=1))
        self.headers = create_auth_headers(self.user)
        self.start_times = [now - timedelta(minutes=index) for index in range(play_count)]

    def upload_play(self, started_at):
        play = {
            "trackId": str(self.track.id),
            "startedAt": started_at.isoformat(),
            "secondsPlayed": PLAY_SECONDS,
        }
        return self.server.client.post("/plays", json={"plays": [play]}, headers=self.headers)

    def upload_all_plays(self):
        return [self.upload_play(started_at).status_code for started_at in self.start_times]
