"""Runs uvicorn in separate processes, with DEBUG off and Redis as the channel layer."""

import re
import socket
from uuid import uuid4

import pytest
from websockets.exceptions import InvalidStatus

from tests.support.client import ApiClient, create_client
from tests.support.concurrency import wait_until
from tests.support.server_process import start_server_process
from tests.support.smtp_server import extract_code

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture(scope="module")
def processes(django_db_setup, tmp_path_factory):
    log_directory = tmp_path_factory.mktemp("logs")
    environment = {
        "REDIS_KEY_PREFIX": f"sparkfold-test-{uuid4().hex}",
        "RATE_LIMIT_CODE_REQUESTS_PER_EMAIL": "1/day",
    }
    with (
        start_server_process(log_directory / "first.log", **environment) as first,
        start_server_process(log_directory / "second.log", **environment) as second,
    ):
        yield first, second


class TestTwoProcesses:
    @pytest.fixture
    def owner(self, processes):
        return create_client("owner", processes[0].base_url)

    @pytest.fixture
    def editor(self, processes):
        return create_client("editor", processes[1].base_url)

    def test_event_reaches_a_socket_on_the_other_process(self, owner, editor, file, open_socket):
        editor_socket = open_socket(editor, file)

        owner.create_entry(file, "Idea")

        assert editor_socket.receive()["entries"][0]["text"] == "Idea"

    def test_removal_closes_a_socket_on_the_other_process(self, owner, editor, file, open_socket):
        editor_socket = open_socket(editor, file)

        owner.delete(f"{file}/guests/{editor.id}")

        [event], close_code = editor_socket.receive_until_closed()
        assert (event["type"], close_code) == ("guest.removed", 4403)

    def test_rate_limit_is_shared(self, owner, editor):
        owner.post("/auth/code", email="new@example.com").require_body()

        assert editor.post("/auth/code", email="new@example.com").status == 429


class TestUnreachableRedis:
    @pytest.fixture
    def owner(self, tmp_path):
        # A bound socket that does not listen refuses connections, and keeps its port reserved.
        with socket.socket() as reserved_socket:
            reserved_socket.bind(("127.0.0.1", 0))
            redis_url = f"redis://127.0.0.1:{reserved_socket.getsockname()[1]}"
            with start_server_process(tmp_path / "server.log", REDIS_URL=redis_url) as process:
                yield create_client("owner", process.base_url)

    def test_write_succeeds(self, owner):
        file = owner.create_file()

        owner.create_entry(file, "Idea")

        assert owner.list_texts(file) == ["Idea"]

    def test_handshake_is_refused_without_a_server_error(self, owner, open_socket):
        with pytest.raises(InvalidStatus, match="HTTP 403"):
            open_socket(owner, owner.create_file())


def test_log_has_no_code_token_or_user_text(tmp_path, smtp_server, open_socket):
    email = "confidential@example.com"
    email_url = f"smtp://127.0.0.1:{smtp_server.port}"
    with start_server_process(tmp_path / "server.log", EMAIL_URL=email_url) as process:
        anonymous = ApiClient(process.base_url)
        anonymous.post("/auth/code", email=email)
        code = extract_code(smtp_server.messages[0]["Subject"])
        token = anonymous.post("/auth/verify", email=email, code=code).body["token"]
        owner = ApiClient(process.base_url, token)
        file = owner.create_file(title="Confidential title")
        open_socket(owner, file).connection.send("Confidential message")
        owner.create_entry(file, "Confidential idea")
        owner.put_entry(file, text="Confidential idea", score="Confidential score")
        smtp_server.reply = "554 confidential-guest@example.com refused"
        owner.post(f"{file}/guests", email="confidential-guest@example.com", role="viewer")
        join_code = owner.create_join_code(file)
        anonymous.get(f"/j/{join_code}")
        wait_until(lambda: "/j/" in process.log_path.read_text())

    log = process.log_path.read_text()
    assert "SMTPDataError" in log
    assert "confidential" not in log.lower()
    assert not re.search(rf"\b({code}|{join_code})\b|{token}", log)
