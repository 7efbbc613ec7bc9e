from datetime import datetime, timedelta
from random import Random
from typing import Any
from zoneinfo import ZoneInfo

from dev.seed.accounts import PAID_LISTENER
from dev.seed.context import Definition, SeedContext, get_port, load_definitions
from dev.seed.discussions import schedule_messages
from portside.discussions.models import ParentType
from portside.shows.models import RsvpKind, Show
from portside.shows.services import add_hot_vote, cancel_show, create_show, set_rsvp, update_show
from portside.shows.tasks import send_show_notifications

COMMENT_PERIOD = timedelta(days=2)
CHAT_PERIOD = timedelta(hours=3)
GOING_PROBABILITY = 0.65


def schedule_shows(context: SeedContext) -> None:
    definitions = load_definitions("shows")
    for show in definitions["shows"]:
        listed_at = context.get_past_instant(days=show["listed_days_ago"])
        definition = {**show, **definitions["venues"][show["venue"]]}
        context.timeline.schedule(listed_at, announce_show, context, definition)


def build_listing(context: SeedContext, definition: Definition, days_ahead: int) -> dict[str, Any]:
    """Return the arguments that create_show and update_show share."""
    port = get_port(definition["port"])
    today = context.now.astimezone(ZoneInfo(port.time_zone)).date()
    artist = context.artists[definition["artist"]]
    return {
        "artist": artist,
        "port": port,
        "venue_name": definition["venue"],
        "local_starts_at": datetime.combine(today + timedelta(days=days_ahead), definition["time"]),
        "coordinates": definition["coordinates"],
        "description": definition["description"],
        "ticket_url": f"https://tickets.example.com/artists/{artist.id}",
    }


def announce_show(context: SeedContext, definition: Definition) -> None:
    days_ahead = definition.get("original_days_ahead") or definition["days_ahead"]
    show = create_show(**build_listing(context, definition, days_ahead))
    send_show_notifications()
    add_attendance(context, definition, show)
    context.timeline.schedule(show.chat_opens_at, send_show_notifications)
    if "changed_hours_ago" in definition:
        changed_at = context.get_past_instant(hours=definition["changed_hours_ago"])
        context.timeline.schedule(changed_at, change_show, context, definition, show)

    end = min(show.starts_at + CHAT_PERIOD, context.now)
    comments, chat = definition.get("comments", []), definition.get("chat", [])
    schedule_messages(
        context, comments, parent=(ParentType.SHOW, show.id), period=(end - COMMENT_PERIOD, end)
    )
    schedule_messages(
        context, chat, parent=(ParentType.SHOW_CHAT, show.id), period=(end - CHAT_PERIOD, end)
    )


def change_show(context: SeedContext, definition: Definition, show: Show) -> None:
    if definition.get("is_cancelled"):
        cancel_show(artist=show.artist, show_id=show.id)
    else:
        update_show(show_id=show.id, **build_listing(context, definition, definition["days_ahead"]))
    send_show_notifications()


def add_attendance(context: SeedContext, definition: Definition, show: Show) -> None:
    """Add the named RSVPs, and a vote and an RSVP from a sample of the port's other accounts."""
    rsvp_kinds = {name: kind for kind in RsvpKind for name in definition.get(kind.value, [])}
    candidates = [
        name
        for name, user in context.users.items()
        if user.port_id == show.port_id and name not in (definition["artist"], PAID_LISTENER)
    ]
    random = Random(definition["description"])
    for name in random.sample(candidates, round(len(candidates) * definition["popularity"])):
        is_going = random.random() < GOING_PROBABILITY
        rsvp_kinds.setdefault(name, RsvpKind.GOING if is_going else RsvpKind.INTERESTED)
    for name, kind in rsvp_kinds.items():
        set_rsvp(user=context.users[name], show_id=show.id, kind=kind)
        if kind == RsvpKind.GOING or name != PAID_LISTENER:
            add_hot_vote(user=context.users[name], show_id=show.id)
