"""The access rule that HTTP routes and the socket share. Every file lookup goes through it."""

from collections.abc import Iterable
from dataclasses import dataclass
from enum import Enum, auto
from uuid import UUID

from core.errors import ApiError, ErrorCode
from core.querysets import filter_queryset
from files.models import File, Guest, Role

LOOKUP_ERRORS = [ErrorCode.NOT_FOUND, ErrorCode.FILE_DELETED, ErrorCode.NO_ACCESS]
READ_ERRORS = [*LOOKUP_ERRORS, ErrorCode.COLLABORATION_OFF]
WRITE_ERRORS = [*READ_ERRORS, ErrorCode.READ_ONLY]
OWNER_ERRORS = [*LOOKUP_ERRORS, ErrorCode.NOT_OWNER]

# Every write runs these, and building a queryset costs more CPU than running it.
LOCKED_FILES = File.objects.select_for_update(no_key=True)
GUEST_ROLE_ROWS = Guest.objects.values_list("user_id", "role", "is_pending")


class Permission(Enum):
    MEMBER = auto()
    READ = auto()
    WRITE = auto()
    OWNER = auto()


@dataclass
class FileAccess:
    """A file with the role of each member, the owner included."""

    file: File
    roles: dict[UUID, str]
    pending_user_ids: set[UUID]

    def find_refusal(self, user_id: UUID, permission: Permission) -> ErrorCode | None:
        role = self.roles.get(user_id)
        if self.file.is_deleted:
            return ErrorCode.FILE_DELETED
        if role is None:
            return ErrorCode.NO_ACCESS
        if role == Role.OWNER or permission is Permission.MEMBER:
            return None
        if permission is Permission.OWNER:
            return ErrorCode.NOT_OWNER
        if role == Role.EDITOR:
            return None if self.file.collaborative else ErrorCode.COLLABORATION_OFF
        return ErrorCode.READ_ONLY if permission is Permission.WRITE else None

    def require_permission(self, user_id: UUID, permission: Permission) -> None:
        if refusal := self.find_refusal(user_id, permission):
            raise ApiError(refusal)

    def list_reader_ids(self) -> list[UUID]:
        return [id_ for id_ in self.roles if self.find_refusal(id_, Permission.READ) is None]


def load_access(file: File) -> FileAccess:
    # A join in the locking query would return the guests as they were before the lock was granted.
    guest_rows = list(filter_queryset(GUEST_ROLE_ROWS, file_id=file.id))
    return FileAccess(
        file,
        roles={file.owner_id: Role.OWNER, **{user_id: role for user_id, role, _ in guest_rows}},
        pending_user_ids={user_id for user_id, _, is_pending in guest_rows if is_pending},
    )


def lock_files(**filters: object) -> list[FileAccess]:
    """Lock the matching files until the transaction ends, in id order to prevent deadlocks."""
    return [load_access(file) for file in LOCKED_FILES.filter(**filters).order_by("id")]


def lock_file(file_id: UUID, user_id: UUID, permission: Permission) -> FileAccess:
    """Lock a file until the transaction ends, and check the user's permission."""
    return authorize_lookup(filter_queryset(LOCKED_FILES, id=file_id), user_id, permission)


def get_readable_file(file_id: UUID, user_id: UUID) -> FileAccess:
    """Check read permission without waiting for the file's lock."""
    return authorize_lookup(File.objects.filter(id=file_id), user_id, Permission.READ)


def authorize_lookup(matches: Iterable[File], user_id: UUID, permission: Permission) -> FileAccess:
    for file in matches:
        access = load_access(file)
        access.require_permission(user_id, permission)
        return access
    raise ApiError(ErrorCode.NOT_FOUND)
