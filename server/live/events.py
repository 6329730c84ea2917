"""Publishes events to the channel layer after the transaction commits."""

import asyncio
import logging
from collections.abc import Callable, Iterable
from functools import partial
from typing import Any
from uuid import UUID

import orjson
from channels.layers import get_channel_layer
from django.conf import settings
from django.db import transaction

from core.background import run_in_background
from core.querysets import filter_queryset
from core.serializers import JsonObject
from core.timestamps import get_current_time
from files.access import FileAccess
from files.models import File

logger = logging.getLogger(__name__)

FILES = File.objects.all()


def get_file_group(file_id: UUID) -> str:
    return f"file.{file_id}"


def get_session_group(session_key: str) -> str:
    # Group names appear in the log, so they hold only a prefix of the token's digest.
    return f"session.{session_key[:32]}"


def encode_event(event: JsonObject) -> str:
    return orjson.dumps(event).decode()


def record_change(
    access: FileAccess,
    build_event: Callable[[UUID], JsonObject] = lambda user_id: {"type": "file.changed"},
    *,
    changed_fields: Iterable[str] = (),
    former_reader_ids: Iterable[UUID] = (),
    keeps_updated_at: bool = False,
) -> None:
    """Raise the locked file's revision by 1, save it, and publish one event to each reader.

    `build_event` returns the event for a user id. `former_reader_ids` lost access through this
    change: they receive the event, which must then hold no content, and their sockets close.
    """
    file = access.file
    file.revision += 1
    if not keeps_updated_at:
        file.updated_at = get_current_time()
    values = {name: getattr(file, name) for name in ("revision", "updated_at", *changed_fields)}
    filter_queryset(FILES, id=file.id).update(**values)

    reader_ids = access.list_reader_ids()
    event_by_user_id = {
        str(user_id): {**build_event(user_id), "revision": file.revision}
        for user_id in {*reader_ids, *former_reader_ids}
    }
    message = {
        "type": "forward.change",
        "revision": file.revision,
        "reader_ids": [str(user_id) for user_id in reader_ids],
        "deliveries": build_deliveries(event_by_user_id),
    }
    publish_on_commit(get_file_group(file.id), message)


def build_deliveries(event_by_user_id: dict[str, JsonObject]) -> list[tuple[str, list[str]]]:
    """Encode each distinct event once, and pair it with its recipients' ids."""
    events = list(event_by_user_id.values())
    return [
        (encode_event(event), [id_ for id_, other in event_by_user_id.items() if other == event])
        for index, event in enumerate(events)
        if event not in events[:index]
    ]


def notify_member(file_id: UUID, user_id: UUID, event: JsonObject) -> None:
    """Publish an event that has no revision to one member's sockets on the file."""
    message = {"type": "forward.notification", "user_id": str(user_id), "event": event}
    publish_on_commit(get_file_group(file_id), message)


def close_sockets(session_key: str) -> None:
    publish_on_commit(get_session_group(session_key), {"type": "close.session"})


def publish_on_commit(group: str, message: dict[str, Any]) -> None:
    # The response does not wait, so a stalled Redis server occupies no request thread.
    transaction.on_commit(partial(run_in_background, publish, group, message))


async def publish(group: str, message: dict[str, Any]) -> None:
    """Log a failure and continue: the write has committed, and a ping detects the gap."""
    try:
        async with asyncio.timeout(settings.REDIS_TIMEOUT_SECONDS):
            await get_channel_layer().group_send(group, message)  # type: ignore[union-attr]
    except Exception as error:
        logger.warning("Publishing to group %s failed: %s", group, type(error).__name__)
