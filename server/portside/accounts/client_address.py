from ipaddress import IPv6Address, ip_address, ip_network

from django.http import HttpRequest
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_client_address(request: HttpRequest | Request) -> str:
    """Return the address that throttles count, behind TRUSTED_PROXY_COUNT proxies.

    An IPv6 address is reduced to its network, because one subscriber controls all of it.
    """
    raw_address = BaseThrottle().get_ident(request)  # type: ignore[arg-type]
    try:
        address = ip_address(raw_address)
    except ValueError:
        return raw_address or ""
    if not isinstance(address, IPv6Address):
        return str(address)
    return str(
        address.ipv4_mapped or ip_network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    )
