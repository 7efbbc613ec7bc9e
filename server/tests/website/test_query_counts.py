from datetime import timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from portside.billing.services import record_payment
from portside.library.models import Download
from portside.plays.reports import PlayReport
from portside.plays.services import record_plays
from tests.factories import (
    CrewFactory,
    CrewMemberFactory,
    DeviceSessionFactory,
    ShowFactory,
    TrackFactory,
)

PATH_TEMPLATES = [
    "/",
    "/account",
    "/library",
    "/library/playlists",
    "/library/playlists/{playlist_id}",
    "/library/downloads",
    "/library/search",
    "/library/search?q=tide",
    "/artists/{artist_id}",
    "/albums/{album_id}",
    "/crews/{artist_id}",
]


def add_row_to_every_list(*, user, album, playlist):
    now = timezone.now()
    TrackFactory(artist=album.artist, album=album)
    TrackFactory(artist=album.artist, early_crew_until=now + timedelta(days=1))
    ShowFactory(artist=album.artist)

    track = TrackFactory(title="Tide", album__title="Tide", artist__name="Tide")
    user.likes.create(track=track)
    user.playlists.create(name="Other").entries.create(track=track, position=1)
    playlist.entries.create(track=track, position=track.id)
    Download.objects.create(device_session=DeviceSessionFactory(user=user), track=track)
    CrewMemberFactory(user=user, artist=track.artist, source="topListener")
    record_payment(user=user, crew_artist=track.artist, reference=str(track.id), amount_cents=400)
    record_plays(user=user, plays=[PlayReport(track.id, now, seconds_played=60)])


def count_queries(client, path):
    with CaptureQueriesContext(connection) as queries:
        assert client.get(path).status_code == 200
    return len(queries)


@pytest.mark.parametrize("path_template", PATH_TEMPLATES)
def test_a_pages_query_count_does_not_grow_with_its_lists(browser_client, user, path_template):
    record_payment(user=user, reference="tier", amount_cents=1599)
    album = TrackFactory(artist=CrewFactory().artist).album
    playlist = user.playlists.create(name="Ferry")
    path = path_template.format(
        playlist_id=playlist.id, artist_id=album.artist_id, album_id=album.id
    )
    add_row_to_every_list(user=user, album=album, playlist=playlist)
    expected_count = count_queries(browser_client, path)

    for _ in range(3):
        add_row_to_every_list(user=user, album=album, playlist=playlist)

    assert count_queries(browser_client, path) == expected_count
