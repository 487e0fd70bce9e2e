"""Production settings, read from the environment. docs/configuration.md describes each variable.

A variable without a default is required: the process does not start without it.
"""

from datetime import datetime, timedelta
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

import environ

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parent.parent

# Django

DEBUG = False
SECRET_KEY: str = env.str("SECRET_KEY")
PUBLIC_URL: str = env.str("PUBLIC_URL").rstrip("/")
ALLOWED_HOSTS: list[str] = env.list("ALLOWED_HOSTS", default=[urlsplit(PUBLIC_URL).hostname])

PROJECT_APPS = [
    "alpelo.core",
    "alpelo.accounts",
    "alpelo.catalog",
    "alpelo.households",
    "alpelo.sync",
    "alpelo.invites",
    "alpelo.files",
    "alpelo.pets",
    "alpelo.clinics",
    "alpelo.vaccines",
    "alpelo.dewormings",
    "alpelo.treatments",
    "alpelo.weights",
    "alpelo.visits",
    "alpelo.feeding",
    "alpelo.expenses",
    "alpelo.documents",
    "alpelo.stamps",
    "alpelo.book",
    "alpelo.vet_links",
    "alpelo.reports",
    "alpelo.billing",
    "alpelo.feedback",
    "alpelo.legal",
]
INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    *PROJECT_APPS,
]
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "alpelo.core.caching.DefaultNoStoreMiddleware",
    "django.middleware.locale.LocaleMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "alpelo.core.middleware.MinimumAppVersionMiddleware",
]
ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
WSGI_APPLICATION = "config.wsgi.application"
ASGI_APPLICATION = "config.asgi.application"
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

LANGUAGE_CODE = "es"
LANGUAGES = [("es", "Español"), ("en", "English")]
LOCALE_PATHS = [BASE_DIR / "config" / "locale"]
TIME_ZONE = "UTC"

LOG_LEVEL: str = env.str("LOG_LEVEL", default="WARNING")
LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "plain": {
            "class": "alpelo.core.link_tokens.LinkTokenRedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(name)s %(message)s",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": LOG_LEVEL},
    "loggers": {
        "django": {"handlers": []},
        "django.request": {"level": "ERROR"},
        # Access logs contain link tokens, so they also go through the console's formatter.
        "uvicorn.access": {"handlers": ["console"], "level": LOG_LEVEL, "propagate": False},
        "gunicorn.access": {"handlers": ["console"], "propagate": False},
        # WeasyPrint warns about each screen-only CSS rule of the templates that it shares.
        "weasyprint": {"level": "ERROR"},
    },
}

# HTTPS ends at a reverse proxy, which sets X-Forwarded-Proto and X-Forwarded-For.

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SECURE_REFERRER_POLICY = "no-referrer"
CSRF_COOKIE_SECURE = True

# PostgreSQL and Redis

DATABASES: dict[str, Any] = {"default": env.db_url("DATABASE_URL")}
# Without the check, each pooled connection fails one request or job after PostgreSQL restarts.
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", default=10),
    "timeout": 10,
    # The default keeps doubling the retry delay for 5 minutes, which prolongs an outage.
    "reconnect_timeout": 2,
}

REDIS_URL: str = env.str("REDIS_URL")
CHANNEL_LAYERS: dict[str, Any] = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        "CONFIG": {
            # socket_timeout must exceed the layer's 5-second blocking read, or idle sockets drop.
            "hosts": [{"address": REDIS_URL, "socket_timeout": 10, "socket_connect_timeout": 1}],
            "prefix": "alpelo",
        },
    }
}

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_CONNECTION_RETRY_ON_STARTUP = True
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_ACKS_LATE = True
CELERY_WORKER_PREFETCH_MULTIPLIER = 1

# Files. An S3 bucket takes its credentials from the standard AWS_* variables.

MEDIA_ROOT: str = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))
S3_BUCKET_NAME: str = env.str("S3_BUCKET_NAME", default="")
STORAGES: dict[str, Any] = {"default": {"BACKEND": "django.core.files.storage.FileSystemStorage"}}
if S3_BUCKET_NAME:
    STORAGES["default"] = {
        "BACKEND": "storages.backends.s3.S3Storage",
        "OPTIONS": {
            "bucket_name": S3_BUCKET_NAME,
            "endpoint_url": env.str("S3_ENDPOINT_URL", default=None),
            "region_name": env.str("S3_REGION_NAME", default=None),
        },
    }

# Email

_email_config = env.email_url("EMAIL_URL")
EMAIL_BACKEND: str = _email_config["EMAIL_BACKEND"]
EMAIL_HOST = _email_config["EMAIL_HOST"]
EMAIL_PORT = _email_config["EMAIL_PORT"]
EMAIL_HOST_USER = _email_config["EMAIL_HOST_USER"]
EMAIL_HOST_PASSWORD = _email_config["EMAIL_HOST_PASSWORD"]
EMAIL_USE_TLS = _email_config.get("EMAIL_USE_TLS", False)
EMAIL_USE_SSL = _email_config.get("EMAIL_USE_SSL", False)
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL: str = env.str("DEFAULT_FROM_EMAIL")
SUPPORT_EMAIL: str = env.str("SUPPORT_EMAIL")
FEEDBACK_EMAIL: str = env.str("FEEDBACK_EMAIL", default=SUPPORT_EMAIL)

# API

