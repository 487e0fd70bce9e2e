from django.conf import settings
from redis import Redis

redis_client = Redis.from_url(settings.REDIS_URL, socket_timeout=None)


def build_key(name: str) -> str:
    return f"{settings.CHANNEL_LAYERS['default']['CONFIG']['prefix']}:{name}"
