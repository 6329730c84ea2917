"""Each count includes the session lookup, and excludes transaction statements."""

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from tests.support.client import build_timestamp


def count_queries(send_request):
    with CaptureQueriesContext(connection) as context:
        send_request().require_body()
    return sum("SAVEPOINT" not in query["sql"] for query in context)


@pytest.mark.parametrize("file_count", [1, 10])
def test_file_list(editor, create_shared_file, file_count):
    for _ in range(file_count):
        create_shared_file("qa")
        editor.create_file()

    assert count_queries(lambda: editor.get("/files")) == 2


@pytest.mark.parametrize("entry_count", [1, 100])
def test_snapshot(editor, file, entry_count):
    editor.put_batch(file, [{"text": "Idea"}] * entry_count)

    assert count_queries(lambda: editor.get(file)) == 6


@pytest.mark.parametrize("entry_count", [0, 99])
def test_single_creation(editor, file, entry_count):
    editor.put_batch(file, [{"text": "Idea"}] * entry_count)

    assert count_queries(lambda: editor.put_entry(file, text="Idea")) == 6


@pytest.mark.parametrize("batch_size", [1, 100])
def test_batch_of_creations(editor, file, batch_size):
    assert count_queries(lambda: editor.put_batch(file, [{"text": "Idea"}] * batch_size)) == 6


@pytest.mark.parametrize("batch_size", [1, 100])
def test_batch_of_updates(editor, file, batch_size):
    results = editor.put_batch(file, [{"text": "Idea"}] * batch_size).body["results"]
    update = {"score": 3, "updatedAt": build_timestamp(1), "baseUpdatedAt": build_timestamp()}
    items = [{"id": item["id"], **update} for item in results]

    assert count_queries(lambda: editor.put_batch(file, items)) == 6


@pytest.mark.parametrize("creation_count", [1, 99])
def test_batch_of_an_update_and_creations(editor, file, creation_count):
    update = {"id": editor.create_entry(file), "score": 3, "updatedAt": build_timestamp(1)}
    items = [update, *[{"text": "Idea"}] * creation_count]

    # bulk_create sends one statement for stored rows and one for new rows.
    assert count_queries(lambda: editor.put_batch(file, items)) == 8


@pytest.mark.parametrize("batch_size", [1, 100])
def test_batch_during_a_silent_round(owner, editor, file, batch_size):
    owner.start_round(file, "silent")

    assert count_queries(lambda: editor.put_batch(file, [{"text": "Idea"}] * batch_size)) == 8
