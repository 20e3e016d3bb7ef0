from collections.abc import Iterable, Iterator
from itertools import islice
from typing import TypeVar

ItemT = TypeVar("ItemT")


def iter_batches(items: Iterable[ItemT], batch_size: int) -> Iterator[list[ItemT]]:
    """Yield lists of up to `batch_size` items, as `itertools.batched` does from Python 3.12."""
    remaining_items = iter(items)
    while batch := list(islice(remaining_items, batch_size)):
        yield batch
