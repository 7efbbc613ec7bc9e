from rest_framework import serializers

from portside.catalog.serializers import ArtistReferenceSerializer
from portside.common.serializers import IdField, Serializer
from portside.media.serializers import ArtworkField
from portside.moderation.models import (
    DECISION_REASON_MAX_LENGTH,
    REASON_MAX_LENGTH,
    REPORTABLE_TYPE_CHOICES,
    Action,
    ReportState,
    TargetType,
)
from portside.moderation.selectors import RESTRICTION_FILTERS


class NewTrackReportSerializer(Serializer):
    reason = serializers.CharField(max_length=REASON_MAX_LENGTH)


class NewReportSerializer(NewTrackReportSerializer):
    target_type = serializers.ChoiceField(REPORTABLE_TYPE_CHOICES)
    target_id = IdField()


class ReportSerializer(Serializer):
    id = IdField()
    state = serializers.ChoiceField(ReportState.choices)


class UserReferenceSerializer(Serializer):
    id = IdField()
    display_name = serializers.CharField(allow_blank=True)


class TargetSerializer(Serializer):
    """A preview of what was reported or ruled on."""

    type = serializers.ChoiceField(TargetType.choices)
    id = IdField()
    title = serializers.CharField(allow_blank=True)
    text = serializers.CharField(allow_blank=True)
    artwork = ArtworkField()
    owner = UserReferenceSerializer(allow_null=True)
    artist = ArtistReferenceSerializer(allow_null=True)
    is_restricted = serializers.BooleanField(help_text="Hidden, deleted, suspended or banned.")


class ActionableTargetSerializer(Serializer):
    target = TargetSerializer()
    available_actions = serializers.ListField(
        child=serializers.ChoiceField(Action.choices),
        help_text="Empty for the moderator's own content.",
    )


class QueueItemSerializer(ActionableTargetSerializer):
    report_count = serializers.IntegerField()
    first_reported_at = serializers.DateTimeField()
    reasons = serializers.ListField(child=serializers.CharField())
    former_names = serializers.ListField(
        child=serializers.CharField(),
        help_text="The reported display names that their owner has changed since.",
    )


class RestrictionQuerySerializer(Serializer):
    target_type = serializers.ChoiceField([str(target_type) for target_type in RESTRICTION_FILTERS])


class NewDecisionSerializer(Serializer):
    target_type = serializers.ChoiceField(TargetType.choices)
    target_id = IdField()
    action = serializers.ChoiceField(Action.choices)
    reason = serializers.CharField(
        max_length=DECISION_REASON_MAX_LENGTH,
        required=False,
        allow_blank=True,
        help_text="Sent to the owner. Required for hide, remove, suspend and ban.",
    )


class DecisionSerializer(Serializer):
    id = IdField(source="decision.id")
    action = serializers.ChoiceField(Action.choices, source="decision.action")
    target = TargetSerializer(allow_null=True)
    moderator = UserReferenceSerializer(
        source="decision.moderator", allow_null=True, help_text="Null for an automatic hide."
    )
    reason = serializers.CharField(source="decision.reason", allow_blank=True)
    report_count = serializers.IntegerField(source="decision.report_count")
    created_at = serializers.DateTimeField(source="decision.created_at")


class ReviewMediaSerializer(Serializer):
    url = serializers.CharField()
    expires_at = serializers.DateTimeField()
