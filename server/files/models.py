import uuid

from django.db import models
from django.db.models import Q

from accounts.models import User
from core.timestamps import get_current_time
from files import limits
from files.techniques import TECHNIQUES, Technique


class Role(models.TextChoices):
    OWNER = "owner"
    EDITOR = "editor"
    VIEWER = "viewer"


GUEST_ROLES = [Role.EDITOR.value, Role.VIEWER.value]


class Project(models.Model):
    id = models.UUIDField(primary_key=True)
    owner = models.ForeignKey(User, on_delete=models.CASCADE, related_name="projects")
    title = models.CharField(max_length=limits.MAX_TITLE_LENGTH)
    problem = models.CharField(max_length=limits.MAX_PROBLEM_LENGTH, blank=True)
    created_at = models.DateTimeField()
    is_deleted = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="project_has_title", condition=Q(is_deleted=True) | ~Q(title="")
            )
        ]

    def __str__(self) -> str:
        return f"Project {self.id}"


class File(models.Model):
    id = models.UUIDField(primary_key=True)
    owner = models.ForeignKey(User, on_delete=models.CASCADE, related_name="files")
    title = models.CharField(max_length=limits.MAX_TITLE_LENGTH)
    problem = models.CharField(max_length=limits.MAX_PROBLEM_LENGTH, blank=True)
    body = models.CharField(max_length=limits.MAX_BODY_LENGTH, blank=True)
    technique = models.CharField(max_length=20)
    collaborative = models.BooleanField(default=False)
    join_code = models.CharField(max_length=6, null=True, unique=True)
    project = models.ForeignKey(Project, null=True, on_delete=models.SET_NULL, related_name="files")
    latest_round = models.ForeignKey(
        "rounds.Round", null=True, on_delete=models.SET_NULL, related_name="+"
    )
    revision = models.PositiveBigIntegerField(default=1)
    content_revision = models.PositiveBigIntegerField(default=1)
    created_at = models.DateTimeField()
    updated_at = models.DateTimeField(default=get_current_time)
    is_deleted = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="file_has_title", condition=Q(is_deleted=True) | ~Q(title="")
            ),
            models.CheckConstraint(
                name="file_tombstone_is_empty",
                condition=Q(is_deleted=False) | Q(title="", problem="", body="", join_code=None),
            ),
        ]

    def __str__(self) -> str:
        return f"File {self.id}"

    @property
    def rules(self) -> Technique:
        return TECHNIQUES[self.technique]


class Guest(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    file = models.ForeignKey(File, on_delete=models.CASCADE, related_name="guests", db_index=False)
    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="guest_rows")
    role = models.CharField(max_length=10)
    added_at = models.DateTimeField(default=get_current_time)
    # False for a guest who joined by code.
    is_invited = models.BooleanField(default=False, db_default=False)
    # See sharing/invitations.py.
    is_pending = models.BooleanField(default=False, db_default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="guest_unique_per_file", fields=["file", "user"]),
            models.CheckConstraint(name="guest_role_is_valid", condition=Q(role__in=GUEST_ROLES)),
        ]

    def __str__(self) -> str:
        return f"Guest {self.user_id} of file {self.file_id}"


class Entry(models.Model):
    """`uuid` is the id that the API exposes; it is unique within its file only."""

    file = models.ForeignKey(File, on_delete=models.CASCADE, related_name="entries", db_index=False)
    uuid = models.UUIDField()
    author = models.ForeignKey(User, null=True, on_delete=models.SET_NULL, related_name="entries")
    # The round that was running when the entry was created.
    round = models.ForeignKey(
        "rounds.Round", null=True, on_delete=models.SET_NULL, related_name="entries"
    )
    section = models.CharField(max_length=20, null=True)
    parent_uuid = models.UUIDField(null=True)
    related_uuid = models.UUIDField(null=True)
    text = models.CharField(max_length=limits.MAX_ENTRY_LENGTH)
    score = models.PositiveSmallIntegerField(default=0)
    selected = models.BooleanField(default=False)
    resolved = models.BooleanField(default=False)
    order = models.FloatField()
    source_file_title = models.CharField(max_length=limits.MAX_TITLE_LENGTH, null=True)
    created_at = models.DateTimeField()
    updated_at = models.DateTimeField()
    is_deleted = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="entry_unique_per_file", fields=["file", "uuid"]),
            models.CheckConstraint(
                name="entry_score_in_range", condition=Q(score__lte=limits.MAX_SCORE)
            ),
            models.CheckConstraint(
                name="entry_tombstone_is_empty",
                condition=Q(is_deleted=False) | Q(text="", source_file_title=None),
            ),
        ]

    def __str__(self) -> str:
        return f"Entry {self.uuid} of file {self.file_id}"
