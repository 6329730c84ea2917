"""Reads every payload that a member can receive while a round withholds something."""

import json

import pytest

from tests.support.client import build_timestamp


def collect_payloads(client, file, socket):
    """Return the member's events, snapshot and file list, as text."""
    snapshot = client.get_snapshot(file)
    events = socket.receive_until_revision(snapshot["file"]["revision"])
    return json.dumps(events), json.dumps([snapshot, client.list_files()])


@pytest.mark.parametrize("member_name", ["owner", "viewer"])
def test_silent_round_withholds_text_and_ids(
    request, owner, editor, file, open_socket, member_name
):
    member = request.getfixturevalue(member_name)
    visible_id = editor.create_entry(file, "Visible")
    socket = open_socket(member, file)
    round_path = owner.start_round(file, "silent")

    hidden_id = editor.create_entry(file, "Secret one")
    deleted_id = editor.create_entry(file, "Secret two")
    editor.put_entry(file, hidden_id, text="Secret edit", updatedAt=build_timestamp(1))
    visible_edit = {"id": visible_id, "text": "Visible edit", "updatedAt": build_timestamp(1)}
    editor.put_batch(file, [{"text": "Secret three"}, visible_edit])
    editor.delete(f"{file}/entries/{deleted_id}")
    responses = [
        member.put_entry(file, hidden_id, text="Stale").text,
        member.put_batch(file, [{"id": hidden_id, "score": 1}]).text,
        member.put(round_path, kind="silent", durationSeconds=900).text,
    ]

    events, reads = collect_payloads(member, file, socket)
    assert "Visible edit" in events
    assert "Secret" not in "".join([events, reads, *responses])
    assert hidden_id not in events + reads
    assert deleted_id not in events + reads


def test_silent_round_reports_progress_in_place_of_an_entry(owner, editor, file, open_socket):
    owner.start_round(file, "silent")
    socket = open_socket(owner, file)

    revision = editor.put_entry(file, text="Secret").body["revision"]

    assert socket.receive() == {
        "type": "round.progress",
        "revision": revision,
        "entryCounts": [{"userId": editor.id, "count": 1}],
        "voterIds": [],
    }


@pytest.mark.parametrize("member_name", ["owner", "viewer"])
def test_vote_withholds_ballots_and_totals(request, owner, editor, file, open_socket, member_name):
    member = request.getfixturevalue(member_name)
    editors_choice, owners_choice = owner.create_entry(file), owner.create_entry(file)
    socket = open_socket(member, file)
    vote = owner.start_round(file, "vote")

    editor.put(f"{vote}/votes", entryIds=[editors_choice] * 3)
    responses = [
        member.put(f"{vote}/votes", entryIds=[owners_choice]).text,
        member.put(vote, kind="vote", durationSeconds=900).text,
    ]

    events, reads = collect_payloads(member, file, socket)
    assert editor.id in events
    assert editors_choice not in "".join([events, *responses])
    # The one occurrence is the entry's own `id`.
    assert reads.count(editors_choice) == 1
    assert '"results": null' in reads


def test_ended_vote_shows_totals_but_no_other_ballot(owner, editor, file):
    entry_id = owner.create_entry(file)
    vote = owner.start_round(file, "vote")
    editor.put(f"{vote}/votes", entryIds=[entry_id] * 2)

    round_ = owner.post(f"{vote}/end").body

    assert round_["ballot"] == []
    assert round_["results"] == [{"entryId": entry_id, "votes": 2, "rank": 1}]
