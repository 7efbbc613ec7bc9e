from datetime import timedelta

import pytest
from django.utils import timezone

from portside.catalog.selectors import list_visible_albums, list_visible_tracks
from tests.factories import TrackFactory


def test_a_released_track_is_visible():
    track = TrackFactory()

    assert list(list_visible_tracks()) == [track]


@pytest.mark.parametrize(
    "attributes",
    [
        {"hidden": True},
        {"status": "draft"},
        {"status": "takenDown"},
        {"artist__status": "suspended"},
        {"artist__status": "deleted"},
    ],
)
def test_a_withheld_track_is_not_visible(attributes):
    TrackFactory(**attributes)

    assert list(list_visible_tracks()) == []


def test_a_track_is_not_visible_before_its_release():
    TrackFactory(release_at=timezone.now() + timedelta(minutes=1))

    assert list(list_visible_tracks()) == []


def test_an_album_without_a_visible_track_is_not_visible():
    TrackFactory(hidden=True)

    assert list(list_visible_albums()) == []
