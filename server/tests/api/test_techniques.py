import pytest

from tests.support.client import build_timestamp, create_id


@pytest.mark.parametrize(
    ("technique", "section"),
    [
        ("randomWords", None),
        ("sixHats", "red"),
        ("scamper", "P"),
        ("forced", "solution"),
        ("attributes", "part"),
        ("transformation", "stage"),
    ],
)
def test_section_of_the_technique_is_accepted(owner, technique, section):
    response = owner.put_entry(owner.create_file(technique), text="Note", section=section)

    assert response.body["entry"]["section"] == section


@pytest.mark.parametrize(
    ("technique", "section"),
    [("brainstorm", "red"), ("sixHats", None), ("scamper", "s"), ("text", None)],
)
def test_other_section_is_refused(owner, technique, section):
    response = owner.put_entry(owner.create_file(technique), text="Note", section=section)

    assert response.invalid_fields == ["section"]


def test_section_never_changes(owner):
    file = owner.create_file("sixHats")
    entry_id = owner.create_entry(file, section="red")

    response = owner.put_entry(file, entry_id, section="blue", updatedAt=build_timestamp(1))

    assert response.body["entry"]["section"] == "red"


class TestLinks:
    @pytest.fixture
    def file(self, owner):
        return owner.create_file("forced")

    @pytest.fixture
    def word_ids(self, owner, file):
        return [owner.create_entry(file, text, section="word") for text in ("Cup", "Cloud")]

    def put_link(self, client, file, parent_id, related_id):
        return client.put_entry(
            file, text="Steam", section="link", parentId=parent_id, relatedId=related_id
        )

    @pytest.mark.parametrize(("index", "expected"), [(0, ["Cloud"]), (1, ["Cup"])])
    def test_deleting_either_word_deletes_the_link(self, owner, file, word_ids, index, expected):
        self.put_link(owner, file, *word_ids).require_body()

        owner.delete(f"{file}/entries/{word_ids[index]}")

        assert owner.list_texts(file) == expected

    def test_parent_must_be_a_word_of_the_same_file(self, owner, file, word_ids):
        foreign_id = owner.create_entry(owner.create_file("forced"), section="word")
        solution_id = owner.create_entry(file, section="solution")

        for parent_id in (None, create_id(), foreign_id, solution_id):
            assert self.put_link(owner, file, parent_id, word_ids[1]).invalid_fields == ["parentId"]

    def test_link_needs_two_different_words(self, owner, file, word_ids):
        assert self.put_link(owner, file, word_ids[0], word_ids[0]).invalid_fields == ["relatedId"]

    def test_deleted_parent_is_reported(self, owner, file, word_ids):
        owner.delete(f"{file}/entries/{word_ids[0]}")

        assert self.put_link(owner, file, *word_ids).outcome == "entry_deleted"

    def test_word_has_no_parent(self, owner, file, word_ids):
        response = owner.put_entry(file, text="Sky", section="word", parentId=word_ids[0])

        assert response.invalid_fields == ["parentId"]


class TestExquisiteCorpse:
    @pytest.fixture
    def file(self, create_shared_file):
        return create_shared_file("corpse")

    def test_author_of_the_last_segment_must_wait(self, editor, file):
        editor.create_entry(file)

        response = editor.put_entry(file, text="Second")

        assert (response.status, response.outcome) == (409, "consecutive_segment")

    def test_turn_rule_holds_within_a_batch(self, editor, file):
        editor.put_batch(file, [{"text": "First"}, {"text": "Second"}])

        assert editor.list_texts(file) == ["First"]

    def test_server_appends_each_segment_last(self, owner, editor, file):
        editor.create_entry(file, "First", order=9)
        owner.create_entry(file, "Second", order=1)
        editor.create_entry(file, "Third", order=-5)

        assert owner.list_texts(file) == ["First", "Second", "Third"]

    def test_repeated_request_is_not_a_second_segment(self, editor, file):
        entry_id = editor.create_entry(file, "First")

        assert editor.put_entry(file, entry_id, text="First").body["applied"] is False

    def test_solo_file_allows_consecutive_segments(self, owner):
        file = owner.create_file("corpse")

        owner.put_batch(file, [{"text": "First"}, {"text": "Second"}])

        assert owner.list_texts(file) == ["First", "Second"]

    @pytest.mark.parametrize(("ending", "expected_status"), [("😀", 200), ("👨‍👩‍👧", 400)])
    def test_segment_has_at_most_200_code_points(self, owner, file, ending, expected_status):
        assert owner.put_entry(file, text="a" * 199 + ending).status == expected_status
