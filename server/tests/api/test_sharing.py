import re

import pytest

from tests.support.client import create_client


def get_join_code(client, file):
    return client.get_snapshot(file)["file"]["joinCode"]


class TestInvitations:
    def test_address_without_an_account_finds_the_file_at_sign_in(self, owner, file, sign_in):
        member = owner.post(f"{file}/guests", email="New@Example.com", role="editor").body

        newcomer = sign_in("new@example.com")

        assert newcomer.get("/account").body["id"] == member["userId"]
        assert newcomer.get_snapshot(file)["file"]["role"] == "editor"

    def test_repetition_sends_no_second_mail(self, owner, outsider, file, mailoutbox):
        owner.invite(file, outsider, "viewer")
        owner.invite(file, outsider, "viewer")

        assert [message.to for message in mailoutbox] == [[outsider.user.email]]

    def test_fourth_guest_is_refused(self, owner, outsider, file):
        owner.invite(file, outsider, "viewer")

        response = owner.post(f"{file}/guests", email="fourth@example.com", role="viewer")

        assert response.status == 409
        assert response.body == {
            "code": "guest_limit",
            "message": "This file has no free guest places",
        }

    def test_owner_cannot_be_a_guest(self, owner, file):
        response = owner.post(f"{file}/guests", email=owner.user.email, role="viewer")

        assert response.invalid_fields == ["email"]

    def test_editor_role_requires_a_collaborative_file(self, owner, viewer, file):
        owner.put(file, collaborative=False)

        invitation = owner.post(f"{file}/guests", email="new@example.com", role="editor")
        promotion = owner.patch(f"{file}/guests/{viewer.id}", role="editor")

        assert invitation.invalid_fields == promotion.invalid_fields == ["role"]


class TestMembers:
    def test_owner_sees_every_address(self, owner, file):
        emails = [member["email"] for member in owner.get_snapshot(file)["members"]]

        assert sorted(emails) == ["editor@example.com", "owner@example.com", "viewer@example.com"]

    def test_guest_sees_no_address_and_no_join_code(self, owner, editor, file):
        owner.post(f"{file}/guests", email="nameless@example.com", role="viewer")
        join_code = owner.create_join_code(file)

        payloads = editor.get(file).text + editor.get("/files").text

        assert not re.search(f"@|nameless|{join_code}", payloads)

    def test_promoted_viewer_can_write(self, owner, viewer, file):
        owner.patch(f"{file}/guests/{viewer.id}", role="editor")

        assert viewer.put_entry(file, text="Idea").status == 200

    def test_role_of_a_non_member_is_not_found(self, owner, outsider, file):
        assert owner.patch(f"{file}/guests/{outsider.id}", role="viewer").outcome == "not_found"

    def test_leaving_removes_the_file_and_keeps_the_entries(self, owner, editor, file):
        editor.create_entry(file, "Idea")

        editor.delete(f"{file}/guests/{editor.id}")

        assert editor.list_files() == []
        assert owner.list_texts(file) == ["Idea"]

    def test_editor_still_lists_the_file_while_collaboration_is_off(self, owner, editor, file):
        owner.put(file, collaborative=False)

        assert [item["role"] for item in editor.list_files()] == ["editor"]


class TestJoinCodes:
    def test_code_has_six_unambiguous_characters(self, owner, file):
        assert re.fullmatch("[A-HJ-NP-Z2-9]{6}", owner.create_join_code(file))

    @pytest.mark.parametrize(("collaborative", "role"), [(True, "editor"), (False, "viewer")])
    def test_collaborative_switch_decides_the_role(self, owner, outsider, collaborative, role):
        code = owner.create_join_code(owner.create_file(collaborative=collaborative))

        assert outsider.post("/join", code=code).body["role"] == role

    def test_case_spaces_and_hyphens_are_ignored(self, owner, outsider, file):
        code = owner.create_join_code(file).lower()

        assert outsider.post("/join", code=f" {code[:3]}-{code[3:]} ").status == 200

    def test_member_keeps_their_role(self, owner, viewer, file):
        code = owner.create_join_code(file)

        roles = [member.post("/join", code=code).body["role"] for member in (owner, viewer)]

        assert roles == ["owner", "viewer"]

    def test_unknown_code_is_not_found(self, outsider):
        response = outsider.post("/join", code="OOOOOO")

        assert response.status == 404
        assert response.body == {"code": "code_not_found", "message": "Code not found"}

    def test_full_file_is_refused(self, owner, outsider, file):
        code = owner.create_join_code(file)
        outsider.post("/join", code=code)

        assert create_client("fourth").post("/join", code=code).outcome == "guest_limit"

    @pytest.mark.parametrize(
        ("method", "path", "body"),
        [
            ("POST", "/join-code", None),
            ("DELETE", "/join-code", None),
            ("DELETE", "/guests/{editor_id}", None),
            ("PATCH", "/guests/{editor_id}", {"role": "viewer"}),
            ("PUT", "", {"collaborative": False}),
            ("DELETE", "", None),
        ],
    )
    def test_access_change_voids_the_code(self, owner, editor, outsider, file, method, path, body):
        code = owner.create_join_code(file)

        owner.request(method, file + path.format(editor_id=editor.id), body).require_body()

        assert outsider.post("/join", code=code).outcome == "code_not_found"

    def test_removal_creates_no_code_where_there_was_none(self, owner, editor, file):
        owner.delete(f"{file}/guests/{editor.id}")

        assert get_join_code(owner, file) is None

    def test_leaving_keeps_the_code(self, owner, editor, file):
        code = owner.create_join_code(file)

        editor.delete(f"{file}/guests/{editor.id}")

        assert get_join_code(owner, file) == code

    def test_colliding_code_is_generated_again(self, owner, file, monkeypatch):
        codes = iter(["AAAAAA", "AAAAAA", "BBBBBB"])
        monkeypatch.setattr("sharing.join_codes.generate_join_code", lambda: next(codes))
        owner.create_join_code(file)

        assert owner.create_join_code(owner.create_file()) == "BBBBBB"


class TestPages:
    def test_join_page_links_to_the_app_without_a_query(self, anonymous, django_assert_num_queries):
        with django_assert_num_queries(0):
            response = anonymous.get("/j/ab3-k9z")

        assert 'href="sparkfold://join/AB3K9Z"' in response.text

    def test_malformed_code_is_not_echoed(self, anonymous):
        response = anonymous.get("/j/%3Cimg%20src=x%3E")

        assert response.status == 404
        assert "<img" not in response.text.lower()

    @pytest.mark.parametrize("path", ["/j/AB3K9Z", "/open"])
    def test_only_configured_store_links_are_shown(self, anonymous, settings, path):
        settings.IOS_STORE_URL = "https://store.example.com/ios"
        settings.ANDROID_STORE_URL = ""

        page = anonymous.get(path).text

        assert settings.IOS_STORE_URL in page
        assert "Google Play" not in page
