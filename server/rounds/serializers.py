from rest_framework import serializers

from core import fields
from core.serializers import Serializer
from files.limits import MAX_ENTRIES_PER_FILE
from rounds.models import MAX_DURATION_SECONDS, MAX_VOTES_PER_MEMBER, RoundKind


class EntryCountSerializer(Serializer):
    """The entries that one author created during a round. Authors with none are omitted."""

    userId = fields.UuidField(source="user_id")
    count = fields.IntegerField(source="entry_count")


class VoteResultSerializer(Serializer):
    entryId = fields.UuidField(source="entry_id")
    votes = fields.IntegerField(source="vote_count")
    rank = fields.IntegerField(help_text="Equal totals share a rank: 1, 1, 3.")


class RoundSerializer(Serializer):
    id = fields.UuidField(source="round.id")
    kind = serializers.ChoiceField(RoundKind.values, source="round.kind")
    startedAt = fields.TimestampField(source="round.started_at")
    endsAt = fields.TimestampField(
        source="round.ends_at", help_text="Ending a round early sets this to that time."
    )
    durationSeconds = fields.IntegerField(source="round.duration_seconds")
    ideaGoal = fields.IntegerField(source="round.idea_goal", allow_null=True)
    hasEnded = fields.BooleanField(source="has_ended")
    entryCounts = EntryCountSerializer(source="entry_counts", many=True)
    voterIds = serializers.ListField(source="voter_ids", child=fields.UuidField())
    ballot = serializers.ListField(child=fields.UuidField(), help_text="The caller's own votes.")
    results = VoteResultSerializer(
        many=True,
        allow_null=True,
        help_text="The entries with votes, by rank. Null unless this is a vote that has ended.",
    )


class RoundRequestSerializer(Serializer):
    kind = serializers.ChoiceField(RoundKind.values)
    durationSeconds = fields.IntegerField(
        source="duration_seconds", min_value=1, max_value=MAX_DURATION_SECONDS
    )
    ideaGoal = fields.IntegerField(
        source="idea_goal",
        min_value=1,
        max_value=MAX_ENTRIES_PER_FILE,
        allow_null=True,
        required=False,
    )


class BallotRequestSerializer(Serializer):
    entryIds = fields.BoundedListField(
        source="entry_ids", child=fields.UuidField(), max_length=MAX_VOTES_PER_MEMBER
    )
