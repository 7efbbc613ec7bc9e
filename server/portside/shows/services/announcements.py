"""Notifications about shows. A change stores a PendingAnnouncement and a task delivers it."""

from typing import NamedTuple

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from portside.common.batching import batch_transaction
from portside.notifications.models import NotificationKind
from portside.notifications.services import notify_users
from portside.plays.models import PlayedArtist
from portside.shows.models import CHAT_DURATION_BEFORE_START, PendingAnnouncement, Rsvp, Show
from portside.shows.selectors import (
    ChatState,
    format_venue_time,
    get_chat_state,
    list_upcoming_shows,
)

RECIPIENT_CHUNK_SIZE = 200


class AnnouncementContent(NamedTuple):
    title: str
    link_path: str
    dedupe_key: str


def queue_announcement(*, show: Show, kind: NotificationKind) -> None:
    """Queue kind for show. A newer change replaces one that is still being delivered."""
    PendingAnnouncement.objects.update_or_create(show=show, kind=kind, defaults={"last_user_id": 0})


@transaction.atomic
def queue_chat_openings() -> None:
    shows = list_upcoming_shows().filter(
        starts_at__lte=timezone.now() + CHAT_DURATION_BEFORE_START,
        cancelled_at=None,
        is_chat_opening_announced=False,
    )
    PendingAnnouncement.objects.bulk_create(
        PendingAnnouncement(show_id=show_id, kind=NotificationKind.CHAT_OPEN)
        for show_id in shows.values_list("id", flat=True)
    )
    shows.update(is_chat_opening_announced=True)


def deliver_announcements() -> None:
    while PendingAnnouncement.objects.exists():
        with batch_transaction():
            deliver_next_chunk()


def deliver_next_chunk() -> None:
    announcement = PendingAnnouncement.objects.order_by("id").first()
    if announcement is None:
        return
    kind = NotificationKind(announcement.kind)
    show = list_upcoming_shows().filter(id=announcement.show_id).first()
    content = compose_content(show=show, kind=kind) if show else None
    if show is None or content is None:
        announcement.delete()
        return

    user_ids = list(
        list_recipients(show=show, kind=kind)
        .filter(user__gt=announcement.last_user_id)
        .exclude(user=show.artist.user_id)
        .order_by("user_id")
        .values_list("user_id", flat=True)[:RECIPIENT_CHUNK_SIZE]
    )
    start_time = format_venue_time(show=show, instant=show.starts_at)
    notify_users(
        user_ids=user_ids,
        kind=kind,
        title=content.title,
        body=f"{start_time} · {show.venue_name}, {show.port.city}",
        link_path=content.link_path,
        dedupe_key=content.dedupe_key,
        actor=show.artist.user,
    )
    if len(user_ids) < RECIPIENT_CHUNK_SIZE:
        announcement.delete()
    else:
        announcement.last_user_id = user_ids[-1]
        announcement.save()


def list_recipients(
    *, show: Show, kind: NotificationKind
) -> QuerySet[PlayedArtist] | QuerySet[Rsvp]:
    if kind == NotificationKind.NEW_SHOW:
        return PlayedArtist.objects.filter(artist=show.artist, user__port=show.port)
    return Rsvp.objects.filter(show=show)


def compose_content(*, show: Show, kind: NotificationKind) -> AnnouncementContent | None:
    """Describe the current state of show. Return None when the announcement is out of date."""
    name, link_path, now = show.artist.name, f"shows/{show.id}", timezone.now()
    dedupe_key = f"{kind}:{show.id}:{show.revision}"
    if kind == NotificationKind.SHOW_CHANGE:
        change = "was cancelled" if show.cancelled_at else "has a new time or venue"
        return AnnouncementContent(f"The {name} show {change}", link_path, dedupe_key)
    if show.cancelled_at:
        return None
    if kind == NotificationKind.NEW_SHOW and now < show.starts_at:
        title = f"{name} is playing in {show.port.city}"
        return AnnouncementContent(title, link_path, f"{kind}:{show.id}")
    if kind == NotificationKind.CHAT_OPEN and get_chat_state(show=show, now=now) == ChatState.OPEN:
        title = f"Chat is open for the {name} show"
        return AnnouncementContent(title, f"{link_path}?tab=chat", dedupe_key)
    return None
