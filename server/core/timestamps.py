"""Timestamps have millisecond precision, so that a JavaScript Date round-trips exactly."""

from datetime import UTC, datetime, timedelta

from django.utils import timezone

MILLISECOND = timedelta(milliseconds=1)


def truncate_timestamp(value: datetime) -> datetime:
    excess_microseconds = value.microsecond % 1000
    return value - timedelta(microseconds=excess_microseconds) if excess_microseconds else value


def get_current_time() -> datetime:
    return truncate_timestamp(timezone.now())


def format_timestamp(value: datetime) -> str:
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def clamp_to_present(value: datetime | None) -> datetime:
    """Return `value`, or the current time if it is missing or in the future."""
    now = get_current_time()
    return now if value is None else min(value, now)
