from django.db import transaction

from portside.accounts.models import User
from portside.common.errors import ServiceError
from portside.common.text import clean_text
from portside.moderation.models import (
    DECISION_REASON_MAX_LENGTH,
    Action,
    Decision,
    ReportState,
    TargetType,
)
from portside.moderation.selectors import list_available_actions, list_open_reports
from portside.moderation.services.notices import notify_owner
from portside.moderation.services.restrictions import set_flag, set_restriction
from portside.moderation.targets import Target, TargetKey, get_target

# The state that each restricting action gives to open reports. Other actions lift restrictions.
UPHELD_REPORT_STATES: dict[str, ReportState] = {
    Action.HIDE: ReportState.HIDDEN,
    Action.REMOVE: ReportState.HIDDEN,
    Action.SUSPEND: ReportState.SUSPENDED,
    Action.BAN: ReportState.SUSPENDED,
}


@transaction.atomic
def record_decision(
    *, moderator: User, target_type: str, target_id: int, action: str, reason: str = ""
) -> Decision:
    """Apply action, close the target's open reports, log the decision and notify the owner.

    On a piece of content, suspend and ban restrict both that content and its owner.
    """
    target = get_target(key=TargetKey(target_type, target_id))
    open_reports = list_open_reports(key=target.key)
    report_count = open_reports.count()
    check_decision_allowed(
        moderator=moderator, target=target, action=action, has_open_reports=report_count > 0
    )
    is_restricted = action in UPHELD_REPORT_STATES
    reason = clean_text(
        reason,
        field_name="reason",
        max_length=DECISION_REASON_MAX_LENGTH,
        is_required=is_restricted,
    )

    # A dismissal undoes the automatic hiding of a track, and nothing that others have done.
    if action != Action.DISMISS or target.type == TargetType.TRACK:
        set_restriction(row=target.row, is_restricted=is_restricted)
    owner_row = target.artist if action == Action.SUSPEND else target.owner
    if action in (Action.SUSPEND, Action.BAN) and owner_row and owner_row != target.row:
        set_restriction(row=owner_row, is_restricted=True)
    set_flag(row=target.row, is_flagged=False)
    open_reports.update(
        state=UPHELD_REPORT_STATES.get(action, ReportState.DISMISSED), reported_name=""
    )
    return log_decision(
        moderator=moderator, target=target, action=action, reason=reason, report_count=report_count
    )


def check_decision_allowed(
    *, moderator: User, target: Target, action: str, has_open_reports: bool
) -> None:
    if target.owner == moderator:
        raise ServiceError(
            code="own_content",
            message="Another moderator has to review your own content.",
            status_code=403,
        )
    if action not in list_available_actions(
        moderator=moderator, target=target, has_open_reports=has_open_reports
    ):
        raise ServiceError(
            code="action_unavailable",
            message="That decision doesn't apply here. Another moderator may have just reviewed it.",
            status_code=409,
        )


def log_decision(
    *, moderator: User | None, target: Target, action: str, reason: str, report_count: int
) -> Decision:
    decision = Decision.objects.create(
        moderator=moderator,
        action=action,
        target_type=target.type,
        target_id=target.id,
        owner=target.owner,
        reason=reason,
        report_count=report_count,
    )
    notify_owner(decision=decision, target=target)
    return decision
