from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import time_machine
from django.utils import timezone

from portside.payouts.services import close_ledgers
from tests.factories import TrackFactory
from tests.faults.play_uploads import PlayUploader
from tests.faults.processes import run_management_command
from tests.payouts.helpers import create_paying_listener

MAX_UPLOAD_COUNT = 20_000


def test_a_backup_taken_under_load_passes_the_audit_elsewhere(server, tmp_path):
    track = TrackFactory()
    with time_machine.travel(timezone.now() - timedelta(days=70)):
        create_paying_listener(track)
    close_ledgers()
    uploader = PlayUploader(server=server, track=track, play_count=1)
    server.start()
    restore_directory = tmp_path / "restored"

    with ThreadPoolExecutor(1) as executor:
        backup = executor.submit(
            run_management_command,
            "back_up_database",
            restore_directory / "portside.sqlite3",
            data_directory=server.data_directory,
        )
        for index in range(MAX_UPLOAD_COUNT):
            uploader.upload_play(timezone.now() - timedelta(seconds=index)).raise_for_status()
            if backup.done():
                break
    audit = run_management_command("audit_ledgers", data_directory=restore_directory)

    assert backup.result().returncode == 0, backup.result().stderr
    assert audit.returncode == 0, audit.stderr
    assert "artist lines $11.19" in audit.stdout
