"""Fixed-window counters in the cache. Unlike REST framework's throttles, they are atomic."""

import hashlib
import ipaddress
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress

from django.conf import settings
from django.core.cache import cache
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from core.errors import RateLimitError


def get_client_ip(request: Request) -> str:
    """Return the client's address, or its /64 network for IPv6, where one host has many."""
    address = BaseThrottle().get_ident(request) or ""
    try:
        ipv6_address = ipaddress.IPv6Address(address)
    except ValueError:
        return address
    return str(ipv6_address.ipv4_mapped or ipaddress.IPv6Network((ipv6_address, 64), strict=False))


def consume_quota(**subject_by_limit: object) -> list[str]:
    """Count one attempt against each named `RATE_LIMITS` item, and return the counters' keys.

    A refused attempt counts against no limit, so one exhausted limit does not drain the others.
    """
    now = int(time.time())
    keys = []
    for limit_name, subject in subject_by_limit.items():
        subject_digest = hashlib.sha256(str(subject).encode()).hexdigest()
        for max_count, window_seconds in settings.RATE_LIMITS[limit_name]:
            window_index, elapsed_seconds = divmod(now, window_seconds)
            key = f"{limit_name}:{subject_digest}:{window_seconds}:{window_index}"
            cache.add(key, 0, timeout=2 * window_seconds)
            keys.append(key)
            if cache.incr(key) > max_count:
                refund_quota(keys)
                raise RateLimitError(window_seconds - elapsed_seconds)
    return keys


def refund_quota(keys: list[str]) -> None:
    for key in keys:
        # ValueError means that the counter has been evicted.
        with suppress(ValueError):
            cache.decr(key)


@contextmanager
def limit_failures(**subject_by_limit: object) -> Iterator[None]:
    """Count the block as an attempt unless it succeeds.

    The attempt is counted before the block runs, so concurrent guesses cannot exceed the limit.
    """
    keys = consume_quota(**subject_by_limit)
    yield
    refund_quota(keys)
