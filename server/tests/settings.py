import atexit
import os
import shutil
import tempfile

os.environ["DATA_DIRECTORY"] = tempfile.mkdtemp(prefix="portside-test-")
atexit.register(shutil.rmtree, os.environ["DATA_DIRECTORY"], ignore_errors=True)

from dev.settings import *  # noqa: E402, F403
from dev.settings import DATA_DIRECTORY, DATABASES  # noqa: E402

# A file, so that concurrency tests see the locking that production has.
DATABASES["default"]["TEST"] = {"NAME": DATA_DIRECTORY / "test.sqlite3"}
DATABASES["default"]["OPTIONS"]["init_command"] += "; PRAGMA synchronous=OFF"
BATCH_PAUSE_SECONDS = 0
# Loading every city would add seconds to each run. tests/ports loads them all.
PORT_MIN_POPULATION = 500_000
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CELERY_TASK_ALWAYS_EAGER = True
CELERY_TASK_EAGER_PROPAGATES = True
