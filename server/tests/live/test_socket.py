from unittest.mock import patch

import pytest
from django.db.backends.utils import CursorWrapper
from websockets.exceptions import InvalidStatus

from accounts.models import Session
from files.models import Guest
from live import consumers
from tests.support.access import CALLERS, READ_OUTCOMES, create_caller
from tests.support.client import create_client, create_id
from tests.support.socket_client import connect_socket

ENTRY_CREATION_QUERY_COUNT = 6


def get_handshake_status(client, file):
    try:
        with connect_socket(client, file) as connection:
            return connection.response.status_code
    except InvalidStatus as error:
        return error.response.status_code


def build_presence(client, is_online):
    return {"type": "presence", "userId": client.id, "isOnline": is_online}


class TestHandshake:
    @pytest.mark.parametrize("caller_name", CALLERS)
    def test_follows_the_http_access_rule(self, owner, file, caller_name):
        caller = create_caller(caller_name, owner, file)
        expected_status = 101 if READ_OUTCOMES[caller_name] == "ok" else 403

        assert get_handshake_status(caller, file) == expected_status

    def test_unknown_or_malformed_file_id_is_refused(self, owner):
        paths = [f"/files/{create_id()}", "/files/7"]

        assert [get_handshake_status(owner, path) for path in paths] == [403, 403]

    def test_ready_carries_the_revision_and_the_database_epoch(self, owner, file, open_socket):
        response = owner.get(file)

        assert open_socket(owner, file).ready_event == {
            "type": "ready",
            "revision": response.body["file"]["revision"],
            "databaseEpoch": response.headers["Database-Epoch"],
        }


class TestEvents:
    def test_write_reaches_every_member_and_the_writer(self, editor, viewer, file, open_socket):
        sockets = [open_socket(client, file) for client in (editor, viewer)]

        result = editor.put_entry(file, text="Idea").body

        event = {
            "type": "entry.upsert",
            "revision": result["revision"],
            "entries": [result["entry"]],
        }
        assert [socket.receive() for socket in sockets] == [event, event]

    def test_batch_is_one_event(self, owner, file, open_socket):
        socket = open_socket(owner, file)

        owner.put_batch(file, [{"text": "Idea"}] * 100)

        assert len(socket.receive()["entries"]) == 100

    def test_rolled_back_change_sends_no_event(self, owner, file, open_socket, set_rate_limit):
        set_rate_limit("invitations_per_user", "0/hour")
        socket = open_socket(owner, file)
        owner.post(f"{file}/guests", email="new@example.com", role="viewer")

        owner.create_entry(file)

        assert socket.receive()["type"] == "entry.upsert"

    def test_forwarding_runs_no_query(self, owner, editor, viewer, file, open_socket):
        sockets = [open_socket(client, file) for client in (editor, viewer)]
        with patch.object(
            CursorWrapper, "execute", autospec=True, side_effect=CursorWrapper.execute
        ) as execute:
            owner.create_entry(file)
            for socket in sockets:
                socket.receive()

        assert execute.call_count == ENTRY_CREATION_QUERY_COUNT


class TestPresence:
    def test_members_learn_of_each_other_on_connect(self, owner, editor, file, open_socket):
        owner_socket = open_socket(owner, file)

        editor_socket = open_socket(editor, file)

        assert owner_socket.receive_any() == build_presence(editor, True)
        assert editor_socket.receive_any() == build_presence(owner, True)

    def test_disconnect_is_announced(self, owner, editor, file, open_socket):
        owner_socket = open_socket(owner, file)

        open_socket(editor, file).connection.close()

        assert build_presence(editor, False) in iter(owner_socket.receive_any, None)

    def test_user_stays_online_on_another_device(self, owner, editor, file, open_socket):
        owner_socket = open_socket(owner, file)
        open_socket(editor, file)

        open_socket(editor, file).connection.close()

        events = iter(owner_socket.receive_any, None)
        assert build_presence(editor, False) in events
        assert next(events) == build_presence(editor, True)


