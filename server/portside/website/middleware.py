from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils.deprecation import MiddlewareMixin

from portside.common.errors import ServiceError


class ServiceErrorMiddleware(MiddlewareMixin):
    """Shows a ServiceError that leaves a page's view as an error page with its status."""

    def process_exception(self, request: HttpRequest, exception: Exception) -> HttpResponse | None:
        if not isinstance(exception, ServiceError):
            return None
        template_name = "404.html" if exception.status_code == 404 else "403.html"
        context = {"reason_text": exception.message}
        return render(request, template_name, context, status=exception.status_code)
