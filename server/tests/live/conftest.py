"""These tests use real sockets, threads and commits, against uvicorn in a background thread."""

import socket
import threading
from contextlib import ExitStack

import pytest
import uvicorn

from tests.support.concurrency import wait_until
from tests.support.socket_client import SocketClient, connect_socket


@pytest.fixture(scope="session")
def server_url(django_db_setup):
    listener = socket.create_server(("127.0.0.1", 0))
    config = uvicorn.Config("config.asgi:application", lifespan="off", log_config=None)
    server = uvicorn.Server(config)
    thread = threading.Thread(target=server.run, args=([listener],), daemon=True)
    thread.start()
    wait_until(lambda: server.started)
    yield f"http://127.0.0.1:{listener.getsockname()[1]}"
    server.should_exit = True
    thread.join()


@pytest.fixture
def base_url(transactional_db, server_url):
    return server_url


@pytest.fixture
def open_socket(transactional_db):
    with ExitStack() as stack:
        yield lambda client, file: SocketClient(stack.enter_context(connect_socket(client, file)))
