"""The effect of each decision on the moderated rows."""

from collections.abc import Iterable

from django.utils import timezone

from portside.accounts.models import User
from portside.ads.models import SponsorAd
from portside.catalog.models import Artist, ArtistStatus, Track, TrackStatus
from portside.common.broadcast import broadcast_event
from portside.discussions.models import Message, TalkPost
from portside.discussions.services import erase_message, erase_post
from portside.moderation.targets import TargetRow
from portside.shows.models import Show


def set_restriction(*, row: TargetRow, is_restricted: bool) -> None:
    """Hide, remove, suspend or ban row, or lift that. A removal cannot be lifted."""
    match row:
        case Track() if row.hidden != is_restricted:
            row.hidden = is_restricted
            row.save(update_fields=["hidden"])
            broadcast_catalog_change(artist_id=row.artist_id, track_ids=[row.id])
        case Show():
            row.hidden = is_restricted
            row.save(update_fields=["hidden"])
        case SponsorAd():
            row.is_active = not is_restricted
            row.save(update_fields=["is_active"])
        case TalkPost() if is_restricted:
            erase_post(post=row)
        case Message() if is_restricted:
            erase_message(message=row)
        case Artist() if row.status != ArtistStatus.DELETED:
            row.status = ArtistStatus.SUSPENDED if is_restricted else ArtistStatus.ACTIVE
            row.save(update_fields=["status"])
            tracks = row.tracks.filter(status=TrackStatus.PUBLISHED)
            broadcast_catalog_change(
                artist_id=row.id, track_ids=tracks.values_list("id", flat=True)
            )
        case User():
            row.posting_banned_at = timezone.now() if is_restricted else None
            row.save(update_fields=["posting_banned_at"])
            broadcast_event(channel="account", user_id=row.id, event_type="account.changed")


def set_flag(*, row: TargetRow, is_flagged: bool) -> None:
    """Mark whether a post or a message has open reports."""
    if isinstance(row, TalkPost | Message):
        row.flagged = is_flagged
        row.save(update_fields=["flagged"])


def broadcast_catalog_change(*, artist_id: int, track_ids: Iterable[int]) -> None:
    broadcast_event(
        channel="catalog",
        event_type="catalog.changed",
        data={"track_ids": [str(track_id) for track_id in track_ids], "artist_id": str(artist_id)},
    )
