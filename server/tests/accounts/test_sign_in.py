from datetime import timedelta
from functools import partial
from smtplib import SMTPException
from unittest.mock import Mock

import pytest
from django.core import mail
from rest_framework.test import APIClient

from portside.accounts.models import DeviceSession, SignInCode
from tests.factories import UserFactory
from tests.helpers import get_error_code, run_concurrently

EMAIL = "mara@example.com"
DEVICE = {"name": "Pixel 9", "platform": "android", "appVersion": "1.0.0"}


def request_code(email=EMAIL, **headers):
    return APIClient().post("/api/v1/auth/code", {"email": email}, **headers)


def receive_code(email=EMAIL):
    request_code(email)
    return mail.outbox[-1].subject[:6]


def sign_in(code, email=EMAIL, **headers):
    body = {"email": email, "code": code, "device": DEVICE}
    return APIClient().post("/api/v1/auth/session", body, **headers)


def submit_wrong_codes(*, correct_code, attempt_count):
    wrong_code = f"{(int(correct_code) + 1) % 10**6:06d}"
    return [sign_in(wrong_code) for _ in range(attempt_count)]


def test_first_sign_in_creates_a_free_account_with_no_port_name_or_minutes():
    user = sign_in(receive_code()).json()["user"]

    expected = {"tier": "free", "portId": None, "displayName": "", "adMinutesLeft": 0}
    assert {name: user[name] for name in expected} == expected


def test_token_authenticates_api_requests(client):
    token = sign_in(receive_code()).json()["token"]

    response = client.get("/api/v1/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == EMAIL


def test_session_records_the_device():
    sign_in(receive_code())

    device = DeviceSession.objects.values_list("device_name", "platform", "app_version").get()
    assert device == ("Pixel 9", "android", "1.0.0")


def test_address_ignores_letter_case_and_surrounding_spaces():
    user = UserFactory(email=EMAIL)

    response = sign_in(receive_code(" Mara@Example.com "), email="MARA@example.com ")

    assert response.json()["user"]["id"] == str(user.id)


def test_code_may_be_pasted_with_spaces():
    code = receive_code()

    assert sign_in(f" {code[:3]} {code[3:]}\n").status_code == 200


def test_stale_token_does_not_prevent_a_sign_in():
    assert sign_in(receive_code(), HTTP_AUTHORIZATION="Bearer stale").status_code == 200


def test_reply_is_the_same_whether_or_not_the_account_exists():
    UserFactory(email=EMAIL)

    responses = [request_code(EMAIL), request_code("nobody@example.com")]

    assert [(reply.status_code, reply.content) for reply in responses] == [(204, b"")] * 2


def test_mail_has_the_code_as_text_and_as_html():
    code = receive_code()

    assert code in mail.outbox[0].body
    assert code in mail.outbox[0].alternatives[0].content


def test_database_holds_neither_the_code_nor_the_address():
    code = receive_code()

    assert {code, EMAIL, "127.0.0.1"}.isdisjoint(SignInCode.objects.values_list().get())


def test_code_works_once():
    code = receive_code()
    sign_in(code)

    assert get_error_code(sign_in(code)) == "code_expired"


@pytest.mark.django_db(transaction=True)
def test_concurrent_uses_of_one_code_create_one_session():
    responses = run_concurrently([partial(sign_in, receive_code())] * 4)

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 400)])
def test_code_lasts_ten_minutes(time_machine, age_seconds, expected_status):
    time_machine.move_to("2026-05-01T12:00:00Z", tick=False)
    code = receive_code()

    time_machine.shift(age_seconds)

    assert sign_in(code).status_code == expected_status


def test_fifth_attempt_can_succeed():
    code = receive_code()
    refusals = submit_wrong_codes(correct_code=code, attempt_count=4)

    assert {get_error_code(refusal) for refusal in refusals} == {"invalid_code"}
    assert sign_in(code).status_code == 200


def test_five_wrong_attempts_end_the_code():
    code = receive_code()
    submit_wrong_codes(correct_code=code, attempt_count=5)

    assert get_error_code(sign_in(code)) == "too_many_attempts"


def test_new_code_replaces_the_previous_one(monkeypatch):
    generate_code = Mock(side_effect=["111111", "222222"])
    monkeypatch.setattr("portside.accounts.sign_in.get_random_string", generate_code)
    previous_code = receive_code()

    request_code()

    assert get_error_code(sign_in(previous_code)) == "invalid_code"


def test_code_does_not_sign_in_another_address():
    assert sign_in(receive_code(), email="other@example.com").status_code == 400


def test_disabled_account_cannot_sign_in():
    UserFactory(email=EMAIL, is_active=False)

    assert get_error_code(sign_in(receive_code())) == "account_disabled"


def test_mail_failure_is_reported_and_keeps_the_previous_code(monkeypatch):
    previous_code = receive_code()
    monkeypatch.setattr("portside.accounts.mail.send_mail", Mock(side_effect=SMTPException))

    response = request_code()

    assert get_error_code(response) == "mail_unavailable"
    assert sign_in(previous_code).status_code == 200


def test_sixth_code_for_one_address_is_throttled_across_clients():
    responses = [request_code(REMOTE_ADDR=f"192.0.2.{index}") for index in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


def test_address_throttle_ends_after_its_window(time_machine):
    time_machine.move_to("2026-05-01T12:00:00Z")
    for _ in range(5):
        request_code()

    time_machine.shift(timedelta(minutes=16))

    assert request_code().status_code == 204


def test_client_throttle_applies_across_addresses_and_to_that_client_only():
    for index in range(60):
        request_code(f"user{index}@example.com", REMOTE_ADDR="192.0.2.1")

    assert request_code(REMOTE_ADDR="192.0.2.1").status_code == 429
    assert request_code(REMOTE_ADDR="192.0.2.2").status_code == 204
