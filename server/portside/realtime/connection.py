"""The transport rules of a socket: limits, closing, and outages of the channel layer."""

import logging
import time
from contextlib import suppress
from typing import Any

from channels.generic.websocket import AsyncWebsocketConsumer
from redis.exceptions import RedisError

from portside.realtime.frames import CloseCode, CloseSocketError, parse_frame, render_frame
from portside.realtime.layer_monitor import layer_monitor

logger = logging.getLogger(__name__)

FRAME_WINDOW_SECONDS = 10
MAX_FRAMES_PER_WINDOW = 100


class FrameConsumer(AsyncWebsocketConsumer):
    """A handler ends the connection by raising CloseSocketError."""

    def __init__(self) -> None:
        super().__init__()
        self.is_closed = False
        self.joined_groups: set[str] = set()
        self.window_started_at = time.monotonic()
        self.window_frame_count = 0

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        # The base class sets base_send only after it has reached the channel layer.
        self.base_send = send
        try:
            with layer_monitor.register_handler(self.close_after_outage):
                await super().__call__(scope, receive, send)
        except RedisError as error:
            logger.warning("Closing a socket: the layer failed: %r", error)
            await self.close_after_outage()
        finally:
            with suppress(RedisError):
                await self.set_groups(set())

    async def dispatch(self, message: dict[str, Any]) -> None:
        if self.is_closed and message["type"] != "websocket.disconnect":
            return
        try:
            if message["type"] == "forward.event":
                # The base class first waits for the database thread, which all sockets share.
                await self.forward_event(message)
            else:
                await super().dispatch(message)
        except CloseSocketError as error:
            await self.close_once(error.close_code)

    async def forward_event(self, event: dict[str, Any]) -> None:
        """Handle a message from common.broadcast.broadcast_event."""
        raise NotImplementedError

    async def receive_frame(self, frame: dict[str, Any]) -> None:
        raise NotImplementedError

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        self.count_frame()
        await self.receive_frame(parse_frame(text_data))

    def count_frame(self) -> None:
        now = time.monotonic()
        if now - self.window_started_at >= FRAME_WINDOW_SECONDS:
            self.window_started_at = now
            self.window_frame_count = 0
        self.window_frame_count += 1
        if self.window_frame_count > MAX_FRAMES_PER_WINDOW:
            raise CloseSocketError(CloseCode.TOO_MANY_FRAMES)

    async def send_text(self, text: str) -> None:
        if not self.is_closed:
            # An ASGI server raises OSError when the client has already disconnected.
            with suppress(OSError):
                await self.send(text_data=text)

    async def send_frame(self, **frame: Any) -> None:
        await self.send_text(render_frame(frame))

    async def set_groups(self, group_names: set[str]) -> None:
        previous_names, self.joined_groups = self.joined_groups, group_names
        for group_name in group_names - previous_names:
            await self.channel_layer.group_add(group_name, self.channel_name)
        for group_name in previous_names - group_names:
            await self.channel_layer.group_discard(group_name, self.channel_name)

    async def close_once(self, close_code: CloseCode) -> None:
        if not self.is_closed:
            self.is_closed = True
            with suppress(OSError):
                await self.close(close_code.value)

    async def close_after_outage(self) -> None:
        await self.close_once(CloseCode.TRY_AGAIN_LATER)

    async def disconnect(self, code: int) -> None:
        self.is_closed = True
