from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db import transaction
from django.db.models import OuterRef, QuerySet, Subquery

from accounts.models import User
from core.serializers import JsonObject
from core.timestamps import get_current_time
from files.access import Permission, lock_file
from files.models import File, Guest, Project, Role
from rounds.selectors import get_round_state, get_running_round, is_entry_visible


@dataclass(frozen=True)
class MemberFile:
    """A file as a member with `role` sees it."""

    file: File
    role: str
    owner: User

    @property
    def owner_name(self) -> str:
        return self.owner.display_name or get_placeholder_name(self.owner, Role.OWNER, self.role)

    @property
    def join_code(self) -> str | None:
        return self.file.join_code if self.role == Role.OWNER else None

    @property
    def project_id(self) -> UUID | None:
        return self.file.project_id if self.role == Role.OWNER else None


def build_own_file(file: File, owner: User) -> MemberFile:
    return MemberFile(file, Role.OWNER, owner)


def get_placeholder_name(user: User, role: str, caller_role: str) -> str:
    """Only the owner may see any part of a member's address."""
    if caller_role == Role.OWNER:
        return user.email.rpartition("@")[0]
    return "Owner" if role == Role.OWNER else "Guest"


def build_member(
    user: User, role: str, added_at: datetime, caller_role: str, *, is_pending: bool = False
) -> JsonObject:
    display_name = "" if is_pending else user.display_name
    member = {
        "user_id": user.id,
        "display_name": display_name or get_placeholder_name(user, role, caller_role),
        "role": role,
        "added_at": added_at,
        "invited_at": None,
    }
    return {**member, "email": user.email} if caller_role == Role.OWNER else member


def build_guest_member(guest: Guest, caller_role: str) -> JsonObject:
    member = build_member(
        guest.user, guest.role, guest.added_at, caller_role, is_pending=guest.is_pending
    )
    return {**member, "invited_at": guest.added_at} if guest.is_invited else member


def filter_member_files(user_id: UUID) -> QuerySet[File]:
    # A UNION uses both indexes; an OR across the two tables scans every file.
    own_ids = File.objects.filter(owner_id=user_id, is_deleted=False).values("id")
    shared_ids = Guest.objects.filter(user_id=user_id).values("file_id")
    return File.objects.filter(id__in=own_ids.union(shared_ids))


def list_files(*, user_id: UUID) -> list[MemberFile]:
    guest_role = Guest.objects.filter(file=OuterRef("id"), user_id=user_id).values("role")
    files = (
        filter_member_files(user_id)
        .select_related("owner")
        .annotate(guest_role=Subquery(guest_role))
        .order_by("-updated_at", "id")
    )
    return [MemberFile(file, file.guest_role or Role.OWNER, file.owner) for file in files]


def get_snapshot(*, user_id: UUID, file_id: UUID) -> JsonObject:
    # Holding the lock makes the reads consistent, and keeps a vote that is in flight at `ends_at`
    # from changing results that were already reported as final.
    with transaction.atomic():
        access = lock_file(file_id, user_id, Permission.READ)
        file = access.file
        now = get_current_time()
        owner = file.owner
        guests = list(file.guests.select_related("user").order_by("added_at", "id"))
        entries = list(file.entries.order_by("order", "uuid"))
        round_state = file.latest_round and get_round_state(file.latest_round, user_id, now)

    role = access.roles[user_id]
    running_round = get_running_round(file, now)
    entries = [entry for entry in entries if is_entry_visible(entry, user_id, running_round)]
    return {
        "file": MemberFile(file, role, owner),
        "entries": [entry for entry in entries if not entry.is_deleted],
        "deleted_entry_ids": sorted(entry.uuid for entry in entries if entry.is_deleted),
        "members": [
            build_member(owner, Role.OWNER, file.created_at, role),
            *(build_guest_member(guest, role) for guest in guests),
        ],
        "round": round_state,
    }


def list_projects(*, user_id: UUID) -> JsonObject:
    projects = list(Project.objects.filter(owner_id=user_id).order_by("created_at", "id"))
    return {
        "projects": [project for project in projects if not project.is_deleted],
        "deleted_project_ids": sorted(project.id for project in projects if project.is_deleted),
    }
