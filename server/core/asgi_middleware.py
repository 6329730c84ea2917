"""ASGI middleware for HTTP. It runs on the event loop, before Django starts a request's thread."""

import asyncio
import re
from collections.abc import Awaitable, Callable, Mapping
from typing import Any

import orjson
from django.conf import settings

from core.errors import ApiError, ErrorCode
from core.timestamps import format_timestamp, get_current_time

Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]
Application = Callable[..., Awaitable[None]]

MAIL_PATH_PATTERN = re.compile(r"/auth/code|/files/[^/]+/guests")
MAX_CONCURRENT_MAIL_REQUESTS = 16


class ServerTimeMiddleware:
    """Adds the `Server-Time` header, from which the app derives its clock offset."""

    def __init__(self, application: Application) -> None:
        self.application = application

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        async def send_with_header(message: Message) -> None:
            if message["type"] == "http.response.start":
                header = (b"server-time", format_timestamp(get_current_time()).encode())
                message = {**message, "headers": [*message["headers"], header]}
            await send(message)

        await self.application(scope, receive, send_with_header)


class RequestLimitMiddleware:
    """Bounds the body's size and the number of requests in flight; further requests queue.

    The body is read before a request queues, and routes that send mail have their own semaphore,
    so neither a slow client nor a stalled SMTP server delays writes.
    """

    def __init__(self, application: Application) -> None:
        self.application = application
        self.default_semaphore = asyncio.Semaphore(settings.MAX_CONCURRENT_REQUESTS)
        self.mail_semaphore = asyncio.Semaphore(MAX_CONCURRENT_MAIL_REQUESTS)

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        try:
            body = await read_body(receive)
        except ApiError as error:
            await send_error(send, error)
            return
        if body is None:
            return
        pending_messages = [{"type": "http.request", "body": body}]

        async def receive_buffered() -> Message:
            if pending_messages:
                return pending_messages.pop()
            # Withholding the client's disconnect keeps Django from cancelling the request, which
            # would release the semaphore while the request's thread is still running.
            return await asyncio.Future[Message]()

        sends_mail = MAIL_PATH_PATTERN.fullmatch(scope["path"])
        async with self.mail_semaphore if sends_mail else self.default_semaphore:
            await self.application(set_content_length(scope, len(body)), receive_buffered, send)


async def read_body(receive: Receive) -> bytes | None:
    """Return the request's body, or None if the client disconnected before sending all of it."""
    body = bytearray()
    while True:
        message = await receive()
        if message["type"] == "http.disconnect":
            return None
        body += message.get("body", b"")
        if len(body) > settings.DATA_UPLOAD_MAX_MEMORY_SIZE:
            raise ApiError(ErrorCode.REQUEST_TOO_LARGE)
        if not message.get("more_body"):
            return bytes(body)


def set_content_length(scope: dict[str, Any], length: int) -> dict[str, Any]:
    """REST framework treats a chunked body, which has no Content-Length, as empty."""
    headers = [header for header in scope["headers"] if header[0] != b"content-length"]
    return {**scope, "headers": [*headers, (b"content-length", str(length).encode())]}


async def send_error(send: Send, error: ApiError) -> None:
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": error.status, "headers": headers})
    await send({"type": "http.response.body", "body": orjson.dumps(error.build_body())})
