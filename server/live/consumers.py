import logging
import time
from collections import deque
from contextlib import suppress
from enum import IntEnum
from typing import Any, NamedTuple
from uuid import UUID

import orjson
from channels.db import DatabaseSyncToAsync
from channels.generic.websocket import AsyncWebsocketConsumer
from django.db import InterfaceError, OperationalError, transaction
from redis import RedisError

from accounts.authentication import get_session_user_id, hash_token
from core.database_epoch import get_database_epoch
from core.errors import ApiError
from core.serializers import JsonObject
from files.access import Permission, get_readable_file, lock_file
from live.events import encode_event, get_file_group, get_session_group, publish
from sharing.invitations import accept_invitation

logger = logging.getLogger(__name__)

MAX_MESSAGE_LENGTH = 1024
MAX_MESSAGES_PER_WINDOW = 20
MESSAGE_WINDOW_SECONDS = 10


class CloseCode(IntEnum):
    MALFORMED_MESSAGE = 4400
    SESSION_ENDED = 4401
    ACCESS_ENDED = 4403
    MESSAGE_TOO_LARGE = 4413
    RATE_LIMITED = 4429
    SERVICE_UNAVAILABLE = 4503


class Authorization(NamedTuple):
    user_id: UUID
    revision: int
    reader_ids: list[str]
    database_epoch: str


def authorize_socket(session_key: str, file_id: UUID) -> Authorization:
    user_id = get_session_user_id(session_key)
    access = get_readable_file(file_id, user_id)
    if user_id in access.pending_user_ids:
        with transaction.atomic():
            access = lock_file(file_id, user_id, Permission.READ)
            accept_invitation(access, user_id)
    reader_ids = [str(reader_id) for reader_id in access.list_reader_ids()]
    return Authorization(user_id, access.file.revision, reader_ids, get_database_epoch())


def is_ping(text: str | None) -> bool:
    try:
        message = orjson.loads(text or "")
    except orjson.JSONDecodeError:
        return False
    return isinstance(message, dict) and message.get("type") == "ping"


