import json

from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from core.serializers import get_serializer
from live.serializers import EVENT_SERIALIZERS
from tests.support.client import TIMEOUT_SECONDS


def connect_socket(client, file):
    url = f"{client.base_url.replace('http', 'ws')}{file}/live"
    return connect(url, additional_headers=client.headers, open_timeout=TIMEOUT_SECONDS)


class SocketClient:
    def __init__(self, connection):
        self.connection = connection
        self.ready_event = self.receive_any()

    def receive_any(self):
        """Return the next event, after checking its keys against the OpenAPI component."""
        event = json.loads(self.connection.recv(TIMEOUT_SECONDS))
        fields = get_serializer(EVENT_SERIALIZERS[event["type"]]).fields
        required_names = {name for name, field in fields.items() if field.required}
        assert required_names <= event.keys() <= fields.keys()
        return event

    def receive(self):
        """Return the next event other than `presence`."""
        while (event := self.receive_any())["type"] == "presence":
            pass
        return event

    def receive_until_revision(self, revision):
        events = [self.receive()]
        while events[-1]["revision"] < revision:
            events.append(self.receive())
        return events

    def receive_until_closed(self):
        """Return the remaining events and the close code."""
        events = []
        try:
            while True:
                events.append(self.receive())
        except ConnectionClosed as closed:
            return events, closed.rcvd.code

    def send_ping(self):
        self.connection.send('{"type": "ping"}')
