from datetime import timedelta

import pytest
from django.contrib.sessions.models import Session
from django.utils import timezone

from portside.accounts.models import DeviceSession, SignInCode, WebLink
from portside.accounts.sign_in import send_sign_in_code
from portside.accounts.web_links import create_web_link_token
from portside.notifications.models import Notification
from portside.operations.tasks import delete_expired_rows
from portside.staff.models import LoginAttempt
from tests.accounts.helpers import create_browser_client
from tests.factories import DeviceSessionFactory

MODELS = [WebLink, SignInCode, LoginAttempt, DeviceSession, Session, Notification]


def create_one_row_of_each_model():
    session = DeviceSessionFactory()
    create_web_link_token(session=session)
    create_browser_client(session)
    send_sign_in_code(email=session.user.email, client_address="192.0.2.1")
    LoginAttempt.objects.create()
    Notification.objects.create(user=session.user, kind="badge")


@pytest.mark.parametrize(
    ("age", "expected_models"),
    [
        (timedelta(0), MODELS),
        (timedelta(hours=23), [SignInCode, LoginAttempt, DeviceSession, Session, Notification]),
        (timedelta(days=1), [DeviceSession, Session, Notification]),
        (timedelta(days=90), [Notification]),
        (timedelta(days=180), []),
    ],
)
def test_rows_are_deleted_only_after_they_expire(time_machine, age, expected_models):
    create_one_row_of_each_model()
    time_machine.move_to(timezone.now() + age)

    delete_expired_rows()

    assert [model for model in MODELS if model.objects.exists()] == expected_models
