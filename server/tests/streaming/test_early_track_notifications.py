from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from portside.streaming.tasks import notify_early_tracks
from tests.factories import AlbumFactory, CrewMemberFactory, TrackFactory


@pytest.fixture
def member():
    return CrewMemberFactory()


def create_early_track(artist, **attributes):
    early_crew_until = timezone.now() + timedelta(days=7)
    return TrackFactory(artist=artist, early_crew_until=early_crew_until, **attributes)


def test_a_member_is_notified_once(member):
    create_early_track(member.artist, title="Undertow")

    notify_early_tracks()
    notify_early_tracks()

    assert member.user.notifications.get().body == "Hear “Undertow” first."


def test_an_early_album_gives_one_notification(member):
    album = AlbumFactory(artist=member.artist, title="Night Ferry")
    create_early_track(member.artist, album=album)
    create_early_track(member.artist, album=album)

    notify_early_tracks()

    assert member.user.notifications.get().body == "Hear “Night Ferry” first."


def test_a_scheduled_track_is_announced_at_its_release(member):
    track = create_early_track(member.artist, release_at=timezone.now() + timedelta(days=1))
    notify_early_tracks()

    with time_machine.travel(track.release_at):
        notify_early_tracks()

    assert member.user.notifications.get().created_at >= track.release_at


def test_a_lapsed_member_is_not_notified():
    member = CrewMemberFactory(valid_until=timezone.now())
    create_early_track(member.artist)

    notify_early_tracks()

    assert not member.user.notifications.exists()
