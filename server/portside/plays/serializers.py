from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from portside.catalog.serializers import TrackSerializer
from portside.common.serializers import IdField, Serializer
from portside.plays.reports import PlayReport, RejectionCode

MAX_PLAYS_PER_UPLOAD = 500
MAX_ECHO_LENGTH = 64


class PlayReportSerializer(Serializer):
    track_id = IdField()
    started_at = serializers.DateTimeField()
    seconds_played = serializers.IntegerField(min_value=0)
    offline = serializers.BooleanField(default=False)
    time_zone = serializers.CharField(
        required=False,
        allow_blank=True,
        allow_null=True,
        help_text="An IANA name. The port's time zone replaces a missing or unknown one.",
    )


@extend_schema_field(PlayReportSerializer(many=True))
class PlayListField(serializers.ListField):
    """Leaves the items unvalidated, so that a malformed one does not fail the request."""


class PlayUploadSerializer(Serializer):
    plays = PlayListField(max_length=MAX_PLAYS_PER_UPLOAD)


class PlayResultSerializer(Serializer):
    track_id = serializers.CharField(allow_null=True)
    started_at = serializers.CharField(allow_null=True)
    status = serializers.ChoiceField(["accepted", "rejected"])
    code = serializers.ChoiceField(RejectionCode.choices, allow_null=True)


class PlayUploadResultSerializer(Serializer):
    results = PlayResultSerializer(
        many=True, help_text="In request order. trackId and startedAt repeat the request's text."
    )
    free_seconds_left = serializers.IntegerField()


class RecentTracksSerializer(Serializer):
    results = TrackSerializer(many=True)
    next = serializers.CharField(allow_null=True)


def parse_play_reports(events: list[Any]) -> dict[int, PlayReport]:
    """Return the well-formed events by their index in events."""
    serializer = PlayReportSerializer()
    reports = {}
    for index, event in enumerate(events):
        try:
            reports[index] = PlayReport(**serializer.run_validation(event))
        except serializers.ValidationError:
            continue
    return reports


def build_play_result(*, event: Any, code: RejectionCode | None) -> dict[str, str | None]:
    return {
        "track_id": get_echo_text(event=event, field_name="track_id"),
        "started_at": get_echo_text(event=event, field_name="started_at"),
        "status": "accepted" if code is None else "rejected",
        "code": code,
    }


def get_echo_text(*, event: Any, field_name: str) -> str | None:
    """Return the field as the client wrote it, or None if it cannot be part of a dedupe key."""
    value = event.get(field_name) if isinstance(event, dict) else None
    if not isinstance(value, str | int):
        return None
    text = str(value)
    return text if text.isascii() and len(text) <= MAX_ECHO_LENGTH else None
