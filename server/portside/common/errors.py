"""The API's one error shape: {"type", "errors": [{"code", "detail", "attr"}]}."""

from collections.abc import Iterator
from contextlib import contextmanager

from django.core.exceptions import ValidationError
from drf_standardized_errors.formatter import ExceptionFormatter
from drf_standardized_errors.types import Error
from rest_framework.exceptions import APIException

from portside.common.camel_case import camelize_name


class ServiceError(APIException):
    """A request that a business rule refuses. Clients branch on code and display message."""

    def __init__(self, *, code: str, message: str, status_code: int = 400) -> None:
        super().__init__(detail=message, code=code)
        self.code = code
        self.message = message
        self.status_code = status_code


class NotFoundError(ServiceError):
    def __init__(self, message: str) -> None:
        super().__init__(code="not_found", message=message, status_code=404)


@contextmanager
def convert_to_validation_error() -> Iterator[None]:
    """Let a form's clean method report the ServiceError of a service's rule."""
    try:
        yield
    except ServiceError as error:
        raise ValidationError(error.message, code=error.code) from error


class CamelCaseExceptionFormatter(ExceptionFormatter):
    def get_errors(self) -> list[Error]:
        errors = super().get_errors()
        for error in errors:
            error.attr = error.attr and camelize_name(error.attr)
        return errors
