"""A client that applies each event to its old state holds the same state as a fresh snapshot."""

import random

import pytest

from tests.support.client import build_timestamp, create_id

STEP_COUNT = 40
REFETCH_EVENT_TYPES = {"file.changed", "guest.removed"}


def normalize_snapshot(snapshot):
    """Key the entries by id, and drop `updatedAt` of the file, which no event carries."""
    file = {name: value for name, value in snapshot["file"].items() if name != "updatedAt"}
    entries = {entry["id"]: entry for entry in snapshot["entries"]}
    return {
        **snapshot,
        "file": file,
        "entries": entries,
        "deletedEntryIds": set(snapshot["deletedEntryIds"]),
    }


def apply_event(state, event):
    state["file"]["revision"] = event["revision"]
    state["entries"].update({entry["id"]: entry for entry in event.get("entries", [])})
    for entry_id in event.get("entryIds", []):
        del state["entries"][entry_id]
        state["deletedEntryIds"].add(entry_id)
    for name in {"entryCounts", "voterIds"} & event.keys():
        state["round"][name] = event[name]


class Replica:
    def __init__(self, client, file, socket):
        self.client, self.file, self.socket = client, file, socket
        self.state = self.fetch_state()

    def fetch_state(self):
        return normalize_snapshot(self.client.get_snapshot(self.file))

    def replay_until(self, revision):
        """Apply the events up to `revision`, and return their types."""
        expected_revisions = range(self.state["file"]["revision"] + 1, revision + 1)
        events = [self.socket.receive() for _ in expected_revisions]
        assert [event["revision"] for event in events] == list(expected_revisions)
        event_types = {event["type"] for event in events}
        if event_types & REFETCH_EVENT_TYPES:
            self.state = self.fetch_state()
        else:
            for event in events:
                apply_event(self.state, event)
        return event_types


def build_entry(generator, state, step):
    """Return a new entry, or an edit of one in `state`."""
    entries = list(state["entries"].values())
    item = {"text": f"Text {step}", "updatedAt": build_timestamp(step)}
    if entries and generator.random() < 0.3:
        return {**item, "id": generator.choice(entries)["id"], "score": generator.randint(0, 5)}
    if state["file"]["technique"] != "qa":
        return item
    questions = [entry for entry in entries if entry["section"] == "question"]
    if questions and generator.random() < 0.5:
        return {**item, "section": "answer", "parentId": generator.choice(questions)["id"]}
    return {**item, "section": "question"}


def send_random_write(generator, replica, step):
    client, file, state = replica.client, replica.file, replica.state
    entry_ids = list(state["entries"])
    round_ = state["round"]
    is_voting = round_ and round_["kind"] == "vote" and not round_["hasEnded"]
    choice = generator.random()
    if entry_ids and choice < 0.25:
        client.delete(f"{file}/entries/{generator.choice(entry_ids)}")
    elif entry_ids and is_voting and choice < 0.7:
        ballot = generator.choices(entry_ids, k=generator.randint(0, 3))
        client.put(f"{file}/rounds/{round_['id']}/votes", entryIds=ballot).require_body()
    else:
        items = [build_entry(generator, state, step) for _ in range(generator.randint(1, 3))]
        client.put_batch(file, items).require_body()


def advance_round(owner, file, round_, kinds):
    if round_ and not round_["hasEnded"]:
        owner.post(f"{file}/rounds/{round_['id']}/end").require_body()
    if kinds:
        path = f"{file}/rounds/{create_id()}"
        owner.put(path, kind=kinds.pop(0), durationSeconds=600).require_body()


@pytest.mark.parametrize(
    ("seed", "technique", "round_kinds"),
    [(1, "brainstorm", ["silent", "vote", "timer"]), (2, "qa", ["silent", "timer", "silent"])],
)
def test_old_state_plus_events_equals_a_snapshot(
    owner, editor, viewer, create_shared_file, open_socket, seed, technique, round_kinds
):
    generator = random.Random(seed)
    remaining_kinds = list(round_kinds)
    file = create_shared_file(technique)
    replicas = [Replica(user, file, open_socket(user, file)) for user in (owner, editor, viewer)]
    event_types = set()

    for step in range(1, STEP_COUNT):
        if step % 8 == 0:
            advance_round(owner, file, replicas[0].state["round"], remaining_kinds)
        else:
            send_random_write(generator, generator.choice(replicas[:2]), step)

        for replica in replicas:
            expected_state = replica.fetch_state()
            event_types |= replica.replay_until(expected_state["file"]["revision"])
            assert replica.state == expected_state, f"Diverged at step {step}"

    assert event_types == {"entry.upsert", "entry.delete", "round.progress", "file.changed"}
