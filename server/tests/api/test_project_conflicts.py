import pytest

from tests.support.client import create_id


@pytest.fixture
def project(owner):
    path = f"/projects/{create_id()}"
    owner.put(path, title="Café").require_body()
    return path


def test_matching_bases_are_accepted(owner, project):
    response = owner.put(project, title="Bakery", baseTitle="Café", baseProblem="")

    assert response.body["title"] == "Bakery"


@pytest.mark.parametrize(
    "base",
    [{"baseTitle": "Café "}, {"baseTitle": None}, {"baseProblem": "Why?"}, {"baseProblem": None}],
)
def test_stale_base_changes_nothing(owner, project, base):
    response = owner.put(project, title="Bakery", **base)

    assert (response.status, response.outcome) == (409, "project_conflict")
    assert owner.get("/projects").body["projects"][0]["title"] == "Café"


def test_creation_ignores_bases(owner):
    response = owner.put(
        f"/projects/{create_id()}", title="Café", baseTitle="Old", baseProblem=None
    )

    assert response.status == 200


def test_deletion_takes_precedence_over_a_conflict(owner, project):
    owner.delete(project)

    assert owner.put(project, title="Bakery", baseTitle="Café").outcome == "project_deleted"
