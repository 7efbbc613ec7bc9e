"""Tries every socket channel as every role."""

import pytest
from websockets.exceptions import ConnectionClosed

from portside.discussions.models import ParentType
from portside.realtime.access import PRIVATE_CHANNELS, PUBLIC_CHANNELS
from tests.discussions.helpers import create_talk_post
from tests.factories import ShowFactory
from tests.permissions.roles import CREW, SIGNED_IN
from tests.realtime.conftest import (
    enable_database,
    open_socket,
    open_user_socket,
    redis_url,
    server_address,
)

__all__ = ["enable_database", "open_socket", "open_user_socket", "redis_url", "server_address"]

CHANNEL_TABLE = {
    "account": SIGNED_IN,
    "library": SIGNED_IN,
    "catalog": SIGNED_IN,
    "show:{show}": SIGNED_IN,
    "showChat:{show}": SIGNED_IN,
    "talk:{post}": SIGNED_IN,
    "crew:{artist}": CREW,
}


def can_subscribe(client, channel):
    try:
        return client.request(type="subscribe", channel=channel)["type"] == "subscribed"
    except ConnectionClosed:
        return False


@pytest.mark.parametrize(("channel", "expected_roles"), CHANNEL_TABLE.items())
def test_a_channel_allows_exactly_its_roles(
    channel, expected_roles, owner, users_by_role, open_socket, open_user_socket
):
    channel = channel.format(
        show=ShowFactory(artist=owner).id, artist=owner.id, post=create_talk_post().id
    )

    allowed_roles = {
        role
        for role, user in users_by_role.items()
        if can_subscribe(open_user_socket(user) if user else open_socket(), channel)
    }

    assert allowed_roles == expected_roles


def test_every_channel_has_a_row():
    channel_names = {channel.split(":")[0] for channel in CHANNEL_TABLE}

    assert channel_names == PRIVATE_CHANNELS | PUBLIC_CHANNELS | set(ParentType.values)
