import subprocess
from pathlib import Path
from tempfile import TemporaryDirectory

import pytest


class RedisProcess:
    def __init__(self, directory):
        self.directory = directory
        self.socket_path = Path(directory) / "redis.sock"

    def start(self):
        self.process = subprocess.Popen(
            ["redis-server", "--port", "0", "--save", "", "--unixsocket", self.socket_path],
            cwd=self.directory,
            stdout=subprocess.PIPE,
            text=True,
        )
        assert any("ready to accept connections" in line.lower() for line in self.process.stdout)

    def stop(self):
        self.process.kill()
        self.process.wait()
        self.process.stdout.close()


@pytest.fixture
def redis_process():
    # pytest's tmp_path can exceed the length limit of a Unix socket path.
    with TemporaryDirectory() as directory:
        process = RedisProcess(directory)
        process.start()
        yield process
        process.stop()
