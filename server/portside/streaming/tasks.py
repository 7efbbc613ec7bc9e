from itertools import groupby

from celery import shared_task
from django.utils import timezone

from portside.catalog.models import Track
from portside.catalog.selectors import list_visible_tracks
from portside.common.batching import batch_transaction, iterate_chunks
from portside.crews.selectors import list_active_memberships
from portside.notifications.models import NotificationKind
from portside.notifications.services import notify_users

RECIPIENT_CHUNK_SIZE = 200


@shared_task
def notify_early_tracks() -> None:
    """Tell each Crew once about the early tracks that became available, one message an album."""
    tracks = list_visible_tracks().filter(
        early_crew_until__gt=timezone.now(), crew_notified_at=None
    )
    # Sorted here, because ORDER BY would make SQLite skip the partial index on early_crew_until.
    sorted_tracks = sorted(tracks, key=lambda track: (track.album_id, track.position))
    for _, album_tracks in groupby(sorted_tracks, key=lambda track: track.album_id):
        notify_crew(tracks=list(album_tracks))


def notify_crew(*, tracks: list[Track]) -> None:
    first_track = tracks[0]
    artist = first_track.artist
    memberships = list_active_memberships().filter(artist=artist).exclude(user=artist.user_id)
    user_ids = list(memberships.values_list("user_id", flat=True).distinct())
    is_single = len(tracks) == 1
    for recipient_ids in iterate_chunks(user_ids, RECIPIENT_CHUNK_SIZE):
        with batch_transaction():
            notify_users(
                user_ids=recipient_ids,
                kind=NotificationKind.EARLY_TRACK,
                title=f"Early {'track' if is_single else 'tracks'} from {artist.name}",
                body=f"Hear “{first_track.title if is_single else first_track.album.title}” first.",
                link_path=f"crews/{artist.id}",
                dedupe_key=f"earlyTrack:{first_track.id}",
                actor=artist.user,
            )
    Track.objects.filter(id__in=[track.id for track in tracks]).update(
        crew_notified_at=timezone.now()
    )
