from datetime import timedelta
from typing import Any

from django.core.management.base import BaseCommand

from accounts.deletion import delete_unused_invitees, finish_deletion
from accounts.models import SignInCode, User
from core.timestamps import get_current_time


class Command(BaseCommand):
    help = (
        "Deletes expired sign-in codes, finishes interrupted account deletions, and deletes "
        "invited addresses that never signed in and are no longer a guest of any file."
    )

    def handle(self, *args: Any, **options: Any) -> None:
        now = get_current_time()
        code_count, _ = SignInCode.objects.filter(expires_at__lte=now).delete()

        pending_users = list(User.objects.exclude(deletion_requested_at=None))
        for user in pending_users:
            finish_deletion(user)

        address_count = delete_unused_invitees(created_before=now - timedelta(days=1))

        self.stdout.write(
            f"Expired codes: {code_count}. Finished account deletions: {len(pending_users)}. "
            f"Unused invited addresses: {address_count}."
        )
