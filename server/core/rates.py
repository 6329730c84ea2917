"""The rate limit syntax. Settings import this module, so it must not import Django."""

import re
from typing import NamedTuple

WINDOW_SECONDS = {"minute": 60, "hour": 60 * 60, "day": 24 * 60 * 60}


class Rate(NamedTuple):
    max_count: int
    window_seconds: int


def parse_rates(text: str) -> list[Rate]:
    """Parse a comma-separated list of rates, such as `10/hour,20/day`."""
    rates = []
    for item in text.split(","):
        match = re.fullmatch(r"(\d+)/(minute|hour|day)", item.strip())
        if match is None:
            raise ValueError(f"Invalid rate {item!r}: expected COUNT/minute, /hour or /day")
        rates.append(Rate(int(match[1]), WINDOW_SECONDS[match[2]]))
    return rates
