from django.db import connection

from portside.common.batching import batch_transaction

MERGE_SQL = "INSERT INTO search_fts (search_fts, rank) VALUES ('merge', %s)"
MERGE_PAGE_COUNT = 200


def compact_index() -> None:
    """Merge the index into one segment. Until then, FTS5 keeps the terms of removed documents."""
    # A negative count starts a merge of every segment, and a positive one continues it.
    page_count = -MERGE_PAGE_COUNT
    while merge_pages(page_count=page_count):
        page_count = MERGE_PAGE_COUNT


def merge_pages(*, page_count: int) -> bool:
    """Return False if there was nothing to merge, which FTS5 signals by fewer than 2 changes."""
    with batch_transaction(), connection.cursor() as cursor:
        changes_before: int = connection.connection.total_changes
        cursor.execute(MERGE_SQL, [page_count])
        changes_after: int = connection.connection.total_changes
    return changes_after - changes_before >= 2
