"""The socket protocol: authentication, subscriptions, chat and event delivery."""

import asyncio
import json
from datetime import timedelta
from typing import Any

from channels.db import database_sync_to_async
from django.utils import timezone

from portside.accounts.models import DeviceSession
from portside.accounts.services import ACCESS_CHANNEL
from portside.accounts.tokens import find_raw_token_session
from portside.common.broadcast import get_group_name
from portside.realtime.access import (
    ACCOUNT_CHANNEL,
    SocketAccess,
    get_channel_group,
    load_socket_access,
)
from portside.realtime.authentication import find_cookie_session
from portside.realtime.chat import post_chat_frame
from portside.realtime.connection import FrameConsumer
from portside.realtime.frames import CloseCode, CloseSocketError

AUTH_TIMEOUT_SECONDS = 10
MAX_SUBSCRIPTION_COUNT = 20
# Pings reload older access. They are spread over time, whereas one chat message would make
# every subscriber reload at once.
PING_RELOAD_AGE = timedelta(minutes=2)


class EventConsumer(FrameConsumer):
    # Both are set once session_id is.
    user_id: int
    access: SocketAccess

    def __init__(self) -> None:
        super().__init__()
        self.session_id = ""
        self.subscriptions: set[str] = set()
        self.auth_timer: asyncio.Task[None] | None = None

    async def connect(self) -> None:
        await self.accept()
        self.auth_timer = asyncio.create_task(self.close_after_auth_timeout())
        if session := await database_sync_to_async(find_cookie_session)(scope=self.scope):
            await self.start_session(session)

    async def disconnect(self, code: int) -> None:
        self.cancel_auth_timer()
        await super().disconnect(code)

    async def close_after_auth_timeout(self) -> None:
        await asyncio.sleep(AUTH_TIMEOUT_SECONDS)
        await self.close_once(CloseCode.AUTH_REQUIRED)

    def cancel_auth_timer(self) -> None:
        if self.auth_timer is not None:
            self.auth_timer.cancel()

    async def receive_frame(self, frame: dict[str, Any]) -> None:
        if frame["type"] != "auth" and not self.session_id:
            raise CloseSocketError(CloseCode.AUTH_REQUIRED)
        match frame["type"]:
            case "auth":
                await self.authenticate_token(frame.get("token"))
            case "ping":
                if timezone.now() >= self.access.loaded_at + PING_RELOAD_AGE:
                    await self.reload_access()
                await self.send_frame(type="pong")
            case "subscribe":
                await self.add_subscription(frame["channel"])
            case "unsubscribe":
                self.subscriptions.discard(frame["channel"])
                await self.update_groups()
            case "chat.send":
                post_frame = database_sync_to_async(post_chat_frame)
                await self.send_frame(**await post_frame(session_id=self.session_id, frame=frame))

    async def authenticate_token(self, token: object) -> None:
        """A token replaces the cookie's session. Without one, the cookie's session stays."""
        if token is None and self.session_id:
            return
        session = await database_sync_to_async(find_raw_token_session)(raw_token=str(token))
        if session is None:
            raise CloseSocketError(CloseCode.SESSION_ENDED)
        await self.start_session(session)

    async def start_session(self, session: DeviceSession) -> None:
        self.cancel_auth_timer()
        self.session_id = str(session.id)
        self.user_id = session.user_id
        self.subscriptions.clear()
        # Joining first ensures that a revocation is either loaded or announced.
        await self.update_groups()
        await self.reload_access()
        await self.send_frame(type="ready")

    async def add_subscription(self, channel: str) -> None:
        if len(self.subscriptions | {channel}) > MAX_SUBSCRIPTION_COUNT:
            await self.refuse_subscription(channel=channel, code="too_many_subscriptions")
            return
        self.subscriptions.add(channel)
        await self.reload_access()
        if channel in self.subscriptions:
            await self.send_frame(type="subscribed", channel=channel)

    async def refuse_subscription(self, *, channel: str, code: str) -> None:
        self.subscriptions.discard(channel)
        await self.send_frame(type="subscription.refused", channel=channel, data={"code": code})

    async def reload_access(self) -> None:
        access = await database_sync_to_async(load_socket_access)(
            session_id=self.session_id, channels=self.subscriptions
        )
        if access is None:
            raise CloseSocketError(CloseCode.SESSION_ENDED)
        self.access = access
        for channel, code in access.refusal_codes.items():
            await self.refuse_subscription(channel=channel, code=code)
        await self.update_groups()

    async def update_groups(self) -> None:
        """The access and account groups are always joined, because both announce revocations."""
        group_names = {
            get_channel_group(channel=channel, user_id=self.user_id)
            for channel in self.subscriptions | {ACCOUNT_CHANNEL}
        }
        access_group_name = get_group_name(channel=ACCESS_CHANNEL, user_id=self.user_id)
        await self.set_groups(group_names | {access_group_name})

    async def forward_event(self, event: dict[str, Any]) -> None:
        if is_access_change(event) or timezone.now() >= self.access.expires_at:
            await self.reload_access()
        is_blocked = event["author_id"] in self.access.blocked_user_ids
        if event["channel"] in self.subscriptions and not is_blocked:
            await self.send_text(event["text"])


def is_access_change(event: dict[str, Any]) -> bool:
    if event["channel"] == ACCOUNT_CHANNEL:
        return bool(json.loads(event["text"])["type"] == "account.changed")
    return bool(event["channel"] == ACCESS_CHANNEL)
