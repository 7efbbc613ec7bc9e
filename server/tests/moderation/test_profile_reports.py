"""Reports of display names and artist profiles."""

import pytest

from portside.moderation.models import Report
from portside.profiles.deletion import delete_account
from portside.profiles.services import update_profile
from tests.factories import ArtistFactory, UserFactory
from tests.helpers import get_error_code
from tests.moderation.helpers import file_reports, list_results, send_decision, send_report


@pytest.fixture
def author():
    return UserFactory(display_name="Cheap Tickets")


def test_reported_name_reaches_the_queue(api_client, moderator_client, author):
    send_report(api_client, "displayName", author)

    [item] = list_results(moderator_client, "queue")

    assert item["target"]["title"] == "Cheap Tickets"
    assert item["formerNames"] == []
    assert item["availableActions"] == ["dismiss", "remove", "ban"]


def test_queue_shows_a_name_as_it_was_reported(api_client, moderator_client, author):
    send_report(api_client, "displayName", author)
    update_profile(user=author, display_name="Sam")

    [item] = list_results(moderator_client, "queue")

    assert (item["target"]["title"], item["formerNames"]) == ("Sam", ["Cheap Tickets"])


def test_decision_erases_the_reported_name(api_client, moderator_client, author):
    send_report(api_client, "displayName", author)

    send_decision(moderator_client, "dismiss", "displayName", author)

    assert Report.objects.get().reported_name == ""


def test_account_deletion_erases_the_reported_name(api_client, author):
    send_report(api_client, "displayName", author)

    delete_account(user=author)

    assert Report.objects.get().reported_name == ""


@pytest.mark.parametrize(
    ("action", "expected_name", "is_banned"),
    [("dismiss", "Cheap Tickets", False), ("remove", "", False), ("ban", "", True)],
)
def test_decision_settles_a_name(moderator_client, author, action, expected_name, is_banned):
    file_reports("displayName", author)

    send_decision(moderator_client, action, "displayName", author)

    author.refresh_from_db()
    assert (author.display_name, bool(author.posting_banned_at)) == (expected_name, is_banned)


def test_user_is_told_that_their_name_was_removed(moderator_client, author):
    send_decision(moderator_client, "remove", "displayName", author)

    assert author.notifications.get().title == "A moderator removed your display name"


def test_next_name_can_be_reported_by_the_same_account(api_client, moderator_client, author):
    send_report(api_client, "displayName", author)
    send_decision(moderator_client, "remove", "displayName", author)
    update_profile(user=author, display_name="Cheaper Tickets")

    response = send_report(api_client, "displayName", author)

    assert response.json()["state"] == "open"


def test_name_of_a_banned_user_can_be_reported(api_client, moderator_client, author):
    send_decision(moderator_client, "ban", "user", author)

    assert send_report(api_client, "displayName", author).status_code == 201


def test_blank_name_cannot_be_reported(api_client):
    assert send_report(api_client, "displayName", UserFactory(display_name="")).status_code == 404


def test_own_name_cannot_be_reported(api_client, user):
    assert get_error_code(send_report(api_client, "displayName", user)) == "own_content"


def test_reported_artist_reaches_the_queue_with_their_bio(api_client, moderator_client):
    send_report(api_client, "artist", ArtistFactory(bio="Send me your card number."))

    [item] = list_results(moderator_client, "queue")

    assert item["target"]["text"] == "Send me your card number."
    assert item["availableActions"] == ["dismiss", "suspend"]


def test_deleted_artist_cannot_be_reported(api_client):
    assert send_report(api_client, "artist", ArtistFactory(status="deleted")).status_code == 404