DATA_UPLOAD_MAX_MEMORY_SIZE = 256 * 1024

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["alpelo.accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["alpelo.accounts.permissions.HasConsented"],
    "DEFAULT_RENDERER_CLASSES": ["alpelo.core.json.OrjsonRenderer"],
    "DEFAULT_PARSER_CLASSES": ["alpelo.core.json.OrjsonParser"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "alpelo.core.json.FirstRendererNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "drf_spectacular.openapi.AutoSchema",
    "EXCEPTION_HANDLER": "alpelo.core.errors.handle_api_exception",
    "NUM_PROXIES": env.int("PROXY_COUNT", default=1),
    "URL_FORMAT_OVERRIDE": None,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}
# Scope -> (request count, window). Mobile carriers put many clients behind one address.
RATE_LIMITS = {
    "sign_in_code_per_email": (5, timedelta(minutes=15)),
    "sign_in_code_per_email_daily": (20, timedelta(days=1)),
    "sign_in_code_per_client": (30, timedelta(minutes=15)),
    "nonce_per_client": (120, timedelta(minutes=15)),
    "receipt_per_user": (60, timedelta(hours=1)),
    "store_notification_per_client": (300, timedelta(minutes=1)),
    "feedback_per_user": (10, timedelta(hours=1)),
    "report_per_user": (60, timedelta(hours=1)),
}
SIMPLE_JWT = {
    "ACCESS_TOKEN_LIFETIME": timedelta(hours=1),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=365),
}
SPECTACULAR_SETTINGS: dict[str, Any] = {
    "TITLE": "AlPelo API",
    "DESCRIPTION": "The API of AlPelo, the shared pet health record.",
    "VERSION": "1.0.0",
    "SCHEMA_PATH_PREFIX": "/",
    "COMPONENT_SPLIT_REQUEST": True,
    # Enums stay inline, so that two fields with the same name never compete for a component.
    "POSTPROCESSING_HOOKS": [
        "alpelo.core.schema.require_response_fields",
        "alpelo.core.schema.add_error_responses",
    ],
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
}

# Product

POLICY_VERSION = "2027-01"
LEGAL_ENTITY_NAME: str = env.str("LEGAL_ENTITY_NAME")
LEGAL_ENTITY_ADDRESS: str = env.str("LEGAL_ENTITY_ADDRESS")
LEGAL_ENTITY_PHONE: str = env.str("LEGAL_ENTITY_PHONE")
LAUNCH_GIFT_ENDS_AT = datetime.fromisoformat(
    env.str("LAUNCH_GIFT_ENDS_AT", default="2026-12-31T23:59:59-05:00")
)

# The app and its store listings

APP_URL_SCHEME: str = env.str("APP_URL_SCHEME", default="alpelo")
MINIMUM_APP_VERSION: str = env.str("MINIMUM_APP_VERSION", default="1.0.0")
IOS_BUNDLE_ID: str = env.str("IOS_BUNDLE_ID", default="co.alpelo.app")
APPLE_TEAM_ID: str = env.str("APPLE_TEAM_ID", default="")
ANDROID_PACKAGE_NAME: str = env.str("ANDROID_PACKAGE_NAME", default="co.alpelo.app")
ANDROID_CERTIFICATE_FINGERPRINTS: list[str] = env.list(
    "ANDROID_CERTIFICATE_FINGERPRINTS", default=[]
)
STORE_URL_IOS: str = env.str("STORE_URL_IOS")
STORE_URL_ANDROID: str = env.str(
    "STORE_URL_ANDROID",
    default=f"https://play.google.com/store/apps/details?id={ANDROID_PACKAGE_NAME}",
)

# Sign in with Apple and with Google

APPLE_SERVICES_ID: str = env.str("APPLE_SERVICES_ID", default="")
APPLE_SIGN_IN_KEY_ID: str = env.str("APPLE_SIGN_IN_KEY_ID", default="")
APPLE_SIGN_IN_PRIVATE_KEY: str = env.str("APPLE_SIGN_IN_PRIVATE_KEY", default="", multiline=True)
APPLE_AUTH_URL = "https://appleid.apple.com/auth"
APPLE_JWKS_URL = f"{APPLE_AUTH_URL}/keys"
GOOGLE_CLIENT_IDS: list[str] = env.list("GOOGLE_CLIENT_IDS", default=[])
GOOGLE_JWKS_URL = "https://www.googleapis.com/oauth2/v3/certs"

# Store billing

APP_STORE_ISSUER_ID: str = env.str("APP_STORE_ISSUER_ID", default="")
APP_STORE_KEY_ID: str = env.str("APP_STORE_KEY_ID", default="")
APP_STORE_PRIVATE_KEY: str = env.str("APP_STORE_PRIVATE_KEY", default="", multiline=True)
APP_STORE_API_URL = "https://api.storekit.itunes.apple.com"
APP_STORE_SANDBOX_API_URL = "https://api.storekit-sandbox.itunes.apple.com"
GOOGLE_PLAY_SERVICE_ACCOUNT_EMAIL: str = env.str("GOOGLE_PLAY_SERVICE_ACCOUNT_EMAIL", default="")
GOOGLE_PLAY_PRIVATE_KEY: str = env.str("GOOGLE_PLAY_PRIVATE_KEY", default="", multiline=True)
GOOGLE_PLAY_API_URL = "https://androidpublisher.googleapis.com"
GOOGLE_OAUTH_TOKEN_URL = "https://oauth2.googleapis.com/token"
