"""Schemathesis sends valid and invalid requests to every operation of openapi.yaml.

For a longer run with another seed: `FUZZ_EXAMPLE_COUNT=500 FUZZ_SEED=7 pytest -k conformance`.
"""

import os
from dataclasses import dataclass

import hypothesis
import pytest
import schemathesis
from django.conf import settings
from django.core import mail
from django.core.cache import cache
from hypothesis import strategies
from schemathesis import GenerationMode, checks

from tests.support.client import ApiClient, create_client, create_id
from tests.support.smtp_server import extract_code

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "15"))
SEED = int(os.environ.get("FUZZ_SEED", "1"))
CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]
SCHEMA = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


@dataclass
class Scenario:
    """An owner's stored rows, whose ids take a request past the 401 and 404 responses."""

    owner: ApiClient
    path_ids: dict[str, str]
    body_values_by_path: dict[str, dict[str, object]]


def create_scenario(base_url):
    owner, guest = create_client(create_id()), create_client(create_id())
    file = owner.create_file(collaborative=True)
    owner.invite(file, guest, "editor")
    project_id = owner.put(f"/projects/{create_id()}", title="Café").require_body()["id"]
    entry_id = owner.create_entry(file)
    owner.post("/auth/code", email=owner.user.email).require_body()
    return Scenario(
        ApiClient(base_url, owner.token),
        {
            "fileId": file.rpartition("/")[2],
            "roundId": owner.start_round(file, "vote").rpartition("/")[2],
            "entryId": entry_id,
            "projectId": project_id,
            "userId": guest.id,
        },
        {
            "/auth/verify": {
                "email": owner.user.email,
                "code": extract_code(mail.outbox[-1].subject),
            },
            "/join": {"code": owner.create_join_code(file)},
            "/files/{fileId}/rounds/{roundId}": {"kind": "vote"},
            "/files/{fileId}/rounds/{roundId}/votes": {"entryIds": [entry_id]},
        },
    )


def insert_stored_values(case, scenario, *, targets_stored_row):
    """Address the scenario's rows. Unless `targets_stored_row`, the last id stays as generated."""
    for name in case.path_parameters or {}:
        if targets_stored_row or not case.path.endswith(f"{{{name}}}"):
            case.path_parameters[name] = scenario.path_ids[name]
    if targets_stored_row and isinstance(case.body, dict):
        case.body = {**case.body, **scenario.body_values_by_path.get(case.path, {})}


@pytest.mark.usefixtures("mailoutbox")
@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_responses_conform_to_the_schema(base_url, operation):
    scenario = create_scenario(base_url)
    status_codes = set()

    def send_case(case, targets_stored_row):
        nonlocal scenario
        cache.clear()
        insert_stored_values(case, scenario, targets_stored_row=targets_stored_row)
        response = case.call(base_url, headers=scenario.owner.headers)
        case.validate_response(response, checks=CHECKS)
        status_codes.add(response.status_code)
        has_ended_a_row = case.method == "DELETE" or case.path == "/auth/logout"
        if has_ended_a_row and targets_stored_row:
            scenario = create_scenario(base_url)

    for mode in list_generation_modes(operation):
        run_examples(send_case, operation.as_strategy(generation_mode=mode))

    assert status_codes & {200, 204}


def list_generation_modes(operation):
    has_input = operation.body or operation.path_parameters
    return list(GenerationMode) if has_input else [GenerationMode.POSITIVE]


def run_examples(send_case, cases):
    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        deadline=None,
        # Shrinking replays requests, which the earlier writes would answer differently.
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(cases, strategies.sampled_from([True, False]))
    def run_example(case, targets_stored_row):
        send_case(case, targets_stored_row)

    run_example()
