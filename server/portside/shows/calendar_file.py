from datetime import timedelta
from urllib.parse import urlsplit

from django.conf import settings
from django.utils import timezone
from icalendar import Calendar, Event

from portside.shows.models import Show

# Shows have no end time, and calendars draw an event without one as an instant.
ASSUMED_SHOW_DURATION = timedelta(hours=3)


def render_calendar_file(*, show: Show) -> bytes:
    """Return an iCalendar file. Its stable UID lets a later import update the same event."""
    ticket_line = show.ticket_url and f"Tickets: {show.ticket_url}"
    event = Event()
    event.add("uid", f"show-{show.id}@{urlsplit(settings.PUBLIC_URL).hostname}")
    event.add("sequence", show.revision)
    event.add("dtstamp", timezone.now())
    event.add("dtstart", show.starts_at)
    event.add("dtend", show.starts_at + ASSUMED_SHOW_DURATION)
    event.add("summary", str(show))
    event.add("location", f"{show.venue_name}, {show.port}")
    event.add("geo", (show.lat, show.lng))
    event.add("description", "\n\n".join(filter(None, [show.description, ticket_line])))
    event.add("url", f"{settings.PUBLIC_URL}/shows/{show.id}")
    event.add("status", "CANCELLED" if show.cancelled_at else "CONFIRMED")

    calendar = Calendar()
    calendar.add("prodid", "-//Portside//Shows//EN")
    calendar.add("version", "2.0")
    calendar.add_component(event)
    return bytes(calendar.to_ical())
