import os
import re
import subprocess
import sys
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from urllib.parse import urlsplit
from uuid import uuid4

from django.conf import settings
from django.db import connection

from tests.support.client import TIMEOUT_SECONDS
from tests.support.concurrency import wait_until

REDIS_URL = os.environ.get("REDIS_URL") or "redis://localhost:6379"


def build_production_environment(**overrides):
    return {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "DEBUG": "false",
        "SECRET_KEY": uuid4().hex + uuid4().hex,
        "ALLOWED_HOSTS": "127.0.0.1",
        "PUBLIC_URL": "https://sparkfold.example.com",
        "REDIS_URL": REDIS_URL,
        "REDIS_KEY_PREFIX": f"sparkfold-test-{uuid4().hex}",
        "EMAIL_URL": "dummymail://",
        "DEFAULT_FROM_EMAIL": "sparkfold@example.com",
        **overrides,
    }


def get_test_database_url():
    url = urlsplit(os.environ["DATABASE_URL"])
    return f"{url.scheme}://{url.netloc}/{connection.settings_dict['NAME']}?{url.query}"


@dataclass
class ServerProcess:
    base_url: str
    log_path: Path


@contextmanager
def start_server_process(log_path, **overrides):
    """Run uvicorn with production settings, less the HTTPS redirect, on the test database."""
    environment = build_production_environment(
        **{"DATABASE_URL": get_test_database_url(), "SECURE_SSL_REDIRECT": "false", **overrides}
    )
    command = [sys.executable, "-m", "uvicorn", "config.asgi:application", "--port", "0"]
    with log_path.open("w") as log_file:
        process = subprocess.Popen(
            command, cwd=settings.BASE_DIR, env=environment, stdout=log_file, stderr=log_file
        )

    def find_url():
        assert process.poll() is None, log_path.read_text()
        return re.search(r"running on (http://\S+)", log_path.read_text())

    try:
        yield ServerProcess(wait_until(find_url)[1], log_path)
    finally:
        process.kill()
        process.wait(TIMEOUT_SECONDS)
