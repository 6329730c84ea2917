from typing import Any

from django.urls import path, re_path

from live.consumers import FileConsumer, UnknownRouteConsumer

websocket_urlpatterns: list[Any] = [
    path("files/<uuid:file_id>/live", FileConsumer.as_asgi()),  # type: ignore[arg-type]
    re_path(r"", UnknownRouteConsumer.as_asgi()),  # type: ignore[arg-type]
]
