import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from tests.factories import ShowFactory, TrackFactory


def count_queries(client, path):
    with CaptureQueriesContext(connection) as queries:
        assert client.get(path).status_code == 200
    return len(queries)


@pytest.mark.parametrize("path", ["/studio", "/studio/shows", "/studio/albums/{album_id}"])
def test_the_query_count_does_not_grow_with_the_catalog(studio_client, artist, path):
    album = TrackFactory(artist=artist).album
    ShowFactory(artist=artist)
    path = path.format(album_id=album.id)
    initial_count = count_queries(studio_client, path)

    TrackFactory.create_batch(3, artist=artist)
    TrackFactory.create_batch(3, artist=artist, album=album)
    ShowFactory.create_batch(3, artist=artist)

    assert count_queries(studio_client, path) == initial_count
