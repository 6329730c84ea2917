import logging
from typing import Any

from django.core.exceptions import DisallowedHost, RequestDataTooBig
from django.db import InterfaceError, OperationalError
from redis import RedisError
from rest_framework import exceptions
from rest_framework.response import Response

from core.errors import ApiError, ErrorCode, InvalidFieldsError

logger = logging.getLogger(__name__)


def handle_exception(exception: Exception, context: dict[str, Any]) -> Response:
    error = convert_exception(exception)
    if error.status >= 500 and error is not exception:
        logger.error("%s failed", type(context["view"]).__name__, exc_info=exception)
    return Response(error.build_body(), status=error.status, headers=error.headers)


def convert_exception(exception: Exception) -> ApiError:
    match exception:
        case ApiError():
            return exception
        case exceptions.NotAuthenticated() | exceptions.AuthenticationFailed():
            return ApiError(ErrorCode.NOT_AUTHENTICATED)
        case exceptions.MethodNotAllowed():
            return ApiError(ErrorCode.METHOD_NOT_ALLOWED)
        case RequestDataTooBig():
            return ApiError(ErrorCode.REQUEST_TOO_LARGE)
        case DisallowedHost():
            return InvalidFieldsError({"Host": ["Not listed in ALLOWED_HOSTS."]})
        case OperationalError() | InterfaceError() | RedisError():
            return ApiError(ErrorCode.SERVICE_UNAVAILABLE)
        case _:
            return ApiError(ErrorCode.SERVER_ERROR)
