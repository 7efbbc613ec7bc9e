"""An artist's changes to their own shows."""

from datetime import datetime, timedelta

from django.db import transaction
from django.utils import timezone

from portside.catalog.models import Artist
from portside.catalog.services.validation import require_active_artist
from portside.common.errors import ServiceError
from portside.common.text import clean_line, clean_text
from portside.notifications.models import NotificationKind
from portside.ports.models import Port
from portside.shows.coordinates import resolve_venue_coordinates
from portside.shows.local_time import Occurrence, convert_venue_time
from portside.shows.models import DESCRIPTION_MAX_LENGTH, VENUE_NAME_MAX_LENGTH, Show
from portside.shows.selectors import ChatState, get_chat_state, get_own_show, get_venue_time
from portside.shows.services.announcements import queue_announcement
from portside.shows.services.attendance import check_show_active
from portside.shows.ticket_links import clean_ticket_url

MAX_YEARS_AHEAD = 3
# Each new show notifies the artist's listeners, so the rate is limited.
MAX_NEW_SHOWS_PER_DAY = 100


@transaction.atomic
def create_show(
    *,
    artist: Artist,
    port: Port,
    venue_name: str,
    local_starts_at: datetime,
    occurrence: Occurrence | None = None,
    coordinates: str = "",
    description: str = "",
    ticket_url: str = "",
) -> Show:
    """List a show. local_starts_at is the wall-clock time at the venue.

    coordinates is pasted text. When it is blank, the pin is the centre of port.
    """
    require_active_artist(artist_id=artist.id)
    recent_shows = artist.shows.filter(created_at__gt=timezone.now() - timedelta(days=1))
    if recent_shows.count() >= MAX_NEW_SHOWS_PER_DAY:
        raise ServiceError(
            code="rate_limited",
            message=f"You can list {MAX_NEW_SHOWS_PER_DAY} shows a day. Add the rest tomorrow.",
            status_code=429,
        )
    show = Show(artist=artist, port=port)
    assign_start(show=show, local_starts_at=local_starts_at, occurrence=occurrence)
    assign_venue(show=show, venue_name=venue_name, coordinates=coordinates)
    assign_details(show=show, description=description, ticket_url=ticket_url)
    check_not_duplicate(show=show)
    show.save()
    queue_announcement(show=show, kind=NotificationKind.NEW_SHOW)
    return show


@transaction.atomic
def update_show(
    *,
    artist: Artist,
    show_id: int,
    port: Port,
    venue_name: str,
    local_starts_at: datetime,
    occurrence: Occurrence | None = None,
    coordinates: str = "",
    description: str = "",
    ticket_url: str = "",
) -> Show:
    """Edit or reschedule a show. A new time or venue is announced to those with an RSVP."""
    require_active_artist(artist_id=artist.id)
    original = get_own_show(artist=artist, show_id=show_id)
    check_show_active(show=original)

    show = get_own_show(artist=artist, show_id=show_id)
    show.port = port
    original_local_time = get_venue_time(show=original, instant=original.starts_at)
    # An unchanged time is not validated again: it may be ambiguous, or past by now.
    if (
        occurrence
        or port.time_zone != original.port.time_zone
        or local_starts_at.replace(tzinfo=None) != original_local_time.replace(tzinfo=None)
    ):
        assign_start(show=show, local_starts_at=local_starts_at, occurrence=occurrence)
    assign_venue(show=show, venue_name=venue_name, coordinates=coordinates)
    assign_details(show=show, description=description, ticket_url=ticket_url)
    check_not_duplicate(show=show)

    is_rescheduled = show.starts_at != original.starts_at
    if is_rescheduled:
        show.rescheduled_from = original.starts_at
        if get_chat_state(show=show, now=timezone.now()) == ChatState.UPCOMING:
            show.is_chat_opening_announced = False
    if is_rescheduled or port != original.port or show.venue_name != original.venue_name:
        show.revision += 1
        queue_announcement(show=show, kind=NotificationKind.SHOW_CHANGE)
    if port != original.port:
        queue_announcement(show=show, kind=NotificationKind.NEW_SHOW)
    show.save()
    return show


@transaction.atomic
def cancel_show(*, artist: Artist, show_id: int) -> Show:
    show = get_own_show(artist=artist, show_id=show_id)
    if show.cancelled_at is None:
        check_show_active(show=show)
        show.cancelled_at = timezone.now()
        show.revision += 1
        show.save()
        queue_announcement(show=show, kind=NotificationKind.SHOW_CHANGE)
    return show


def erase_artist_shows(*, artist: Artist) -> None:
    """Erase the text of every show of artist, for account deletion. Others' comments stay."""
    artist.shows.update(venue_name="", description="", ticket_url="")


def check_not_duplicate(*, show: Show) -> None:
    other_shows = show.artist.shows.filter(cancelled_at=None).exclude(id=show.id)
    if other_shows.filter(starts_at=show.starts_at).exists():
        raise ServiceError(
            code="starts_at_taken", message="You already have a show at that time.", status_code=409
        )


def assign_start(*, show: Show, local_starts_at: datetime, occurrence: Occurrence | None) -> None:
    now = timezone.now()
    # Years are compared first, because the conversion overflows at the limits of datetime.
    if local_starts_at.year > now.year + MAX_YEARS_AHEAD:
        raise ServiceError(
            code="starts_at_too_late",
            message=f"Check the year: shows can be up to {MAX_YEARS_AHEAD} years ahead.",
        )
    past_error = ServiceError(code="starts_at_past", message="That time has already passed.")
    if local_starts_at.year < now.year - 1:
        raise past_error
    show.starts_at = convert_venue_time(
        local_time=local_starts_at, port=show.port, occurrence=occurrence
    )
    if show.starts_at <= now:
        raise past_error


def assign_venue(*, show: Show, venue_name: str, coordinates: str) -> None:
    show.venue_name = clean_line(
        venue_name, field_name="venue_name", max_length=VENUE_NAME_MAX_LENGTH
    )
    show.lat, show.lng = resolve_venue_coordinates(text=coordinates, port=show.port)


def assign_details(*, show: Show, description: str, ticket_url: str) -> None:
    show.description = clean_text(
        description, field_name="description", max_length=DESCRIPTION_MAX_LENGTH, is_required=False
    )
    show.ticket_url = clean_ticket_url(ticket_url)
