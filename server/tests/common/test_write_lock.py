import sqlite3
from contextlib import closing

import pytest
from django.db import OperationalError, connection, transaction

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def lock_holder():
    with closing(sqlite3.connect(connection.settings_dict["NAME"])) as other_connection:
        other_connection.execute("BEGIN IMMEDIATE")
        yield other_connection


def test_a_transaction_begins_once_the_write_lock_is_released(lock_holder, monkeypatch):
    monkeypatch.setattr("portside.common.write_lock.time.sleep", lambda _: lock_holder.rollback())

    with transaction.atomic():
        assert not lock_holder.in_transaction


def test_a_transaction_fails_when_the_timeout_has_passed(lock_holder, monkeypatch):
    monkeypatch.setitem(connection.settings_dict["OPTIONS"], "timeout", 0)

    with pytest.raises(OperationalError, match="database is locked"), transaction.atomic():
        pass


def test_statements_outside_a_transaction_keep_the_configured_timeout():
    with transaction.atomic():
        pass

    [timeout_ms] = connection.cursor().execute("PRAGMA busy_timeout").fetchone()

    assert timeout_ms == connection.settings_dict["OPTIONS"]["timeout"] * 1000
