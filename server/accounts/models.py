import uuid
from typing import ClassVar, Self

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.db import models
from django.db.models.functions import Lower
from rest_framework.authtoken.models import Token

from core.timestamps import get_current_time

MAX_DISPLAY_NAME_LENGTH = 40


class User(AbstractBaseUser):
    """An account, or an invited address that has not signed in (`last_login` is null)."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    email = models.EmailField(unique=True)
    display_name = models.CharField(max_length=MAX_DISPLAY_NAME_LENGTH, blank=True)
    created_at = models.DateTimeField(default=get_current_time)
    deletion_requested_at = models.DateTimeField(null=True)

    objects: ClassVar[BaseUserManager[Self]] = BaseUserManager()

    USERNAME_FIELD = "email"

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="user_email_lowercase", condition=models.Q(email=Lower("email"))
            )
        ]


class Session(Token):
    """One device's sign-in. `key` is the SHA-256 digest of its bearer token.

    `user` is null after account deletion, so that the token still answers `account_deleted`.
    """

    key = models.CharField(primary_key=True, max_length=64)
    user = models.ForeignKey(User, null=True, on_delete=models.SET_NULL, related_name="sessions")

    def __str__(self) -> str:
        return f"Session of user {self.user_id}"


class SignInCode(models.Model):
    email = models.EmailField(db_index=True)
    digest = models.CharField(max_length=64)
    expires_at = models.DateTimeField()
    wrong_attempt_count = models.PositiveSmallIntegerField(default=0)

    def __str__(self) -> str:
        return f"Sign-in code {self.pk}"
