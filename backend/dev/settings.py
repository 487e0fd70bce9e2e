"""Development settings: plain HTTP, any host, and CORS for the browser preview."""

import dev.environment  # noqa: F401  # isort: skip
from config.settings import *
from config.settings import EMAIL_BACKEND, INSTALLED_APPS, MIDDLEWARE, PUBLIC_URL, RATE_LIMITS
from dev.private_keys import generate_es256_private_key

ALLOWED_HOSTS = ["*"]
SECURE_SSL_REDIRECT = False
ROOT_URLCONF = "dev.urls"

INSTALLED_APPS = [*INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
CORS_ALLOW_HEADERS = [
    "authorization",
    "content-type",
    "idempotency-key",
    "if-none-match",
    "x-app-version",
]
CORS_EXPOSE_HEADERS = ["content-disposition", "etag", "retry-after"]

if EMAIL_BACKEND == "django.core.mail.backends.console.EmailBackend":
    EMAIL_BACKEND = "dev.terminal_email.TerminalEmailBackend"

# Every development sign-in comes from one address.
RATE_LIMITS = {scope: (10_000, window) for scope, (_, window) in RATE_LIMITS.items()}

# dev/identity_provider.py stands in for Apple and Google.
APPLE_JWKS_URL = GOOGLE_JWKS_URL = f"{PUBLIC_URL}/dev/identity-keys"
APPLE_AUTH_URL = f"{PUBLIC_URL}/dev/apple"
APPLE_SIGN_IN_PRIVATE_KEY = generate_es256_private_key()
GOOGLE_CLIENT_IDS = ["development-client"]

# dev/store.py stands in for the App Store. Google Play has no credentials, so it is refused.
APP_STORE_API_URL = APP_STORE_SANDBOX_API_URL = f"{PUBLIC_URL}/dev/store"
APP_STORE_ISSUER_ID = APP_STORE_KEY_ID = "development"
APP_STORE_PRIVATE_KEY = generate_es256_private_key()
