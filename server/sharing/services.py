from uuid import UUID

from django.conf import settings
from django.db import transaction

from accounts.models import User
from accounts.users import get_or_create_invitee, lock_user
from core.errors import ApiError, ErrorCode, InvalidFieldsError
from core.mail import send_templated_mail
from core.rate_limits import consume_quota, limit_failures
from core.serializers import JsonObject
from core.timestamps import get_current_time
from files.access import FileAccess, Permission, lock_file, lock_files
from files.limits import MAX_GUESTS_PER_FILE
from files.models import File, Guest, Role
from files.selectors import MemberFile, build_guest_member
from live.events import notify_member, record_change
from rounds.selectors import get_running_round
from sharing.invitations import accept_invitation
from sharing.join_codes import assign_join_code, replace_existing_join_code


def invite_guest(*, user_id: UUID, file_id: UUID, email: str, role: str) -> JsonObject:
    """Add a guest and mail the invitation. For an existing guest, only set the role."""
    with transaction.atomic():
        invitee = get_or_create_invitee(email)
        access = lock_file(file_id, user_id, Permission.OWNER)
        if invitee.id == user_id:
            raise InvalidFieldsError({"email": ["Must differ from the owner's address."]})
        guest = access.file.guests.select_related("user").filter(user=invitee).first()
        if guest is not None:
            return change_role(access, guest, role)
        validate_role(access.file, role)
        guest = add_guest(access, invitee, role, is_invited=True)
        announce_invitation(guest)
        owner = access.file.owner
        # Counted last, so that a refused invitation costs no quota. Exceeding it rolls back.
        consume_quota(invitations_per_user=user_id)
    send_invitation(owner, guest, access.file)
    return build_guest_member(guest, Role.OWNER)


def announce_invitation(guest: Guest) -> None:
    """Tell the guest's sockets on the owner's other files that their file list has changed."""
    other_rows = guest.user.guest_rows.filter(file__owner=guest.file.owner_id).exclude(id=guest.id)
    for file_id in other_rows.values_list("file_id", flat=True):
        notify_member(file_id, guest.user_id, {"type": "file.shared"})


def send_invitation(owner: User, guest: Guest, file: File) -> None:
    """The guest row stands if the mail fails. The mail has no join code, which anyone can use."""
    owner_name = owner.display_name or owner.email
    send_templated_mail(
        recipient=guest.user.email,
        subject=f"{owner_name} shared “{file.title}” with you",
        template_name="sharing/invitation",
        context={
            "owner_name": owner_name,
            "owner_email": owner.email,
            "title": file.title,
            "email": guest.user.email,
            "can_edit": guest.role == Role.EDITOR,
            "open_url": f"{settings.PUBLIC_URL}/open",
        },
    )


def set_guest_role(*, user_id: UUID, file_id: UUID, guest_user_id: UUID, role: str) -> JsonObject:
    with transaction.atomic():
        access = lock_file(file_id, user_id, Permission.OWNER)
        guest = access.file.guests.select_related("user").filter(user_id=guest_user_id).first()
        if guest is None:
            raise ApiError(ErrorCode.NOT_FOUND)
        return change_role(access, guest, role)


def remove_guest(*, user_id: UUID, file_id: UUID, guest_user_id: UUID) -> None:
    is_leaving = guest_user_id == user_id
    with transaction.atomic():
        access = lock_file(file_id, user_id, Permission.MEMBER if is_leaving else Permission.OWNER)
        if guest_user_id == access.file.owner_id:
            raise InvalidFieldsError({"userId": ["Must be a guest's id, not the owner's."]})
        if guest_user_id in access.roles:
            delete_guest(access, guest_user_id, replaces_join_code=not is_leaving)


def create_join_code(*, user_id: UUID, file_id: UUID) -> str:
    with transaction.atomic():
        access = lock_file(file_id, user_id, Permission.OWNER)
        join_code = assign_join_code(access.file)
        record_change(access)
    return join_code


def delete_join_code(*, user_id: UUID, file_id: UUID) -> None:
    with transaction.atomic():
        access = lock_file(file_id, user_id, Permission.OWNER)
        if access.file.join_code is not None:
            access.file.join_code = None
            record_change(access, changed_fields=["join_code"])


def join_file(*, user_id: UUID, code: str, client_ip: str) -> MemberFile:
    with transaction.atomic():
        user = lock_user(user_id)
        with limit_failures(wrong_join_codes_per_ip=client_ip, wrong_join_codes_per_user=user_id):
            matches = lock_files(join_code=code)
            if not matches:
                raise ApiError(ErrorCode.CODE_NOT_FOUND)
        [access] = matches
        file = access.file
        if user_id in access.roles:
            accept_invitation(access, user_id)
        else:
            role = Role.EDITOR if file.collaborative else Role.VIEWER
            add_guest(access, user, role, is_invited=False)
        return MemberFile(file, access.roles[user_id], file.owner)


def add_guest(access: FileAccess, user: User, role: str, *, is_invited: bool) -> Guest:
    guest_count = len(access.roles) - 1
    if guest_count >= MAX_GUESTS_PER_FILE:
        raise ApiError(ErrorCode.GUEST_LIMIT)
    guest = Guest.objects.create(
        file=access.file, user=user, role=role, is_invited=is_invited, is_pending=is_invited
    )
    access.roles[user.id] = role
    record_change(access)
    return guest


def change_role(access: FileAccess, guest: Guest, role: str) -> JsonObject:
    if guest.role != role:
        validate_role(access.file, role)
        guest.role = access.roles[guest.user_id] = role
        guest.save(update_fields=["role"])
        if role == Role.VIEWER:
            replace_existing_join_code(access.file)
            withdraw_ballot(access.file, guest.user_id)
        record_change(access)
    return build_guest_member(guest, Role.OWNER)


def delete_guest(access: FileAccess, user_id: UUID, *, replaces_join_code: bool) -> None:
    access.file.guests.filter(user_id=user_id).delete()
    del access.roles[user_id]
    withdraw_ballot(access.file, user_id)
    if replaces_join_code:
        replace_existing_join_code(access.file)
    event = {"type": "guest.removed", "userId": user_id}
    record_change(access, lambda _: event, former_reader_ids=[user_id])


def withdraw_ballot(file: File, user_id: UUID) -> None:
    if running_round := get_running_round(file, get_current_time()):
        running_round.votes.filter(voter_id=user_id).delete()


def validate_role(file: File, role: str) -> None:
    if role == Role.EDITOR and not file.collaborative:
        raise InvalidFieldsError({"role": ["Must be viewer while collaborative is false."]})
