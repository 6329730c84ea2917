import re
from collections import defaultdict
from types import SimpleNamespace

import pytest

from live.schema import LiveSchemaGenerator
from tests.support.access import CALLERS, READ_OUTCOMES, create_caller
from tests.support.client import build_timestamp, create_client, create_id

MEMBER_OUTCOMES = {**READ_OUTCOMES, "editor_off": "ok"}
WRITE_OUTCOMES = {**READ_OUTCOMES, "viewer": "read_only"}
OWNER_OUTCOMES = {
    **READ_OUTCOMES,
    **dict.fromkeys(["editor", "editor_off", "viewer"], "not_owner"),
}
OTHERS_ENTRY_OUTCOMES = {**WRITE_OUTCOMES, "editor": "not_owner"}
LEAVE_OUTCOMES = {**MEMBER_OUTCOMES, "owner": "validation_error"}

ENTRY = {"text": "Idea", "updatedAt": build_timestamp(1)}
ROUTES = [
    ("GET", "{file}", None, READ_OUTCOMES),
    ("PUT", "{file}", {"title": "Renamed"}, OWNER_OUTCOMES),
    ("DELETE", "{file}", None, OWNER_OUTCOMES),
    ("PUT", "{file}/entries/{owner_entry_id}", ENTRY, WRITE_OUTCOMES),
    ("DELETE", "{file}/entries/{editor_entry_id}", None, WRITE_OUTCOMES),
    ("DELETE", "{file}/entries/{owner_entry_id}", None, OTHERS_ENTRY_OUTCOMES),
    ("POST", "{file}/entry-batches", {"entries": [{"id": create_id(), **ENTRY}]}, WRITE_OUTCOMES),
    ("POST", "{file}/guests", {"email": "third@example.com", "role": "viewer"}, OWNER_OUTCOMES),
    ("PATCH", "{file}/guests/{third_guest_id}", {"role": "viewer"}, OWNER_OUTCOMES),
    ("DELETE", "{file}/guests/{third_guest_id}", None, OWNER_OUTCOMES),
    ("DELETE", "{file}/guests/{caller_id}", None, LEAVE_OUTCOMES),
    ("POST", "{file}/join-code", None, OWNER_OUTCOMES),
    ("DELETE", "{file}/join-code", None, OWNER_OUTCOMES),
    ("PUT", "{vote}", {"kind": "vote", "durationSeconds": 900}, OWNER_OUTCOMES),
    ("POST", "{vote}/end", None, OWNER_OUTCOMES),
    ("PUT", "{vote}/votes", {"entryIds": []}, WRITE_OUTCOMES),
]


@pytest.fixture
def resources(owner, editor, file):
    third_guest = create_client("third")
    owner.invite(file, third_guest, "editor")
    return SimpleNamespace(
        file=file,
        third_guest_id=third_guest.id,
        owner_entry_id=owner.create_entry(file),
        editor_entry_id=editor.create_entry(file),
        vote=owner.start_round(file, "vote"),
    )


@pytest.mark.parametrize("caller_name", CALLERS)
@pytest.mark.parametrize(
    ("method", "path", "body", "outcomes"), ROUTES, ids=[" ".join(route[:2]) for route in ROUTES]
)
def test_file_route(owner, resources, caller_name, method, path, body, outcomes):
    caller = create_caller(caller_name, owner, resources.file)
    path = path.format(**vars(resources), caller_id=caller.id or create_id())

    assert caller.request(method, path, body).outcome == outcomes[caller_name]


def test_matrix_covers_every_file_route():
    paths = LiveSchemaGenerator().get_schema(public=True)["paths"]
    declared_routes = {
        (method.upper(), re.sub(r"{\w+}", "id", path))
        for path, operations in paths.items()
        for method in operations
        if "{fileId}" in path
    }

    ids = defaultdict(lambda: "id", file="/files/id", vote="/files/id/rounds/id")
    covered_routes = {(method, path.format_map(ids)) for method, path, _, _ in ROUTES}

    assert covered_routes == declared_routes


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("POST", "/auth/logout"),
        ("GET", "/account"),
        ("PATCH", "/account"),
        ("DELETE", "/account"),
        ("GET", "/files"),
        ("GET", "/projects"),
        ("PUT", "/projects/id"),
        ("DELETE", "/projects/id"),
        ("POST", "/join"),
    ],
)
def test_account_route_requires_a_token(anonymous, method, path):
    response = anonymous.request(method, path)

    assert (response.status, response.outcome) == (401, "not_authenticated")
