"""Account deletion. Each step commits alone and can be repeated after an interruption."""

from datetime import datetime
from uuid import UUID, uuid4

from django.db import transaction

from accounts.models import SignInCode, User
from accounts.users import get_user, lock_user
from core.timestamps import get_current_time
from files.access import lock_files
from files.selectors import filter_member_files
from files.services.entry_deletion import erase_entries_by_author
from files.services.files import erase_file
from live.events import close_sockets, record_change
from sharing.services import delete_guest


def delete_account(*, user_id: UUID) -> None:
    finish_deletion(request_deletion(get_user(user_id)))


def request_deletion(user: User) -> User:
    """End every session, and release the address so that it can sign up again at once."""
    with transaction.atomic():
        # Codes are locked before the user, in the same order as a concurrent sign-in.
        SignInCode.objects.filter(email=user.email).delete()
        user = lock_user(user.id)
        for session_key in user.sessions.values_list("key", flat=True):
            close_sockets(session_key)
        user.sessions.update(user=None)
        # Random, because an invitation can occupy any address that can be predicted.
        user.email = f"deleted@{uuid4()}.invalid"
        user.display_name = ""
        user.deletion_requested_at = get_current_time()
        user.save(update_fields=["email", "display_name", "deletion_requested_at"])
    return user


def finish_deletion(user: User) -> None:
    file_ids = {
        *filter_member_files(user.id).values_list("id", flat=True),
        *user.entries.values_list("file_id", flat=True),
        *user.votes.values_list("round__file_id", flat=True),
    }
    for file_id in file_ids:
        erase_user_from_file(user, file_id)
    user.delete()


def erase_user_from_file(user: User, file_id: UUID) -> None:
    with transaction.atomic():
        for access in lock_files(id=file_id, is_deleted=False):
            if access.file.owner_id == user.id:
                erase_file(access)
                continue
            if user.id in access.roles:
                delete_guest(access, user.id, replaces_join_code=False)
            user.votes.filter(round__file_id=file_id).delete()
            erase_entries_by_author(access.file, user.id)
            record_change(access)


def delete_unused_invitees(*, created_before: datetime) -> int:
    """Delete the invited addresses that never signed in and are no longer a guest of any file."""
    invitees = User.objects.filter(last_login=None, guest_rows=None, created_at__lt=created_before)
    with transaction.atomic():
        # A row that is locked belongs to a sign-in or an invitation in flight.
        unlocked_invitees = invitees.select_for_update(of=["self"], skip_locked=True)
        locked_ids = list(unlocked_invitees.values_list("id", flat=True))
        address_count, _ = invitees.filter(id__in=locked_ids).delete()
    return address_count
