"""Serializer fields that reject a wrong JSON type; REST framework's defaults coerce it."""

import re
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from rest_framework import serializers
from rest_framework.validators import ProhibitSurrogateCharactersValidator

from core.timestamps import format_timestamp, truncate_timestamp

UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MAX_EMAIL_LENGTH = 254


class StringField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(**kwargs)
        # This validator loops over each character in Python, and the JSON parser has the same rule.
        self.validators = [
            validator
            for validator in self.validators
            if not isinstance(validator, ProhibitSurrogateCharactersValidator)
        ]

    def to_internal_value(self, data: Any) -> str:
        if not isinstance(data, str):
            self.fail("invalid")
        return super().to_internal_value(data)


class VerbatimField(StringField):
    """Text that is stored exactly as sent."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(trim_whitespace=False, **kwargs)


class CodeField(StringField):
    """A code as typed or pasted: letter case, white space and hyphens are ignored."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=64, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return normalize_code(super().to_internal_value(data))


def normalize_code(text: str) -> str:
    return re.sub(r"[\s\-\u2010-\u2015]", "", text).upper()


class EmailField(serializers.EmailField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_EMAIL_LENGTH, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class BooleanField(serializers.BooleanField):
    def to_internal_value(self, data: Any) -> bool:
        if not isinstance(data, bool):
            self.fail("invalid")
        return data


class IntegerField(serializers.IntegerField):
    def to_internal_value(self, data: Any) -> int:
        if isinstance(data, str):
            self.fail("invalid")
        return super().to_internal_value(data)


class FloatField(serializers.FloatField):
    def to_internal_value(self, data: Any) -> float:
        if isinstance(data, str | bool):
            self.fail("invalid")
        return super().to_internal_value(data)


class UuidField(serializers.UUIDField):
    def to_internal_value(self, data: Any) -> UUID:
        if not isinstance(data, str):
            self.fail("invalid")
        return super().to_internal_value(data)


class TimestampField(serializers.DateTimeField):
    def to_internal_value(self, value: Any) -> datetime:
        try:
            timestamp = datetime.fromisoformat(value)
            if timestamp.tzinfo is not None and timestamp >= UNIX_EPOCH:
                return truncate_timestamp(timestamp.astimezone(UTC))
        except (TypeError, ValueError, OverflowError):
            pass
        raise serializers.ValidationError(
            "Expected an ISO 8601 timestamp with a UTC offset, not before 1970."
        )

    def to_representation(self, value: datetime) -> str:
        return format_timestamp(value)


class BoundedListField(serializers.ListField):
    """Checks `max_length` first; ListField validates every item before it checks the length."""

    def run_child_validation(self, data: list[Any]) -> list[Any]:
        if self.max_length is not None and len(data) > self.max_length:
            self.fail("max_length", max_length=self.max_length)
        return list(super().run_child_validation(data))
