"""Serves each app's static directory in place, so no collectstatic step exists."""

from functools import cache
from typing import Any, TypeVar

from django.conf import settings
from django.contrib.staticfiles.finders import get_finders
from django.contrib.staticfiles.storage import StaticFilesStorage
from servestatic.base import ServeStaticBase

StaticServer = TypeVar("StaticServer", bound=ServeStaticBase)


class CachedUrlStorage(StaticFilesStorage):
    """Joins each URL once. Every page links to more than a dozen static files."""

    @cache  # noqa: B019 (Django keeps one instance for the life of the process.)
    def url(self, name: str | None) -> str:
        return super().url(name)


def create_static_server(server_class: type[StaticServer], *, application: Any) -> StaticServer:
    """Wrap application. ServeStatic's middleware is async only and would slow every request."""
    # File names carry no content hash, so browsers revalidate by ETag.
    server = server_class(application, autorefresh=settings.DEBUG, max_age=0)
    for finder in get_finders():
        for storage in finder.storages.values():  # type: ignore[attr-defined]
            prefix = getattr(storage, "prefix", None) or ""
            server.add_files(storage.location, prefix=f"{settings.STATIC_URL}{prefix}")
    return server
