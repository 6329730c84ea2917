from collections.abc import Callable, Sequence
from typing import Any, TypeVar

from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import OpenApiResponse, extend_schema

from core.errors import STATUS_AND_MESSAGE_BY_CODE, ErrorCode
from core.serializers import ApiErrorSerializer, Serializer

Handler = TypeVar("Handler", bound=Callable[..., Any])

COMMON_ERRORS = [
    ErrorCode.VALIDATION_ERROR,
    ErrorCode.REQUEST_TOO_LARGE,
    ErrorCode.SERVER_ERROR,
    ErrorCode.SERVICE_UNAVAILABLE,
]


class ApiSchema(AutoSchema):
    def get_tags(self) -> list[str]:
        return [type(self.view).__module__.partition(".")[0]]


def describe_operation(
    operation_id: str,
    *,
    request: type[Serializer] | None = None,
    response: type[Serializer] | None = None,
    errors: Sequence[ErrorCode] = (),
    is_public: bool = False,
) -> Callable[[Handler], Handler]:
    """Describe a view method in OpenAPI. Without `response`, its success status is 204."""
    codes = {*errors, *COMMON_ERRORS}
    if not is_public:
        codes |= {ErrorCode.NOT_AUTHENTICATED, ErrorCode.ACCOUNT_DELETED}

    codes_by_status: dict[int, list[str]] = {}
    for code, (status, _) in STATUS_AND_MESSAGE_BY_CODE.items():
        if code in codes:
            codes_by_status.setdefault(status, []).append(code)

    responses: dict[int, object] = {200 if response else 204: response}
    for status, status_codes in codes_by_status.items():
        responses[status] = OpenApiResponse(ApiErrorSerializer, ", ".join(status_codes))
    return extend_schema(operation_id=operation_id, request=request, responses=responses)
