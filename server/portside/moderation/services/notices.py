"""What the owner of moderated content is told. The notifications app mails these too."""

from django.conf import settings

from portside.moderation.models import Action, Decision, TargetType
from portside.moderation.targets import Target
from portside.notifications.models import NotificationKind
from portside.notifications.services import notify_users

RESTRICTION_TITLES: dict[str, str] = {
    Action.HIDE: "“{title}” was hidden",
    Action.REMOVE: "A moderator removed something you posted",
    Action.SUSPEND: "Your artist profile was suspended",
    Action.BAN: "You can no longer post on Portside",
}
LIFTED_RESTRICTION_TITLES: dict[str, str] = {
    Action.DISMISS: "We reviewed “{title}”, and it stays on Portside",
    Action.UNHIDE: "“{title}” is no longer hidden",
    Action.REINSTATE: "Your artist profile was reinstated",
    Action.UNBAN: "You can post on Portside again",
}
TITLES = RESTRICTION_TITLES | LIFTED_RESTRICTION_TITLES


def format_title(*, action: str, target: Target) -> str:
    if (action, target.type) == (Action.REMOVE, TargetType.DISPLAY_NAME):
        return "A moderator removed your display name"
    return TITLES[action].format(title=target.title)


def notify_owner(*, decision: Decision, target: Target) -> None:
    # An author never learns that a post was reported unless a moderator acts on it.
    if target.owner is None or (decision.action == Action.DISMISS and target.artist is None):
        return
    paragraphs = [decision.reason] if decision.reason else []
    if decision.action in RESTRICTION_TITLES:
        paragraphs.append(
            f"To appeal, email {settings.SUPPORT_EMAIL} and mention case {decision.id}."
        )
    notify_users(
        user_ids=[target.owner.id],
        kind=NotificationKind.MODERATION,
        title=format_title(action=decision.action, target=target),
        body="\n\n".join(paragraphs),
        link_path="inbox",
        dedupe_key=f"decision:{decision.id}",
    )
