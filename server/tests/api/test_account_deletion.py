from datetime import timedelta

import pytest
from django.core.management import call_command

from accounts.deletion import request_deletion
from accounts.models import Session, SignInCode, User
from core.timestamps import get_current_time
from files.models import Entry, File, Project
from tests.support.client import build_timestamp, create_client, create_id


def test_deletion_removes_everything_that_the_user_owns(owner, editor, file, request_code):
    editor.create_entry(file)
    owner.start_round(file, "timer")
    owner.put(f"/projects/{create_id()}", title="Café")
    request_code(owner.user.email)

    assert owner.delete("/account").status == 204

    assert not User.objects.filter(id=owner.id).exists()
    assert [model.objects.count() for model in (File, Entry, Project, SignInCode)] == [0] * 4
    assert editor.list_files() == []


def test_every_device_learns_that_the_account_was_deleted(owner):
    other_device = create_client("owner")

    owner.delete("/account")

    assert other_device.get("/files").outcome == "account_deleted"
    assert list(Session.objects.values_list("user", flat=True)) == [None, None]


def test_deletion_removes_the_user_from_other_files(owner, editor, file):
    editor.create_entry(file, "From the editor")
    entry_id = owner.create_entry(file, "From the owner")
    editor.put(f"{owner.start_round(file, 'vote')}/votes", entryIds=[entry_id])

    editor.delete("/account")

    snapshot = owner.get_snapshot(file)
    assert [entry["text"] for entry in snapshot["entries"]] == ["From the owner"]
    assert [member["role"] for member in snapshot["members"]] == ["owner", "viewer"]
    assert snapshot["round"]["voterIds"] == []


def test_deletion_reaches_files_that_the_user_has_left(owner, editor, file):
    editor.create_entry(file)
    editor.delete(f"{file}/guests/{editor.id}")

    editor.delete("/account")

    assert owner.list_texts(file) == []


def test_invited_address_cannot_block_a_deletion(owner, editor, file):
    owner.post(f"{file}/guests", email=f"deleted@{editor.id}.invalid", role="viewer").require_body()

    assert editor.delete("/account").status == 204


@pytest.fixture
def answered_question(owner, editor, create_shared_file):
    file = create_shared_file("qa")
    question_id = editor.create_entry(file, "Why?", section="question")
    owner.create_entry(file, "Because", section="answer", parentId=question_id)
    return file, question_id


def test_entry_with_another_authors_child_stays_erased(owner, editor, answered_question):
    file, _ = answered_question

    editor.delete("/account")

    entries = owner.get_snapshot(file)["entries"]
    assert [(entry["text"], entry["authorId"]) for entry in entries] == [
        ("", None),
        ("Because", owner.id),
    ]


def test_rewritten_erased_entry_belongs_to_its_writer(owner, editor, answered_question):
    file, question_id = answered_question
    editor.delete("/account")

    owner.put_entry(file, question_id, text="How?", updatedAt=build_timestamp(5))

    assert owner.get_snapshot(file)["entries"][0]["authorId"] == owner.id


@pytest.mark.usefixtures("file")
def test_address_starts_afresh_during_an_interrupted_deletion(owner, sign_in):
    request_deletion(owner.user)

    assert sign_in("owner@example.com").list_files() == []


@pytest.mark.usefixtures("file")
def test_purge_finishes_an_interrupted_deletion(owner, editor):
    request_deletion(owner.user)

    call_command("purge")

    assert not User.objects.filter(id=owner.id).exists()
    assert editor.list_files() == []


def test_purge_deletes_only_expired_codes(request_code):
    request_code("expired@example.com")
    SignInCode.objects.update(expires_at=get_current_time())
    request_code("valid@example.com")

    call_command("purge")

    assert SignInCode.objects.get().email == "valid@example.com"


def test_purge_deletes_only_invited_addresses_without_a_file(owner):
    file = owner.create_file()
    owner.post(f"{file}/guests", email="kept@example.com", role="viewer")
    member = owner.post(f"{file}/guests", email="removed@example.com", role="viewer").body
    owner.delete(f"{file}/guests/{member['userId']}")
    User.objects.update(created_at=get_current_time() - timedelta(days=2))

    call_command("purge")

    assert {user.email for user in User.objects.all()} == {"owner@example.com", "kept@example.com"}
