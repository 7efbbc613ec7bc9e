from portside.accounts.models import DeviceSession
from portside.billing.services import record_payment, record_refund
from tests.factories import DeviceSessionFactory


def test_the_payment_history_shows_refunds(browser_client, user):
    payment = record_payment(user=user, reference="payment", amount_cents=1599)
    record_refund(payment=payment, reference="refund", amount_cents=800)

    assert "$8.00 refunded" in browser_client.get("/account").text


def test_a_web_view_is_not_listed_beside_its_phone(browser_client, user):
    phone = DeviceSessionFactory(user=user)
    web_view = DeviceSessionFactory(user=user, parent=phone)

    devices = browser_client.get("/account").context["devices"]

    assert phone in devices
    assert web_view not in devices


def test_a_device_can_be_signed_out(browser_client, user):
    phone = DeviceSessionFactory(user=user)

    browser_client.post(f"/account/devices/{phone.id}/revoke")

    assert not DeviceSession.objects.filter(id=phone.id).exists()


def test_another_users_device_cannot_be_signed_out(browser_client):
    phone = DeviceSessionFactory()

    browser_client.post(f"/account/devices/{phone.id}/revoke")

    assert DeviceSession.objects.filter(id=phone.id).exists()


def test_the_export_is_a_json_attachment(browser_client, user):
    response = browser_client.get("/account/export")

    assert response["Content-Disposition"] == 'attachment; filename="portside-data.json"'
    assert response.json()["profile"]["email"] == user.email


def test_the_account_page_is_never_cached(browser_client):
    assert "no-store" in browser_client.get("/account")["Cache-Control"]


def test_deletion_is_refused_without_the_accounts_email(browser_client, user):
    response = browser_client.post("/account/delete", {"email": "other@example.com"})

    user.refresh_from_db()
    assert user.deleted_at is None
    assert "That isn’t the email of this account." in response.text


def test_a_confirmed_deletion_erases_the_account_and_signs_out(browser_client, user):
    response = browser_client.post("/account/delete", {"email": user.email.upper()}, follow=True)

    user.refresh_from_db()
    assert user.email is None
    assert "Your account is deleted." in response.text
    assert response.context["signed_in_user"] is None
