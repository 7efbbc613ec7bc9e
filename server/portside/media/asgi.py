"""Serves signed media URLs ahead of Django, which ignores Range and buffers whole files."""

from pathlib import Path
from typing import Any

from django.core import signing
from django.core.files.storage import storages
from django.utils import timezone
from starlette.requests import Request
from starlette.responses import FileResponse, PlainTextResponse, RedirectResponse, Response
from starlette.routing import Route, Router
from storages.backends.s3 import S3Storage

from portside.media.artwork import get_artwork_storage_path
from portside.media.signing import ARTWORK_PIXEL_SIZES, read_artwork_key, read_file_token

ARTWORK_MAX_AGE_SECONDS = 365 * 24 * 60 * 60
# S3 refuses presigned URLs that last longer than seven days.
MAX_REDIRECT_AGE_SECONDS = 6 * 24 * 60 * 60
# A cached redirect must expire before the presigned URL that it points to.
PRESIGNED_URL_MARGIN_SECONDS = 60


def create_http_application(*, django_application: Any) -> Router:
    return Router(
        routes=[
            Route("/media/files/{token}/{file_name}", serve_file),
            Route("/media/artwork/{signed_key}/{size}.jpg", serve_artwork),
        ],
        redirect_slashes=False,
        default=django_application,
    )


def serve_file(request: Request) -> Response:
    try:
        grant = read_file_token(request.path_params["token"])
    except signing.SignatureExpired:
        return PlainTextResponse("This link has expired.", status_code=410)
    except signing.BadSignature:
        return create_not_found_response()
    return create_storage_response(
        storage_path=grant.storage_path,
        cache_scope="private",
        max_age_seconds=int((grant.expires_at - timezone.now()).total_seconds()),
    )


def serve_artwork(request: Request) -> Response:
    size = request.path_params["size"]
    if size not in ARTWORK_PIXEL_SIZES:
        return create_not_found_response()
    try:
        artwork_key = read_artwork_key(request.path_params["signed_key"])
    except signing.BadSignature:
        return create_not_found_response()
    return create_storage_response(
        storage_path=get_artwork_storage_path(artwork_key=artwork_key, size=size),
        cache_scope="public",
        max_age_seconds=ARTWORK_MAX_AGE_SECONDS,
    )


def create_storage_response(
    *, storage_path: str, cache_scope: str, max_age_seconds: int
) -> Response:
    storage = storages["default"]
    if isinstance(storage, S3Storage):
        max_age_seconds = min(max_age_seconds, MAX_REDIRECT_AGE_SECONDS)
        return RedirectResponse(
            storage.url(storage_path, expire=max_age_seconds + PRESIGNED_URL_MARGIN_SECONDS),
            headers={"Cache-Control": f"{cache_scope}, max-age={max_age_seconds}"},
        )

    file_path = Path(storage.path(storage_path))
    if not file_path.is_file():
        return create_not_found_response()
    headers = {
        "Cache-Control": f"{cache_scope}, max-age={max_age_seconds}, immutable",
        "X-Content-Type-Options": "nosniff",
    }
    return FileResponse(file_path, headers=headers)


def create_not_found_response() -> Response:
    return PlainTextResponse("Not found.", status_code=404)
