from collections.abc import Iterable, Iterator
from itertools import islice
from typing import TypeVar

Item = TypeVar("Item")

# The number of wide rows that one transaction writes in about 50 ms.
ROW_CHUNK_SIZE = 500


def iterate_chunks(items: Iterable[Item], size: int = ROW_CHUNK_SIZE) -> Iterator[list[Item]]:
    iterator = iter(items)
    while chunk := list(islice(iterator, size)):
        yield chunk
