"""Who may hear or download a track. Streams and Download rows share these rules."""

from portside.accounts.models import Tier, User
from portside.catalog.models import Track
from portside.catalog.selectors import get_visible_track, is_crew_only
from portside.common.errors import ServiceError
from portside.crews.selectors import has_crew_access


def get_playable_track(*, user: User, track_id: int) -> Track:
    track = get_visible_track(track_id=track_id)
    if is_crew_only(early_crew_until=track.early_crew_until) and not has_crew_access(
        user=user, artist_id=track.artist_id
    ):
        raise ServiceError(
            code="crew_only",
            message=f"This is an early track for {track.artist.name}’s Crew.",
            status_code=403,
        )
    return track


def get_downloadable_track(*, user: User, track_id: int) -> Track:
    track = get_playable_track(user=user, track_id=track_id)
    if user.tier != Tier.PAID:
        raise ServiceError(
            code="paid_tier_required", message="Downloads need the paid tier.", status_code=402
        )
    return track
