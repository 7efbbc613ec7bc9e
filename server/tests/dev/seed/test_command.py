from io import StringIO
from unittest.mock import patch

import pytest
from django.core.management import call_command

from dev.seed.demo import is_demo_seeded
from portside.accounts.models import User
from tests.dev.seed.helpers import seed_without_encoding
from tests.factories import ArtistFactory


def test_command_does_nothing_when_the_demo_exists():
    ArtistFactory(user__email="artist@example.com")
    output = StringIO()

    call_command("seed_demo", stdout=output)

    assert output.getvalue() == "The demo data already exists.\n"
    assert User.objects.count() == 1


def test_interrupted_run_is_not_taken_for_a_finished_one():
    with (
        patch("dev.seed.money.record_payment", side_effect=KeyboardInterrupt),
        pytest.raises(KeyboardInterrupt),
    ):
        seed_without_encoding()

    assert not is_demo_seeded()
    assert not User.objects.exists()
