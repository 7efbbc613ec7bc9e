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
