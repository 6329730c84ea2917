from django.contrib.auth.hashers import make_password

from accounts.models import User
from core.errors import ApiError, ErrorCode


def get_or_create_user(email: str) -> User:
    """Lock the user's row against a concurrent deletion. Call this before locking any file."""
    users = User.objects.select_for_update(no_key=True)
    user, _ = users.get_or_create(email=email, defaults={"password": make_password(None)})
    return user


def lock_user(user: User) -> User:
    """Lock and reload the user's row. Take this lock before any file's lock."""
    users = User.objects.select_for_update(no_key=True)
    locked_user = users.filter(id=user.id, deletion_requested_at=None).first()
    if locked_user is None:
        raise ApiError(ErrorCode.ACCOUNT_DELETED)
    return locked_user
