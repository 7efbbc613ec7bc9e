from smtplib import SMTPDataError, SMTPRecipientsRefused, SMTPServerDisconnected
from unittest.mock import patch

import pytest

from portside.accounts.models import User
from portside.catalog.models import Artist
from portside.payouts import tasks
from portside.payouts.mail import send_monthly_mail
from portside.payouts.services import close_ledgers
from tests.payouts.helpers import create_paying_listener

SEND_MESSAGES = "django.core.mail.backends.locmem.EmailBackend.send_messages"


@pytest.fixture(autouse=True)
def listener(track_a, set_time):
    listener = create_paying_listener(track_a)
    set_time("2027-02-04")
    close_ledgers()
    return listener


def test_rerun_of_the_close_mails_nobody_twice(
    listener, track_a, mailoutbox, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        tasks.close_ledgers()
        tasks.close_ledgers()

    assert [message.to for message in mailoutbox] == [[track_a.artist.user.email], [listener.email]]


def test_receipt_lists_each_artist_by_their_exact_name(mailoutbox):
    Artist.objects.update(name="Salt & <Choir>")

    send_monthly_mail()

    assert mailoutbox[1].subject == "Where your money went in January 2027"
    assert "Salt & <Choir>: $11.19 for 10 min" in mailoutbox[1].body


def test_statement_has_the_total_and_a_csv_file(mailoutbox):
    send_monthly_mail()

    assert "You earned $11.19 on Portside in January 2027." in mailoutbox[0].body
    assert mailoutbox[0].attachments[0].filename == "portside-2027-01.csv"


def test_deleted_listener_gets_no_receipt(listener, mailoutbox):
    User.objects.filter(id=listener.id).update(email=None)

    send_monthly_mail()

    assert len(mailoutbox) == 1


def test_mail_is_sent_after_the_server_recovers(mailoutbox):
    with (
        patch(SEND_MESSAGES, side_effect=SMTPServerDisconnected),
        pytest.raises(SMTPServerDisconnected),
    ):
        send_monthly_mail()

    send_monthly_mail()

    assert len(mailoutbox) == 2


def test_refused_address_does_not_block_the_others():
    with patch(SEND_MESSAGES, side_effect=[SMTPRecipientsRefused({}), 1]) as send_messages:
        send_monthly_mail()

    assert send_messages.call_count == 2


def test_rejected_message_is_the_only_one_left_for_the_next_run(mailoutbox):
    with patch(SEND_MESSAGES, side_effect=[SMTPDataError(554, b"Rejected"), 1]):
        send_monthly_mail()

    send_monthly_mail()

    [message] = mailoutbox
    assert message.subject == "Your Portside statement for January 2027"
