from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction

from core.errors import ApiError, ErrorCode, InvalidFieldsError
from core.serializers import JsonObject, serialize
from core.timestamps import get_current_time
from files.access import FileAccess, Permission, lock_file
from files.models import File
from live.events import record_change
from rounds.models import Round, RoundKind, Vote
from rounds.selectors import get_round_state, get_running_round
from rounds.serializers import RoundSerializer


def upsert_round(
    *,
    user_id: UUID,
    file_id: UUID,
    round_id: UUID,
    kind: str,
    duration_seconds: int,
    idea_goal: int | None = None,
) -> JsonObject:
    """Start a round, or extend the running one if `duration_seconds` is longer."""
    with transaction.atomic():
        access = lock_file(file_id, user_id, Permission.OWNER)
        now = get_current_time()
        round_ = get_running_round(access.file, now)
        if round_ is None:
            round_ = start_round(access, round_id, kind, duration_seconds, idea_goal, now)
        elif (round_.id, round_.kind) != (round_id, kind):
            raise ApiError(ErrorCode.ROUND_CONFLICT)
        elif duration_seconds > round_.duration_seconds:
            round_.duration_seconds = duration_seconds
            round_.ends_at = round_.started_at + timedelta(seconds=duration_seconds)
            round_.save(update_fields=["duration_seconds", "ends_at"])
            record_change(access)
        return get_round_state(round_, user_id, now)


def start_round(
    access: FileAccess,
    round_id: UUID,
    kind: str,
    duration_seconds: int,
    idea_goal: int | None,
    now: datetime,
) -> Round:
    file = access.file
    if not file.collaborative:
        raise InvalidFieldsError({"kind": ["A round requires a collaborative file."]})
    if kind not in file.rules.round_kinds:
        raise InvalidFieldsError({"kind": [f"Technique {file.technique} has no {kind} round."]})
    round_, is_created = Round.objects.get_or_create(
        id=round_id,
        defaults={
            "file": file,
            "kind": kind,
            "duration_seconds": duration_seconds,
            "idea_goal": idea_goal,
            "started_at": now,
            "ends_at": now + timedelta(seconds=duration_seconds),
        },
    )
    if not is_created:
        raise ApiError(ErrorCode.ROUND_CONFLICT)
    file.latest_round = round_
    record_change(access, changed_fields=["latest_round"])
    return round_


def end_round(*, user_id: UUID, file_id: UUID, round_id: UUID) -> JsonObject:
    with transaction.atomic():
        access = lock_file(file_id, user_id, Permission.OWNER)
        round_ = get_round(access.file, round_id)
        now = get_current_time()
        if round_.is_running(now):
            stop_round(round_, now)
            record_change(access)
        return get_round_state(round_, user_id, now)


def stop_round(round_: Round, now: datetime) -> None:
    # Another server's clock can be slightly ahead of this one's.
    round_.started_at = min(round_.started_at, now)
    round_.ends_at = now
    round_.save(update_fields=["started_at", "ends_at"])


def replace_ballot(
    *, user_id: UUID, file_id: UUID, round_id: UUID, entry_ids: list[UUID]
) -> JsonObject:
    with transaction.atomic():
        access = lock_file(file_id, user_id, Permission.WRITE)
        round_ = get_round(access.file, round_id)
        now = get_current_time()
        if round_.kind != RoundKind.VOTE or not round_.is_running(now):
            raise ApiError(ErrorCode.ROUND_CONFLICT)

        entries = {entry.uuid: entry for entry in access.file.entries.filter(uuid__in=entry_ids)}
        if entries.keys() != set(entry_ids):
            raise InvalidFieldsError({"entryIds": ["Each id must refer to an entry of this file."]})
        # An entry can be deleted while a ballot that names it is in flight.
        ballot = [entry_id for entry_id in entry_ids if not entries[entry_id].is_deleted]
        state = get_round_state(round_, user_id, now)
        if ballot == state["ballot"]:
            return state

        round_.votes.filter(voter_id=user_id).delete()
        Vote.objects.bulk_create(
            Vote(round=round_, voter_id=user_id, entry=entries[entry_id], index=index)
            for index, entry_id in enumerate(ballot)
        )
        state = get_round_state(round_, user_id, now)
        publish_ballot_change(access, user_id, state)
        return state


def publish_ballot_change(access: FileAccess, voter_id: UUID, state: JsonObject) -> None:
    """The voter's other devices refetch the ballot; other members learn only who has voted."""
    round_json = serialize(RoundSerializer, state)
    progress = {
        "type": "round.progress",
        "entryCounts": round_json["entryCounts"],
        "voterIds": round_json["voterIds"],
    }
    record_change(
        access, lambda user_id: {"type": "file.changed"} if user_id == voter_id else progress
    )


def get_round(file: File, round_id: UUID) -> Round:
    try:
        return file.rounds.get(id=round_id)
    except Round.DoesNotExist:
        raise ApiError(ErrorCode.NOT_FOUND) from None
