"""Writes to the search index. Visibility is checked at query time, so drafts may be indexed."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from django.db import transaction

from portside.search.models import DocumentKind, SearchEntry
from portside.search.normalization import collect_indexed_tokens, join_words
from portside.search.terms import KIND_CODES, Field, format_term

DOCUMENT_ID_BITS = 40
KIND_BITS = 3


@dataclass(frozen=True, kw_only=True)
class Document:
    document_id: int
    # The name or title.
    text: str
    # Other whole names of the same thing.
    aliases: Sequence[str] = ()
    # Text that a query may mix with the name, such as a track's artist name.
    context: str = ""
    artist_id: int | None = None
    # The artist's home port.
    port_id: int | None = None
    # Orders equally good matches, lowest first; below 2**20. Defaults to the length of text.
    sort_key: int | None = None


def index_document(
    *,
    kind: str,
    document_id: int,
    text: str,
    artist_name: str = "",
    artist_id: int | None = None,
    port_id: int | None = None,
) -> None:
    """Add or replace one artist, album or track. port_id is the artist's home port."""
    document = Document(
        document_id=document_id,
        text=text,
        context=artist_name,
        artist_id=artist_id,
        port_id=port_id,
    )
    index_documents(kind=kind, documents=[document])


def index_documents(*, kind: str, documents: Iterable[Document]) -> None:
    """Add or replace documents of one DocumentKind in bulk."""
    entries = [build_entry(kind=kind, document=document) for document in documents]
    # FTS5 writes a new segment whenever a rowid is lower than the previous one.
    entries.sort(key=lambda entry: entry.id)
    with transaction.atomic():
        document_ids = [entry.document_id for entry in entries]
        SearchEntry.objects.filter(kind=kind, document_id__in=document_ids).delete()
        SearchEntry.objects.bulk_create(entries)


def remove_document(*, kind: str, document_id: int) -> None:
    SearchEntry.objects.filter(kind=kind, document_id=document_id).delete()


def build_entry(*, kind: str, document: Document) -> SearchEntry:
    return SearchEntry(
        id=get_entry_id(kind=kind, document=document),
        kind=DocumentKind(kind),
        document_id=document.document_id,
        artist_id=document.artist_id,
        port_id=document.port_id,
        terms=" ".join(list_terms(kind=kind, document=document)),
    )


def get_entry_id(*, kind: str, document: Document) -> int:
    """Pack (sort key, kind, document ID) into one integer.

    FTS5 returns matches in rowid order without sorting, so a query that matches most of the
    catalog still reads only its best rows.
    """
    sort_key = len(document.text) if document.sort_key is None else document.sort_key
    return (sort_key << KIND_BITS | KIND_CODES[kind]) << DOCUMENT_ID_BITS | document.document_id


def list_terms(*, kind: str, document: Document) -> list[str]:
    name_tokens = collect_indexed_tokens(document.text)
    whole_aliases = {join_words(alias) for alias in document.aliases}
    tokens_by_field = {
        Field.WHOLE_NAME: {join_words(document.text)},
        Field.WHOLE_ALIAS: whole_aliases,
        Field.NAME_TOKEN: name_tokens,
        Field.ANY_TOKEN: name_tokens | whole_aliases | collect_indexed_tokens(document.context),
        Field.PORT_ID: {str(document.port_id)} if document.port_id else set(),
    }
    return [
        format_term(kind=kind, field=field, token=token)
        for field, tokens in tokens_by_field.items()
        for token in sorted(tokens)
        if token
    ]
