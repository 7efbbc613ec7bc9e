from uuid import uuid4

from portside.discussions.services import create_post, post_message
from tests.factories import UserFactory


def create_talk_post(*, user=None, tags=("gear",), title="Spare amp"):
    return create_post(user=user or UserFactory(), title=title, body="Free to borrow.", tags=tags)


def create_message(parent_type, parent, *, user=None, body="Hello", thread=None):
    return post_message(
        user=user or UserFactory(),
        parent_type=parent_type,
        parent_id=parent.id,
        thread_id=thread and thread.id,
        body=body,
        client_id=uuid4().hex,
    )


def send_message(client, parent_type, parent, **overrides):
    fields = {
        "parentType": parent_type,
        "parentId": str(parent.id),
        "body": "Hello",
        "clientId": uuid4().hex,
    }
    return client.post("/api/v1/messages", fields | overrides)


def request_messages(client, parent_type, parent, **query):
    return client.get(
        "/api/v1/messages", {"parentType": parent_type, "parentId": parent.id, **query}
    )


def list_bodies(client, parent_type, parent, **query):
    page = request_messages(client, parent_type, parent, **query).json()
    return [message["body"] for message in page["results"]]
