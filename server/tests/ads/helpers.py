from portside.ads.models import SponsorAd

AD_DURATION_SECONDS = 15


def create_ad(**fields):
    defaults = {
        "sponsor_name": "Harbor Records",
        "video": "ads/harbor.mp4",
        "duration_sec": AD_DURATION_SECONDS,
        "price_per_view_micros": 4000,
        "budget_micros": 1_000_000,
    }
    return SponsorAd.objects.create(**defaults | fields)


def start_view(api_client):
    return api_client.post("/api/v1/ads/views").json()["networkTxnId"]


def verify_view(api_client, network_txn_id):
    return api_client.post("/api/v1/ads/verify", {"networkTxnId": network_txn_id})


def get_unavailable_reason(api_client):
    return api_client.get("/api/v1/ads/availability").json()["reason"]
