import time
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from itertools import islice
from typing import TypeVar

from django.conf import settings
from django.db import transaction

Item = TypeVar("Item")

# The number of wide rows that one transaction writes in about 50 ms.
ROW_CHUNK_SIZE = 500


@contextmanager
def batch_transaction() -> Iterator[None]:
    """Run one chunk of a batch job, then pause so that requests can take SQLite's write lock.

    Size each chunk to hold the lock for about 50 ms.
    """
    with transaction.atomic():
        yield
    time.sleep(settings.BATCH_PAUSE_SECONDS)


def iterate_chunks(items: Iterable[Item], size: int = ROW_CHUNK_SIZE) -> Iterator[list[Item]]:
    iterator = iter(items)
    while chunk := list(islice(iterator, size)):
        yield chunk
