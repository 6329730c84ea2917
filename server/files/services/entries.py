"""Entry writes. A single PUT is a batch of one, and the query count is the same for any size."""

from collections.abc import Sequence
from typing import Any, NamedTuple
from uuid import UUID

from django.db import transaction

from core.errors import ApiError, ErrorCode, InvalidFieldsError, require_fields
from core.querysets import filter_queryset
from core.serializers import JsonObject, serialize
from core.timestamps import MILLISECOND, get_current_time
from files.access import Permission, lock_file
from files.limits import MAX_ENTRIES_PER_FILE
from files.models import Entry, File
from files.serializers import EntrySerializer
from files.services.entry_events import record_entry_change
from rounds.selectors import get_running_round, is_entry_visible
from sharing.invitations import accept_invitation

MUTABLE_FIELDS = {"text", "score", "selected", "resolved", "order", "source_file_title"}
LINK_FIELDS = ("parent_uuid", "related_uuid")
ENTRY_SUMMARY_ROWS = Entry.objects.values_list(
    "uuid", "order", "author_id", "is_deleted", named=True
)


class EntryWrite(NamedTuple):
    entry_id: UUID
    values: dict[str, Any]


def upsert_entries(
    *, user_id: UUID, file_id: UUID, writes: Sequence[EntryWrite | ApiError]
) -> tuple[int, list[JsonObject | ApiError]]:
    """Apply `writes` in order, and return the revision and one result for each.

    A result is `{applied, entry}` or the error that refused the write. An item of `writes` that
    is already an error, from validation, is returned as it is.
    """
    with transaction.atomic():
        access = lock_file(file_id, user_id, Permission.WRITE)
        batch = EntryBatch(access.file, user_id)
        batch.load([write for write in writes if isinstance(write, EntryWrite)])
        results = [batch.apply(item) if isinstance(item, EntryWrite) else item for item in writes]
        if batch.changes:
            accept_invitation(access, user_id)
            batch.save()
            changes = list(batch.changes.values())
            record_entry_change(access, "entry.upsert", changes, batch.running_round)
    return access.file.revision, results


