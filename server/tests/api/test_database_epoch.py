import pytest
from django.db import connection

from core import database_epoch


@pytest.fixture
def read_epoch(owner, monkeypatch):
    def read_at(seconds):
        monkeypatch.setattr(database_epoch.time, "monotonic", lambda: seconds)
        return owner.get("/files").headers["Database-Epoch"]

    return read_at


def test_epoch_survives_writes_and_a_new_connection(transactional_db, owner, read_epoch):
    epoch = read_epoch(0)

    owner.create_entry(owner.create_file())
    connection.close()

    assert read_epoch(1) == epoch


def test_epoch_changes_within_a_second_of_a_rewrite(transactional_db, read_epoch):
    epoch = read_epoch(0)

    with connection.cursor() as cursor:
        cursor.execute("VACUUM FULL django_migrations")

    assert read_epoch(1) != epoch


def test_public_route_reads_no_epoch(anonymous):
    assert "Database-Epoch" not in anonymous.post("/auth/code", email="a@example.com").headers
