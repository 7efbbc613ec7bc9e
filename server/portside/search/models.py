from django.db import models


class DocumentKind(models.TextChoices):
    ARTIST = "artist"
    ALBUM = "album"
    TRACK = "track"
    PORT = "port"


class SearchEntry(models.Model):
    """One indexed document. Triggers mirror its terms into the FTS5 table search_fts.

    A migration that rebuilds this table drops the triggers and must create them again.
    """

    # Also the FTS5 rowid. Its high bits hold the sort key: see index.get_entry_id.
    id = models.BigIntegerField(primary_key=True)
    kind = models.CharField(max_length=8, choices=DocumentKind)
    document_id = models.BigIntegerField()
    artist_id = models.BigIntegerField(null=True)
    port_id = models.BigIntegerField(null=True)
    terms = models.TextField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["kind", "document_id"], name="unique_search_entry")
        ]
