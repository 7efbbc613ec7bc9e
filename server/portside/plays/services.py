from collections.abc import Container, Sequence
from datetime import datetime, timedelta

from django.db import transaction
from django.utils import timezone

from portside.accounts.models import User
from portside.billing.selectors import list_paid_tier_periods
from portside.catalog.models import Track
from portside.plays.batch import PlayBatch
from portside.plays.reports import PlayReport, RejectionCode

MAX_CLOCK_SKEW = timedelta(minutes=5)
MAX_UPLOAD_DELAY = timedelta(days=60)


def record_plays(*, user: User, plays: Sequence[PlayReport]) -> list[RejectionCode | None]:
    """Store plays and update every running total and user.free_seconds_left.

    Return one item for each play: its rejection code, or None if it was accepted. An accepted
    play adds no seconds when it repeats an earlier report or exceeds a limit.
    """
    now = timezone.now()
    # Visibility is not checked: a play counts even if its track was hidden before the upload.
    released_tracks = Track.objects.filter(
        id__in={play.track_id for play in plays}, release_at__lte=now
    )
    tracks = {
        track.id: track
        for track in released_tracks.values_list("id", "artist_id", "duration_sec", named=True)
    }
    codes = [get_rejection_code(play=play, track_ids=tracks, now=now) for play in plays]
    accepted_plays = [play for play, code in zip(plays, codes, strict=True) if code is None]
    if not accepted_plays:
        return codes

    # Limits are spent on the earliest plays, in whatever order the client sent them.
    accepted_plays.sort(key=lambda play: play.started_at)
    paid_periods = list_paid_tier_periods(user=user)
    with transaction.atomic():
        batch = PlayBatch(user=user, paid_periods=paid_periods, reports=accepted_plays)
        for play in accepted_plays:
            track = tracks[play.track_id]
            batch.add_report(
                report=play, artist_id=track.artist_id, duration_sec=track.duration_sec
            )
        batch.save()
    return codes


def get_rejection_code(
    *, play: PlayReport, track_ids: Container[int], now: datetime
) -> RejectionCode | None:
    if play.track_id not in track_ids:
        return RejectionCode.UNKNOWN_TRACK
    if play.started_at > now + MAX_CLOCK_SKEW:
        return RejectionCode.STARTED_IN_FUTURE
    if play.started_at < now - MAX_UPLOAD_DELAY:
        return RejectionCode.STARTED_TOO_LONG_AGO
    return None
