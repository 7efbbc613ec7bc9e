import re

import pytest
from django.test import Client

from portside.accounts.models import User
from portside.accounts.web_links import create_web_link_token
from portside.website.browser_names import get_browser_name
from tests.factories import DeviceSessionFactory, UserFactory
from tests.helpers import create_browser_client


def sign_in_with_code(client, mailoutbox, *, email, next_path="/account"):
    response = client.post(f"/sign-in?next={next_path}", {"email": email})
    code = re.search(r"\d{6}", mailoutbox[-1].subject)[0]
    return client.post(response.url, {"code": code})


def test_a_visitor_is_sent_to_sign_in_with_the_page_as_next(client):
    response = client.get("/library/search?q=tide")

    assert response.url == "/sign-in?next=%2Flibrary%2Fsearch%3Fq%3Dtide"


def test_a_correct_code_signs_in_and_opens_next(client, mailoutbox, user):
    response = sign_in_with_code(client, mailoutbox, email=f" {user.email.upper()} ")

    assert response.url == "/account"
    assert user.email in client.get("/account").text


def test_a_new_account_chooses_a_name_before_next(client, mailoutbox):
    name_url = sign_in_with_code(client, mailoutbox, email="new@example.com").url

    response = client.post(name_url, {"name": " Mara "})

    assert response.url == "/account"
    assert User.objects.get(email="new@example.com").display_name == "Mara"


def test_an_account_without_a_name_cannot_skip_choosing_one():
    client = create_browser_client(UserFactory(display_name=""))

    assert client.get("/account").url == "/sign-in/name?next=%2Faccount"


def test_an_invisible_name_is_refused_beside_its_field(browser_client):
    response = browser_client.post("/sign-in/name", {"name": "\u200b"})

    assert response.context["form"].errors == {"name": ["The name can't be empty."]}


def test_a_malformed_code_is_refused_beside_its_field(client, user):
    client.post("/sign-in", {"email": user.email})

    response = client.post("/sign-in/code", {"code": "12"})

    assert response.context["form"].errors == {"code": ["Enter the six digits from the email."]}


def test_resending_mails_another_code(client, mailoutbox, user):
    client.post("/sign-in", {"email": user.email})

    client.post("/sign-in/resend")

    assert [message.to for message in mailoutbox] == [[user.email], [user.email]]


def test_the_throttle_is_explained_on_the_form(client, user):
    for _ in range(5):
        client.post("/sign-in", {"email": user.email})

    response = client.post("/sign-in", {"email": user.email})

    assert "Too many codes were requested" in response.text


def test_an_admin_password_login_is_not_a_website_sign_in(client):
    client.force_login(UserFactory(is_staff=True))

    assert client.get("/account").url.startswith("/sign-in")


def test_signing_out_ends_the_device_session(browser_client, user):
    browser_client.post("/sign-out")

    assert not user.device_sessions.exists()


def test_an_app_link_signs_in_and_opens_next(client, user):
    token = create_web_link_token(session=DeviceSessionFactory(user=user))

    response = client.get("/app-sign-in", {"token": token, "next": "/account"}, follow=True)

    assert user.email in response.text


def test_a_used_app_link_leads_to_the_sign_in(client):
    token = create_web_link_token(session=DeviceSessionFactory())
    Client().get("/app-sign-in", {"token": token})

    response = client.get("/app-sign-in", {"token": token}, follow=True)

    assert "This link has expired" in response.text
    assert response.context["signed_in_user"] is None


@pytest.mark.parametrize(
    "next_path", ["https://example.com", "//example.com", "/\\example.com", "javascript:alert(1)"]
)
def test_next_cannot_leave_the_site(client, next_path):
    token = create_web_link_token(session=DeviceSessionFactory())

    response = client.get("/app-sign-in", {"token": token, "next": next_path})

    assert response.url == "/library"


@pytest.mark.parametrize(
    ("user_agent", "expected"),
    [
        ("(Windows NT 10.0) Chrome/140.0 Safari/537.36 Edg/140.0", "Edge on Windows"),
        ("(Linux; Android 15) Chrome/140.0 Mobile Safari/537.36", "Chrome on Android"),
        ("(iPhone; CPU iPhone OS 18_0 like Mac OS X) Safari/604.1", "Safari on iPhone"),
        ("", "Browser"),
    ],
)
def test_a_browser_is_named_by_its_user_agent(user_agent, expected):
    assert get_browser_name(user_agent=user_agent) == expected
