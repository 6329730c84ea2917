import logging
from uuid import UUID

import pytest
from django.db import OperationalError

from core.logging import RedactingFormatter


@pytest.fixture
def fail_file_list(monkeypatch):
    def install_failure(exception):
        def raise_exception(**kwargs):
            raise exception

        monkeypatch.setattr("files.selectors.list_files", raise_exception)

    return install_failure


def test_health_needs_no_token(anonymous):
    assert anonymous.get("/health").body == {"status": "ok"}


@pytest.mark.parametrize("is_debug", [False, True])
@pytest.mark.parametrize("path", ["/", "/files/", f"/files/{UUID(int=0)}"])
def test_unknown_path_has_the_error_shape(owner, settings, path, is_debug):
    settings.DEBUG = is_debug

    response = owner.get(path)

    assert (response.status, list(response.body)) == (404, ["code", "message"])


def test_unsupported_method_has_the_error_shape(owner):
    assert owner.post("/files").outcome == "method_not_allowed"


def test_unlisted_host_is_refused(owner, settings):
    settings.ALLOWED_HOSTS = ["sparkfold.example.com"]

    assert owner.get("/files").invalid_fields == ["Host"]


def test_database_outage_is_reported_as_unavailable(owner, fail_file_list):
    fail_file_list(OperationalError())

    response = owner.get("/files")

    assert (response.status, response.outcome) == (503, "service_unavailable")


def test_unexpected_exception_has_the_error_shape(owner, fail_file_list):
    fail_file_list(KeyError("Private text"))

    response = owner.get("/files")

    assert response.status == 500
    assert response.body == {"code": "server_error", "message": "Internal server error"}


def test_exception_is_logged_with_its_stack_and_without_its_message(owner, fail_file_list, caplog):
    caplog.handler.setFormatter(RedactingFormatter())
    fail_file_list(KeyError("Private text"))

    with caplog.at_level(logging.ERROR):
        owner.get("/files")

    assert "builtins.KeyError" in caplog.text
    assert "raise_exception" in caplog.text
    assert "Private text" not in caplog.text
