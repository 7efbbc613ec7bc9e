from django.core.files.storage import default_storage

from dev.seed.context import Definition, SeedContext, load_definitions
from dev.seed.timeline import divide_interval
from portside.accounts.services import create_device_session
from portside.catalog.audio_files import get_audio_storage_path
from portside.catalog.models import AudioQuality
from portside.library.models import DownloadState
from portside.library.services.downloads import save_download
from portside.library.services.likes import like_track
from portside.library.services.playlists import add_playlist_track, create_playlist


def schedule_libraries(context: SeedContext) -> None:
    # Later than the newest release, which the libraries include.
    start = context.get_past_instant(hours=23)
    for library in load_definitions("libraries")["libraries"]:
        titles = library["likes"]
        instants = divide_interval(start=start, end=context.now, instant_count=len(titles))
        for instant, title in zip(instants, titles, strict=True):
            context.timeline.schedule(instant, add_like, context, library["owner"], title)
        context.timeline.schedule(start, create_playlists, context, library)
        if "downloads" in library:
            context.timeline.schedule(start, create_downloads, context, library)


def add_like(context: SeedContext, owner: str, title: str) -> None:
    like_track(user=context.users[owner], track_id=context.tracks[title].id)


def create_playlists(context: SeedContext, library: Definition) -> None:
    user = context.users[library["owner"]]
    for name, titles in library["playlists"].items():
        playlist = create_playlist(user=user, name=name)
        for title in titles:
            track = context.tracks[title]
            add_playlist_track(user=user, playlist_id=playlist.id, track_id=track.id)


def create_downloads(context: SeedContext, library: Definition) -> None:
    """Record downloads on another device, which the website's library lists."""
    user = context.users[library["owner"]]
    session = create_device_session(
        user=user, device_name=f"{user.display_name}’s tablet", platform="android"
    )
    quality = AudioQuality.NORMAL
    for title in library["downloads"]:
        track = context.tracks[title]
        storage_path = get_audio_storage_path(audio_path=track.audio_path, quality=quality)
        save_download(
            session=session,
            track_id=track.id,
            quality=quality,
            state=DownloadState.DONE,
            byte_count=default_storage.size(storage_path),
        )
