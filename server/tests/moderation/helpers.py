from portside.ads.models import SponsorAd
from portside.catalog.selectors import list_visible_tracks
from portside.moderation.services import file_report
from tests.discussions.helpers import create_message, create_talk_post
from tests.factories import ShowFactory, TrackFactory, UserFactory


def create_ad():
    return SponsorAd.objects.create(
        sponsor_name="Dock Coffee",
        video="ads/dock.mp4",
        duration_sec=15,
        price_per_view_micros=4000,
        budget_micros=1_000_000,
    )


TARGET_FACTORIES = {
    "track": TrackFactory,
    "show": ShowFactory,
    "ad": create_ad,
    "talkPost": create_talk_post,
    "message": lambda: create_message("showChat", ShowFactory()),
}


def file_reports(target_type, row, *, count=1, reason="Sounds generated"):
    return [
        file_report(user=user, target_type=target_type, target_id=row.id, reason=reason)
        for user in UserFactory.create_batch(count)
    ]


def send_report(client, target_type, row):
    fields = {"targetType": target_type, "targetId": str(row.id), "reason": "Spam"}
    return client.post("/api/v1/reports", fields)


def send_decision(client, action, target_type, row, *, reason="Made by a model."):
    fields = {
        "targetType": target_type,
        "targetId": str(row.id),
        "action": action,
        "reason": reason,
    }
    return client.post("/api/v1/moderation/decisions", fields)


def list_results(client, resource, **query):
    return client.get(f"/api/v1/moderation/{resource}", query).json()["results"]


def is_track_visible(track):
    return list_visible_tracks().filter(id=track.id).exists()
