from django.apps import AppConfig
from django.urls import register_converter


class CommonConfig(AppConfig):
    name = "portside.common"

    def ready(self) -> None:
        from portside.common.converters import IdConverter

        register_converter(IdConverter, "id")
