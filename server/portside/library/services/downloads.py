from django.db import transaction

from portside.accounts.models import DeviceSession, User
from portside.common.errors import ServiceError
from portside.library.access import get_downloadable_track
from portside.library.events import broadcast_library_change
from portside.library.models import Download

MAX_DEVICE_DOWNLOAD_COUNT = 10_000


@transaction.atomic
def save_download(
    *, session: DeviceSession, track_id: int, quality: str, state: str, byte_count: int
) -> None:
    """Record the device's state of a download. Only a new download needs the paid tier."""
    fields = {"quality": quality, "state": state, "bytes": byte_count}
    if not session.downloads.filter(track_id=track_id).update(**fields):
        track = get_downloadable_track(user=session.user, track_id=track_id)
        if session.downloads.count() >= MAX_DEVICE_DOWNLOAD_COUNT:
            raise ServiceError(
                code="download_limit_reached",
                message=f"A device holds up to {MAX_DEVICE_DOWNLOAD_COUNT:,} downloads.",
                status_code=409,
            )
        session.downloads.create(track=track, **fields)
    broadcast_library_change(user_id=session.user_id, resource="downloads")


def remove_download(*, user: User, track_id: int, session: DeviceSession | None = None) -> None:
    """Remove the track from the device of session, or from all of user's if session is None."""
    downloads = Download.objects.filter(device_session__user=user, track_id=track_id)
    if session is not None:
        downloads = downloads.filter(device_session=session)
    deleted_count, _ = downloads.delete()
    if deleted_count:
        broadcast_library_change(user_id=user.id, resource="downloads")
