from typing import Any


def create_http_application(*, django_application: Any) -> Any:
    return django_application
