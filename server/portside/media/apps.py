import mimetypes

from django.apps import AppConfig


class MediaConfig(AppConfig):
    name = "portside.media"

    def ready(self) -> None:
        # Starlette and django-storages take Content-Type from mimetypes, whose built-in table
        # lacks this extension.
        mimetypes.add_type("audio/mp4", ".m4a")
