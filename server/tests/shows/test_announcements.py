from datetime import datetime, timedelta

import pytest
from django.utils import timezone

from portside.notifications.models import Notification
from portside.plays.models import PlayedArtist
from portside.shows.services import announcements, cancel_show, create_show, set_rsvp, update_show
from portside.shows.tasks import send_show_notifications
from tests.factories import UserFactory


def create_listener(*, artist, **user_fields):
    listener = UserFactory(**user_fields)
    PlayedArtist.objects.create(user=listener, artist=artist, first_played_at=timezone.now())
    return listener


def list_titles(user):
    return list(user.notifications.order_by("id").values_list("title", flat=True))


@pytest.fixture
def attended_show(show_fields, user):
    show = create_show(**show_fields)
    set_rsvp(user=user, show_id=show.id, kind="interested")
    return show


def test_new_show_reaches_only_listeners_of_the_artist_in_its_port(show_fields):
    artist, port = show_fields["artist"], show_fields["port"]
    expected = create_listener(artist=artist, port=port)
    create_listener(artist=artist)
    UserFactory(port=port)
    create_show(**show_fields)

    send_show_notifications()

    notification = Notification.objects.get()
    assert (notification.user, notification.title) == (expected, "Salt Choir is playing in Berlin")


def test_interrupted_delivery_resumes_without_duplicates(show_fields, monkeypatch):
    monkeypatch.setattr(announcements, "RECIPIENT_CHUNK_SIZE", 2)
    for _ in range(5):
        create_listener(artist=show_fields["artist"], port=show_fields["port"])
    create_show(**show_fields)
    announcements.deliver_next_chunk()
    count_after_first_chunk = Notification.objects.count()

    send_show_notifications()

    assert (count_after_first_chunk, Notification.objects.count()) == (2, 5)


def test_show_cancelled_before_delivery_is_not_announced_as_new(show_fields):
    listener = create_listener(artist=show_fields["artist"], port=show_fields["port"])
    show = create_show(**show_fields)
    cancel_show(artist=show.artist, show_id=show.id)

    send_show_notifications()

    assert list_titles(listener) == []


@pytest.mark.parametrize(
    ("delay", "expected_count"),
    [(timedelta(minutes=-1), 0), (timedelta(0), 1), (timedelta(days=3), 1), (timedelta(days=9), 0)],
)
def test_chat_opening_is_announced_once_while_the_chat_is_open(
    attended_show, user, time_machine, delay, expected_count
):
    time_machine.move_to(attended_show.chat_opens_at + delay)

    send_show_notifications()
    send_show_notifications()

    link_path = f"shows/{attended_show.id}?tab=chat"
    assert user.notifications.filter(link_path=link_path).count() == expected_count


def test_postponed_show_announces_its_second_chat_opening(
    attended_show, show_fields, user, time_machine
):
    time_machine.move_to(attended_show.chat_opens_at)
    send_show_notifications()
    show_fields["local_starts_at"] = datetime.fromisoformat("2027-09-01T20:00")
    postponed_show = update_show(show_id=attended_show.id, **show_fields)
    time_machine.move_to(postponed_show.chat_opens_at)

    send_show_notifications()

    assert user.notifications.filter(kind="chatOpen").count() == 2


def test_each_change_of_venue_is_announced(attended_show, show_fields, user):
    for venue_name in ("Astra", "Lido"):
        update_show(show_id=attended_show.id, **show_fields | {"venue_name": venue_name})
        send_show_notifications()

    assert [notification.body for notification in user.notifications.order_by("id")] == [
        "Sat, Jul 10 at 8:00 PM · Astra, Berlin",
        "Sat, Jul 10 at 8:00 PM · Lido, Berlin",
    ]


def test_a_new_description_is_not_announced(attended_show, show_fields, user):
    update_show(show_id=attended_show.id, **show_fields, description="All ages")

    send_show_notifications()

    assert list_titles(user) == []


def test_a_repeated_cancellation_is_announced_once(attended_show, user):
    for _ in range(2):
        cancel_show(artist=attended_show.artist, show_id=attended_show.id)
        send_show_notifications()

    assert list_titles(user) == ["The Salt Choir show was cancelled"]
