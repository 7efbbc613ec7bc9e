from typing import Any
from urllib.parse import urlsplit

from csp.constants import NONE, SELF


def list_s3_origins(*, bucket_name: str, endpoint_url: str) -> list[str]:
    """Return the origins that media URLs redirect to, in path and virtual-host addressing."""
    if not bucket_name:
        return []
    if not endpoint_url:
        return ["https://*.amazonaws.com"]
    scheme, host, *_ = urlsplit(endpoint_url)
    return [f"{scheme}://{host}", f"{scheme}://{bucket_name}.{host}"]


def create_policy(*, media_origins: list[str]) -> dict[str, Any]:
    return {
        "DIRECTIVES": {
            "default-src": [SELF],
            # blob: previews an image that the user has chosen but not uploaded.
            "img-src": [SELF, "blob:", *media_origins],
            "media-src": [SELF, *media_origins],
            "object-src": [NONE],
            "base-uri": [NONE],
            # Browsers apply form-action to the redirect to a payment gateway's checkout.
            "form-action": [SELF, "https:"],
            "frame-ancestors": [NONE],
        }
    }
