from typing import Any

from portside.accounts.tokens import find_active_session
from portside.common.errors import ServiceError
from portside.discussions.serializers import MessageSerializer, NewMessageSerializer
from portside.discussions.services import post_message
from portside.realtime.access import parse_chat_channel
from portside.realtime.frames import CloseCode, CloseSocketError


def post_chat_frame(*, session_id: str, frame: dict[str, Any]) -> dict[str, Any]:
    """Post the message of a chat.send frame, and return the reply to its sender."""
    session = find_active_session(session_id=session_id)
    if session is None:
        raise CloseSocketError(CloseCode.SESSION_ENDED)
    try:
        message = post_message(user=session.user, **validate_chat_frame(frame))
    except ServiceError as error:
        refusal = {"client_id": frame["clientId"], "code": error.code, "detail": error.message}
        return {"type": "chat.refused", "channel": frame["channel"], "data": refusal}
    data = MessageSerializer(message).data
    return {"type": "chat.accepted", "channel": frame["channel"], "data": data}


def validate_chat_frame(frame: dict[str, Any]) -> dict[str, Any]:
    """Apply the rules of POST /messages."""
    parent_type, parent_id = parse_chat_channel(frame["channel"])
    serializer = NewMessageSerializer(
        data={
            "parent_type": parent_type,
            "parent_id": parent_id,
            "thread_id": frame.get("threadId"),
            "body": frame.get("body"),
            "client_id": frame["clientId"],
        }
    )
    if not serializer.is_valid():
        first_error = next(iter(serializer.errors.values()))[0]
        raise ServiceError(code=first_error.code, message=str(first_error))
    return dict(serializer.validated_data)
