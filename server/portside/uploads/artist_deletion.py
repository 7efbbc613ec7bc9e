from django.db import transaction

from portside.catalog.audio_files import delete_audio_files
from portside.catalog.models import Artist, ArtistStatus
from portside.catalog.services.artwork import set_artwork
from portside.catalog.services.releases import take_down_tracks
from portside.search.index import remove_document
from portside.search.models import DocumentKind
from portside.uploads.models import Upload
from portside.uploads.originals import delete_uploads


@transaction.atomic
def delete_artist_catalog(*, artist: Artist) -> None:
    """Erase the profile, titles and files of artist. The rows stay, for plays and ledgers."""
    delete_uploads(uploads=Upload.objects.filter(album__artist=artist))
    for track in artist.tracks.all():
        delete_audio_files(audio_path=track.audio_path)
        remove_document(kind=DocumentKind.TRACK, document_id=track.id)
    artist.tracks.update(title="Deleted track", audio_path="")

    for album in artist.albums.all():
        take_down_tracks(album=album)
        set_artwork(owner=album, image_file=None)
        remove_document(kind=DocumentKind.ALBUM, document_id=album.id)
    artist.albums.update(title="Deleted album")

    set_artwork(owner=artist, image_file=None)
    remove_document(kind=DocumentKind.ARTIST, document_id=artist.id)
    artist.name = "Deleted artist"
    artist.bio = ""
    artist.status = ArtistStatus.DELETED
    artist.save(update_fields=["name", "bio", "status"])
