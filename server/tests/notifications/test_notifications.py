from datetime import timedelta
from smtplib import SMTPException
from unittest.mock import Mock, patch

import pytest
from django.utils import timezone
from kombu.exceptions import OperationalError

from portside.accounts.services import block_user
from portside.notifications.services import notify_users
from portside.notifications.tasks import send_notification_mail
from tests.factories import UserFactory

# Pushes and tasks run on commit.
pytestmark = pytest.mark.django_db(transaction=True)


def notify_user(user, **overrides):
    defaults = {"kind": "reply", "title": "Title", "link_path": "shows/1", "dedupe_key": "key"}
    return notify_users(user_ids=[user.id], **{**defaults, **overrides})


def break_mail_server():
    return patch("portside.accounts.mail.send_mail", side_effect=SMTPException)


def test_inbox_lists_own_notifications_newest_first(user, api_client):
    notify_user(user, title="First", dedupe_key="1")
    notify_user(user, title="Second", dedupe_key="2")
    notify_user(UserFactory())

    results = api_client.get("/api/v1/notifications").json()["results"]

    assert [result["title"] for result in results] == ["Second", "First"]


def test_inbox_query_count_is_constant(user, api_client, django_assert_num_queries):
    for index in range(5):
        notify_user(user, dedupe_key=str(index))

    with django_assert_num_queries(2):
        api_client.get("/api/v1/notifications")


def test_marking_as_read_leaves_newer_notifications_unread(user, api_client):
    [shown] = notify_user(user, dedupe_key="1")
    notify_user(user, dedupe_key="2")

    api_client.post("/api/v1/notifications/read", {"upToId": str(shown.id)})

    assert api_client.get("/api/v1/me").json()["unreadNotificationCount"] == 1


def test_marking_as_read_leaves_other_users_unread(api_client):
    [notification] = notify_user(UserFactory())

    api_client.post("/api/v1/notifications/read", {"upToId": str(notification.id)})

    notification.refresh_from_db()
    assert notification.read_at is None


def test_notification_is_pushed_once_per_dedupe_key(user, broadcasts):
    notify_user(user)
    notify_user(user)

    pushed = [(group_name, frame["type"]) for group_name, frame in broadcasts]
    assert pushed == [(f"account.user.{user.id}", "notification.created")]


def test_muted_kind_is_not_delivered():
    assert notify_user(UserFactory(muted_notification_kinds=["reply"])) == []


def test_blocked_actor_causes_no_notification(user):
    actor = UserFactory()
    block_user(user=user, blocked_user_id=actor.id)

    assert notify_user(user, actor=actor) == []


@pytest.mark.parametrize(
    ("kind", "expected_count"), [("moderation", 1), ("showChange", 1), ("reply", 0)]
)
def test_important_kinds_are_mailed_once(user, mailoutbox, kind, expected_count):
    notify_user(user, kind=kind)
    send_notification_mail()

    assert len(mailoutbox) == expected_count


def test_moderation_mail_has_the_whole_reason(user, mailoutbox):
    reason = "Reason. " * 50

    notify_user(user, kind="moderation", body=reason)

    assert reason in mailoutbox[0].body


def test_user_text_stays_text_in_mail(user, mailoutbox):
    notify_user(user, kind="showChange", title="A & B\nBcc: x", body="<b>Moved</b>")

    assert mailoutbox[0].subject == "A & B Bcc: x"
    assert "<b>Moved</b>" in mailoutbox[0].body
    assert "&lt;b&gt;Moved" in mailoutbox[0].alternatives[0].content


def test_periodic_run_sends_mail_that_the_broker_refused(user, mailoutbox, monkeypatch):
    monkeypatch.setattr(send_notification_mail, "apply_async", Mock(side_effect=OperationalError))
    notify_user(user, kind="moderation")
    assert mailoutbox == []

    send_notification_mail()

    assert mailoutbox[0].to == [user.email]


def test_failed_mail_is_retried_later(user, mailoutbox, time_machine):
    with break_mail_server():
        notify_user(user, kind="moderation")

    time_machine.move_to(timezone.now() + timedelta(minutes=15))
    send_notification_mail()

    assert len(mailoutbox) == 1


def test_retries_stop_after_three_days(user, time_machine):
    with break_mail_server():
        notify_user(user, kind="moderation")

        time_machine.move_to(timezone.now() + timedelta(days=3))
        send_notification_mail()

    assert user.notifications.get().mail_due_at is None
