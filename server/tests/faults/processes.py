"""Server processes with production settings, on the test's own database."""

import os
import signal
import socket
import subprocess
import sys

import httpx
from django.conf import settings

from portside.accounts.tokens import create_session_token
from tests.factories import DeviceSessionFactory

# What the TLS proxy in front of a production server adds.
PROXY_HEADERS = {"X-Forwarded-Proto": "https"}
CELERY_COMMAND = [sys.executable, "-m", "celery", "--app", "config"]


def create_environment(*, data_directory, redis_url=None):
    return os.environ | {
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "DATA_DIRECTORY": str(data_directory),
        "ALLOWED_HOSTS": "127.0.0.1",
        "TRUSTED_PROXY_COUNT": "1",
        "EMAIL_URL": "dummymail://",
        "REDIS_URL": redis_url or settings.REDIS_URL,
        "REDIS_KEY_PREFIX": settings.DATA_DIRECTORY.name,
    }


def run_management_command(*arguments, data_directory):
    return subprocess.run(
        [sys.executable, "manage.py", *arguments],
        cwd=settings.SERVER_DIRECTORY,
        env=create_environment(data_directory=data_directory),
        capture_output=True,
        text=True,
    )


def create_auth_headers(user):
    token = create_session_token(session=DeviceSessionFactory(user=user))
    return {"Authorization": f"Bearer {token}"}


class ServerProcess:
    """gunicorn with several workers. Connections wait in the backlog while it is not running."""

    def __init__(self, *, data_directory):
        self.data_directory = data_directory
        self.log_path = data_directory / "server.log"
        self.listener = socket.create_server(("127.0.0.1", 0))
        self.api_url = f"http://127.0.0.1:{self.listener.getsockname()[1]}/api/v1"
        self.client = httpx.Client(
            base_url=self.api_url, headers=PROXY_HEADERS, timeout=90, trust_env=False
        )

    def start(self, *, redis_url=None, thread_count=1):
        descriptor = self.listener.fileno()
        options = f"--bind fd://{descriptor} --preload --workers 4 --threads {thread_count}"
        # A long URL must reach the application, instead of getting gunicorn's own error page.
        options += " --limit-request-line 0"
        with self.log_path.open("a") as log:
            self.process = subprocess.Popen(
                [sys.executable, "-m", "gunicorn", "config.wsgi", *options.split()],
                cwd=settings.SERVER_DIRECTORY,
                env=create_environment(data_directory=self.data_directory, redis_url=redis_url),
                pass_fds=[descriptor],
                start_new_session=True,
                stdout=log,
                stderr=log,
            )
        self.client.get("/health").raise_for_status()

    def kill(self):
        os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()

    def close(self):
        self.kill()
        self.client.close()
        self.listener.close()


class WorkerProcess:
    """A Celery worker whose broker is the Redis at redis_socket_path."""

    def __init__(self, *, data_directory, redis_socket_path):
        self.log_path = data_directory / "worker.log"
        self.environment = create_environment(
            data_directory=data_directory, redis_url=f"unix://{redis_socket_path}"
        ) | {"CELERY_BROKER_URL": f"redis+socket://{redis_socket_path}", "TMPDIR": data_directory}
        self.process = None

    def start(self, **environment):
        with self.log_path.open("a") as log:
            self.process = subprocess.Popen(
                [*CELERY_COMMAND, "worker", "--concurrency", "1", "--without-mingle"],
                cwd=settings.SERVER_DIRECTORY,
                env=self.environment | environment,
                start_new_session=True,
                stdout=log,
                stderr=log,
            )

    def queue_task(self, task):
        subprocess.run(
            [*CELERY_COMMAND, "call", task.name],
            cwd=settings.SERVER_DIRECTORY,
            env=self.environment,
            capture_output=True,
            check=True,
        )

    def kill(self):
        """Send SIGKILL to the worker and to its pool and ffmpeg processes."""
        if self.process and self.process.returncode is None:
            os.killpg(self.process.pid, signal.SIGKILL)
            self.process.wait()
