"""The format of index terms: a kind digit, a field letter, then a normalized token.

FTS5 column filters read the postings of every column. With the kind and the field in the
term, a query reads only postings that can match.
"""

from enum import StrEnum

from portside.search.models import DocumentKind

KIND_CODES: dict[str, int] = {
    DocumentKind.ARTIST: 0,
    DocumentKind.ALBUM: 1,
    DocumentKind.TRACK: 2,
    DocumentKind.PORT: 3,
}


class Field(StrEnum):
    WHOLE_NAME = "w"
    WHOLE_ALIAS = "l"
    NAME_TOKEN = "n"
    ANY_TOKEN = "a"
    PORT_ID = "p"


def format_term(*, kind: str, field: Field, token: str) -> str:
    return f"{KIND_CODES[kind]}{field}{token}"
