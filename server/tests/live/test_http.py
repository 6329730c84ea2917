import socket
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack
from datetime import datetime
from urllib.parse import urlsplit

import pytest

from core.http_handler import MAX_CONCURRENT_MAIL_REQUESTS
from core.timestamps import get_current_time
from tests.support.client import TIMEOUT_SECONDS

OVERSIZE_BODY = b" " * (2 * 1024 * 1024 + 1)


@pytest.mark.parametrize("path", ["/health", "/files", "/unknown", "/j/AB3K9Z"])
def test_every_response_has_the_server_time(anonymous, path):
    start_time = get_current_time()

    response = anonymous.get(path)

    server_time = datetime.fromisoformat(response.headers["Server-Time"])
    assert start_time <= server_time <= get_current_time()


def test_response_forbids_caching(owner, file):
    assert owner.get(file).headers["Cache-Control"] == "no-store"


def test_undecodable_query_string_is_refused(base_url):
    with socket.create_connection(("127.0.0.1", urlsplit(base_url).port)) as connection:
        connection.sendall(b"GET /health?\xff HTTP/1.1\r\nHost: a\r\n\r\n")

        assert connection.recv(1024).startswith(b"HTTP/1.1 400")


@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversize_body_is_refused(owner, file, is_chunked):
    response = owner.request("PUT", file, iter([OVERSIZE_BODY]) if is_chunked else OVERSIZE_BODY)

    assert (response.status, response.outcome) == (413, "request_too_large")


def test_chunked_body_is_read(owner, file):
    assert (
        owner.request("PUT", file, iter([b'{"title":', b'"Renamed"}'])).body["title"] == "Renamed"
    )


def test_incomplete_uploads_do_not_block_other_requests(anonymous, base_url, settings):
    with ExitStack() as stack:
        for _ in range(settings.MAX_CONCURRENT_REQUESTS):
            address = ("127.0.0.1", urlsplit(base_url).port)
            connection = stack.enter_context(socket.create_connection(address))
            connection.sendall(b"POST /join HTTP/1.1\r\nHost: a\r\nContent-Length: 9\r\n\r\n{")

        assert anonymous.get("/health").status == 200


@pytest.mark.usefixtures("smtp_server")
def test_stalled_smtp_server_does_not_block_writes(anonymous, owner, settings):
    file = owner.create_file()
    with ThreadPoolExecutor(MAX_CONCURRENT_MAIL_REQUESTS) as executor, ExitStack() as stack:
        listener = stack.enter_context(socket.create_server(("127.0.0.1", 0)))
        listener.settimeout(TIMEOUT_SECONDS)
        settings.EMAIL_PORT = listener.getsockname()[1]
        settings.EMAIL_TIMEOUT = 10 * TIMEOUT_SECONDS
        for index in range(MAX_CONCURRENT_MAIL_REQUESTS):
            executor.submit(anonymous.post, "/auth/code", email=f"user{index}@example.com")
            stack.enter_context(listener.accept()[0])

        assert owner.put_entry(file, text="Idea").status == 200
