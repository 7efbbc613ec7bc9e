from datetime import timedelta
from typing import Any

from django.db.models import Model

from dev.seed.accounts import MODERATOR
from dev.seed.context import Definition, SeedContext, load_definitions
from portside.ads.models import SponsorAd
from portside.catalog.models import Track
from portside.discussions.models import Message, TalkPost
from portside.moderation.models import TargetType
from portside.moderation.services.decisions import record_decision
from portside.moderation.services.reports import file_report
from portside.shows.models import Show

REPORT_INTERVAL = timedelta(hours=2)
# The model of each target type, and the field that a case's target is matched against.
TARGET_LOOKUPS: dict[str, tuple[type[Model], str]] = {
    TargetType.TRACK: (Track, "title"),
    TargetType.TALK_POST: (TalkPost, "title"),
    TargetType.MESSAGE: (Message, "body"),
    TargetType.SHOW: (Show, "artist__name"),
    TargetType.AD: (SponsorAd, "sponsor_name"),
}


def schedule_reports(context: SeedContext) -> None:
    for case in load_definitions("reports")["cases"]:
        instant = context.get_past_instant(hours=case["hours_ago"])
        for reporter, reason in case["reports"]:
            context.timeline.schedule(instant, report_target, context, case, reporter, reason)
            instant += REPORT_INTERVAL
        if "decision" in case:
            context.timeline.schedule(instant, decide_case, context, case)


def find_target(case: Definition) -> dict[str, Any]:
    model, field_name = TARGET_LOOKUPS[case["target_type"]]
    row = model._default_manager.filter(**{field_name: case["target"]}).latest("pk")
    return {"target_type": case["target_type"], "target_id": row.pk}


def report_target(context: SeedContext, case: Definition, reporter: str, reason: str) -> None:
    file_report(user=context.users[reporter], reason=reason, **find_target(case))


def decide_case(context: SeedContext, case: Definition) -> None:
    record_decision(moderator=context.users[MODERATOR], **case["decision"], **find_target(case))
