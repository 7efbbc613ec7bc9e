"""The JSON frames and close codes of the socket protocol."""

import json
from enum import IntEnum
from typing import Any

from portside.common.camel_case import CamelCaseJsonRenderer

# Fits the longest chat message when every character is an escaped surrogate pair.
MAX_FRAME_LENGTH = 32 * 1024
# The string fields that each type of client frame requires.
REQUIRED_FIELDS = {
    "auth": [],
    "ping": [],
    "subscribe": ["channel"],
    "unsubscribe": ["channel"],
    "chat.send": ["channel", "clientId"],
}


class CloseCode(IntEnum):
    """Clients sign out after SESSION_ENDED, and reconnect after every other code."""

    FRAME_TOO_LARGE = 1009
    TRY_AGAIN_LATER = 1013
    MALFORMED_FRAME = 4400
    SESSION_ENDED = 4401
    AUTH_REQUIRED = 4408
    TOO_MANY_FRAMES = 4429


class CloseSocketError(Exception):
    def __init__(self, close_code: CloseCode) -> None:
        super().__init__(f"The socket must close with {close_code.name}.")
        self.close_code = close_code


def parse_frame(text: str | None) -> dict[str, Any]:
    """Return a client frame that has its REQUIRED_FIELDS. text is None for a binary frame."""
    if text is not None and len(text) > MAX_FRAME_LENGTH:
        raise CloseSocketError(CloseCode.FRAME_TOO_LARGE)
    try:
        frame: dict[str, Any] = json.loads(text or "")
        for field_name in REQUIRED_FIELDS[frame["type"]]:
            # Replies echo these fields, so each must be a string that UTF-8 can encode.
            str.encode(frame[field_name])
    except (KeyError, RecursionError, TypeError, ValueError):
        raise CloseSocketError(CloseCode.MALFORMED_FRAME) from None
    return frame


def render_frame(frame: dict[str, Any]) -> str:
    return CamelCaseJsonRenderer().render(frame).decode()
