"""Development settings: plain HTTP, fakes and the /dev endpoints."""

import os

os.environ.setdefault("SECRET_KEY", "development-only-secret-key-of-at-least-32-bytes")
os.environ.setdefault("PUBLIC_URL", "http://localhost:8000")

from config.settings import *  # noqa: F403
from config.settings import CONTENT_SECURITY_POLICY, INSTALLED_APPS, SERVER_DIRECTORY, TEMPLATES

DEBUG = True
ALLOWED_HOSTS = ["*"]
INSTALLED_APPS = [*INSTALLED_APPS, "dev"]
# Adds the test logins to the sign-in pages.
TEMPLATES[0]["DIRS"] = [SERVER_DIRECTORY / "dev" / "templates"]
ROOT_URLCONF = "dev.urls"
EMAIL_BACKEND = "dev.mail.InboxEmailBackend"
# Plain text in the default format of each process, with readable tracebacks.
LOGGING = {}
CELERY_WORKER_HIJACK_ROOT_LOGGER = True
PAYMENT_GATEWAY = "dev.payments.FakePaymentGateway"

SECURE_SSL_REDIRECT = False
SECURE_HSTS_SECONDS = 0
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False
# The preview draws the app's web view as an iframe.
CONTENT_SECURITY_POLICY["DIRECTIVES"]["frame-ancestors"] = ["'self'"]
X_FRAME_OPTIONS = "SAMEORIGIN"
