import pytest
from django.db import connection

from tests.faults.processes import ServerProcess


@pytest.fixture(autouse=True)
def enable_database(transactional_db):
    """Other processes read the rows that a test creates."""


@pytest.fixture
def server(tmp_path):
    (tmp_path / "portside.sqlite3").symlink_to(connection.settings_dict["NAME"])
    process = ServerProcess(data_directory=tmp_path)
    yield process
    process.close()
