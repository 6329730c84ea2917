"""Keeps join codes and user text out of the logs."""

import logging
import re
import traceback
from typing import Any

JOIN_PATH_PATTERN = re.compile(r"/j/\S+")


def redact_join_codes(text: str) -> str:
    return JOIN_PATH_PATTERN.sub("/j/[redacted]", text)


def redact_access_record(record: logging.LogRecord) -> bool:
    """Filter for uvicorn's access log, which passes the request path as an argument."""
    if isinstance(record.args, tuple):
        record.args = tuple(
            redact_join_codes(argument) if isinstance(argument, str) else argument
            for argument in record.args
        )
    return True


class RedactingFormatter(logging.Formatter):
    """Logs an exception's type and stack without its message, which can quote a database row."""

    def format(self, record: logging.LogRecord) -> str:
        # Another handler's formatter may have cached the full traceback.
        record.exc_text = None
        return redact_join_codes(super().format(record))

    def formatException(self, ei: Any) -> str:  # noqa: N802
        exception_types = []
        exception = ei[1]
        while exception is not None:
            exception_types.append(f"{type(exception).__module__}.{type(exception).__qualname__}")
            exception = exception.__cause__
        return "".join(traceback.format_tb(ei[2])) + ", caused by ".join(exception_types)
