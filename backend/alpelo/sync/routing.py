from typing import Any, cast

from django.urls import path

from alpelo.sync.consumers import LiveConsumer

# Django's `path` is typed for HTTP views only.
websocket_urlpatterns: list[Any] = [path("live", cast(Any, LiveConsumer.as_asgi()))]
