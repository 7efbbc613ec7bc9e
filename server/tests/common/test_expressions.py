from datetime import timedelta

from django.utils import timezone

from portside.catalog.models import Track
from portside.common.expressions import CurrentTime
from tests.factories import TrackFactory

ONE_DAY = timedelta(days=1)


def test_current_time_is_read_when_the_query_runs(set_time):
    TrackFactory(release_at=timezone.now() + ONE_DAY)
    released_tracks = Track.objects.filter(release_at__lte=CurrentTime())
    assert not released_tracks.exists()

    set_time("2027-01-16")

    assert released_tracks.exists()


def test_current_time_adds_its_offset(set_time):
    TrackFactory(release_at=timezone.now() + ONE_DAY)

    assert Track.objects.filter(release_at=CurrentTime(ONE_DAY)).exists()
