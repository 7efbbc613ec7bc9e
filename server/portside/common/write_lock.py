"""Waits for SQLite's write lock at a constant interval.

SQLite's own busy handler backs off to 100 ms between attempts. The lock then stays free while
writers sleep, and a request can miss every pause of a batch job.
"""

import sqlite3
import threading
import time
from collections.abc import Callable
from typing import Any

from django.db import OperationalError
from django.db.backends.base.base import BaseDatabaseWrapper

BEGIN_STATEMENT = "BEGIN IMMEDIATE"
POLL_INTERVAL_SECONDS = 0.001

# One thread polls at a time. Many would take the GIL from the thread that holds the write lock.
polling_lock = threading.Lock()


def install_lock_polling(*, connection: BaseDatabaseWrapper, **kwargs: Any) -> None:
    """Receive connection_created, which a wrapper sends again each time it reconnects."""
    if poll_for_write_lock not in connection.execute_wrappers:
        # First in the list, because connection.execute_wrapper() removes the last one on exit.
        connection.execute_wrappers.insert(0, poll_for_write_lock)


def poll_for_write_lock(
    execute: Callable[..., Any], sql: str, params: Any, many: bool, context: dict[str, Any]
) -> Any:
    if sql != BEGIN_STATEMENT:
        return execute(sql, params, many, context)
    connection = context["connection"]
    timeout_seconds = connection.settings_dict["OPTIONS"]["timeout"]
    deadline = time.monotonic() + timeout_seconds
    connection.connection.execute("PRAGMA busy_timeout = 0")
    try:
        with polling_lock:
            return retry_while_busy(lambda: execute(sql, params, many, context), deadline=deadline)
    finally:
        connection.connection.execute(f"PRAGMA busy_timeout = {int(timeout_seconds * 1000)}")


def retry_while_busy(begin_transaction: Callable[[], Any], *, deadline: float) -> Any:
    while True:
        try:
            return begin_transaction()
        except OperationalError as error:
            if not is_busy_error(error) or time.monotonic() >= deadline:
                raise
        time.sleep(POLL_INTERVAL_SECONDS)


def is_busy_error(error: OperationalError) -> bool:
    cause = error.__cause__
    return isinstance(cause, sqlite3.Error) and cause.sqlite_errorname.startswith("SQLITE_BUSY")
