from datetime import datetime, timedelta

import pytest
from django.db.models import F

from rounds.models import Round
from tests.support.client import build_timestamp, create_id


def expire_rounds():
    elapsed = timedelta(days=2)
    Round.objects.update(started_at=F("started_at") - elapsed, ends_at=F("ends_at") - elapsed)


def get_round(client, file):
    return client.get_snapshot(file)["round"]


def put_timer(client, path, duration_seconds=600):
    return client.put(path, kind="timer", durationSeconds=duration_seconds)


class TestLifecycle:
    def test_late_member_sees_the_running_round(self, owner, outsider, file):
        owner.start_round(file, "timer", ideaGoal=20)
        owner.invite(file, outsider, "editor")

        round_ = get_round(outsider, file)

        assert (round_["kind"], round_["ideaGoal"], round_["hasEnded"]) == ("timer", 20, False)

    @pytest.mark.parametrize(("duration_seconds", "expected"), [(660, 660), (600, 600), (60, 600)])
    def test_only_a_longer_duration_applies(self, owner, file, duration_seconds, expected):
        round_ = put_timer(owner, owner.start_round(file, "timer"), duration_seconds).body

        started_at, ends_at = (datetime.fromisoformat(round_[k]) for k in ("startedAt", "endsAt"))
        assert round_["durationSeconds"] == (ends_at - started_at).total_seconds() == expected

    def test_one_round_runs_at_a_time(self, owner, file):
        owner.start_round(file, "vote")

        assert put_timer(owner, f"{file}/rounds/{create_id()}").outcome == "round_conflict"

    def test_round_ends_when_its_time_passes(self, owner, file):
        owner.start_round(file, "timer")

        expire_rounds()

        assert get_round(owner, file)["hasEnded"]

    def test_ended_round_cannot_be_extended(self, owner, file):
        path = owner.start_round(file, "timer")
        expire_rounds()

        assert put_timer(owner, path, 660).outcome == "round_conflict"

    def test_ending_is_idempotent(self, owner, file):
        path = owner.start_round(file, "timer")

        assert owner.post(f"{path}/end").require_body() == owner.post(f"{path}/end").body

    def test_round_is_looked_up_within_its_file(self, owner, outsider, file):
        foreign_path = owner.start_round(file, "timer").replace(file, outsider.create_file())

        assert outsider.post(f"{foreign_path}/end").outcome == "not_found"

    def test_switching_collaboration_off_ends_the_round(self, owner, file):
        owner.start_round(file, "silent")

        owner.put(file, collaborative=False)

        assert get_round(owner, file)["hasEnded"]

    @pytest.mark.parametrize(
        ("technique", "collaborative", "kind"),
        [("brainstorm", False, "timer"), ("corpse", True, "silent"), ("sixHats", True, "vote")],
    )
    def test_unsupported_round_is_refused(self, owner, technique, collaborative, kind):
        file = owner.create_file(technique, collaborative=collaborative)

        response = owner.put(f"{file}/rounds/{create_id()}", kind=kind, durationSeconds=60)

        assert response.invalid_fields == ["kind"]


class TestSilentRound:
    @pytest.fixture
    def hidden_id(self, owner, editor, file):
        editor.create_entry(file, "Earlier")
        owner.start_round(file, "silent")
        return editor.create_entry(file, "Hidden")

    def test_only_the_author_sees_a_new_entry(self, owner, editor, viewer, file, hidden_id):
        assert editor.list_texts(file) == ["Earlier", "Hidden"]
        assert owner.list_texts(file) == viewer.list_texts(file) == ["Earlier"]

    def test_others_see_the_count(self, owner, editor, file, hidden_id):
        assert get_round(owner, file)["entryCounts"] == [{"userId": editor.id, "count": 1}]

    def test_entries_appear_when_the_time_passes(self, owner, file, hidden_id):
        expire_rounds()

        assert owner.list_texts(file) == ["Earlier", "Hidden"]

    def test_next_silent_round_does_not_hide_them_again(self, owner, file, hidden_id):
        expire_rounds()

        owner.start_round(file, "silent")

        assert owner.list_texts(file) == ["Earlier", "Hidden"]

    def test_hidden_entry_cannot_be_changed(self, owner, editor, file, hidden_id):
        owner.put_entry(file, hidden_id, text="Changed", updatedAt=build_timestamp(1))
        owner.delete(f"{file}/entries/{hidden_id}")

        assert editor.list_texts(file) == ["Earlier", "Hidden"]


class TestVote:
    @pytest.fixture
    def entry_ids(self, owner, file):
        return sorted(owner.create_entry(file) for _ in range(4))

    @pytest.fixture
    def vote(self, owner, file, entry_ids):
        return owner.start_round(file, "vote")

    def test_ballot_replaces_the_previous_one(self, editor, file, vote, entry_ids):
        editor.put(f"{vote}/votes", entryIds=entry_ids[:3])

        editor.put(f"{vote}/votes", entryIds=[entry_ids[3]] * 2)

        assert get_round(editor, file)["ballot"] == [entry_ids[3]] * 2

    def test_fourth_vote_is_refused(self, editor, vote, entry_ids):
        assert editor.put(f"{vote}/votes", entryIds=entry_ids).invalid_fields == ["entryIds"]

    def test_entry_of_another_file_is_refused(self, editor, vote):
        entry_id = editor.create_entry(editor.create_file())

        assert editor.put(f"{vote}/votes", entryIds=[entry_id]).invalid_fields == ["entryIds"]

    def test_deleted_entry_is_dropped_from_a_ballot(self, owner, file, vote, entry_ids):
        owner.delete(f"{file}/entries/{entry_ids[0]}")

        assert owner.put(f"{vote}/votes", entryIds=entry_ids[:2]).body["ballot"] == [entry_ids[1]]

    def test_deleting_an_entry_returns_its_votes(self, owner, editor, file, vote, entry_ids):
        editor.put(f"{vote}/votes", entryIds=entry_ids[:2])

        owner.delete(f"{file}/entries/{entry_ids[0]}")

        assert get_round(editor, file)["ballot"] == [entry_ids[1]]

    def test_removed_guests_ballot_is_withdrawn(self, owner, editor, file, vote, entry_ids):
        editor.put(f"{vote}/votes", entryIds=entry_ids[:1])

        owner.delete(f"{file}/guests/{editor.id}")

        assert get_round(owner, file)["voterIds"] == []

    def test_equal_totals_share_a_rank(self, owner, editor, vote, entry_ids):
        first, second, third, _ = entry_ids
        owner.put(f"{vote}/votes", entryIds=[third, second, second])
        editor.put(f"{vote}/votes", entryIds=[first, first])

        assert owner.post(f"{vote}/end").body["results"] == [
            {"entryId": first, "votes": 2, "rank": 1},
            {"entryId": second, "votes": 2, "rank": 1},
            {"entryId": third, "votes": 1, "rank": 3},
        ]

    def test_ballot_after_the_end_is_refused(self, editor, vote, entry_ids):
        expire_rounds()

        assert editor.put(f"{vote}/votes", entryIds=entry_ids[:1]).outcome == "round_conflict"
