import re
import socket
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from tests.support.client import TIMEOUT_SECONDS


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


def extract_code(subject):
    return re.match(r"\d{6}", subject)[0]


class SmtpServer:
    def __init__(self):
        self.messages = []
        self.reply = "250 OK"
        self.port = find_free_port()
        self.controller = Controller(
            self, hostname="127.0.0.1", port=self.port, ready_timeout=TIMEOUT_SECONDS
        )

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.reply
