from typing import Any
from uuid import UUID

from django.db import transaction

from accounts.models import User
from accounts.users import lock_user
from core.database_epoch import get_database_epoch
from core.errors import ApiError, ErrorCode, InvalidFieldsError, require_fields
from core.timestamps import clamp_to_present, get_current_time
from files.access import FileAccess, Permission, lock_file, lock_files
from files.limits import MAX_FILES_PER_OWNER
from files.models import File
from files.selectors import MemberFile, build_own_file
from files.techniques import TECHNIQUES
from live.events import record_change
from rounds.selectors import get_running_round
from rounds.services import stop_round
from sharing.join_codes import replace_existing_join_code

CONTENT_FIELDS = {"title", "problem", "body"}
MUTABLE_FIELDS = {*CONTENT_FIELDS, "collaborative", "project_id"}


def upsert_file(*, user_id: UUID, file_id: UUID, values: dict[str, Any]) -> MemberFile:
    with transaction.atomic():
        # This lock serializes the owner's file creations and project deletions.
        user = lock_user(user_id)
        if values.get("project_id") is not None:
            projects = user.projects.filter(id=values["project_id"], is_deleted=False)
            values = {**values, "project_id": projects.values_list("id", flat=True).first()}
        for access in lock_files(id=file_id):
            access.require_permission(user_id, Permission.OWNER)
            return build_own_file(update_file(access, values), user)
        return build_own_file(create_file(user, file_id, values), user)


def create_file(owner: User, file_id: UUID, values: dict[str, Any]) -> File:
    # The client is editing a file that this database never had, or lost in a restore.
    if values.get("base_content_revision", 0) > 0:
        raise ApiError(ErrorCode.NOT_FOUND)
    require_fields(values, "title", "technique")
    validate_collaborative(values["technique"], values)
    if owner.files.filter(is_deleted=False).count() >= MAX_FILES_PER_OWNER:
        raise ApiError(ErrorCode.FILE_LIMIT)
    file, is_created = File.objects.get_or_create(
        id=file_id,
        defaults={
            "owner": owner,
            "technique": values["technique"],
            "created_at": clamp_to_present(values.get("created_at")),
            **{name: values[name] for name in MUTABLE_FIELDS & values.keys()},
        },
    )
    # Another user created the same id concurrently.
    if not is_created:
        raise ApiError(ErrorCode.NO_ACCESS)
    return file


def update_file(access: FileAccess, values: dict[str, Any]) -> File:
    file = access.file
    validate_collaborative(file.technique, values)
    if CONTENT_FIELDS & values.keys() and has_stale_base(file, values):
        raise ApiError(ErrorCode.FILE_CONFLICT)

    changed_fields = {
        name for name in MUTABLE_FIELDS & values.keys() if values[name] != getattr(file, name)
    }
    if not changed_fields:
        return file
    former_reader_ids = access.list_reader_ids()
    for name in changed_fields:
        setattr(file, name, values[name])
    if changed_fields & CONTENT_FIELDS:
        file.content_revision += 1
    if "collaborative" in changed_fields:
        replace_existing_join_code(file)
        now = get_current_time()
        if running_round := get_running_round(file, now):
            stop_round(running_round, now)
    record_change(
        access,
        changed_fields=[*changed_fields, "content_revision"],
        former_reader_ids=former_reader_ids,
    )
    return file


def has_stale_base(file: File, values: dict[str, Any]) -> bool:
    # After a restore, other writes can bring `content_revision` back to the client's base.
    current_base = {
        "base_content_revision": file.content_revision,
        "base_database_epoch": get_database_epoch(),
    }
    return any(values.get(name, value) != value for name, value in current_base.items())


def validate_collaborative(technique: str, values: dict[str, Any]) -> None:
    if values.get("collaborative") and not TECHNIQUES[technique].can_collaborate:
        raise InvalidFieldsError({"collaborative": [f"Must be false for technique {technique}."]})


def delete_file(*, user_id: UUID, file_id: UUID) -> None:
    try:
        with transaction.atomic():
            erase_file(lock_file(file_id, user_id, Permission.OWNER))
    except ApiError as error:
        if error.code not in (ErrorCode.NOT_FOUND, ErrorCode.FILE_DELETED):
            raise


def erase_file(access: FileAccess) -> None:
    """Erase the locked file's content, and keep its row as a tombstone."""
    file = access.file
    former_reader_ids = access.list_reader_ids()
    file.entries.all().delete()
    file.rounds.all().delete()
    file.guests.all().delete()
    tombstone = {
        "is_deleted": True,
        "title": "",
        "problem": "",
        "body": "",
        "join_code": None,
        "project_id": None,
    }
    for name, value in tombstone.items():
        setattr(file, name, value)
    record_change(
        access,
        lambda user_id: (
            {"type": "file.changed"}
            if user_id == file.owner_id
            else {"type": "guest.removed", "userId": user_id}
        ),
        changed_fields=tombstone,
        former_reader_ids=former_reader_ids,
    )
