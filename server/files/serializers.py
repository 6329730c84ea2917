from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema_field
from rest_framework import serializers

from core import fields
from core.serializers import ApiErrorSerializer, ObjectSerializer, Serializer, SparseSerializer
from files import limits
from files.models import Role
from files.techniques import TECHNIQUES
from rounds.serializers import RoundSerializer

# Beyond this magnitude, adding 1 to a float no longer changes it.
MAX_ORDER = 2**53 - 1


class FileSerializer(ObjectSerializer):
    id = fields.UuidField(source="file.id")
    ownerId = fields.UuidField(source="file.owner_id")
    ownerName = fields.StringField(source="owner_name")
    title = fields.StringField(source="file.title")
    problem = fields.StringField(source="file.problem")
    technique = serializers.ChoiceField(list(TECHNIQUES), source="file.technique")
    collaborative = fields.BooleanField(source="file.collaborative")
    joinCode = fields.StringField(source="join_code", allow_null=True)
    projectId = fields.UuidField(source="project_id", allow_null=True)
    body = fields.StringField(source="file.body")
    createdAt = fields.TimestampField(source="file.created_at")
    updatedAt = fields.TimestampField(source="file.updated_at")
    role = serializers.ChoiceField(Role.values)
    revision = fields.IntegerField(source="file.revision")
    contentRevision = fields.IntegerField(source="file.content_revision")


class FileListSerializer(Serializer):
    files = FileSerializer(many=True)


class FileRequestSerializer(Serializer):
    """`title` and `technique` are required on creation. An update changes only what it carries."""

    title = fields.StringField(max_length=limits.MAX_TITLE_LENGTH, required=False)
    technique = serializers.ChoiceField(list(TECHNIQUES), required=False)
    problem = fields.VerbatimField(
        max_length=limits.MAX_PROBLEM_LENGTH, allow_blank=True, required=False
    )
    body = fields.VerbatimField(max_length=limits.MAX_BODY_LENGTH, allow_blank=True, required=False)
    baseContentRevision = fields.IntegerField(
        source="base_content_revision", min_value=0, max_value=2**53 - 1, required=False
    )
    baseDatabaseEpoch = fields.VerbatimField(
        source="base_database_epoch", max_length=64, required=False
    )
    collaborative = fields.BooleanField(required=False)
    projectId = fields.UuidField(source="project_id", allow_null=True, required=False)
    createdAt = fields.TimestampField(source="created_at", required=False)


class MemberSerializer(Serializer):
    userId = fields.UuidField(source="user_id")
    displayName = fields.StringField(source="display_name")
    role = serializers.ChoiceField(Role.values)
    addedAt = fields.TimestampField(source="added_at")
    invitedAt = fields.TimestampField(
        source="invited_at",
        allow_null=True,
        help_text="Null for the owner, and for a guest who joined by code.",
    )
    email = fields.EmailField(required=False, help_text="Present only for the file's owner.")


class EntrySerializer(ObjectSerializer):
    id = fields.UuidField(source="uuid")
    fileId = fields.UuidField(source="file_id")
    authorId = fields.UuidField(
        source="author_id",
        allow_null=True,
        help_text="Null, with empty `text`, after the author's account was deleted.",
    )
    section = fields.StringField(allow_null=True)
    parentId = fields.UuidField(source="parent_uuid", allow_null=True)
    relatedId = fields.UuidField(source="related_uuid", allow_null=True)
    text = fields.StringField()
    score = fields.IntegerField()
    selected = fields.BooleanField()
    resolved = fields.BooleanField()
    order = fields.FloatField()
    sourceFileTitle = fields.StringField(source="source_file_title", allow_null=True)
    createdAt = fields.TimestampField(source="created_at")
    updatedAt = fields.TimestampField(source="updated_at")


class SnapshotSerializer(Serializer):
    file = FileSerializer()
    entries = EntrySerializer(many=True)
    deletedEntryIds = serializers.ListField(source="deleted_entry_ids", child=fields.UuidField())
    members = MemberSerializer(many=True, help_text="The owner, then the guests by `addedAt`.")
    round = RoundSerializer(allow_null=True)


class EntryTextField(fields.VerbatimField):
    def to_internal_value(self, data: object) -> str:
        text = super().to_internal_value(data)
        if text.isspace():
            raise serializers.ValidationError("Must contain more than white space.")
        return text