class EntryBatch:
    """Applies writes to a locked file in memory, then saves them in bulk."""

    def __init__(self, file: File, user_id: UUID) -> None:
        self.file = file
        self.user_id = user_id
        self.now = get_current_time()
        self.running_round = get_running_round(file, self.now)
        self.entries: dict[UUID, Entry] = {}
        self.changes: dict[UUID, tuple[Entry, JsonObject]] = {}
        self.entry_count = 0
        self.max_order = 0.0
        self.last_author_id: UUID | None = None

    def load(self, writes: list[EntryWrite]) -> None:
        written_ids = {write.entry_id for write in writes}
        linked_ids = {
            write.values[name] for write in writes for name in LINK_FIELDS if write.values.get(name)
        }
        required_ids = written_ids | linked_ids
        # Updates need only their entries, and most creations need only the totals.
        if all(write.values.get("base_updated_at") for write in writes):
            self.load_entries(required_ids)
            if not written_ids <= self.entries.keys():
                self.load_totals()
        elif stored_ids := required_ids & self.load_totals():
            self.load_entries(stored_ids)

    def load_entries(self, entry_ids: set[UUID]) -> None:
        entries = Entry.objects.filter(file_id=self.file.id, uuid__in=entry_ids)
        self.entries = {entry.uuid: entry for entry in entries}

    def load_totals(self) -> set[UUID]:
        """Load the count, and the last entry's order and author. Return every stored id."""
        rows = list(filter_queryset(ENTRY_SUMMARY_ROWS, file_id=self.file.id))
        live_rows = [row for row in rows if not row.is_deleted]
        self.entry_count = len(live_rows)
        if live_rows:
            last_row = max(live_rows, key=lambda row: (row.order, row.uuid))
            self.max_order, self.last_author_id = last_row.order, last_row.author_id
        return {row.uuid for row in rows}

    def apply(self, write: EntryWrite) -> JsonObject | ApiError:
        try:
            self.validate_text(write.values)
            entry = self.entries.get(write.entry_id)
            if entry is None:
                entry, is_applied = self.create(write), True
            else:
                is_applied = self.update(entry, write.values)
        except ApiError as error:
            return error
        entry_json = serialize(EntrySerializer, entry)
        if is_applied:
            self.changes[entry.uuid] = (entry, entry_json)
            self.max_order = max(self.max_order, entry.order)
        return {"applied": is_applied, "entry": entry_json}

    def save(self) -> None:
        Entry.objects.bulk_create(
            [entry for entry, _ in self.changes.values()],
            update_conflicts=True,
            unique_fields=["file", "uuid"],
            update_fields=[*MUTABLE_FIELDS, "author", "updated_at"],
        )

    @property
    def enforces_turns(self) -> bool:
        return self.file.collaborative and self.file.rules.is_turn_based

    def create(self, write: EntryWrite) -> Entry:
        values = write.values
        rules = self.file.rules
        require_fields(values, "text")
        section = values.get("section")
        if section not in rules.sections:
            message = f"Technique {self.file.technique} allows the sections {list(rules.sections)}."
            raise InvalidFieldsError({"section": [message.replace("None", "null")]})
        self.validate_link(
            "parentId", values.get("parent_uuid"), rules.parent_sections.get(section)
        )
        self.validate_link(
            "relatedId", values.get("related_uuid"), rules.related_sections.get(section)
        )
        if values.get("related_uuid") and values["related_uuid"] == values["parent_uuid"]:
            raise InvalidFieldsError({"relatedId": ["Must differ from parentId."]})
        if self.entry_count >= MAX_ENTRIES_PER_FILE:
            raise ApiError(ErrorCode.ENTRY_LIMIT)
        if self.enforces_turns and self.last_author_id == self.user_id:
            raise ApiError(ErrorCode.CONSECUTIVE_SEGMENT)

        entry = Entry(
            file_id=self.file.id,
            uuid=write.entry_id,
            author_id=self.user_id,
            round_id=self.running_round.id if self.running_round else None,
            section=section,
            parent_uuid=values.get("parent_uuid"),
            related_uuid=values.get("related_uuid"),
            order=self.max_order + 1,
            created_at=min(values.get("created_at", self.now), self.now),
            updated_at=min(values["updated_at"], self.now),
        )
        self.assign_fields(entry, values)
        self.entries[entry.uuid] = entry
        self.entry_count += 1
        self.last_author_id = self.user_id
        return entry

    def update(self, entry: Entry, values: dict[str, Any]) -> bool:
        """Return False if the write is stale."""
        if entry.is_deleted:
            raise ApiError(ErrorCode.ENTRY_DELETED)
        if not is_entry_visible(entry, self.user_id, self.running_round):
            raise ApiError(ErrorCode.NOT_FOUND)
        has_stale_base = values.get("base_updated_at", entry.updated_at) != entry.updated_at
        if has_stale_base or values["updated_at"] <= entry.updated_at:
            return False
        self.assign_fields(entry, values)
        # Text written into an entry that account deletion erased belongs to its new writer.
        if entry.author_id is None and "text" in values:
            entry.author_id = self.user_id
        entry.updated_at = max(min(values["updated_at"], self.now), entry.updated_at + MILLISECOND)
        return True

    def assign_fields(self, entry: Entry, values: dict[str, Any]) -> None:
        # The server orders turn-based entries, because `order` decides whose turn it is.
        names = MUTABLE_FIELDS - {"order"} if self.enforces_turns else MUTABLE_FIELDS
        for name in names & values.keys():
            setattr(entry, name, values[name])

    def validate_text(self, values: dict[str, Any]) -> None:
        max_length = self.file.rules.max_text_length
        if len(values.get("text", "")) > max_length:
            raise InvalidFieldsError({"text": [f"Must have at most {max_length} characters."]})

    def validate_link(
        self, field_name: str, linked_id: UUID | None, expected_section: str | None
    ) -> None:
        if expected_section is None:
            if linked_id is not None:
                raise InvalidFieldsError({field_name: ["Must be null in this section."]})
            return
        linked_entry = self.entries.get(linked_id) if linked_id else None
        if linked_entry and linked_entry.is_deleted:
            raise ApiError(ErrorCode.ENTRY_DELETED)
        if (
            linked_entry is None
            or linked_entry.section != expected_section
            or not is_entry_visible(linked_entry, self.user_id, self.running_round)
        ):
            message = f"Must be the id of an entry of this file in section {expected_section}."
            raise InvalidFieldsError({field_name: [message]})
