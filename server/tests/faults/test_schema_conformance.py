"""Schemathesis sends generated requests for every operation of openapi.yaml."""

import subprocess
import sys
from importlib import import_module

import pytest
from django.apps import apps
from django.conf import settings

from portside.common.months import format_month
from portside.discussions.services import create_post, post_message
from portside.library.services.playlists import create_playlist
from portside.moderation.services import file_report
from tests.billing.helpers import create_payment
from tests.factories import CrewFactory, CrewMemberFactory, ShowFactory, TrackFactory, UserFactory
from tests.faults.processes import PROXY_HEADERS, create_auth_headers
from tests.payouts.helpers import create_play

CHECKS = [
    "not_a_server_error",
    "status_code_conformance",
    "content_type_conformance",
    "response_schema_conformance",
]
# These end the session that every other request uses, and take no input.
SESSION_ENDING_OPERATIONS = ["DELETE /me", "DELETE /auth/session"]


@pytest.fixture(autouse=True)
def restore_badges():
    """An earlier transactional test may have flushed the rows that this migration creates."""
    import_module("portside.achievements.migrations.0003_create_badges").create_badges(apps, None)


@pytest.fixture
def moderator():
    return UserFactory(role="moderator")


@pytest.fixture
def existing_ids(moderator):
    """Create one row for each path parameter, so that replies have content to check."""
    track = TrackFactory(artist__home_port=moderator.port)
    artist = track.artist
    show = ShowFactory(artist=artist)
    CrewFactory(artist=artist)
    CrewMemberFactory(artist=artist, user=moderator)
    payment = create_payment(moderator)
    create_play(moderator, track, 600)
    file_report(user=UserFactory(), target_type="track", target_id=track.id, reason="AI")
    message = post_message(
        user=artist.user, parent_type="showChat", parent_id=show.id, body="Hi", client_id="1"
    )
    return {
        "albumId": track.album_id,
        "artistId": artist.id,
        "messageId": message.id,
        "month": format_month(payment.received_at),
        "playlistId": create_playlist(user=moderator, name="Mix").id,
        "portId": moderator.port_id,
        "postId": create_post(user=artist.user, title="Hi", body="Hi", tags=["hi"]).id,
        "showId": show.id,
        "targetId": track.id,
        "trackId": track.id,
        "userId": UserFactory().id,
    }


@pytest.mark.parametrize("uses_existing_ids", [True, False])
def test_replies_match_the_schema(server, moderator, existing_ids, uses_existing_ids, tmp_path):
    parameters = existing_ids if uses_existing_ids else {}
    lines = [f'"path.{name}" = "{value}"' for name, value in parameters.items()]
    (tmp_path / "schemathesis.toml").write_text("\n".join(["[parameters]", *lines]))
    headers = PROXY_HEADERS | create_auth_headers(moderator)
    server.start()

    result = subprocess.run(
        [
            *[sys.executable, "-m", "schemathesis.cli", "run"],
            settings.SERVER_DIRECTORY / "openapi.yaml",
            f"--url={server.api_url}",
            f"--checks={','.join(CHECKS)}",
            "--phases=coverage,fuzzing",
            "--max-examples=10",
            "--seed=1",
            "--suppress-health-check=all",
            *[f"--header={name}: {value}" for name, value in headers.items()],
            *[f"--exclude-name={name}" for name in SESSION_ENDING_OPERATIONS],
        ],
        cwd=tmp_path,
        capture_output=True,
        text=True,
    )

    assert result.returncode == 0, result.stdout + result.stderr
