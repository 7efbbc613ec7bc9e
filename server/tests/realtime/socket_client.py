import json
from uuid import uuid4

import pytest
from websockets.exceptions import ConnectionClosed

from portside.common.broadcast import broadcast_event

RECEIVE_TIMEOUT_SECONDS = 30


class SocketClient:
    def __init__(self, connection):
        self.connection = connection

    def send(self, **frame):
        self.connection.send(json.dumps(frame))

    def receive(self):
        return json.loads(self.connection.recv(timeout=RECEIVE_TIMEOUT_SECONDS))

    def request(self, **frame):
        self.send(**frame)
        return self.receive()

    def send_chat(self, channel, body="Hello", **fields):
        """Return the reply. The socket must not be subscribed to channel."""
        fields = {"clientId": uuid4().hex, **fields}
        return self.request(type="chat.send", channel=channel, body=body, **fields)

    def receive_pending_frames(self):
        """Return the frames for every event so far. The socket must be subscribed to "catalog".

        Events arrive in order, so a marker event proves that no earlier one is on its way.
        """
        broadcast_event(channel="catalog", event_type="marker")
        frames = []
        while (frame := self.receive())["type"] != "marker":
            frames.append(frame)
        return frames

    def receive_close_code(self):
        with pytest.raises(ConnectionClosed) as closed:
            self.receive()
        return closed.value.rcvd.code
