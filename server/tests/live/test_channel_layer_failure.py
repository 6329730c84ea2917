import asyncio

import pytest
from channels.layers import InMemoryChannelLayer

from tests.support.client import TIMEOUT_SECONDS


async def raise_connection_error(*args):
    raise ConnectionError


async def wait_forever(*args):
    await asyncio.Event().wait()


@pytest.mark.parametrize("group_send", [raise_connection_error, wait_forever])
def test_write_succeeds(owner, file, monkeypatch, settings, group_send):
    settings.REDIS_TIMEOUT_SECONDS = 0.05
    monkeypatch.setattr(InMemoryChannelLayer, "group_send", group_send)

    response = owner.put_entry(file, text="Idea")

    assert response.status == 200
    assert owner.list_texts(file) == ["Idea"]


def test_response_does_not_wait_for_the_channel_layer(owner, file, monkeypatch, settings):
    settings.REDIS_TIMEOUT_SECONDS = 10 * TIMEOUT_SECONDS
    monkeypatch.setattr(InMemoryChannelLayer, "group_send", wait_forever)

    assert owner.put_entry(file, text="Idea").status == 200


def test_pong_reveals_the_missed_revision(owner, viewer, file, open_socket, monkeypatch):
    socket = open_socket(viewer, file)
    monkeypatch.setattr(InMemoryChannelLayer, "group_send", raise_connection_error)
    revision = owner.put_entry(file, text="Idea").body["revision"]

    socket.send_ping()

    assert socket.receive() == {"type": "pong", "revision": revision}
