from rest_framework.request import Request
from rest_framework.response import Response

from accounts import deletion, services
from accounts.authentication import get_user_id
from accounts.serializers import (
    AccountRequestSerializer,
    SessionSerializer,
    SignInCodeRequestSerializer,
    SignInRequestSerializer,
    UserSerializer,
)
from accounts.users import get_user
from core.errors import ErrorCode
from core.rate_limits import get_client_ip
from core.schema import describe_operation
from core.serializers import deserialize, serialize
from core.views import ApiView, PublicApiView


class SignInCodeView(PublicApiView):
    @describe_operation(
        "requestSignInCode",
        request=SignInCodeRequestSerializer,
        errors=[ErrorCode.RATE_LIMITED, ErrorCode.MAIL_UNAVAILABLE],
        is_public=True,
    )
    def post(self, request: Request) -> Response:
        values = deserialize(SignInCodeRequestSerializer, request.data)
        services.send_sign_in_code(client_ip=get_client_ip(request), **values)
        return Response(status=204)


class SignInView(PublicApiView):
    @describe_operation(
        "signIn",
        request=SignInRequestSerializer,
        response=SessionSerializer,
        errors=[ErrorCode.INVALID_CODE, ErrorCode.RATE_LIMITED],
        is_public=True,
    )
    def post(self, request: Request) -> Response:
        values = deserialize(SignInRequestSerializer, request.data)
        token, user = services.sign_in(client_ip=get_client_ip(request), **values)
        return Response(serialize(SessionSerializer, {"token": token, "user": user}))


class SignOutView(ApiView):
    @describe_operation("signOut")
    def post(self, request: Request) -> Response:
        services.sign_out(session_key=str(request.auth))
        return Response(status=204)


class AccountView(ApiView):
    @describe_operation("getAccount", response=UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(serialize(UserSerializer, get_user(get_user_id(request))))

    @describe_operation("updateAccount", request=AccountRequestSerializer, response=UserSerializer)
    def patch(self, request: Request) -> Response:
        values = deserialize(AccountRequestSerializer, request.data)
        user = services.set_display_name(user_id=get_user_id(request), **values)
        return Response(serialize(UserSerializer, user))

    @describe_operation("deleteAccount")
    def delete(self, request: Request) -> Response:
        deletion.delete_account(user_id=get_user_id(request))
        return Response(status=204)
