from collections.abc import Callable
from uuid import UUID, uuid4

from django.contrib.auth.hashers import make_password
from django.db.models import QuerySet
from django.utils.crypto import salted_hmac

from accounts.models import User
from core.errors import ApiError, ErrorCode


def get_or_create_user(email: str, create_id: Callable[[], UUID] = uuid4) -> User:
    """Lock the user's row against a concurrent deletion. Call this before locking any file."""
    users = User.objects.select_for_update(no_key=True)
    defaults = {"id": create_id, "password": make_password(None)}
    user, _ = users.get_or_create(email=email, defaults=defaults)
    return user


def get_or_create_invitee(email: str) -> User:
    return get_or_create_user(email, lambda: derive_invitee_id(email))


def derive_invitee_id(email: str) -> UUID:
    """An account keeps its id between invitations, so a purged address must keep its id too."""
    digest = salted_hmac("invitee-id", email, algorithm="sha256").digest()
    user_id = UUID(bytes=digest[:16], version=4)
    # An account whose deletion is unfinished has released its address, but not its id.
    return uuid4() if User.objects.filter(id=user_id).exists() else user_id


def get_user(user_id: UUID) -> User:
    return get_active_user(User.objects.all(), user_id)


def lock_user(user_id: UUID) -> User:
    """Lock the user's row. Take this lock before any file's lock."""
    return get_active_user(User.objects.select_for_update(no_key=True), user_id)


def get_active_user(users: QuerySet[User], user_id: UUID) -> User:
    """The account may have been deleted since the request's session was checked."""
    user = users.filter(id=user_id, deletion_requested_at=None).first()
    if user is None:
        raise ApiError(ErrorCode.ACCOUNT_DELETED)
    return user
