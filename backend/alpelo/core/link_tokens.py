"""Secret tokens that travel in URLs. The database holds only their hashes, and logs omit them."""

import hashlib
import logging
import re
import secrets

TOKEN_BYTE_COUNT = 16
TOKEN_IN_PATH_PATTERN = re.compile(rf"/[0-9a-f]{{{TOKEN_BYTE_COUNT * 2},}}", re.IGNORECASE)


def generate_link_token() -> str:
    """Return hexadecimal digits: chat apps read `_` as formatting and cut a trailing `-`."""
    return secrets.token_hex(TOKEN_BYTE_COUNT)


def hash_link_token(token: str) -> str:
    return hashlib.sha256(token.lower().encode()).hexdigest()


class LinkTokenRedactingFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        return TOKEN_IN_PATH_PATTERN.sub("/[token]", super().format(record))
