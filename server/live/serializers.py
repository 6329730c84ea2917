"""The socket's messages, as components of the OpenAPI schema."""

from rest_framework import serializers

from core import fields
from core.serializers import Serializer
from files.serializers import EntrySerializer
from rounds.serializers import EntryCountSerializer


class RevisionEventSerializer(Serializer):
    revision = fields.IntegerField()


class EntryEventSerializer(RevisionEventSerializer):
    entryCounts = EntryCountSerializer(
        many=True, required=False, help_text="Present if the latest round's counts changed."
    )


class ReadyEventSerializer(RevisionEventSerializer):
    type = serializers.ChoiceField(["ready"])
    databaseEpoch = fields.StringField(help_text="The value of the Database-Epoch header.")


class EntryUpsertEventSerializer(EntryEventSerializer):
    type = serializers.ChoiceField(["entry.upsert"])
    entries = EntrySerializer(many=True)


class EntryDeleteEventSerializer(EntryEventSerializer):
    type = serializers.ChoiceField(["entry.delete"])
    entryIds = serializers.ListField(child=fields.UuidField())


class FileChangedEventSerializer(RevisionEventSerializer):
    type = serializers.ChoiceField(["file.changed"])


class FileSharedEventSerializer(Serializer):
    type = serializers.ChoiceField(["file.shared"])


class GuestRemovedEventSerializer(RevisionEventSerializer):
    type = serializers.ChoiceField(["guest.removed"])
    userId = fields.UuidField()


class RoundProgressEventSerializer(RevisionEventSerializer):
    type = serializers.ChoiceField(["round.progress"])
    entryCounts = EntryCountSerializer(many=True)
    voterIds = serializers.ListField(child=fields.UuidField())


class PresenceEventSerializer(Serializer):
    type = serializers.ChoiceField(["presence"])
    userId = fields.UuidField()
    isOnline = fields.BooleanField()


class PongEventSerializer(RevisionEventSerializer):
    type = serializers.ChoiceField(["pong"])


class PingMessageSerializer(Serializer):
    type = serializers.ChoiceField(["ping"])


EVENT_SERIALIZERS: dict[str, type[Serializer]] = {
    "ready": ReadyEventSerializer,
    "entry.upsert": EntryUpsertEventSerializer,
    "entry.delete": EntryDeleteEventSerializer,
    "file.changed": FileChangedEventSerializer,
    "file.shared": FileSharedEventSerializer,
    "guest.removed": GuestRemovedEventSerializer,
    "round.progress": RoundProgressEventSerializer,
    "presence": PresenceEventSerializer,
    "pong": PongEventSerializer,
}