class FileConsumer(AsyncWebsocketConsumer):
    """One device's subscription to one file. Forwarding an event runs no query."""

    groups: list[str]
    is_open = False

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            await super().__call__(scope, receive, send)
        except RedisError as error:
            # Channels subscribes before any handler runs, and unsubscribes after the last one.
            logger.warning("A socket's subscription failed: %s", type(error).__name__)
            with suppress(OSError, RuntimeError):
                await send({"type": "websocket.close", "code": CloseCode.SERVICE_UNAVAILABLE})

    async def dispatch(self, message: dict[str, Any]) -> None:
        # The base class enters the worker's single sync thread before each handler, to close
        # database connections. These handlers use none.
        if message["type"].startswith("websocket."):
            await super().dispatch(message)
        elif self.is_open:
            await getattr(self, message["type"].replace(".", "_"))(message)

    async def connect(self) -> None:
        header = dict(self.scope["headers"]).get(b"authorization", b"").decode("latin-1")
        keyword, _, token = header.partition(" ")
        if keyword.lower() != "bearer":
            await self.close()
            return
        self.session_key = hash_token(token.strip())
        self.file_id = self.scope["url_route"]["kwargs"]["file_id"]

        # Subscribing first guarantees an event for each change or sign-out after the check.
        await self.subscribe(get_file_group(self.file_id))
        await self.subscribe(get_session_group(self.session_key))
        authorization = await self.authorize()
        if authorization is None:
            return
        self.user_id = str(authorization.user_id)
        self.ready_revision = authorization.revision
        self.message_times: deque[float] = deque(maxlen=MAX_MESSAGES_PER_WINDOW)

        await self.accept()
        self.is_open = True
        await self.send_event(
            {
                "type": "ready",
                "revision": authorization.revision,
                "databaseEpoch": authorization.database_epoch,
            }
        )
        await self.publish_presence(is_online=True, requests_reply=True)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if not self.is_open:
            return
        if len(text_data or bytes_data or "") > MAX_MESSAGE_LENGTH:
            await self.end(CloseCode.MESSAGE_TOO_LARGE)
        elif not is_ping(text_data):
            await self.end(CloseCode.MALFORMED_MESSAGE)
        elif not self.consume_message_quota():
            await self.end(CloseCode.RATE_LIMITED)
        elif authorization := await self.authorize():
            await self.send_event({"type": "pong", "revision": authorization.revision})
            await self.publish_presence(is_online=True)

    async def disconnect(self, code: int) -> None:
        await self.mark_closed()

    async def forward_change(self, message: dict[str, Any]) -> None:
        # An earlier revision predates the handshake's check, so its reader list is out of date.
        if message["revision"] <= self.ready_revision:
            return
        for text, recipient_ids in message["deliveries"]:
            if self.user_id in recipient_ids:
                await self.send_text(text)
        self.reader_ids = message["reader_ids"]
        if self.user_id not in self.reader_ids:
            await self.end(CloseCode.ACCESS_ENDED)

    async def forward_notification(self, message: dict[str, Any]) -> None:
        if message["user_id"] == self.user_id:
            await self.send_event(message["event"])

    async def forward_presence(self, message: dict[str, Any]) -> None:
        event = message["event"]
        if event["userId"] == self.user_id:
            # Another device of this user left, but the user is still online on this one.
            needs_reply = not event["isOnline"]
        elif self.user_id in message["reader_ids"]:
            await self.send_event(event)
            needs_reply = False
        else:
            return
        if needs_reply or message["requests_reply"]:
            await self.publish_presence(is_online=True)

    async def close_session(self, message: dict[str, Any]) -> None:
        await self.end(CloseCode.SESSION_ENDED)

    async def authorize(self) -> Authorization | None:
        """Check the session and file access. On failure, close the socket and return None."""
        try:
            # thread_sensitive=False keeps a slow query from delaying the worker's other sockets.
            authorization = await DatabaseSyncToAsync(authorize_socket, thread_sensitive=False)(
                self.session_key, self.file_id
            )
        except ApiError as error:
            is_session_error = error.status == 401
            await self.end(CloseCode.SESSION_ENDED if is_session_error else CloseCode.ACCESS_ENDED)
            return None
        except (OperationalError, InterfaceError):
            logger.exception("Authorizing a socket of file %s failed", self.file_id)
            await self.end(CloseCode.SERVICE_UNAVAILABLE)
            return None
        self.reader_ids = authorization.reader_ids
        return authorization

    def consume_message_quota(self) -> bool:
        now = time.monotonic()
        is_full = len(self.message_times) == MAX_MESSAGES_PER_WINDOW
        if is_full and now - self.message_times[0] < MESSAGE_WINDOW_SECONDS:
            return False
        self.message_times.append(now)
        return True

    async def subscribe(self, group: str) -> None:
        await self.channel_layer.group_add(group, self.channel_name)
        # The base class unsubscribes from `self.groups` on disconnect.
        self.groups.append(group)

    async def send_event(self, event: JsonObject) -> None:
        await self.send_text(encode_event(event))

    async def send_text(self, text: str) -> None:
        # ASGI servers raise OSError if the client has left; `disconnect` follows and cleans up.
        with suppress(OSError):
            await self.send(text)

    async def publish_presence(self, *, is_online: bool, requests_reply: bool = False) -> None:
        message = {
            "type": "forward.presence",
            "event": {"type": "presence", "userId": self.user_id, "isOnline": is_online},
            "reader_ids": self.reader_ids,
            "requests_reply": requests_reply,
        }
        await publish(get_file_group(self.file_id), message)

    async def end(self, code: CloseCode) -> None:
        with suppress(OSError):
            await self.close(code.value)
        await self.mark_closed()

    async def mark_closed(self) -> None:
        if self.is_open:
            self.is_open = False
            await self.publish_presence(is_online=False)


class UnknownRouteConsumer(AsyncWebsocketConsumer):
    async def connect(self) -> None:
        await self.close()
