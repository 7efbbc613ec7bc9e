import pytest

from portside.accounts.client_address import get_client_address


@pytest.mark.parametrize(
    ("proxy_count", "expected_address"), [(0, "10.0.0.1"), (1, "192.0.2.3"), (2, "192.0.2.2")]
)
def test_only_trusted_proxies_choose_the_address(rf, settings, proxy_count, expected_address):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": proxy_count}
    request = rf.get(
        "/", REMOTE_ADDR="10.0.0.1", HTTP_X_FORWARDED_FOR="192.0.2.1, 192.0.2.2, 192.0.2.3"
    )

    assert get_client_address(request) == expected_address


def test_forwarding_header_is_ignored_by_default(rf):
    request = rf.get("/", REMOTE_ADDR="10.0.0.1", HTTP_X_FORWARDED_FOR="192.0.2.1")

    assert get_client_address(request) == "10.0.0.1"


@pytest.mark.parametrize(
    ("address", "expected_address"),
    [("2001:db8::1:2:3:4", "2001:db8::/64"), ("::ffff:192.0.2.1", "192.0.2.1")],
)
def test_ipv6_address_is_reduced_to_its_subscriber(rf, address, expected_address):
    assert get_client_address(rf.get("/", REMOTE_ADDR=address)) == expected_address
