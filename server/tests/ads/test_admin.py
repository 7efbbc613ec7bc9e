import pytest
from django.contrib.auth.models import Permission
from django.core.files.uploadedfile import SimpleUploadedFile
from django.db import connection
from rest_framework.test import APIClient

from dev.ads import generate_video
from portside.ads import video as video_module
from portside.ads.models import SponsorAd
from tests.ads.helpers import create_ad, start_view
from tests.factories import UserFactory

AD_FIELDS = {"sponsor_name": "Pier Nine", "price": "4", "budget": "0.08"}


def upload_ad(staff_client, content, **fields):
    video = SimpleUploadedFile("pier.mp4", content)
    return staff_client.post("/admin/ads/sponsorad/add/", {**AD_FIELDS, **fields, "video": video})


def test_the_duration_is_read_from_the_video_and_rounded_down(staff_client):
    upload_ad(staff_client, generate_video(duration_sec=2.75))

    assert SponsorAd.objects.get().duration_sec == 2


def test_the_stored_video_is_the_uploaded_file(staff_client):
    content = generate_video(duration_sec=1)

    upload_ad(staff_client, content)

    with SponsorAd.objects.get().video.open() as stored_video:
        assert stored_video.read() == content


def test_the_price_and_budget_are_typed_in_dollars(staff_client):
    upload_ad(staff_client, generate_video(duration_sec=1), price="4.50", budget="$1,000")

    ad = SponsorAd.objects.get()
    assert (ad.price_per_view_micros, ad.budget_micros) == (4500, 1_000_000_000)


def test_unedited_amounts_keep_their_fractions_of_a_cent(staff_client):
    ad = create_ad(price_per_view_micros=4005, budget_micros=84_000)

    response = staff_client.post(f"/admin/ads/sponsorad/{ad.id}/change/", AD_FIELDS)

    ad.refresh_from_db()
    assert response.status_code == 302
    assert (ad.price_per_view_micros, ad.budget_micros) == (4005, 84_000)


def test_staff_who_can_only_view_see_the_price_in_dollars(client):
    viewer = UserFactory(is_staff=True)
    viewer.user_permissions.add(Permission.objects.get(codename="view_sponsorad"))
    client.force_login(viewer)

    assert "$4.00" in client.get(f"/admin/ads/sponsorad/{create_ad().id}/change/").text


@pytest.mark.django_db(transaction=True)
def test_the_video_is_probed_outside_a_transaction(staff_client, monkeypatch):
    probe_video_streams = video_module.probe_video_streams
    transaction_states = []

    def record_probe(*, video):
        transaction_states.append(connection.in_atomic_block)
        return probe_video_streams(video=video)

    monkeypatch.setattr(video_module, "probe_video_streams", record_probe)

    upload_ad(staff_client, generate_video(duration_sec=1))

    assert transaction_states == [False]


def test_a_refused_form_leaves_no_stored_video(staff_client, settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path

    upload_ad(staff_client, generate_video(duration_sec=1), price="free")

    assert list((tmp_path / "ads").iterdir()) == []


def test_a_file_that_is_not_a_video_is_refused(staff_client):
    response = upload_ad(staff_client, b"not a video")

    assert "Upload an MP4 file" in response.text


def test_the_budget_cannot_fall_below_what_is_spent_or_reserved(staff_client, api_client):
    ad = create_ad(spent_micros=80_000)
    start_view(api_client)

    response = staff_client.post(f"/admin/ads/sponsorad/{ad.id}/change/", AD_FIELDS)

    assert "$0.084 is already spent or reserved" in response.text


def test_the_dev_fixture_creates_a_two_second_ad(api_client):
    APIClient().post("/dev/ads", {})

    assert api_client.post("/api/v1/ads/views").json()["durationSec"] == 2


def test_the_change_page_links_to_a_signed_video_url(staff_client):
    response = staff_client.get(f"/admin/ads/sponsorad/{create_ad().id}/change/")

    assert 'href="http://testserver/media/files/' in response.text
