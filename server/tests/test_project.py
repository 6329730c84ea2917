"""Checks of the configuration and the generated files."""

import json
import re
import subprocess
import sys

import pytest
from django.conf import settings
from django.core.management import call_command

from tests.support.server_process import build_production_environment


def run_deployment_check(environment):
    command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"]
    return subprocess.run(
        command, cwd=settings.BASE_DIR, env=environment, capture_output=True, text=True
    )


def test_default_settings_pass_the_deployment_check():
    environment = build_production_environment()
    del environment["DEBUG"]

    result = run_deployment_check(environment)

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize(
    "name",
    ["SECRET_KEY", "ALLOWED_HOSTS", "PUBLIC_URL", "REDIS_URL", "EMAIL_URL", "DEFAULT_FROM_EMAIL"],
)
def test_missing_production_variable_is_named(name):
    environment = build_production_environment()
    del environment[name]

    assert f"Set the {name} environment variable" in run_deployment_check(environment).stderr


def test_example_environment_documents_every_variable():
    source = (settings.BASE_DIR / "config/settings.py").read_text()
    expected_names = {
        *re.findall(r'env\.\w+\(\s*"(\w+)"', source),
        *(f"RATE_LIMIT_{name.upper()}" for name in settings.RATE_LIMITS),
    }

    example = (settings.BASE_DIR / ".env.example").read_text()

    assert set(re.findall(r"^(\w+)=", example, re.MULTILINE)) == expected_names


@pytest.mark.django_db
def test_migrations_match_the_models(capsys):
    call_command("makemigrations", "--dry-run")

    assert "No changes detected" in capsys.readouterr().out


def test_openapi_file_matches_the_views(tmp_path):
    generated_path = tmp_path / "openapi.yaml"

    call_command("spectacular", "--validate", "--fail-on-warn", "--file", generated_path)

    assert generated_path.read_text() == (settings.BASE_DIR / "openapi.yaml").read_text()


def test_technique_rules_are_printed_as_json(capsys):
    call_command("print_technique_rules")

    assert json.loads(capsys.readouterr().out)["corpse"] == {
        "canCollaborate": True,
        "maxEntryLength": 200,
        "hasTurns": True,
        "sharedRoundKinds": ["timer"],
        "sections": [None],
        "parentSections": {},
        "relatedSections": {},
    }
