"""Settings for pytest and mypy, which run without a configured environment."""

import os

os.environ.setdefault("DATABASE_URL", "postgres:///sparkfold")
os.environ["DEBUG"] = "true"

from config.settings import *  # noqa: F403

# Tests of the Redis backends start their own server processes.
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
CACHES = {"default": {"BACKEND": "django.core.cache.backends.locmem.LocMemCache"}}
