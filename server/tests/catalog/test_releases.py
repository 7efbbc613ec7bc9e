from datetime import UTC, date, datetime, timedelta

import pytest
from django.utils import timezone

from portside.catalog.selectors import list_visible_tracks
from portside.catalog.services.releases import (
    publish_album,
    reschedule_album,
    restore_tracks,
    set_early_access,
    take_down_tracks,
)
from portside.common.errors import ServiceError
from tests.catalog.helpers import search_ids
from tests.factories import CrewFactory, TrackFactory


def create_draft(**attributes):
    return TrackFactory(status="draft", release_at=None, **attributes)


def test_a_published_track_is_searchable_at_once(api_client):
    track = create_draft(title="Undertow")

    publish_album(album=track.album, is_human_made=True)

    assert search_ids(api_client, "tracks", "undertow") == [track.id]


def test_each_release_needs_the_certification():
    with pytest.raises(ServiceError, match="made by people"):
        publish_album(album=create_draft().album, is_human_made=False)


@pytest.mark.parametrize(
    ("attributes", "code"),
    [
        ({"audio_path": ""}, "audio_not_ready"),
        ({"album__title": ""}, "title_required"),
        ({"artist__status": "suspended"}, "artist_suspended"),
    ],
)
def test_an_album_that_is_not_ready_is_refused(attributes, code):
    with pytest.raises(ServiceError) as error:
        publish_album(album=create_draft(**attributes).album, is_human_made=True)

    assert error.value.code == code


def test_a_release_starts_at_midnight_in_the_home_port():
    track = create_draft(artist__home_port__time_zone="Europe/Berlin")

    publish_album(album=track.album, is_human_made=True, release_date=date(2090, 5, 1))

    track.refresh_from_db()
    assert track.release_at == datetime(2090, 4, 30, 22, tzinfo=UTC)
    assert track.album.release_date == date(2090, 5, 1)


def test_rescheduling_into_the_past_releases_the_album():
    track = TrackFactory(release_at=timezone.now() + timedelta(days=9))

    reschedule_album(album=track.album, release_date=date(2020, 1, 1))

    assert list(list_visible_tracks()) == [track]


def test_a_release_date_out_of_range_is_refused():
    with pytest.raises(ServiceError, match="between 1900 and 2100"):
        reschedule_album(album=TrackFactory().album, release_date=date(1, 1, 1))


def test_publishing_can_start_early_access():
    track = create_draft(artist=CrewFactory().artist)
    early_crew_until = timezone.now() + timedelta(days=7)

    publish_album(album=track.album, is_human_made=True, early_crew_until=early_crew_until)

    assert list_visible_tracks().get().early_crew_until == early_crew_until


def test_early_access_needs_a_crew():
    with pytest.raises(ServiceError, match="Start your Crew"):
        set_early_access(track=TrackFactory(), early_crew_until=timezone.now())


def test_early_access_must_end_after_the_release():
    track = TrackFactory(artist=CrewFactory().artist)

    with pytest.raises(ServiceError, match="must end after"):
        set_early_access(track=track, early_crew_until=track.release_at)


def test_taking_down_one_track_keeps_the_others():
    kept_track = TrackFactory()
    track = TrackFactory(artist=kept_track.artist, album=kept_track.album)

    take_down_tracks(album=track.album, track=track)

    assert list(list_visible_tracks()) == [kept_track]


def test_a_take_down_is_broadcast(broadcasts, django_capture_on_commit_callbacks):
    track = TrackFactory()

    with django_capture_on_commit_callbacks(execute=True):
        take_down_tracks(album=track.album)

    [(_, frame)] = broadcasts
    assert frame["data"] == {"trackIds": [str(track.id)], "artistId": str(track.artist_id)}


@pytest.mark.parametrize(("hidden", "visible_count"), [(False, 1), (True, 0)])
def test_restoring_shows_a_track_unless_moderation_hid_it(hidden, visible_count):
    track = TrackFactory(status="takenDown", hidden=hidden)

    restore_tracks(album=track.album)

    assert list_visible_tracks().count() == visible_count


def test_a_release_that_listeners_have_cannot_move_into_the_future():
    track = TrackFactory()

    with pytest.raises(ServiceError, match="already out"):
        reschedule_album(album=track.album, release_date=date(2099, 1, 1))
