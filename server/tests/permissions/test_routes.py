"""Tries every endpoint and page as every role."""

import re
from datetime import timedelta
from urllib.parse import urlsplit

import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from django.test import Client
from django.urls import URLResolver, get_resolver
from django.utils import timezone
from rest_framework.test import APIClient

from portside.ads.models import SponsorAd
from portside.ads.services import issue_ad_view
from portside.common.months import format_month
from portside.discussions.services import create_post, post_message
from portside.library.models import Download, Playlist
from portside.moderation.models import Report
from portside.uploads.models import Upload
from tests.factories import DeviceSessionFactory, ShowFactory, TrackFactory, UserFactory
from tests.helpers import create_api_client, create_browser_client
from tests.permissions.api_table import API_TABLE
from tests.permissions.page_table import PAGE_TABLE

API_PREFIX = "/api/v1"
REFUSAL_STATUS_CODES = {401, 402, 403, 404}
REFUSAL_REDIRECT_PATHS = {"/sign-in", "/studio/start", "/admin/login/"}


@pytest.fixture
def catalog_ids(owner):
    track = TrackFactory(artist=owner)
    default_storage.save(f"{track.audio_path}/normal.m4a", ContentFile(b"audio"))
    draft_track = TrackFactory(artist=owner, status="draft")
    tomorrow = timezone.now() + timedelta(days=1)
    return {
        "artist": owner.id,
        "port": owner.home_port_id,
        "track": track.id,
        "album": track.album_id,
        "draft_track": draft_track.id,
        "draft_album": draft_track.album_id,
        "early_track": TrackFactory(artist=owner, early_crew_until=tomorrow).id,
        "hidden_track": TrackFactory(artist=owner, hidden=True).id,
        "upload": Upload.objects.create(album=draft_track.album, state="failed").id,
        "show": ShowFactory(artist=owner).id,
    }


@pytest.fixture
def ids(owner, catalog_ids):
    user = owner.user
    bystander = UserFactory()
    device = DeviceSessionFactory(user=user)
    Download.objects.create(device_session=device, track_id=catalog_ids["track"])
    playlist = Playlist.objects.create(user=user, name="Mix")
    playlist.entries.create(track_id=catalog_ids["track"], position=1)
    ad = SponsorAd.objects.create(
        video="ads/1.mp4", duration_sec=15, price_per_view_micros=1, budget_micros=100
    )
    for target_type, target_id in [("track", catalog_ids["hidden_track"]), ("ad", ad.id)]:
        Report.objects.create(reporter=bystander, target_type=target_type, target_id=target_id)
    crew_message = post_message(
        user=user, parent_type="crew", parent_id=owner.id, body="Hi", client_id="first"
    )
    return catalog_ids | {
        "bystander": bystander.id,
        "device": device.id,
        "month": format_month(timezone.now()),
        "playlist": playlist.id,
        "ad": ad.id,
        "ad_view": issue_ad_view(user=user).network_txn_id,
        "post": create_post(user=user, title="Hi", body="Hi", tags=["hi"]).id,
        "crew_message": crew_message.id,
    }


def is_refused(response):
    assert response.status_code < 500
    assert response.status_code != 405
    redirect_path = urlsplit(response.get("Location", "")).path
    return response.status_code in REFUSAL_STATUS_CODES or redirect_path in REFUSAL_REDIRECT_PATHS


def find_allowed_roles(users_by_role, send_request):
    allowed_roles = set()
    for role, user in users_by_role.items():
        # The rollback keeps one role's changes from affecting the next.
        with transaction.atomic():
            if not is_refused(send_request(user)):
                allowed_roles.add(role)
            transaction.set_rollback(True)
    return allowed_roles


@pytest.mark.parametrize("row", API_TABLE, ids=lambda row: row[0])
def test_an_endpoint_allows_exactly_its_roles(row, users_by_role, ids):
    request_line, expected_roles, body = (*row, {})[:3]
    method, path = request_line.format(**ids).split()
    body = {name: value and value.format(**ids) for name, value in body.items()}

    def send_request(user):
        client = create_api_client(user) if user else APIClient()
        return getattr(client, method.lower())(API_PREFIX + path, body or None)

    assert find_allowed_roles(users_by_role, send_request) == expected_roles


@pytest.mark.parametrize("row", PAGE_TABLE, ids=lambda row: row[0])
def test_a_page_allows_exactly_its_roles(row, users_by_role, ids):
    request_line, expected_roles = row
    method, path = request_line.format(**ids).split()

    def send_request(user):
        client = create_browser_client(user) if user else Client()
        return getattr(client, method.lower())(path)

    assert find_allowed_roles(users_by_role, send_request) == expected_roles


def list_routes(patterns, prefix="/"):
    """Yield (path, view). The admin counts as one page, because one check guards all of it."""
    for pattern in patterns:
        path = prefix + re.sub(r"<[^>]+>", "*", str(pattern.pattern))
        if isinstance(pattern, URLResolver) and path != "/admin/":
            yield from list_routes(pattern.url_patterns, path)
        else:
            yield path, pattern.callback


def list_table_requests(table):
    return [re.sub(r"{\w+}", "*", row[0].split("?")[0]).split() for row in table]


def test_every_endpoint_has_a_row():
    routes = list_routes(get_resolver("config.api_urls").url_patterns)
    operations = {
        (method, path)
        for path, view in routes
        for method in ["GET", "POST", "PUT", "PATCH", "DELETE"]
        if hasattr(view.view_class, method.lower())
    }

    assert operations == {(method, path) for method, path in list_table_requests(API_TABLE)}


def test_every_page_has_a_row():
    routes = list_routes(get_resolver("config.urls").url_patterns)
    page_paths = {path for path, _ in routes if not path.startswith(API_PREFIX)}

    assert page_paths == {path for _, path in list_table_requests(PAGE_TABLE)}
