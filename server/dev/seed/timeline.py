import heapq
from collections.abc import Callable
from datetime import UTC, datetime
from functools import partial
from itertools import count
from typing import ParamSpec

import time_machine

Parameters = ParamSpec("Parameters")


class Timeline:
    """Runs actions in chronological order, each with the clock set to its instant.

    The services therefore apply their real rules to past activity, and IDs ascend with time.
    """

    def __init__(self, *, end: datetime) -> None:
        self.end = end
        self._queue: list[tuple[datetime, int, Callable[[], object]]] = []
        self._sequence = count()

    def schedule(
        self,
        instant: datetime,
        action: Callable[Parameters, object],
        /,
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> None:
        """Queue action, unless instant is after the end. An action may schedule further ones."""
        if instant <= self.end:
            call: Callable[[], object] = partial(action, *args, **kwargs)
            heapq.heappush(self._queue, (instant, next(self._sequence), call))

    def run(self) -> None:
        with time_machine.travel(self.end.astimezone(UTC), tick=False) as clock:
            while self._queue:
                instant, _, action = heapq.heappop(self._queue)
                # A float timestamp can round to one microsecond before instant.
                clock.move_to(instant.astimezone(UTC))
                action()


def divide_interval(*, start: datetime, end: datetime, instant_count: int) -> list[datetime]:
    """Return instant_count evenly spaced instants strictly between start and end."""
    step = (end - start) / (instant_count + 1)
    return [start + step * (index + 1) for index in range(instant_count)]
