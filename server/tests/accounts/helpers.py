from django.conf import settings
from django.test import Client, RequestFactory

from portside.accounts.browser import log_in_browser


def create_browser_client(device_session):
    """Return a test client whose cookie is signed in to the website as device_session."""
    client = Client()
    request = RequestFactory().get("/")
    request.session = client.session
    log_in_browser(request, device_session)
    request.session.save()
    client.cookies[settings.SESSION_COOKIE_NAME] = request.session.session_key
    return client
