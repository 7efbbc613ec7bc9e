"""Account deletion. The User row stays, without personal fields, because ledgers refer to it."""

from typing import Any

from django.contrib.admin.models import LogEntry
from django.contrib.contenttypes.models import ContentType
from django.db import transaction
from django.db.models import CharField, Q, QuerySet
from django.db.models.functions import Cast

from portside.accounts.models import Block, Role, User
from portside.accounts.services import revoke_all_sessions
from portside.achievements.models import BadgeAward
from portside.ads.models import AdView, RewardUsage
from portside.billing.models import Payment, Refund
from portside.catalog.models import Album, Artist, Track
from portside.crews.models import CrewMember
from portside.crews.services import disable_crew
from portside.discussions.services import erase_user_content
from portside.library.models import Like, Playlist
from portside.moderation.services import erase_moderation_text
from portside.notifications.models import Notification
from portside.payouts.models import PayoutDetails
from portside.payouts.services import anonymise_listener
from portside.plays.models import DailyTotal, PlayedArtist, WeeklyListenerTotal
from portside.shows.services import erase_artist_shows, remove_user_attendance
from portside.uploads.artist_deletion import delete_artist_catalog

# Each has a user field, and no ledger depends on it.
PERSONAL_MODELS: list[Any] = [
    AdView,
    BadgeAward,
    CrewMember,
    DailyTotal,
    Like,
    Notification,
    PlayedArtist,
    Playlist,
    RewardUsage,
    WeeklyListenerTotal,
]


@transaction.atomic
def delete_account(*, user: User) -> None:
    """Erase everything about user except what payouts need until the money is settled."""
    revoke_all_sessions(user=user)
    erase_admin_log_labels(user=user)
    anonymise_listener(user=user)
    erase_user_content(user=user)
    erase_moderation_text(user=user)
    remove_user_attendance(user=user)
    for model in PERSONAL_MODELS:
        model.objects.filter(user=user).delete()
    Block.objects.filter(Q(blocker=user) | Q(blocked=user)).delete()

    if artist := Artist.objects.filter(user=user).first():
        # Billing cancels the members' subscriptions to a disabled Crew.
        disable_crew(artist=artist)
        erase_artist_shows(artist=artist)
        delete_artist_catalog(artist=artist)
    erase_personal_fields(user=user)


def erase_admin_log_labels(*, user: User) -> None:
    """The admin's log copies the email address, name or title of each row that staff edit."""
    querysets: list[QuerySet[Any]] = [
        User.objects.filter(id=user.id),
        Artist.objects.filter(user=user),
        Album.objects.filter(artist__user=user),
        Track.objects.filter(artist__user=user),
        Payment.objects.filter(user=user),
        Refund.objects.filter(payment__user=user),
        PayoutDetails.objects.filter(artist__user=user),
    ]
    for rows in querysets:
        LogEntry.objects.filter(
            content_type=ContentType.objects.get_for_model(rows.model),
            object_id__in=rows.values_list(Cast("pk", CharField())),
        ).update(object_repr="Erased")


def erase_personal_fields(*, user: User) -> None:
    user.refresh_from_db()
    user.email = None
    user.display_name = ""
    user.port = None
    user.role = Role.LISTENER
    user.free_seconds_left = 0
    user.muted_notification_kinds = []
    user.posting_banned_at = None
    user.last_login = None
    user.is_active = user.is_staff = user.is_superuser = False
    user.set_unusable_password()
    user.save()
    user.groups.clear()
    user.user_permissions.clear()
