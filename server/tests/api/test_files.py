import pytest

from files.models import Entry, File, Project
from files.techniques import TECHNIQUES
from tests.support.client import build_timestamp, create_id


def put_new_file(client, **fields):
    return client.put(f"/files/{create_id()}", **{"title": "Notes", "technique": "text", **fields})


def create_project(client):
    return client.put(f"/projects/{create_id()}", title="Café").require_body()["id"]


def test_new_file_starts_at_revision_one(owner):
    file = put_new_file(owner, baseContentRevision=0, createdAt=build_timestamp()).body

    assert (file["revision"], file["contentRevision"]) == (1, 1)
    assert (file["ownerId"], file["role"], file["joinCode"]) == (owner.id, "owner", None)
    assert file["createdAt"] == "2020-01-01T00:00:00.000Z"


def test_creation_requires_title_and_technique(owner):
    assert owner.put(f"/files/{create_id()}").invalid_fields == ["title", "technique"]


def test_title_is_trimmed_and_other_text_is_verbatim(owner):
    file = put_new_file(owner, title=" Notes ", problem=" Why? ", body="\n Line\r\n").body

    assert (file["title"], file["problem"], file["body"]) == ("Notes", " Why? ", "\n Line\r\n")


@pytest.mark.parametrize(("field", "limit"), [("title", 80), ("problem", 1000), ("body", 20000)])
def test_length_limit_counts_code_points(owner, field, limit):
    assert put_new_file(owner, **{field: "😀" * limit}).status == 200
    assert put_new_file(owner, **{field: "a" * (limit + 1)}).invalid_fields == [field]


def test_update_changes_only_the_fields_that_it_carries(owner):
    file = owner.create_file(problem="Why?")

    updated = owner.put(file, title="Renamed", technique="qa", baseContentRevision=1).body

    assert (updated["title"], updated["problem"]) == ("Renamed", "Why?")
    assert (updated["technique"], updated["contentRevision"]) == ("brainstorm", 2)


def test_stale_content_revision_changes_nothing(owner):
    file = owner.create_file()
    owner.put(file, title="First", baseContentRevision=1)

    response = owner.put(file, title="Second", baseContentRevision=1)

    assert (response.status, response.outcome) == (409, "file_conflict")
    assert owner.get_snapshot(file)["file"]["title"] == "First"


def test_collaborative_switch_keeps_the_content_revision(owner):
    updated = owner.put(owner.create_file(), collaborative=True).body

    assert (updated["revision"], updated["contentRevision"]) == (2, 1)


def test_unchanged_values_keep_the_revision(owner):
    assert owner.put(owner.create_file(title="Same"), title="Same").body["revision"] == 1


def test_edit_of_an_unknown_file_does_not_create_it(owner):
    assert put_new_file(owner, baseContentRevision=3).outcome == "not_found"


@pytest.mark.parametrize("technique", TECHNIQUES)
def test_five_techniques_can_be_collaborative(owner, technique):
    is_allowed = technique in {"brainstorm", "sixHats", "corpse", "qa", "scamper"}

    response = put_new_file(owner, technique=technique, collaborative=True)

    assert response.status == (200 if is_allowed else 400)


class TestFileLimit:
    @pytest.fixture
    def files(self, owner):
        return [owner.create_file() for _ in range(10)]

    def test_eleventh_file_is_refused(self, owner, files):
        assert put_new_file(owner).outcome == "file_limit"

    def test_update_succeeds_at_the_limit(self, owner, files):
        assert owner.put(files[0], title="Renamed").status == 200

    def test_deleted_file_does_not_count(self, owner, files):
        owner.delete(files[0])

        assert put_new_file(owner).status == 200


def test_list_has_own_and_shared_files_only(editor, outsider, file):
    editor.create_file(title="Own")
    outsider.create_file(title="Foreign")

    summaries = {(item["title"], item["role"], item["ownerName"]) for item in editor.list_files()}

    assert summaries == {("Own", "owner", "Editor"), ("Café names", "editor", "Owner")}


def test_deletion_erases_the_content(owner, editor, file):
    editor.create_entry(file)
    owner.put(file, problem="Private")

    owner.delete(file)

    assert File.objects.values_list("title", "problem").get() == ("", "")
    assert not Entry.objects.exists()
    assert owner.list_files() == editor.list_files() == []


def test_stale_write_does_not_restore_a_deleted_file(owner, file):
    owner.delete(file)

    assert owner.put(file, title="Again", technique="qa").outcome == "file_deleted"


def test_deletion_is_idempotent(owner, file):
    paths = [file, file, f"/files/{create_id()}"]

    assert [owner.delete(path).status for path in paths] == [204] * 3


class TestProjects:
    def test_update_keeps_fields_that_it_does_not_carry(self, owner):
        owner.put(f"/projects/{create_project(owner)}", problem="Why?")

        [project] = owner.get("/projects").body["projects"]
        assert (project["title"], project["problem"]) == ("Café", "Why?")

    def test_deletion_keeps_the_files(self, owner):
        project_id = create_project(owner)
        owner.create_file(projectId=project_id)

        owner.delete(f"/projects/{project_id}")

        assert [(file["projectId"], file["revision"]) for file in owner.list_files()] == [(None, 2)]
        assert owner.get("/projects").body["projects"] == []

    def test_stale_write_does_not_restore_a_deleted_project(self, owner):
        path = f"/projects/{create_project(owner)}"
        owner.delete(path)

        assert owner.put(path, title="Again").outcome == "project_deleted"

    def test_another_user_has_no_access(self, owner, outsider):
        path = f"/projects/{create_project(owner)}"

        assert outsider.put(path, title="Taken").outcome == "no_access"
        assert outsider.delete(path).outcome == "no_access"
        assert outsider.get("/projects").body["projects"] == []

    def test_unknown_deleted_or_foreign_project_is_stored_as_null(self, owner, outsider):
        deleted_id = create_project(owner)
        owner.delete(f"/projects/{deleted_id}")
        project_ids = [create_id(), deleted_id, create_project(outsider)]

        files = [put_new_file(owner, projectId=project_id).body for project_id in project_ids]

        assert [file["projectId"] for file in files] == [None] * 3

    def test_guest_does_not_see_the_project(self, owner, editor, file):
        owner.put(file, projectId=create_project(owner))

        assert editor.get_snapshot(file)["file"]["projectId"] is None

    def test_project_over_the_limit_is_refused(self, owner):
        Project.objects.bulk_create(
            Project(id=create_id(), owner=owner.user, title="Café", created_at=build_timestamp())
            for _ in range(100)
        )

        assert owner.put(f"/projects/{create_id()}", title="Café").outcome == "project_limit"
