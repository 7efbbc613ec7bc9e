"""Detects an outage of the channel layer.

The Redis pub/sub layer reconnects by itself and tells no consumer, so a socket would stay
open and silently miss events, revocations included. Closing it makes the client reconnect
and refetch.
"""

import asyncio
import logging
from collections.abc import Awaitable, Callable, Iterator
from contextlib import contextmanager

from channels.layers import get_channel_layer
from redis.exceptions import RedisError

logger = logging.getLogger(__name__)

PROBE_INTERVAL_SECONDS = 1
PROBE_TIMEOUT_SECONDS = 10

OutageHandler = Callable[[], Awaitable[None]]


class LayerMonitor:
    """Sends probe messages through the layer while at least one handler is registered."""

    def __init__(self) -> None:
        self.handlers: set[OutageHandler] = set()
        self.task: asyncio.Task[None] | None = None

    @contextmanager
    def register_handler(self, handler: OutageHandler) -> Iterator[None]:
        self.handlers.add(handler)
        if self.task is None:
            self.task = asyncio.create_task(self.report_outages())
        try:
            yield
        finally:
            self.handlers.discard(handler)
            if not self.handlers and self.task is not None:
                self.task.cancel()
                self.task = None

    async def report_outages(self) -> None:
        while True:
            try:
                await send_probes()
            except (RedisError, TimeoutError) as error:
                logger.warning(
                    "Closing %d sockets: the layer failed: %r", len(self.handlers), error
                )
                # The pub/sub layer's flush drops this process's connection and subscription
                # state, which failed commands have left inconsistent. It deletes no Redis data.
                await get_channel_layer().flush()
                for handler in list(self.handlers):
                    await handler()
            await asyncio.sleep(PROBE_INTERVAL_SECONDS)


async def send_probes() -> None:
    """Loop until a probe fails or times out."""
    layer = get_channel_layer()
    channel_name = await layer.new_channel()
    while True:
        # The layer unsubscribes a channel only when a pending receive is cancelled.
        reply = asyncio.ensure_future(layer.receive(channel_name))
        try:
            await asyncio.sleep(PROBE_INTERVAL_SECONDS)
            async with asyncio.timeout(PROBE_TIMEOUT_SECONDS):
                await layer.send(channel_name, {"type": "probe"})
                await reply
        finally:
            reply.cancel()


layer_monitor = LayerMonitor()
