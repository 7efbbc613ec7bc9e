from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from portside.moderation.models import Decision, Report
from portside.moderation.services import erase_moderation_text
from tests.discussions.helpers import create_message, create_talk_post
from tests.factories import ArtistFactory, TrackFactory, UserFactory
from tests.helpers import create_api_client, get_error_code, run_concurrently
from tests.moderation.helpers import (
    TARGET_FACTORIES,
    file_reports,
    is_track_visible,
    list_results,
    send_decision,
    send_report,
)


def search_track_titles(client, query):
    return [track["title"] for track in client.get("/api/v1/search", {"q": query}).json()["tracks"]]


def test_acceptance_10_fifth_report_hides_the_track_from_search(api_client, track):
    file_reports("track", track, count=4)
    other_client = create_api_client(UserFactory())
    assert search_track_titles(other_client, "undertow") == ["Undertow"]

    api_client.post(f"/api/v1/tracks/{track.id}/reports", {"reason": "Sounds generated"})

    assert search_track_titles(other_client, "undertow") == []


@pytest.mark.parametrize("target_type", TARGET_FACTORIES)
def test_every_target_type_can_be_reported(api_client, target_type):
    response = send_report(api_client, target_type, TARGET_FACTORIES[target_type]())

    assert (response.status_code, response.json()["state"]) == (201, "open")


def test_repeated_reports_of_one_account_count_once(api_client, track):
    for _ in range(5):
        send_report(api_client, "track", track)

    assert Report.objects.count() == 1
    assert is_track_visible(track)


@pytest.mark.django_db(transaction=True)
def test_concurrent_reports_hide_the_track_once(track):
    clients = [create_api_client(user) for user in UserFactory.create_batch(8)]

    run_concurrently([partial(send_report, client, "track", track) for client in clients])

    assert not is_track_visible(track)
    assert Decision.objects.get().report_count == 5


def test_automatic_hide_is_broadcast(track, broadcasts, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        file_reports("track", track, count=5)

    [frame] = [frame for group_name, frame in broadcasts if group_name == "catalog"]
    assert frame["data"] == {"trackIds": [str(track.id)], "artistId": str(track.artist_id)}


def test_automatic_hide_notifies_the_artist(track):
    file_reports("track", track, count=5)

    assert track.artist.user.notifications.get().title == "“Undertow” was hidden"


def test_reported_post_is_flagged_and_stays_visible():
    post = create_talk_post()

    file_reports("talkPost", post, count=5)

    post.refresh_from_db()
    assert (post.flagged, post.is_deleted) == (True, False)


@pytest.mark.parametrize(("delay_hours", "expected_status"), [(23, 429), (24, 201)])
def test_an_account_files_ten_reports_a_day(
    api_client, track, time_machine, delay_hours, expected_status
):
    for other_track in TrackFactory.create_batch(10, artist=track.artist):
        send_report(api_client, "track", other_track)
    time_machine.move_to(timezone.now() + timedelta(hours=delay_hours))

    assert send_report(api_client, "track", track).status_code == expected_status


def test_track_cannot_be_reported_again_after_a_dismissal(api_client, moderator_client, track):
    send_report(api_client, "track", track)
    send_decision(moderator_client, "dismiss", "track", track)

    assert get_error_code(send_report(api_client, "track", track)) == "already_reviewed"


def test_dismissed_reports_do_not_count_toward_the_threshold(moderator_client, track):
    file_reports("track", track, count=4)
    send_decision(moderator_client, "dismiss", "track", track)

    file_reports("track", track, count=4)

    assert is_track_visible(track)


def test_own_content_cannot_be_reported(api_client, user):
    response = send_report(api_client, "talkPost", create_talk_post(user=user))

    assert get_error_code(response) == "own_content"


def test_draft_track_cannot_be_reported(api_client):
    assert send_report(api_client, "track", TrackFactory(status="draft")).status_code == 404


def test_non_member_cannot_report_a_crew_post(api_client):
    artist = ArtistFactory()
    message = create_message("crew", artist, user=artist.user)

    assert get_error_code(send_report(api_client, "message", message)) == "crew_only"


def test_erasing_a_reporter_keeps_the_target_in_the_queue(moderator_client, track):
    [report] = file_reports("track", track)

    erase_moderation_text(user=report.reporter)

    [item] = list_results(moderator_client, "queue")
    assert (item["reportCount"], item["reasons"]) == (1, [])
