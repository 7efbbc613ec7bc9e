import os
import secrets
import subprocess
import sys

from django.conf import settings
from django.utils.module_loading import import_string


def run_deploy_check(*, data_directory, **environment):
    return subprocess.run(
        [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"],
        cwd=settings.SERVER_DIRECTORY,
        env={
            "PATH": os.environ["PATH"],
            "DJANGO_SETTINGS_MODULE": "config.settings",
            "DATA_DIRECTORY": str(data_directory),
            **environment,
        },
        capture_output=True,
        text=True,
    )


def test_production_refuses_to_start_without_a_secret_key(tmp_path):
    result = run_deploy_check(data_directory=tmp_path)

    assert result.returncode != 0
    assert "SECRET_KEY" in result.stderr


def test_production_passes_the_deploy_check(tmp_path):
    result = run_deploy_check(data_directory=tmp_path, SECRET_KEY=secrets.token_urlsafe(50))

    assert result.returncode == 0, result.stderr


def test_every_scheduled_name_is_a_task():
    task_names = [entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()]

    assert [import_string(name).name for name in task_names] == task_names
