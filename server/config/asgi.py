import logging
import os

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.asgi import get_asgi_application

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
# This loads the app registry, which the imports below need.
django_application = get_asgi_application()

from core.asgi_middleware import RequestLimitMiddleware, ServerTimeMiddleware  # noqa: E402
from core.logging import redact_access_record  # noqa: E402
from live.routing import websocket_urlpatterns  # noqa: E402

logging.getLogger("uvicorn.access").addFilter(redact_access_record)

application = ProtocolTypeRouter(
    {
        "http": ServerTimeMiddleware(RequestLimitMiddleware(django_application)),
        "websocket": URLRouter(websocket_urlpatterns),
    }
)
