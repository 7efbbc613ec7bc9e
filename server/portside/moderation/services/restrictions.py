"""The effect of each decision on the moderated rows."""

from django.utils import timezone

from portside.accounts.models import User
from portside.accounts.services import broadcast_account_change
from portside.ads.models import SponsorAd
from portside.catalog.events import broadcast_catalog_change
from portside.catalog.models import Artist, ArtistStatus, Track, TrackStatus
from portside.discussions.models import Message, TalkPost
from portside.discussions.services import erase_message, erase_post
from portside.moderation.targets import DisplayName, TargetRow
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
        case DisplayName(user=user) if is_restricted:
            # The app and the website ask a user without a name to choose one.
            user.display_name = ""
            user.save(update_fields=["display_name"])
            broadcast_account_change(user_id=user.id)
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
            broadcast_account_change(user_id=row.id)


def set_flag(*, row: TargetRow, is_flagged: bool) -> None:
    """Mark whether a post or a message has open reports."""
    if isinstance(row, TalkPost | Message):
        row.flagged = is_flagged
        row.save(update_fields=["flagged"])
