from base64 import b64encode

import pytest


@pytest.mark.parametrize("route", ["notifications", "talk/posts", "library/likes"])
def test_a_cursor_with_a_malformed_position_is_refused(api_client, route):
    cursor = b64encode(b"p=x").decode()

    response = api_client.get(f"/api/v1/{route}", {"cursor": cursor})

    assert response.status_code == 404
