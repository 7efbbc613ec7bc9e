"""Writes to the search index. Visibility is checked at query time, so drafts may be indexed."""

import json
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import NamedTuple

from django.db import connection, transaction

from portside.common.batching import iterate_chunks
from portside.search.models import SearchEntry
from portside.search.normalization import collect_indexed_tokens, join_words
from portside.search.terms import KIND_CODES, Field, format_term

DOCUMENT_ID_BITS = 40
KIND_BITS = 3
DELETE_BATCH_SIZE = 900
# FTS5 writes a new segment after every statement and every descending rowid, so a batch is one
# statement over a JSON array of EntryRow values in ascending order.
INSERT_SQL = """
    INSERT INTO search_searchentry (id, kind, document_id, artist_id, port_id, terms)
    SELECT json_extract(value, '$[0]'), json_extract(value, '$[1]'), json_extract(value, '$[2]'),
           json_extract(value, '$[3]'), json_extract(value, '$[4]'), json_extract(value, '$[5]')
    FROM json_each(%s)
"""


class EntryRow(NamedTuple):
    id: int
    kind: str
    document_id: int
    artist_id: int | None
    port_id: int | None
    terms: str


@dataclass(frozen=True, kw_only=True)
class Document:
    document_id: int
    # The name or title.
    text: str
    # Other whole names of the same thing, each normalized by join_words.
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
    rows = sorted(build_entry_row(kind=kind, document=document) for document in documents)
    document_ids = [row.document_id for row in rows]
    with transaction.atomic(), connection.cursor() as cursor:
        # SQLite limits the number of parameters in one statement.
        for batch_ids in iterate_chunks(document_ids, DELETE_BATCH_SIZE):
            SearchEntry.objects.filter(kind=kind, document_id__in=batch_ids).delete()
        cursor.execute(INSERT_SQL, [json.dumps(rows)])


def remove_document(*, kind: str, document_id: int) -> None:
    SearchEntry.objects.filter(kind=kind, document_id=document_id).delete()


def build_entry_row(*, kind: str, document: Document) -> EntryRow:
    return EntryRow(
        id=get_entry_id(kind=kind, document=document),
        kind=kind,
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
    whole_aliases = set(document.aliases)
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
        for token in tokens
        if token
    ]
