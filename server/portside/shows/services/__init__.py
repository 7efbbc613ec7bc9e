from portside.shows.services.attendance import (
    add_hot_vote,
    remove_hot_vote,
    remove_rsvp,
    remove_user_attendance,
    set_rsvp,
)
from portside.shows.services.listings import (
    cancel_show,
    create_show,
    erase_artist_shows,
    update_show,
)

__all__ = [
    "add_hot_vote",
    "cancel_show",
    "create_show",
    "erase_artist_shows",
    "remove_hot_vote",
    "remove_rsvp",
    "remove_user_attendance",
    "set_rsvp",
    "update_show",
]
