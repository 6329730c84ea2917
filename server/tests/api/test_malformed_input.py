import pytest

from tests.support.client import build_timestamp, create_id

DEEP_LIST = []
for _ in range(200):
    DEEP_LIST = [DEEP_LIST]

NON_SCALARS = [[], {}, ["a"], {"a": 1}, DEEP_LIST]
BAD_TEXTS = [*NON_SCALARS, 7, True, "a\0b", "a" * 20_001]
BAD_CHOICES = [*BAD_TEXTS, None, "", "other"]
BAD_EMAILS = [*BAD_CHOICES, "a@b", "a@example.com\nBcc: b@example.com"]
BAD_BOOLEANS = [*NON_SCALARS, None, 1, "true"]
BAD_FLOATS = [*NON_SCALARS, None, True, "1", "NaN", 1e308, -1e308, 10**30]
BAD_INTEGERS = [*BAD_FLOATS, -1, 1.5]
BAD_IDS = [*BAD_TEXTS, "", "7"]
BAD_TIMESTAMPS = [
    *BAD_TEXTS,
    "",
    "yesterday",
    "2020-02-30T00:00:00Z",
    "2020-01-01T00:00:00",
    "0001-01-01T00:00:00+14:00",
    "9999-12-31T23:59:59-14:00",
]

FILE = ("PUT", "{file}", {})
ENTRY = ("PUT", "{file}/entries/{id}", {"text": "Idea", "updatedAt": build_timestamp()})
PROJECT = ("PUT", "/projects/{id}", {"title": "Café"})
INVITATION = ("POST", "{file}/guests", {"email": "new@example.com", "role": "viewer"})
ROUND = ("PUT", "{file}/rounds/{id}", {"kind": "timer", "durationSeconds": 60})
SIGN_IN = ("POST", "/auth/verify", {"email": "new@example.com", "code": "123456"})
CASES = [
    (("POST", "/auth/code", {}), "email", BAD_EMAILS),
    (SIGN_IN, "email", BAD_EMAILS),
    (SIGN_IN, "code", [*BAD_TEXTS, None, ""]),
    (("PATCH", "/account", {}), "displayName", [*BAD_TEXTS, None, " ", "a" * 41]),
    (FILE, "title", [*BAD_TEXTS, None, " "]),
    (FILE, "technique", BAD_CHOICES),
    (FILE, "problem", [*BAD_TEXTS, None]),
    (FILE, "body", [*BAD_TEXTS, None]),
    (FILE, "baseContentRevision", BAD_INTEGERS),
    (FILE, "collaborative", BAD_BOOLEANS),
    (FILE, "projectId", BAD_IDS),
    (FILE, "createdAt", BAD_TIMESTAMPS),
    (ENTRY, "updatedAt", [*BAD_TIMESTAMPS, None]),
    (ENTRY, "baseUpdatedAt", BAD_TIMESTAMPS),
    (ENTRY, "createdAt", BAD_TIMESTAMPS),
    (ENTRY, "text", [*BAD_TEXTS, None]),
    (ENTRY, "section", BAD_TEXTS),
    (ENTRY, "parentId", BAD_IDS),
    (ENTRY, "relatedId", BAD_IDS),
    (ENTRY, "score", [*BAD_INTEGERS, 6]),
    (ENTRY, "selected", BAD_BOOLEANS),
    (ENTRY, "resolved", BAD_BOOLEANS),
    (ENTRY, "order", BAD_FLOATS),
    (ENTRY, "sourceFileTitle", BAD_TEXTS),
    (("POST", "{file}/entry-batches", {}), "entries", [None, 7, "a", {}, [None], [{}], DEEP_LIST]),
    (PROJECT, "title", [*BAD_TEXTS, None, " "]),
    (PROJECT, "problem", [*BAD_TEXTS, None]),
    (PROJECT, "baseTitle", BAD_TEXTS),
    (PROJECT, "baseProblem", BAD_TEXTS),
    (INVITATION, "email", BAD_EMAILS),
    (INVITATION, "role", [*BAD_CHOICES, "owner"]),
    (("PATCH", "{file}/guests/{id}", {}), "role", [*BAD_CHOICES, "owner"]),
    (("POST", "/join", {}), "code", [*BAD_TEXTS, None, ""]),
    (ROUND, "kind", BAD_CHOICES),
    (ROUND, "durationSeconds", [*BAD_INTEGERS, 0, 86_401]),
    (ROUND, "ideaGoal", [0, 101, "1", []]),
    (("PUT", "{file}/rounds/{id}/votes", {}), "entryIds", [None, 7, "a", {}, [7], DEEP_LIST]),
]


@pytest.mark.parametrize(
    ("route", "field", "values"), CASES, ids=[f"{case[0][1]} {case[1]}" for case in CASES]
)
def test_invalid_value_is_refused_by_field_name(owner, file, route, field, values):
    method, path, valid_body = route
    path = path.format(file=file, id=create_id())

    for value in values:
        response = owner.request(method, path, {**valid_body, field: value})

        assert [name.partition(".")[0] for name in response.invalid_fields] == [field], value


@pytest.mark.parametrize(
    "body",
    [
        b"{",
        b"null",
        b"[]",
        b'"text"',
        b"\xff\xfe",
        b'{"order": NaN}',
        b'{"order": 1e999}',
        b'{"text": "\\ud83d"}',
        pytest.param(b"[" * 100_000 + b"]" * 100_000, id="deep nesting"),
        pytest.param(b'{"score": ' + b"9" * 5_000 + b"}", id="huge integer"),
    ],
)
def test_malformed_body_is_refused(owner, file, body):
    response = owner.request("PUT", f"{file}/entries/{create_id()}", body)

    assert response.invalid_fields == ["request"]


@pytest.mark.parametrize(
    ("path", "field"),
    [("/files/7", "fileId"), ("{file}/entries/%00", "entryId"), ("/projects/x", "projectId")],
)
def test_malformed_path_id_is_named(owner, file, path, field):
    assert owner.delete(path.format(file=file)).invalid_fields == [field]


@pytest.mark.parametrize("header", ["Bearer", "Bearer a b", "Bearer é", "Basic YTpi"])
def test_malformed_authorization_header_is_refused(anonymous, header):
    response = anonymous.request("GET", "/files", headers={"Authorization": header})

    assert response.outcome == "not_authenticated"
