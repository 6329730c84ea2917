import pytest

from accounts.models import Session, SignInCode
from core.timestamps import get_current_time
from tests.support.client import ApiClient

EMAIL = "newcomer@example.com"


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", email=email, code=code)


def test_first_sign_in_creates_an_account_without_a_name(sign_in):
    user = sign_in(EMAIL).get("/account").body

    assert (user["email"], user["displayName"], user["deletionRequestedAt"]) == (EMAIL, "", None)


def test_address_is_trimmed_and_lower_cased(sign_in, owner):
    assert sign_in(" Owner@Example.com ").get("/account").body["id"] == owner.id


def test_code_request_does_not_reveal_whether_the_account_exists(anonymous, owner):
    responses = [anonymous.post("/auth/code", email=email) for email in (EMAIL, owner.user.email)]

    assert [(response.status, response.text) for response in responses] == [(204, "")] * 2


def test_pasted_code_may_contain_a_space(anonymous, request_code):
    code = request_code(EMAIL)

    assert verify_code(anonymous, f"{code[:3]} {code[3:]}").status == 200


def test_code_is_single_use(anonymous, request_code):
    code = request_code(EMAIL)
    verify_code(anonymous, code)

    response = verify_code(anonymous, code)

    assert (response.status, response.outcome) == (401, "invalid_code")


def test_code_is_valid_for_its_address_only(anonymous, request_code):
    code = request_code(EMAIL)

    assert verify_code(anonymous, code, "other@example.com").outcome == "invalid_code"


def test_expired_code_is_refused(anonymous, request_code):
    code = request_code(EMAIL)
    SignInCode.objects.update(expires_at=get_current_time())

    assert verify_code(anonymous, code).outcome == "invalid_code"


@pytest.mark.parametrize(("wrong_count", "expected"), [(4, "ok"), (5, "invalid_code")])
def test_code_is_void_after_five_wrong_attempts(anonymous, request_code, wrong_count, expected):
    code = request_code(EMAIL)
    for _ in range(wrong_count):
        verify_code(anonymous, "wrong")

    assert verify_code(anonymous, code).outcome == expected


def test_second_request_keeps_the_first_code_valid(anonymous, request_code):
    first_code = request_code(EMAIL)
    request_code(EMAIL)

    assert verify_code(anonymous, first_code).status == 200


def test_code_is_stored_as_a_digest(request_code):
    code = request_code(EMAIL)

    assert SignInCode.objects.exclude(digest=code).count() == 1


def test_token_is_stored_as_a_digest(sign_in):
    sign_in(EMAIL)

    response = ApiClient(token=Session.objects.get().key).get("/account")

    assert response.outcome == "not_authenticated"


def test_sign_out_ends_one_session_only(sign_in):
    first_device, second_device = sign_in(EMAIL), sign_in(EMAIL)

    first_device.post("/auth/logout")

    assert first_device.get("/account").outcome == "not_authenticated"
    assert second_device.get("/account").outcome == "ok"


def test_revoked_token_does_not_block_sign_in(request_code):
    assert verify_code(ApiClient(token="revoked"), request_code(EMAIL)).status == 200


def test_display_name_is_trimmed(owner):
    assert owner.patch("/account", displayName=" Host ").body["displayName"] == "Host"


def test_rename_does_not_mark_files_as_updated(owner, editor, file):
    updated_at = owner.list_files()[0]["updatedAt"]

    editor.patch("/account", displayName="Writer")

    assert owner.list_files()[0]["updatedAt"] == updated_at


def test_rename_raises_the_revision_of_shared_files(owner, editor, file):
    revision = owner.get_snapshot(file)["file"]["revision"]

    editor.patch("/account", displayName="Writer")

    snapshot = owner.get_snapshot(file)
    assert snapshot["file"]["revision"] == revision + 1
    assert snapshot["members"][1]["displayName"] == "Writer"
