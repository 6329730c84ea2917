"""An API client that runs over Django's test client, or over HTTP when it has a base URL."""

import json
import secrets
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import requests
from django.test import Client

from accounts.authentication import hash_token
from accounts.models import Session, User
from core.timestamps import format_timestamp, get_current_time

TIMEOUT_SECONDS = 30
PAST_TIME = datetime(2020, 1, 1, tzinfo=UTC)


def create_id():
    return str(uuid4())


def build_timestamp(seconds=0):
    """Return a past timestamp; a greater `seconds` is later."""
    return format_timestamp(PAST_TIME + timedelta(seconds=seconds))


@dataclass
class ApiResponse:
    status: int
    text: str
    headers: object

    @property
    def body(self):
        return json.loads(self.text)

    @property
    def outcome(self):
        """The error code, or "ok"."""
        return "ok" if self.status < 300 else self.body["code"]

    @property
    def invalid_fields(self):
        assert (self.status, self.outcome) == (400, "validation_error"), self.text
        return list(self.body["fields"])

    def require_body(self):
        assert self.status < 300, self.text
        return self.body if self.text else None


class ApiClient:
    def __init__(self, base_url=None, token=None, user=None):
        self.base_url = base_url
        self.token = token
        self.user = user
        self.id = user and str(user.id)
        self.headers = {"Authorization": f"Bearer {token}"} if token else {}

    def request(self, method, path, body=None, *, headers=None):
        data = json.dumps(body) if isinstance(body, dict | list) else body
        headers = {**self.headers, **(headers or {})}
        if self.base_url:
            response = requests.request(
                method, self.base_url + path, data=data, headers=headers, timeout=TIMEOUT_SECONDS
            )
        else:
            response = Client().generic(
                method, path, data or "", content_type="application/json", headers=headers
            )
        return ApiResponse(response.status_code, response.content.decode(), response.headers)

    def get(self, path):
        return self.request("GET", path)

    def post(self, path, **body):
        return self.request("POST", path, body)

    def put(self, path, **body):
        return self.request("PUT", path, body)

    def patch(self, path, **body):
        return self.request("PATCH", path, body)

    def delete(self, path):
        return self.request("DELETE", path)

    def create_file(self, technique="brainstorm", **fields):
        """Create a file and return its path."""
        path = f"/files/{create_id()}"
        self.put(path, **{"title": "Café names", "technique": technique, **fields}).require_body()
        return path

    def get_snapshot(self, file):
        return self.get(file).require_body()

    def list_texts(self, file):
        return [entry["text"] for entry in self.get_snapshot(file)["entries"]]

    def list_files(self):
        return self.get("/files").require_body()["files"]

    def put_entry(self, file, entry_id=None, **fields):
        path = f"{file}/entries/{entry_id or create_id()}"
        return self.put(path, **{"updatedAt": build_timestamp(), **fields})

    def create_entry(self, file, text="An idea", **fields):
        """Create an entry and return its id."""
        return self.put_entry(file, text=text, **fields).require_body()["entry"]["id"]

    def put_batch(self, file, items):
        entries = [{"id": create_id(), "updatedAt": build_timestamp(), **item} for item in items]
        return self.post(f"{file}/entry-batches", entries=entries)

    def invite(self, file, guest, role):
        self.post(f"{file}/guests", email=guest.user.email, role=role).require_body()

    def create_join_code(self, file):
        return self.post(f"{file}/join-code").require_body()["joinCode"]

    def start_round(self, file, kind, **fields):
        """Start a round and return its path."""
        path = f"{file}/rounds/{create_id()}"
        self.put(path, **{"kind": kind, "durationSeconds": 600, **fields}).require_body()
        return path


def create_client(name, base_url=None):
    """Return a client with a new session of the user `name`, who is created on first use."""
    user, _ = User.objects.get_or_create(
        email=f"{name}@example.com",
        defaults={"display_name": name.title(), "last_login": get_current_time()},
    )
    token = secrets.token_urlsafe()
    Session.objects.create(key=hash_token(token), user=user)
    return ApiClient(base_url, token, user)
