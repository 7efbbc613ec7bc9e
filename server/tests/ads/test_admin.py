from django.core.files.uploadedfile import SimpleUploadedFile
from rest_framework.test import APIClient

from dev.ads import generate_video
from portside.ads.models import SponsorAd
from tests.ads.helpers import create_ad, start_view

AD_FIELDS = {"sponsor_name": "Pier Nine", "price_per_view_micros": 4000, "budget_micros": 80_000}


def upload_ad(staff_client, content):
    video = SimpleUploadedFile("pier.mp4", content)
    return staff_client.post("/admin/ads/sponsorad/add/", {**AD_FIELDS, "video": video})


def test_the_duration_is_read_from_the_video_and_rounded_down(staff_client):
    upload_ad(staff_client, generate_video(duration_sec=2.75))

    assert SponsorAd.objects.get().duration_sec == 2


def test_the_stored_video_is_the_uploaded_file(staff_client):
    content = generate_video(duration_sec=1)

    upload_ad(staff_client, content)

    with SponsorAd.objects.get().video.open() as stored_video:
        assert stored_video.read() == content


def test_a_file_that_is_not_a_video_is_refused(staff_client):
    response = upload_ad(staff_client, b"not a video")

    assert "Upload an MP4 file" in response.text


def test_the_budget_cannot_fall_below_what_is_spent_or_reserved(staff_client, api_client):
    ad = create_ad(spent_micros=80_000)
    start_view(api_client)

    response = staff_client.post(f"/admin/ads/sponsorad/{ad.id}/change/", AD_FIELDS)

    assert "84000 is already spent or reserved" in response.text


def test_the_dev_fixture_creates_a_two_second_ad(api_client):
    APIClient().post("/dev/ads", {})

    assert api_client.post("/api/v1/ads/views").json()["durationSec"] == 2


def test_the_change_page_links_to_a_signed_video_url(staff_client):
    response = staff_client.get(f"/admin/ads/sponsorad/{create_ad().id}/change/")

    assert 'href="http://testserver/media/files/' in response.text
