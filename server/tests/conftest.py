import time
from types import SimpleNamespace

import pytest
from django.core.cache import cache

from core import database_epoch, rate_limits
from core.rates import parse_rates
from files.models import Guest
from tests.support.client import ApiClient, create_client
from tests.support.smtp_server import SmtpServer, extract_code


@pytest.fixture(autouse=True)
def _reset_rate_limits(monkeypatch):
    cache.clear()
    # A fixed window must not roll over during a test.
    start_time = time.time()
    monkeypatch.setattr(rate_limits, "time", SimpleNamespace(time=lambda: start_time))


@pytest.fixture(autouse=True)
def _freeze_database_epoch_cache(monkeypatch):
    # The cache must not expire while a test counts queries.
    monkeypatch.setattr(database_epoch, "time", SimpleNamespace(monotonic=lambda: 0))
    database_epoch.read_database_epoch.cache_clear()


@pytest.fixture
def set_rate_limit(settings):
    def set_limit(name, rates):
        settings.RATE_LIMITS = {**settings.RATE_LIMITS, name: parse_rates(rates)}

    return set_limit


@pytest.fixture
def base_url(db):
    """No URL selects Django's test client. tests/live overrides this with a running server."""


@pytest.fixture
def anonymous(base_url):
    return ApiClient(base_url)


@pytest.fixture
def owner(base_url):
    return create_client("owner", base_url)


@pytest.fixture
def editor(base_url):
    return create_client("editor", base_url)


@pytest.fixture
def viewer(base_url):
    return create_client("viewer", base_url)


@pytest.fixture
def outsider(base_url):
    return create_client("outsider", base_url)


@pytest.fixture
def create_shared_file(owner, editor, viewer, mailoutbox):
    def create_file(technique):
        file = owner.create_file(technique, collaborative=True)
        owner.invite(file, editor, "editor")
        owner.invite(file, viewer, "viewer")
        Guest.objects.update(is_pending=False)
        mailoutbox.clear()
        return file

    return create_file


@pytest.fixture
def file(create_shared_file):
    """The path of a collaborative Brainstorming file with an editor and a viewer."""
    return create_shared_file("brainstorm")


@pytest.fixture
def request_code(anonymous, mailoutbox):
    def request(email):
        anonymous.post("/auth/code", email=email).require_body()
        return extract_code(mailoutbox[-1].subject)

    return request


@pytest.fixture
def sign_in(anonymous, request_code):
    def sign_in_by_code(email):
        response = anonymous.post("/auth/verify", email=email, code=request_code(email))
        return ApiClient(anonymous.base_url, response.require_body()["token"])

    return sign_in_by_code


@pytest.fixture
def smtp_server(settings):
    server = SmtpServer()
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST = "127.0.0.1"
    settings.EMAIL_PORT = server.port
    server.controller.start()
    yield server
    server.controller.stop()
