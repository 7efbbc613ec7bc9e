from concurrent.futures import Executor, Future
from datetime import timedelta
from io import BytesIO

from dev.seed.accounts import get_or_create_account
from dev.seed.context import PORT_IDS, Definition, SeedContext, get_port, load_definitions
from dev.seed.covers.rendering import Cover, render_cover
from dev.seed.media import StoredAudio, store_track_audio
from portside.catalog.models import Album, Artist
from portside.catalog.services.albums import create_album
from portside.catalog.services.artists import create_artist
from portside.catalog.services.artwork import set_artwork
from portside.catalog.services.releases import publish_album
from portside.catalog.services.tracks import create_track, set_track_audio
from portside.crews.services import enable_crew
from portside.payouts.payout_details import save_payout_details
from portside.streaming.tasks import notify_early_tracks


def list_artist_definitions() -> list[Definition]:
    return [
        {**artist, "port": port_key}
        for port_key in PORT_IDS
        for artist in load_definitions(f"artists_{port_key}")["artists"]
    ]


def schedule_catalog(context: SeedContext, *, pool: Executor) -> None:
    """Start rendering all audio, oldest album first, and schedule each artist and release."""
    artists = list_artist_definitions()
    for artist in artists:
        first_release_days_ago = max(album["days_ago"] for album in artist["albums"])
        joined_at = context.get_past_instant(days=first_release_days_ago + 1)
        context.timeline.schedule(joined_at, register_artist, context, artist)

    releases = [(artist, album) for artist in artists for album in artist["albums"]]
    for artist, album in sorted(releases, key=lambda release: -release[1]["days_ago"]):
        audio_by_title = {
            title: pool.submit(store_track_audio, genre_name=artist["genre"], title=title)
            for title in album["tracks"]
        }
        released_at = context.get_past_instant(days=album["days_ago"])
        context.timeline.schedule(
            released_at, release_album, context, artist["name"], album, audio_by_title
        )


def set_cover(*, owner: Artist | Album, cover: Definition) -> None:
    set_artwork(owner=owner, image_file=BytesIO(render_cover(Cover(**cover))))


def register_artist(context: SeedContext, definition: Definition) -> None:
    name, port_key = definition["name"], definition["port"]
    artist = create_artist(
        user=get_or_create_account(
            context, name=name, port_key=port_key, email=definition.get("email")
        ),
        name=name,
        bio=definition["bio"],
        home_port=get_port(port_key),
        is_human_made=True,
    )
    set_cover(owner=artist, cover=definition["picture"])
    save_payout_details(
        artist=artist,
        account_holder=name,
        account_number=f"DEMO{artist.id:08d}",
        bank_code="DEMOBANK",
    )
    if "crew_price_cents" in definition:
        enable_crew(artist=artist, price_cents=definition["crew_price_cents"])
    context.artists[name] = artist


def release_album(
    context: SeedContext,
    artist_name: str,
    definition: Definition,
    audio_by_title: dict[str, Future[StoredAudio]],
) -> None:
    album = create_album(artist=context.artists[artist_name], title=definition["title"])
    set_cover(owner=album, cover=definition["cover"])
    for title, pending_audio in audio_by_title.items():
        audio = pending_audio.result()
        track = create_track(album=album, title=title)
        set_track_audio(track=track, audio_path=audio.audio_path, duration_sec=audio.duration_sec)

    days_left = definition.get("early_access_days_left")
    early_crew_until = context.now + timedelta(days=days_left) if days_left else None
    publish_album(album=album, is_human_made=True, early_crew_until=early_crew_until)
    if early_crew_until:
        notify_early_tracks()
    context.tracks.update({track.title: track for track in album.tracks.select_related("artist")})
