from collections.abc import Sequence
from uuid import UUID

from core.serializers import JsonObject
from files.access import FileAccess
from files.models import Entry
from live.events import record_change
from rounds.models import Round
from rounds.selectors import is_entry_visible, serialize_entry_counts

PAYLOAD_KEYS = {"entry.upsert": "entries", "entry.delete": "entryIds"}


def record_entry_change(
    access: FileAccess,
    event_type: str,
    changes: Sequence[tuple[Entry, object]],
    running_round: Round | None,
) -> None:
    """Publish the payloads in `changes` whose entries each reader may see.

    A reader who may see none gets `round.progress`, so every revision yields one event.
    """
    round_id = access.file.latest_round_id
    counts = {}
    if round_id and any(entry.round_id == round_id for entry, _ in changes):
        counts["entryCounts"] = serialize_entry_counts(round_id)

    def build_event(user_id: UUID) -> JsonObject:
        payloads = [
            payload for entry, payload in changes if is_entry_visible(entry, user_id, running_round)
        ]
        if not payloads:
            return {"type": "round.progress", "voterIds": [], **counts}
        return {"type": event_type, PAYLOAD_KEYS[event_type]: payloads, **counts}

    record_change(access, build_event)
