"""Production settings. docs/deployment.md lists the environment variables."""

from pathlib import Path
from urllib.parse import urlsplit

import django_stubs_ext
import environ

from config.beat_schedule import BEAT_SCHEDULE
from config.content_security_policy import create_policy, list_s3_origins
from config.log_settings import LOGGING as LOGGING
from config.rest_framework import *  # noqa: F403
from config.rest_framework import REST_FRAMEWORK

django_stubs_ext.monkeypatch()
env = environ.Env()

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
DATA_DIRECTORY = Path(env.str("DATA_DIRECTORY", default=str(SERVER_DIRECTORY / "data")))
DATA_DIRECTORY.mkdir(parents=True, exist_ok=True)
REDIS_URL = env.str("REDIS_URL", default="redis://localhost:6379/0")
# Separates the Redis keys and channels of installations that share one Redis server.
REDIS_KEY_PREFIX = env.str("REDIS_KEY_PREFIX", default="portside")

SECRET_KEY = env.str("SECRET_KEY")
PUBLIC_URL = env.str("PUBLIC_URL", default="https://portside.fm").rstrip("/")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=[urlsplit(PUBLIC_URL).hostname])

INSTALLED_APPS = [
    # Precedes the admin, whose base template it extends.
    "portside.staff",
    "portside.staff.admin_config.StaffAdminConfig",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.humanize",
    "django.contrib.sessions",
    "django.contrib.messages",
    "django.contrib.staticfiles",
    "rest_framework",
    "drf_spectacular",
    "portside.common",
    "portside.media",
    "portside.search",
    "portside.ports",
    "portside.accounts",
    "portside.notifications",
    "portside.catalog",
    "portside.crews",
    "portside.uploads",
    "portside.billing",
    "portside.ads",
    "portside.plays",
    "portside.payouts",
    "portside.library",
    "portside.streaming",
    "portside.shows",
    "portside.discussions",
    "portside.achievements",
    "portside.moderation",
    "portside.discovery",
    "portside.profiles",
    "portside.realtime",
    "portside.operations",
    "portside.website",
    "portside.studio",
]

MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "csp.middleware.CSPMiddleware",
    "portside.operations.middleware.ApiErrorMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "portside.accounts.browser.DeviceSessionMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "portside.website.middleware.ServiceErrorMiddleware",
    "djangorestframework_camel_case.middleware.CamelCaseMiddleWare",
]

ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
# Limits every request body, except for the files of a website upload.
DATA_UPLOAD_MAX_MEMORY_SIZE = 1024 * 1024
AUTH_USER_MODEL = "accounts.User"
# Only staff have a password, for the admin.
AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": 12},
    },
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        # A file here replaces the built-in template of the same name, such as the terms.
        "DIRS": env.list("TEMPLATE_DIRECTORIES", default=[]),
        "APP_DIRS": True,
        "OPTIONS": {
            "builtins": ["portside.common.template_filters"],
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
                "portside.website.context_processors.get_site_context",
            ],
        },
    }
]
FORM_RENDERER = "portside.website.form_renderer.FormRenderer"

DATABASES = {
    "default": {
        "ENGINE": "django.db.backends.sqlite3",
        "NAME": DATA_DIRECTORY / "portside.sqlite3",
        # Must stay 0 under ASGI, where every request runs in a new thread.
        "CONN_MAX_AGE": env.int("DATABASE_CONN_MAX_AGE", default=0),
        "OPTIONS": {
            # With IMMEDIATE, a transaction waits for the write lock when it begins, so writes
            # are serialized and none fails halfway.
            "transaction_mode": "IMMEDIATE",
            "timeout": 30,
            # A negative cache_size is in KiB. The cache grows to this limit on demand.
            "init_command": (
                "PRAGMA journal_mode=WAL; PRAGMA synchronous=FULL; PRAGMA cache_size=-32000"
            ),
        },
    }
}
BATCH_PAUSE_SECONDS = 0.02
# migrate loads the bundled cities that have at least this population.
PORT_MIN_POPULATION = 0

