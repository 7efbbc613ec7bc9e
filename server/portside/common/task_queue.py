import logging
from typing import TYPE_CHECKING, Any

from django.db import transaction
from kombu.exceptions import OperationalError

if TYPE_CHECKING:
    from celery import Task

logger = logging.getLogger(__name__)


def enqueue_task(task: "Task[Any, Any]", **kwargs: Any) -> None:
    """Queue task after the transaction commits.

    An unreachable broker does not fail the request. Work that must not be lost needs a
    periodic task that finds it in the database.
    """

    def publish_task() -> None:
        try:
            task.apply_async(kwargs=kwargs, retry=False)
        except OperationalError as error:
            logger.warning("Queueing task %s failed: %s", task.name, error)

    transaction.on_commit(publish_task)
