"""The contract tests cover what ends a guest's pending state, against both servers."""

from datetime import timedelta

import pytest
from django.core.management import call_command
from django.db import connection
from django.db.migrations.executor import MigrationExecutor

from accounts.deletion import request_deletion
from accounts.models import User
from core.timestamps import get_current_time


def invite_address(owner, file, email):
    return owner.post(f"{file}/guests", email=email, role="viewer").require_body()


def test_response_is_the_same_with_or_without_an_account(owner, sign_in):
    sign_in("ana@example.com").patch("/account", displayName="Ana María")
    file = owner.create_file()

    members = [invite_address(owner, file, f"ana@example.{suffix}") for suffix in ("com", "org")]

    assert members[0].keys() == members[1].keys()
    assert all(members[1].values())
    assert [member["displayName"] for member in members] == ["ana", "ana"]


def test_purged_address_keeps_its_user_id(owner):
    file = owner.create_file()
    user_id = invite_address(owner, file, "new@example.com")["userId"]
    owner.delete(f"{file}/guests/{user_id}")
    User.objects.update(created_at=get_current_time() - timedelta(days=2))
    call_command("purge")
    assert not User.objects.filter(id=user_id).exists()

    assert invite_address(owner, file, "new@example.com")["userId"] == user_id


def test_address_can_be_invited_while_its_account_is_being_deleted(owner):
    user_id = invite_address(owner, owner.create_file(), "new@example.com")["userId"]
    request_deletion(User.objects.get(id=user_id))

    assert invite_address(owner, owner.create_file(), "new@example.com")["userId"] != user_id


@pytest.mark.django_db(transaction=True)
def test_migration_keeps_the_names_of_existing_guests(owner, viewer):
    file = owner.create_file()
    old_state = MigrationExecutor(connection).migrate([("files", "0003_keep_tombstone_author")])
    try:
        old_state.apps.get_model("files", "Guest").objects.create(
            file_id=file.removeprefix("/files/"), user_id=viewer.id, role="viewer"
        )
    finally:
        call_command("migrate", verbosity=0)

    _, guest = owner.get_snapshot(file)["members"]

    assert (guest["displayName"], guest["invitedAt"]) == ("Viewer", None)
