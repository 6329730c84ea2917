from collections import Counter
from functools import partial

import pytest
from django.db import connection, transaction

from accounts.deletion import delete_unused_invitees
from accounts.models import SignInCode, User
from accounts.services import create_session
from core.timestamps import get_current_time
from files.models import Entry, File, Guest
from tests.support.client import PAST_TIME, build_timestamp, create_client, create_id
from tests.support.concurrency import run_concurrently


def count_outcomes(calls):
    return Counter(response.outcome for response in run_concurrently(calls))


def build_file_creation(client, file_id=None):
    return partial(client.put, f"/files/{file_id or create_id()}", title="Notes", technique="qa")


def test_file_limit_holds(owner):
    calls = [build_file_creation(owner) for _ in range(16)]

    assert count_outcomes(calls) == {"ok": 10, "file_limit": 6}


def test_entry_limit_holds(owner, editor, file):
    owner.put_batch(file, [{"text": "Idea"}] * 97)
    calls = [partial(client.put_entry, file, text="Idea") for client in (owner, editor) * 4]

    assert count_outcomes(calls) == {"ok": 3, "entry_limit": 5}


def test_last_guest_slot_admits_one(owner, file, base_url):
    code = owner.create_join_code(file)
    clients = [create_client(f"candidate{index}", base_url) for index in range(6)]
    invitation = partial(owner.post, f"{file}/guests", email="new@example.com", role="viewer")

    outcomes = count_outcomes([invitation, *(partial(c.post, "/join", code=code) for c in clients)])

    assert outcomes == {"ok": 1, "guest_limit": 6}
    assert Guest.objects.count() == 3


def test_repeated_creation_makes_one_file(owner):
    assert count_outcomes([build_file_creation(owner, create_id())] * 6) == {"ok": 6}
    assert File.objects.count() == 1


def test_file_id_goes_to_one_owner(owner, outsider):
    file_id = create_id()

    outcomes = count_outcomes([build_file_creation(user, file_id) for user in (owner, outsider)])

    assert outcomes == {"ok": 1, "no_access": 1}


def test_one_edit_of_the_same_base_is_applied(owner, file):
    put_edit = partial(
        owner.put_entry, file, owner.create_entry(file), baseUpdatedAt=build_timestamp()
    )
    calls = [partial(put_edit, text="Edit", updatedAt=build_timestamp(n)) for n in range(1, 7)]

    assert sum(response.body["applied"] for response in run_concurrently(calls)) == 1


def test_each_write_gets_its_own_revision(owner):
    calls = [partial(owner.put_entry, owner.create_file(), text="Idea")] * 40

    revisions = [response.body["revision"] for response in run_concurrently(calls)]

    assert sorted(revisions) == list(range(2, 42))


def test_turn_rule_holds(editor, create_shared_file):
    calls = [partial(editor.put_entry, create_shared_file("corpse"), text="Segment")] * 6

    assert count_outcomes(calls) == {"ok": 1, "consecutive_segment": 5}


def test_one_round_starts(owner, file):
    calls = [
        partial(owner.put, f"{file}/rounds/{create_id()}", kind="timer", durationSeconds=600)
        for _ in range(6)
    ]

    assert count_outcomes(calls) == {"ok": 1, "round_conflict": 5}


def test_code_signs_in_once(anonymous, request_code):
    email = "new@example.com"
    calls = [partial(anonymous.post, "/auth/verify", email=email, code=request_code(email))] * 6

    assert count_outcomes(calls) == {"ok": 1, "invalid_code": 5}


def test_code_is_compared_at_most_five_times(anonymous, request_code):
    request_code("new@example.com")

    run_concurrently(
        [partial(anonymous.post, "/auth/verify", email="new@example.com", code="x")] * 8
    )

    assert SignInCode.objects.get().wrong_attempt_count == 5


def test_account_deletion_leaves_no_concurrent_write(editor, file):
    writes = [partial(editor.put_entry, file, text="Idea")] * 4
    creations = [build_file_creation(editor) for _ in range(2)]

    outcomes = count_outcomes([*writes, partial(editor.delete, "/account"), *creations])

    assert outcomes.keys() <= {"ok", "account_deleted", "no_access"}
    assert not User.objects.filter(id=editor.id).exists()
    assert not Entry.objects.filter(is_deleted=False).exists()
    assert File.objects.count() == 1


@pytest.mark.django_db(transaction=True)
def test_purge_keeps_an_address_that_is_signing_in():
    User.objects.create(email="invited@example.com", created_at=PAST_TIME)

    def purge_invitees():
        delete_unused_invitees(created_before=get_current_time())
        connection.close()

    with transaction.atomic():
        create_session("invited@example.com")
        run_concurrently([purge_invitees])

    assert User.objects.get().sessions.count() == 1


def test_invitation_survives_the_deletion_of_its_recipient(owner, outsider):
    invitations = [
        partial(
            owner.post, f"{owner.create_file()}/guests", email=outsider.user.email, role="viewer"
        )
        for _ in range(6)
    ]

    assert count_outcomes([partial(outsider.delete, "/account"), *invitations]) == {"ok": 7}
