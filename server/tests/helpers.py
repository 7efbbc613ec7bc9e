from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

from django.db import connection
from rest_framework.test import APIClient

from portside.accounts.tokens import create_session_token
from tests.factories import DeviceSessionFactory


def create_api_client(user):
    token = create_session_token(session=DeviceSessionFactory(user=user))
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {token}")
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
