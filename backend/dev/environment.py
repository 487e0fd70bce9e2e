"""Development values for the variables that `config.settings` requires."""

import os

DEFAULT_VARIABLES = {
    "SECRET_KEY": "development-only-secret-key-that-signs-no-production-token",
    "PUBLIC_URL": "http://localhost:8000",
    "DATABASE_URL": "postgres://postgres@127.0.0.1:5432/alpelo",
    "REDIS_URL": "redis://127.0.0.1:6379/0",
    "EMAIL_URL": "consolemail://",
    "DEFAULT_FROM_EMAIL": "AlPelo <hola@alpelo.example>",
    "SUPPORT_EMAIL": "soporte@alpelo.example",
    "LEGAL_ENTITY_NAME": "AlPelo S.A.S.",
    "LEGAL_ENTITY_ADDRESS": "Calle 1 # 2-3, Bogotá, Colombia",
    "LEGAL_ENTITY_PHONE": "+57 601 000 0000",
    "STORE_URL_IOS": "https://apps.apple.com/co/app/id0000000000",
    "PROXY_COUNT": "0",
}

for name, value in DEFAULT_VARIABLES.items():
    os.environ.setdefault(name, value)
