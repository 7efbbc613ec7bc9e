import pytest
from django.contrib.auth.models import Permission
from django.utils import timezone

from tests.factories import UserFactory


def test_staff_find_a_user_by_email(staff_client):
    user = UserFactory(email="mara@example.com")

    response = staff_client.get("/admin/accounts/user/", {"q": "mara@"})

    assert list(response.context["cl"].result_list) == [user]


def test_change_page_shows_the_user(staff_client, user):
    response = staff_client.get(f"/admin/accounts/user/{user.id}/change/")

    assert user.email in response.text


def test_staff_edit_normalizes_the_address(staff_client, user):
    form = {"email": "New@Example.com", "role": "moderator", "is_active": "on"}

    staff_client.post(f"/admin/accounts/user/{user.id}/change/", form)

    user.refresh_from_db()
    assert (user.email, user.role) == ("new@example.com", "moderator")


def test_staff_sign_a_user_out_of_every_device(staff_client, user, api_client):
    form = {"action": "sign_out_users", "_selected_action": [user.id]}

    staff_client.post("/admin/accounts/user/", form)

    assert api_client.get("/api/v1/me").status_code == 401


@pytest.fixture
def support_client(client):
    """Staff who may change users, but are not superusers."""
    support_user = UserFactory(is_staff=True)
    support_user.user_permissions.add(Permission.objects.get(codename="change_user"))
    client.force_login(support_user)
    return client


def test_only_a_superuser_grants_staff_access(support_client, user):
    form = {"email": user.email, "role": "artist", "is_staff": "on", "is_superuser": "on"}

    support_client.post(f"/admin/accounts/user/{user.id}/change/", form)

    user.refresh_from_db()
    assert (user.role, user.is_staff, user.is_superuser) == ("artist", False, False)


def test_only_a_superuser_sets_the_password_of_staff(support_client):
    superuser = UserFactory(is_staff=True, is_superuser=True)

    response = support_client.get(f"/admin/accounts/user/{superuser.id}/password/")

    assert response.status_code == 403


def test_a_deleted_account_cannot_be_changed(staff_client):
    user = UserFactory(deleted_at=timezone.now())

    response = staff_client.post(f"/admin/accounts/user/{user.id}/change/", {"is_active": "on"})

    assert response.status_code == 403
