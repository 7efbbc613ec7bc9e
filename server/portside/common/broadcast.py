import logging
from typing import Any

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction
from redis.exceptions import RedisError

from portside.common.camel_case import CamelCaseJsonRenderer

logger = logging.getLogger(__name__)


def get_group_name(*, channel: str, user_id: int | None = None) -> str:
    """Map a client's channel name to a Channels group name, which cannot contain a colon."""
    group_name = channel.replace(":", ".")
    return group_name if user_id is None else f"{group_name}.user.{user_id}"


def broadcast_event(
    *,
    channel: str,
    event_type: str,
    data: Any = None,
    user_id: int | None = None,
    author_id: int | None = None,
) -> None:
    """Send {type, channel, data} to the subscribers of channel after the transaction commits.

    user_id selects one user's copy of a private channel such as "library". Subscribers who
    blocked author_id do not receive the event. Delivery is best effort, because clients
    refetch over REST when they reconnect.
    """
    frame = {"type": event_type, "channel": channel, "data": data}
    message = {
        "type": "forward.event",
        "channel": channel,
        "author_id": author_id,
        "text": CamelCaseJsonRenderer().render(frame).decode(),
    }
    group_name = get_group_name(channel=channel, user_id=user_id)
    transaction.on_commit(lambda: send_to_group(group_name=group_name, message=message))


def send_to_group(*, group_name: str, message: dict[str, Any]) -> None:
    try:
        async_to_sync(get_channel_layer().group_send)(group_name, message)
    except RedisError as error:
        logger.warning("Broadcast to group %s failed: %s", group_name, error)
