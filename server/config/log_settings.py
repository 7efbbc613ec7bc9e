"""JSON logs on standard error, for Django, Celery and both HTTP servers."""

from typing import Any

# These loggers have handlers of their own, which would write unredacted text.
REDIRECTED_LOGGERS = ["django", "uvicorn.access", "uvicorn.error", "gunicorn.error"]

LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": "portside.operations.log_format.RedactingJsonFormatter"}},
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "json"}},
    "root": {"handlers": ["console"], "level": "INFO"},
    "loggers": {name: {"handlers": ["console"], "propagate": False} for name in REDIRECTED_LOGGERS},
}
