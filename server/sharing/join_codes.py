import secrets

from django.db import IntegrityError, transaction

from files.models import File

JOIN_CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
JOIN_CODE_LENGTH = 6


def is_well_formed(code: str) -> bool:
    return len(code) == JOIN_CODE_LENGTH and set(code) <= set(JOIN_CODE_ALPHABET)


def generate_join_code() -> str:
    return "".join(secrets.choice(JOIN_CODE_ALPHABET) for _ in range(JOIN_CODE_LENGTH))


def assign_join_code(file: File) -> str:
    """Save a new code on the locked file, retrying if another file has it."""
    while True:
        file.join_code = code = generate_join_code()
        try:
            with transaction.atomic():
                file.save(update_fields=["join_code"])
        except IntegrityError:
            continue
        return code


def replace_existing_join_code(file: File) -> None:
    """Void the code after an access change, so that it never grants more than it did."""
    if file.join_code is not None:
        assign_join_code(file)
