import gc
import logging
import os

import django
from channels.routing import ProtocolTypeRouter, URLRouter

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")
# This loads the app registry, which the imports below need.
django.setup(set_prefix=False)

from core.http_handler import HttpHandler  # noqa: E402
from core.logging import redact_access_record  # noqa: E402
from live.routing import websocket_urlpatterns  # noqa: E402

logging.getLogger("uvicorn.access").addFilter(redact_access_record)

# At the default threshold of 700 allocations, the collector runs twice within each batch, while
# the batch's objects are still alive, and takes 5% of its CPU time.
gc.set_threshold(10_000)

application = ProtocolTypeRouter(
    {
        "http": HttpHandler(),
        "websocket": URLRouter(websocket_urlpatterns),
    }
)
