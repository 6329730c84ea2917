from uuid import UUID

from rest_framework.request import Request
from rest_framework.response import Response

from accounts.authentication import get_user_id
from core.errors import ErrorCode
from core.schema import describe_operation
from core.serializers import deserialize, serialize
from core.views import ApiView
from files.access import OWNER_ERRORS, WRITE_ERRORS
from rounds import services
from rounds.serializers import BallotRequestSerializer, RoundRequestSerializer, RoundSerializer


class RoundView(ApiView):
    @describe_operation(
        "putRound",
        request=RoundRequestSerializer,
        response=RoundSerializer,
        errors=[*OWNER_ERRORS, ErrorCode.ROUND_CONFLICT],
    )
    def put(self, request: Request, file_id: UUID, round_id: UUID) -> Response:
        values = deserialize(RoundRequestSerializer, request.data)
        state = services.upsert_round(
            user_id=get_user_id(request), file_id=file_id, round_id=round_id, **values
        )
        return Response(serialize(RoundSerializer, state))


class RoundEndView(ApiView):
    @describe_operation("endRound", response=RoundSerializer, errors=OWNER_ERRORS)
    def post(self, request: Request, file_id: UUID, round_id: UUID) -> Response:
        state = services.end_round(user_id=get_user_id(request), file_id=file_id, round_id=round_id)
        return Response(serialize(RoundSerializer, state))


class BallotView(ApiView):
    @describe_operation(
        "putBallot",
        request=BallotRequestSerializer,
        response=RoundSerializer,
        errors=[*WRITE_ERRORS, ErrorCode.ROUND_CONFLICT],
    )
    def put(self, request: Request, file_id: UUID, round_id: UUID) -> Response:
        values = deserialize(BallotRequestSerializer, request.data)
        state = services.replace_ballot(
            user_id=get_user_id(request), file_id=file_id, round_id=round_id, **values
        )
        return Response(serialize(RoundSerializer, state))
