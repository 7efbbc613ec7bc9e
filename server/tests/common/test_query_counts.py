"""Constant query counts for the reads that no app's own tests cover."""

from datetime import timedelta

import pytest
from django.utils import timezone

from portside.billing.services import record_payment
from portside.discussions.models import TalkPost
from portside.plays.reports import PlayReport
from portside.plays.services import record_plays
from tests.discovery.helpers import count_queries
from tests.factories import CrewFactory, CrewMemberFactory, TrackFactory

PATH_TEMPLATES = [
    "/me",
    "/me/ledgers",
    "/albums/{album_id}",
    "/crews/{artist_id}",
    "/library/like-ids",
    "/library/playlists/{playlist_id}",
    "/talk/tags",
]


def add_row_to_every_list(*, user, album, playlist):
    now = timezone.now()
    TrackFactory(artist=album.artist, album=album)
    TrackFactory(artist=album.artist, early_crew_until=now + timedelta(days=1))
    CrewMemberFactory(artist=album.artist)

    track = TrackFactory()
    user.likes.create(track=track)
    playlist.entries.create(track=track, position=track.id)
    CrewMemberFactory(user=user, artist=track.artist)
    record_plays(user=user, plays=[PlayReport(track.id, now, seconds_played=60)])
    post = TalkPost.objects.create(port=user.port, author=user, title="Gig", body="Tonight")
    post.tags.create(name=f"tag{track.id}")


@pytest.mark.parametrize("path_template", PATH_TEMPLATES)
def test_the_query_count_does_not_grow_with_the_data(api_client, user, path_template):
    record_payment(user=user, reference="tier", amount_cents=1599)
    album = TrackFactory(artist=CrewFactory().artist).album
    CrewMemberFactory(user=user, artist=album.artist)
    playlist = user.playlists.create(name="Ferry")
    path = f"/api/v1{path_template}".format(
        album_id=album.id, artist_id=album.artist_id, playlist_id=playlist.id
    )
    add_row_to_every_list(user=user, album=album, playlist=playlist)
    expected_count = count_queries(api_client, path)

    for _ in range(3):
        add_row_to_every_list(user=user, album=album, playlist=playlist)

    assert count_queries(api_client, path) == expected_count
