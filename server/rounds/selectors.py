from collections import Counter
from datetime import datetime
from uuid import UUID

from django.db.models import Count

from core.serializers import JsonObject, serialize
from files.models import Entry, File
from rounds.models import Round, RoundKind
from rounds.serializers import EntryCountSerializer


def get_running_round(file: File, now: datetime) -> Round | None:
    latest_round = file.latest_round
    return latest_round if latest_round and latest_round.is_running(now) else None


def is_entry_visible(entry: Entry, user_id: UUID, running_round: Round | None) -> bool:
    """An entry created in a silent round is visible only to its author until the round ends."""
    if running_round is None or running_round.kind != RoundKind.SILENT:
        return True
    return entry.round_id != running_round.id or entry.author_id == user_id


def count_entries(round_id: UUID) -> list[JsonObject]:
    counts = (
        Entry.objects.filter(round_id=round_id, is_deleted=False, author__isnull=False)
        .values_list("author_id")
        .annotate(entry_count=Count("id"))
        .order_by("author_id")
    )
    return [{"user_id": user_id, "entry_count": entry_count} for user_id, entry_count in counts]


def serialize_entry_counts(round_id: UUID) -> list[JsonObject]:
    return [serialize(EntryCountSerializer, count) for count in count_entries(round_id)]


def rank_entries(voted_entry_ids: list[UUID]) -> list[JsonObject]:
    # Ties are ordered by id, because the order of voting would reveal ballots.
    totals = Counter(sorted(voted_entry_ids)).most_common()
    vote_counts = [vote_count for _, vote_count in totals]
    return [
        {"entry_id": entry_id, "vote_count": vote_count, "rank": vote_counts.index(vote_count) + 1}
        for entry_id, vote_count in totals
    ]


def get_round_state(round_: Round, user_id: UUID, now: datetime) -> JsonObject:
    """Return the round as `user_id` may see it at `now`."""
    votes = list(round_.votes.order_by("index").values_list("voter_id", "entry__uuid"))
    has_ended = not round_.is_running(now)
    has_results = has_ended and round_.kind == RoundKind.VOTE
    return {
        "round": round_,
        "has_ended": has_ended,
        "entry_counts": count_entries(round_.id),
        "voter_ids": sorted({voter_id for voter_id, _ in votes}),
        "ballot": [entry_id for voter_id, entry_id in votes if voter_id == user_id],
        "results": rank_entries([entry_id for _, entry_id in votes]) if has_results else None,
    }
