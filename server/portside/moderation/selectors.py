from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from django.db.models import Count, Exists, OuterRef, Q, QuerySet, Window
from django.db.models.functions import RowNumber

from portside.accounts.models import User
from portside.ads.models import SponsorAd
from portside.catalog.audio_files import get_audio_storage_path
from portside.catalog.models import ArtistStatus, AudioQuality, Track
from portside.moderation.models import Action, Decision, Report, ReportState, TargetType
from portside.moderation.targets import (
    TARGET_QUERYSETS,
    Target,
    TargetKey,
    create_not_found_error,
    get_target,
    load_targets,
)

MAX_REASONS_PER_TARGET = 10

# The action that restricts a target of each type, and the one that lifts the restriction.
RESTRICTING_ACTIONS = {
    TargetType.TRACK: Action.HIDE,
    TargetType.SHOW: Action.HIDE,
    TargetType.AD: Action.HIDE,
    TargetType.TALK_POST: Action.REMOVE,
    TargetType.MESSAGE: Action.REMOVE,
    TargetType.DISPLAY_NAME: Action.REMOVE,
    TargetType.ARTIST: Action.SUSPEND,
    TargetType.USER: Action.BAN,
}
LIFTING_ACTIONS = {
    Action.HIDE: Action.UNHIDE,
    Action.SUSPEND: Action.REINSTATE,
    Action.BAN: Action.UNBAN,
}

HIDDEN_AD_DECISIONS = Decision.objects.filter(target_type=TargetType.AD, action=Action.HIDE)
RESTRICTION_FILTERS: dict[str, Q] = {
    TargetType.TRACK: Q(hidden=True),
    TargetType.SHOW: Q(hidden=True),
    # Staff also switch ads off, for reasons that are no concern of moderators.
    TargetType.AD: Q(is_active=False, id__in=HIDDEN_AD_DECISIONS.values("target_id")),
    TargetType.ARTIST: Q(status=ArtistStatus.SUSPENDED),
    TargetType.USER: Q(posting_banned_at__isnull=False, is_active=True),
}


@dataclass(frozen=True)
class QueueItem:
    target: Target
    report_count: int
    first_reported_at: datetime
    reasons: list[str]
    former_names: list[str]
    available_actions: list[Action]


@dataclass(frozen=True)
class LogEntry:
    decision: Decision
    # None when staff deleted the row.
    target: Target | None


def list_open_reports(*, key: TargetKey | None = None) -> QuerySet[Report]:
    reports = Report.objects.filter(state=ReportState.OPEN)
    return reports.filter(target_type=key.type, target_id=key.id) if key else reports


def list_first_open_reports() -> QuerySet[Report]:
    """Return the oldest open report of each target. It stands for the target in the queue."""
    earlier_reports = list_open_reports().filter(
        target_type=OuterRef("target_type"), target_id=OuterRef("target_id"), id__lt=OuterRef("id")
    )
    return list_open_reports().filter(~Exists(earlier_reports))


def list_available_actions(
    *, moderator: User, target: Target, has_open_reports: bool
) -> list[Action]:
    """Return the decisions that moderator may take on target in its current state."""
    if target.owner == moderator:
        return []
    restricting_action = RESTRICTING_ACTIONS[target.type]
    if target.is_restricted and not has_open_reports:
        lifting_action = LIFTING_ACTIONS.get(restricting_action)
        return [lifting_action] if lifting_action else []

    actions = [Action.DISMISS, restricting_action] if has_open_reports else [restricting_action]
    if restricting_action == Action.HIDE and target.artist:
        actions.append(Action.SUSPEND)
    if restricting_action == Action.REMOVE and target.owner:
        actions.append(Action.BAN)
    return actions


def get_target_key(row: Report | Decision) -> TargetKey:
    return TargetKey(row.target_type, row.target_id)


def build_queue_items(*, moderator: User, first_reports: Sequence[Report]) -> list[QueueItem]:
    targets = load_targets(keys=map(get_target_key, first_reports))
    partition = ["target_type", "target_id"]
    reports = (
        list_open_reports()
        .filter(
            target_type__in={key.type for key in targets}, target_id__in={key.id for key in targets}
        )
        .annotate(
            position=Window(RowNumber(), partition_by=partition, order_by="id"),
            target_report_count=Window(Count("id"), partition_by=partition),
        )
        .filter(position__lte=MAX_REASONS_PER_TARGET)
        .order_by("id")
    )
    reports_by_key = defaultdict(list)
    for report in reports:
        reports_by_key[get_target_key(report)].append(report)
    return [
        QueueItem(
            target=targets[key],
            report_count=group[0].target_report_count,
            first_reported_at=group[0].created_at,
            reasons=[report.reason for report in group if report.reason],
            former_names=sorted(
                {report.reported_name for report in group} - {"", targets[key].title}
            ),
            available_actions=list_available_actions(
                moderator=moderator, target=targets[key], has_open_reports=True
            ),
        )
        for key, group in reports_by_key.items()
        if key in targets
    ]


def list_restricted_rows(*, target_type: str) -> QuerySet[Any]:
    """Return what is hidden, suspended or banned. A track awaiting review is in the queue."""
    pending_ids = list_open_reports().filter(target_type=target_type).values("target_id")
    rows = TARGET_QUERYSETS[target_type].filter(RESTRICTION_FILTERS[target_type])
    return rows.exclude(id__in=pending_ids)


def build_log_entries(*, decisions: Sequence[Decision]) -> list[LogEntry]:
    targets = load_targets(keys=map(get_target_key, decisions))
    return [LogEntry(decision, targets.get(get_target_key(decision))) for decision in decisions]


def get_review_storage_path(*, key: TargetKey) -> str:
    """Return the audio of a track or the video of an ad that was reported or ruled on.

    Other files are refused, so that every access to a Crew's early track follows a record.
    """
    filters = {"target_type": key.type, "target_id": key.id}
    if Report.objects.filter(**filters).exists() or Decision.objects.filter(**filters).exists():
        match get_target(key=key).row:
            case Track(audio_path=audio_path) if audio_path:
                return get_audio_storage_path(audio_path=audio_path, quality=AudioQuality.HIGH)
            case SponsorAd(video=video) if video:
                return str(video.name)
    raise create_not_found_error()