STATIC_URL = "/static/"
# The website shares the app's fonts and icon.
STATICFILES_DIRS = [("assets", SERVER_DIRECTORY.parent / "assets")]
MEDIA_ROOT = DATA_DIRECTORY / "media"
STORAGES: dict[str, dict[str, object]] = {
    "default": {"BACKEND": "django.core.files.storage.FileSystemStorage"},
    "staticfiles": {"BACKEND": "config.static_files.CachedUrlStorage"},
}
# The bucket must be private. boto3 reads AWS_ACCESS_KEY_ID and AWS_SECRET_ACCESS_KEY.
S3_ENDPOINT_URL = env.str("S3_ENDPOINT_URL", default="")
if S3_BUCKET_NAME := env.str("S3_BUCKET_NAME", default=""):
    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": S3_BUCKET_NAME,
            "endpoint_url": S3_ENDPOINT_URL or None,
            "region_name": env.str("S3_REGION_NAME", default="") or None,
            "signature_version": "s3v4",
            # Spools files above 10 MB to disk; the default keeps a whole original in memory.
            "max_memory_size": 10_000_000,
        },
    }

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {
            "hosts": [{"address": REDIS_URL, "socket_connect_timeout": 1}],
            "prefix": REDIS_KEY_PREFIX,
        },
    }
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS = {"global_keyprefix": f"{REDIS_KEY_PREFIX}:"}
CELERY_TASK_IGNORE_RESULT = True
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_BEAT_SCHEDULE = BEAT_SCHEDULE
CELERY_BEAT_SCHEDULE_FILENAME = str(DATA_DIRECTORY / "celerybeat-schedule")

vars().update(env.email_url("EMAIL_URL", default="smtp://localhost:25"))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL", default="Portside <hello@portside.fm>")
SUPPORT_EMAIL = env.str("SUPPORT_EMAIL", default="support@portside.fm")
# Shown on the terms, privacy and contact pages.
OPERATOR_NAME = env.str("OPERATOR_NAME", default="Portside")
OPERATOR_ADDRESS = env.str("OPERATOR_ADDRESS", default="", multiline=True)

SUBSCRIPTION_PRICE_CENTS = env.int("SUBSCRIPTION_PRICE_CENTS", default=1599)
# The dotted path of a billing.gateway.PaymentGateway class. Without one, the website shows
# PAYMENT_INSTRUCTIONS and staff record payments in the admin.
PAYMENT_GATEWAY = env.str("PAYMENT_GATEWAY", default="")
PAYMENT_INSTRUCTIONS = env.str(
    "PAYMENT_INSTRUCTIONS", default=f"Write to {SUPPORT_EMAIL} and we will tell you how to pay."
)
# The webhook refuses every request while this is empty.
PAYMENT_WEBHOOK_SECRET = env.str("PAYMENT_WEBHOOK_SECRET", default="")
MINIMUM_TRANSFER_CENTS = env.int("MINIMUM_TRANSFER_CENTS", default=1000)
# False removes "Manage on web" and every price from the app, for stores that forbid them.
SHOW_PURCHASE_LINKS = env.bool("SHOW_PURCHASE_LINKS", default=True)

# The number of proxies that append to X-Forwarded-For. With 0, forwarding headers are ignored.
TRUSTED_PROXY_COUNT = env.int("TRUSTED_PROXY_COUNT", default=0)
REST_FRAMEWORK["NUM_PROXIES"] = TRUSTED_PROXY_COUNT
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https") if TRUSTED_PROXY_COUNT else None

SECURE_SSL_REDIRECT = True
# Load balancers probe over plain HTTP.
SECURE_REDIRECT_EXEMPT = [r"^api/v1/health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True
CONTENT_SECURITY_POLICY = create_policy(
    media_origins=list_s3_origins(bucket_name=S3_BUCKET_NAME, endpoint_url=S3_ENDPOINT_URL)
)