class EntryRequestSerializer(SparseSerializer):
    """`text` is required on creation. An update changes only what it carries."""

    updatedAt = fields.TimestampField(source="updated_at")
    baseUpdatedAt = fields.TimestampField(source="base_updated_at", allow_null=True, required=False)
    text = EntryTextField(max_length=limits.MAX_ENTRY_LENGTH, required=False)
    section = fields.VerbatimField(max_length=20, allow_null=True, required=False)
    parentId = fields.UuidField(source="parent_uuid", allow_null=True, required=False)
    relatedId = fields.UuidField(source="related_uuid", allow_null=True, required=False)
    score = fields.IntegerField(min_value=0, max_value=limits.MAX_SCORE, required=False)
    selected = fields.BooleanField(required=False)
    resolved = fields.BooleanField(required=False)
    order = fields.FloatField(min_value=-MAX_ORDER, max_value=MAX_ORDER, required=False)
    sourceFileTitle = fields.VerbatimField(
        source="source_file_title",
        max_length=limits.MAX_TITLE_LENGTH,
        allow_null=True,
        required=False,
    )
    createdAt = fields.TimestampField(source="created_at", required=False)


class EntryWriteResultSerializer(Serializer):
    applied = fields.BooleanField()
    entry = EntrySerializer()
    revision = fields.IntegerField()


class EntryIdSerializer(Serializer):
    id = fields.UuidField()


class EntryBatchItemSerializer(EntryIdSerializer, EntryRequestSerializer):
    pass


@extend_schema_field(EntryBatchItemSerializer)
class BatchItemField(serializers.DictField):
    """Validates only `id`: any other invalid field fails its own item and not the batch."""

    id_field = fields.UuidField()

    def to_internal_value(self, data: object) -> dict[str, object]:
        if not isinstance(data, dict):
            raise serializers.ValidationError("Expected a JSON object.")
        try:
            return {**data, "id": self.id_field.run_validation(data.get("id"))}
        except serializers.ValidationError as error:
            raise serializers.ValidationError({"id": error.detail}) from None


class EntryBatchRequestSerializer(Serializer):
    entries = fields.BoundedListField(child=BatchItemField(), max_length=limits.MAX_BATCH_SIZE)


class EntryBatchSuccessSerializer(EntryIdSerializer):
    applied = fields.BooleanField()
    entry = EntrySerializer()


class EntryBatchFailureSerializer(EntryIdSerializer):
    error = ApiErrorSerializer()


@extend_schema_field(
    PolymorphicProxySerializer(
        component_name="EntryBatchItemResult",
        serializers=[EntryBatchSuccessSerializer, EntryBatchFailureSerializer],
        resource_type_field_name=None,
    )
)
class BatchItemResultField(serializers.DictField):
    pass


class EntryBatchResultSerializer(Serializer):
    revision = fields.IntegerField()
    results = serializers.ListField(child=BatchItemResultField())


class ProjectSerializer(Serializer):
    id = fields.UuidField()
    ownerId = fields.UuidField(source="owner_id")
    title = fields.StringField()
    problem = fields.StringField()
    createdAt = fields.TimestampField(source="created_at")


class ProjectListSerializer(Serializer):
    projects = ProjectSerializer(many=True)
    deletedProjectIds = serializers.ListField(
        source="deleted_project_ids", child=fields.UuidField()
    )


class ProjectRequestSerializer(Serializer):
    """`title` is required on creation. An update changes only what it carries."""

    title = fields.StringField(max_length=limits.MAX_TITLE_LENGTH, required=False)
    problem = fields.VerbatimField(
        max_length=limits.MAX_PROBLEM_LENGTH, allow_blank=True, required=False
    )
    createdAt = fields.TimestampField(source="created_at", required=False)
    baseTitle = fields.VerbatimField(
        source="base_title",
        max_length=limits.MAX_TITLE_LENGTH,
        allow_blank=True,
        allow_null=True,
        required=False,
    )
    baseProblem = fields.VerbatimField(
        source="base_problem",
        max_length=limits.MAX_PROBLEM_LENGTH,
        allow_blank=True,
        allow_null=True,
        required=False,
    )
