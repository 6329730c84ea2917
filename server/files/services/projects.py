from typing import Any
from uuid import UUID

from django.db import transaction

from accounts.models import User
from accounts.users import lock_user
from core.errors import ApiError, ErrorCode, require_fields
from core.timestamps import clamp_to_present
from files.access import lock_files
from files.limits import MAX_PROJECTS_PER_OWNER
from files.models import Project
from live.events import record_change


def upsert_project(*, user_id: UUID, project_id: UUID, values: dict[str, Any]) -> Project:
    with transaction.atomic():
        user = lock_user(user_id)
        project = find_own_project(user_id, project_id)
        if project is None:
            return create_project(user, project_id, values)
        if project.is_deleted:
            raise ApiError(ErrorCode.PROJECT_DELETED)
        stored_bases = {"base_title": project.title, "base_problem": project.problem}
        if any(values.get(name, stored) != stored for name, stored in stored_bases.items()):
            raise ApiError(ErrorCode.PROJECT_CONFLICT)
        project.title = values.get("title", project.title)
        project.problem = values.get("problem", project.problem)
        project.save(update_fields=["title", "problem"])
        return project


def create_project(owner: User, project_id: UUID, values: dict[str, Any]) -> Project:
    require_fields(values, "title")
    if owner.projects.filter(is_deleted=False).count() >= MAX_PROJECTS_PER_OWNER:
        raise ApiError(ErrorCode.PROJECT_LIMIT)
    project, is_created = Project.objects.get_or_create(
        id=project_id,
        defaults={
            "owner": owner,
            "title": values["title"],
            "problem": values.get("problem", ""),
            "created_at": clamp_to_present(values.get("created_at")),
        },
    )
    # Another user created the same id concurrently.
    if not is_created:
        raise ApiError(ErrorCode.NO_ACCESS)
    return project


def delete_project(*, user_id: UUID, project_id: UUID) -> None:
    with transaction.atomic():
        lock_user(user_id)
        project = find_own_project(user_id, project_id)
        if project is None:
            return
        project.is_deleted = True
        project.title = project.problem = ""
        project.save(update_fields=["is_deleted", "title", "problem"])
        for access in lock_files(project=project):
            access.file.project = None
            record_change(access, changed_fields=["project"])


def find_own_project(user_id: UUID, project_id: UUID) -> Project | None:
    project = Project.objects.filter(id=project_id).first()
    if project is not None and project.owner_id != user_id:
        raise ApiError(ErrorCode.NO_ACCESS)
    return project
