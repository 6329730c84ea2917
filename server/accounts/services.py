import secrets
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import F
from django.utils.crypto import constant_time_compare, salted_hmac

from accounts.authentication import hash_token
from accounts.models import Session, SignInCode, User
from accounts.users import get_or_create_user, lock_user
from core.errors import ApiError, ErrorCode
from core.mail import send_templated_mail
from core.rate_limits import consume_quota, limit_failures, refund_quota
from core.timestamps import get_current_time
from files.access import lock_files
from files.selectors import filter_member_files
from live.events import close_sockets, record_change

CODE_LIFETIME_MINUTES = 10
MAX_WRONG_ATTEMPTS = 5


def hash_code(email: str, code: str) -> str:
    return salted_hmac("sign-in-code", f"{email}:{code}", algorithm="sha256").hexdigest()


def send_sign_in_code(*, email: str, client_ip: str) -> None:
    quota_keys = consume_quota(code_requests_per_ip=client_ip, code_requests_per_email=email)
    code = f"{secrets.randbelow(1_000_000):06d}"
    stored_code = SignInCode.objects.create(
        email=email,
        digest=hash_code(email, code),
        expires_at=get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES),
    )
    is_sent = send_templated_mail(
        recipient=email,
        subject=f"{code} is your Sparkfold code",
        template_name="accounts/sign_in_code",
        context={"code": code, "lifetime_minutes": CODE_LIFETIME_MINUTES},
    )
    if not is_sent:
        stored_code.delete()
        # Retries during a mail outage must not lock the address out afterwards.
        refund_quota(quota_keys)
        raise ApiError(ErrorCode.MAIL_UNAVAILABLE)


def sign_in(*, email: str, code: str, client_ip: str) -> tuple[str, User]:
    """Return a new bearer token and its user."""
    with limit_failures(wrong_codes_per_ip=client_ip, wrong_codes_per_email=email):
        with transaction.atomic():
            session = create_session(email) if redeem_code(email, code) else None
        # Raised after the commit, so that the wrong attempt stays counted.
        if session is None:
            raise ApiError(ErrorCode.INVALID_CODE)
    return session


def redeem_code(email: str, code: str) -> bool:
    """Delete the matching code, or count a wrong attempt against each valid code of `email`."""
    valid_codes = list(
        SignInCode.objects.select_for_update()
        .filter(
            email=email,
            expires_at__gt=get_current_time(),
            wrong_attempt_count__lt=MAX_WRONG_ATTEMPTS,
        )
        .order_by("id")
    )
    digest = hash_code(email, code)
    for valid_code in valid_codes:
        if constant_time_compare(valid_code.digest, digest):
            valid_code.delete()
            return True
    SignInCode.objects.filter(id__in=[valid_code.id for valid_code in valid_codes]).update(
        wrong_attempt_count=F("wrong_attempt_count") + 1
    )
    return False


def create_session(email: str) -> tuple[str, User]:
    user = get_or_create_user(email)
    now = get_current_time()
    if user.last_login is None:
        user.created_at = now
    user.last_login = now
    user.save(update_fields=["created_at", "last_login"])
    token = secrets.token_urlsafe(32)
    Session.objects.create(key=hash_token(token), user=user)
    return token, user


def sign_out(*, session_key: str) -> None:
    Session.objects.filter(key=session_key).delete()
    close_sockets(session_key)


def set_display_name(*, user_id: UUID, display_name: str) -> User:
    with transaction.atomic():
        user = lock_user(user_id)
        if user.display_name != display_name:
            user.display_name = display_name
            user.save(update_fields=["display_name"])
            # The name is part of each snapshot that lists the user, except as a pending guest.
            for access in lock_files(id__in=filter_member_files(user_id).values("id")):
                if user_id not in access.pending_user_ids:
                    record_change(access, keeps_updated_at=True)
    return user