class TestLosingAccess:
    def test_removed_guest_receives_nothing_written_later(self, owner, editor, file, open_socket):
        socket = open_socket(editor, file)

        owner.delete(f"{file}/guests/{editor.id}")
        owner.create_entry(file)

        [event], close_code = socket.receive_until_closed()
        assert (event["type"], event["userId"], close_code) == ("guest.removed", editor.id, 4403)

    def test_collaboration_off_closes_only_editors(self, owner, editor, viewer, file, open_socket):
        editor_socket, viewer_socket = open_socket(editor, file), open_socket(viewer, file)

        owner.put(file, collaborative=False)
        owner.create_entry(file)

        [event], close_code = editor_socket.receive_until_closed()
        assert (event["type"], close_code) == ("file.changed", 4403)
        assert [viewer_socket.receive()["type"] for _ in range(2)][1] == "entry.upsert"

    @pytest.mark.parametrize("path", ["{file}", "/account"])
    def test_deletion_tells_each_guest(self, owner, viewer, file, open_socket, path):
        socket = open_socket(viewer, file)

        owner.delete(path.format(file=file))

        [event], close_code = socket.receive_until_closed()
        assert (event["type"], event["userId"], close_code) == ("guest.removed", viewer.id, 4403)

    def test_account_deletion_closes_the_users_socket(self, editor, file, open_socket):
        socket = open_socket(editor, file)

        editor.delete("/account")

        assert socket.receive_until_closed() == ([], 4401)

    def test_sign_out_closes_one_device_only(self, owner, file, open_socket):
        other_device = create_client("owner", owner.base_url)
        socket, other_socket = open_socket(owner, file), open_socket(other_device, file)

        owner.post("/auth/logout")
        other_device.create_entry(file)

        assert socket.receive_until_closed() == ([], 4401)
        assert other_socket.receive()["type"] == "entry.upsert"

    def test_sign_out_during_the_handshake_closes_the_socket(
        self, owner, file, open_socket, monkeypatch
    ):
        authorize_socket = consumers.authorize_socket

        def authorize_then_sign_out(*args):
            authorization = authorize_socket(*args)
            owner.post("/auth/logout").require_body()
            return authorization

        monkeypatch.setattr(consumers, "authorize_socket", authorize_then_sign_out)

        assert open_socket(owner, file).receive_until_closed() == ([], 4401)

    def test_lost_removal_event_leaks_no_content(self, owner, editor, file, open_socket):
        socket = open_socket(editor, file)
        Guest.objects.filter(user=editor.user).delete()

        owner.create_entry(file)

        assert socket.receive_until_closed() == ([], 4403)

    def test_ping_detects_a_revoked_session(self, editor, file, open_socket):
        socket = open_socket(editor, file)
        Session.objects.filter(user=editor.user).delete()

        socket.send_ping()

        assert socket.receive_until_closed() == ([], 4401)


class TestClientMessages:
    @pytest.mark.parametrize("message", ["", "{", "[]", '{"type": "other"}', b'{"type": "ping"}'])
    def test_malformed_message_closes_the_socket(self, owner, file, open_socket, message):
        socket = open_socket(owner, file)

        socket.connection.send(message)

        assert socket.receive_until_closed() == ([], 4400)

    def test_oversize_message_closes_the_socket(self, owner, file, open_socket):
        socket = open_socket(owner, file)

        socket.connection.send(" " * 1025)

        assert socket.receive_until_closed() == ([], 4413)

    def test_too_many_pings_close_the_socket(self, owner, file, open_socket, monkeypatch):
        monkeypatch.setattr("live.consumers.MESSAGE_WINDOW_SECONDS", 3600)
        socket = open_socket(owner, file)

        for _ in range(21):
            socket.send_ping()

        events, close_code = socket.receive_until_closed()
        assert (len(events), close_code) == (20, 4429)
