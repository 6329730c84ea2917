"""Tombstones let a client tell a deleted row from one that a restored backup never had."""

from tests.support.client import create_id


def test_snapshot_lists_a_deleted_entry_and_its_children(owner):
    file = owner.create_file("qa")
    owner.create_entry(file, section="question")
    question_id = owner.create_entry(file, section="question")
    answer_id = owner.create_entry(file, section="answer", parentId=question_id)

    owner.delete(f"{file}/entries/{question_id}")

    assert owner.get_snapshot(file)["deletedEntryIds"] == sorted([question_id, answer_id])


def test_snapshot_lists_the_entries_of_a_deleted_account(owner, editor, file):
    entry_id = editor.create_entry(file)

    editor.delete("/account")

    assert owner.get_snapshot(file)["deletedEntryIds"] == [entry_id]


def test_silent_round_shows_a_tombstone_only_to_its_author(owner, editor, file):
    owner.start_round(file, "silent")
    entry_id = editor.create_entry(file)

    editor.delete(f"{file}/entries/{entry_id}")

    assert editor.get_snapshot(file)["deletedEntryIds"] == [entry_id]
    assert owner.get_snapshot(file)["deletedEntryIds"] == []


def test_project_list_has_only_the_callers_deleted_projects(owner, outsider):
    project_id = create_id()
    for client, path in (owner, f"/projects/{project_id}"), (outsider, f"/projects/{create_id()}"):
        client.put(path, title="Café").require_body()
        client.delete(path)

    assert owner.get("/projects").body == {"projects": [], "deletedProjectIds": [project_id]}
