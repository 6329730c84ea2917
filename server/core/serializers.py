from collections.abc import Callable, Iterator
from functools import cache, cached_property
from operator import attrgetter
from typing import Any

from rest_framework import serializers
from rest_framework.fields import empty

from core.errors import ErrorCode, InvalidFieldsError
from core.fields import TimestampField
from core.timestamps import format_timestamp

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
    # also checks for mappings, callables and absent values, per field and per row. Only timestamps
    # need formatting: orjson encodes the other values as they are.
    # A docstring here would become the OpenAPI description of each subclass.

    @cached_property
    def field_readers(self) -> list[tuple[str, Callable[[Any], Any]]]:
        return [(name, attrgetter(str(field.source))) for name, field in self.fields.items()]

    @cached_property
    def timestamp_names(self) -> list[str]:
        return [name for name, field in self.fields.items() if isinstance(field, TimestampField)]

    def to_representation(self, instance: object) -> JsonObject:
        values = {name: get_value(instance) for name, get_value in self.field_readers}
        for name in self.timestamp_names:
            values[name] = values[name] and format_timestamp(values[name])
        return values


class SparseSerializer(Serializer):
    # For the items of a batch, which omit most fields. Serializer raises and catches an exception
    # for each omitted one. Only the fields' own validators run: no `validate` method or default.

    @cached_property
    def field_items(self) -> list[tuple[str, serializers.Field[Any, Any, Any, Any]]]:
        return list(self.fields.items())

    def run_validation(self, data: Any = empty) -> dict[str, Any]:
        values, errors = {}, {}
        for name, field in self.field_items:
            if name in data or field.required:
                try:
                    values[str(field.source)] = field.run_validation(data.get(name, empty))
                except serializers.ValidationError as error:
                    errors[name] = error.detail
        if errors:
            raise serializers.ValidationError(errors)
        return values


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
