from uuid import UUID

from rest_framework.request import Request
from rest_framework.response import Response

from accounts.authentication import get_user_id
from core.errors import ErrorCode
from core.rate_limits import get_client_ip
from core.schema import describe_operation
from core.serializers import deserialize, serialize
from core.views import ApiView
from files.access import OWNER_ERRORS
from files.serializers import FileSerializer, MemberSerializer
from sharing import serializers, services


class GuestListView(ApiView):
    @describe_operation(
        "inviteGuest",
        request=serializers.InvitationRequestSerializer,
        response=MemberSerializer,
        errors=[*OWNER_ERRORS, ErrorCode.GUEST_LIMIT, ErrorCode.RATE_LIMITED],
    )
    def post(self, request: Request, file_id: UUID) -> Response:
        values = deserialize(serializers.InvitationRequestSerializer, request.data)
        member = services.invite_guest(user_id=get_user_id(request), file_id=file_id, **values)
        return Response(serialize(MemberSerializer, member))


class GuestView(ApiView):
    @describe_operation(
        "setGuestRole",
        request=serializers.GuestRoleRequestSerializer,
        response=MemberSerializer,
        errors=OWNER_ERRORS,
    )
    def patch(self, request: Request, file_id: UUID, user_id: UUID) -> Response:
        values = deserialize(serializers.GuestRoleRequestSerializer, request.data)
        member = services.set_guest_role(
            user_id=get_user_id(request), file_id=file_id, guest_user_id=user_id, **values
        )
        return Response(serialize(MemberSerializer, member))

    @describe_operation("removeGuest", errors=OWNER_ERRORS)
    def delete(self, request: Request, file_id: UUID, user_id: UUID) -> Response:
        services.remove_guest(user_id=get_user_id(request), file_id=file_id, guest_user_id=user_id)
        return Response(status=204)


class JoinCodeView(ApiView):
    @describe_operation(
        "createJoinCode", response=serializers.JoinCodeSerializer, errors=OWNER_ERRORS
    )
    def post(self, request: Request, file_id: UUID) -> Response:
        join_code = services.create_join_code(user_id=get_user_id(request), file_id=file_id)
        return Response({"joinCode": join_code})

    @describe_operation("deleteJoinCode", errors=OWNER_ERRORS)
    def delete(self, request: Request, file_id: UUID) -> Response:
        services.delete_join_code(user_id=get_user_id(request), file_id=file_id)
        return Response(status=204)


class JoinView(ApiView):
    @describe_operation(
        "joinFile",
        request=serializers.JoinRequestSerializer,
        response=FileSerializer,
        errors=[ErrorCode.CODE_NOT_FOUND, ErrorCode.GUEST_LIMIT, ErrorCode.RATE_LIMITED],
    )
    def post(self, request: Request) -> Response:
        values = deserialize(serializers.JoinRequestSerializer, request.data)
        file = services.join_file(
            user_id=get_user_id(request), client_ip=get_client_ip(request), **values
        )
        return Response(serialize(FileSerializer, file))
