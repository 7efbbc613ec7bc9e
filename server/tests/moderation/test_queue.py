import pytest

from portside.media.signing import read_file_token
from tests.discussions.helpers import create_talk_post
from tests.factories import ShowFactory, TrackFactory
from tests.moderation.helpers import (
    TARGET_FACTORIES,
    create_ad,
    file_reports,
    list_results,
    send_decision,
)


def get_stream_storage_path(client, path):
    url = client.get(f"/api/v1/moderation/{path}/stream").json()["url"]
    return read_file_token(url.split("/")[-2]).storage_path


@pytest.mark.parametrize(
    "path",
    ["queue", "decisions", "restrictions?targetType=user", "tracks/1/stream", "ads/1/stream"],
)
def test_listener_cannot_read_moderation(api_client, path):
    assert api_client.get(f"/api/v1/moderation/{path}").status_code == 403


def test_queue_groups_reports_by_target_oldest_first(moderator_client, track):
    show = ShowFactory(id=track.id)
    file_reports("show", show, reason="Fake")
    file_reports("track", track, reason="Generated")
    file_reports("show", show, reason="Scam")

    items = list_results(moderator_client, "queue")

    assert [(item["target"]["type"], item["reportCount"], item["reasons"]) for item in items] == [
        ("show", 2, ["Fake", "Scam"]),
        ("track", 1, ["Generated"]),
    ]


def test_queue_counts_every_report_and_lists_ten_reasons(moderator_client):
    file_reports("talkPost", create_talk_post(), count=12)

    [item] = list_results(moderator_client, "queue")

    assert (item["reportCount"], len(item["reasons"])) == (12, 10)


def test_queue_previews_the_target(moderator_client, user):
    file_reports("talkPost", create_talk_post(user=user, title="Spare amp", tags=["gear"]))

    [item] = list_results(moderator_client, "queue")

    target = item["target"]
    assert (target["title"], target["text"]) == ("Spare amp", "Free to borrow. #gear")
    assert target["owner"] == {"id": str(user.id), "displayName": user.display_name}


@pytest.mark.parametrize(
    ("target_type", "expected_actions"),
    [
        ("track", ["dismiss", "hide", "suspend"]),
        ("show", ["dismiss", "hide", "suspend"]),
        ("ad", ["dismiss", "hide"]),
        ("talkPost", ["dismiss", "remove", "ban"]),
        ("message", ["dismiss", "remove", "ban"]),
    ],
)
def test_queue_offers_the_actions_of_the_target(moderator_client, target_type, expected_actions):
    file_reports(target_type, TARGET_FACTORIES[target_type]())

    assert list_results(moderator_client, "queue")[0]["availableActions"] == expected_actions


def test_decided_target_leaves_the_queue(moderator_client, track):
    file_reports("track", track, count=2)

    send_decision(moderator_client, "hide", "track", track)

    assert list_results(moderator_client, "queue") == []


@pytest.mark.parametrize("count_per_type", [1, 4])
def test_queue_query_count_is_constant(moderator_client, django_assert_num_queries, count_per_type):
    for target_type, create_target in [*TARGET_FACTORIES.items()] * count_per_type:
        file_reports(target_type, create_target())

    with django_assert_num_queries(9):
        list_results(moderator_client, "queue")


@pytest.mark.parametrize("decision_count", [1, 5])
@pytest.mark.parametrize(("resource", "expected_count"), [("decisions", 3), ("restrictions", 2)])
def test_log_and_restriction_query_counts_are_constant(
    moderator_client, django_assert_num_queries, resource, expected_count, decision_count
):
    for track in TrackFactory.create_batch(decision_count):
        send_decision(moderator_client, "hide", "track", track)

    with django_assert_num_queries(expected_count):
        list_results(moderator_client, resource, targetType="track")


def test_moderator_streams_a_hidden_track(moderator_client, track):
    file_reports("track", track, count=5)

    storage_path = get_stream_storage_path(moderator_client, f"tracks/{track.id}")

    assert storage_path == f"{track.audio_path}/high.m4a"


def test_moderator_streams_a_reported_ad(moderator_client):
    ad = create_ad()
    file_reports("ad", ad)

    assert get_stream_storage_path(moderator_client, f"ads/{ad.id}") == ad.video.name


def test_moderator_cannot_stream_a_draft(moderator_client):
    draft = TrackFactory(status="draft")

    assert moderator_client.get(f"/api/v1/moderation/tracks/{draft.id}/stream").status_code == 404


def test_moderator_cannot_reach_a_draft_by_ruling_on_it(moderator_client):
    draft = TrackFactory(status="draft")

    assert send_decision(moderator_client, "hide", "track", draft).status_code == 404
