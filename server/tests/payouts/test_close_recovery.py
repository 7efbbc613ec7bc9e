import os
import signal
import subprocess
import sys

import pytest
from django.conf import settings
from django.db import connection

from portside.payouts import close
from portside.payouts.models import MonthlyLedger, PayoutLine, Statement, Transfer
from portside.payouts.services import close_ledgers
from tests.billing.helpers import create_payment
from tests.helpers import parse_time, run_concurrently
from tests.payouts.helpers import create_paying_listener, create_play, get_line_cents, run_command

LISTENER_COUNT = 5

# Runs the close with one listener per transaction, and sends itself SIGKILL inside the third.
KILLED_CLOSE_SCRIPT = """
import os, signal, sys
import django, time_machine
from django.conf import settings

settings.DATABASES["default"]["NAME"] = sys.argv[1]
django.setup()
from portside.payouts import close, models

insert_ledgers = close.insert_ledgers

def insert_then_kill(**kwargs):
    insert_ledgers(**kwargs)
    if models.MonthlyLedger.objects.count() == 3:
        os.kill(os.getpid(), signal.SIGKILL)

close.insert_ledgers = insert_then_kill
close.LINES_PER_TRANSACTION = 1
with time_machine.travel("2027-02-04 00:00 +0000"):
    close.close_due_months()
"""


@pytest.fixture
def listeners(track_a, track_b, set_time, monkeypatch):
    monkeypatch.setattr(close, "LINES_PER_TRANSACTION", 1)
    listeners = [create_paying_listener(track_a) for _ in range(LISTENER_COUNT)]
    for listener in listeners:
        create_play(listener, track_b, 200)
    set_time("2027-02-04")
    return listeners


def assert_january_is_closed_once(listeners):
    for listener in listeners:
        assert get_line_cents(listener, "2027-01") == {"Artist A": 839, "Artist B": 280}
    assert PayoutLine.objects.count() == 2 * LISTENER_COUNT
    expected_cents = [280 * LISTENER_COUNT, 839 * LISTENER_COUNT]
    assert sorted(Statement.objects.values_list("streaming_cents", flat=True)) == expected_cents
    assert sorted(Transfer.objects.values_list("amount_cents", flat=True)) == expected_cents


def test_second_close_changes_nothing(listeners):
    close_ledgers()

    assert close_ledgers() == []
    assert_january_is_closed_once(listeners)


@pytest.mark.django_db(transaction=True)
def test_concurrent_closes_store_each_row_once(listeners):
    run_concurrently([close_ledgers] * 3)

    assert_january_is_closed_once(listeners)


@pytest.mark.django_db(transaction=True)
def test_killed_close_resumes_with_the_same_lines(listeners):
    process = subprocess.run(
        [sys.executable, "-c", KILLED_CLOSE_SCRIPT, str(connection.settings_dict["NAME"])],
        cwd=settings.SERVER_DIRECTORY,
        env={**os.environ, "DJANGO_SETTINGS_MODULE": "dev.settings"},
        check=False,
    )
    assert (process.returncode, MonthlyLedger.objects.count()) == (-signal.SIGKILL, 2)

    close_ledgers()

    assert_january_is_closed_once(listeners)


def test_close_that_failed_before_its_statements_resumes(listeners, monkeypatch):
    def raise_error(*, month):
        raise OSError("disk full")

    with monkeypatch.context() as patch:
        patch.setattr(close, "store_statements", raise_error)
        with pytest.raises(OSError, match="disk full"):
            close_ledgers()

    close_ledgers()

    assert_january_is_closed_once(listeners)


def test_play_and_payment_that_arrive_during_a_close_count_once_in_the_current_month(
    listeners, track_b, set_time, monkeypatch
):
    late_listener = listeners[-1]
    store_ledgers = close.store_ledgers

    def record_late_rows_then_store(*, month):
        create_payment(late_listener, received_at=parse_time("2027-01-30"))
        create_play(late_listener, track_b, 60, started_at=parse_time("2027-01-31"))
        store_ledgers(month=month)

    with monkeypatch.context() as patch:
        patch.setattr(close, "store_ledgers", record_late_rows_then_store)
        close_ledgers()
    set_time("2027-03-04")
    close_ledgers()

    assert get_line_cents(late_listener, "2027-01") == {"Artist A": 839, "Artist B": 280}
    assert get_line_cents(late_listener, "2027-02") == {"Artist B": 1119}
    assert "No differences" in run_command("audit_ledgers")
