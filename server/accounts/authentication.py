import hashlib
from dataclasses import dataclass
from typing import cast
from uuid import UUID

from rest_framework.authentication import TokenAuthentication
from rest_framework.request import Request

from accounts.models import Session
from core.errors import ApiError, ErrorCode
from core.querysets import filter_queryset

SESSION_USER_IDS = Session.objects.values_list("user_id", flat=True)


@dataclass(frozen=True)
class Caller:
    """The value of `request.user`. Most routes need only the id, so the user's row is not read."""

    id: UUID
    is_authenticated = True


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def get_session_user_id(session_key: str) -> UUID:
    """Return the user id of a valid session. HTTP and the socket share this check."""
    for user_id in filter_queryset(SESSION_USER_IDS, key=session_key):
        if user_id is None:
            raise ApiError(ErrorCode.ACCOUNT_DELETED)
        return user_id
    raise ApiError(ErrorCode.NOT_AUTHENTICATED)


class BearerAuthentication(TokenAuthentication):
    """Sets `request.user`, and `request.auth` to the session's key."""

    keyword = "Bearer"
    model = Session

    def authenticate_credentials(self, key: str) -> tuple[Caller, str]:
        session_key = hash_token(key)
        return Caller(get_session_user_id(session_key)), session_key


def get_user_id(request: Request) -> UUID:
    """Narrow `request.user` in a view that requires authentication."""
    return cast(Caller, request.user).id
