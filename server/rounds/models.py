from datetime import datetime

from django.db import models
from django.db.models import F, Q

from accounts.models import User
from files.models import Entry, File

MAX_VOTES_PER_MEMBER = 3
MAX_DURATION_SECONDS = 24 * 60 * 60


class RoundKind(models.TextChoices):
    TIMER = "timer"
    SILENT = "silent"
    VOTE = "vote"


class Round(models.Model):
    id = models.UUIDField(primary_key=True)
    file = models.ForeignKey(File, on_delete=models.CASCADE, related_name="rounds")
    kind = models.CharField(max_length=10)
    duration_seconds = models.PositiveIntegerField()
    idea_goal = models.PositiveSmallIntegerField(null=True)
    started_at = models.DateTimeField()
    ends_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="round_kind_is_valid", condition=Q(kind__in=RoundKind.values)
            ),
            models.CheckConstraint(
                name="round_ends_after_start", condition=Q(ends_at__gte=F("started_at"))
            ),
        ]

    def __str__(self) -> str:
        return f"Round {self.id}"

    def is_running(self, now: datetime) -> bool:
        return now < self.ends_at


class Vote(models.Model):
    """One vote. A member's votes in a round form their ballot, ordered by `index`."""

    round = models.ForeignKey(Round, on_delete=models.CASCADE, related_name="votes", db_index=False)
    voter = models.ForeignKey(User, on_delete=models.CASCADE, related_name="votes")
    entry = models.ForeignKey(Entry, on_delete=models.CASCADE, related_name="votes")
    index = models.PositiveSmallIntegerField()

    class Meta:
        constraints = [
            models.UniqueConstraint(name="vote_unique_index", fields=["round", "voter", "index"]),
            models.CheckConstraint(
                name="vote_index_in_range", condition=Q(index__lt=MAX_VOTES_PER_MEMBER)
            ),
        ]

    def __str__(self) -> str:
        return f"Vote {self.pk}"
