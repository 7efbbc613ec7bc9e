from collections.abc import Callable

from django.core.exceptions import RequestDataTooBig
from django.http import HttpRequest, HttpResponse, JsonResponse

API_PATH_PREFIX = "/api/"


class ApiErrorMiddleware:
    """Gives the API's error shape to the refusals that Django makes outside a DRF view."""

    def __init__(self, get_response: Callable[[HttpRequest], HttpResponse]) -> None:
        self.get_response = get_response

    def __call__(self, request: HttpRequest) -> HttpResponse:
        if not request.path_info.startswith(API_PATH_PREFIX):
            return self.get_response(request)
        try:
            # Reading the body applies DATA_UPLOAD_MAX_MEMORY_SIZE, whatever the content type.
            _ = request.body
        except RequestDataTooBig:
            return create_error_response(
                code="request_too_large", detail="This request is too large.", status=413
            )

        response = self.get_response(request)
        if response.status_code == 404 and request.resolver_match is None:
            return create_error_response(code="not_found", detail="Not found.", status=404)
        return response


def create_error_response(*, code: str, detail: str, status: int) -> JsonResponse:
    error = {"code": code, "detail": detail, "attr": None}
    return JsonResponse({"type": "client_error", "errors": [error]}, status=status)
