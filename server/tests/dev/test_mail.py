import pytest
from django.core.mail import send_mail


@pytest.fixture(autouse=True)
def use_inbox_backend(settings, tmp_path):
    settings.EMAIL_BACKEND = "dev.mail.InboxEmailBackend"
    settings.DATA_DIRECTORY = tmp_path


def test_inbox_lists_the_mail_of_one_address_newest_first(client):
    send_mail("First", "", None, ["mara@example.com"])
    send_mail("Second", "", None, ["mara@example.com"])
    send_mail("Other", "", None, ["theo@example.com"])

    results = client.get("/dev/mail", {"to": "Mara@example.com"}).json()["results"]

    assert [result["subject"] for result in results] == ["Second", "First"]


def test_mail_is_printed(capsys):
    send_mail("Subject", "Your code is 123456", None, ["mara@example.com"])

    assert "Your code is 123456" in capsys.readouterr().out
