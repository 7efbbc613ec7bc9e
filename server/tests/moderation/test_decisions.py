import pytest

from portside.catalog.models import Artist
from portside.discussions.models import Message
from portside.moderation.models import Decision, Report
from portside.moderation.services import erase_moderation_text
from portside.notifications.models import Notification
from tests.discussions.helpers import create_message, create_talk_post, send_message
from tests.factories import ShowFactory, TrackFactory, UserFactory
from tests.helpers import create_api_client, get_error_code
from tests.moderation.helpers import (
    TARGET_FACTORIES,
    file_reports,
    is_track_visible,
    list_results,
    send_decision,
)


@pytest.mark.parametrize(
    ("action", "expected_state", "is_visible"),
    [("dismiss", "dismissed", True), ("hide", "hidden", False), ("suspend", "suspended", False)],
)
def test_decision_settles_an_automatically_hidden_track(
    moderator_client, track, action, expected_state, is_visible
):
    file_reports("track", track, count=5)

    send_decision(moderator_client, action, "track", track)

    assert {report.state for report in Report.objects.all()} == {expected_state}
    assert is_track_visible(track) == is_visible


def test_suspension_hides_the_other_tracks_of_the_artist(moderator_client, track):
    other_track = TrackFactory(artist=track.artist)

    send_decision(moderator_client, "suspend", "track", track)

    assert not is_track_visible(other_track)


def test_reinstatement_restores_all_but_the_offending_track(moderator_client, track):
    other_track = TrackFactory(artist=track.artist)
    send_decision(moderator_client, "suspend", "track", track)

    send_decision(moderator_client, "reinstate", "artist", track.artist)

    assert (is_track_visible(track), is_track_visible(other_track)) == (False, True)


def test_deleted_artist_cannot_be_brought_back_through_a_suspension(moderator_client):
    artist = TrackFactory(artist__status="deleted").artist

    send_decision(moderator_client, "suspend", "artist", artist)
    send_decision(moderator_client, "reinstate", "artist", artist)

    assert Artist.objects.get(id=artist.id).status == "deleted"


@pytest.mark.parametrize("target_type", ["track", "show", "ad"])
def test_hidden_target_is_listed_until_it_is_unhidden(moderator_client, target_type):
    row = TARGET_FACTORIES[target_type]()
    send_decision(moderator_client, "hide", target_type, row)
    [item] = list_results(moderator_client, "restrictions", targetType=target_type)
    assert (item["target"]["id"], item["availableActions"]) == (str(row.id), ["unhide"])

    send_decision(moderator_client, "unhide", target_type, row)

    assert list_results(moderator_client, "restrictions", targetType=target_type) == []


def test_removal_erases_a_reply_and_the_notification_that_quotes_it(moderator_client):
    reply = create_message("talk", create_talk_post(), body="Abuse")

    send_decision(moderator_client, "remove", "message", reply)

    assert Message.objects.get().body == ""
    assert not Notification.objects.filter(body__contains="Abuse").exists()


def test_dismissal_unflags_a_post_without_telling_its_author(moderator_client, user):
    post = create_talk_post(user=user)
    file_reports("talkPost", post)

    send_decision(moderator_client, "dismiss", "talkPost", post)

    post.refresh_from_db()
    assert (post.flagged, post.is_deleted, user.notifications.count()) == (False, False, 0)


def test_author_is_banned_after_deleting_the_reported_post(moderator_client, api_client, user):
    post = create_talk_post(user=user)
    file_reports("talkPost", post)
    api_client.delete(f"/api/v1/talk/posts/{post.id}")

    send_decision(moderator_client, "ban", "talkPost", post)

    assert get_error_code(send_message(api_client, "show", ShowFactory())) == "posting_banned"


def test_unbanned_user_posts_again(moderator_client, api_client, user):
    send_decision(moderator_client, "ban", "user", user)

    response = send_decision(moderator_client, "unban", "user", user)

    assert response.status_code == 201
    assert send_message(api_client, "show", ShowFactory()).status_code == 201


def test_listener_cannot_decide(api_client, track):
    assert send_decision(api_client, "hide", "track", track).status_code == 403


def test_moderator_cannot_rule_on_their_own_track(moderator_client, moderator):
    track = TrackFactory(artist__user=moderator)
    file_reports("track", track)

    response = send_decision(moderator_client, "dismiss", "track", track)

    assert get_error_code(response) == "own_content"


def test_stale_dismissal_does_not_undo_the_decision_of_another_moderator(moderator_client, track):
    file_reports("track", track)
    send_decision(create_api_client(UserFactory(role="moderator")), "hide", "track", track)

    response = send_decision(moderator_client, "dismiss", "track", track)

    assert (response.status_code, is_track_visible(track)) == (409, False)


def test_restriction_needs_a_reason(moderator_client, track):
    response = send_decision(moderator_client, "hide", "track", track, reason=" ")

    assert get_error_code(response) == "reason_required"


def test_log_names_the_moderator_of_each_decision(moderator_client, moderator, track):
    file_reports("track", track, count=5)
    send_decision(moderator_client, "dismiss", "track", track)

    entries = list_results(moderator_client, "decisions")

    assert [(entry["action"], entry["moderator"]) for entry in entries] == [
        ("dismiss", {"id": str(moderator.id), "displayName": moderator.display_name}),
        ("hide", None),
    ]


def test_artist_is_mailed_the_whole_reason_and_how_to_appeal(
    moderator_client, track, mailoutbox, settings, django_capture_on_commit_callbacks
):
    reason = "x" * 300

    with django_capture_on_commit_callbacks(execute=True):
        send_decision(moderator_client, "hide", "track", track, reason=reason)

    [mail] = mailoutbox
    assert mail.to == [track.artist.user.email]
    assert reason in mail.body
    assert f"To appeal, email {settings.SUPPORT_EMAIL}" in mail.body


def test_artist_is_told_of_a_dismissal(moderator_client, track):
    file_reports("track", track)

    send_decision(moderator_client, "dismiss", "track", track)

    assert "stays on Portside" in track.artist.user.notifications.get().title


def test_erasing_an_owner_erases_the_reason_of_the_decision(moderator_client, track):
    send_decision(moderator_client, "hide", "track", track)

    erase_moderation_text(user=track.artist.user)

    assert Decision.objects.get().reason == ""
