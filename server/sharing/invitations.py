"""An invitation must not reveal whether its address has an account.

An invited guest is pending, and appears without their display name, until they open the file's
socket, write an entry or join by code. A snapshot doesn't count: the app downloads it unasked.
"""

from uuid import UUID

from files.access import FileAccess
from live.events import record_change


def accept_invitation(access: FileAccess, user_id: UUID) -> None:
    """Show a pending guest's name to the members of the locked file."""
    if user_id in access.pending_user_ids:
        access.file.guests.filter(user_id=user_id).update(is_pending=False)
        access.pending_user_ids.remove(user_id)
        record_change(access, keeps_updated_at=True)
