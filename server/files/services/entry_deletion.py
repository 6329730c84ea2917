from uuid import UUID

from django.db import transaction
from django.db.models import F, Q

from core.errors import ApiError, ErrorCode
from core.timestamps import MILLISECOND, get_current_time
from files.access import Permission, lock_file
from files.models import Entry, File
from files.services.entry_events import record_entry_change
from live.events import record_change
from rounds.models import Vote
from rounds.selectors import get_running_round, is_entry_visible

# A tombstone keeps its author, which decides who may see it during a silent round.
ERASED_CONTENT = {"text": "", "source_file_title": None}


def delete_entry(*, user_id: UUID, file_id: UUID, entry_id: UUID) -> None:
    """Delete an entry with its children and link notes, which have no children themselves."""
    with transaction.atomic():
        access = lock_file(file_id, user_id, Permission.WRITE)
        file = access.file
        running_round = get_running_round(file, get_current_time())
        is_affected = Q(uuid=entry_id) | Q(parent_uuid=entry_id) | Q(related_uuid=entry_id)
        entries = list(file.entries.filter(is_affected, is_deleted=False).order_by("id"))
        target = next((entry for entry in entries if entry.uuid == entry_id), None)
        if target is None or not is_entry_visible(target, user_id, running_round):
            return
        if user_id not in (file.owner_id, target.author_id):
            raise ApiError(ErrorCode.NOT_OWNER)

        vote_count = mark_entries_deleted(entries)
        changes = [(entry, entry.uuid) for entry in entries]
        record_entry_change(access, "entry.delete", changes, running_round)
        # Ballots and results changed too, and only a snapshot carries those.
        if vote_count:
            record_change(access)


def mark_entries_deleted(entries: list[Entry]) -> int:
    """Replace `entries` with tombstones, and return the number of votes deleted with them."""
    row_ids = [entry.id for entry in entries]
    Entry.objects.filter(id__in=row_ids).update(is_deleted=True, **ERASED_CONTENT)
    vote_count, _ = Vote.objects.filter(entry_id__in=row_ids).delete()
    return vote_count


def erase_entries_by_author(file: File, author_id: UUID) -> None:
    """Delete the author's entries. One with other authors' children stays, without its content."""
    entries = list(file.entries.filter(is_deleted=False))
    linked_ids = {
        linked_id
        for entry in entries
        if entry.author_id != author_id
        for linked_id in (entry.parent_uuid, entry.related_uuid)
    }
    mark_entries_deleted(
        [e for e in entries if e.author_id == author_id and e.uuid not in linked_ids]
    )
    file.entries.filter(author_id=author_id).update(
        author=None, updated_at=F("updated_at") + MILLISECOND, **ERASED_CONTENT
    )
