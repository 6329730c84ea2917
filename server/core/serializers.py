from collections.abc import Callable, Iterator
from functools import cache, cached_property
from operator import attrgetter
from typing import Any

from rest_framework import serializers

from core.errors import ErrorCode, InvalidFieldsError

Serializer = serializers.Serializer[Any]
JsonObject = dict[str, Any]


@cache
def get_serializer(serializer_class: type[Serializer]) -> Serializer:
    """Return a shared instance, because constructing one deep-copies every field.

    `run_validation` and `to_representation` keep no state, so threads can share it.
    """
    return serializer_class()


def serialize(serializer_class: type[Serializer], instance: object) -> JsonObject:
    return get_serializer(serializer_class).to_representation(instance)


def deserialize(serializer_class: type[Serializer], data: object) -> dict[str, Any]:
    """Validate `data` and return its values, keyed by each field's `source`."""
    if not isinstance(data, dict):
        raise InvalidFieldsError({"request": ["Expected a JSON object."]})
    try:
        values: dict[str, Any] = get_serializer(serializer_class).run_validation(data)
    except serializers.ValidationError as error:
        raise InvalidFieldsError(dict(flatten_errors(error.detail))) from None
    return values


def flatten_errors(detail: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, list[str]]]:
    """Yield `(field path, messages)` pairs, with paths such as `entryIds.2`."""
    if isinstance(detail, dict):
        for key, nested_detail in detail.items():
            yield from flatten_errors(nested_detail, (*path, str(key)))
    else:
        yield ".".join(path), [str(message) for message in detail]


class ObjectSerializer(Serializer):
    # For the rows of long lists, whose every field is a plain attribute of an object. Serializer
    # also checks for mappings, callables and absent values, per field and per row.
    # A docstring here would become the OpenAPI description of each subclass.

    @cached_property
    def field_readers(self) -> list[tuple[str, Callable[[Any], Any], Callable[[Any], Any]]]:
        return [
            (name, attrgetter(str(field.source)), field.to_representation)
            for name, field in self.fields.items()
        ]

    def to_representation(self, instance: object) -> JsonObject:
        return {
            name: None if (value := get_value(instance)) is None else format_value(value)
            for name, get_value, format_value in self.field_readers
        }


class ApiErrorSerializer(Serializer):
    code = serializers.ChoiceField([code.value for code in ErrorCode])
    message = serializers.CharField()

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        # A class attribute named `fields` would shadow the serializer's own property.
        messages_by_field = serializers.DictField(
            child=serializers.ListField(child=serializers.CharField()), required=False
        )
        return {**super().get_fields(), "fields": messages_by_field}


class HealthSerializer(Serializer):
    status = serializers.ChoiceField(["ok"])
