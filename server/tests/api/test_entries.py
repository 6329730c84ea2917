import pytest

from core.timestamps import format_timestamp, get_current_time
from files.models import Entry
from tests.support.client import build_timestamp, create_id

FUTURE = "2999-01-01T00:00:00.000Z"


def test_text_is_stored_verbatim(editor, file):
    text = "  سلام 咖啡 😀 '); DROP TABLE files_entry; --\n"

    editor.create_entry(file, text)

    assert editor.list_texts(file) == [text]


def test_server_sets_the_author(owner, editor, file):
    entry = editor.put_entry(file, text="Idea", authorId=owner.id).body["entry"]

    assert entry["authorId"] == editor.id


@pytest.mark.parametrize("fields", [{}, {"text": ""}, {"text": " \n\u3000"}, {"text": "a" * 2001}])
def test_creation_requires_valid_text(owner, file, fields):
    assert owner.put_entry(file, **fields).invalid_fields == ["text"]


def test_scoring_keeps_the_text_and_author(owner, editor, file):
    entry_id = editor.create_entry(file, "Idea")

    owner.put_entry(file, entry_id, score=4, updatedAt=build_timestamp(1))

    [entry] = owner.get_snapshot(file)["entries"]
    assert (entry["text"], entry["score"], entry["authorId"]) == ("Idea", 4, editor.id)


@pytest.mark.parametrize(
    "fields",
    [
        {"updatedAt": build_timestamp(-1)},
        {"updatedAt": build_timestamp(0)},
        {"updatedAt": build_timestamp(5), "baseUpdatedAt": build_timestamp(-1)},
        {"updatedAt": build_timestamp(5), "baseUpdatedAt": None},
    ],
)
def test_stale_write_returns_the_stored_entry(owner, file, fields):
    created = owner.put_entry(file, text="Stored").body

    result = owner.put_entry(file, created["entry"]["id"], text="Stale", **fields).body

    assert result == {**created, "applied": False}


def test_base_matches_a_timestamp_that_was_sent_with_microseconds(owner, file):
    entry = owner.put_entry(file, text="a", updatedAt="2019-01-01T02:00:00.123456+02:00").body[
        "entry"
    ]

    result = owner.put_entry(file, entry["id"], text="b", baseUpdatedAt=entry["updatedAt"]).body

    assert entry["updatedAt"] == "2019-01-01T00:00:00.123Z"
    assert result["applied"]


def test_future_timestamp_is_clamped(owner, file):
    entry = owner.put_entry(file, text="Idea", updatedAt=FUTURE, createdAt=FUTURE).body["entry"]

    assert max(entry["updatedAt"], entry["createdAt"]) <= format_timestamp(get_current_time())


def test_clamped_timestamp_stays_above_the_stored_one(owner, file):
    item = {"id": create_id(), "text": "Idea", "updatedAt": FUTURE}

    first, second = owner.put_batch(file, [item, item]).body["results"]

    assert first["entry"]["updatedAt"] < second["entry"]["updatedAt"] < FUTURE


def test_same_id_in_another_file_is_another_entry(owner, outsider, file):
    entry_id = owner.create_entry(file, "Original")

    outsider.put_entry(outsider.create_file(), entry_id, text="Other", updatedAt=FUTURE)

    assert owner.list_texts(file) == ["Original"]


def test_entry_without_order_goes_last(owner, file):
    owner.create_entry(file, "Second", order=7.5)
    owner.create_entry(file, "First", order=-1)
    owner.create_entry(file, "Third")

    assert owner.list_texts(file) == ["First", "Second", "Third"]


class TestDeletion:
    def test_stale_write_does_not_restore_the_entry(self, owner, file):
        entry_id = owner.create_entry(file)
        owner.delete(f"{file}/entries/{entry_id}")

        response = owner.put_entry(file, entry_id, text="Again", updatedAt=FUTURE)

        assert (response.status, response.outcome) == (410, "entry_deleted")

    def test_text_is_erased(self, owner, file):
        owner.delete(f"{file}/entries/{owner.create_entry(file, sourceFileTitle='Source')}")

        assert Entry.objects.values_list("text", "source_file_title").get() == ("", None)

    def test_repetition_keeps_the_revision(self, owner, file):
        path = f"{file}/entries/{owner.create_entry(file)}"
        owner.delete(path)
        snapshot = owner.get_snapshot(file)

        assert owner.delete(path).status == 204
        assert owner.get_snapshot(file) == snapshot


class TestEntryLimit:
    @pytest.fixture
    def entry_id(self, owner, file):
        return owner.put_batch(file, [{"text": "Idea"}] * 100).body["results"][0]["id"]

    def test_next_entry_is_refused(self, owner, file, entry_id):
        assert owner.put_entry(file, text="One more").outcome == "entry_limit"

    def test_update_succeeds(self, owner, file, entry_id):
        assert owner.put_entry(file, entry_id, score=1, updatedAt=FUTURE).body["applied"]

    def test_deleted_entry_does_not_count(self, owner, file, entry_id):
        owner.delete(f"{file}/entries/{entry_id}")

        assert owner.put_entry(file, text="One more").status == 200


class TestBatch:
    def test_raises_the_revision_once(self, owner):
        result = owner.put_batch(owner.create_file(), [{"text": "Idea"}] * 100).body

        assert (result["revision"], len(result["results"])) == (2, 100)

    def test_invalid_item_fails_alone(self, owner, file):
        items = [{"text": "First"}, {"text": "Second", "score": 6}, {"text": "Third"}]

        results = owner.put_batch(file, items).body["results"]

        assert list(results[1]["error"]["fields"]) == ["score"]
        assert owner.list_texts(file) == ["First", "Third"]

    def test_fills_the_file_up_to_the_limit(self, owner, file):
        owner.create_entry(file)

        results = owner.put_batch(file, [{"text": "Idea"}] * 100).body["results"]

        assert results[-1]["error"]["code"] == "entry_limit"
        assert len(owner.list_texts(file)) == 100

    def test_mixes_creations_and_updates(self, owner, file):
        update = {"id": owner.create_entry(file), "text": "Edited", "updatedAt": FUTURE}

        owner.put_batch(file, [{"text": "New"}, update])

        assert owner.list_texts(file) == ["Edited", "New"]

    def test_child_may_follow_its_parent(self, owner):
        file = owner.create_file("qa")
        question = {"id": create_id(), "text": "Why?", "section": "question"}
        answer = {"text": "Because", "section": "answer", "parentId": question["id"]}

        owner.put_batch(file, [question, answer])

        assert owner.list_texts(file) == ["Why?", "Because"]

    def test_more_than_100_items_are_refused(self, owner, file):
        assert owner.put_batch(file, [{"text": "Idea"}] * 101).invalid_fields == ["entries"]

    def test_malformed_id_is_named_by_index(self, owner, file):
        response = owner.put_batch(file, [{"text": "Idea"}, {"id": "7"}])

        assert response.invalid_fields == ["entries.1.id"]


def test_entry_limit_applies_to_an_unknown_id_with_a_base(owner, file):
    owner.put_batch(file, [{"text": "Idea"}] * 100)

    response = owner.put_entry(file, text="Idea", baseUpdatedAt=build_timestamp())

    assert response.outcome == "entry_limit"
