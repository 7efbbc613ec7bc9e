from collections import defaultdict
from collections.abc import Collection
from datetime import UTC, datetime

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from portside.accounts.models import User
from portside.accounts.services import broadcast_account_change
from portside.achievements.awards import find_new_awards
from portside.achievements.models import BadgeAward, BadgeScan
from portside.common.batching import batch_transaction, iterate_chunks
from portside.notifications.models import NotificationKind
from portside.notifications.services import notify_users
from portside.plays.models import DailyTotal

USER_CHUNK_SIZE = 100
ANNOUNCEMENT_CHUNK_SIZE = 20
BADGE_SCAN_ID = 1
EPOCH = datetime.fromtimestamp(0, UTC)


def get_scanned_until() -> datetime:
    scan = BadgeScan.objects.filter(id=BADGE_SCAN_ID).first()
    return scan.scanned_until if scan else EPOCH


def award_user_badges(*, user: User) -> None:
    """Award now what the periodic job would award user on its next run."""
    changed_since = get_scanned_until()
    if DailyTotal.objects.filter(user=user, updated_at__gte=changed_since).exists():
        new_awards = find_new_awards(users=[user], changed_since=changed_since)
        BadgeAward.objects.bulk_create(new_awards, ignore_conflicts=True)


def award_pending_badges() -> None:
    """Award the badges earned by all listening that was uploaded since the previous run."""
    # Under the write lock no upload is in progress, so none can commit an earlier updated_at.
    with transaction.atomic():
        scan_started_at = timezone.now()
    changed_since = get_scanned_until()
    changed_days = DailyTotal.objects.filter(updated_at__gte=changed_since)
    user_ids = sorted(set(changed_days.values_list("user_id", flat=True).iterator()))
    active_users = User.objects.filter(is_active=True).select_related("port")
    for chunk_ids in iterate_chunks(user_ids, USER_CHUNK_SIZE):
        users = list(active_users.filter(id__in=chunk_ids))
        if new_awards := find_new_awards(users=users, changed_since=changed_since):
            with batch_transaction():
                BadgeAward.objects.bulk_create(new_awards, ignore_conflicts=True)
    BadgeScan.objects.update_or_create(
        id=BADGE_SCAN_ID, defaults={"scanned_until": scan_started_at}
    )


def list_unannounced_awards() -> QuerySet[BadgeAward]:
    awards = BadgeAward.objects.filter(is_announced=False)
    return awards.select_related("badge", "artist__user", "challenge").order_by("id")


def announce_pending_awards() -> None:
    """Notify the holders of new awards. Ranking leaves this to a later job to stay fast."""
    while awards := list(list_unannounced_awards()[:ANNOUNCEMENT_CHUNK_SIZE]):
        with batch_transaction():
            notify_award_holders(awards=awards)
            BadgeAward.objects.filter(id__in=[award.id for award in awards]).update(
                is_announced=True
            )
            for user_id in {award.user_id for award in awards}:
                broadcast_account_change(user_id=user_id)


def notify_award_holders(*, awards: Collection[BadgeAward]) -> None:
    awards_by_key = defaultdict(list)
    for award in awards:
        subject_id = award.artist_id or award.challenge_id or 0
        dedupe_key = f"badge:{award.badge_id}:{subject_id}:{award.earned_at.date()}"
        awards_by_key[dedupe_key].append(award)
    for dedupe_key, matching_awards in awards_by_key.items():
        artist = matching_awards[0].artist
        notify_users(
            user_ids=[award.user_id for award in matching_awards],
            kind=NotificationKind.BADGE,
            title=f"New badge: {matching_awards[0].badge.name}",
            body=describe_award(matching_awards[0]),
            link_path="badges",
            dedupe_key=dedupe_key,
            actor=artist.user if artist else None,
        )


def describe_award(award: BadgeAward) -> str:
    if award.artist is not None:
        return f"You are one of the biggest supporters of {award.artist.name}."
    if award.challenge is not None:
        return f"Challenge complete: {award.challenge.title}."
    return award.badge.description


def mark_badges_seen(*, user: User, award_ids: Collection[int] | None = None) -> None:
    """Mark award_ids as seen, or all of user's awards if award_ids is None."""
    awards = user.badge_awards.filter(is_seen=False)
    if award_ids is not None:
        awards = awards.filter(id__in=award_ids)
    awards.update(is_seen=True)
