from django.db import connection
from django.test.utils import CaptureQueriesContext


def list_ids(items):
    return [int(item["id"]) for item in items]


def count_queries(client, path):
    # The first request can create the week's challenges.
    client.get(path)
    with CaptureQueriesContext(connection) as queries:
        assert client.get(path).status_code == 200
    return len(queries)
