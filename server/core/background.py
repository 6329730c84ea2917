"""Lets a request's thread start a coroutine without waiting for it."""

import asyncio
from collections.abc import Callable, Coroutine
from contextvars import ContextVar
from typing import Any

from asgiref.sync import async_to_sync

request_event_loop: ContextVar[asyncio.AbstractEventLoop] = ContextVar("request_event_loop")


def run_in_background(function: Callable[..., Coroutine[Any, Any, None]], *args: object) -> None:
    """Run `function` on the worker's event loop. A management command has none, so it waits."""
    if event_loop := request_event_loop.get(None):
        asyncio.run_coroutine_threadsafe(function(*args), event_loop)
    else:
        async_to_sync(function)(*args)
