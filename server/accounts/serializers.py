from accounts.models import MAX_DISPLAY_NAME_LENGTH
from core import fields
from core.serializers import Serializer


class UserSerializer(Serializer):
    id = fields.UuidField()
    email = fields.EmailField()
    displayName = fields.StringField(source="display_name", help_text="Empty until it is set.")
    createdAt = fields.TimestampField(source="created_at")
    deletionRequestedAt = fields.TimestampField(source="deletion_requested_at", allow_null=True)


class SessionSerializer(Serializer):
    token = fields.StringField()
    user = UserSerializer()


class SignInCodeRequestSerializer(Serializer):
    email = fields.EmailField()


class SignInRequestSerializer(Serializer):
    email = fields.EmailField()
    code = fields.CodeField()


class AccountRequestSerializer(Serializer):
    displayName = fields.StringField(source="display_name", max_length=MAX_DISPLAY_NAME_LENGTH)
