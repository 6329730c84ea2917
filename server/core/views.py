from typing import Any
from uuid import UUID

from django.db import connection
from django.http import HttpRequest, JsonResponse
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.database_epoch import get_database_epoch
from core.errors import ApiError, ErrorCode, InvalidFieldsError
from core.schema import describe_operation
from core.serializers import HealthSerializer


class ApiView(APIView):
    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        # Enforces ALLOWED_HOSTS without the cost of CommonMiddleware.
        request.get_host()
        super().initial(request, *args, **kwargs)
        for name, value in kwargs.items():
            if not isinstance(value, UUID):
                raise InvalidFieldsError({name.replace("_id", "Id"): ["Must be a valid UUID."]})
        if request.auth:
            self.headers["Database-Epoch"] = get_database_epoch()


class PublicApiView(ApiView):
    authentication_classes = ()
    permission_classes = ()


class HealthView(APIView):
    # Not an ApiView: a load balancer probes by IP address, which ALLOWED_HOSTS does not list.
    authentication_classes = ()
    permission_classes = ()

    @describe_operation("getHealth", response=HealthSerializer, is_public=True)
    def get(self, request: Request) -> Response:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        return Response({"status": "ok"})


def build_error_response(code: ErrorCode) -> JsonResponse:
    error = ApiError(code)
    return JsonResponse(error.build_body(), status=error.status)


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(ErrorCode.VALIDATION_ERROR)


def handle_not_found(request: HttpRequest, exception: Exception | None = None) -> JsonResponse:
    return build_error_response(ErrorCode.NOT_FOUND)


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return build_error_response(ErrorCode.SERVER_ERROR)
