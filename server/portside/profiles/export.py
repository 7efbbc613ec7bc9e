from typing import Any

from django.db.models import F, QuerySet

from portside.accounts.models import Block, DeviceSession, User
from portside.achievements.models import BadgeAward
from portside.ads.models import AdReward
from portside.billing.models import Payment, Refund
from portside.catalog.models import Artist, Track
from portside.crews.models import CrewMember
from portside.discussions.models import Message, TalkPost
from portside.library.models import Like, Playlist, PlaylistEntry
from portside.moderation.models import Report
from portside.payouts.models import PayoutDetails, PayoutLine, Statement, Transfer
from portside.plays.models import PlayEvent
from portside.shows.models import HotVote, Rsvp, Show

TRACK_COLUMNS = {"track_title": F("track__title"), "artist_name": F("track__artist__name")}
SHOW_COLUMNS = {"artist_name": F("show__artist__name"), "starts_at": F("show__starts_at")}


def export_user_data(*, user: User) -> dict[str, Any]:
    """Return what the server stores about user, as values that DjangoJSONEncoder accepts."""
    tables = {
        **list_listening_tables(user=user),
        **list_money_tables(user=user),
        **list_community_tables(user=user),
        **list_artist_tables(user=user),
    }
    profile = {
        "email": user.email,
        "display_name": user.display_name,
        "port": str(user.port) if user.port else None,
        "tier": user.tier,
        "created_at": user.created_at,
    }
    return {"profile": profile} | {name: list(rows.order_by("pk")) for name, rows in tables.items()}


def list_listening_tables(*, user: User) -> dict[str, QuerySet[Any, Any]]:
    return {
        "devices": DeviceSession.objects.filter(user=user).values(
            "device_name", "platform", "created_at"
        ),
        "plays": PlayEvent.objects.filter(user=user).values(
            "started_at", "seconds_played", "offline", "time_zone", **TRACK_COLUMNS
        ),
        "likes": Like.objects.filter(user=user).values("created_at", **TRACK_COLUMNS),
        "playlists": Playlist.objects.filter(user=user).values("id", "name", "created_at"),
        "playlist_tracks": PlaylistEntry.objects.filter(playlist__user=user).values(
            "playlist_id", "position", **TRACK_COLUMNS
        ),
        "badges": BadgeAward.objects.filter(user=user).values("earned_at", name=F("badge__name")),
    }


def list_money_tables(*, user: User) -> dict[str, QuerySet[Any, Any]]:
    return {
        "payments": Payment.objects.filter(user=user).values(
            "reference", "amount_cents", "received_at", crew=F("crew_artist__name")
        ),
        "refunds": Refund.objects.filter(payment__user=user).values("amount_cents", "refunded_at"),
        "ad_rewards": AdReward.objects.filter(user=user).values("revenue_micros", "granted_at"),
        "payout_lines": PayoutLine.objects.filter(ledger__user=user).values(
            "seconds", "amount_cents", month=F("ledger__month"), artist_name=F("artist__name")
        ),
        "crews": CrewMember.objects.filter(user=user).values(
            "source", "valid_until", artist_name=F("artist__name")
        ),
    }


def list_community_tables(*, user: User) -> dict[str, QuerySet[Any, Any]]:
    return {
        "posts": TalkPost.objects.filter(author=user, deleted_at=None).values(
            "title", "body", "created_at"
        ),
        "messages": Message.objects.filter(author=user, deleted_at=None).values(
            "parent_type", "body", "created_at"
        ),
        "rsvps": Rsvp.objects.filter(user=user).values("kind", **SHOW_COLUMNS),
        "hot_votes": HotVote.objects.filter(user=user).values(**SHOW_COLUMNS),
        "reports": Report.objects.filter(reporter=user).values(
            "target_type", "reason", "state", "created_at"
        ),
        "blocked_users": Block.objects.filter(blocker=user).values(name=F("blocked__display_name")),
    }


def list_artist_tables(*, user: User) -> dict[str, QuerySet[Any, Any]]:
    return {
        "artist_profiles": Artist.objects.filter(user=user).values("name", "bio", "created_at"),
        "artist_tracks": Track.objects.filter(artist__user=user).values(
            "title", "status", "release_at", album_title=F("album__title")
        ),
        "artist_shows": Show.objects.filter(artist__user=user).values(
            "venue_name", "description", "starts_at"
        ),
        "artist_payout_details": PayoutDetails.objects.filter(artist__user=user).values(
            "account_holder", "account_number", "bank_code"
        ),
        "artist_statements": Statement.objects.filter(artist__user=user).values(
            "month", "streaming_cents", "crew_cents"
        ),
        "artist_transfers": Transfer.objects.filter(artist__user=user).values(
            "amount_cents", "status", "created_at"
        ),
    }
