import pytest
from django.db import connection

from tests.faults.processes import ServerProcess


@pytest.fixture(autouse=True)
def enable_database(transactional_db):
    """Other processes read the rows that a test creates."""


@pytest.fixture
def data_directory(tmp_path):
    """A DATA_DIRECTORY whose database is the test's."""
    (tmp_path / "portside.sqlite3").symlink_to(connection.settings_dict["NAME"])
    return tmp_path


@pytest.fixture
def server(data_directory):
    process = ServerProcess(data_directory=data_directory)
    yield process
    process.close()
