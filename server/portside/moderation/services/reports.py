from datetime import timedelta

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from portside.accounts.models import User
from portside.catalog.models import Artist, Track
from portside.catalog.selectors import list_visible_artists, list_visible_tracks
from portside.common.errors import ServiceError
from portside.common.text import clean_text
from portside.discussions.models import Message
from portside.discussions.selectors import get_readable_parent
from portside.moderation.models import (
    REASON_MAX_LENGTH,
    Action,
    Decision,
    Report,
    ReportState,
    TargetType,
)
from portside.moderation.selectors import list_open_reports
from portside.moderation.services.decisions import log_decision
from portside.moderation.services.restrictions import set_flag, set_restriction
from portside.moderation.targets import Target, TargetKey, create_not_found_error, get_target
from portside.shows.models import Show
from portside.shows.selectors import get_visible_show

AUTO_HIDE_REPORT_COUNT = 5
MAX_REPORTS_PER_DAY = 10
AUTO_HIDE_REASON = "Several listeners reported it. It is hidden until a moderator reviews it."


@transaction.atomic
def file_report(*, user: User, target_type: str, target_id: int, reason: str) -> Report:
    """Report a target once. Repeating the call while the report is open returns that report."""
    reason = clean_text(reason, field_name="reason", max_length=REASON_MAX_LENGTH)
    if stored := user.reports.filter(target_type=target_type, target_id=target_id).first():
        if stored.state == ReportState.OPEN:
            return stored
        # After a review, the user may choose another name under the same target ID.
        if target_type != TargetType.DISPLAY_NAME:
            raise ServiceError(
                code="already_reviewed",
                message="A moderator has already reviewed your report about this.",
                status_code=409,
            )
        stored.delete()

    target = get_target(key=TargetKey(target_type, target_id))
    check_reportable(user=user, target=target)
    check_daily_limit(user=user)
    report = user.reports.create(
        target_type=target_type,
        target_id=target_id,
        reason=reason,
        reported_name=target.title if target.type == TargetType.DISPLAY_NAME else "",
    )
    set_flag(row=target.row, is_flagged=True)
    if target.type == TargetType.TRACK:
        hide_track_at_threshold(target=target)
    return report


def check_reportable(*, user: User, target: Target) -> None:
    """Refuse a target that user cannot see or that is their own."""
    if target.is_restricted:
        raise create_not_found_error()
    match target.row:
        case Track() if not list_visible_tracks().filter(id=target.id).exists():
            raise create_not_found_error()
        case Artist() if not list_visible_artists().filter(id=target.id).exists():
            raise create_not_found_error()
        case Show():
            get_visible_show(show_id=target.id)
        case Message(parent_type=parent_type, parent_id=parent_id):
            get_readable_parent(user=user, parent_type=parent_type, parent_id=parent_id)
    if target.owner == user:
        raise ServiceError(code="own_content", message="You can't report your own content.")


def check_daily_limit(*, user: User) -> None:
    recent_reports = user.reports.filter(created_at__gt=timezone.now() - timedelta(days=1))
    if recent_reports.count() >= MAX_REPORTS_PER_DAY:
        raise ServiceError(
            code="report_limit_reached",
            message=f"You can send {MAX_REPORTS_PER_DAY} reports a day. Try again tomorrow.",
            status_code=429,
        )


def hide_track_at_threshold(*, target: Target) -> None:
    # The unique_report constraint makes every open report a different account.
    report_count = list_open_reports(key=target.key).count()
    if report_count >= AUTO_HIDE_REPORT_COUNT:
        set_restriction(row=target.row, is_restricted=True)
        log_decision(
            moderator=None,
            target=target,
            action=Action.HIDE,
            reason=AUTO_HIDE_REASON,
            report_count=report_count,
        )


def erase_moderation_text(*, user: User) -> None:
    """Erase the reasons that user wrote or was sent, and their name, for account deletion.

    The rows stay, so that a track that these reports hid still reaches a moderator.
    """
    Report.objects.filter(reporter=user).update(reason="")
    list_open_reports(key=TargetKey(TargetType.DISPLAY_NAME, user.id)).update(reported_name="")
    Decision.objects.filter(Q(moderator=user) | Q(owner=user)).update(reason="")
