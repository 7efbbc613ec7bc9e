from collections.abc import Iterator
from contextlib import contextmanager

from django.contrib import messages
from django.forms import BaseForm
from django.http import HttpRequest

from portside.common.errors import ServiceError


@contextmanager
def add_refusal_to_form(form: BaseForm, *, field_name: str | None = None) -> Iterator[None]:
    """Turn a ServiceError in the block into an error of form, and continue after the block.

    The error goes to the field whose name starts its code ("title_too_long"), else to
    field_name, else above the form.
    """
    try:
        yield
    except ServiceError as error:
        matching_names = (name for name in form.fields if error.code.startswith(f"{name}_"))
        form.add_error(next(matching_names, field_name), error.message)


@contextmanager
def add_refusal_to_messages(request: HttpRequest) -> Iterator[None]:
    """Like add_refusal_to_form, for an action that has no fields and ends in a redirect."""
    try:
        yield
    except ServiceError as error:
        messages.error(request, error.message)
