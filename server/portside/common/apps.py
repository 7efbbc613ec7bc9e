from django.apps import AppConfig
from django.db.backends.signals import connection_created
from django.urls import register_converter

from portside.common.write_lock import install_lock_polling


class CommonConfig(AppConfig):
    name = "portside.common"

    def ready(self) -> None:
        from portside.common.converters import IdConverter

        register_converter(IdConverter, "id")
        connection_created.connect(install_lock_polling)
