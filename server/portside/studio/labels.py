"""The status that the studio shows for a track or an album."""

from collections.abc import Sequence
from typing import NamedTuple

from django.utils import timezone

from portside.catalog.models import Track, TrackStatus
from portside.catalog.selectors import is_crew_only


class StatusLabel(NamedTuple):
    text: str
    chip_class: str


LIVE = StatusLabel("Live", "chip-success")
EARLY = StatusLabel("Early for Crew", "")
SCHEDULED = StatusLabel("Scheduled", "")
DRAFT = StatusLabel("Draft", "chip-neutral")
HIDDEN = StatusLabel("Hidden by moderation", "chip-error")
TAKEN_DOWN = StatusLabel("Taken down", "chip-neutral")
MOST_PUBLIC_FIRST = [LIVE, EARLY, SCHEDULED, HIDDEN, TAKEN_DOWN, DRAFT]


def get_track_label(track: Track) -> StatusLabel:
    if track.hidden:
        return HIDDEN
    if track.status == TrackStatus.DRAFT:
        return DRAFT
    if track.status == TrackStatus.TAKEN_DOWN:
        return TAKEN_DOWN
    if track.release_at and track.release_at > timezone.now():
        return SCHEDULED
    return EARLY if is_crew_only(early_crew_until=track.early_crew_until) else LIVE


def get_album_label(tracks: Sequence[Track]) -> StatusLabel:
    return min(map(get_track_label, tracks), key=MOST_PUBLIC_FIRST.index, default=DRAFT)
