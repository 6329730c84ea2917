"""Serves HTTP under ASGI by running Django's synchronous request cycle on a pool of threads.

Django's own ASGIHandler starts a thread and a database wrapper for each request, and switches
between that thread and the event loop for each signal, middleware, view and renderer. Every view
here is synchronous, so one switch to a long-lived thread does the same work for less CPU.
"""

import asyncio
import re
from collections.abc import Awaitable, Callable, Mapping
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from typing import Any, cast

from django.conf import settings
from django.core import signals
from django.core.handlers.asgi import ASGIRequest
from django.core.handlers.base import BaseHandler
from django.http import HttpResponse

from core.background import request_event_loop
from core.errors import ApiError, ErrorCode
from core.timestamps import format_timestamp, get_current_time
from core.views import build_error_response

Scope = dict[str, Any]
Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]

MAIL_PATH_PATTERN = re.compile(r"/auth/code|/files/[^/]+/guests")
MAX_CONCURRENT_MAIL_REQUESTS = 16


class HttpHandler(BaseHandler):
    """Requests beyond a pool's size queue.

    The body is read before a request queues, and routes that send mail have their own pool, so
    neither a slow client nor a stalled SMTP server delays writes.
    """

    def __init__(self) -> None:
        self.load_middleware()
        self.default_pool = ThreadPoolExecutor(settings.MAX_CONCURRENT_REQUESTS)
        self.mail_pool = ThreadPoolExecutor(MAX_CONCURRENT_MAIL_REQUESTS)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        try:
            body = await read_body(receive)
        except ApiError as error:
            await send_response(send, build_error_response(error.code))
            return
        if body is not None:
            sends_mail = MAIL_PATH_PATTERN.fullmatch(scope["path"])
            pool = self.mail_pool if sends_mail else self.default_pool
            loop = asyncio.get_running_loop()
            response = await loop.run_in_executor(pool, self.run_request, scope, body, loop)
            await send_response(send, response)

    def run_request(
        self, scope: Scope, body: bytes, event_loop: asyncio.AbstractEventLoop
    ) -> HttpResponse:
        request_event_loop.set(event_loop)
        try:
            request = ASGIRequest(scope, BytesIO(body))
        except (UnicodeDecodeError, ValueError):
            return build_error_response(ErrorCode.VALIDATION_ERROR)
        # REST framework treats a chunked body, which has no Content-Length, as empty.
        request.META["CONTENT_LENGTH"] = str(len(body))
        signals.request_started.send(sender=type(self), scope=scope)
        # No view streams its response.
        response = cast(HttpResponse, self.get_response(request))
        # This sends request_finished, which returns the database connection to its pool.
        response.close()
        return response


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


async def send_response(send: Send, response: HttpResponse) -> None:
    # The app derives its clock offset from this header.
    response["Server-Time"] = format_timestamp(get_current_time())
    # A phone's URL cache would otherwise keep file content after sign-out.
    response["Cache-Control"] = "no-store"
    if response.content:
        response["Content-Length"] = len(response.content)
    headers = [(name.encode(), value.encode("latin-1")) for name, value in response.items()]
    await send({"type": "http.response.start", "status": response.status_code, "headers": headers})
    await send({"type": "http.response.body", "body": response.content})
