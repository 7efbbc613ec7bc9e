import time
from collections.abc import Iterator
from contextlib import contextmanager

from django.conf import settings
from django.db import transaction


@contextmanager
def batch_transaction() -> Iterator[None]:
    """Run one chunk of a batch job, then pause so that requests can take SQLite's write lock.

    Size each chunk to hold the lock for about 50 ms.
    """
    with transaction.atomic():
        yield
    time.sleep(settings.BATCH_PAUSE_SECONDS)
