from rest_framework import serializers

from core import fields
from core.serializers import Serializer
from files.models import GUEST_ROLES


class GuestRoleRequestSerializer(Serializer):
    role = serializers.ChoiceField(GUEST_ROLES)


class InvitationRequestSerializer(GuestRoleRequestSerializer):
    email = fields.EmailField()


class JoinCodeSerializer(Serializer):
    joinCode = fields.StringField()


class JoinRequestSerializer(Serializer):
    code = fields.CodeField()
