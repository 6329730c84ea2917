import hashlib
from typing import cast

from rest_framework.authentication import TokenAuthentication
from rest_framework.request import Request

from accounts.models import Session, User
from core.errors import ApiError, ErrorCode
from core.querysets import filter_queryset

USERS = User.objects.all()


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def get_session_user(session_key: str) -> User:
    """Return the user of a valid session. HTTP and the socket share this check."""
    for user in filter_queryset(USERS, sessions=session_key):
        return user
    is_orphaned = Session.objects.filter(key=session_key).exists()
    raise ApiError(ErrorCode.ACCOUNT_DELETED if is_orphaned else ErrorCode.NOT_AUTHENTICATED)


class BearerAuthentication(TokenAuthentication):
    """Sets `request.user`, and `request.auth` to the session's key."""

    keyword = "Bearer"
    model = Session

    def authenticate_credentials(self, key: str) -> tuple[User, str]:
        session_key = hash_token(key)
        return get_session_user(session_key), session_key


def get_user(request: Request) -> User:
    """Narrow `request.user` in a view that requires authentication."""
    return cast(User, request.user)
