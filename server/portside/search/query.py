"""Reads from the search index."""

from collections.abc import Iterator, Set
from dataclasses import dataclass
from itertools import islice
from typing import Any, NamedTuple, Protocol, TypeVar

from django.db import connection
from django.db.models import QuerySet

from portside.search.normalization import join_words, split_tokens
from portside.search.terms import Field, format_term

QUERY_MAX_LENGTH = 200
# Bounds the cost of one query. Further tokens rarely narrow the result.
MAX_TOKEN_COUNT = 12
PAGE_SIZE = 200
MATCH_SQL = """
    SELECT entry.id, entry.document_id, entry.artist_id, entry.port_id
    FROM search_fts CROSS JOIN search_searchentry AS entry ON entry.id = search_fts.rowid
    WHERE search_fts MATCH %s AND search_fts.rowid > %s
    ORDER BY search_fts.rowid
    LIMIT %s
"""


class Row(Protocol):
    @property
    def id(self) -> int: ...


RowT = TypeVar("RowT", bound=Row)


class Match(NamedTuple):
    entry_id: int
    document_id: int
    artist_id: int | None
    port_id: int | None


@dataclass(frozen=True, kw_only=True)
class Boost:
    """Among equally good matches, lifts the documents of artist_ids, then those of port_id."""

    artist_ids: Set[int] = frozenset()
    port_id: int | None = None

    def get_sort_key(self, match: Match) -> tuple[bool, bool]:
        return match.artist_id not in self.artist_ids, match.port_id != self.port_id


def search_documents(
    *,
    kind: str,
    query: str,
    queryset: QuerySet[Any, RowT],
    limit: int,
    port_id: int | None = None,
    boost: Boost | None = None,
) -> list[RowT]:
    """Return the limit best matches of query that queryset contains, best first.

    port_id restricts the matches to one home port.
    """
    expressions = build_expressions(kind=kind, query=query, port_id=port_id)
    document_ids = iterate_document_ids(expressions=expressions, boost=boost or Boost())
    results: list[RowT] = []
    batch_size = limit
    while len(results) < limit and (batch_ids := list(islice(document_ids, batch_size))):
        rows_by_id = {row.id: row for row in queryset.filter(id__in=batch_ids)}
        results.extend(rows_by_id[row_id] for row_id in batch_ids if row_id in rows_by_id)
        # Doubling keeps the query count low when queryset excludes many matches.
        batch_size *= 2
    return results[:limit]


def build_expressions(*, kind: str, query: str, port_id: int | None) -> list[str]:
    """Return one FTS5 expression for each level of relevance, highest first."""
    tokens = list(dict.fromkeys(split_tokens(query)))[:MAX_TOKEN_COUNT]
    if not tokens:
        return []
    whole_query = join_words(query)

    def quote_term(field: Field, token: str) -> str:
        # Normalization leaves no quotation mark in a token, so input is never FTS5 syntax.
        return f'"{format_term(kind=kind, field=field, token=token)}"'

    def match_prefixes(field: Field) -> str:
        expression = " AND ".join(f"{quote_term(field, token)}*" for token in tokens)
        if tokens == [whole_query]:
            return expression
        return f"({expression}) OR {quote_term(field, whole_query)}*"

    whole_name = quote_term(Field.WHOLE_NAME, whole_query)
    expressions = [
        f"{whole_name} OR {quote_term(Field.WHOLE_ALIAS, whole_query)}",
        f"{whole_name}*",
        match_prefixes(Field.NAME_TOKEN),
        match_prefixes(Field.ANY_TOKEN),
    ]
    if port_id is None:
        return expressions
    port_term = quote_term(Field.PORT_ID, str(port_id))
    return [f"({expression}) AND {port_term}" for expression in expressions]


def iterate_document_ids(*, expressions: list[str], boost: Boost) -> Iterator[int]:
    """Yield each matching document once. boost reorders one page of matches at a time."""
    seen_ids: set[int] = set()
    for expression in expressions:
        for page in iterate_match_pages(expression):
            for match in sorted(page, key=boost.get_sort_key):
                if match.document_id not in seen_ids:
                    seen_ids.add(match.document_id)
                    yield match.document_id


def iterate_match_pages(expression: str) -> Iterator[list[Match]]:
    last_entry_id = -1
    while True:
        with connection.cursor() as cursor:
            cursor.execute(MATCH_SQL, [expression, last_entry_id, PAGE_SIZE])
            page = [Match(*row) for row in cursor.fetchall()]
        yield page
        if len(page) < PAGE_SIZE:
            return
        last_entry_id = page[-1].entry_id
