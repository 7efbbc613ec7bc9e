from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime
from threading import Barrier

from django.db import connection
from django.test import Client
from rest_framework.test import APIClient

from portside.accounts.tokens import DEVICE_SESSION_KEY, create_session_token
from tests.factories import DeviceSessionFactory


def create_api_client(user):
    token = create_session_token(session=DeviceSessionFactory(user=user))
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {token}")
    return client


def create_browser_client(user, **client_options):
    """Return a client that is signed in to the website."""
    client = Client(**client_options)
    client.force_login(user)
    session = client.session
    session[DEVICE_SESSION_KEY] = str(DeviceSessionFactory(user=user, platform="web").id)
    session.save()
    return client


def get_error_code(response):
    return response.json()["errors"][0]["code"]


def run_concurrently(functions):
    """Call each function in its own thread. The test needs django_db(transaction=True)."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def parse_time(text):
    return datetime.fromisoformat(text).replace(tzinfo=UTC)
